"""Estimates of the values that labels usually omit: ash, carbohydrate and energy."""

from decimal import Decimal

from sniffwell.nutrition.analysis import Analysis, Nutrient, round_half_up

ASSUMED_ASH_FRACTION_OF_DRY_MATTER = Decimal("0.08")

# Modified Atwater factors.
PROTEIN_KCAL_PER_GRAM = Decimal("3.5")
FAT_KCAL_PER_GRAM = Decimal("8.5")
CARBOHYDRATE_KCAL_PER_GRAM = Decimal("3.5")

GRAMS_PER_KG_PER_PERCENT = 10

_CARBOHYDRATE_INPUTS = {Nutrient.PROTEIN, Nutrient.FAT, Nutrient.FIBER, Nutrient.MOISTURE}


def estimate_ash_percent(analysis: Analysis) -> Decimal:
    """Return the declared ash, else the assumed ash, as fed. analysis must declare moisture."""
    assumed_percent = (100 - analysis[Nutrient.MOISTURE]) * ASSUMED_ASH_FRACTION_OF_DRY_MATTER
    return analysis.get(Nutrient.ASH, assumed_percent)


def estimate_carbohydrate_percent(analysis: Analysis) -> Decimal | None:
    """Return the as-fed remainder, or None without protein, fat, fiber and moisture."""
    if not analysis.keys() >= _CARBOHYDRATE_INPUTS:
        return None
    declared_percent = sum(analysis[nutrient] for nutrient in _CARBOHYDRATE_INPUTS)
    return max(Decimal(0), 100 - declared_percent - estimate_ash_percent(analysis))


def calculate_kcal_per_kg(
    analysis: Analysis, declared_kcal_per_kg: Decimal | None
) -> Decimal | None:
    """Return declared_kcal_per_kg, else a positive as-fed estimate, else None."""
    if declared_kcal_per_kg is not None:
        return declared_kcal_per_kg
    carbohydrate_percent = estimate_carbohydrate_percent(analysis)
    if carbohydrate_percent is None:
        return None
    kcal_per_kg = GRAMS_PER_KG_PER_PERCENT * (
        PROTEIN_KCAL_PER_GRAM * analysis[Nutrient.PROTEIN]
        + FAT_KCAL_PER_GRAM * analysis[Nutrient.FAT]
        + CARBOHYDRATE_KCAL_PER_GRAM * carbohydrate_percent
    )
    return kcal_per_kg if kcal_per_kg > 0 else None


def calculate_grams_per_100_kcal(
    as_fed_percent: Decimal | None, kcal_per_kg: Decimal | None
) -> Decimal | None:
    if as_fed_percent is None or kcal_per_kg is None:
        return None
    return round_half_up(as_fed_percent * GRAMS_PER_KG_PER_PERCENT * 100 / kcal_per_kg, 2)
