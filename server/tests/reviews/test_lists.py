from tests.support.pets import get_breed_id
from tests.support.products import create_product
from tests.support.responses import get_body, get_error
from tests.support.reviews import create_review, create_review_by_new_member, list_reviews


def list_ratings(viewer, product, **parameters):
    return [review["rating"] for review in list_reviews(viewer, product, **parameters)]


def test_newest_review_is_first(client, product):
    for rating in [1, 2, 3]:
        create_review_by_new_member(client, product, rating=rating)

    assert list_ratings(client, product) == [3, 2, 1]


def test_rating_filter_returns_that_rating(client, product):
    for rating in [4, 5, 4]:
        create_review_by_new_member(client, product, rating=rating)

    assert list_ratings(client, product, rating=4) == [4, 4]


def test_breed_filter_returns_that_breed(client, product):
    create_review_by_new_member(client, product, {"breed": "Beagle"}, rating=1)
    create_review_by_new_member(client, product, {"breed": "Maltese"}, rating=2)

    assert list_ratings(client, product, breedId=get_breed_id(client, "dog", "Beagle")) == [1]


def test_sponsored_reviews_can_be_excluded(client, product):
    create_review_by_new_member(client, product, rating=5, sponsored=True)
    create_review_by_new_member(client, product, rating=3)

    assert list_ratings(client, product, excludeSponsored=True) == [3]


def test_review_of_blocked_member_is_left_out_for_blocker(client, member, other_member, product):
    create_review(other_member, product, rating=2)

    member.put(f"/blocked-members/{other_member.id}")

    assert (list_ratings(member, product), list_ratings(client, product)) == ([], [2])


def test_next_page_continues_after_cursor(client, product):
    reviews = [create_review_by_new_member(client, product) for _ in range(21)]
    cursor = get_body(client.get(f"/products/{product['id']}/reviews"))["nextCursor"]

    [last_review] = list_reviews(client, product, cursor=cursor)

    assert last_review["id"] == reviews[0]["id"]


def test_reviews_of_unknown_product_are_not_found(client):
    assert get_error(client.get("/products/0/reviews")) == (404, "NOT_FOUND")


def test_own_reviews_name_their_products(client, member, other_member, product):
    create_review(member, product)
    create_review(member, create_product(client, name="Duck Stew"))
    create_review(other_member, product)

    reviews = get_body(member.get("/me/reviews"))["items"]

    product_names = [review["product"]["name"] for review in reviews]
    assert product_names == ["Duck Stew", "Salmon & Sweet Potato Adult"]


def test_own_review_count_ignores_other_members(member, other_member, product):
    create_review(member, product)
    create_review(other_member, product)

    assert get_body(member.get("/me/review-count")) == {"reviewCount": 1}
