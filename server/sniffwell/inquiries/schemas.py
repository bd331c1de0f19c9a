from datetime import datetime

from pydantic import Field

from sniffwell.core.device_info import DeviceInfo
from sniffwell.core.pagination import CursorPage
from sniffwell.core.schemas import Id, RequestModel, ResponseModel, UserText
from sniffwell.inquiries.models import InquiryCategory, InquiryStatus
from sniffwell.users.schemas import UserSummary

MAX_TEXT_LENGTH = 2000


class InquiryFields(RequestModel):
    category: InquiryCategory
    body: UserText = Field(min_length=1, max_length=MAX_TEXT_LENGTH)
    device_info: DeviceInfo


class InquiryReplyFields(RequestModel):
    reply: UserText = Field(min_length=1, max_length=MAX_TEXT_LENGTH)


class InquirySender(UserSummary):
    suspended: bool


class InquiryDetail(ResponseModel):
    id: Id
    user: InquirySender
    category: InquiryCategory
    body: str
    device_info: DeviceInfo
    status: InquiryStatus
    reply: str | None
    created_at: datetime
    answered_at: datetime | None


class InquiryPage(CursorPage[InquiryDetail]):
    pass


class SupportContact(ResponseModel):
    email: str
