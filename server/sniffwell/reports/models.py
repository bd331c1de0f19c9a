from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sniffwell.core.models import ID_TYPE, MAX_SUBJECT_TITLE_LENGTH, Base, PrimaryKey
from sniffwell.users.models import User

MAX_REPORT_DETAIL_LENGTH = 300


class ReportTargetType(StrEnum):
    REVIEW = "review"
    POST = "post"
    COMMENT = "comment"


class ReportReason(StrEnum):
    ADVERTISING = "advertising"
    ABUSE = "abuse"
    ANIMAL_CRUELTY = "animalCruelty"
    DANGEROUS_ADVICE = "dangerousAdvice"
    PRIVACY = "privacy"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    UPHELD = "upheld"
    DISMISSED = "dismissed"


class Report(Base):
    """A report. It copies what the queue shows, since the author can edit or delete the target."""

    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("target_id", "target_type", "reporter_id"),)

    id: Mapped[PrimaryKey]
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[int] = mapped_column(ID_TYPE)
    # Null for the last open report on hidden content, once its reporter's account is deleted.
    reporter_id: Mapped[int | None] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason]
    detail: Mapped[str | None] = mapped_column(String(MAX_REPORT_DETAIL_LENGTH))
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN, index=True)
    author_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
    # The product of a review; otherwise the post.
    subject_id: Mapped[int] = mapped_column(ID_TYPE)
    subject_title: Mapped[str] = mapped_column(String(MAX_SUBJECT_TITLE_LENGTH))
    reported_text: Mapped[str] = mapped_column(Text)
    created_at: Mapped[datetime]

    author: Mapped[User] = relationship(foreign_keys=author_id)
