import pytest

from sniffwell.core.content import HiddenReason
from tests.support.pets import create_pet
from tests.support.points import list_ledger_amounts
from tests.support.responses import get_body
from tests.support.reviews import (
    create_review,
    delete_review,
    get_own_review_status,
    hide_review,
    put_review,
    restore_review,
)
from tests.support.trials import create_won_trial, get_application_status


@pytest.fixture
def trial_winner(member, product):
    create_won_trial(member, product, create_pet(member))
    return member


def test_status_announces_trial_review_for_100_points(trial_winner, product):
    status = get_own_review_status(trial_winner, product)

    assert (status["isTrialReview"], status["pointAmount"]) == (True, 100)


def test_trial_review_earns_100_points_once(trial_winner, product):
    get_body(put_review(trial_winner, create_review(trial_winner, product)))

    assert list_ledger_amounts(trial_winner) == [100]


def test_trial_review_is_sponsored_whatever_the_request_says(trial_winner, product):
    assert create_review(trial_winner, product, sponsored=False)["sponsored"] is True


def test_edit_cannot_remove_sponsored_label_from_trial_review(trial_winner, product):
    review = create_review(trial_winner, product)

    assert get_body(put_review(trial_winner, review, sponsored=False))["sponsored"] is True


def test_updating_earlier_review_brings_award_to_100(member, product):
    review = create_review(member, product)
    create_won_trial(member, product, create_pet(member))

    get_body(put_review(member, review))

    assert list_ledger_amounts(member) == [50, 50]
    assert get_application_status(member) == "reviewed"


def test_late_trial_review_earns_50_points(trial_winner, product, clock):
    clock.advance_time(days=15)

    create_review(trial_winner, product)

    assert list_ledger_amounts(trial_winner) == [50]


def test_deleting_trial_review_reverses_points_and_reopens_trial(trial_winner, product):
    delete_review(trial_winner, create_review(trial_winner, product))

    assert list_ledger_amounts(trial_winner) == [100, -100]
    assert get_application_status(trial_winner) == "selected"


@pytest.mark.parametrize(
    ("reason", "expected_status"),
    [(HiddenReason.PENDING_MODERATION, "reviewed"), (HiddenReason.VIOLATION, "selected")],
)
def test_only_upheld_violation_reopens_trial(
    client, trial_winner, product, reason, expected_status
):
    hide_review(client, create_review(trial_winner, product), reason)

    assert get_application_status(trial_winner) == expected_status


def test_restoring_trial_review_returns_100_points(client, trial_winner, product):
    review = create_review(trial_winner, product)
    hide_review(client, review)

    restore_review(client, review)

    assert list_ledger_amounts(trial_winner) == [100, -100, 100]


def test_violation_after_due_date_makes_winner_overdue(client, trial_winner, product, clock):
    review = create_review(trial_winner, product)
    clock.advance_time(days=15)

    hide_review(client, review, HiddenReason.VIOLATION)

    assert get_application_status(trial_winner) == "overdue"
