"""The editable fields of a product. The import, requests and the editor all validate with these."""

from decimal import Decimal
from typing import Annotated, Self

from pydantic import AfterValidator, Field, ValidationInfo, field_validator, model_validator

from sniffwell.core.schemas import BlankAsNone, RequestModel, UserText
from sniffwell.media.schemas import MediaUrl
from sniffwell.nutrition.aafco import LifeStage
from sniffwell.nutrition.analysis import Analysis, Nutrient, list_proximate_percents
from sniffwell.products.barcodes import parse_barcode
from sniffwell.products.enums import ProductCategory, ProductSpecies
from sniffwell.products.models import MAX_BRAND_LENGTH, MAX_NAME_LENGTH

MAX_LABEL_LENGTH = 10_000
MAX_IMAGE_COUNT = 10
# Label values are minimums and maximums, so a correct label can add up to more than 100.
MAX_PROXIMATE_SUM_PERCENT = 110
FRACTION_CHECK_MIN_NUTRIENT_COUNT = 3
PERCENT_DECIMAL_PLACES = 4


def _validate_barcode(text: str) -> str:
    barcode = parse_barcode(text)
    if barcode is None:
        raise ValueError("barcode must have 8, 12, 13 or 14 digits and a valid check digit")
    return barcode


def _check_label_length(raw_materials: list[str]) -> list[str]:
    label_length = len(",".join(raw_materials))
    if label_length > MAX_LABEL_LENGTH:
        raise ValueError(f"label_length={label_length} exceeds {MAX_LABEL_LENGTH} characters")
    return raw_materials


Barcode = Annotated[str, AfterValidator(_validate_barcode)]
SingleLineText = Annotated[UserText, AfterValidator(lambda text: " ".join(text.split()))]
RawMaterials = Annotated[
    list[Annotated[SingleLineText, Field(min_length=1)]], AfterValidator(_check_label_length)
]
# Rounding removes the binary noise of exported values such as 0.22999999999999998.
Percent = Annotated[
    float, Field(ge=0, le=100), AfterValidator(lambda value: round(value, PERCENT_DECIMAL_PLACES))
]
# From a thin broth to pure fat.
KcalPerKg = Annotated[float, Field(ge=10, le=9500)]


class AnalysisFields(RequestModel):
    """As-fed percentages. Null means that the label does not declare the nutrient."""

    protein: Percent | None = None
    fat: Percent | None = None
    fiber: Percent | None = None
    ash: Percent | None = None
    moisture: Percent | None = None
    calcium: Percent | None = None
    phosphorus: Percent | None = None

    def convert_to_decimals(self) -> Analysis:
        return {Nutrient(name): Decimal(str(value)) for name, value in self if value is not None}

    @field_validator("moisture")
    @classmethod
    def check_moisture(cls, moisture: float | None) -> float | None:
        if moisture == 100:
            raise ValueError("moisture must be below 100")
        return moisture

    @model_validator(mode="after")
    def check_plausibility(self) -> Self:
        percents = list_proximate_percents(self.convert_to_decimals())
        if sum(percents) > MAX_PROXIMATE_SUM_PERCENT:
            raise ValueError(
                f"protein, fat, fiber, ash and moisture add up to {sum(percents)}, "
                f"which exceeds {MAX_PROXIMATE_SUM_PERCENT}"
            )
        if len(percents) >= FRACTION_CHECK_MIN_NUTRIENT_COUNT and max(percents) <= 1:
            raise ValueError(
                f"values {', '.join(map(str, percents))} are all at most 1; "
                "expected percentages (24), not fractions (0.24)"
            )
        return self


class LabelFields(RequestModel):
    """What is printed on the pack."""

    barcode: Annotated[Barcode | None, BlankAsNone] = None
    name: SingleLineText = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    brand: SingleLineText = Field(default="", max_length=MAX_BRAND_LENGTH, validate_default=True)
    category: ProductCategory
    species: ProductSpecies
    life_stage: LifeStage | None = None
    raw_materials: RawMaterials = Field(default=[])
    analysis: AnalysisFields = Field(default_factory=AnalysisFields)
    kcal_per_kg: KcalPerKg | None = None

    @field_validator("brand")
    @classmethod
    def require_brand_or_barcode(cls, brand: str, info: ValidationInfo) -> str:
        if not brand and not info.data.get("barcode"):
            raise ValueError("brand is required without a valid barcode")
        return brand


class ProductFields(LabelFields):
    image_urls: list[MediaUrl] = Field(default=[], max_length=MAX_IMAGE_COUNT)


class ProductUpdate(ProductFields):
    version: int = Field(description="The version of the product that this edit started from.")
