from datetime import datetime

from pydantic import Field

from sniffwell.core.device_info import DeviceInfo
from sniffwell.core.pagination import CursorPage
from sniffwell.core.schemas import Id, RequestModel, ResponseModel, UserText
from sniffwell.error_reports.models import MAX_MESSAGE_LENGTH, ErrorSource

MAX_STACK_LENGTH = 4000


class ErrorReportFields(RequestModel):
    source: ErrorSource
    message: UserText = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)
    stack: UserText = Field(max_length=MAX_STACK_LENGTH)
    device_info: DeviceInfo


class ErrorReportDetail(ResponseModel):
    source: ErrorSource
    stack: str
    device_info: DeviceInfo
    created_at: datetime


class ErrorReportGroup(ResponseModel):
    id: Id = Field(description="The id of the latest report.")
    message: str
    report_count: int
    latest_report: ErrorReportDetail


class ErrorReportGroupPage(CursorPage[ErrorReportGroup]):
    pass
