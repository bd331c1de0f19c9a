"""Reading, locking and writing products."""

import hashlib
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import asdict

from sqlalchemy import ColumnElement, and_, select, true
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.core.database import get_row, lock_row, lock_rows
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.core.text import fold_text
from sniffwell.ingredients.allergen_check import check_allergens
from sniffwell.ingredients.allergens import Allergen, AllergenStatus
from sniffwell.media.service import replace_attachments
from sniffwell.nutrition.analysis import Nutrient, classify_food_form
from sniffwell.products.enums import ProductCategory, ProductSource
from sniffwell.products.fields import ProductFields
from sniffwell.products.models import Product
from sniffwell.products.revisions import mark_products_changed
from sniffwell.products.schemas import ProductKeyword

RATINGS = range(1, 6)
# rating_score is a Bayesian average: it counts this many additional reviews of this rating.
PRIOR_REVIEW_COUNT = 5
PRIOR_RATING = 3.5


def get_product(session: Session, product_id: int) -> Product:
    return get_row(session, Product, product_id)


def find_product_by_barcode(session: Session, barcode: str) -> Product | None:
    return session.scalar(select(Product).where(Product.barcode == barcode))


def lock_product(session: Session, product_id: int) -> Product:
    return lock_row(session, Product, product_id)


def lock_products(session: Session, product_ids: Iterable[int]) -> dict[int, Product]:
    return lock_rows(session, Product, product_ids)


def build_allergen_exclusion(allergens: Iterable[Allergen]) -> ColumnElement[bool]:
    """Build a condition that leaves out products that contain or may contain any of allergens."""
    return and_(true(), *(~Product.allergen_names.contains(f" {name} ") for name in allergens))


def build_product_fields(product: Product) -> ProductFields:
    return ProductFields.model_validate(product, from_attributes=True)


def hash_product_name(brand: str, name: str) -> str:
    return hashlib.sha256(fold_text(f"{brand}\n{name}").encode()).hexdigest()


def create_product(
    session: Session, clock: Clock, fields: ProductFields, source: ProductSource
) -> Product:
    """Create one product. Its images must be uploads that the catalogue owns."""
    [product] = create_products(session, clock, [fields], source)
    replace_attachments(session, None, [], fields.image_urls)
    return product


def create_products(
    session: Session, clock: Clock, batch: Iterable[ProductFields], source: ProductSource
) -> list[Product]:
    """Create products in the order of batch, without counting references to their images."""
    products = []
    for fields in batch:
        product = Product(source=source, version=1, updated_at=clock.get_now())
        _apply_fields(product, fields)
        product.original_key = product.barcode or product.name_hash
        products.append(product)
    _write_products(session, products)
    return products


def update_product(
    session: Session, clock: Clock, product: Product, fields: ProductFields, source: ProductSource
) -> None:
    """Replace the locked product's fields. Added images must be uploads that the catalogue owns."""
    previous_image_urls = product.image_urls
    _apply_fields(product, fields)
    product.source = source
    product.version += 1
    product.updated_at = clock.get_now()
    _write_products(session, [product])
    replace_attachments(session, None, previous_image_urls, fields.image_urls)


def store_review_summary(
    session: Session,
    product: Product,
    counts_by_rating: Mapping[int, int],
    keywords: Sequence[ProductKeyword],
) -> None:
    """Store the aggregates of the locked product's visible reviews."""
    review_count = sum(counts_by_rating.values())
    rating_sum = sum(rating * count for rating, count in counts_by_rating.items())
    prior_rating_sum = PRIOR_REVIEW_COUNT * PRIOR_RATING
    product.rating_counts = [counts_by_rating.get(rating, 0) for rating in RATINGS]
    product.review_count = review_count
    product.keywords = [keyword.model_dump() for keyword in keywords]
    if review_count:
        product.avg_rating = round(rating_sum / review_count, 2)
        product.rating_score = (rating_sum + prior_rating_sum) / (review_count + PRIOR_REVIEW_COUNT)
    else:
        product.avg_rating = product.rating_score = 0
    mark_products_changed(session, [product.id])


def refresh_allergens(session: Session, product_ids: Iterable[int]) -> None:
    """Check the stored labels again, after a change to the allergen terms."""
    products = list(lock_products(session, product_ids).values())
    for product in products:
        _derive_allergens(product)
    _write_products(session, products)


def _apply_fields(product: Product, fields: ProductFields) -> None:
    analysis = fields.analysis.convert_to_decimals()
    has_food_form = fields.category is ProductCategory.FOOD and Nutrient.MOISTURE in analysis
    product.barcode = fields.barcode
    product.name = fields.name
    product.brand = fields.brand
    product.category = fields.category
    product.species = fields.species
    product.life_stage = fields.life_stage
    product.raw_materials = fields.raw_materials
    product.as_fed_percents = {nutrient: str(percent) for nutrient, percent in analysis.items()}
    product.kcal_per_kg = fields.kcal_per_kg
    product.image_urls = fields.image_urls
    product.search_text = fold_text(product.full_name)
    product.name_hash = hash_product_name(fields.brand, fields.name)
    product.food_form = classify_food_form(analysis[Nutrient.MOISTURE]) if has_food_form else None
    _derive_allergens(product)


def _derive_allergens(product: Product) -> None:
    all_results = check_allergens(product.raw_materials)
    product.has_unknown_allergens = any(
        result.status is AllergenStatus.UNKNOWN for result in all_results
    )
    results = [
        result
        for result in all_results
        if result.status in (AllergenStatus.CONTAINS, AllergenStatus.MAY_CONTAIN)
    ]
    product.allergens = [asdict(result) for result in results]
    product.allergen_names = f" {' '.join(result.allergen for result in results)} "


def _write_products(session: Session, products: Sequence[Product]) -> None:
    session.add_all(products)
    try:
        session.flush()
    except IntegrityError as error:
        raise ApiError(
            ErrorCode.BARCODE_TAKEN, "barcode belongs to another product", field="barcode"
        ) from error
    mark_products_changed(session, [product.id for product in products])
