from fastapi import APIRouter

from sniffwell.auth.dependencies import CurrentModerator
from sniffwell.catalogue_requests import decisions, lists
from sniffwell.catalogue_requests.models import CatalogueRequest
from sniffwell.catalogue_requests.responses import build_request_detail, build_request_summary
from sniffwell.catalogue_requests.schemas import (
    CatalogueRequestApproval,
    CatalogueRequestDetail,
    CatalogueRequestPage,
    CatalogueRequestRejection,
    CatalogueRequestSummary,
)
from sniffwell.core.database import get_row
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.pagination import CursorParameter
from sniffwell.core.schemas import Id

router = APIRouter(prefix="/moderator/catalogue-requests", tags=["catalogue_requests"])


@router.get("")
def list_catalogue_request_queue(
    moderator: CurrentModerator, session: RequestSession, cursor: CursorParameter = None
) -> CatalogueRequestPage:
    return lists.list_pending_requests(session, cursor)


@router.get("/{id}")
def get_catalogue_request(
    id: Id, moderator: CurrentModerator, session: RequestSession
) -> CatalogueRequestDetail:
    return build_request_detail(get_row(session, CatalogueRequest, id))


@router.post("/{id}/approve")
def approve_catalogue_request(
    id: Id,
    body: CatalogueRequestApproval,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
) -> CatalogueRequestSummary:
    request = decisions.approve_request(session, clock, moderator.id, id, body)
    session.commit()
    return build_request_summary(request)


@router.post("/{id}/reject")
def reject_catalogue_request(
    id: Id,
    body: CatalogueRequestRejection,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
) -> CatalogueRequestSummary:
    request = decisions.reject_request(session, clock, moderator.id, id, body.staff_note)
    session.commit()
    return build_request_summary(request)
