from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.core.pagination import PAGE_SIZE
from sniffwell.core.species import Species, calculate_age_group
from sniffwell.ingredients.allergens import Allergen
from sniffwell.pets.models import Pet
from sniffwell.products.enums import ProductCategory, ProductSort, ProductSpecies
from sniffwell.products.models import Product
from sniffwell.products.responses import build_product_summary
from sniffwell.products.schemas import ProductSearch
from sniffwell.products.search.service import search_products
from sniffwell.products.service import build_allergen_exclusion
from sniffwell.recommendations.models import SegmentScore
from sniffwell.recommendations.schemas import RecommendationList, RecommendedProduct, Segment
from sniffwell.recommendations.scores import build_age_group_key, build_breed_key


def list_pet_recommendations(
    session: Session,
    clock: Clock,
    pet: Pet,
    segments: Sequence[Segment],
    category: ProductCategory | None,
) -> RecommendationList:
    """Return the ranking of the first of segments that has one, else the top products."""
    age_group = calculate_age_group(pet.birth_date, clock.get_today())
    segment_keys = {
        Segment.BREED: build_breed_key(pet.breed_id),
        Segment.AGE_GROUP: build_age_group_key(pet.species, age_group),
    }
    for segment in segments:
        if items := _rank_products(session, pet, segment_keys[segment], category):
            return RecommendationList(items=items, segment=segment)
    return list_top_products(session, pet.species, category, pet.avoided_allergens)


def list_top_products(
    session: Session,
    species: Species,
    category: ProductCategory | None,
    avoided_allergens: Sequence[str] = (),
) -> RecommendationList:
    search = ProductSearch(
        species=species,
        category=category,
        excluded_allergens=avoided_allergens,
        sort=ProductSort.TOP_RATED,
    )
    items = [
        RecommendedProduct(**dict(product), segment_rating=None)
        for product in search_products(session, search).items
    ]
    return RecommendationList(items=items, segment=None)


def _rank_products(
    session: Session, pet: Pet, segment_key: str, category: ProductCategory | None
) -> list[RecommendedProduct]:
    statement = (
        select(SegmentScore, Product)
        # With a category filter, MySQL would scan products instead of reading the score index.
        .prefix_with("STRAIGHT_JOIN", dialect="mysql")
        .join(Product)
        .where(
            SegmentScore.segment_key == segment_key,
            SegmentScore.score.is_not(None),
            # A moderator may have corrected the species since the reviews were written.
            Product.species.in_([ProductSpecies(pet.species), ProductSpecies.BOTH]),
            build_allergen_exclusion(map(Allergen, pet.avoided_allergens)),
        )
        .order_by(SegmentScore.score.desc(), SegmentScore.product_id.desc())
        .limit(PAGE_SIZE)
    )
    if category is not None:
        statement = statement.where(Product.category == category)
    return [
        RecommendedProduct(**dict(build_product_summary(product)), segment_rating=segment_score)
        for segment_score, product in session.execute(statement)
    ]
