"""Species, age groups and weights, shared by pets, products and reviews."""

from datetime import date
from enum import StrEnum
from typing import Annotated

from pydantic import Field

ADULT_AGE_MONTHS = 12
SENIOR_AGE_MONTHS = 7 * 12

WeightKg = Annotated[float, Field(ge=0.1, le=150)]


class Species(StrEnum):
    DOG = "dog"
    CAT = "cat"


class AgeGroup(StrEnum):
    YOUNG = "young"
    ADULT = "adult"
    SENIOR = "senior"


def calculate_age_in_months(birth_date: date, today: date) -> int:
    """Return the number of completed months between birth_date and today."""
    month_count = (today.year - birth_date.year) * 12 + today.month - birth_date.month
    return month_count - 1 if today.day < birth_date.day else month_count


def calculate_age_group(birth_date: date, today: date) -> AgeGroup:
    age_in_months = calculate_age_in_months(birth_date, today)
    if age_in_months < ADULT_AGE_MONTHS:
        return AgeGroup.YOUNG
    if age_in_months < SENIOR_AGE_MONTHS:
        return AgeGroup.ADULT
    return AgeGroup.SENIOR
