from http import HTTPStatus

from fastapi import APIRouter

from sniffwell.auth.dependencies import CurrentUser
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.pagination import CursorParameter
from sniffwell.core.schemas import Id
from sniffwell.notifications import service
from sniffwell.notifications.schemas import NotificationPage, UnreadNotifications

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
def list_notifications(
    user: CurrentUser, session: RequestSession, cursor: CursorParameter = None
) -> NotificationPage:
    return service.list_notifications(session, user.id, cursor)


@router.get("/notifications/unread-count")
def count_unread_notifications(user: CurrentUser, session: RequestSession) -> UnreadNotifications:
    return UnreadNotifications(unread_count=service.count_unread_notifications(session, user.id))


@router.post("/notifications/read", status_code=HTTPStatus.NO_CONTENT)
def mark_all_notifications_read(
    user: CurrentUser, session: RequestSession, clock: AppClock
) -> None:
    service.mark_all_notifications_read(session, clock, user.id)
    session.commit()


@router.post("/notifications/{id}/read", status_code=HTTPStatus.NO_CONTENT)
def mark_notification_read(
    id: Id, user: CurrentUser, session: RequestSession, clock: AppClock
) -> None:
    service.mark_notification_read(session, clock, user.id, id)
    session.commit()
