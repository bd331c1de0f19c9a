from datetime import date, datetime

from pydantic import ConfigDict, Field

from sniffwell.core.schemas import Id, RequestModel, ResponseModel, UserText
from sniffwell.core.species import Species, WeightKg
from sniffwell.ingredients.allergens import Allergen, AllergenStatus
from sniffwell.nutrition.aafco import LifeStage, NutrientVerdict
from sniffwell.nutrition.analysis import FoodForm, Nutrient
from sniffwell.nutrition.portion import NoPortionReason
from sniffwell.products.enums import ProductCategory, ProductSort, ProductSource, ProductSpecies

MAX_QUERY_LENGTH = 100
MAX_PAGE = 100_000


class ProductSearch(RequestModel):
    model_config = ConfigDict(extra="ignore")

    query: UserText = Field(default="", max_length=MAX_QUERY_LENGTH)
    category: ProductCategory | None = None
    species: ProductSpecies | None = None
    life_stage: LifeStage | None = None
    excluded_allergens: list[Allergen] = Field(default=[], max_length=len(Allergen))
    sort: ProductSort = ProductSort.MOST_REVIEWED
    page: int = Field(default=1, ge=1, le=MAX_PAGE)


class PortionParameters(RequestModel):
    species: Species
    birth_date: date
    weight_kg: WeightKg | None = None
    neutered: bool = False


class _CatalogueModel(ResponseModel):
    """Enum fields hold their string values, so compare them with == and not with is."""

    # Serializing an enum member calls into Python, and a catalogue page holds hundreds of them.
    model_config = ConfigDict(use_enum_values=True)


class ProductAllergen(_CatalogueModel):
    allergen: Allergen
    status: AllergenStatus
    raw_material: str | None
    raw_material_index: int | None


class ProductSummary(_CatalogueModel):
    id: Id
    name: str
    brand: str
    category: ProductCategory
    species: ProductSpecies
    life_stage: LifeStage | None
    food_form: FoodForm | None
    image_urls: list[str]
    avg_rating: float = Field(description="0 without reviews.")
    review_count: int
    allergens: list[ProductAllergen] = Field(description="Only contains and mayContain results.")
    has_unknown_allergens: bool = Field(description="The label is missing or unreadable.")


class ProductPage(ResponseModel):
    items: list[ProductSummary]
    next_page: int | None
    total_count: int | None = Field(description="Null after page 1.")


class NutrientValues(ResponseModel):
    protein: float | None
    fat: float | None
    fiber: float | None
    ash: float | None
    moisture: float | None
    calcium: float | None
    phosphorus: float | None


class NutrientRow(ResponseModel):
    nutrient: Nutrient
    dry_matter_percent: float | None = Field(description="Already rounded; show every digit.")
    minimum_percent: float
    maximum_percent: float | None
    verdict: NutrientVerdict
    exceeds_maximum: bool


class AafcoProfile(ResponseModel):
    species: Species
    life_stage: LifeStage
    nutrient_rows: list[NutrientRow]


class CarbohydrateEstimate(ResponseModel):
    as_fed_percent: float
    dry_matter_percent: float
    grams_per_100_kcal: float | None


class Energy(ResponseModel):
    kcal_per_kg: float
    is_estimated: bool


class Composition(ResponseModel):
    """Percent of dry matter. The sum can exceed 100, because label values are bounds."""

    protein: float
    fat: float
    carbohydrate: float
    fiber: float
    ash: float
    is_ash_assumed: bool


class ProductNutrition(ResponseModel):
    dry_matter_percents: NutrientValues
    grams_per_100_kcal: NutrientValues
    carbohydrate: CarbohydrateEstimate | None
    energy: Energy | None
    composition: Composition | None


class RawMaterialExplanation(ResponseModel):
    name: str
    role: str
    explanation: str


class RatingCount(ResponseModel):
    rating: int
    count: int


class ProductKeyword(ResponseModel):
    word: str
    count: int


class ProductDetail(ProductSummary):
    allergens: list[ProductAllergen] = Field(description="One result per allergen.")
    barcode: str | None
    raw_materials: list[str]
    glossary_entries: list[RawMaterialExplanation | None] = Field(
        description="Parallel to rawMaterials; null where the glossary has no entry."
    )
    analysis: NutrientValues = Field(description="As-fed percentages from the label.")
    kcal_per_kg: float | None = Field(description="From the label; see also nutrition.energy.")
    nutrition: ProductNutrition | None = Field(description="Null unless the product is edible.")
    aafco_profiles: list[AafcoProfile] = Field(description="Empty unless category is food.")
    rating_distribution: list[RatingCount] = Field(description="Ratings 5 to 1.")
    keywords: list[ProductKeyword]
    source: ProductSource
    version: int
    updated_at: datetime


class DailyPortion(ResponseModel):
    """Either both amounts or reason is set."""

    grams_per_day: int | None
    kcal_per_day: int | None
    reason: NoPortionReason | None


class SavedProductStatus(ResponseModel):
    saved: bool
