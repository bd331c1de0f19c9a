from datetime import datetime

from pydantic import Field

from sniffwell.core.pagination import CursorPage
from sniffwell.core.schemas import Id, RequestModel, ResponseModel, UserText
from sniffwell.suspensions.models import MAX_REASON_LENGTH
from sniffwell.users.models import MAX_EMAIL_LENGTH, Role


class SuspensionFields(RequestModel):
    reason: UserText = Field(min_length=1, max_length=MAX_REASON_LENGTH)


class SuspensionDetail(ResponseModel):
    reason: str
    created_at: datetime


class MemberSearch(RequestModel):
    query: UserText = Field(
        default="",
        max_length=MAX_EMAIL_LENGTH,
        description="The start of a nickname, or a complete email address.",
    )
    suspended_only: bool = False
    cursor: str | None = Field(default=None, max_length=200)


class MemberSummary(ResponseModel):
    id: Id
    nickname: str
    photo_url: str | None
    role: Role
    created_at: datetime
    suspension: SuspensionDetail | None


class MemberPage(CursorPage[MemberSummary]):
    pass
