"""The test logins and a few hundred other members, with their pets."""

import tomllib
from datetime import timedelta
from itertools import product
from pathlib import Path
from random import Random

from dev.sample_data.context import SampleContext, SampleMember
from dev.sample_data.logins import (
    BARRED_MEMBER,
    ESTABLISHED_MEMBER,
    MODERATOR,
    NEW_MEMBER,
    TEST_LOGINS,
)
from sniffwell.core.species import Species
from sniffwell.ingredients.allergens import Allergen
from sniffwell.pets.breeds import list_breeds
from sniffwell.pets.schemas import PetFields
from sniffwell.pets.service import create_pet
from sniffwell.users.service import create_user, grant_moderator_role

MEMBER_DATA = tomllib.loads(Path(__file__).with_suffix(".toml").read_text("utf-8"))
MIN_MEMBER_COUNT = 60
MAX_MEMBER_COUNT = 320
PRODUCTS_PER_MEMBER = 12
DEFAULT_WEIGHT_KG = 5


class PetFactory:
    def __init__(self, context: SampleContext) -> None:
        self._today = context.dependencies.clock.get_today()
        self._breed_ids = {
            (breed.species, breed.name): breed.id for breed in list_breeds(context.session, None)
        }

    def build_pet(self, name: str, species: Species, breed: str, age_years: float) -> PetFields:
        adult_weight_kg = MEMBER_DATA["adult_weight_kg"].get(breed, DEFAULT_WEIGHT_KG)
        return PetFields(
            name=name,
            species=species,
            breed_id=self._breed_ids[species, breed],
            birth_date=self._today - timedelta(days=age_years * 365),
            weight_kg=round(adult_weight_kg * min(age_years, 1), 1),
            neutered=age_years >= 1,
        )

    def build_random_pet(self, random: Random, name: str) -> PetFields:
        [species] = random.choices([Species.DOG, Species.CAT], weights=[3, 2])
        breeds = MEMBER_DATA["breeds"][species]
        [breed] = random.choices(breeds, weights=[1 / rank for rank in range(1, len(breeds) + 1)])
        [age_range] = random.choices([(0.6, 0.95), (1.6, 6.9), (7.6, 13)], weights=[1, 3, 2])
        return self.build_pet(name, species, breed, random.uniform(*age_range))


def load_members(context: SampleContext) -> None:
    pet_factory = PetFactory(context)
    _load_test_logins(context, pet_factory)
    random = Random(1)
    member_count = min(
        max(context.product_count // PRODUCTS_PER_MEMBER, MIN_MEMBER_COUNT), MAX_MEMBER_COUNT
    )
    identities = list(product(MEMBER_DATA["pet_names"].split(), MEMBER_DATA["nickname_patterns"]))
    for index, (pet_name, nickname_pattern) in enumerate(random.sample(identities, member_count)):
        member = _create_member(
            context,
            email=f"owner{index}@example.com",
            nickname=nickname_pattern.format(pet_name),
            account_age=timedelta(days=random.randint(200, 700)),
            pets=[pet_factory.build_random_pet(random, pet_name)],
        )
        context.members.append(member)


def _load_test_logins(context: SampleContext, pet_factory: PetFactory) -> None:
    dog = pet_factory.build_pet("Mochi", Species.DOG, "Shiba Inu", 3.4)
    dog.avoided_allergens = [Allergen.CHICKEN]
    cat = pet_factory.build_pet("Nabi", Species.CAT, "Domestic Shorthair", 9.2)
    pets_by_login = {
        ESTABLISHED_MEMBER: [dog, cat],
        BARRED_MEMBER: [pet_factory.build_pet("Biscuit", Species.DOG, "Beagle", 5.5)],
    }
    for login in TEST_LOGINS:
        context.members_by_login[login] = _create_member(
            context,
            email=login.email,
            nickname=login.nickname,
            account_age=timedelta(days=0 if login is NEW_MEMBER else 400),
            pets=pets_by_login.get(login, []),
        )
    grant_moderator_role(context.members_by_login[MODERATOR].user)


def _create_member(
    context: SampleContext, email: str, nickname: str, account_age: timedelta, pets: list[PetFields]
) -> SampleMember:
    user = create_user(context.session, context.create_past_clock(account_age), email, nickname)
    clock = context.dependencies.clock
    return SampleMember(user, [create_pet(context.session, clock, user.id, pet) for pet in pets])
