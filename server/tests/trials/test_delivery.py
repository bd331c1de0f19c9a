from datetime import timedelta

import pytest
from sqlalchemy import func, select

from sniffwell.trials.models import DeliveryAddress
from tests.support.responses import get_body, get_error
from tests.support.trials import (
    ANNOUNCE_AT,
    DELIVERY_ADDRESS,
    REVIEW_DUE_AT,
    create_application,
    get_latest_application,
    list_applicants,
    post_draw,
    post_extension,
    put_delivery_address,
    run_trial_jobs,
)


def test_moderator_reads_the_winners_address(member, moderator, event, won_application):
    put_delivery_address(member, won_application)

    assert list_applicants(moderator, event)[0]["deliveryAddress"] == DELIVERY_ADDRESS


def test_winner_replaces_the_address(member, won_application):
    put_delivery_address(member, won_application)
    put_delivery_address(member, won_application, street="2 Oak Street", unit=" ")

    address = get_latest_application(member)["deliveryAddress"]

    assert (address["street"], address["unit"]) == ("2 Oak Street", None)


def test_blank_street_is_refused(member, won_application):
    response = put_delivery_address(member, won_application, street=" ")

    assert [error["field"] for error in response.json()["fieldErrors"]] == ["street"]


def test_another_member_cannot_write_the_address(other_member, won_application):
    assert get_error(put_delivery_address(other_member, won_application)) == (404, "NOT_FOUND")


def test_address_is_refused_before_announcement(member, moderator, event, clock):
    application = create_application(member, event)
    clock.now = ANNOUNCE_AT - timedelta.resolution
    get_body(post_draw(moderator, event))

    assert get_error(put_delivery_address(member, application)) == (409, "TRIAL_STATUS_CONFLICT")


def test_address_is_hidden_after_due_date_without_a_job(
    member, moderator, event, won_application, clock
):
    put_delivery_address(member, won_application)
    clock.now = REVIEW_DUE_AT + timedelta.resolution

    assert list_applicants(moderator, event)[0]["deliveryAddress"] is None


@pytest.mark.parametrize(
    ("now", "expected_row_count"), [(REVIEW_DUE_AT, 1), (REVIEW_DUE_AT + timedelta.resolution, 0)]
)
def test_job_erases_address_after_due_date(
    member, won_application, clock, dependencies, session, now, expected_row_count
):
    put_delivery_address(member, won_application)
    clock.now = now

    run_trial_jobs(dependencies)

    assert session.scalar(select(func.count()).select_from(DeliveryAddress)) == expected_row_count


@pytest.mark.parametrize(
    ("now", "expected_address"),
    [(REVIEW_DUE_AT, DELIVERY_ADDRESS), (REVIEW_DUE_AT + timedelta.resolution, None)],
)
def test_extension_keeps_only_an_unexpired_address(
    member, moderator, won_application, clock, now, expected_address
):
    put_delivery_address(member, won_application)
    clock.now = now

    applicant = get_body(post_extension(moderator, won_application))

    assert applicant["deliveryAddress"] == expected_address
