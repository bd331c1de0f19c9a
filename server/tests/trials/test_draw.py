from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from sniffwell.users.service import grant_moderator_role, lock_user
from tests.support.concurrency import run_in_parallel
from tests.support.members import create_moderator, suspend_member
from tests.support.notifications import list_notification_types
from tests.support.responses import get_body, get_error
from tests.support.trials import (
    ANNOUNCE_AT,
    APPLY_UNTIL,
    create_applicants,
    create_application,
    create_draft,
    get_application_status,
    get_latest_application,
    get_member_status,
    list_applicants,
    post_draw,
    run_trial_jobs,
)


def count_statuses(moderator, event):
    return Counter(applicant["status"] for applicant in list_applicants(moderator, event))


def delete_first_pet(member):
    member.delete(f"/pets/{get_body(member.get('/pets'))['items'][0]['id']}")


def promote_to_moderator(member):
    with member.client.app.state.dependencies.database.create_session.begin() as session:
        grant_moderator_role(lock_user(session, int(member.id)))


@pytest.mark.parametrize(("applicant_count", "expected_winner_count"), [(9, 2), (2, 1)])
def test_moderator_racing_two_schedulers_draws_once(
    client, moderator, event, clock, dependencies, mailer, applicant_count, expected_winner_count
):
    members = create_applicants(client, event, applicant_count)
    suspend_member(members[0])
    clock.now = ANNOUNCE_AT
    run_scheduler = partial(run_trial_jobs, dependencies)

    response, *_ = run_in_parallel(
        lambda draw: draw(), [partial(post_draw, moderator, event), run_scheduler, run_scheduler]
    )

    assert get_error(response) in [(200, None), (409, "ALREADY_DECIDED")]
    assert count_statuses(moderator, event)["selected"] == expected_winner_count
    assert len(mailer.emails) == expected_winner_count
    assert [len(list_notification_types(member)) for member in members] == [1] * applicant_count


def test_winners_follow_the_order_of_the_secure_random_source(
    client, event, clock, dependencies, monkeypatch
):
    monkeypatch.setattr(
        "random.SystemRandom.shuffle", lambda generator, ids: ids.sort(reverse=True)
    )
    members = create_applicants(client, event, 3)
    clock.now = ANNOUNCE_AT

    run_trial_jobs(dependencies)

    assert list(map(get_application_status, members)) == ["notSelected", "selected", "selected"]


def test_draw_fills_the_slots_from_several_batches(client, moderator, event, clock, monkeypatch):
    monkeypatch.setattr("sniffwell.trials.draw.ELIGIBILITY_BATCH_SIZE", 1)
    create_applicants(client, event, 3)
    clock.now = ANNOUNCE_AT

    post_draw(moderator, event)

    assert count_statuses(moderator, event) == {"selected": 2, "notSelected": 1}


def test_second_draw_is_refused_and_keeps_the_winners(client, moderator, event, clock):
    create_applicants(client, event, 6)
    clock.now = APPLY_UNTIL + timedelta.resolution
    get_body(post_draw(moderator, event))
    expected_winners = list_applicants(moderator, event, winnersOnly=True)

    assert get_error(post_draw(create_moderator(client), event)) == (409, "ALREADY_DECIDED")
    assert list_applicants(moderator, event, winnersOnly=True) == expected_winners
    assert count_statuses(moderator, event) == {"selected": 2, "notSelected": 4}


def test_draw_at_the_deadline_is_refused(moderator, event, clock):
    clock.now = APPLY_UNTIL

    assert get_error(post_draw(moderator, event)) == (409, "TRIAL_STATUS_CONFLICT")


def test_draft_is_never_drawn(moderator, clock, dependencies):
    draft = create_draft(moderator)
    clock.now = ANNOUNCE_AT
    run_trial_jobs(dependencies)

    assert get_error(post_draw(moderator, draft)) == (409, "TRIAL_STATUS_CONFLICT")


@pytest.mark.parametrize("disqualify", [suspend_member, delete_first_pet, promote_to_moderator])
def test_draw_skips_applicant_who_became_ineligible(member, moderator, event, clock, disqualify):
    create_application(member, event)
    disqualify(member)
    clock.now = ANNOUNCE_AT

    assert get_body(post_draw(moderator, event))["winnerCount"] == 0
    assert get_application_status(member) == "notSelected"


def test_result_is_invisible_to_the_winner_before_announcement(
    member, moderator, event, clock, dependencies, mailer
):
    create_application(member, event)
    clock.now = ANNOUNCE_AT - timedelta.resolution
    paths = ["/trials", f"/trials/{event['id']}", "/trial-applications", "/me/trial-status"]
    expected_bodies = [get_body(member.get(path)) for path in paths]

    get_body(post_draw(moderator, event))
    run_trial_jobs(dependencies)

    assert [get_body(member.get(path)) for path in paths] == expected_bodies
    assert (list_notification_types(member), mailer.emails) == ([], [])


def test_result_is_visible_at_announcement_without_a_job(member, moderator, event, clock):
    create_application(member, event)
    clock.now = APPLY_UNTIL + timedelta.resolution
    get_body(post_draw(moderator, event))

    clock.now = ANNOUNCE_AT

    assert get_application_status(member) == "selected"
    assert get_member_status(member)["nextReviewDueAt"] == "2026-03-23T12:00:00Z"


def test_draw_delayed_by_downtime_keeps_the_full_review_period(member, event, clock, dependencies):
    create_application(member, event)
    clock.now = ANNOUNCE_AT + timedelta(days=2)

    run_trial_jobs(dependencies)

    assert get_latest_application(member)["reviewDueAt"] == "2026-03-25T12:00:00Z"
