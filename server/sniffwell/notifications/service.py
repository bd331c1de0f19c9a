from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.core.errors import NotFoundError
from sniffwell.core.models import MAX_SUBJECT_TITLE_LENGTH
from sniffwell.core.pagination import fetch_page
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update
from sniffwell.notifications.models import Notification, NotificationType
from sniffwell.notifications.schemas import NotificationPage
from sniffwell.users.models import User
from sniffwell.users.service import lock_user


def notify_user(
    session: Session,
    clock: Clock,
    user: User,
    notification_type: NotificationType,
    *,
    subject_id: int,
    subject_title: str,
) -> None:
    """Add a notification to the inbox of user, whom the caller has locked."""
    if user.deleted:
        return
    session.add(
        Notification(
            user_id=user.id,
            type=notification_type,
            subject_id=subject_id,
            subject_title=subject_title[:MAX_SUBJECT_TITLE_LENGTH],
            created_at=clock.get_now(),
        )
    )
    publish_live_update(session, clock, LiveUpdateType.NOTIFICATIONS, user.id)


def list_notifications(session: Session, user_id: int, cursor: str | None) -> NotificationPage:
    statement = select(Notification).where(Notification.user_id == user_id)
    notifications, next_cursor = fetch_page(
        session, statement, [Notification.created_at, Notification.id], cursor
    )
    return NotificationPage(items=notifications, next_cursor=next_cursor)


def count_unread_notifications(session: Session, user_id: int) -> int:
    statement = select(func.count()).where(Notification.user_id == user_id, ~Notification.is_read)
    return session.scalars(statement).one()


def mark_notification_read(
    session: Session, clock: Clock, user_id: int, notification_id: int
) -> None:
    lock_user(session, user_id)
    notification = session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError("Notification", notification_id)
    notification.is_read = True
    publish_live_update(session, clock, LiveUpdateType.NOTIFICATIONS, user_id)


def mark_all_notifications_read(session: Session, clock: Clock, user_id: int) -> None:
    lock_user(session, user_id)
    session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, ~Notification.is_read)
        .values(is_read=True)
    )
    publish_live_update(session, clock, LiveUpdateType.NOTIFICATIONS, user_id)


def delete_subject_notifications(
    session: Session, user: User, notification_type: NotificationType, subject_id: int
) -> None:
    """Delete the notifications that a new one replaces. The caller has locked user."""
    session.execute(
        delete(Notification).filter_by(
            user_id=user.id, type=notification_type, subject_id=subject_id
        )
    )


def delete_notifications(session: Session, user_id: int) -> None:
    session.execute(delete(Notification).where(Notification.user_id == user_id))
