from sqlalchemy import select
from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.core.database import get_row, lock_row
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.core.pagination import fetch_page
from sniffwell.donations.models import Campaign, CampaignStatus
from sniffwell.donations.schemas import (
    CampaignDetail,
    CampaignPage,
    CampaignSummary,
    DonationFields,
    DonationResult,
)
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update
from sniffwell.points.ledger import PointSubject, spend_points
from sniffwell.points.models import PointReason
from sniffwell.points.service import sum_donated_points
from sniffwell.users.models import User
from sniffwell.users.service import lock_user


def list_campaigns(
    session: Session, clock: Clock, status: CampaignStatus, cursor: str | None
) -> CampaignPage:
    """List the campaigns with status, starting with the one whose end is nearest to now."""
    is_active = status is CampaignStatus.ACTIVE
    ends_later = Campaign.ends_at > clock.get_now()
    campaigns, next_cursor = fetch_page(
        session,
        select(Campaign).where(ends_later if is_active else ~ends_later),
        [Campaign.ends_at, Campaign.id],
        cursor,
        ascending=is_active,
    )
    items = [build_campaign_summary(clock, campaign) for campaign in campaigns]
    return CampaignPage(items=items, next_cursor=next_cursor)


def get_campaign_detail(
    session: Session, clock: Clock, user: User | None, campaign_id: int
) -> CampaignDetail:
    summary = build_campaign_summary(clock, get_row(session, Campaign, campaign_id))
    my_donated_points = sum_donated_points(session, user.id, campaign_id) if user else 0
    return CampaignDetail(**dict(summary), my_donated_points=my_donated_points)


def create_donation(
    session: Session, clock: Clock, user_id: int, fields: DonationFields
) -> DonationResult:
    user = lock_user(session, user_id)
    campaign = lock_row(session, Campaign, fields.campaign_id)
    check_campaign_active(clock, campaign)
    if sum_donated_points(session, user.id, campaign.id) == 0:
        campaign.donor_count += 1
    campaign.raised_points += fields.amount
    subject = PointSubject(PointReason.DONATION, campaign.id, campaign.title)
    spend_points(session, clock, user, subject, fields.amount)
    publish_live_update(session, clock, LiveUpdateType.CAMPAIGN, campaign.id)
    return DonationResult(
        amount=fields.amount,
        balance=user.point_balance,
        campaign=build_campaign_summary(clock, campaign),
    )


def check_campaign_active(clock: Clock, campaign: Campaign) -> None:
    if _get_status(clock, campaign) is CampaignStatus.ENDED:
        raise ApiError(
            ErrorCode.CAMPAIGN_ENDED,
            f"campaign_id={campaign.id} ended at ends_at={campaign.ends_at.isoformat()}",
        )


def build_campaign_summary(clock: Clock, campaign: Campaign) -> CampaignSummary:
    return CampaignSummary(
        id=campaign.id,
        title=campaign.title,
        shelter_name=campaign.shelter_name,
        shelter_description=campaign.shelter_description,
        photo_url=campaign.photo_url,
        goal_points=campaign.goal_points,
        raised_points=campaign.raised_points,
        donor_count=campaign.donor_count,
        ends_at=campaign.ends_at,
        status=_get_status(clock, campaign),
        version=campaign.version,
    )


def _get_status(clock: Clock, campaign: Campaign) -> CampaignStatus:
    return CampaignStatus.ACTIVE if clock.get_now() < campaign.ends_at else CampaignStatus.ENDED
