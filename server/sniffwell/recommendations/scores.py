"""Keeps a score per product and segment, so that a ranking is one index range."""

import math
from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from sniffwell.core.species import AgeGroup, Species
from sniffwell.recommendations.models import SegmentScore

MIN_REVIEW_COUNT = 2
# The formula alone would rank twenty 2-star reviews above two 5-star ones.
MIN_AVG_RATING = 3


class PetRating(NamedTuple):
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
    session: Session, product_id: int, pet_ratings: Iterable[PetRating], increment: int
) -> None:
    """Add (increment=1) or subtract (increment=-1) ratings. The caller has locked the product."""
    ratings_by_key = defaultdict(list)
    for species, breed_id, age_group, rating in pet_ratings:
        ratings_by_key[build_breed_key(breed_id)].append(rating)
        ratings_by_key[build_age_group_key(species, age_group)].append(rating)
    statement = select(SegmentScore).where(
        SegmentScore.product_id == product_id, SegmentScore.segment_key.in_(ratings_by_key)
    )
    rows_by_key = {row.segment_key: row for row in session.scalars(statement)}
    for key, ratings in ratings_by_key.items():
        row = rows_by_key.get(key) or SegmentScore(
            product_id=product_id, segment_key=key, review_count=0, rating_sum=0
        )
        row.review_count += increment * len(ratings)
        row.rating_sum += increment * sum(ratings)
        row.score = calculate_score(row.review_count, row.rating_sum)
        if row.review_count:
            session.add(row)
        else:
            session.delete(row)
