"""Moderator changes to campaigns."""

from sqlalchemy.orm import Session

from sniffwell.audit_log.models import AuditAction
from sniffwell.audit_log.service import Snapshot, record_moderator_action
from sniffwell.core.clock import Clock
from sniffwell.core.database import lock_row
from sniffwell.core.errors import InvalidFieldError
from sniffwell.core.versions import check_version
from sniffwell.donations.models import Campaign
from sniffwell.donations.schemas import CampaignFields, CampaignUpdate
from sniffwell.donations.service import check_campaign_active
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update
from sniffwell.media.service import adopt_uploads, replace_attachments
from sniffwell.users.models import User
from sniffwell.users.service import lock_user


def create_campaign(
    session: Session, clock: Clock, moderator_id: int, fields: CampaignFields
) -> Campaign:
    moderator = lock_user(session, moderator_id)
    _check_ends_in_future(clock, fields)
    campaign = Campaign(version=0)
    _save_campaign(session, clock, moderator, campaign, fields)
    return campaign


def update_campaign(
    session: Session, clock: Clock, moderator_id: int, campaign_id: int, update: CampaignUpdate
) -> Campaign:
    moderator = lock_user(session, moderator_id)
    campaign = lock_row(session, Campaign, campaign_id)
    check_version(campaign, update.version)
    if update.ends_at != campaign.ends_at:
        _check_ends_in_future(clock, update)
    _save_campaign(session, clock, moderator, campaign, update)
    return campaign


def end_campaign(session: Session, clock: Clock, moderator_id: int, campaign_id: int) -> Campaign:
    moderator = lock_user(session, moderator_id)
    campaign = lock_row(session, Campaign, campaign_id)
    check_campaign_active(clock, campaign)
    fields = CampaignFields.read_fields(campaign)
    fields.ends_at = clock.get_now()
    _save_campaign(session, clock, moderator, campaign, fields)
    return campaign


def _check_ends_in_future(clock: Clock, fields: CampaignFields) -> None:
    if fields.ends_at <= clock.get_now():
        raise InvalidFieldError("endsAt", f"ends_at={fields.ends_at.isoformat()} has passed")


def _save_campaign(
    session: Session, clock: Clock, moderator: User, campaign: Campaign, fields: CampaignFields
) -> None:
    is_new = campaign.version == 0
    previous_fields: Snapshot = {} if is_new else CampaignFields.read_fields(campaign)
    if fields.photo_url:
        adopt_uploads(session, moderator.id, [fields.photo_url])
    replace_attachments(session, None, [campaign.photo_url], [fields.photo_url])
    for name, value in CampaignFields.read_fields(fields):
        setattr(campaign, name, value)
    campaign.version += 1
    session.add(campaign)
    session.flush()
    record_moderator_action(
        session,
        clock,
        moderator,
        AuditAction.CAMPAIGN_CREATED if is_new else AuditAction.CAMPAIGN_UPDATED,
        subject_id=campaign.id,
        subject_title=campaign.title,
        before=previous_fields,
        after=CampaignFields.read_fields(campaign),
    )
    publish_live_update(session, clock, LiveUpdateType.CAMPAIGN, campaign.id)
