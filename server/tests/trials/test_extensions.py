from datetime import timedelta

from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.members import create_moderator
from tests.support.moderation import list_audit_entries
from tests.support.notifications import list_notification_types
from tests.support.responses import get_body, get_error
from tests.support.trials import (
    REVIEW_DUE_AT,
    create_application,
    get_latest_application,
    post_extension,
    run_trial_jobs,
)


def test_extension_counts_from_a_future_due_date(moderator, won_application):
    applicant = get_body(post_extension(moderator, won_application, day_count=3))

    assert applicant["reviewDueAt"] == "2026-03-26T12:00:00Z"


def test_extension_of_an_overdue_review_counts_from_now(moderator, won_application, clock):
    clock.now = REVIEW_DUE_AT + timedelta(days=5)

    applicant = get_body(post_extension(moderator, won_application, day_count=3))

    assert (applicant["status"], applicant["reviewDueAt"]) == ("selected", "2026-03-31T12:00:00Z")


def test_extension_notifies_the_winner_and_moves_the_reminder(
    member, moderator, won_application, clock, dependencies
):
    post_extension(moderator, won_application, day_count=7)
    clock.now = REVIEW_DUE_AT + timedelta(days=4)

    run_trial_jobs(dependencies)

    assert sorted(list_notification_types(member)) == [
        "trialDueDateExtended",
        "trialReviewDueSoon",
        "trialSelected",
    ]


def test_audit_entry_of_an_extension_names_the_winner(member, moderator, won_application):
    member.put("/me", json={"nickname": "Robin", "photoUrl": None})

    post_extension(moderator, won_application)

    entry = list_audit_entries(moderator)[0]
    assert (entry["action"], entry["subjectTitle"]) == ("trialDueDateExtended", "Robin")


def test_account_deletion_erases_the_winner_from_the_audit_entry(
    member, moderator, won_application
):
    post_extension(moderator, won_application)

    member.delete("/me")

    entry = list_audit_entries(moderator)[0]
    assert (entry["action"], entry["subjectTitle"]) == ("trialDueDateExtended", "")


def test_two_moderators_extend_once(client, member, moderator, won_application):
    responses = run_in_parallel(
        lambda caller: post_extension(caller, won_application, day_count=7),
        [moderator, create_moderator(client)],
    )

    assert count_status_codes(responses) == {200: 1, 409: 1}
    assert get_latest_application(member)["reviewDueAt"] == "2026-03-30T12:00:00Z"


def test_extension_is_refused_for_an_applicant_who_has_not_won(member, moderator, event):
    application = {**create_application(member, event), "reviewDueAt": event["reviewDueAt"]}

    assert get_error(post_extension(moderator, application)) == (409, "TRIAL_STATUS_CONFLICT")
