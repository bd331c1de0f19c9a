import pytest

from tests.support.inquiries import DEVICE_INFO, create_inquiry, list_own_inquiries, send_inquiry
from tests.support.members import suspend_member
from tests.support.responses import get_body, get_error


def test_new_inquiry_is_open_and_keeps_device_info(member):
    inquiry = create_inquiry(member)

    assert list_own_inquiries(member) == [
        {
            "id": inquiry["id"],
            "user": {"id": member.id, "nickname": "Alice", "photoUrl": None, "suspended": False},
            "category": "question",
            "body": "Do points expire?",
            "deviceInfo": {"model": "Pixel 9", "os": "Android 16", "appVersion": "1.0.0"},
            "status": "open",
            "reply": None,
            "createdAt": "2026-03-04T12:00:00Z",
            "answeredAt": None,
        }
    ]


def test_suspended_member_can_send_inquiry(member):
    suspend_member(member)

    assert send_inquiry(member).status_code == 201


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"body": "  "}, "body"),
        ({"body": "a" * 2001}, "body"),
        ({"category": "billing"}, "category"),
        ({"deviceInfo": DEVICE_INFO | {"model": "a" * 101}}, "deviceInfo.model"),
    ],
)
def test_invalid_field_is_named(member, overrides, expected_field):
    response = send_inquiry(member, **overrides)

    assert [error["field"] for error in response.json()["fieldErrors"]] == [expected_field]


def test_repeated_idempotency_key_creates_one_inquiry(member):
    for _ in range(2):
        create_inquiry(member, headers={"Idempotency-Key": "first"})

    assert len(list_own_inquiries(member)) == 1


def test_history_lists_only_own_inquiries_newest_first(member, other_member):
    create_inquiry(member, body="First")
    create_inquiry(other_member, body="Other")
    create_inquiry(member, body="Second")

    assert [inquiry["body"] for inquiry in list_own_inquiries(member)] == ["Second", "First"]


def test_history_refuses_guest(client):
    assert get_error(client.get("/inquiries")) == (401, "UNAUTHENTICATED")


def test_guest_reads_support_address(client, dependencies):
    dependencies.settings.support_email = "help@example.com"

    assert get_body(client.get("/support-contact")) == {"email": "help@example.com"}
