from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from sniffwell.auth.dependencies import CurrentModerator, CurrentUser
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.schemas import Id
from sniffwell.suspensions import service
from sniffwell.suspensions.members import search_members
from sniffwell.suspensions.schemas import (
    MemberPage,
    MemberSearch,
    SuspensionDetail,
    SuspensionFields,
)

router = APIRouter(tags=["suspensions"])


@router.get("/me/suspension")
def get_own_suspension(user: CurrentUser, session: RequestSession) -> SuspensionDetail:
    return SuspensionDetail.model_validate(service.get_suspension(session, user.id))


@router.get("/moderator/members")
def list_members(
    search: Annotated[MemberSearch, Query()], moderator: CurrentModerator, session: RequestSession
) -> MemberPage:
    return search_members(session, search)


@router.post("/moderator/members/{id}/suspend", status_code=HTTPStatus.NO_CONTENT)
def suspend_member(
    id: Id,
    body: SuspensionFields,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
) -> None:
    service.suspend_member(session, clock, moderator.id, id, body.reason)
    session.commit()


@router.post("/moderator/members/{id}/reinstate", status_code=HTTPStatus.NO_CONTENT)
def reinstate_member(
    id: Id, moderator: CurrentModerator, session: RequestSession, clock: AppClock
) -> None:
    service.reinstate_member(session, clock, moderator.id, id)
    session.commit()
