from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, ForeignKey, Index, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sniffwell.core.content import ContentStatus, HiddenReason
from sniffwell.core.models import Base, PrimaryKey
from sniffwell.core.species import AgeGroup, Species
from sniffwell.pets.models import Breed
from sniffwell.products.models import Product
from sniffwell.reviews.keyword_extraction import MAX_WORD_LENGTH
from sniffwell.users.models import User


class UsagePeriod(StrEnum):
    UNDER_ONE_WEEK = "underOneWeek"
    ONE_TO_FOUR_WEEKS = "oneToFourWeeks"
    ONE_TO_SIX_MONTHS = "oneToSixMonths"
    OVER_SIX_MONTHS = "overSixMonths"


class Review(Base):
    """The author's row lock guards every write to a review."""

    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("author_id", "product_id"),
        Index(None, "author_id", "created_at"),
        Index(None, "product_id", "status", "created_at"),
        Index(None, "product_id", "status", "rating", "created_at"),
        Index(None, "breed_id", "product_id", "status", "created_at"),
    )

    id: Mapped[PrimaryKey]
    product_id: Mapped[int] = mapped_column(ForeignKey("products.id"))
    author_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    rating: Mapped[int]
    usage_period: Mapped[UsagePeriod]
    body: Mapped[str] = mapped_column(Text)
    photo_urls: Mapped[list[str]]
    sponsored: Mapped[bool]
    trial_application_id: Mapped[int | None] = mapped_column(
        ForeignKey("trial_applications.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]

    # The pet as it was on the day of writing. Editing or deleting the pet changes only pet_id.
    pet_id: Mapped[int | None] = mapped_column(
        ForeignKey("pets.id", ondelete="SET NULL"), index=True
    )
    species: Mapped[Species]
    breed_id: Mapped[int] = mapped_column(ForeignKey("breeds.id"))
    age_group: Mapped[AgeGroup]

    status: Mapped[ContentStatus] = mapped_column(default=ContentStatus.VISIBLE)
    hidden_reason: Mapped[HiddenReason | None]
    # A review that is deleted while hidden keeps an empty row, so that it cannot be posted again.
    deleted: Mapped[bool] = mapped_column(default=False)

    product: Mapped[Product] = relationship()
    author: Mapped[User] = relationship()
    breed: Mapped[Breed] = relationship()

    @property
    def breed_name(self) -> str:
        return self.breed.name

    @property
    def is_trial_review(self) -> bool:
        return self.trial_application_id is not None

    @property
    def is_hidden(self) -> bool:
        return self.status is ContentStatus.HIDDEN


class ReviewKeyword(Base):
    """One keyword of one visible review. The keyword filter reads it."""

    __tablename__ = "review_keywords"

    review_id: Mapped[int] = mapped_column(ForeignKey("reviews.id"), primary_key=True)
    stem: Mapped[str] = mapped_column(String(MAX_WORD_LENGTH), primary_key=True)
    word: Mapped[str] = mapped_column(String(MAX_WORD_LENGTH))


class KeywordCount(Base):
    """How many visible reviews of a product have a keyword."""

    __tablename__ = "keyword_counts"
    __table_args__ = (Index(None, "product_id", "review_count"),)

    product_id: Mapped[int] = mapped_column(ForeignKey("products.id"), primary_key=True)
    stem: Mapped[str] = mapped_column(String(MAX_WORD_LENGTH), primary_key=True)
    review_count: Mapped[int]
    # review_count split by spelling ("smell", "smells"), because a stem is not a real word.
    counts_by_word: Mapped[dict[str, int]] = mapped_column(JSON)
