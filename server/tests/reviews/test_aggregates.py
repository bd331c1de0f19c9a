"""Random sequences of writes, each followed by a recount of everything that is stored."""

import pytest
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    consumes,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import text

from sniffwell.core.content import HiddenReason
from tests.support import reviews as review_support
from tests.support.database import delete_all_rows
from tests.support.members import create_member
from tests.support.pets import create_pet
from tests.support.products import create_products
from tests.support.recount import list_recount_mismatches

MEMBER_COUNT = 4
WORDS = ["coat", "smell", "smells", "stool"]

review_fields = st.fixed_dictionaries(
    {
        "rating": st.integers(1, 5),
        "body": st.lists(st.sampled_from(WORDS), max_size=4).map(
            lambda words: f"That is all about the {' '.join(words)}"
        ),
    }
)


class ReviewStateMachine(RuleBasedStateMachine):
    reviews = Bundle("reviews")

    def __init__(self, client, database):
        super().__init__()
        delete_all_rows(database)
        self.client = client
        self.database = database
        self.products = create_products(client, [{}, {}])
        self.members = [create_member(client) for _ in range(MEMBER_COUNT)]
        self.members_by_id = {member.id: member for member in self.members}
        self.pets_by_member_id = {
            member.id: [
                create_pet(member),
                create_pet(member, breed="Beagle", birthDate="2015-01-01"),
            ]
            for member in self.members
        }

    @rule(
        target=reviews,
        member_index=st.integers(0, MEMBER_COUNT - 1),
        product_index=st.sampled_from([0, 0, 0, 1]),
        fields=review_fields,
    )
    def create_review(self, member_index, product_index, fields):
        member = self.members[member_index]
        pet = self.pets_by_member_id[member.id][0]
        response = review_support.post_review(member, self.products[product_index], pet, **fields)
        assert response.status_code in (201, 409)
        return response.json() if response.is_success else multiple()

    @rule(review=reviews, pet_index=st.integers(0, 1), fields=review_fields)
    def edit_review(self, review, pet_index, fields):
        author = self.members_by_id[review["author"]["id"]]
        pet = self.pets_by_member_id[author.id][pet_index]
        response = review_support.put_review(author, review, petId=pet["id"], **fields)
        assert response.status_code in (200, 409)

    @rule(review=consumes(reviews))
    def delete_review(self, review):
        review_support.delete_review(self.members_by_id[review["author"]["id"]], review)

    @rule(review=reviews, reason=st.sampled_from(HiddenReason))
    def hide_review(self, review, reason):
        review_support.hide_review(self.client, review, reason)

    @rule(review=reviews)
    def restore_review(self, review):
        review_support.restore_review(self.client, review)

    @invariant()
    def check_recount(self):
        with self.database.create_session() as session:
            assert list_recount_mismatches(session) == []


def test_aggregates_and_balances_equal_recount_after_any_sequence(client, database):
    run_state_machine_as_test(
        lambda: ReviewStateMachine(client, database),
        settings=settings(max_examples=8, stateful_step_count=30),
    )


@pytest.mark.parametrize(
    ("statement", "expected_prefix"),
    [
        ("UPDATE users SET point_balance = 1", "point_balance"),
        ("UPDATE products SET avg_rating = 1", "product"),
        ("DELETE FROM keyword_counts", "keyword count"),
        ("DELETE FROM review_keywords", "review keyword"),
        ("UPDATE segment_scores SET score = 1", "segment score"),
    ],
)
def test_recount_detects_wrong_aggregate(member, product, session, statement, expected_prefix):
    review_support.create_review(member, product)

    session.execute(text(statement))

    assert list_recount_mismatches(session)[0].startswith(expected_prefix)
