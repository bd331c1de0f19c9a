from http import HTTPStatus

from fastapi import APIRouter

from sniffwell.auth.dependencies import ActiveUser, OptionalUser
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.pagination import CursorParameter
from sniffwell.core.schemas import Id
from sniffwell.donations import service
from sniffwell.donations.models import CampaignStatus
from sniffwell.donations.schemas import (
    CampaignDetail,
    CampaignPage,
    DonationFields,
    DonationResult,
)
from sniffwell.idempotency.dependencies import ResponseRecorder

router = APIRouter(tags=["donations"])


@router.get("/campaigns")
def list_campaigns(
    session: RequestSession,
    clock: AppClock,
    status: CampaignStatus = CampaignStatus.ACTIVE,
    cursor: CursorParameter = None,
) -> CampaignPage:
    return service.list_campaigns(session, clock, status, cursor)


@router.get("/campaigns/{id}")
def get_campaign(
    id: Id, user: OptionalUser, session: RequestSession, clock: AppClock
) -> CampaignDetail:
    return service.get_campaign_detail(session, clock, user, id)


@router.post("/donations", status_code=HTTPStatus.CREATED)
def create_donation(
    body: DonationFields,
    user: ActiveUser,
    session: RequestSession,
    clock: AppClock,
    record_response: ResponseRecorder,
) -> DonationResult:
    response = service.create_donation(session, clock, user.id, body)
    record_response(response)
    session.commit()
    return response
