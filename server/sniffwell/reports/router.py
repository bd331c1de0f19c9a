from http import HTTPStatus

from fastapi import APIRouter

from sniffwell.auth.dependencies import ActiveUser, CurrentUser
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.pagination import CursorParameter
from sniffwell.core.schemas import Id
from sniffwell.idempotency.dependencies import ResponseRecorder
from sniffwell.reports import service
from sniffwell.reports.schemas import BlockedMemberPage, ReportDetail, ReportFields
from sniffwell.users import blocks

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=HTTPStatus.CREATED)
def create_report(
    body: ReportFields,
    user: ActiveUser,
    session: RequestSession,
    clock: AppClock,
    record_response: ResponseRecorder,
) -> ReportDetail:
    response = ReportDetail.model_validate(service.create_report(session, clock, user.id, body))
    record_response(response)
    session.commit()
    return response


@router.get("/blocked-members")
def list_blocked_members(
    user: CurrentUser, session: RequestSession, cursor: CursorParameter = None
) -> BlockedMemberPage:
    blocked_users, next_cursor = blocks.list_blocked_users(session, user.id, cursor)
    return BlockedMemberPage(items=blocked_users, next_cursor=next_cursor)


@router.put("/blocked-members/{id}", status_code=HTTPStatus.NO_CONTENT)
def block_member(id: Id, user: CurrentUser, session: RequestSession) -> None:
    blocks.block_user(session, user.id, id)
    session.commit()


@router.delete("/blocked-members/{id}", status_code=HTTPStatus.NO_CONTENT)
def unblock_member(id: Id, user: CurrentUser, session: RequestSession) -> None:
    blocks.unblock_user(session, user.id, id)
    session.commit()
