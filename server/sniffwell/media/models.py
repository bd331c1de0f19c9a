from datetime import datetime

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from sniffwell.core.models import Base

MEDIA_URL_TYPE = String(64)


class Upload(Base):
    """A stored image. owner_id is null for the catalogue's images."""

    __tablename__ = "uploads"
    __table_args__ = (Index(None, "reference_count", "expires_at"),)

    url: Mapped[str] = mapped_column(MEDIA_URL_TYPE, primary_key=True)
    owner_id: Mapped[int | None] = mapped_column(ForeignKey("users.id"), index=True)
    reference_count: Mapped[int] = mapped_column(default=0)
    # After this time the upload is deleted as soon as nothing refers to it.
    expires_at: Mapped[datetime]
