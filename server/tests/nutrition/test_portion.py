from dataclasses import replace
from decimal import Decimal

import pytest

from sniffwell.core.species import Species
from sniffwell.nutrition.aafco import LifeStage
from sniffwell.nutrition.portion import FoodLabel, PetTraits, Portion, calculate_portion
from tests.nutrition.support import build_analysis

FOOD = FoodLabel(
    target_species=[Species.DOG, Species.CAT],
    life_stage=LifeStage.ALL,
    analysis=build_analysis(protein=30, fat=14, moisture=10),
    kcal_per_kg=Decimal(3500),
)
ADULT_DOG = PetTraits(Species.DOG, age_in_months=36, weight_kg=Decimal(10), neutered=True)
PUPPY = replace(ADULT_DOG, age_in_months=6)


@pytest.mark.parametrize(
    ("species", "age_in_months", "weight_kg", "neutered", "expected_kcal"),
    [
        (Species.DOG, 3, 10, False, 1181),
        (Species.DOG, 4, 10, False, 787),
        (Species.DOG, 12, 10, True, 630),
        (Species.DOG, 12, 10, False, 709),
        (Species.CAT, 11, 4, True, 495),
        (Species.CAT, 12, 4, True, 238),
        (Species.CAT, 12, 4, False, 277),
    ],
)
def test_daily_energy_follows_pet_traits(
    species, age_in_months, weight_kg, neutered, expected_kcal
):
    pet = PetTraits(species, age_in_months, Decimal(weight_kg), neutered)

    assert calculate_portion(FOOD, pet).kcal_per_day == expected_kcal


def test_adult_gets_a_portion_of_food_without_a_life_stage():
    portion = calculate_portion(replace(FOOD, life_stage=None), ADULT_DOG)

    assert portion == Portion(kcal_per_day=630, grams_per_day=180)


@pytest.mark.parametrize(
    ("food_changes", "pet", "expected_reason"),
    [
        ({"target_species": [Species.CAT]}, ADULT_DOG, "speciesMismatch"),
        ({"life_stage": LifeStage.ADULT}, PUPPY, "lifeStageMismatch"),
        ({"life_stage": LifeStage.GROWTH}, ADULT_DOG, "lifeStageMismatch"),
        ({"life_stage": None}, PUPPY, "lifeStageNotStated"),
        ({"analysis": build_analysis(protein=30, fat=4, moisture=10)}, ADULT_DOG, "belowMinimum"),
        ({"analysis": build_analysis(protein=30, fat=14)}, ADULT_DOG, "missingAnalysis"),
        ({"kcal_per_kg": None}, ADULT_DOG, "missingAnalysis"),
        ({}, replace(ADULT_DOG, weight_kg=None), "missingWeight"),
    ],
)
def test_missing_portion_has_a_reason(food_changes, pet, expected_reason):
    assert calculate_portion(replace(FOOD, **food_changes), pet) == expected_reason
