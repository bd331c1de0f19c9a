from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from sniffwell.core.models import Base, PrimaryKey

MAX_MESSAGE_LENGTH = 300


class ErrorSource(StrEnum):
    RENDER = "render"
    UNCAUGHT_ERROR = "uncaughtError"
    UNHANDLED_REJECTION = "unhandledRejection"


class ErrorReport(Base):
    """An unhandled error in the app. It refers to no member and no IP address."""

    __tablename__ = "error_reports"
    __table_args__ = (Index(None, "message", "id"),)

    id: Mapped[PrimaryKey]
    source: Mapped[ErrorSource]
    message: Mapped[str] = mapped_column(String(MAX_MESSAGE_LENGTH))
    stack: Mapped[str] = mapped_column(Text)
    device_info: Mapped[dict[str, str]] = mapped_column(JSON)
    created_at: Mapped[datetime] = mapped_column(index=True)
