"""The allergen status of a label, per allergen group."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from sniffwell.ingredients.absence_claims import remove_claims
from sniffwell.ingredients.allergen_terms import ENGLISH_PHRASES, SourceKind, Term
from sniffwell.ingredients.allergens import Allergen, AllergenResult, AllergenStatus
from sniffwell.ingredients.glossary import find_glossary_entry
from sniffwell.ingredients.ocr_errors import (
    find_misread_allergens,
    is_misspelled_word,
    list_words_with_non_letters,
)
from sniffwell.ingredients.term_matching import NEUTRAL_TERM, TermMatch, match_terms

# A label with more errors in its long words can also have one in a short word such as "egg".
MAX_MISSPELLED_WORD_COUNT = 2

# No phrase, negation or named source spans these: "(coconut, milk)" contains dairy.
# The ".com" of a web address is dropped with them, since it is not a misread "corn".
_CLAUSE_SEPARATOR_PATTERN = re.compile(r"(?i:\.com\b)|[,;:.()\[\]{}/|+•·，；、（）]|\s[-–—]\s")
# One word followed by a list in brackets, such as "Lamb 70% (heart, liver)".
_PARTS_LIST_PATTERN = re.compile(r"[\d\s%.,]*[^\W\d]+[\d\s%.,]*\([^()]*\)[\d\s%.,]*")


@dataclass(frozen=True, slots=True)
class _RawMaterialAnalysis:
    contains: frozenset[Allergen]
    may_contain: frozenset[Allergen]
    is_recognized: bool
    misread_allergens: frozenset[Allergen]
    misspelled_words: tuple[str, ...]


def check_allergens(raw_materials: Sequence[str]) -> list[AllergenResult]:
    """Return one result per Allergen, in enum order, with the first raw material that matched.

    A group without a match is NOT_LISTED only if raw_materials is readable.
    """
    contains_indexes: dict[Allergen, int] = {}
    may_contain_indexes: dict[Allergen, int] = {}
    analyses = [_analyze_raw_material(raw_material) for raw_material in raw_materials]
    is_readable = _is_readable(analyses)
    for index, analysis in enumerate(analyses):
        for allergen in analysis.contains:
            contains_indexes.setdefault(allergen, index)
        # On an unreadable label, a word such as "com" is more likely Portuguese than "corn".
        misread_allergens = analysis.misread_allergens if is_readable else ()
        for allergen in (*analysis.may_contain, *misread_allergens):
            may_contain_indexes.setdefault(allergen, index)

    def build_result(allergen: Allergen) -> AllergenResult:
        if (index := contains_indexes.get(allergen)) is not None:
            return AllergenResult(allergen, AllergenStatus.CONTAINS, raw_materials[index], index)
        if (index := may_contain_indexes.get(allergen)) is not None:
            return AllergenResult(allergen, AllergenStatus.MAY_CONTAIN, raw_materials[index], index)
        if is_readable:
            return AllergenResult(allergen, AllergenStatus.NOT_LISTED)
        return AllergenResult(allergen, AllergenStatus.UNKNOWN)

    return [build_result(allergen) for allergen in Allergen]


def _is_readable(analyses: Sequence[_RawMaterialAnalysis]) -> bool:
    recognized_count = sum(analysis.is_recognized for analysis in analyses)
    misspelled_words = {word for analysis in analyses for word in analysis.misspelled_words}
    return (
        recognized_count * 2 > len(analyses) and len(misspelled_words) <= MAX_MISSPELLED_WORD_COUNT
    )


@lru_cache(maxsize=16_384)
def _analyze_raw_material(raw_material: str) -> _RawMaterialAnalysis:
    text, ambiguous_claims = remove_claims(raw_material)
    matches, terms = _match_clauses(text)
    for claim in ambiguous_claims:
        _, claim_terms = _match_clauses(claim)
        terms += [Term(may_contain=term.contains | term.may_contain) for term in claim_terms]
    words = [word for match in matches for word in match.phrase]
    misread_allergens = map(find_misread_allergens, [*words, *list_words_with_non_letters(text)])
    return _RawMaterialAnalysis(
        contains=frozenset(allergen for term in terms for allergen in term.contains),
        may_contain=frozenset(allergen for term in terms for allergen in term.may_contain),
        is_recognized=bool(find_glossary_entry(raw_material)) or _is_mostly_english_terms(matches),
        misread_allergens=frozenset[Allergen]().union(*misread_allergens),
        misspelled_words=tuple(filter(is_misspelled_word, words)),
    )


def _match_clauses(text: str) -> tuple[list[TermMatch], list[Term]]:
    """Return all matches in text, and the terms that no negation or named source cancels."""
    parts_source = _find_parts_source(text)
    matches: list[TermMatch] = []
    terms: list[Term] = []
    for clause in _CLAUSE_SEPARATOR_PATTERN.split(text):
        clause_matches = match_terms(clause)
        matches += clause_matches
        terms += _select_effective_terms([match.term for match in clause_matches], parts_source)
    return matches, terms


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
