"""Builds the nutrition parts of a product's responses from the pure nutrition functions."""

from collections.abc import Callable
from datetime import date
from decimal import Decimal

from sniffwell.core.species import calculate_age_in_months
from sniffwell.nutrition.aafco import (
    NutrientProfile,
    calculate_displayed_dry_matter_percent,
    select_profiles,
)
from sniffwell.nutrition.analysis import (
    Analysis,
    Nutrient,
    calculate_dry_matter_percent,
    convert_to_dry_matter,
    round_half_up,
)
from sniffwell.nutrition.energy import (
    calculate_grams_per_100_kcal,
    calculate_kcal_per_kg,
    estimate_ash_percent,
    estimate_carbohydrate_percent,
)
from sniffwell.nutrition.portion import FoodLabel, NoPortionReason, PetTraits, calculate_portion
from sniffwell.products.enums import ProductCategory
from sniffwell.products.models import Product
from sniffwell.products.schemas import (
    AafcoProfile,
    CarbohydrateEstimate,
    Composition,
    DailyPortion,
    Energy,
    NutrientRow,
    NutrientValues,
    PortionParameters,
    ProductNutrition,
)


def build_nutrient_values(get_value: Callable[[Nutrient], Decimal | None]) -> NutrientValues:
    return NutrientValues.model_validate({nutrient: get_value(nutrient) for nutrient in Nutrient})


def build_aafco_profiles(product: Product) -> list[AafcoProfile]:
    analysis = product.analysis
    profiles = _select_product_profiles(product)

    def build_row(profile: NutrientProfile, nutrient: Nutrient) -> NutrientRow:
        exact_percent = calculate_dry_matter_percent(analysis, nutrient)
        return NutrientRow(
            nutrient=nutrient,
            dry_matter_percent=calculate_displayed_dry_matter_percent(analysis, nutrient, profiles),
            minimum_percent=profile.minimums[nutrient],
            maximum_percent=profile.maximums.get(nutrient),
            verdict=profile.get_verdict(nutrient, exact_percent),
            exceeds_maximum=profile.exceeds_maximum(nutrient, exact_percent),
        )

    return [
        AafcoProfile(
            species=profile.species,
            life_stage=profile.life_stage,
            nutrient_rows=[build_row(profile, nutrient) for nutrient in profile.minimums],
        )
        for profile in profiles
    ]


def build_nutrition(product: Product) -> ProductNutrition | None:
    if not product.category.is_edible:
        return None
    analysis = product.analysis
    profiles = _select_product_profiles(product)
    kcal_per_kg = calculate_kcal_per_kg(analysis, _convert_to_decimal(product.kcal_per_kg))
    return ProductNutrition(
        dry_matter_percents=build_nutrient_values(
            lambda nutrient: calculate_displayed_dry_matter_percent(analysis, nutrient, profiles)
        ),
        grams_per_100_kcal=build_nutrient_values(
            lambda nutrient: calculate_grams_per_100_kcal(analysis.get(nutrient), kcal_per_kg)
        ),
        carbohydrate=_build_carbohydrate(analysis, kcal_per_kg),
        energy=_build_energy(product, kcal_per_kg),
        composition=_build_composition(analysis),
    )


def build_daily_portion(product: Product, pet: PortionParameters, today: date) -> DailyPortion:
    food = FoodLabel(
        target_species=product.species.pet_species,
        life_stage=product.life_stage,
        analysis=product.analysis,
        kcal_per_kg=_convert_to_decimal(product.kcal_per_kg),
    )
    traits = PetTraits(
        species=pet.species,
        age_in_months=calculate_age_in_months(pet.birth_date, today),
        weight_kg=_convert_to_decimal(pet.weight_kg),
        neutered=pet.neutered,
    )
    is_food = product.category is ProductCategory.FOOD
    result = calculate_portion(food, traits) if is_food else NoPortionReason.NOT_FOOD
    if isinstance(result, NoPortionReason):
        return DailyPortion(grams_per_day=None, kcal_per_day=None, reason=result)
    return DailyPortion(
        grams_per_day=result.grams_per_day, kcal_per_day=result.kcal_per_day, reason=None
    )


def _select_product_profiles(product: Product) -> list[NutrientProfile]:
    if product.category is not ProductCategory.FOOD:
        return []
    return select_profiles(product.species.pet_species, product.life_stage)


def _build_energy(product: Product, kcal_per_kg: Decimal | None) -> Energy | None:
    if kcal_per_kg is None:
        return None
    return Energy(kcal_per_kg=round_half_up(kcal_per_kg), is_estimated=product.kcal_per_kg is None)


def _build_carbohydrate(
    analysis: Analysis, kcal_per_kg: Decimal | None
) -> CarbohydrateEstimate | None:
    as_fed_percent = estimate_carbohydrate_percent(analysis)
    if as_fed_percent is None:
        return None
    return CarbohydrateEstimate(
        as_fed_percent=round_half_up(as_fed_percent, 1),
        dry_matter_percent=_round_as_dry_matter(as_fed_percent, analysis),
        grams_per_100_kcal=calculate_grams_per_100_kcal(as_fed_percent, kcal_per_kg),
    )


def _build_composition(analysis: Analysis) -> Composition | None:
    carbohydrate_percent = estimate_carbohydrate_percent(analysis)
    if carbohydrate_percent is None:
        return None
    return Composition(
        protein=_round_as_dry_matter(analysis[Nutrient.PROTEIN], analysis),
        fat=_round_as_dry_matter(analysis[Nutrient.FAT], analysis),
        carbohydrate=_round_as_dry_matter(carbohydrate_percent, analysis),
        fiber=_round_as_dry_matter(analysis[Nutrient.FIBER], analysis),
        ash=_round_as_dry_matter(estimate_ash_percent(analysis), analysis),
        is_ash_assumed=Nutrient.ASH not in analysis,
    )


def _round_as_dry_matter(as_fed_percent: Decimal, analysis: Analysis) -> Decimal:
    return round_half_up(convert_to_dry_matter(as_fed_percent, analysis[Nutrient.MOISTURE]), 1)


def _convert_to_decimal(value: float | None) -> Decimal | None:
    return None if value is None else Decimal(str(value))
