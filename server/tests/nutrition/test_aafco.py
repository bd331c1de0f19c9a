from decimal import Decimal

import pytest

from sniffwell.core.species import Species
from sniffwell.nutrition.aafco import (
    LifeStage,
    calculate_displayed_dry_matter_percent,
    select_profiles,
)
from sniffwell.nutrition.analysis import Nutrient, calculate_dry_matter_percent
from tests.nutrition.support import build_analysis

[DOG_ADULT] = select_profiles([Species.DOG], LifeStage.ADULT)
[CAT_ADULT] = select_profiles([Species.CAT], LifeStage.ADULT)


@pytest.mark.parametrize(
    ("species", "life_stage", "expected_minimums"),
    [
        (Species.DOG, LifeStage.ADULT, ["18", "5.5", "0.5", "0.4"]),
        (Species.DOG, LifeStage.GROWTH, ["22.5", "8.5", "1.2", "1.0"]),
        (Species.CAT, LifeStage.ADULT, ["26", "9", "0.6", "0.5"]),
        (Species.CAT, LifeStage.GROWTH, ["30", "9", "1.0", "0.8"]),
    ],
)
def test_profile_has_aafco_minimums(species, life_stage, expected_minimums):
    [profile] = select_profiles([species], life_stage)

    assert [str(minimum) for minimum in profile.minimums.values()] == expected_minimums


def test_all_life_stages_selects_growth_profile():
    profiles = select_profiles([Species.DOG], LifeStage.ALL)

    assert [profile.life_stage for profile in profiles] == ["growth"]


def test_missing_life_stage_selects_adult_and_growth_profiles():
    profiles = select_profiles([Species.CAT], None)

    assert [profile.life_stage for profile in profiles] == ["adult", "growth"]


@pytest.mark.parametrize(
    ("nutrient", "percents", "expected_verdict"),
    [
        (Nutrient.FAT, {"fat": 5.06, "moisture": 8}, "meets"),
        (Nutrient.FAT, {"fat": 5.05, "moisture": 8}, "below"),
        (Nutrient.PROTEIN, {"protein": 16.17, "moisture": 10}, "below"),
        (Nutrient.PROTEIN, {"protein": 0, "moisture": 10}, "below"),
        (Nutrient.PROTEIN, {"protein": 24}, "noData"),
        (Nutrient.PROTEIN, {"moisture": 10}, "noData"),
    ],
)
def test_verdict_compares_exact_dry_matter_percent(nutrient, percents, expected_verdict):
    percent = calculate_dry_matter_percent(build_analysis(**percents), nutrient)

    assert DOG_ADULT.get_verdict(nutrient, percent) == expected_verdict


@pytest.mark.parametrize(
    ("profile", "nutrient", "percent", "expected"),
    [
        (DOG_ADULT, Nutrient.CALCIUM, "2.5", False),
        (DOG_ADULT, Nutrient.CALCIUM, "2.501", True),
        (DOG_ADULT, Nutrient.PHOSPHORUS, "1.61", True),
        (CAT_ADULT, Nutrient.CALCIUM, "4", False),
    ],
)
def test_only_dog_minerals_have_a_maximum(profile, nutrient, percent, expected):
    assert profile.exceeds_maximum(nutrient, Decimal(percent)) is expected


@pytest.mark.parametrize(
    ("nutrient", "as_fed_percent", "expected_text"),
    [
        (Nutrient.PROTEIN, 24, "26.7"),
        (Nutrient.PROTEIN, 16.17, "17.97"),
        (Nutrient.PROTEIN, 16.199, "17.999"),
        (Nutrient.PROTEIN, 16.21, "18.0"),
        (Nutrient.CALCIUM, 1.2, "1.33"),
        (Nutrient.CALCIUM, 2.252, "2.502"),
    ],
)
def test_displayed_percent_never_rounds_across_a_limit(nutrient, as_fed_percent, expected_text):
    analysis = build_analysis(**{nutrient: as_fed_percent}, moisture=10)

    percent = calculate_displayed_dry_matter_percent(analysis, nutrient, [DOG_ADULT])

    assert str(percent) == expected_text
