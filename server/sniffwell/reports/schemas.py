from datetime import datetime
from typing import Annotated

from pydantic import Field

from sniffwell.core.pagination import CursorPage
from sniffwell.core.schemas import BlankAsNone, Id, RequestModel, ResponseModel, UserText
from sniffwell.reports.models import (
    MAX_REPORT_DETAIL_LENGTH,
    ReportReason,
    ReportStatus,
    ReportTargetType,
)
from sniffwell.users.schemas import UserSummary


class ReportTargetFields(RequestModel):
    target_type: ReportTargetType
    target_id: Id


class ReportFields(ReportTargetFields):
    reason: ReportReason
    detail: Annotated[UserText | None, Field(max_length=MAX_REPORT_DETAIL_LENGTH), BlankAsNone] = (
        None
    )


class ReportDetail(ResponseModel):
    id: Id
    reason: ReportReason
    detail: str | None
    status: ReportStatus
    reported_text: str


class ReportedAuthor(UserSummary):
    created_at: datetime


class ReportedContent(ResponseModel):
    text: str
    photo_urls: list[str]
    is_hidden: bool


class ReportQueueItem(ResponseModel):
    """One target with its open reports. id and created_at are those of the oldest report."""

    id: Id
    created_at: datetime
    target_type: ReportTargetType
    target_id: Id
    author: ReportedAuthor
    subject_id: Id = Field(description="The product of a review; otherwise the post.")
    subject_title: str
    current_content: ReportedContent | None = Field(description="Null once the target is deleted.")
    reports: list[ReportDetail]


class ReportQueuePage(CursorPage[ReportQueueItem]):
    pass


class BlockedMemberPage(CursorPage[UserSummary]):
    pass
