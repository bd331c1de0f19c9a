from typing import NamedTuple

from sniffwell.products.models import Product
from sniffwell.recommendations.scores import PetRating
from sniffwell.reviews.models import Review


class Contribution(NamedTuple):
    """The values of a review that count in its product's aggregates. An edit leaves it as it is."""

    review_id: int
    product: Product
    pet_rating: PetRating
    body: str


def read_contribution(review: Review) -> Contribution:
    pet_rating = PetRating(
        review.product_id, review.species, review.breed_id, review.age_group, review.rating
    )
    return Contribution(review.id, review.product, pet_rating, review.body)
