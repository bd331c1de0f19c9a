from datetime import timedelta

import pytest

from sniffwell.trials.review_obligations import (
    complete_trial_application,
    find_pending_trial,
    reopen_trial_application,
)
from tests.support.notifications import list_notification_types
from tests.support.responses import get_body
from tests.support.trials import (
    ANNOUNCE_AT,
    REVIEW_DUE_AT,
    create_application,
    get_application_status,
    get_event,
    get_member_status,
    post_draw,
    run_trial_jobs,
)


@pytest.fixture
def complete_trial(member, event, won_application, database, clock):
    def run_transaction():
        with database.create_session.begin() as session:
            product_id = int(event["productId"])
            return complete_trial_application(session, clock, int(member.id), product_id)

    return run_transaction


def test_review_at_the_due_date_is_on_time(member, clock, complete_trial):
    clock.now = REVIEW_DUE_AT

    assert complete_trial().is_on_time is True
    clock.advance_time(days=1)
    assert get_application_status(member) == "reviewed"
    assert get_member_status(member) == {"nextReviewDueAt": None, "remainingBarredEventCount": 0}


def test_late_review_keeps_the_bar(member, clock, complete_trial):
    clock.now = REVIEW_DUE_AT + timedelta.resolution

    assert complete_trial().is_on_time is False
    assert get_application_status(member) == "overdue"
    assert get_member_status(member)["remainingBarredEventCount"] == 4


def test_trial_is_completed_once(complete_trial):
    complete_trial()

    assert complete_trial() is None


def test_last_review_closes_the_event(client, event, complete_trial):
    complete_trial()

    assert get_event(client, event)["status"] == "closed"


def test_review_cancels_reminder_and_overdue_notification(
    member, clock, dependencies, complete_trial
):
    complete_trial()
    clock.now = REVIEW_DUE_AT + timedelta(days=1)

    run_trial_jobs(dependencies)

    assert list_notification_types(member) == ["trialSelected"]


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [(REVIEW_DUE_AT, "selected"), (REVIEW_DUE_AT + timedelta.resolution, "overdue")],
)
def test_reopening_restores_the_obligation(
    member, event, clock, session, complete_trial, now, expected_status
):
    complete_trial()
    clock.now = now

    reopen_trial_application(session, int(member.id), int(event["productId"]))
    session.commit()

    assert get_application_status(member) == expected_status


def test_win_is_pending_only_from_the_announcement(member, moderator, event, clock, session):
    create_application(member, event)
    clock.now = ANNOUNCE_AT - timedelta.resolution
    get_body(post_draw(moderator, event))
    arguments = (session, clock, int(member.id), int(event["productId"]))

    assert find_pending_trial(*arguments) is None
    clock.now = ANNOUNCE_AT
    assert find_pending_trial(*arguments).review_due_at == REVIEW_DUE_AT
