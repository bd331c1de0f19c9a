from typing import Literal

from pydantic import Field

from sniffwell.core.schemas import Id, RequestModel, ResponseModel
from sniffwell.live_updates.models import LiveUpdateType

MAX_PUBLIC_TOPIC_COUNT = 50


class PublicTopic(RequestModel):
    type: Literal[LiveUpdateType.POST, LiveUpdateType.POST_COMMENTS, LiveUpdateType.CAMPAIGN]
    subject_id: Id


class SubscriptionMessage(RequestModel):
    """Sent by the app. Each message replaces the socket's public topics."""

    token: str | None = Field(default=None, description="Read from the first message only.")
    topics: list[PublicTopic] = Field(max_length=MAX_PUBLIC_TOPIC_COUNT)


class ChangedTopic(ResponseModel):
    type: LiveUpdateType
    subject_id: Id | None


class LiveUpdateMessage(ResponseModel):
    """Sent by the server. The first message lists every topic, so that the app catches up."""

    topics: list[ChangedTopic]
