from decimal import Decimal

import pytest

from sniffwell.nutrition.analysis import classify_food_form
from sniffwell.nutrition.energy import (
    calculate_grams_per_100_kcal,
    calculate_kcal_per_kg,
    estimate_carbohydrate_percent,
)
from tests.nutrition.support import build_analysis

DRY_FOOD = build_analysis(protein=24, fat=14, fiber=4, ash=7, moisture=10)


def test_carbohydrate_is_the_remainder():
    assert estimate_carbohydrate_percent(DRY_FOOD) == 41


def test_missing_ash_is_assumed_to_be_8_percent_of_dry_matter():
    analysis = build_analysis(protein=24, fat=14, fiber=4, moisture=10)

    assert estimate_carbohydrate_percent(analysis) == Decimal("40.8")


def test_carbohydrate_is_never_negative():
    analysis = build_analysis(protein=14, fat=6, fiber=1, ash=3, moisture=82)

    assert estimate_carbohydrate_percent(analysis) == 0


def test_carbohydrate_is_unknown_without_moisture():
    assert estimate_carbohydrate_percent(build_analysis(protein=24, fat=14, fiber=4)) is None


def test_energy_is_estimated_with_modified_atwater_factors():
    assert calculate_kcal_per_kg(DRY_FOOD, None) == 3465


def test_declared_energy_replaces_the_estimate():
    assert calculate_kcal_per_kg(DRY_FOOD, Decimal(3800)) == 3800


def test_energy_estimate_of_zero_is_unknown():
    analysis = build_analysis(protein=0, fat=0, fiber=1, ash=1, moisture=98)

    assert calculate_kcal_per_kg(analysis, None) is None


def test_grams_per_100_kcal_divides_by_energy():
    assert calculate_grams_per_100_kcal(Decimal(24), Decimal(4000)) == 6


@pytest.mark.parametrize(
    ("moisture_percent", "expected_form"),
    [("19.9", "dry"), ("20", "semiMoist"), ("59.9", "semiMoist"), ("60", "wet")],
)
def test_food_form_follows_moisture(moisture_percent, expected_form):
    assert classify_food_form(Decimal(moisture_percent)) == expected_form
