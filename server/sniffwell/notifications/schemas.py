from datetime import datetime

from sniffwell.core.pagination import CursorPage
from sniffwell.core.schemas import Id, ResponseModel
from sniffwell.notifications.models import NotificationType


class NotificationDetail(ResponseModel):
    id: Id
    type: NotificationType
    subject_id: Id
    subject_title: str
    is_read: bool
    created_at: datetime


class NotificationPage(CursorPage[NotificationDetail]):
    pass


class UnreadNotifications(ResponseModel):
    unread_count: int
