from tests.support.pets import build_pet_fields, create_pet
from tests.support.points import list_ledger_amounts
from tests.support.products import get_product
from tests.support.responses import get_body, get_error
from tests.support.reviews import create_review, delete_review, list_reviews, put_review


def test_edit_replaces_rating_in_average(client, member, product):
    review = create_review(member, product, rating=5)

    put_review(member, review, rating=2)

    detail = get_product(client, product)
    assert (detail["reviewCount"], detail["avgRating"]) == (1, 2)


def test_edit_earns_no_points(member, product):
    get_body(put_review(member, create_review(member, product)))

    assert list_ledger_amounts(member) == [50]


def test_edit_records_time(member, product, clock):
    review = create_review(member, product)
    clock.advance_time(days=1)

    assert get_body(put_review(member, review))["editedAt"] == "2026-03-05T12:00:00Z"


def test_edit_keeps_breed_and_age_group_of_pet_that_changed(client, member, product):
    pet = create_pet(member, breed="Beagle", birthDate="2025-09-01")
    review = create_review(member, product, pet)
    get_body(member.put(f"/pets/{pet['id']}", json=build_pet_fields(client, breed="Maltese")))

    edited_review = get_body(put_review(member, review, petId=pet["id"]))

    assert (edited_review["breedName"], edited_review["ageGroup"]) == ("Beagle", "young")


def test_edit_with_another_pet_stores_that_pet(member, product):
    review = create_review(member, product)
    pet = create_pet(member, breed="Maltese", birthDate="2015-01-01")

    edited_review = get_body(put_review(member, review, petId=pet["id"]))

    assert (edited_review["breedName"], edited_review["ageGroup"]) == ("Maltese", "senior")


def test_review_of_deleted_pet_stays_editable(member, product):
    pet = create_pet(member, breed="Beagle")
    review = create_review(member, product, pet)
    member.delete(f"/pets/{pet['id']}")

    edited_review = get_body(put_review(member, review))

    assert (edited_review["petId"], edited_review["breedName"]) == (None, "Beagle")


def test_refused_edit_changes_nothing(client, member, product):
    review = create_review(member, product, rating=5)

    response = put_review(member, review, rating=1, body="Write to deals@example.com for a code")

    assert get_error(response) == (422, "PROMOTIONAL_CONTENT")
    assert get_product(client, product)["avgRating"] == 5


def test_other_member_cannot_edit(member, other_member, product):
    review = create_review(member, product)

    assert get_error(put_review(other_member, review)) == (403, "FORBIDDEN")


def test_other_member_cannot_delete(member, other_member, product):
    review = create_review(member, product)

    assert get_error(other_member.delete(f"/reviews/{review['id']}")) == (403, "FORBIDDEN")


def test_delete_review_reverses_awarded_points(member, product):
    delete_review(member, create_review(member, product))

    assert list_ledger_amounts(member) == [50, -50]


def test_delete_review_recomputes_rating(client, member, other_member, product):
    create_review(other_member, product, rating=4)

    delete_review(member, create_review(member, product, rating=1))

    detail = get_product(client, product)
    assert (detail["reviewCount"], detail["avgRating"]) == (1, 4)


def test_product_can_be_reviewed_again_after_delete(client, member, product):
    delete_review(member, create_review(member, product, rating=1))

    create_review(member, product, rating=3)

    assert [review["rating"] for review in list_reviews(client, product)] == [3]
