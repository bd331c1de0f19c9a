from datetime import timedelta

import pytest

from tests.support.responses import get_body, get_error
from tests.support.trials import (
    REVIEW_DUE_AT,
    create_application,
    create_draft,
    create_event,
    get_application_status,
    get_event,
    get_member_status,
    post_application,
    post_draw,
    post_extension,
)

pytestmark = pytest.mark.usefixtures("won_application")

OVERDUE_AT = REVIEW_DUE_AT + timedelta.resolution


def build_schedule(day_offset):
    """Describe an event whose deadline is day_offset days after the missed due date."""
    apply_until = REVIEW_DUE_AT + timedelta(days=day_offset)
    return {
        "weekStart": "2026-03-09",
        "applyUntil": apply_until.isoformat(),
        "announceAt": (apply_until + timedelta(hours=1)).isoformat(),
    }


def create_events(moderator, day_offsets):
    return [create_event(moderator, **build_schedule(day_offset)) for day_offset in day_offsets]


def list_reasons(member, events):
    return [get_event(member, event)["ineligibilityReason"] for event in events]


def test_winner_is_not_barred_at_the_due_date(member, moderator, clock):
    events = create_events(moderator, [1])
    clock.now = REVIEW_DUE_AT

    assert get_application_status(member) == "selected"
    assert list_reasons(member, events) == [None]


def test_winner_is_overdue_and_barred_after_the_due_date_without_a_job(member, moderator, clock):
    events = create_events(moderator, [1])
    clock.now = OVERDUE_AT

    assert get_application_status(member) == "overdue"
    assert list_reasons(member, events) == ["barred"]


def test_bar_refuses_the_fourth_event_and_allows_the_fifth(member, moderator, clock):
    fifth_event, fourth_event, *_ = create_events(moderator, [5, 4, 3, 2, 1])
    clock.now = OVERDUE_AT

    assert get_error(post_application(member, fourth_event)) == (403, "TRIAL_BARRED")
    assert post_application(member, fifth_event).status_code == 201


def test_bar_orders_equal_deadlines_by_id(member, moderator, clock):
    events = create_events(moderator, [1, 1, 1, 1, 1])
    clock.now = OVERDUE_AT

    assert list_reasons(member, events) == ["barred", "barred", "barred", "barred", None]


def test_bar_does_not_count_drafts(member, moderator, clock):
    create_draft(moderator, **build_schedule(1))
    events = create_events(moderator, [2, 3, 4, 5])
    clock.now = OVERDUE_AT

    assert list_reasons(member, events) == ["barred"] * 4


def test_bar_does_not_count_a_deadline_equal_to_the_due_date(member, moderator, clock):
    events = create_events(moderator, [0, 1, 2, 3, 4, 5])
    clock.now = OVERDUE_AT

    assert list_reasons(member, events) == ["closed", "barred", "barred", "barred", "barred", None]


def test_bar_does_not_affect_other_members(other_member, moderator, clock):
    [event] = create_events(moderator, [1])
    clock.now = OVERDUE_AT

    assert post_application(other_member, event).status_code == 201


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(0, 4), (1, 3), (4, 0), (5, 0)])
def test_remaining_count_decreases_as_deadlines_pass(
    member, moderator, clock, elapsed_days, expected_count
):
    create_events(moderator, [1, 2, 3, 4, 5])
    clock.now = OVERDUE_AT + timedelta(days=elapsed_days)

    assert get_member_status(member)["remainingBarredEventCount"] == expected_count


def test_draw_skips_applicant_who_was_barred_after_applying(member, moderator, clock):
    [event] = create_events(moderator, [1])
    create_application(member, event)
    clock.now = OVERDUE_AT + timedelta(days=1)

    assert get_body(post_draw(moderator, event))["winnerCount"] == 0


def test_extension_lifts_the_bar(member, moderator, won_application, clock):
    events = create_events(moderator, [1])
    clock.now = OVERDUE_AT

    get_body(post_extension(moderator, won_application))

    assert list_reasons(member, events) == [None]
    assert get_member_status(member)["remainingBarredEventCount"] == 0
