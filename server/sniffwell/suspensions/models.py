from datetime import datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from sniffwell.core.models import MAX_SUBJECT_TITLE_LENGTH, Base, PrimaryKey

# The member's notification quotes the whole reason.
MAX_REASON_LENGTH = MAX_SUBJECT_TITLE_LENGTH


class Suspension(Base):
    """Why and since when User.suspended is set. Reinstatement deletes the row."""

    __tablename__ = "suspensions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), unique=True)
    reason: Mapped[str] = mapped_column(String(MAX_REASON_LENGTH))
    created_at: Mapped[datetime]
