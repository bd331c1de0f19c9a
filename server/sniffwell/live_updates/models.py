from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from sniffwell.core.models import ID_TYPE, Base, PrimaryKey


class LiveUpdateType(StrEnum):
    # Public. subject_id is the post or campaign.
    POST = "post"
    POST_COMMENTS = "postComments"
    CAMPAIGN = "campaign"
    # Private. subject_id is the only user who receives the update.
    ACCOUNT = "account"
    NOTIFICATIONS = "notifications"
    POINTS = "points"
    # For moderators. subject_id is the item that entered or left the queue.
    CATALOGUE_REQUEST_QUEUE = "catalogueRequestQueue"
    INQUIRY_QUEUE = "inquiryQueue"
    REPORT_QUEUE = "reportQueue"


class LiveUpdate(Base):
    """Says that something changed. It carries no content: the app fetches that over HTTP."""

    __tablename__ = "live_updates"

    id: Mapped[PrimaryKey]
    type: Mapped[LiveUpdateType]
    subject_id: Mapped[int] = mapped_column(ID_TYPE)
    created_at: Mapped[datetime] = mapped_column(index=True)
