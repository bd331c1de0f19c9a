"""Recounts every stored aggregate from its source rows. The load test uses it too."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterator, Mapping
from functools import cache
from typing import Any

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from sniffwell.core.content import ContentStatus
from sniffwell.products.models import Product
from sniffwell.recommendations.models import SegmentScore
from sniffwell.reviews.keyword_extraction import extract_keywords, extract_stems
from sniffwell.reviews.models import KeywordCount, Review, ReviewKeyword

# Each statement selects an id, the stored value and the recounted value.
_STATEMENTS_BY_COUNTER = {
    "point_balance": """
        SELECT id, point_balance,
            (SELECT SUM(amount) FROM point_entries WHERE user_id = users.id) FROM users""",
    "like_count": """
        SELECT id, like_count,
            (SELECT COUNT(*) FROM post_likes WHERE post_id = posts.id) FROM posts""",
    "comment_count": """
        SELECT id, comment_count, (SELECT COUNT(*) FROM comments
            WHERE post_id = posts.id AND comments.status = 'visible') FROM posts""",
    "raised_points": """
        SELECT id, raised_points, (SELECT -SUM(amount) FROM point_entries
            WHERE reason = 'donation' AND ref_id = campaigns.id) FROM campaigns""",
    "donor_count": """
        SELECT id, donor_count, (SELECT COUNT(DISTINCT user_id) FROM point_entries
            WHERE reason = 'donation' AND ref_id = campaigns.id) FROM campaigns""",
    "applicant_count": """
        SELECT id, applicant_count, (SELECT COUNT(*) FROM trial_applications
            WHERE event_id = trial_events.id) FROM trial_events WHERE drawn_at IS NULL""",
}

_extract_cached_keywords = cache(extract_keywords)


def list_recount_mismatches(session: Session) -> list[str]:
    mismatches = [
        f"{name} of id={row_id}: stored={stored} expected={expected}"
        for name, statement in _STATEMENTS_BY_COUNTER.items()
        for row_id, stored, expected in session.execute(text(statement))
        if stored != (expected or 0)
    ]
    reviews = list(session.scalars(select(Review).filter_by(status=ContentStatus.VISIBLE)))
    for compare in (_compare_products, _compare_keywords, _compare_scores):
        mismatches.extend(compare(session, reviews))
    return mismatches


def compare_values(
    name: str, stored: Mapping[Any, object], expected: Mapping[Any, object]
) -> Iterator[str]:
    for key in stored.keys() | expected.keys():
        if stored.get(key) != expected.get(key):
            yield f"{name} {key}: stored={stored.get(key)} expected={expected.get(key)}"


def _compare_products(session: Session, reviews: list[Review]) -> Iterator[str]:
    reviews_by_product_id = defaultdict(list)
    for review in reviews:
        reviews_by_product_id[review.product_id].append(review)
    for product in session.scalars(select(Product)):
        ratings = [review.rating for review in reviews_by_product_id[product.id]]
        expected = {
            "rating_counts": [ratings.count(rating) for rating in range(1, 6)],
            "review_count": len(ratings),
            "avg_rating": round(sum(ratings) / len(ratings), 2) if ratings else 0,
            "rating_score": (sum(ratings) + 5 * 3.5) / (len(ratings) + 5) if ratings else 0,
            "keywords": _count_top_keywords(product, reviews_by_product_id[product.id]),
        }
        stored = {name: getattr(product, name) for name in expected}
        yield from compare_values(f"product id={product.id}", stored, expected)


def _count_words(reviews: list[Review]) -> dict[tuple[int, str], Counter[str]]:
    """Return the count of each spelling by (product_id, stem)."""
    word_counts: dict[tuple[int, str], Counter[str]] = defaultdict(Counter)
    for review in reviews:
        for stem, word in _extract_cached_keywords(review.body).items():
            word_counts[review.product_id, stem][word] += 1
    return word_counts


def _count_top_keywords(product: Product, reviews: list[Review]) -> list[dict[str, object]]:
    name_stems = extract_stems(product.full_name)
    candidates = [
        (counts.total(), stem, max(sorted(counts), key=counts.__getitem__))
        for (_, stem), counts in _count_words(reviews).items()
        if len(reviews) >= 3 and counts.total() >= 2 and stem not in name_stems
    ]
    top_keywords = sorted((-count, word) for count, _, word in sorted(candidates)[-8:])
    return [{"word": word, "count": -negated_count} for negated_count, word in top_keywords]


def _compare_keywords(session: Session, reviews: list[Review]) -> Iterator[str]:
    count_rows = session.execute(KeywordCount.__table__.select())
    yield from compare_values(
        "keyword count",
        {(row.product_id, row.stem): (row.review_count, row.counts_by_word) for row in count_rows},
        {key: (counts.total(), counts) for key, counts in _count_words(reviews).items()},
    )
    keyword_rows = session.execute(ReviewKeyword.__table__.select())
    yield from compare_values(
        "review keyword",
        {(row.review_id, row.stem): row.word for row in keyword_rows},
        {
            (review.id, stem): word
            for review in reviews
            for stem, word in _extract_cached_keywords(review.body).items()
        },
    )


def _compare_scores(session: Session, reviews: list[Review]) -> Iterator[str]:
    ratings_by_key = defaultdict(list)
    for review in reviews:
        for segment_key in (f"breed:{review.breed_id}", f"{review.species}:{review.age_group}"):
            ratings_by_key[review.product_id, segment_key].append(review.rating)
    yield from compare_values(
        "segment score",
        {
            (row.product_id, row.segment_key): (row.review_count, row.rating_sum, row.score)
            for row in session.scalars(select(SegmentScore))
        },
        {
            key: (len(ratings), sum(ratings), _calculate_score(ratings))
            for key, ratings in ratings_by_key.items()
        },
    )


def _calculate_score(ratings: list[int]) -> float | None:
    average = sum(ratings) / len(ratings)
    return average * math.log(1 + len(ratings)) if len(ratings) >= 2 and average >= 3 else None
