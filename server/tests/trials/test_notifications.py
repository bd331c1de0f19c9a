from datetime import timedelta

import pytest

from sniffwell.trials.jobs import send_trial_winner_emails
from tests.support.concurrency import run_in_parallel
from tests.support.notifications import list_notification_types
from tests.support.trials import (
    ANNOUNCE_AT,
    REVIEW_DUE_AT,
    create_applicants,
    create_application,
    create_event,
    post_draw,
    run_trial_jobs,
)


@pytest.fixture
def failed_email(member, event, clock, dependencies, mailer):
    create_application(member, event)
    clock.now = ANNOUNCE_AT
    mailer.is_failing = True
    run_trial_jobs(dependencies)
    mailer.is_failing = False


def test_announcement_notifies_every_applicant(client, event, clock, dependencies):
    members = create_applicants(client, event, 3)
    clock.now = ANNOUNCE_AT

    run_trial_jobs(dependencies)

    assert sorted(list_notification_types(member) for member in members) == [
        ["trialNotSelected"],
        ["trialSelected"],
        ["trialSelected"],
    ]


def test_reminder_of_a_short_review_period_does_not_reveal_the_result(
    member, moderator, clock, dependencies
):
    event = create_event(moderator, reviewDueDays=2)
    create_application(member, event)
    clock.now = ANNOUNCE_AT - timedelta(hours=1)
    post_draw(moderator, event).raise_for_status()

    run_trial_jobs(dependencies)

    assert list_notification_types(member) == []


@pytest.mark.usefixtures("won_application")
def test_winner_email_names_product_and_due_date(mailer):
    [email] = mailer.emails

    assert email.recipient == "alice@example.com"
    assert email.highlight == "Northpaw Salmon & Sweet Potato Adult"
    assert email.closing.endswith("due on March 23 at 12:00 PM UTC.")


@pytest.mark.usefixtures("failed_email")
def test_failed_email_does_not_delay_the_notification(member):
    assert list_notification_types(member) == ["trialSelected"]


@pytest.mark.usefixtures("failed_email")
def test_failed_email_is_retried_until_it_is_sent(clock, dependencies, mailer):
    for _ in range(2):
        clock.advance_time(minutes=10)
        send_trial_winner_emails(dependencies)

    assert len(mailer.emails) == 1


@pytest.mark.usefixtures("failed_email")
def test_failed_email_is_dropped_after_the_due_date(clock, dependencies, mailer):
    clock.now = REVIEW_DUE_AT + timedelta.resolution

    send_trial_winner_emails(dependencies)

    assert mailer.emails == []


@pytest.mark.usefixtures("failed_email")
def test_second_process_skips_an_email_that_is_being_sent(clock, dependencies, mailer):
    def send_during_second_run(email):
        mailer.emails.append(email)
        send_trial_winner_emails(dependencies)

    mailer.send_email = send_during_second_run
    clock.advance_time(minutes=10)

    send_trial_winner_emails(dependencies)

    assert len(mailer.emails) == 1


@pytest.mark.usefixtures("failed_email")
def test_application_is_not_locked_during_smtp(clock, dependencies, mailer, database):
    unlocked_row_counts = []

    def count_unlocked_rows(email):
        with database.engine.begin() as connection:
            statement = "SELECT id FROM trial_applications FOR UPDATE SKIP LOCKED"
            unlocked_row_counts.append(connection.exec_driver_sql(statement).rowcount)

    mailer.send_email = count_unlocked_rows
    clock.advance_time(minutes=10)

    send_trial_winner_emails(dependencies)

    assert unlocked_row_counts == [1]


@pytest.mark.usefixtures("won_application")
@pytest.mark.parametrize(
    ("now", "expected_types"),
    [
        (REVIEW_DUE_AT - timedelta(days=3, microseconds=1), ["trialSelected"]),
        (REVIEW_DUE_AT - timedelta(days=3), ["trialReviewDueSoon", "trialSelected"]),
        (REVIEW_DUE_AT, ["trialReviewDueSoon", "trialSelected"]),
        (REVIEW_DUE_AT + timedelta.resolution, ["trialReviewOverdue", "trialSelected"]),
    ],
)
def test_parallel_schedulers_send_each_due_notification_once(
    member, clock, dependencies, now, expected_types
):
    clock.now = now

    run_in_parallel(run_trial_jobs, [dependencies] * 3)

    assert sorted(list_notification_types(member)) == expected_types
