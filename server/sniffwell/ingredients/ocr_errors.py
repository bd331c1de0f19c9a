"""Detection of the OCR errors that can hide an allergen word."""

import re
from functools import lru_cache

from sniffwell.ingredients.allergen_terms import ENGLISH_PHRASES, TERMS_BY_PHRASE
from sniffwell.ingredients.allergens import Allergen
from sniffwell.ingredients.glossary import GLOSSARY_WORDS, normalize_word
from sniffwell.ingredients.tokenization import KNOWN_WORDS
from sniffwell.ingredients.words import MISSPELLING_LENGTHS, list_deletion_variants

# Each key is misread as its value, or the reverse.
_CONFUSABLE_GLYPHS = {
    "rn": "m",
    "vv": "w",
    "!": "l",
    "0": "o",
    "1": "l",
    "5": "s",
    "9": "g",
    "c": "e",
    "f": "l",
    "i": "l",
    "q": "g",
    "t": "l",
    "v": "y",
}
_CONFUSABLE_GLYPH_PATTERN = re.compile("|".join(_CONFUSABLE_GLYPHS))
_WHOLE_WORD_PATTERN = re.compile(r"\w+(?:!\w+)*")
_MIN_MISREAD_WORD_LENGTH = 3

_NORMALIZED_KNOWN_WORDS = frozenset(map(normalize_word, KNOWN_WORDS))
_GLOSSARY_WORD_VARIANTS = frozenset(
    variant
    for word in GLOSSARY_WORDS
    if len(word) in MISSPELLING_LENGTHS
    for variant in list_deletion_variants(word)
)


@lru_cache(maxsize=32_768)
def is_misspelled_word(word: str) -> bool:
    """Return whether word is unknown and one edit away from a glossary word: "sultate"."""
    return (
        len(word) in MISSPELLING_LENGTHS
        and normalize_word(word) not in _NORMALIZED_KNOWN_WORDS
        and not _GLOSSARY_WORD_VARIANTS.isdisjoint(list_deletion_variants(word))
    )


def list_words_with_non_letters(text: str) -> list[str]:
    """Return words such as "s0y" and "m!lk" whole. Tokenization splits them at the non-letter."""
    words = _WHOLE_WORD_PATTERN.findall(text.lower())
    return [word for word in words if not (word.isalpha() or word.isdigit())]


@lru_cache(maxsize=32_768)
def find_misread_allergens(word: str) -> frozenset[Allergen]:
    """Return the allergens of a term that differs from word only in similar glyphs: "com"."""
    if word in KNOWN_WORDS or len(word) < _MIN_MISREAD_WORD_LENGTH:
        return frozenset()
    return frozenset(_ALLERGENS_BY_FOLDED_WORD.get(_fold_glyphs(word), ()))


def _fold_glyphs(word: str) -> str:
    return _CONFUSABLE_GLYPH_PATTERN.sub(lambda match: _CONFUSABLE_GLYPHS[match.group()], word)


def _index_allergens() -> dict[str, set[Allergen]]:
    allergens_by_folded_word: dict[str, set[Allergen]] = {}
    for phrase in ENGLISH_PHRASES:
        term = TERMS_BY_PHRASE[phrase]
        allergens = allergens_by_folded_word.setdefault(_fold_glyphs("".join(phrase)), set())
        allergens.update(term.contains, term.may_contain)
    return allergens_by_folded_word


_ALLERGENS_BY_FOLDED_WORD = _index_allergens()
