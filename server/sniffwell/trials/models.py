"""Statuses are not stored: the statuses module derives them from these rows and the clock."""

from datetime import date, datetime, timedelta

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sniffwell.core.models import Base, PrimaryKey
from sniffwell.pets.models import Pet
from sniffwell.products.models import Product
from sniffwell.users.models import User

MAX_TITLE_LENGTH = 80
MAX_MESSAGE_LENGTH = 300
MAX_ADDRESS_LINE_LENGTH = 100
MAX_POSTAL_CODE_LENGTH = 12
MAX_PHONE_NUMBER_LENGTH = 30


class TrialEvent(Base):
    __tablename__ = "trial_events"

    id: Mapped[PrimaryKey]
    product_id: Mapped[int] = mapped_column(ForeignKey("products.id"), index=True)
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    conditions: Mapped[list[str]]
    slots: Mapped[int]
    week_start: Mapped[date]
    apply_until: Mapped[datetime] = mapped_column(index=True)
    announce_at: Mapped[datetime]
    review_due_days: Mapped[int]
    is_published: Mapped[bool] = mapped_column(default=False)
    version: Mapped[int] = mapped_column(default=1)
    applicant_count: Mapped[int] = mapped_column(default=0)
    winner_count: Mapped[int | None]
    drawn_at: Mapped[datetime | None] = mapped_column(index=True)

    product: Mapped[Product] = relationship()

    @property
    def review_due_at(self) -> datetime:
        """A draw that downtime delayed past announce_at does not shorten the review period."""
        announced_at = max(self.announce_at, self.drawn_at or self.announce_at)
        return announced_at + timedelta(days=self.review_due_days)


class TrialApplication(Base):
    """Written under the lock of its user."""

    __tablename__ = "trial_applications"
    __table_args__ = (
        UniqueConstraint("user_id", "event_id"),
        Index(None, "event_id", "review_due_at"),
    )

    id: Mapped[PrimaryKey]
    event_id: Mapped[int] = mapped_column(ForeignKey("trial_events.id"), index=True)
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
    pet_id: Mapped[int | None] = mapped_column(
        ForeignKey("pets.id", ondelete="SET NULL"), index=True
    )
    message: Mapped[str | None] = mapped_column(String(MAX_MESSAGE_LENGTH))
    created_at: Mapped[datetime]
    # The draw sets it for winners only.
    review_due_at: Mapped[datetime | None]
    reviewed_at: Mapped[datetime | None]

    # When a job sends each message. Null if the message is not planned or has been sent.
    notify_result_at: Mapped[datetime | None] = mapped_column(index=True)
    notify_due_soon_at: Mapped[datetime | None] = mapped_column(index=True)
    notify_overdue_at: Mapped[datetime | None] = mapped_column(index=True)
    send_email_at: Mapped[datetime | None] = mapped_column(index=True)

    event: Mapped[TrialEvent] = relationship()
    user: Mapped[User] = relationship()
    pet: Mapped[Pet | None] = relationship()
    delivery_address: Mapped["DeliveryAddress | None"] = relationship(
        back_populates="application", cascade="all, delete-orphan"
    )


class DeliveryAddress(Base):
    __tablename__ = "delivery_addresses"

    application_id: Mapped[int] = mapped_column(
        ForeignKey("trial_applications.id"), primary_key=True
    )
    recipient_name: Mapped[str] = mapped_column(String(MAX_ADDRESS_LINE_LENGTH))
    street: Mapped[str] = mapped_column(String(MAX_ADDRESS_LINE_LENGTH))
    unit: Mapped[str | None] = mapped_column(String(MAX_ADDRESS_LINE_LENGTH))
    city: Mapped[str] = mapped_column(String(MAX_ADDRESS_LINE_LENGTH))
    region: Mapped[str | None] = mapped_column(String(MAX_ADDRESS_LINE_LENGTH))
    postal_code: Mapped[str] = mapped_column(String(MAX_POSTAL_CODE_LENGTH))
    phone_number: Mapped[str | None] = mapped_column(String(MAX_PHONE_NUMBER_LENGTH))

    application: Mapped[TrialApplication] = relationship(back_populates="delivery_address")


class TrialExclusion(Base):
    """The user's review of the product was removed as a violation and cannot be replaced."""

    __tablename__ = "trial_exclusions"

    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), primary_key=True)
    product_id: Mapped[int] = mapped_column(ForeignKey("products.id"), primary_key=True, index=True)
