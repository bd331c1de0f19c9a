"""Parsers for single cells. Each raises ValueError for a value that it would have to guess."""

import html
import re
from collections.abc import Mapping
from decimal import Decimal
from enum import StrEnum
from typing import TypeVar

from openpyxl.utils import escape

from sniffwell.core.text import fold_text
from sniffwell.ingredients.label_splitting import split_label
from sniffwell.nutrition.aafco import LifeStage
from sniffwell.products.enums import ProductCategory, ProductSpecies

Choice = TypeVar("Choice", bound=StrEnum)

_BLANK_MARKERS = {
    "",
    "-",
    "--",
    "–",
    "—",
    "n/a",
    "#n/a",
    "na",
    "n.a.",
    "nan",
    "none",
    "null",
    r"\n",
}

_SPREADSHEET_ERROR_PATTERN = re.compile(r"#(DIV/0!|NAME\?|NULL!|NUM!|REF!|VALUE!)")
# Web shops export "&amp;". html.unescape alone would also convert the "&reg" of "lean&regular".
_HTML_ENTITY_PATTERN = re.compile(r"&#?\w+;")

_BOUND = r"\(?(?:min|max)(?:imum)?\.?\)?:?"
_PERCENT_PATTERN = re.compile(
    rf"(?:{_BOUND}|not (?:less|more) than|[<>]=?|[≤≥])? ?"
    r"(?P<number>(?:[0-9]+|[0-9]*[.,][0-9]+)(?:e[-+]?[0-9]{1,2})?)"
    rf" ?%? ?(?:{_BOUND})?"
)
# No food has under 10 kcal/kg, so a separator between one digit and three groups thousands.
_ENERGY_PATTERN = re.compile(
    r"(?P<integer>[1-9][., ][0-9]{3}|[0-9]+)(?:[.,](?P<fraction>[0-9]+))?(?: ?kcal ?/ ?kg)?"
)

_CATEGORY_PATTERNS = {
    ProductCategory.FOOD: r"((dry|wet|pet) )?foods?",
    ProductCategory.SNACK: r"snacks?|treats?",
    ProductCategory.SUPPLEMENT: r"supplements?",
    ProductCategory.GROOMING: r"grooming",
    ProductCategory.TOY: r"toys?",
    ProductCategory.OTHER: r"others?",
}
_SPECIES_PATTERNS = {
    ProductSpecies.DOG: r"dogs?|canine",
    ProductSpecies.CAT: r"cats?|feline",
    ProductSpecies.BOTH: r"both|dogs? (and )?cats?|cats? (and )?dogs?",
}
_LIFE_STAGE_PATTERNS = {
    LifeStage.GROWTH: r"growth|puppy|puppies|kittens?|junior",
    # AAFCO has no senior profile: senior foods are formulated for adult maintenance.
    LifeStage.ADULT: r"adults?|(adult )?maintenance|seniors?|mature",
    LifeStage.ALL: r"all( (life ?)?stages| ages)?",
}


def is_blank(text: str) -> bool:
    return text.lower() in _BLANK_MARKERS


def parse_text(text: str) -> str:
    if _SPREADSHEET_ERROR_PATTERN.fullmatch(text):
        raise ValueError(f"{text!r} is a spreadsheet error")
    # Excel stores a carriage return as "_x000D_", which also survives a conversion to CSV.
    unescaped_text = escape.unescape(text)
    return _HTML_ENTITY_PATTERN.sub(lambda entity: html.unescape(entity.group()), unescaped_text)


def parse_label(text: str) -> list[str]:
    return split_label(parse_text(text))


def parse_percent(text: str) -> Decimal:
    """Parse a label value such as "8% min", "(max) 1,5 %", "<1.0% max" or ".80"."""
    match = _PERCENT_PATTERN.fullmatch(" ".join(fold_text(text).split()))
    if match is None:
        raise ValueError(f"{text!r} is not a percentage")
    return Decimal(match["number"].replace(",", "."))


def parse_kcal_per_kg(text: str) -> Decimal:
    match = _ENERGY_PATTERN.fullmatch(" ".join(fold_text(text).split()))
    if match is None:
        raise ValueError(f"{text!r} is not a number of kcal/kg")
    integer_digits = re.sub(r"[., ]", "", match["integer"])
    return Decimal(f"{integer_digits}.{match['fraction'] or 0}")


def parse_category(text: str) -> ProductCategory:
    return _parse_choice(text, _CATEGORY_PATTERNS)


def parse_species(text: str) -> ProductSpecies:
    return _parse_choice(text, _SPECIES_PATTERNS)


def parse_life_stage(text: str) -> LifeStage:
    return _parse_choice(text, _LIFE_STAGE_PATTERNS)


def _parse_choice(text: str, patterns: Mapping[Choice, str]) -> Choice:
    words = re.sub(r"[\W_]+", " ", fold_text(text)).strip()
    for choice, pattern in patterns.items():
        if re.fullmatch(pattern, words):
            return choice
    raise ValueError(f"{text!r} is not one of {', '.join(patterns)}")
