import pytest

from tests.support.catalogue_requests import (
    approve_request,
    build_label_body,
    create_request,
    get_request_detail,
    list_own_requests,
    post_approval,
    post_rejection,
)
from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.media import upload_image
from tests.support.members import create_moderator
from tests.support.moderation import list_audit_entries
from tests.support.notifications import list_notification_types
from tests.support.products import create_product, get_product, list_product_names
from tests.support.responses import get_body, get_error


@pytest.fixture
def dog_food(client):
    return create_product(client)


def edit_product(moderator, dog_food, **changes):
    body = build_label_body(dog_food, version=dog_food["version"], **changes)
    return get_body(moderator.put(f"/moderator/products/{dog_food['id']}", json=body))


def test_approval_creates_requested_product(client, member, moderator):
    request = approve_request(moderator, create_request(member, name="Duck Stew"))

    dog_food = get_product(client, request["product"])
    assert (dog_food["name"], dog_food["source"]) == ("Duck Stew", "request")


def test_approval_applies_ingredient_request(client, member, moderator, dog_food):
    request = create_request(
        member, dog_food, type="ingredient", rawMaterials=["Duck"], analysis={"calcium": 0.9}
    )

    approve_request(moderator, request)

    stored = get_product(client, dog_food)
    assert (stored["rawMaterials"], stored["analysis"]["calcium"]) == (["Duck"], 0.9)


def test_approval_can_clear_a_value(client, member, moderator, dog_food):
    approve_request(moderator, create_request(member, dog_food, analysis={"ash": None}))

    assert get_product(client, dog_food)["analysis"]["ash"] is None


def test_approval_stores_amended_value(client, member, moderator, dog_food):
    approve_request(moderator, create_request(member, dog_food, brand="oakbran"), brand="Oakbarn")

    assert get_product(client, dog_food)["brand"] == "Oakbarn"


def test_approval_without_difference_leaves_product_unchanged(client, member, moderator, dog_food):
    approve_request(moderator, create_request(member, dog_food, memberNote="Is this right?"))

    assert get_product(client, dog_food) == dog_food


def test_approval_keeps_newer_edit_of_another_nutrient(client, member, moderator, dog_food):
    request = create_request(member, dog_food, analysis={"fat": 15})
    edit_product(moderator, dog_food, analysis={"protein": 26})

    approve_request(moderator, request)

    analysis = get_product(client, dog_food)["analysis"]
    assert (analysis["protein"], analysis["fat"]) == (26, 15)


def test_detail_names_fields_edited_since_request(member, moderator, dog_food):
    request = create_request(member, dog_food, brand="Oakbarn", analysis={"fat": 15, "ash": 6})

    edit_product(moderator, dog_food, analysis={"fat": 16, "ash": 6})

    assert get_request_detail(moderator, request)["conflictingFieldNames"] == ["fat"]


def test_approval_of_stale_product_version_is_conflict(member, moderator, dog_food):
    detail = get_request_detail(moderator, create_request(member, dog_food, brand="Oakbarn"))
    edit_product(moderator, dog_food, name="Renamed")

    assert get_error(post_approval(moderator, detail)) == (409, "EDIT_CONFLICT")


def test_approval_of_correction_requires_product_version(member, moderator, dog_food):
    detail = get_request_detail(moderator, create_request(member, dog_food, brand="Oakbarn"))

    response = post_approval(moderator, detail, productVersion=None)

    assert get_error(response) == (422, "VALIDATION_FAILED")


def test_failed_product_write_leaves_request_pending(client, member, moderator):
    detail = get_request_detail(moderator, create_request(member, barcode="2000000000015"))
    create_product(client, barcode="2000000000015")

    assert get_error(post_approval(moderator, detail)) == (409, "BARCODE_TAKEN")
    assert list_own_requests(member)[0]["status"] == "pending"


def test_only_adopted_photos_become_product_photos(client, member, moderator, dog_food):
    photo_urls = [upload_image(member), upload_image(member)]
    request = create_request(member, dog_food, photoUrls=photo_urls)

    approve_request(moderator, request, adoptedPhotoUrls=photo_urls[1:])

    assert get_product(client, dog_food)["imageUrls"] == photo_urls[1:]


def test_photo_outside_request_cannot_be_adopted(member, moderator):
    detail = get_request_detail(moderator, create_request(member))

    response = post_approval(moderator, detail, adoptedPhotoUrls=[upload_image(member)])

    assert get_error(response) == (422, "VALIDATION_FAILED")


def test_adoption_cannot_exceed_ten_product_photos(member, moderator, dog_food):
    edit_product(moderator, dog_food, imageUrls=[upload_image(moderator) for _ in range(10)])
    photo_urls = [upload_image(member)]
    detail = get_request_detail(moderator, create_request(member, dog_food, photoUrls=photo_urls))

    response = post_approval(moderator, detail, adoptedPhotoUrls=photo_urls)

    assert get_error(response) == (422, "VALIDATION_FAILED")


def test_rejection_shows_note_to_member(member, moderator):
    post_rejection(moderator, create_request(member), "We could not find it.")

    [request] = list_own_requests(member)
    assert (request["status"], request["staffNote"]) == ("rejected", "We could not find it.")


def test_rejection_requires_note(member, moderator):
    response = post_rejection(moderator, create_request(member), " ")

    assert get_error(response) == (422, "VALIDATION_FAILED")


def test_each_decision_notifies_member(member, moderator):
    approve_request(moderator, create_request(member))
    post_rejection(moderator, create_request(member))

    assert list_notification_types(member) == [
        "catalogueRequestApproved",
        "catalogueRequestRejected",
    ]


def test_approval_is_audited_with_values_before_and_after(member, moderator, dog_food):
    approve_request(moderator, create_request(member, dog_food, brand="Oakbarn"))

    [entry] = list_audit_entries(moderator)
    assert entry["action"] == "catalogueRequestApproved"
    assert (entry["before"]["brand"], entry["after"]["brand"]) == ("Northpaw", "Oakbarn")


def test_approved_request_cannot_be_rejected(member, moderator):
    request = approve_request(moderator, create_request(member))

    assert get_error(post_rejection(moderator, request)) == (409, "ALREADY_DECIDED")


def test_parallel_approvals_create_one_product(client, member, moderator):
    detail = get_request_detail(moderator, create_request(member, name="Duck Stew"))
    moderators = [create_moderator(client) for _ in range(4)]

    responses = run_in_parallel(lambda caller: post_approval(caller, detail), moderators)

    assert count_status_codes(responses) == {200: 1, 409: 3}
    assert list_product_names(client) == ["Duck Stew"]


def test_parallel_approval_and_rejection_give_one_result(client, member, moderator):
    detail = get_request_detail(moderator, create_request(member))
    callers = {post_approval: moderator, post_rejection: create_moderator(client)}

    responses = run_in_parallel(lambda decide: decide(callers[decide], detail), callers)

    assert count_status_codes(responses) == {200: 1, 409: 1}
    assert len(list_notification_types(member)) == 1
