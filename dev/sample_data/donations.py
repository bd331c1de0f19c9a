"""Campaigns, funded from the points that the earlier steps awarded."""

import tomllib
from datetime import timedelta
from pathlib import Path
from random import Random

from pydantic import BaseModel

from dev.sample_data.context import SampleContext
from dev.sample_data.logins import ESTABLISHED_MEMBER, MODERATOR
from dev.sample_data.scene_pictures import SceneBackground, render_scene_picture
from sniffwell.donations.editing import create_campaign
from sniffwell.donations.models import Campaign
from sniffwell.donations.schemas import CampaignFields, DonationFields
from sniffwell.donations.service import create_donation

DONOR_COUNT_RANGE = (12, 16)
DONATION_AMOUNTS = (100, 100, 100, 200)
GOAL_STEP = 500


class SamplePicture(BaseModel):
    background: SceneBackground
    subject_emoji: str
    prop_emojis: list[str]


class SampleCampaign(BaseModel):
    title: str
    shelter_name: str
    shelter_description: str
    picture: SamplePicture
    starts_in_days: int
    ends_in_days: int
    funded_fraction: float
    established_member_amount: int = 0


def load_donations(context: SampleContext) -> None:
    random = Random(7)
    data = tomllib.loads(Path(__file__).with_suffix(".toml").read_text("utf-8"))
    for sample in map(SampleCampaign.model_validate, data["campaigns"]):
        amounts_by_user_id = _choose_donations(context, random, sample)
        campaign = _create_sample_campaign(context, sample, sum(amounts_by_user_id.values()))
        for user_id, amount in amounts_by_user_id.items():
            age_days = -random.uniform(sample.starts_in_days, min(sample.ends_in_days, 0))
            clock = context.create_past_clock(timedelta(days=age_days))
            fields = DonationFields(campaign_id=campaign.id, amount=amount)
            create_donation(context.session, clock, user_id, fields)


def _choose_donations(
    context: SampleContext, random: Random, sample: SampleCampaign
) -> dict[int, int]:
    amounts_by_user_id: dict[int, int] = {}
    donor_count = random.randint(*DONOR_COUNT_RANGE)
    for member in random.sample(context.members, len(context.members)):
        amount = random.choice(DONATION_AMOUNTS)
        if amount <= member.user.point_balance and len(amounts_by_user_id) < donor_count:
            amounts_by_user_id[member.user.id] = amount
    if sample.established_member_amount:
        established_user = context.members_by_login[ESTABLISHED_MEMBER].user
        amounts_by_user_id[established_user.id] = sample.established_member_amount
    return amounts_by_user_id


def _create_sample_campaign(
    context: SampleContext, sample: SampleCampaign, raised_points: int
) -> Campaign:
    moderator = context.members_by_login[MODERATOR].user
    clock = context.dependencies.clock
    picture = render_scene_picture(**sample.picture.model_dump())
    goal_step_count = round(raised_points / sample.funded_fraction / GOAL_STEP)
    fields = CampaignFields(
        title=sample.title,
        shelter_name=sample.shelter_name,
        shelter_description=sample.shelter_description,
        photo_url=context.upload_picture(picture, moderator.id),
        goal_points=max(goal_step_count, 1) * GOAL_STEP,
        ends_at=clock.get_day_start(clock.get_today()) + timedelta(sample.ends_in_days, hours=18),
    )
    start_clock = context.create_past_clock(timedelta(days=-sample.starts_in_days))
    return create_campaign(context.session, start_clock, moderator.id, fields)
