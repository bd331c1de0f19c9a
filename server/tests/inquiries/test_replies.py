from sqlalchemy import select

from sniffwell.live_updates.models import LiveUpdate
from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.inquiries import (
    create_inquiry,
    list_inquiry_queue,
    list_own_inquiries,
    send_reply,
)
from tests.support.members import create_moderator
from tests.support.notifications import list_notification_types
from tests.support.responses import get_body, get_error


def test_queue_lists_open_inquiries_oldest_first(member, other_member, moderator):
    create_inquiry(member, body="First")
    send_reply(moderator, create_inquiry(member, body="Answered"))
    create_inquiry(other_member, body="Second")

    assert [inquiry["body"] for inquiry in list_inquiry_queue(moderator)] == ["First", "Second"]


def test_queue_count_excludes_answered_inquiries(member, moderator):
    create_inquiry(member)
    send_reply(moderator, create_inquiry(member))

    assert get_body(moderator.get("/moderator/queue-counts"))["inquiries"] == 1


def test_reply_appears_in_history(member, moderator, clock):
    inquiry = create_inquiry(member)
    clock.advance_time(hours=2)

    send_reply(moderator, inquiry)

    changes = {
        "status": "answered",
        "reply": "They never do.",
        "answeredAt": "2026-03-04T14:00:00Z",
    }
    assert list_own_inquiries(member) == [inquiry | changes]


def test_reply_notifies_member(member, moderator):
    send_reply(moderator, create_inquiry(member, body="Hello,\n\ndo points expire?"))

    [notification] = get_body(member.get("/notifications"))["items"]
    assert notification["type"] == "inquiryAnswered"
    assert notification["subjectTitle"] == "Hello, do points expire?"


def test_audit_entry_omits_body_and_reply(member, moderator):
    send_reply(moderator, create_inquiry(member))

    [entry] = get_body(moderator.get("/moderator/audit-entries"))["items"]
    assert (entry["action"], entry["subjectTitle"]) == ("inquiryAnswered", "Question")
    assert (entry["before"], entry["after"]) == ({"status": "open"}, {"status": "answered"})


def test_creation_and_reply_each_publish_queue_update(member, moderator, session):
    inquiry = create_inquiry(member)
    send_reply(moderator, inquiry)

    subject_ids = session.scalars(select(LiveUpdate.subject_id).filter_by(type="inquiryQueue"))
    assert list(subject_ids) == [int(inquiry["id"])] * 2


def test_blank_reply_is_refused(member, moderator):
    response = send_reply(moderator, create_inquiry(member), " ")

    assert get_error(response) == (422, "VALIDATION_FAILED")


def test_second_reply_does_not_replace_first(member, moderator):
    inquiry = create_inquiry(member)
    send_reply(moderator, inquiry, "First")

    response = send_reply(moderator, inquiry, "Second")

    assert get_error(response) == (409, "ALREADY_DECIDED")
    assert get_body(moderator.get(f"/moderator/inquiries/{inquiry['id']}"))["reply"] == "First"


def test_parallel_replies_produce_one_result(client, member):
    inquiry = create_inquiry(member)
    moderators = [create_moderator(client) for _ in range(4)]

    responses = run_in_parallel(lambda moderator: send_reply(moderator, inquiry), moderators)

    assert count_status_codes(responses) == {200: 1, 409: 3}
    assert list_notification_types(member) == ["inquiryAnswered"]
