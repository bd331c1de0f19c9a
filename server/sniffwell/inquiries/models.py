from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sniffwell.core.models import Base, PrimaryKey
from sniffwell.users.models import User


class InquiryCategory(StrEnum):
    QUESTION = "question"
    BUG = "bug"
    COMPLAINT = "complaint"
    ACCOUNT = "account"
    TRIAL = "trial"
    SUGGESTION = "suggestion"
    OTHER = "other"


class InquiryStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"


class Inquiry(Base):
    __tablename__ = "inquiries"

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
    category: Mapped[InquiryCategory]
    body: Mapped[str] = mapped_column(Text)
    device_info: Mapped[dict[str, str]] = mapped_column(JSON)
    status: Mapped[InquiryStatus] = mapped_column(index=True)
    reply: Mapped[str | None] = mapped_column(Text)
    created_at: Mapped[datetime]
    answered_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()
