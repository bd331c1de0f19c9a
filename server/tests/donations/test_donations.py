import pytest

from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.donations import create_campaign, get_campaign, grant_points, post_donation
from tests.support.live_updates import receive_topics, subscribe_to_topics
from tests.support.members import create_member, suspend_member
from tests.support.points import get_balance
from tests.support.products import create_product
from tests.support.responses import get_body, get_error
from tests.support.reviews import create_review, delete_review


@pytest.fixture
def campaign(moderator):
    return create_campaign(moderator)


@pytest.fixture
def donor(member):
    grant_points(member, 1000)
    return member


def test_donation_moves_points_to_campaign(donor, campaign):
    result = get_body(post_donation(donor, campaign, 300))

    assert (result["balance"], result["campaign"]["raisedPoints"]) == (700, 300)


def test_donation_appears_in_history_with_campaign_title(donor, campaign):
    post_donation(donor, campaign, 300)

    entry = get_body(donor.get("/points/entries"))["items"][0]
    assert (entry["amount"], entry["subjectTitle"]) == (-300, "Winter meals")


def test_donation_of_200_from_balance_of_150_is_refused(member, campaign):
    grant_points(member, 150)

    response = post_donation(member, campaign, 200)

    assert get_error(response) == (409, "INSUFFICIENT_POINTS")
    assert (get_balance(member), get_campaign(member, campaign)["raisedPoints"]) == (150, 0)


def test_reversal_after_donation_makes_balance_negative(client, member, campaign):
    reviews = [create_review(member, create_product(client, name=name)) for name in ("Cod", "Duck")]
    post_donation(member, campaign, 100)

    delete_review(member, reviews[0])

    assert (get_balance(member), get_campaign(member, campaign)["raisedPoints"]) == (-50, 100)


@pytest.mark.parametrize("amount", [0, -100, 50, 150, 100.5, 10**30, None])
def test_invalid_amount_is_refused(donor, campaign, amount):
    assert get_error(post_donation(donor, campaign, amount)) == (422, "VALIDATION_FAILED")


def test_donation_just_before_ends_at_is_accepted(donor, campaign, clock):
    clock.advance_time(days=7, microseconds=-1)

    assert post_donation(donor, campaign, 100).status_code == 201


def test_donation_at_ends_at_is_refused(donor, campaign, clock):
    clock.advance_time(days=7)

    assert get_error(post_donation(donor, campaign, 100)) == (409, "CAMPAIGN_ENDED")


def test_campaign_accepts_donations_past_its_goal(donor, moderator):
    campaign = create_campaign(moderator, goalPoints=100)
    post_donation(donor, campaign, 100)

    assert get_body(post_donation(donor, campaign, 200))["campaign"]["raisedPoints"] == 300


def test_repeat_donor_counts_once(donor, campaign):
    post_donation(donor, campaign, 100)
    post_donation(donor, campaign, 200)

    assert get_campaign(donor, campaign)["donorCount"] == 1


def test_donated_points_are_totaled_per_campaign_and_overall(donor, campaign, moderator):
    post_donation(donor, campaign, 100)
    post_donation(donor, create_campaign(moderator), 200)

    assert get_campaign(donor, campaign)["myDonatedPoints"] == 100
    assert get_body(donor.get("/points"))["donatedPoints"] == 300


def test_guest_cannot_donate(client, campaign):
    assert get_error(post_donation(client, campaign, 100)) == (401, "UNAUTHENTICATED")


def test_suspended_member_cannot_donate(donor, campaign):
    suspend_member(donor)

    assert get_error(post_donation(donor, campaign, 100)) == (403, "ACCOUNT_SUSPENDED")


def test_donation_to_unknown_campaign_is_refused(donor):
    assert get_error(post_donation(donor, {"id": "0"}, 100)) == (404, "NOT_FOUND")


def test_50_parallel_donations_from_balance_of_1000_give_1000(donor, campaign):
    responses = run_in_parallel(lambda _: post_donation(donor, campaign, 100), range(50))

    assert count_status_codes(responses) == {201: 10, 409: 40}
    assert (get_balance(donor), get_campaign(donor, campaign)["raisedPoints"]) == (0, 1000)


def test_parallel_donations_by_20_members_are_all_counted(client, campaign):
    donors = [create_member(client) for _ in range(20)]
    for donor in donors:
        grant_points(donor, 100)

    run_in_parallel(lambda donor: post_donation(donor, campaign, 100), donors)

    detail = get_campaign(client, campaign)
    assert (detail["raisedPoints"], detail["donorCount"]) == (2000, 20)


def test_repeated_request_donates_once(donor, campaign):
    headers = {"Idempotency-Key": "donation-1"}

    responses = run_in_parallel(
        lambda _: post_donation(donor, campaign, 300, headers=headers), range(5)
    )

    assert count_status_codes(responses) == {201: 5}
    assert (get_balance(donor), get_campaign(donor, campaign)["raisedPoints"]) == (700, 300)


def test_account_deletion_keeps_raised_points(client, donor, campaign):
    post_donation(donor, campaign, 300)

    assert donor.delete("/me").status_code == 204
    assert get_campaign(client, campaign)["raisedPoints"] == 300


def test_donation_publishes_campaign_update(client, donor, campaign):
    with subscribe_to_topics(client, [("campaign", campaign["id"])]) as socket:
        get_body(post_donation(donor, campaign, 100))

        assert receive_topics(socket) == [("campaign", campaign["id"])]
