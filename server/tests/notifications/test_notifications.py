import pytest

from sniffwell.notifications.models import NotificationType
from sniffwell.notifications.service import notify_user
from sniffwell.users.service import lock_user
from tests.support.responses import get_body, get_error


@pytest.fixture
def unread_notifications(session, clock, member):
    user = lock_user(session, int(member.id))
    for title in ("First", "Second"):
        notify_user(
            session, clock, user, NotificationType.POST_COMMENTED, subject_id=1, subject_title=title
        )
    session.commit()
    return get_body(member.get("/notifications"))["items"]


def get_unread_count(member):
    return get_body(member.get("/notifications/unread-count"))["unreadCount"]


def test_inbox_lists_newest_first(unread_notifications):
    assert [notification["subjectTitle"] for notification in unread_notifications] == [
        "Second",
        "First",
    ]


def test_inbox_is_private(unread_notifications, other_member):
    assert get_body(other_member.get("/notifications"))["items"] == []


def test_marking_one_read_leaves_the_other_unread(unread_notifications, member):
    member.post(f"/notifications/{unread_notifications[0]['id']}/read")

    assert get_unread_count(member) == 1


def test_marking_all_read_clears_unread_count(unread_notifications, member):
    member.post("/notifications/read")

    assert get_unread_count(member) == 0


def test_notification_of_another_member_cannot_be_marked(unread_notifications, other_member):
    response = other_member.post(f"/notifications/{unread_notifications[0]['id']}/read")

    assert get_error(response) == (404, "NOT_FOUND")
