from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from sniffwell.core.models import ID_TYPE, MAX_SUBJECT_TITLE_LENGTH, Base, PrimaryKey


class PointReason(StrEnum):
    REVIEW = "review"
    POST = "post"
    COMMENT = "comment"
    TRIAL_REVIEW = "trialReview"
    DONATION = "donation"
    ADJUSTMENT = "adjustment"


class PointEntryKind(StrEnum):
    AWARD = "award"
    REVERSAL = "reversal"
    RESTORATION = "restoration"
    DEBIT = "debit"


class PointEntry(Base):
    __tablename__ = "point_entries"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "user_id", "reason", "ref_id"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    amount: Mapped[int]
    reason: Mapped[PointReason]
    kind: Mapped[PointEntryKind]
    # The review, post, comment or campaign, according to reason; the user for an adjustment.
    ref_id: Mapped[int] = mapped_column(ID_TYPE)
    subject_title: Mapped[str] = mapped_column(String(MAX_SUBJECT_TITLE_LENGTH))
    created_at: Mapped[datetime]
