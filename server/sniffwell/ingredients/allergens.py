"""The allergen groups and the result of checking a label for one."""

from dataclasses import dataclass
from enum import StrEnum


class Allergen(StrEnum):
    CHICKEN = "chicken"
    BEEF = "beef"
    DAIRY = "dairy"
    WHEAT = "wheat"
    EGG = "egg"
    SOY = "soy"
    CORN = "corn"
    FISH = "fish"
    LAMB = "lamb"
    PORK = "pork"
    RICE = "rice"
    PEA = "pea"
    OAT = "oat"
    TURKEY = "turkey"
    DUCK = "duck"
    SHELLFISH = "shellfish"
    POTATO = "potato"


class AllergenStatus(StrEnum):
    CONTAINS = "contains"
    MAY_CONTAIN = "mayContain"
    NOT_LISTED = "notListed"
    UNKNOWN = "unknown"


@dataclass(frozen=True, slots=True)
class AllergenResult:
    """raw_material and its zero-based index are set only for CONTAINS and MAY_CONTAIN."""

    allergen: Allergen
    status: AllergenStatus
    raw_material: str | None = None
    raw_material_index: int | None = None
