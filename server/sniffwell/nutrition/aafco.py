"""AAFCO nutrient profiles and the verdict per nutrient. Limits are percent of dry matter."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum

from sniffwell.core.species import Species
from sniffwell.nutrition.analysis import (
    MINERALS,
    Analysis,
    Nutrient,
    calculate_dry_matter_percent,
    round_half_up,
)


class LifeStage(StrEnum):
    GROWTH = "growth"
    ADULT = "adult"
    ALL = "all"


class NutrientVerdict(StrEnum):
    MEETS = "meets"
    BELOW = "below"
    NO_DATA = "noData"


@dataclass(frozen=True)
class NutrientProfile:
    species: Species
    life_stage: LifeStage
    minimums: Mapping[Nutrient, Decimal]
    maximums: Mapping[Nutrient, Decimal]

    def get_verdict(self, nutrient: Nutrient, percent: Decimal | None) -> NutrientVerdict:
        if percent is None or nutrient not in self.minimums:
            return NutrientVerdict.NO_DATA
        return NutrientVerdict.BELOW if percent < self.minimums[nutrient] else NutrientVerdict.MEETS

    def exceeds_maximum(self, nutrient: Nutrient, percent: Decimal | None) -> bool:
        if percent is None or nutrient not in self.maximums:
            return False
        return percent > self.maximums[nutrient]


def _build_limits(**percents: str) -> dict[Nutrient, Decimal]:
    return {Nutrient(name): Decimal(percent) for name, percent in percents.items()}


_DOG_MAXIMUMS = _build_limits(calcium="2.5", phosphorus="1.6")
_PROFILES = (
    NutrientProfile(
        Species.DOG,
        LifeStage.ADULT,
        minimums=_build_limits(protein="18", fat="5.5", calcium="0.5", phosphorus="0.4"),
        maximums=_DOG_MAXIMUMS,
    ),
    NutrientProfile(
        Species.DOG,
        LifeStage.GROWTH,
        minimums=_build_limits(protein="22.5", fat="8.5", calcium="1.2", phosphorus="1.0"),
        maximums=_DOG_MAXIMUMS,
    ),
    NutrientProfile(
        Species.CAT,
        LifeStage.ADULT,
        minimums=_build_limits(protein="26", fat="9", calcium="0.6", phosphorus="0.5"),
        maximums={},
    ),
    NutrientProfile(
        Species.CAT,
        LifeStage.GROWTH,
        minimums=_build_limits(protein="30", fat="9", calcium="1.0", phosphorus="0.8"),
        maximums={},
    ),
)
_PROFILE_STAGES_BY_LABEL_STAGE = {
    LifeStage.ADULT: {LifeStage.ADULT},
    LifeStage.GROWTH: {LifeStage.GROWTH},
    LifeStage.ALL: {LifeStage.GROWTH},
    None: {LifeStage.ADULT, LifeStage.GROWTH},
}


def select_profiles(
    target_species: Sequence[Species], life_stage: LifeStage | None
) -> list[NutrientProfile]:
    return [
        profile
        for profile in _PROFILES
        if profile.species in target_species
        and profile.life_stage in _PROFILE_STAGES_BY_LABEL_STAGE[life_stage]
    ]


def calculate_displayed_dry_matter_percent(
    analysis: Analysis, nutrient: Nutrient, profiles: Sequence[NutrientProfile]
) -> Decimal | None:
    """Round to 1 decimal place (minerals: 2), or to more if rounding would cross a limit.

    17.967 against a minimum of 18 gives 17.97, because 18.0 would contradict the verdict.
    """
    exact_percent = calculate_dry_matter_percent(analysis, nutrient)
    if exact_percent is None:
        return None

    def compare_with_limits(percent: Decimal) -> list[tuple[NutrientVerdict, bool]]:
        return [
            (profile.get_verdict(nutrient, percent), profile.exceeds_maximum(nutrient, percent))
            for profile in profiles
        ]

    exact_comparison = compare_with_limits(exact_percent)
    decimal_places = 2 if nutrient in MINERALS else 1
    while compare_with_limits(round_half_up(exact_percent, decimal_places)) != exact_comparison:
        decimal_places += 1
    return round_half_up(exact_percent, decimal_places)
