from datetime import date

from pydantic import Field

from sniffwell.core.schemas import Id, RequestModel, ResponseModel, UserText
from sniffwell.core.species import AgeGroup, Species, WeightKg
from sniffwell.ingredients.allergens import Allergen
from sniffwell.media.schemas import MediaUrl
from sniffwell.pets.models import MAX_PET_NAME_LENGTH


class BreedDetail(ResponseModel):
    id: Id
    species: Species
    name: str


class BreedList(ResponseModel):
    items: list[BreedDetail]


class PetFields(RequestModel):
    name: UserText = Field(min_length=1, max_length=MAX_PET_NAME_LENGTH)
    species: Species
    breed_id: Id
    birth_date: date
    weight_kg: WeightKg | None = None
    neutered: bool = False
    avoided_allergens: list[Allergen] = Field(default=[], max_length=len(Allergen))
    photo_url: MediaUrl | None = None


class PetDetail(ResponseModel):
    id: Id
    name: str
    species: Species
    breed_id: Id
    breed_name: str
    birth_date: date
    age_group: AgeGroup
    weight_kg: float | None
    neutered: bool
    avoided_allergens: list[Allergen]
    photo_url: str | None


class PetList(ResponseModel):
    items: list[PetDetail]
