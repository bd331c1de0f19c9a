"""The breed list, which is reference data."""

from collections.abc import Sequence
from pathlib import Path

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session

from sniffwell.core.species import Species
from sniffwell.pets.models import Breed

BREEDS_PATH = Path(__file__).with_name("breeds.json")


def load_breeds(session: Session) -> None:
    """Insert the breeds that the table lacks. Existing rows keep their ids."""
    names_by_species = TypeAdapter(dict[Species, list[str]]).validate_json(BREEDS_PATH.read_bytes())
    for species, names in names_by_species.items():
        stored_names = {breed.name for breed in list_breeds(session, species)}
        session.add_all(
            Breed(species=species, name=name) for name in names if name not in stored_names
        )


def list_breeds(session: Session, species: Species | None) -> Sequence[Breed]:
    statement = select(Breed).order_by(Breed.name)
    if species is not None:
        statement = statement.where(Breed.species == species)
    return session.scalars(statement).all()
