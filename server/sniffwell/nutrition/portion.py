"""A pet's daily energy requirement, and whether a food can supply it as the whole diet."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum

from sniffwell.core.species import ADULT_AGE_MONTHS, Species
from sniffwell.nutrition.aafco import LifeStage, NutrientVerdict, select_profiles
from sniffwell.nutrition.analysis import (
    Analysis,
    Nutrient,
    calculate_dry_matter_percent,
    round_half_up,
)
from sniffwell.nutrition.energy import calculate_kcal_per_kg

RESTING_KCAL_PER_METABOLIC_KG = 70
METABOLIC_WEIGHT_EXPONENT = Decimal("0.75")
EARLY_GROWTH_END_MONTHS = 4


class NoPortionReason(StrEnum):
    NOT_FOOD = "notFood"
    SPECIES_MISMATCH = "speciesMismatch"
    LIFE_STAGE_MISMATCH = "lifeStageMismatch"
    LIFE_STAGE_NOT_STATED = "lifeStageNotStated"
    BELOW_MINIMUM = "belowMinimum"
    MISSING_ANALYSIS = "missingAnalysis"
    MISSING_WEIGHT = "missingWeight"


@dataclass(frozen=True)
class PetTraits:
    species: Species
    age_in_months: int
    weight_kg: Decimal | None
    neutered: bool

    @property
    def life_stage(self) -> LifeStage:
        return LifeStage.GROWTH if self.age_in_months < ADULT_AGE_MONTHS else LifeStage.ADULT


@dataclass(frozen=True)
class FoodLabel:
    target_species: Sequence[Species]
    life_stage: LifeStage | None
    analysis: Analysis
    kcal_per_kg: Decimal | None


@dataclass(frozen=True)
class Portion:
    kcal_per_day: int
    grams_per_day: int


def calculate_portion(food: FoodLabel, pet: PetTraits) -> Portion | NoPortionReason:
    if reason := _check_target(food, pet) or _check_minimums(food, pet):
        return reason
    kcal_per_kg = calculate_kcal_per_kg(food.analysis, food.kcal_per_kg)
    if kcal_per_kg is None:
        return NoPortionReason.MISSING_ANALYSIS
    if pet.weight_kg is None:
        return NoPortionReason.MISSING_WEIGHT
    resting_kcal = RESTING_KCAL_PER_METABOLIC_KG * pet.weight_kg**METABOLIC_WEIGHT_EXPONENT
    kcal_per_day = resting_kcal * _get_energy_factor(pet)
    return Portion(
        kcal_per_day=int(round_half_up(kcal_per_day)),
        grams_per_day=int(round_half_up(kcal_per_day * 1000 / kcal_per_kg)),
    )


def _check_target(food: FoodLabel, pet: PetTraits) -> NoPortionReason | None:
    if pet.species not in food.target_species:
        return NoPortionReason.SPECIES_MISMATCH
    if food.life_stage is None:
        # An adult diet can harm a growing animal, so growth needs an explicit label claim.
        return NoPortionReason.LIFE_STAGE_NOT_STATED if pet.life_stage is LifeStage.GROWTH else None
    if food.life_stage not in (pet.life_stage, LifeStage.ALL):
        return NoPortionReason.LIFE_STAGE_MISMATCH
    return None


def _check_minimums(food: FoodLabel, pet: PetTraits) -> NoPortionReason | None:
    [profile] = select_profiles([pet.species], food.life_stage or pet.life_stage)
    verdicts = {
        profile.get_verdict(nutrient, calculate_dry_matter_percent(food.analysis, nutrient))
        for nutrient in (Nutrient.PROTEIN, Nutrient.FAT)
    }
    if NutrientVerdict.BELOW in verdicts:
        return NoPortionReason.BELOW_MINIMUM
    if NutrientVerdict.NO_DATA in verdicts:
        return NoPortionReason.MISSING_ANALYSIS
    return None


def _get_energy_factor(pet: PetTraits) -> Decimal:
    if pet.species is Species.CAT:
        if pet.life_stage is LifeStage.GROWTH:
            return Decimal("2.5")
        return Decimal("1.2") if pet.neutered else Decimal("1.4")
    if pet.age_in_months < EARLY_GROWTH_END_MONTHS:
        return Decimal("3.0")
    if pet.life_stage is LifeStage.GROWTH:
        return Decimal("2.0")
    return Decimal("1.6") if pet.neutered else Decimal("1.8")
