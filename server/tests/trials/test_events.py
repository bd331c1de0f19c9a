from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.support.database import record_statements
from tests.support.responses import get_body, get_error
from tests.support.trials import (
    ANNOUNCE_AT,
    APPLY_UNTIL,
    REVIEW_DUE_AT,
    create_applicants,
    create_application,
    create_draft,
    create_event,
    get_event,
    run_trial_jobs,
)

NEXT_WEEK = {
    "weekStart": "2026-03-09",
    "applyUntil": "2026-03-15T18:00:00Z",
    "announceAt": "2026-03-16T12:00:00Z",
}


def list_events(caller, **parameters):
    return get_body(caller.get("/trials", params=parameters))["items"]


def test_guest_reads_event_with_product_and_schedule(client, member, event):
    create_application(member, event)

    detail = get_event(client, event)

    assert detail["product"]["name"] == "Salmon & Sweet Potato Adult"
    assert (detail["slots"], detail["applicantCount"]) == (2, 1)
    assert detail["conditions"] == ["For adult dogs"]
    assert detail["reviewDueAt"] == "2026-03-23T12:00:00Z"
    assert (detail["application"], detail["ineligibilityReason"]) == (None, None)


def test_draft_is_invisible_to_members(member, moderator):
    draft = create_draft(moderator)

    assert list_events(member) == []
    assert get_error(member.get(f"/trials/{draft['id']}")) == (404, "NOT_FOUND")


@pytest.mark.parametrize(
    ("time_zone", "monday_start"),
    [
        ("UTC", datetime(2026, 3, 9, 0, tzinfo=UTC)),
        ("Asia/Seoul", datetime(2026, 3, 8, 15, tzinfo=UTC)),
        # Daylight saving time began the day before.
        ("America/Los_Angeles", datetime(2026, 3, 9, 7, tzinfo=UTC)),
    ],
)
def test_event_opens_at_start_of_monday_in_service_time_zone(
    client, moderator, clock, time_zone, monday_start
):
    clock.time_zone = ZoneInfo(time_zone)
    create_event(moderator, **NEXT_WEEK)

    clock.now = monday_start - timedelta.resolution
    assert list_events(client) == []
    clock.now = monday_start
    assert [item["status"] for item in list_events(client)] == ["open"]


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [
        (APPLY_UNTIL, "open"),
        (APPLY_UNTIL + timedelta.resolution, "drawing"),
        (ANNOUNCE_AT - timedelta.resolution, "drawing"),
        (ANNOUNCE_AT, "announced"),
    ],
)
def test_status_changes_at_each_deadline(member, event, clock, dependencies, now, expected_status):
    create_application(member, event)
    clock.now = now
    run_trial_jobs(dependencies)

    assert get_event(member, event)["status"] == expected_status


@pytest.mark.usefixtures("won_application")
def test_event_closes_after_last_review_due_date_without_a_job(client, event, clock):
    clock.now = REVIEW_DUE_AT
    assert get_event(client, event)["status"] == "announced"
    clock.now += timedelta.resolution
    assert get_event(client, event)["status"] == "closed"


def test_event_without_applicants_closes_at_announcement(client, event, clock, dependencies):
    clock.now = ANNOUNCE_AT
    run_trial_jobs(dependencies)

    assert get_event(client, event)["status"] == "closed"


@pytest.mark.usefixtures("event")
def test_list_puts_open_events_first(client, moderator, clock):
    create_event(moderator, **NEXT_WEEK)
    clock.now = ANNOUNCE_AT

    assert [item["status"] for item in list_events(client)] == ["open", "drawing"]


@pytest.mark.usefixtures("event")
def test_this_week_filter_omits_events_that_ended_before_monday(client, moderator, clock):
    create_event(moderator, title="New this week", **NEXT_WEEK)
    clock.now = ANNOUNCE_AT

    assert [item["title"] for item in list_events(client, thisWeek=True)] == ["New this week"]


def test_list_shows_only_the_callers_application_status(member, other_member, event):
    create_application(member, event)

    assert list_events(member)[0]["applicationStatus"] == "applied"
    assert list_events(other_member)[0]["applicationStatus"] is None


@pytest.mark.parametrize(
    "path",
    ["/trials", "/trial-applications", "/moderator/trials", "/moderator/trials/{id}/applications"],
)
def test_statement_count_is_independent_of_row_count(
    client, member, moderator, event, database, path
):
    def count_statements():
        caller = moderator if path.startswith("/moderator") else member
        with record_statements(database) as statements:
            get_body(caller.get(path.format(id=event["id"])))
        return len(statements)

    create_application(member, event)
    expected_count = count_statements()
    create_applicants(client, event, 3)
    for _ in range(3):
        create_application(member, create_event(moderator))

    assert count_statements() == expected_count
