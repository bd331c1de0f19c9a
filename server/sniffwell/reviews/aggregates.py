"""Keeps ratings, keywords and segment scores equal to a recount of a product's visible reviews.

Callers hold the product's lock.
"""

from collections import Counter
from collections.abc import Sequence

from sqlalchemy.orm import Session

from sniffwell.products.models import Product
from sniffwell.products.service import store_review_summary
from sniffwell.recommendations.scores import PetRating, update_segment_scores
from sniffwell.reviews.keywords import add_keywords, list_top_keywords, remove_keywords
from sniffwell.reviews.models import Review


def add_to_aggregates(session: Session, product: Product, reviews: Sequence[Review]) -> None:
    add_keywords(session, product.id, reviews)
    _update_ratings(session, product, reviews, increment=1)


def remove_from_aggregates(session: Session, product: Product, review: Review) -> None:
    remove_keywords(session, review)
    _update_ratings(session, product, [review], increment=-1)


def _update_ratings(
    session: Session, product: Product, reviews: Sequence[Review], increment: int
) -> None:
    pet_ratings = [
        PetRating(review.species, review.breed_id, review.age_group, review.rating)
        for review in reviews
    ]
    update_segment_scores(session, product.id, pet_ratings, increment)
    counts_by_rating = Counter(dict(enumerate(product.rating_counts, start=1)))
    for review in reviews:
        counts_by_rating[review.rating] += increment
    keywords = list_top_keywords(session, product, counts_by_rating.total())
    store_review_summary(session, product, counts_by_rating, keywords)
