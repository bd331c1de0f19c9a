from datetime import datetime

from pydantic import JsonValue

from sniffwell.audit_log.models import AuditAction
from sniffwell.core.pagination import CursorPage
from sniffwell.core.schemas import Id, ResponseModel
from sniffwell.users.schemas import UserSummary


class AuditEntryDetail(ResponseModel):
    id: Id
    moderator: UserSummary
    action: AuditAction
    subject_title: str
    before: dict[str, JsonValue]
    after: dict[str, JsonValue]
    created_at: datetime


class AuditEntryPage(CursorPage[AuditEntryDetail]):
    pass
