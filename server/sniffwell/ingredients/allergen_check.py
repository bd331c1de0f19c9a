"""The allergen status of a label, per allergen group."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from sniffwell.ingredients.allergen_terms import ENGLISH_PHRASES, SourceKind, Term
from sniffwell.ingredients.allergens import Allergen, AllergenResult, AllergenStatus
from sniffwell.ingredients.glossary import find_glossary_entry
from sniffwell.ingredients.label_splitting import ABSENCE_CLAIM_PATTERN
from sniffwell.ingredients.term_matching import NEUTRAL_TERM, TermMatch, match_terms

# No phrase, negation or named source spans these: "(coconut, milk)" contains dairy.
_CLAUSE_SEPARATOR_PATTERN = re.compile(r"[,;:.()\[\]{}/|+•·，；、（）]|\s[-–—]\s")
# One word followed by a list in brackets, such as "Lamb 70% (heart, liver)".
_PARTS_LIST_PATTERN = re.compile(r"[\d\s%.,]*[^\W\d]+[\d\s%.,]*\([^()]*\)[\d\s%.,]*")


@dataclass(frozen=True, slots=True)
class _RawMaterialAnalysis:
    contains: frozenset[Allergen]
    may_contain: frozenset[Allergen]
    is_recognized: bool


def check_allergens(raw_materials: Sequence[str]) -> list[AllergenResult]:
    """Return one result per Allergen, in enum order, with the first raw material that matched.

    A group without a match is NOT_LISTED only if more than half of raw_materials is recognized.
    """
    contains_indexes: dict[Allergen, int] = {}
    may_contain_indexes: dict[Allergen, int] = {}
    recognized_count = 0
    for index, raw_material in enumerate(raw_materials):
        analysis = _analyze_raw_material(raw_material)
        recognized_count += analysis.is_recognized
        for allergen in analysis.contains:
            contains_indexes.setdefault(allergen, index)
        for allergen in analysis.may_contain:
            may_contain_indexes.setdefault(allergen, index)

    def build_result(allergen: Allergen) -> AllergenResult:
        if (index := contains_indexes.get(allergen)) is not None:
            return AllergenResult(allergen, AllergenStatus.CONTAINS, raw_materials[index], index)
        if (index := may_contain_indexes.get(allergen)) is not None:
            return AllergenResult(allergen, AllergenStatus.MAY_CONTAIN, raw_materials[index], index)
        if recognized_count * 2 > len(raw_materials):
            return AllergenResult(allergen, AllergenStatus.NOT_LISTED)
        return AllergenResult(allergen, AllergenStatus.UNKNOWN)

    return [build_result(allergen) for allergen in Allergen]


@lru_cache(maxsize=16_384)
def _analyze_raw_material(raw_material: str) -> _RawMaterialAnalysis:
    parts_source = _find_parts_source(raw_material)
    matches: list[TermMatch] = []
    terms: list[Term] = []
    for clause in _CLAUSE_SEPARATOR_PATTERN.split(ABSENCE_CLAIM_PATTERN.sub("", raw_material)):
        clause_matches = match_terms(clause)
        matches += clause_matches
        terms += _select_effective_terms([match.term for match in clause_matches], parts_source)
    return _RawMaterialAnalysis(
        contains=frozenset(allergen for term in terms for allergen in term.contains),
        may_contain=frozenset(allergen for term in terms for allergen in term.may_contain),
        is_recognized=bool(find_glossary_entry(raw_material)) or _is_mostly_english_terms(matches),
    )


def _find_parts_source(raw_material: str) -> SourceKind | None:
    """Return the kind of source that raw_material names before a bracketed list of its parts."""
    if not _PARTS_LIST_PATTERN.fullmatch(raw_material):
        return None
    terms = [match.term for match in match_terms(raw_material) if not match.is_number]
    if terms and all(term.unless_source == terms[0].source for term in terms[1:]):
        return terms[0].source
    return None


def _select_effective_terms(terms: list[Term], parts_source: SourceKind | None) -> list[Term]:
    """Drop negated terms ("chicken-free") and generic terms with a named source ("lamb liver")."""
    effective_terms = []
    padded_terms = [NEUTRAL_TERM, *terms, NEUTRAL_TERM, NEUTRAL_TERM]
    preceding_source = parts_source
    for index in range(len(terms)):
        previous_term, term, next_term, second_next_term = padded_terms[index : index + 4]
        following_source = (
            second_next_term.source if next_term.function == "introduces_source" else None
        )
        is_negated = (
            previous_term.function == "negates_next" or next_term.function == "negates_previous"
        )
        if term.unless_source is None:
            preceding_source = None if is_negated else term.source or parts_source
        elif term.unless_source in (preceding_source, following_source):
            continue
        if not is_negated:
            effective_terms.append(term)
    return effective_terms


def _is_mostly_english_terms(matches: list[TermMatch]) -> bool:
    phrases = [match.phrase for match in matches if not (match.term.function or match.is_number)]
    english_word_count = sum(len(phrase) for phrase in phrases if phrase in ENGLISH_PHRASES)
    return english_word_count * 2 > sum(map(len, phrases))
