from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session, joinedload

from sniffwell.core.clock import Clock
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError, InvalidFieldError, NotFoundError
from sniffwell.core.species import calculate_age_group
from sniffwell.media.service import replace_attachments
from sniffwell.pets.models import Breed, Pet
from sniffwell.pets.schemas import PetDetail, PetFields
from sniffwell.users.service import lock_user

MAX_PETS_PER_OWNER = 20
EARLIEST_BIRTH_DATE = date(1980, 1, 1)
# The owner's local date can be this far ahead of UTC.
MAX_UTC_OFFSET = timedelta(hours=14)


def list_pets(session: Session, owner_id: int) -> Sequence[Pet]:
    statement = select(Pet).where(Pet.owner_id == owner_id).order_by(Pet.id)
    return session.scalars(statement.options(joinedload(Pet.breed))).all()


def get_own_pet(session: Session, owner_id: int, pet_id: int) -> Pet:
    """Return the pet. Another member's pet is reported as missing."""
    pet = session.get(Pet, pet_id)
    if pet is None or pet.owner_id != owner_id:
        raise NotFoundError("Pet", pet_id)
    return pet


def create_pet(session: Session, clock: Clock, owner_id: int, fields: PetFields) -> Pet:
    lock_user(session, owner_id)
    pet_count = session.scalars(select(func.count()).where(Pet.owner_id == owner_id)).one()
    if pet_count >= MAX_PETS_PER_OWNER:
        raise ApiError(
            ErrorCode.PET_LIMIT_REACHED, f"owner_id={owner_id} has pet_count={pet_count}"
        )
    pet = Pet(owner_id=owner_id)
    _apply_fields(session, clock, pet, fields)
    session.add(pet)
    session.flush()
    return pet


def update_pet(
    session: Session, clock: Clock, owner_id: int, pet_id: int, fields: PetFields
) -> Pet:
    lock_user(session, owner_id)
    pet = get_own_pet(session, owner_id, pet_id)
    _apply_fields(session, clock, pet, fields)
    session.flush()
    return pet


def delete_pet(session: Session, owner_id: int, pet_id: int) -> None:
    lock_user(session, owner_id)
    pet = get_own_pet(session, owner_id, pet_id)
    session.delete(pet)
    replace_attachments(session, owner_id, [pet.photo_url], [])


def delete_pets(session: Session, owner_id: int) -> None:
    session.execute(delete(Pet).where(Pet.owner_id == owner_id))


def build_pet_detail(clock: Clock, pet: Pet) -> PetDetail:
    return PetDetail(
        id=pet.id,
        name=pet.name,
        species=pet.species,
        breed_id=pet.breed_id,
        breed_name=pet.breed.name,
        birth_date=pet.birth_date,
        age_group=calculate_age_group(pet.birth_date, clock.get_today()),
        weight_kg=pet.weight_kg,
        neutered=pet.neutered,
        avoided_allergens=pet.avoided_allergens,
        photo_url=pet.photo_url,
    )


def _apply_fields(session: Session, clock: Clock, pet: Pet, fields: PetFields) -> None:
    breed = session.get(Breed, fields.breed_id)
    if breed is None or breed.species is not fields.species:
        raise InvalidFieldError(
            "breedId", f"breed_id={fields.breed_id} is not a breed of species={fields.species}"
        )
    latest_birth_date = (clock.get_now() + MAX_UTC_OFFSET).date()
    if not EARLIEST_BIRTH_DATE <= fields.birth_date <= latest_birth_date:
        raise InvalidFieldError(
            "birthDate",
            f"birth_date={fields.birth_date} is in the future or before {EARLIEST_BIRTH_DATE}",
        )
    replace_attachments(session, pet.owner_id, [pet.photo_url], [fields.photo_url])
    pet.name = fields.name
    pet.species = fields.species
    pet.breed = breed
    pet.birth_date = fields.birth_date
    pet.weight_kg = None if fields.weight_kg is None else round(Decimal(fields.weight_kg), 3)
    pet.neutered = fields.neutered
    pet.avoided_allergens = list(dict.fromkeys(fields.avoided_allergens))
    pet.photo_url = fields.photo_url
