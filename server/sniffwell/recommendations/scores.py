"""Keeps a score per product and segment, so that a ranking is one index range."""

import math
from collections import Counter
from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from sniffwell.core.bulk_writes import build_key_condition, delete_rows, insert_rows
from sniffwell.core.species import AgeGroup, Species
from sniffwell.recommendations.models import SegmentScore

MIN_REVIEW_COUNT = 2
# The formula alone would rank twenty 2-star reviews above two 5-star ones.
MIN_AVG_RATING = 3


class PetRating(NamedTuple):
    product_id: int
    species: Species
    breed_id: int
    age_group: AgeGroup
    rating: int


def build_breed_key(breed_id: int) -> str:
    return f"breed:{breed_id}"


def build_age_group_key(species: Species, age_group: AgeGroup) -> str:
    return f"{species}:{age_group}"


def calculate_score(review_count: int, rating_sum: int) -> float | None:
    if review_count < MIN_REVIEW_COUNT or rating_sum < MIN_AVG_RATING * review_count:
        return None
    return rating_sum / review_count * math.log(1 + review_count)


def update_segment_scores(
    session: Session, removed: Iterable[PetRating], added: Iterable[PetRating]
) -> None:
    """The caller has locked the products."""
    review_counts: Counter[tuple[int, str]] = Counter()
    rating_sums: Counter[tuple[int, str]] = Counter()
    for increment, pet_ratings in [(-1, removed), (1, added)]:
        for product_id, species, breed_id, age_group, rating in pet_ratings:
            for segment_key in [build_breed_key(breed_id), build_age_group_key(species, age_group)]:
                review_counts[product_id, segment_key] += increment
                rating_sums[product_id, segment_key] += increment * rating

    key_columns = SegmentScore.product_id, SegmentScore.segment_key
    is_changed = build_key_condition(*key_columns, review_counts)
    statement = select(*key_columns, SegmentScore.review_count, SegmentScore.rating_sum)
    for row in session.execute(statement.where(is_changed)):
        review_counts[row.product_id, row.segment_key] += row.review_count
        rating_sums[row.product_id, row.segment_key] += row.rating_sum
    rows = [
        {
            "product_id": product_id,
            "segment_key": segment_key,
            "review_count": review_count,
            "rating_sum": rating_sums[product_id, segment_key],
            "score": calculate_score(review_count, rating_sums[product_id, segment_key]),
        }
        for (product_id, segment_key), review_count in review_counts.items()
        if review_count
    ]
    delete_rows(session, SegmentScore, is_changed)
    insert_rows(session, SegmentScore, rows)
