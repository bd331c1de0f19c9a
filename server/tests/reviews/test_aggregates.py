"""Random sequences of writes, each followed by a recount of everything that is stored."""

import math
from collections import Counter, defaultdict
from statistics import mean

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
from sqlalchemy import select

from sniffwell.core.content import ContentStatus, HiddenReason
from sniffwell.points.models import PointEntry
from sniffwell.products.models import Product
from sniffwell.recommendations.models import SegmentScore
from sniffwell.reviews.models import KeywordCount, Review
from sniffwell.users.models import User
from tests.support import reviews as review_support
from tests.support.database import delete_all_rows
from tests.support.members import create_member
from tests.support.pets import create_pet
from tests.support.products import create_products

MEMBER_COUNT = 4
# Each is its own stem.
WORDS = ["coat", "smell", "stool"]

review_fields = st.fixed_dictionaries(
    {
        "rating": st.integers(1, 5),
        "body": st.lists(st.sampled_from(WORDS), max_size=4).map(
            lambda words: f"That is all about the {' '.join(words)}"
        ),
    }
)


def assert_ratings_match(product, reviews):
    ratings = [review.rating for review in reviews]
    assert product.rating_counts == [ratings.count(rating) for rating in range(1, 6)]
    assert product.review_count == len(ratings)
    assert product.avg_rating == round(mean(ratings or [0]), 2)


def assert_keywords_match(session, product, reviews):
    counts = Counter(word for review in reviews for word in WORDS if word in review.body)
    rows = session.scalars(select(KeywordCount).filter_by(product_id=product.id))
    assert {row.stem: row.review_count for row in rows} == counts
    assert {keyword["word"]: keyword["count"] for keyword in product.keywords} == {
        word: count for word, count in counts.items() if count >= 2 and len(reviews) >= 3
    }


def assert_scores_match(session, product, reviews):
    ratings_by_key = defaultdict(list)
    for review in reviews:
        ratings_by_key[f"breed:{review.breed_id}"].append(review.rating)
        ratings_by_key[f"dog:{review.age_group}"].append(review.rating)
    rows = session.scalars(select(SegmentScore).filter_by(product_id=product.id)).all()
    assert {row.segment_key for row in rows} == ratings_by_key.keys()
    for row in rows:
        ratings = ratings_by_key[row.segment_key]
        score = pytest.approx(mean(ratings) * math.log(1 + len(ratings)))
        assert (row.review_count, row.rating_sum) == (len(ratings), sum(ratings))
        assert row.score == (score if len(ratings) >= 2 and mean(ratings) >= 3 else None)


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
    def check_aggregates(self):
        with self.database.create_session() as session:
            for product in session.scalars(select(Product)).all():
                reviews = session.scalars(
                    select(Review).filter_by(product_id=product.id, status=ContentStatus.VISIBLE)
                ).all()
                assert_ratings_match(product, reviews)
                assert_keywords_match(session, product, reviews)
                assert_scores_match(session, product, reviews)

    @invariant()
    def check_balances(self):
        with self.database.create_session() as session:
            ledger_sums = Counter()
            for entry in session.scalars(select(PointEntry)):
                ledger_sums[entry.user_id] += entry.amount
            for user in session.scalars(select(User)):
                assert user.point_balance == ledger_sums[user.id]


def test_aggregates_and_balances_equal_recount_after_any_sequence(client, database):
    run_state_machine_as_test(
        lambda: ReviewStateMachine(client, database),
        settings=settings(max_examples=8, stateful_step_count=30),
    )
