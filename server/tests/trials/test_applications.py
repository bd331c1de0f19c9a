from datetime import timedelta

from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.members import create_member, suspend_member
from tests.support.pets import create_pet
from tests.support.products import create_product
from tests.support.responses import get_body, get_error
from tests.support.trials import (
    APPLY_UNTIL,
    create_application,
    create_draft,
    create_event,
    get_event,
    get_latest_application,
    post_application,
)


def delete_application(member, event):
    return member.delete(f"/trials/{event['id']}/application")


def test_application_appears_in_my_trials(member, event):
    create_application(member, event, message="  Mochi loves fish. ")

    application = get_latest_application(member)

    assert (application["status"], application["petName"]) == ("applied", "Mochi")
    assert application["message"] == "Mochi loves fish."
    assert application["event"]["title"] == "Try Northpaw Salmon"


def test_second_application_is_refused(member, event):
    create_application(member, event)

    assert get_error(post_application(member, event)) == (409, "ALREADY_APPLIED")


def test_repeated_request_returns_first_application(member, event):
    options = {"json": {"petId": create_pet(member)["id"]}, "headers": {"Idempotency-Key": "a"}}
    first_body = get_body(member.post(f"/trials/{event['id']}/apply", **options))

    assert get_body(member.post(f"/trials/{event['id']}/apply", **options)) == first_body


def test_parallel_applications_are_counted_once_per_member(client, event):
    members = [create_member(client) for _ in range(10)]

    responses = run_in_parallel(lambda member: post_application(member, event), members * 2)

    assert count_status_codes(responses) == {201: 10, 409: 10}
    assert get_event(client, event)["applicantCount"] == 10


def test_application_at_the_deadline_is_accepted(member, event, clock):
    clock.now = APPLY_UNTIL

    assert post_application(member, event).status_code == 201


def test_application_after_the_deadline_is_refused(member, event, clock):
    clock.now = APPLY_UNTIL + timedelta.resolution

    assert get_error(post_application(member, event)) == (409, "APPLICATION_CLOSED")
    assert get_event(member, event)["ineligibilityReason"] == "closed"


def test_application_to_a_draft_is_refused(member, moderator):
    assert get_error(post_application(member, create_draft(moderator))) == (404, "NOT_FOUND")


def test_staff_cannot_apply(moderator, event):
    assert get_error(post_application(moderator, event)) == (403, "FORBIDDEN")
    assert get_event(moderator, event)["ineligibilityReason"] == "staff"


def test_suspended_member_cannot_apply(member, event):
    pet = create_pet(member)
    suspend_member(member)

    assert get_error(post_application(member, event, pet)) == (403, "ACCOUNT_SUSPENDED")
    assert get_event(member, event)["ineligibilityReason"] == "suspended"


def test_pet_of_another_species_is_refused(member, event):
    cat = create_pet(member, species="cat")

    assert get_error(post_application(member, event, cat)) == (409, "SPECIES_MISMATCH")
    assert get_event(member, event)["ineligibilityReason"] == "noMatchingPet"


def test_product_for_both_species_accepts_a_cat(client, member, moderator):
    event = create_event(moderator, create_product(client, species="both"))

    assert post_application(member, event, create_pet(member, species="cat")).status_code == 201


def test_pet_of_another_member_is_refused(member, other_member, event):
    response = post_application(member, event, create_pet(other_member))

    assert get_error(response) == (404, "NOT_FOUND")


def test_message_over_300_characters_is_refused(member, event):
    response = post_application(member, event, message="a" * 301)

    assert get_error(response) == (422, "VALIDATION_FAILED")


def test_repeated_withdrawal_removes_the_application_once(member, event):
    create_application(member, event)

    status_codes = [delete_application(member, event).status_code for _ in range(2)]

    detail = get_event(member, event)
    assert status_codes == [204, 204]
    assert (detail["application"], detail["applicantCount"]) == (None, 0)


def test_member_can_apply_again_after_withdrawal(member, event):
    create_application(member, event)
    delete_application(member, event)

    assert post_application(member, event).status_code == 201


def test_withdrawal_after_the_deadline_is_refused(member, event, clock):
    create_application(member, event)
    clock.now = APPLY_UNTIL + timedelta.resolution

    assert get_error(delete_application(member, event)) == (409, "APPLICATION_CLOSED")
