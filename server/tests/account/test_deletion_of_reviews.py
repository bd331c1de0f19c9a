from tests.support.media import upload_image
from tests.support.products import create_product
from tests.support.reviews import create_review, list_reviews


def test_review_of_deleted_account_stays_without_author_pet_or_photos(client, member):
    product = create_product(client)
    create_review(member, product, photoUrls=[upload_image(member)])

    member.delete("/me")

    [review] = list_reviews(client, product)
    assert (review["author"]["nickname"], review["petId"], review["photoUrls"]) == (None, None, [])
