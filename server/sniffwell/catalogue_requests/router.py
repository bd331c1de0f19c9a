from http import HTTPStatus

from fastapi import APIRouter, Depends

from sniffwell.auth.dependencies import ActiveUser, CurrentUser, require_token_id
from sniffwell.catalogue_requests import lists, service
from sniffwell.catalogue_requests.responses import build_request_summary
from sniffwell.catalogue_requests.schemas import (
    CatalogueRequestFields,
    CatalogueRequestPage,
    CatalogueRequestSummary,
    LabelSplit,
    LabelText,
)
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.pagination import CursorParameter
from sniffwell.idempotency.dependencies import ResponseRecorder
from sniffwell.ingredients import label_splitting

router = APIRouter(tags=["catalogue_requests"])


@router.get("/catalogue-requests")
def list_own_catalogue_requests(
    user: CurrentUser, session: RequestSession, cursor: CursorParameter = None
) -> CatalogueRequestPage:
    return lists.list_own_requests(session, user.id, cursor)


@router.post("/catalogue-requests", status_code=HTTPStatus.CREATED)
def create_catalogue_request(
    body: CatalogueRequestFields,
    user: ActiveUser,
    session: RequestSession,
    clock: AppClock,
    record_response: ResponseRecorder,
) -> CatalogueRequestSummary:
    response = build_request_summary(service.create_request(session, clock, user.id, body))
    record_response(response)
    session.commit()
    return response


# A POST because a label is too long for a query string. The app calls it during typing and it
# touches no data, so it checks only the token's signature and does not count as a write.
@router.post("/label-splits", dependencies=[Depends(require_token_id)])
def split_label(body: LabelText) -> LabelSplit:
    return LabelSplit(raw_materials=label_splitting.split_label(body.text))
