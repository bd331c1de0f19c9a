from datetime import datetime
from enum import StrEnum

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from sniffwell.core.models import Base, PrimaryKey
from sniffwell.media.models import MEDIA_URL_TYPE

MAX_TITLE_LENGTH = 60
MAX_SHELTER_NAME_LENGTH = 60
MAX_SHELTER_DESCRIPTION_LENGTH = 2000


class CampaignStatus(StrEnum):
    """Derived from ends_at on each request, so no job has to end a campaign."""

    ACTIVE = "active"
    ENDED = "ended"


class Campaign(Base):
    """Its donations are the point entries with reason DONATION and this ref_id."""

    __tablename__ = "campaigns"

    id: Mapped[PrimaryKey]
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    shelter_name: Mapped[str] = mapped_column(String(MAX_SHELTER_NAME_LENGTH))
    shelter_description: Mapped[str] = mapped_column(String(MAX_SHELTER_DESCRIPTION_LENGTH))
    photo_url: Mapped[str | None] = mapped_column(MEDIA_URL_TYPE)
    goal_points: Mapped[int]
    raised_points: Mapped[int] = mapped_column(default=0)
    donor_count: Mapped[int] = mapped_column(default=0)
    ends_at: Mapped[datetime] = mapped_column(index=True)
    # Counts moderator edits only, so that a donation never causes an edit conflict.
    version: Mapped[int]
