from tests.support.responses import get_body


def list_notification_types(member):
    """Return the types of the member's latest page of notifications, oldest first."""
    notifications = get_body(member.get("/notifications"))["items"]
    return [notification["type"] for notification in reversed(notifications)]
