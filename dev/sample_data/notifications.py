"""Marks the established login's older notifications as read."""

from sqlalchemy import select

from dev.sample_data.context import SampleContext
from dev.sample_data.logins import ESTABLISHED_MEMBER
from sniffwell.notifications.models import Notification
from sniffwell.notifications.service import mark_notification_read

UNREAD_COUNT = 2


def load_read_notifications(context: SampleContext) -> None:
    user_id = context.members_by_login[ESTABLISHED_MEMBER].user.id
    statement = (
        select(Notification.id)
        .where(Notification.user_id == user_id)
        .order_by(Notification.created_at.desc())
    )
    for notification_id in context.session.scalars(statement).all()[UNREAD_COUNT:]:
        mark_notification_read(
            context.session, context.dependencies.clock, user_id, notification_id
        )
