"""Keeps ratings, keywords and segment scores equal to a recount of a product's visible reviews.

Callers hold the lock of each review's product.
"""

from collections import Counter
from collections.abc import Sequence

from sqlalchemy.orm import Session

from sniffwell.products.service import store_review_summary
from sniffwell.recommendations.scores import update_segment_scores
from sniffwell.reviews.contributions import Contribution, read_contribution
from sniffwell.reviews.keywords import list_top_keywords, update_keywords
from sniffwell.reviews.models import Review


def add_to_aggregates(session: Session, reviews: Sequence[Review]) -> None:
    update_aggregates(session, removed=[], added=list(map(read_contribution, reviews)))


def remove_from_aggregates(session: Session, reviews: Sequence[Review]) -> None:
    update_aggregates(session, removed=list(map(read_contribution, reviews)), added=[])


def update_aggregates(
    session: Session, *, removed: Sequence[Contribution], added: Sequence[Contribution]
) -> None:
    update_keywords(session, removed, added)
    update_segment_scores(
        session, [item.pet_rating for item in removed], [item.pet_rating for item in added]
    )
    counts_by_product = {
        item.product: Counter(dict(enumerate(item.product.rating_counts, start=1)))
        for item in (*removed, *added)
    }
    for item in removed:
        counts_by_product[item.product][item.pet_rating.rating] -= 1
    for item in added:
        counts_by_product[item.product][item.pet_rating.rating] += 1
    # One flush for all products costs much less than one before each keyword query.
    with session.no_autoflush:
        for product, counts_by_rating in counts_by_product.items():
            keywords = list_top_keywords(session, product, counts_by_rating.total())
            store_review_summary(session, product, counts_by_rating, keywords)
