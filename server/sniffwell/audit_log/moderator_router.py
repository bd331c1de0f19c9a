from fastapi import APIRouter

from sniffwell.audit_log import service
from sniffwell.audit_log.schemas import AuditEntryPage
from sniffwell.auth.dependencies import CurrentModerator
from sniffwell.core.dependencies import RequestSession
from sniffwell.core.pagination import CursorParameter

router = APIRouter(prefix="/moderator", tags=["audit_log"])


@router.get("/audit-entries")
def list_audit_entries(
    moderator: CurrentModerator, session: RequestSession, cursor: CursorParameter = None
) -> AuditEntryPage:
    return service.list_audit_entries(session, cursor)
