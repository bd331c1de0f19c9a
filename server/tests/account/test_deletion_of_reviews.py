from tests.support.media import upload_image
from tests.support.products import create_product, get_product
from tests.support.reviews import create_review, hide_review, list_reviews


def test_review_of_deleted_account_stays_without_author_pet_or_photos(client, member):
    product = create_product(client)
    create_review(member, product, photoUrls=[upload_image(member)])

    member.delete("/me")

    [review] = list_reviews(client, product)
    assert (review["author"]["nickname"], review["petId"], review["photoUrls"]) == (None, None, [])


def test_deleting_content_removes_review_from_rating(client, member, other_member):
    product = create_product(client)
    create_review(member, product, rating=1)
    create_review(other_member, product, rating=5)

    member.delete("/me", params={"deleteContent": True})

    assert [review["rating"] for review in list_reviews(client, product)] == [5]
    assert get_product(client, product)["avgRating"] == 5


def test_deleting_content_does_not_subtract_hidden_review_twice(client, member):
    product = create_product(client)
    hide_review(client, create_review(member, product))

    response = member.delete("/me", params={"deleteContent": True})

    assert (response.status_code, get_product(client, product)["reviewCount"]) == (204, 0)
