from datetime import date
from decimal import Decimal

from sqlalchemy import ForeignKey, Numeric, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sniffwell.core.models import Base, PrimaryKey
from sniffwell.core.species import Species
from sniffwell.media.models import MEDIA_URL_TYPE

MAX_PET_NAME_LENGTH = 20


class Breed(Base):
    __tablename__ = "breeds"
    __table_args__ = (UniqueConstraint("species", "name"),)

    id: Mapped[PrimaryKey]
    species: Mapped[Species]
    name: Mapped[str] = mapped_column(String(80))


class Pet(Base):
    __tablename__ = "pets"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str] = mapped_column(String(MAX_PET_NAME_LENGTH))
    species: Mapped[Species]
    breed_id: Mapped[int] = mapped_column(ForeignKey("breeds.id"), index=True)
    birth_date: Mapped[date]
    # Grams of precision, so that a weight entered in pounds reads back unchanged.
    weight_kg: Mapped[Decimal | None] = mapped_column(Numeric(6, 3))
    neutered: Mapped[bool]
    avoided_allergens: Mapped[list[str]]
    photo_url: Mapped[str | None] = mapped_column(MEDIA_URL_TYPE)

    breed: Mapped[Breed] = relationship()
