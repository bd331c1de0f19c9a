from http import HTTPStatus

from fastapi import APIRouter

from sniffwell.auth.dependencies import CurrentModerator
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.pagination import CursorParameter
from sniffwell.core.schemas import Id
from sniffwell.reports import decisions, queue
from sniffwell.reports.schemas import ReportQueuePage, ReportTargetFields

router = APIRouter(prefix="/moderator", tags=["reports"])


@router.get("/reports")
def list_report_queue(
    moderator: CurrentModerator, session: RequestSession, cursor: CursorParameter = None
) -> ReportQueuePage:
    return queue.list_report_queue(session, cursor)


@router.post("/reports/{id}/uphold", status_code=HTTPStatus.NO_CONTENT)
def uphold_report(
    id: Id, moderator: CurrentModerator, session: RequestSession, clock: AppClock
) -> None:
    decisions.decide_report(session, clock, moderator, id, is_upheld=True)
    session.commit()


@router.post("/reports/{id}/dismiss", status_code=HTTPStatus.NO_CONTENT)
def dismiss_report(
    id: Id, moderator: CurrentModerator, session: RequestSession, clock: AppClock
) -> None:
    decisions.decide_report(session, clock, moderator, id, is_upheld=False)
    session.commit()


@router.post("/hidden-content", status_code=HTTPStatus.NO_CONTENT)
def hide_content(
    body: ReportTargetFields, moderator: CurrentModerator, session: RequestSession, clock: AppClock
) -> None:
    decisions.hide_content(session, clock, moderator, body)
    session.commit()
