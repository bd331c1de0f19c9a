"""The guaranteed analysis of a label and the values that follow directly from it."""

from collections.abc import Mapping
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

SEMI_MOIST_MINIMUM_MOISTURE_PERCENT = 20
WET_MINIMUM_MOISTURE_PERCENT = 60


class Nutrient(StrEnum):
    PROTEIN = "protein"
    FAT = "fat"
    FIBER = "fiber"
    ASH = "ash"
    MOISTURE = "moisture"
    CALCIUM = "calcium"
    PHOSPHORUS = "phosphorus"


class FoodForm(StrEnum):
    DRY = "dry"
    SEMI_MOIST = "semiMoist"
    WET = "wet"


# As-fed percentages. A nutrient that the label does not declare has no key.
Analysis = Mapping[Nutrient, Decimal]

# Minerals are part of ash, so only the other nutrients add up to the whole product.
MINERALS = (Nutrient.CALCIUM, Nutrient.PHOSPHORUS)
PROXIMATE_NUTRIENTS = tuple(nutrient for nutrient in Nutrient if nutrient not in MINERALS)


def round_half_up(value: Decimal, decimal_places: int = 0) -> Decimal:
    return value.quantize(Decimal(10) ** -decimal_places, ROUND_HALF_UP)


def list_proximate_percents(analysis: Analysis) -> list[Decimal]:
    return [analysis[nutrient] for nutrient in PROXIMATE_NUTRIENTS if nutrient in analysis]


def convert_to_dry_matter(as_fed_percent: Decimal, moisture_percent: Decimal) -> Decimal:
    return as_fed_percent * 100 / (100 - moisture_percent)


def calculate_dry_matter_percent(analysis: Analysis, nutrient: Nutrient) -> Decimal | None:
    """Return None for moisture itself, and when nutrient or moisture is not declared."""
    if nutrient is Nutrient.MOISTURE or not {nutrient, Nutrient.MOISTURE} <= analysis.keys():
        return None
    return convert_to_dry_matter(analysis[nutrient], analysis[Nutrient.MOISTURE])


def classify_food_form(moisture_percent: Decimal) -> FoodForm:
    if moisture_percent < SEMI_MOIST_MINIMUM_MOISTURE_PERCENT:
        return FoodForm.DRY
    if moisture_percent < WET_MINIMUM_MOISTURE_PERCENT:
        return FoodForm.SEMI_MOIST
    return FoodForm.WET
