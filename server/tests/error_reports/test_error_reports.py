import pytest
from sqlalchemy import select

from sniffwell.core.hashing import calculate_keyed_hash
from sniffwell.core.rate_limits import RateLimitCounter
from sniffwell.error_reports.jobs import delete_expired_error_reports
from tests.support.inquiries import DEVICE_INFO
from tests.support.responses import get_body, get_error


def send_error_report(client, **overrides):
    fields = {"source": "render", "message": "TypeError", "stack": "", "deviceInfo": DEVICE_INFO}
    return client.post("/error-reports", json=fields | overrides)


def fetch_group_page(moderator, **params):
    return get_body(moderator.get("/moderator/error-reports", params=params))


def list_message_counts(moderator, **params):
    groups = fetch_group_page(moderator, **params)["items"]
    return [(group["message"], group["reportCount"]) for group in groups]


def test_reports_are_grouped_by_message_latest_first(client, moderator):
    for message in ["TypeError", "RangeError", "TypeError"]:
        send_error_report(client, message=message)

    assert list_message_counts(moderator) == [("TypeError", 2), ("RangeError", 1)]


def test_group_shows_latest_report(client, moderator, clock):
    send_error_report(client, stack="first@1:10")
    clock.advance_time(hours=1)
    send_error_report(client, source="uncaughtError", stack="second@1:20")

    [group] = fetch_group_page(moderator)["items"]
    assert group["latestReport"] == {
        "source": "uncaughtError",
        "stack": "second@1:20",
        "deviceInfo": DEVICE_INFO,
        "createdAt": "2026-03-04T13:00:00Z",
    }


def test_next_page_does_not_repeat_group(client, moderator):
    for index in [*range(21), 0]:
        send_error_report(client, message=f"Error {index}")

    cursor = fetch_group_page(moderator)["nextCursor"]

    assert list_message_counts(moderator, cursor=cursor) == [("Error 1", 1)]


@pytest.mark.parametrize(
    "overrides", [{"message": ""}, {"message": "a" * 301}, {"stack": "a" * 4001}, {"userId": "1"}]
)
def test_invalid_report_is_refused(client, overrides):
    assert get_error(send_error_report(client, **overrides)) == (422, "VALIDATION_FAILED")


def test_report_31_within_an_hour_is_rate_limited(client):
    status_codes = [send_error_report(client).status_code for _ in range(31)]

    assert status_codes == [204] * 30 + [429]


def test_rate_limit_stores_only_hash_of_ip(client, session, dependencies):
    send_error_report(client)

    ip_hash = calculate_keyed_hash(dependencies.settings, "testclient")
    assert session.scalars(select(RateLimitCounter.key)).all() == [f"error_report:{ip_hash}"]


def test_report_expires_after_30_days(client, moderator, clock, dependencies):
    clock.advance_time(days=-30)
    send_error_report(client, message="Expired")
    clock.advance_time(days=1)
    send_error_report(client, message="Recent")
    clock.advance_time(days=29)

    delete_expired_error_reports(dependencies)

    assert list_message_counts(moderator) == [("Recent", 1)]
