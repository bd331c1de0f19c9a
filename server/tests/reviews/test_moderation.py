import pytest

from sniffwell.core.content import HiddenReason
from tests.support.points import list_ledger_amounts
from tests.support.products import get_product
from tests.support.responses import get_body, get_error
from tests.support.reviews import (
    create_review,
    delete_review,
    get_own_review_status,
    hide_review,
    list_reviews,
    post_review,
    put_review,
    restore_review,
)


@pytest.fixture
def hidden_review(client, member, product):
    review = create_review(member, product)
    hide_review(client, review)
    return review


def test_hidden_review_is_neither_listed_nor_counted(client, product, hidden_review):
    assert list_reviews(client, product) == []
    assert get_product(client, product)["reviewCount"] == 0


def test_author_sees_hidden_review_with_reason(member, hidden_review):
    [review] = get_body(member.get("/me/reviews"))["items"]

    assert (review["status"], review["hiddenReason"]) == ("hidden", "pendingModeration")


def test_hiding_upholding_and_deleting_reverse_points_once(client, member, hidden_review):
    hide_review(client, hidden_review, HiddenReason.VIOLATION)
    delete_review(member, hidden_review)

    assert list_ledger_amounts(member) == [50, -50]


def test_repeated_restore_returns_points_and_count_once(client, member, product, hidden_review):
    restore_review(client, hidden_review)
    restore_review(client, hidden_review)

    assert list_ledger_amounts(member) == [50, -50, 50]
    assert get_product(client, product)["reviewCount"] == 1


def test_hidden_review_cannot_be_edited(member, hidden_review):
    assert get_error(put_review(member, hidden_review)) == (409, "CONTENT_HIDDEN")


def test_deleted_hidden_review_cannot_be_posted_again(member, product, hidden_review):
    delete_review(member, hidden_review)

    assert get_error(post_review(member, product)) == (409, "CONTENT_HIDDEN")


def test_deleted_hidden_review_leaves_own_list(member, hidden_review):
    delete_review(member, hidden_review)

    assert get_body(member.get("/me/reviews"))["items"] == []


def test_status_keeps_reason_of_deleted_hidden_review(member, product, hidden_review):
    delete_review(member, hidden_review)

    status = get_own_review_status(member, product)

    assert (status["review"], status["hiddenReason"]) == (None, "pendingModeration")


def test_restoring_deleted_review_allows_new_review(client, member, product, hidden_review):
    delete_review(member, hidden_review)

    restore_review(client, hidden_review)

    assert post_review(member, product).status_code == 201
