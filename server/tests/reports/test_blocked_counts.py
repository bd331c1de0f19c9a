import pytest

from tests.support.community import create_comment, create_post, get_post
from tests.support.database import record_statements
from tests.support.products import create_product
from tests.support.reports import create_reports
from tests.support.responses import get_body, get_error
from tests.support.reviews import (
    create_review,
    create_review_by_new_member,
    hide_review,
    list_reviews,
)


@pytest.fixture
def blocked_member(member, other_member):
    member.put(f"/blocked-members/{other_member.id}")
    return other_member


@pytest.fixture
def product(client):
    """Three reviews, which have "coat" twice and "smell" once."""
    product = create_product(client)
    for keyword in ["coat", "coat", "smell"]:
        create_review_by_new_member(client, product, body=f"It is all about that {keyword}.")
    return product


def get_viewer_counts(viewer, product):
    return get_body(viewer.get(f"/products/{product['id']}/reviews"))["viewerCounts"]


def test_comment_count_omits_blocked_member_for_blocker_only(client, member, blocked_member):
    post = create_post(member)
    create_comment(member, post)
    create_comment(blocked_member, post)

    viewers = [member, blocked_member, client]
    assert [get_post(viewer, post)["commentCount"] for viewer in viewers] == [1, 2, 2]


def test_hidden_comment_of_blocked_member_is_subtracted_once(client, member, blocked_member):
    post = create_post(member)
    create_reports(client, "comment", create_comment(blocked_member, post))

    assert get_post(member, post)["commentCount"] == 0


def test_review_counts_omit_blocked_member(member, blocked_member, product):
    create_review(blocked_member, product, body="It is all about coats and smell.")

    assert get_viewer_counts(member, product) == {
        "reviewCount": 3,
        "keywords": [{"word": "coat", "count": 2}],
    }
    assert len(list_reviews(member, product, keyword="coat")) == 2


def test_two_remaining_reviews_give_no_keywords(client, member, blocked_member):
    product = create_product(client)
    create_review_by_new_member(client, product)
    create_review(member, product)
    create_review(blocked_member, product)

    assert get_viewer_counts(member, product) == {"reviewCount": 2, "keywords": []}


def test_hidden_review_of_blocked_member_changes_no_count(client, member, blocked_member, product):
    hide_review(client, create_review(blocked_member, product))

    assert get_viewer_counts(member, product) is None


def test_other_viewers_get_no_counts(client, blocked_member, product):
    create_review(blocked_member, product)

    assert get_viewer_counts(client, product) is None
    assert get_viewer_counts(blocked_member, product) is None


def test_member_without_blocks_adds_only_the_token_statement(client, member, product, database):
    with record_statements(database) as guest_statements:
        list_reviews(client, product)
    with record_statements(database) as member_statements:
        list_reviews(member, product)

    assert len(member_statements) - len(guest_statements) == 1


def test_reviews_of_unknown_product_are_not_found_for_member(member):
    assert get_error(member.get("/products/0/reviews")) == (404, "NOT_FOUND")
