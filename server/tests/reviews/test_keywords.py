from tests.support.products import get_product
from tests.support.reviews import (
    create_review,
    create_review_by_new_member,
    list_reviews,
    put_review,
)

# Only stopwords. It brings a short text to the minimum length.
PADDING = ", and that is all about it."


def create_reviews(client, product, *texts):
    for text in texts:
        create_review_by_new_member(client, product, body=text + PADDING)


def list_keywords(client, product):
    return [(row["word"], row["count"]) for row in get_product(client, product)["keywords"]]


def test_two_reviews_give_no_keywords(client, product):
    create_reviews(client, product, "coat", "coat")

    assert list_keywords(client, product) == []


def test_keyword_needs_two_reviews(client, product):
    create_reviews(client, product, "coat", "coat", "smell smell smell")

    assert list_keywords(client, product) == [("coat", 2)]


def test_keywords_are_ordered_by_count(client, product):
    create_reviews(client, product, "coat stool", "coat stool", "stool")

    assert list_keywords(client, product) == [("stool", 3), ("coat", 2)]


def test_at_most_eight_keywords_are_shown(client, product):
    create_reviews(client, product, *["bag bowl coat gas kibble price size skin smell stool"] * 3)

    assert len(list_keywords(client, product)) == 8


def test_keyword_is_shown_in_most_common_spelling(client, product):
    create_reviews(client, product, "Allergy", "allergies", "allergy")

    assert list_keywords(client, product) == [("allergy", 3)]


def test_product_name_and_brand_are_not_keywords(client, product):
    create_reviews(client, product, *["Northpaw’s salmon and potatoes smell"] * 3)

    assert list_keywords(client, product) == [("smell", 3)]


def test_edit_replaces_keywords(client, member, product):
    create_reviews(client, product, "coat", "smell")
    review = create_review(member, product, body="coat" + PADDING)

    put_review(member, review, body="smell" + PADDING)

    assert list_keywords(client, product) == [("smell", 2)]


def test_keyword_filter_returns_counted_reviews_with_words_to_highlight(client, product):
    create_reviews(client, product, "Itching, itches", "switching", "an itch")

    reviews = list_reviews(client, product, keyword="itch")

    assert list_keywords(client, product) == [("itch", 2)]
    assert [review["highlightedWords"] for review in reviews] == [["itch"], ["Itching", "itches"]]


def test_korean_keyword_filter_ignores_particles(client, product):
    create_reviews(client, product, "냄새가", "냄새는", "냄새")

    assert list_keywords(client, product) == [("냄새", 3)]
    assert len(list_reviews(client, product, keyword="냄새")) == 3
