import pytest

from tests.support.catalogue_requests import create_request, list_own_requests, post_request
from tests.support.media import upload_image
from tests.support.members import suspend_member
from tests.support.products import build_product_body, create_product, get_product
from tests.support.responses import get_body, get_error


def test_new_product_request_is_pending_without_product_id(member):
    request = create_request(member, name="Duck Stew")

    assert request["status"] == "pending"
    assert request["product"] == {
        "id": None,
        "name": "Duck Stew",
        "brand": "Northpaw",
        "category": "food",
        "imageUrls": [],
    }


def test_correction_stores_only_changed_fields(client, member):
    request = create_request(member, create_product(client), brand="Oak", analysis={"fat": 15})

    assert request["changedFieldNames"] == ["brand", "fat"]


def test_pending_request_leaves_product_unchanged(client, member):
    product = create_product(client)

    create_request(member, product, brand="Oakbarn")

    assert get_product(client, product) == product


def test_request_without_change_photo_or_note_is_refused(client, member):
    assert get_error(post_request(member, create_product(client))) == (422, "VALIDATION_FAILED")


def test_photo_alone_is_a_valid_request(client, member):
    response = post_request(
        member, create_product(client), type="ingredient", photoUrls=[upload_image(member)]
    )

    assert response.status_code == 201


def test_ingredient_request_cannot_change_name(client, member):
    response = post_request(member, create_product(client), type="ingredient", name="Other")

    assert get_error(response) == (422, "VALIDATION_FAILED")


@pytest.mark.parametrize(
    "changes",
    [
        {"type": "correction"},
        {"productId": "1"},
        {"barcode": "2000000000016"},
        {"analysis": {"protein": 80, "moisture": 80}},
        {"memberNote": "a" * 501},
    ],
)
def test_invalid_fields_are_refused(member, changes):
    assert get_error(post_request(member, **changes)) == (422, "VALIDATION_FAILED")


def test_unknown_product_is_not_found(client, member):
    response = post_request(member, create_product(client), productId="0", brand="Oakbarn")

    assert get_error(response) == (404, "NOT_FOUND")


def test_barcode_of_another_product_is_refused(client, member):
    create_product(client, barcode="2000000000015")

    assert get_error(post_request(member, barcode="2 000000 000015")) == (409, "BARCODE_TAKEN")


def test_correction_may_keep_the_products_barcode(client, member):
    product = create_product(client, barcode="2000000000015")

    request = create_request(member, product, barcode="2000000000015", brand="Oakbarn")

    assert request["changedFieldNames"] == ["brand"]


def test_photo_of_another_member_is_refused(member, other_member):
    response = post_request(member, photoUrls=[upload_image(other_member)])

    assert get_error(response) == (422, "UPLOAD_NOT_FOUND")


def test_suspended_member_cannot_request(member):
    suspend_member(member)

    assert get_error(post_request(member)) == (403, "ACCOUNT_SUSPENDED")


def test_repeated_idempotency_key_creates_one_request(member):
    body = build_product_body(type="newProduct")
    headers = {"Idempotency-Key": "0b9c7a52-1f0e-4c57-9d0a-6a1d2f3e4b5c"}

    for _ in range(2):
        get_body(member.post("/catalogue-requests", json=body, headers=headers))

    assert len(list_own_requests(member)) == 1


def test_label_split_keeps_decimal_commas_and_joins_lines(member):
    response = member.post("/label-splits", json={"text": "Salmon (26,5%), brown\nrice, oil 1,2%"})

    assert get_body(response) == {"rawMaterials": ["Salmon (26,5%)", "brown rice", "oil 1,2%"]}


def test_label_split_does_not_count_as_write(dependencies, member):
    dependencies.settings.write_limit_per_minute = 1

    member.post("/label-splits", json={"text": "Salmon"})

    assert post_request(member).status_code == 201


def test_label_split_refuses_text_over_10000_characters(member):
    response = member.post("/label-splits", json={"text": "a" * 10_001})

    assert get_error(response) == (422, "VALIDATION_FAILED")
