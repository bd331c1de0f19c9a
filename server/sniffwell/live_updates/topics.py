"""What a socket listens to, and who may listen to it."""

from collections.abc import Collection
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from sniffwell.auth.models import AccessToken
from sniffwell.core.clock import Clock
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.users.models import Role, User

MEMBER_TYPES = (LiveUpdateType.ACCOUNT, LiveUpdateType.NOTIFICATIONS, LiveUpdateType.POINTS)
QUEUE_TYPES = (
    LiveUpdateType.CATALOGUE_REQUEST_QUEUE,
    LiveUpdateType.INQUIRY_QUEUE,
    LiveUpdateType.REPORT_QUEUE,
)


class Topic(NamedTuple):
    type: LiveUpdateType
    # None for a moderator queue, which is one topic for all of its items.
    subject_id: int | None


def build_topic(update_type: LiveUpdateType, subject_id: int) -> Topic:
    return Topic(update_type, None if update_type in QUEUE_TYPES else subject_id)


def fetch_private_topics(
    session: Session, clock: Clock, token_ids: Collection[str]
) -> dict[str, set[Topic]]:
    """Return the topics that each token grants. Expired and revoked tokens are omitted."""
    if not token_ids:
        return {}
    statement = (
        select(AccessToken.id, User.id, User.role, User.suspended)
        .join(User)
        .where(AccessToken.id.in_(token_ids), AccessToken.expires_at > clock.get_now())
    )
    topics_by_token_id = {}
    for token_id, user_id, role, is_suspended in session.execute(statement):
        is_moderator = role is Role.MODERATOR and not is_suspended
        update_types = MEMBER_TYPES + QUEUE_TYPES if is_moderator else MEMBER_TYPES
        topics_by_token_id[token_id] = {
            build_topic(update_type, user_id) for update_type in update_types
        }
    return topics_by_token_id
