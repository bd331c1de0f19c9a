from datetime import datetime
from enum import StrEnum

from pydantic import JsonValue
from sqlalchemy import JSON, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sniffwell.core.models import ID_TYPE, MAX_SUBJECT_TITLE_LENGTH, Base, PrimaryKey
from sniffwell.users.models import User


class AuditAction(StrEnum):
    CAMPAIGN_CREATED = "campaignCreated"
    CAMPAIGN_UPDATED = "campaignUpdated"
    CATALOGUE_REQUEST_APPROVED = "catalogueRequestApproved"
    CATALOGUE_REQUEST_REJECTED = "catalogueRequestRejected"
    CONTENT_HIDDEN = "contentHidden"
    DICTIONARY_ENTRY_CREATED = "dictionaryEntryCreated"
    DICTIONARY_ENTRY_UPDATED = "dictionaryEntryUpdated"
    INQUIRY_ANSWERED = "inquiryAnswered"
    MEMBER_REINSTATED = "memberReinstated"
    MEMBER_SUSPENDED = "memberSuspended"
    PRODUCT_CREATED = "productCreated"
    PRODUCT_UPDATED = "productUpdated"
    REPORT_DISMISSED = "reportDismissed"
    REPORT_UPHELD = "reportUpheld"
    TRIAL_DUE_DATE_EXTENDED = "trialDueDateExtended"
    TRIAL_EVENT_CREATED = "trialEventCreated"
    TRIAL_EVENT_DELETED = "trialEventDeleted"
    TRIAL_EVENT_PUBLISHED = "trialEventPublished"
    TRIAL_EVENT_UPDATED = "trialEventUpdated"
    TRIAL_WINNERS_DRAWN = "trialWinnersDrawn"


class AuditEntry(Base):
    __tablename__ = "audit_entries"

    id: Mapped[PrimaryKey]
    moderator_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
    action: Mapped[AuditAction]
    subject_id: Mapped[int] = mapped_column(ID_TYPE, index=True)
    subject_title: Mapped[str] = mapped_column(String(MAX_SUBJECT_TITLE_LENGTH))
    before: Mapped[dict[str, JsonValue]] = mapped_column(JSON)
    after: Mapped[dict[str, JsonValue]] = mapped_column(JSON)
    created_at: Mapped[datetime] = mapped_column(index=True)

    moderator: Mapped[User] = relationship()
