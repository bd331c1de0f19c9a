import pytest

from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.media import upload_image
from tests.support.members import create_member, suspend_member
from tests.support.pets import create_pet
from tests.support.points import get_balance
from tests.support.products import create_product, create_products, get_product
from tests.support.responses import get_body, get_error
from tests.support.reviews import (
    build_review_fields,
    create_review,
    get_own_review_status,
    list_reviews,
    post_review,
)


def reach_daily_limit(member):
    for product in create_products(member.client, [{}] * 4):
        create_review(member, product)


def test_created_review_is_listed_for_guests(client, member, product):
    pet = create_pet(member, breed="Shiba Inu")
    photo_url = upload_image(member)

    review = create_review(member, product, pet, rating=4, photoUrls=[photo_url], sponsored=True)

    assert list_reviews(client, product) == [
        {
            "id": review["id"],
            "productId": product["id"],
            "author": {"id": member.id, "nickname": "Alice", "photoUrl": None},
            "petId": pet["id"],
            "species": "dog",
            "breedName": "Shiba Inu",
            "ageGroup": "adult",
            "rating": 4,
            "usagePeriod": "oneToSixMonths",
            "body": "Her coat is softer after three weeks.",
            "photoUrls": [photo_url],
            "sponsored": True,
            "status": "visible",
            "hiddenReason": None,
            "createdAt": "2026-03-04T12:00:00Z",
            "editedAt": None,
            "highlightedWords": [],
        }
    ]


def test_reviews_update_product_rating(client, member, other_member, product):
    create_review(member, product, rating=5)
    create_review(other_member, product, rating=2)

    detail = get_product(client, product)

    assert (detail["reviewCount"], detail["avgRating"]) == (2, 3.5)
    assert [row["count"] for row in detail["ratingDistribution"]] == [1, 0, 0, 1, 0]


def test_review_earns_50_points(member, product):
    review = create_review(member, product)

    assert review["pointAward"] == {"amount": 50, "isLimited": False}
    assert get_balance(member) == 50


def test_review_past_daily_limit_is_published_without_points(member, product):
    reach_daily_limit(member)

    assert create_review(member, product)["pointAward"] == {"amount": 0, "isLimited": True}


def test_status_before_review_offers_50_points(member, product):
    assert get_own_review_status(member, product) == {
        "review": None,
        "hiddenReason": None,
        "isTrialReview": False,
        "pointAmount": 50,
    }


def test_status_at_daily_limit_offers_no_points(member, product):
    reach_daily_limit(member)

    assert get_own_review_status(member, product)["pointAmount"] == 0


def test_status_returns_existing_review(member, product):
    review = create_review(member, product)

    assert get_own_review_status(member, product)["review"]["id"] == review["id"]


def test_second_review_of_product_is_refused(member, product):
    create_review(member, product)

    assert get_error(post_review(member, product)) == (409, "REVIEW_EXISTS")


def test_retry_with_same_idempotency_key_returns_first_review(member, product):
    fields = build_review_fields(productId=product["id"], petId=create_pet(member)["id"])

    first_body, second_body = (
        get_body(member.post("/reviews", json=fields, headers={"Idempotency-Key": "retry"}))
        for _ in range(2)
    )

    assert second_body == first_body


@pytest.mark.parametrize("body", ["a" * 20, "🐶" * 2000])
def test_body_at_length_limit_is_accepted(member, product, body):
    assert create_review(member, product, body=body)["body"] == body


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("body", f"  {'a' * 19}  "),
        ("body", "a" * 2001),
        ("rating", 0),
        ("rating", 6),
        ("rating", 4.5),
        ("usagePeriod", "forever"),
        ("photoUrls", [f"/media/{index:032}.jpg" for index in range(6)]),
    ],
)
def test_invalid_field_is_named_in_error(member, product, field, value):
    response = post_review(member, product, **{field: value})

    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


def test_review_with_link_is_refused(member, product):
    response = post_review(member, product, body="Much cheaper at https://example.com/deal")

    assert get_error(response) == (422, "PROMOTIONAL_CONTENT")


def test_pet_of_other_species_is_refused(member, product):
    cat = create_pet(member, species="cat")

    assert get_error(post_review(member, product, cat)) == (409, "SPECIES_MISMATCH")


def test_product_for_both_species_accepts_cat(client, member):
    product = create_product(client, species="both")

    assert create_review(member, product, create_pet(member, species="cat"))["species"] == "cat"


def test_pet_of_other_member_is_refused(member, other_member, product):
    assert get_error(post_review(member, product, create_pet(other_member))) == (404, "NOT_FOUND")


def test_photo_of_other_member_is_refused(member, other_member, product):
    response = post_review(member, product, photoUrls=[upload_image(other_member)])

    assert get_error(response) == (422, "UPLOAD_NOT_FOUND")


def test_guest_cannot_review(client, member, product):
    assert get_error(post_review(client, product, create_pet(member))) == (401, "UNAUTHENTICATED")


def test_suspended_member_cannot_review(member, product):
    pet = create_pet(member)
    suspend_member(member)

    assert get_error(post_review(member, product, pet)) == (403, "ACCOUNT_SUSPENDED")


def test_50_parallel_reviews_give_exact_aggregates(client, product):
    members = [create_member(client) for _ in range(50)]
    pets = [create_pet(member) for member in members]

    responses = run_in_parallel(
        lambda index: post_review(members[index], product, pets[index], rating=index % 4 + 2),
        range(50),
    )

    detail = get_product(client, product)
    assert count_status_codes(responses) == {201: 50}
    assert (detail["reviewCount"], detail["avgRating"]) == (50, 3.46)
    assert detail["keywords"] == [{"word": "coat", "count": 50}, {"word": "softer", "count": 50}]


def test_parallel_reviews_by_one_member_stop_at_daily_limit(client, member):
    pet = create_pet(member)
    products = create_products(client, [{}] * 10)

    responses = run_in_parallel(lambda product: post_review(member, product, pet), products)

    assert count_status_codes(responses) == {201: 10}
    assert get_balance(member) == 200


def test_parallel_reviews_of_one_product_by_one_member_create_one(member, product):
    pet = create_pet(member)

    responses = run_in_parallel(lambda _: post_review(member, product, pet), range(5))

    assert count_status_codes(responses) == {201: 1, 409: 4}
