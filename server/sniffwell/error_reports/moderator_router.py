from fastapi import APIRouter

from sniffwell.auth.dependencies import CurrentModerator
from sniffwell.core.dependencies import RequestSession
from sniffwell.core.pagination import CursorParameter
from sniffwell.error_reports import service
from sniffwell.error_reports.schemas import ErrorReportGroupPage

router = APIRouter(prefix="/moderator", tags=["error_reports"])


@router.get("/error-reports")
def list_error_report_groups(
    moderator: CurrentModerator, session: RequestSession, cursor: CursorParameter = None
) -> ErrorReportGroupPage:
    return service.list_error_report_groups(session, cursor)
