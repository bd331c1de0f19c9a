"""The label terms that indicate an allergen, indexed for look-up by phrase."""

import re
from typing import Literal

from sniffwell.core.text import fold_text
from sniffwell.ingredients.allergens import Allergen
from sniffwell.ingredients.data_files import DATA_DIRECTORY, PhraseTable, read_tables
from sniffwell.ingredients.words import split_words

SourceKind = Literal["animal", "plant"]
Phrase = tuple[str, ...]


class Term(PhraseTable):
    """The meaning that a list of phrases shares."""

    contains: frozenset[Allergen] = frozenset()
    may_contain: frozenset[Allergen] = frozenset()
    # "lamb" has source="animal", which cancels the "liver" beside it (unless_source="animal").
    source: SourceKind | None = None
    unless_source: SourceKind | None = None
    function: Literal["negates_previous", "negates_next", "introduces_source"] | None = None


def split_at_stems(word: str) -> list[str]:
    """Return the stems in word and the text between them: "dontpoulet" is dont, poulet."""
    return [segment for segment in _STEM_PATTERN.split(word) if segment]


def _read_terms(file_name: str) -> list[tuple[str, Term]]:
    terms = read_tables(DATA_DIRECTORY / "allergen_terms" / file_name, Term).values()
    return [(fold_text(phrase), term) for term in terms for phrase in term.expand_phrases()]


def _compile_stem_pattern(stem_phrases: list[str]) -> re.Pattern[str]:
    """Match "*stem*" anywhere in a word and "stem*" at its start, longest stem first."""
    alternatives = [
        ("" if phrase.startswith("*") else "^") + re.escape(phrase.strip("*"))
        for phrase in sorted(stem_phrases, key=lambda phrase: -len(phrase.strip("*")))
    ]
    return re.compile(f"({'|'.join(alternatives)})")


def _index_terms(phrase_terms: list[tuple[str, Term]]) -> dict[Phrase, Term]:
    terms_by_phrase: dict[Phrase, Term] = {}
    for text, term in phrase_terms:
        phrase = tuple(segment for word in split_words(text) for segment in split_at_stems(word))
        if terms_by_phrase.setdefault(phrase, term) is not term:
            raise ValueError(f"phrase={text!r} is in two allergen term tables")
    plurals = {(*phrase[:-1], f"{phrase[-1]}s"): term for phrase, term in terms_by_phrase.items()}
    return plurals | terms_by_phrase


_ENGLISH_TERMS = [
    *_read_terms("english_named.toml"),
    *_read_terms("english_generic.toml"),
]
_ALL_TERMS = [*_ENGLISH_TERMS, *_read_terms("other_languages.toml")]
_STEM_PATTERN = _compile_stem_pattern([text for text, _ in _ALL_TERMS if text.endswith("*")])

TERMS_BY_STEM = {text.strip("*"): term for text, term in _ALL_TERMS if text.endswith("*")}
TERMS_BY_PHRASE = _index_terms(_ALL_TERMS)
ENGLISH_PHRASES = frozenset(_index_terms(_ENGLISH_TERMS))
