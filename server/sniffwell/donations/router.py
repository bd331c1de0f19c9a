from http import HTTPStatus

from fastapi import APIRouter

from sniffwell.auth.dependencies import ActiveUser, CurrentModerator, OptionalUser
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.pagination import CursorParameter
from sniffwell.core.schemas import Id
from sniffwell.donations import editing, service
from sniffwell.donations.models import CampaignStatus
from sniffwell.donations.schemas import (
    CampaignDetail,
    CampaignFields,
    CampaignPage,
    CampaignSummary,
    CampaignUpdate,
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


@router.post("/moderator/campaigns", status_code=HTTPStatus.CREATED)
def create_campaign(
    body: CampaignFields,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
    record_response: ResponseRecorder,
) -> CampaignSummary:
    campaign = editing.create_campaign(session, clock, moderator.id, body)
    response = service.build_campaign_summary(clock, campaign)
    record_response(response)
    session.commit()
    return response


@router.put("/moderator/campaigns/{id}")
def update_campaign(
    id: Id,
    body: CampaignUpdate,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
) -> CampaignSummary:
    campaign = editing.update_campaign(session, clock, moderator.id, id, body)
    session.commit()
    return service.build_campaign_summary(clock, campaign)


@router.post("/moderator/campaigns/{id}/end")
def end_campaign(
    id: Id, moderator: CurrentModerator, session: RequestSession, clock: AppClock
) -> CampaignSummary:
    campaign = editing.end_campaign(session, clock, moderator.id, id)
    session.commit()
    return service.build_campaign_summary(clock, campaign)
