from datetime import datetime
from typing import Annotated

from pydantic import Field

from sniffwell.core.pagination import CursorPage
from sniffwell.core.schemas import Id, RequestModel, ResponseModel, Timestamp, UserText
from sniffwell.donations.models import (
    MAX_SHELTER_DESCRIPTION_LENGTH,
    MAX_SHELTER_NAME_LENGTH,
    MAX_TITLE_LENGTH,
    CampaignStatus,
)
from sniffwell.media.schemas import MediaUrl

DONATION_STEP = 100
MAX_POINT_AMOUNT = 100_000_000

PointAmount = Annotated[
    int, Field(ge=DONATION_STEP, le=MAX_POINT_AMOUNT, multiple_of=DONATION_STEP)
]


class CampaignFields(RequestModel):
    title: UserText = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    shelter_name: UserText = Field(min_length=1, max_length=MAX_SHELTER_NAME_LENGTH)
    shelter_description: UserText = Field(min_length=1, max_length=MAX_SHELTER_DESCRIPTION_LENGTH)
    photo_url: MediaUrl | None = None
    goal_points: PointAmount
    ends_at: Timestamp


class CampaignUpdate(CampaignFields):
    version: int = Field(description="The version of the campaign that the moderator edited.")


class CampaignSummary(ResponseModel):
    id: Id
    title: str
    shelter_name: str
    shelter_description: str
    photo_url: str | None
    goal_points: int
    raised_points: int
    donor_count: int
    ends_at: datetime
    status: CampaignStatus
    version: int


class CampaignDetail(CampaignSummary):
    my_donated_points: int = Field(description="0 for a guest.")


class CampaignPage(CursorPage[CampaignSummary]):
    pass


class DonationFields(RequestModel):
    campaign_id: Id
    amount: PointAmount


class DonationResult(ResponseModel):
    amount: int
    balance: int
    campaign: CampaignSummary
