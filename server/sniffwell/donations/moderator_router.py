from http import HTTPStatus

from fastapi import APIRouter

from sniffwell.auth.dependencies import CurrentModerator
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.schemas import Id
from sniffwell.donations import editing, service
from sniffwell.donations.schemas import (
    CampaignFields,
    CampaignSummary,
    CampaignUpdate,
)
from sniffwell.idempotency.dependencies import ResponseRecorder

router = APIRouter(prefix="/moderator", tags=["donations"])


@router.post("/campaigns", status_code=HTTPStatus.CREATED)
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


@router.put("/campaigns/{id}")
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


@router.post("/campaigns/{id}/end")
def end_campaign(
    id: Id, moderator: CurrentModerator, session: RequestSession, clock: AppClock
) -> CampaignSummary:
    campaign = editing.end_campaign(session, clock, moderator.id, id)
    session.commit()
    return service.build_campaign_summary(clock, campaign)
