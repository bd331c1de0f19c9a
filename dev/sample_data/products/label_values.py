"""Random but plausible label contents: raw materials, analysis, energy and barcode."""

from collections.abc import Sequence
from decimal import Decimal
from random import Random

from dev.sample_data.products.definitions import Flavor, ProductType, Variant
from sniffwell.nutrition.analysis import MINERALS, Analysis, Nutrient, round_half_up
from sniffwell.nutrition.energy import calculate_kcal_per_kg
from sniffwell.products.barcodes import calculate_check_digit

VITAMIN_PREMIX = (
    "vitamins (vitamin E supplement, niacin supplement, thiamine mononitrate, "
    "vitamin A supplement, riboflavin supplement, vitamin B12 supplement, "
    "vitamin D3 supplement, folic acid)"
)
MINERAL_PREMIX = (
    "minerals (zinc proteinate, iron proteinate, copper proteinate, manganese proteinate, "
    "sodium selenite, calcium iodate)"
)
OMISSION_PROBABILITIES = {
    Nutrient.ASH: 0.25,
    Nutrient.MOISTURE: 0.04,
    Nutrient.CALCIUM: 0.15,
    Nutrient.PHOSPHORUS: 0.2,
}
DECLARED_ENERGY_PROBABILITY = 0.6
# GS1 reserves prefixes 200 to 299 for restricted circulation, so no retail product has one.
BARCODE_PREFIX = "200"


def generate_raw_materials(templates: Sequence[str], flavor: Flavor, random: Random) -> list[str]:
    """Expand `templates`, whose format is described on `ProductType.raw_materials`."""
    names = (
        random.choice(template.split("|")).format(
            main=flavor.main_ingredient,
            side=flavor.side_ingredient,
            vitamins=VITAMIN_PREMIX,
            minerals=MINERAL_PREMIX,
        )
        for template in templates
    )
    return [name[0].upper() + name[1:] for name in dict.fromkeys(names) if name]


def _round_label_percent(nutrient: Nutrient, percent: float) -> Decimal:
    if nutrient in MINERALS:
        return round_half_up(Decimal(percent), 2 if percent < 1 else 1)
    return round_half_up(Decimal(percent), 1 if percent < 10 else 0)


def generate_analysis(product_type: ProductType, variant: Variant, random: Random) -> Analysis:
    analysis = {}
    for nutrient, (minimum, maximum) in product_type.analysis_ranges.items():
        if random.random() >= OMISSION_PROBABILITIES.get(nutrient, 0):
            percent = random.uniform(minimum, maximum) * variant.factors.get(nutrient, 1)
            analysis[nutrient] = _round_label_percent(nutrient, percent)
    return analysis


def generate_kcal_per_kg(analysis: Analysis, random: Random) -> Decimal | None:
    estimate = calculate_kcal_per_kg(analysis, declared_kcal_per_kg=None)
    if estimate is None or random.random() >= DECLARED_ENERGY_PROBABILITY:
        return None
    # Label protein and fat are minimums, so the declared energy exceeds the estimate.
    return round_half_up(estimate * Decimal(random.uniform(1.01, 1.06)))


def build_barcode(product_index: int) -> str:
    """Return a valid EAN-13 that is unique to `product_index`."""
    digits = f"{BARCODE_PREFIX}{product_index + 1:09d}"
    return digits + calculate_check_digit(digits)
