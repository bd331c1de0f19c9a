from fastapi import APIRouter

from sniffwell.auth.dependencies import CurrentUser
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.pagination import CursorParameter
from sniffwell.points import service
from sniffwell.points.schemas import PointEntryPage, PointSummary

router = APIRouter(tags=["points"])


@router.get("/points")
def get_point_summary(user: CurrentUser, session: RequestSession, clock: AppClock) -> PointSummary:
    return service.get_point_summary(session, clock, user)


@router.get("/points/entries")
def list_point_entries(
    user: CurrentUser, session: RequestSession, cursor: CursorParameter = None
) -> PointEntryPage:
    return service.list_point_entries(session, user.id, cursor)
