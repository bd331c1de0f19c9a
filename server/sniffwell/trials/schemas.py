from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from sniffwell.core.pagination import CursorPage
from sniffwell.core.schemas import (
    BlankAsNone,
    Id,
    RequestModel,
    ResponseModel,
    Timestamp,
    UserText,
)
from sniffwell.products.schemas import ProductSummary
from sniffwell.trials.eligibility import IneligibilityReason
from sniffwell.trials.models import (
    MAX_ADDRESS_LINE_LENGTH,
    MAX_MESSAGE_LENGTH,
    MAX_PHONE_NUMBER_LENGTH,
    MAX_POSTAL_CODE_LENGTH,
    MAX_TITLE_LENGTH,
)
from sniffwell.trials.statuses import TrialApplicationStatus, TrialEventStatus
from sniffwell.users.schemas import UserSummary

MAX_SLOTS = 1000
MAX_CONDITION_COUNT = 8
MAX_CONDITION_LENGTH = 120
DEFAULT_REVIEW_DUE_DAYS = 14
MAX_REVIEW_DUE_DAYS = 90

_Condition = Annotated[UserText, Field(min_length=1, max_length=MAX_CONDITION_LENGTH)]
_AddressLine = Annotated[UserText, Field(min_length=1, max_length=MAX_ADDRESS_LINE_LENGTH)]
_OptionalAddressLine = Annotated[_AddressLine | None, BlankAsNone]


class TrialEventFields(RequestModel):
    product_id: Id
    title: UserText = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    conditions: list[_Condition] = Field(default=[], max_length=MAX_CONDITION_COUNT)
    slots: int = Field(ge=1, le=MAX_SLOTS)
    week_start: date = Field(ge=date(2000, 1, 1), lt=date(2200, 1, 1), description="A Monday.")
    apply_until: Timestamp
    announce_at: Timestamp
    review_due_days: int = Field(default=DEFAULT_REVIEW_DUE_DAYS, ge=1, le=MAX_REVIEW_DUE_DAYS)


class TrialEventVersion(RequestModel):
    version: int = Field(description="The version that the moderator saw.")


class TrialEventUpdate(TrialEventFields, TrialEventVersion):
    pass


class TrialApplicationFields(RequestModel):
    pet_id: Id
    message: Annotated[UserText | None, Field(max_length=MAX_MESSAGE_LENGTH), BlankAsNone] = None


class DeliveryAddressFields(RequestModel):
    recipient_name: _AddressLine
    street: _AddressLine
    unit: _OptionalAddressLine = None
    city: _AddressLine
    region: _OptionalAddressLine = None
    postal_code: UserText = Field(min_length=1, max_length=MAX_POSTAL_CODE_LENGTH)
    phone_number: Annotated[
        UserText | None, Field(max_length=MAX_PHONE_NUMBER_LENGTH), BlankAsNone
    ] = None


class DueDateExtension(RequestModel):
    review_due_at: Timestamp = Field(description="The due date that the moderator saw.")
    day_count: int = Field(
        ge=1, le=MAX_REVIEW_DUE_DAYS, description="Counted from now if the due date has passed."
    )


class DeliveryAddressDetail(ResponseModel):
    recipient_name: str
    street: str
    unit: str | None
    city: str
    region: str | None
    postal_code: str
    phone_number: str | None


class TrialEventSummary(ResponseModel):
    id: Id
    product_id: Id
    product: ProductSummary
    title: str
    conditions: list[str]
    status: TrialEventStatus
    slots: int
    applicant_count: int
    week_start: date
    apply_until: datetime
    announce_at: datetime
    review_due_days: int
    review_due_at: datetime


class TrialApplicationDetail(ResponseModel):
    id: Id
    event_id: Id
    pet_id: Id | None
    pet_name: str | None = Field(description="Null once the pet is deleted.")
    message: str | None
    status: TrialApplicationStatus
    created_at: datetime
    review_due_at: datetime | None
    reviewed_at: datetime | None = Field(description="After reviewDueAt, the status stays overdue.")
    accepts_delivery_address: bool
    delivery_address: DeliveryAddressDetail | None


class TrialEventItem(TrialEventSummary):
    application_status: TrialApplicationStatus | None


class TrialEventPage(CursorPage[TrialEventItem]):
    pass


class TrialEventDetail(TrialEventSummary):
    application: TrialApplicationDetail | None
    ineligibility_reason: IneligibilityReason | None
    remaining_barred_event_count: int


class TrialApplicationItem(TrialApplicationDetail):
    event: TrialEventSummary


class TrialApplicationPage(CursorPage[TrialApplicationItem]):
    pass


class TrialMemberStatus(ResponseModel):
    next_review_due_at: datetime | None
    remaining_barred_event_count: int


class ModeratorTrialEvent(TrialEventSummary):
    version: int
    winner_count: int | None = Field(description="Null before the draw.")


class ModeratorTrialEventPage(CursorPage[ModeratorTrialEvent]):
    pass


class TrialApplicant(TrialApplicationDetail):
    user: UserSummary
    breed_name: str | None


class TrialApplicantPage(CursorPage[TrialApplicant]):
    pass
