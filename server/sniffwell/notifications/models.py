from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from sniffwell.core.models import ID_TYPE, MAX_SUBJECT_TITLE_LENGTH, Base, PrimaryKey


class NotificationType(StrEnum):
    # subject_id is the post.
    POST_COMMENTED = "postCommented"
    POST_HIDDEN = "postHidden"
    POST_REMOVED = "postRemoved"
    POST_RESTORED = "postRestored"
    COMMENT_HIDDEN = "commentHidden"
    COMMENT_REMOVED = "commentRemoved"
    COMMENT_RESTORED = "commentRestored"
    # subject_id is the product.
    REVIEW_HIDDEN = "reviewHidden"
    REVIEW_REMOVED = "reviewRemoved"
    REVIEW_RESTORED = "reviewRestored"
    # subject_id is the trial event.
    TRIAL_SELECTED = "trialSelected"
    TRIAL_NOT_SELECTED = "trialNotSelected"
    TRIAL_REVIEW_DUE_SOON = "trialReviewDueSoon"
    TRIAL_REVIEW_OVERDUE = "trialReviewOverdue"
    TRIAL_DUE_DATE_EXTENDED = "trialDueDateExtended"
    # subject_id is the catalogue request.
    CATALOGUE_REQUEST_APPROVED = "catalogueRequestApproved"
    CATALOGUE_REQUEST_REJECTED = "catalogueRequestRejected"
    # subject_id is the inquiry.
    INQUIRY_ANSWERED = "inquiryAnswered"
    # subject_id is the user.
    ACCOUNT_SUSPENDED = "accountSuspended"
    ACCOUNT_REINSTATED = "accountReinstated"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at"), Index(None, "user_id", "is_read"))

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    type: Mapped[NotificationType]
    subject_id: Mapped[int] = mapped_column(ID_TYPE)
    subject_title: Mapped[str] = mapped_column(String(MAX_SUBJECT_TITLE_LENGTH))
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
