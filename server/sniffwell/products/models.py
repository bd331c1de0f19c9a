from datetime import datetime
from decimal import Decimal

from pydantic import JsonValue
from sqlalchemy import JSON, BigInteger, Double, ForeignKey, Index, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sniffwell.core.models import Base, PrimaryKey
from sniffwell.nutrition.aafco import LifeStage
from sniffwell.nutrition.analysis import Analysis, FoodForm, Nutrient
from sniffwell.products.barcodes import GTIN_LENGTH
from sniffwell.products.enums import ProductCategory, ProductSource, ProductSpecies
from sniffwell.products.names import format_full_name

MAX_NAME_LENGTH = 200
MAX_BRAND_LENGTH = 100


class Product(Base):
    """Write it only through products.service, which keeps the search index informed."""

    __tablename__ = "products"

    id: Mapped[PrimaryKey]
    barcode: Mapped[str | None] = mapped_column(String(GTIN_LENGTH), unique=True)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    brand: Mapped[str] = mapped_column(String(MAX_BRAND_LENGTH))
    category: Mapped[ProductCategory]
    species: Mapped[ProductSpecies]
    life_stage: Mapped[LifeStage | None]
    raw_materials: Mapped[list[str]]
    # Decimal strings by nutrient, because a JSON number is a binary float.
    as_fed_percents: Mapped[dict[str, str]] = mapped_column(JSON)
    kcal_per_kg: Mapped[float | None] = mapped_column(Double)
    image_urls: Mapped[list[str]]

    # The origin, count and time of edits to the fields above. Reviews change none of these.
    source: Mapped[ProductSource]
    version: Mapped[int]
    updated_at: Mapped[datetime]

    # Derived from the edited fields.
    search_text: Mapped[str] = mapped_column(Text)
    name_hash: Mapped[str] = mapped_column(String(64), index=True)
    food_form: Mapped[FoodForm | None]
    # The allergens that the product contains or may contain, in full and as " beef fish ".
    allergens: Mapped[list[dict[str, JsonValue]]] = mapped_column(JSON)
    allergen_names: Mapped[str] = mapped_column(String(255))
    has_unknown_allergens: Mapped[bool]
    # The barcode, else name_hash, at creation. An import finds a corrected product by it.
    original_key: Mapped[str] = mapped_column(String(64), index=True)

    # Derived from the visible reviews. rating_counts has the counts of ratings 1 to 5.
    rating_counts: Mapped[list[int]] = mapped_column(JSON, default=lambda: [0, 0, 0, 0, 0])
    review_count: Mapped[int] = mapped_column(default=0)
    avg_rating: Mapped[float] = mapped_column(Double, default=0)
    rating_score: Mapped[float] = mapped_column(Double, default=0)
    keywords: Mapped[list[dict[str, JsonValue]]] = mapped_column(JSON, default=list)

    # The CatalogueRevision.number of the last transaction that changed this row.
    revision_number: Mapped[int] = mapped_column(BigInteger, default=0, index=True)

    @property
    def analysis(self) -> Analysis:
        return {Nutrient(name): Decimal(percent) for name, percent in self.as_fed_percents.items()}

    @property
    def full_name(self) -> str:
        return format_full_name(self.brand, self.name)


class CatalogueRevision(Base):
    """One row that counts the committed transactions that changed products."""

    __tablename__ = "catalogue_revision"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # Random, so that a running server notices a database that was emptied and filled again.
    epoch: Mapped[str] = mapped_column(String(32))
    number: Mapped[int] = mapped_column(BigInteger)


class SavedProduct(Base):
    __tablename__ = "saved_products"
    __table_args__ = (UniqueConstraint("user_id", "product_id"), Index(None, "user_id", "id"))

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    product_id: Mapped[int] = mapped_column(ForeignKey("products.id"), index=True)

    product: Mapped[Product] = relationship()
