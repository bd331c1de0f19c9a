"""The types of the sample catalogue and of its data files."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import BaseModel, BeforeValidator

from dev.sample_data.drawing.assets import FontWeight
from sniffwell.nutrition.aafco import LifeStage
from sniffwell.nutrition.analysis import Analysis, Nutrient
from sniffwell.products.enums import ProductCategory, ProductSpecies

LabelPattern = Literal["medallion", "hills", "arch", "rays", "dots", "stripes"]
Pack = Literal[
    "bag", "can", "pouch", "jar", "bottle", "box", "ball", "rope", "bone", "wand", "plush"
]

SpaceSeparated = BeforeValidator(lambda cell: cell.split())


class Brand(BaseModel, frozen=True, extra="forbid"):
    name: str
    wordmark: str
    font_weight: FontWeight
    pattern: LabelPattern
    color: str
    accent_color: str
    background_color: str
    dog_emoji: str
    cat_emoji: str
    categories: Annotated[frozenset[ProductCategory], SpaceSeparated]

    def get_mascot_emoji(self, species: ProductSpecies) -> str:
        """Return an empty string when the brand has no products for `species`."""
        return self.cat_emoji if species is ProductSpecies.CAT else self.dog_emoji


class Flavor(BaseModel, frozen=True, extra="forbid"):
    """A flavor, or its equivalent: a supplement's purpose, a scent or a toy's color."""

    name: str
    main_ingredient: str
    side_ingredient: str
    main_emoji: str
    side_emoji: str
    color: str
    groups: Annotated[frozenset[str], SpaceSeparated]


class Variant(BaseModel, frozen=True, extra="forbid"):
    name: str
    """The product name, with a `{flavor}` placeholder."""
    life_stage: LifeStage | None = None
    factors: Mapping[Nutrient, float] = {}
    """Multipliers for the product type's `analysis_ranges`."""


class ProductType(BaseModel, frozen=True, extra="forbid"):
    category: ProductCategory
    species: ProductSpecies
    pack: Pack
    caption: str
    """The text at the bottom of the pack."""
    flavor_group: str
    families_per_batch: int
    """The type's weight in the catalogue."""
    raw_materials: list[str]
    """One entry per label position: alternatives separated by `|`. An empty one omits the position.

    `{main}` and `{side}` are the flavor's ingredients; `{vitamins}` and `{minerals}` are premixes.
    """
    analysis_ranges: Mapping[Nutrient, tuple[float, float]] = {}
    """The minimum and maximum percentage, as fed."""
    variants: list[Variant]


class FeaturedProduct(BaseModel, frozen=True, extra="forbid"):
    brand: str
    name: str
    product_type: str
    flavor: str
    life_stage: LifeStage | None = None
    analysis: Analysis = {}
    kcal_per_kg: Decimal | None = None
    raw_materials: list[str] | None = None
    """Overrides the product type's `raw_materials`."""


@dataclass(frozen=True)
class PackDesign:
    """All inputs of a front picture. Products with equal designs share one picture."""

    brand: Brand
    flavor: Flavor
    pack: Pack
    caption: str
    mascot_emoji: str


@dataclass(frozen=True)
class ProductFamily:
    """The variants of one product type, brand and flavor."""

    product_type: ProductType
    brand: Brand
    flavor: Flavor

    @property
    def design(self) -> PackDesign:
        return PackDesign(
            brand=self.brand,
            flavor=self.flavor,
            pack=self.product_type.pack,
            caption=self.product_type.caption,
            mascot_emoji=self.brand.get_mascot_emoji(self.product_type.species),
        )


@dataclass(frozen=True)
class SampleProduct:
    family: ProductFamily
    name: str
    barcode: str
    life_stage: LifeStage | None
    raw_materials: list[str]
    analysis: Analysis
    kcal_per_kg: Decimal | None
