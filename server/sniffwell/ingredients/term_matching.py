"""Matching of the words of one clause against the allergen terms."""

from dataclasses import dataclass
from functools import lru_cache

from sniffwell.ingredients.allergen_terms import (
    ENGLISH_PHRASES,
    TERMS_BY_PHRASE,
    TERMS_BY_STEM,
    Phrase,
    Term,
)
from sniffwell.ingredients.tokenization import KNOWN_WORDS, tokenize_clause
from sniffwell.ingredients.words import MISSPELLING_LENGTHS, list_deletion_variants

NEUTRAL_TERM = Term()

_MAX_PHRASE_LENGTH = max(len(phrase) for phrase in TERMS_BY_PHRASE)


@dataclass(frozen=True, slots=True)
class TermMatch:
    phrase: Phrase
    term: Term

    @property
    def is_number(self) -> bool:
        return self.phrase[0].isdigit()


def match_terms(clause: str) -> list[TermMatch]:
    """Return consecutive matches that cover every word of clause, longest phrase first."""
    tokens = tokenize_clause(clause)
    matches = []
    index = 0
    while index < len(tokens):
        match = _match_longest_prefix(tokens[index : index + _MAX_PHRASE_LENGTH])
        matches.append(match)
        index += len(match.phrase)
    return matches


def _match_longest_prefix(tokens: Phrase) -> TermMatch:
    for length in range(len(tokens), 0, -1):
        if term := TERMS_BY_PHRASE.get(tokens[:length]):
            return TermMatch(tokens[:length], term)
    return TermMatch(tokens[:1], _match_misspelling(tokens[0]))


@lru_cache(maxsize=32_768)
def _match_misspelling(word: str) -> Term:
    """Return a may_contain term if word resembles an English stem, such as "chiken"."""
    if word in KNOWN_WORDS or len(word) not in MISSPELLING_LENGTHS:
        return NEUTRAL_TERM
    for variant in list_deletion_variants(word):
        if term := _TERMS_BY_DELETION_VARIANT.get(variant):
            return Term(may_contain=term.contains | term.may_contain)
    return NEUTRAL_TERM


_TERMS_BY_DELETION_VARIANT = {
    variant: term
    for stem, term in TERMS_BY_STEM.items()
    if len(stem) in MISSPELLING_LENGTHS and (stem,) in ENGLISH_PHRASES
    for variant in list_deletion_variants(stem)
}
