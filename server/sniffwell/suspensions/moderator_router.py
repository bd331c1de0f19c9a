from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sniffwell.auth.dependencies import CurrentModerator
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.schemas import Id
from sniffwell.suspensions import service
from sniffwell.suspensions.members import search_members
from sniffwell.suspensions.schemas import (
    MemberPage,
    MemberSearch,
    SuspensionFields,
)

router = APIRouter(prefix="/moderator", tags=["suspensions"])


@router.get("/members")
def list_members(
    search: Annotated[MemberSearch, Query()], moderator: CurrentModerator, session: RequestSession
) -> MemberPage:
    return search_members(session, search)


@router.post("/members/{id}/suspend", status_code=HTTPStatus.NO_CONTENT)
def suspend_member(
    id: Id,
    body: SuspensionFields,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
) -> None:
    service.suspend_member(session, clock, moderator.id, id, body.reason)
    session.commit()


@router.post("/members/{id}/reinstate", status_code=HTTPStatus.NO_CONTENT)
def reinstate_member(
    id: Id, moderator: CurrentModerator, session: RequestSession, clock: AppClock
) -> None:
    service.reinstate_member(session, clock, moderator.id, id)
    session.commit()
