"""Tokenization for allergen matching, with repair of compounds and OCR spacing errors."""

from functools import lru_cache

from sniffwell.ingredients.allergen_terms import (
    ENGLISH_PHRASES,
    TERMS_BY_PHRASE,
    TERMS_BY_STEM,
    split_at_stems,
)
from sniffwell.ingredients.glossary import GLOSSARY_WORDS
from sniffwell.ingredients.words import split_words

_MIN_SEGMENT_LENGTH = 3
_MAX_RUN_ON_LENGTH = 40
_ENGLISH_WORDS = GLOSSARY_WORDS.union((f"{word}s" for word in GLOSSARY_WORDS), *ENGLISH_PHRASES)
_JOINABLE_WORDS = _ENGLISH_WORDS.union(TERMS_BY_STEM)
KNOWN_WORDS = _ENGLISH_WORDS.union(*TERMS_BY_PHRASE)


def tokenize_clause(clause: str) -> tuple[str, ...]:
    """Return the words of clause, with "chi cken" joined and "brownrice" split."""
    words = _join_fragments(split_words(clause))
    return tuple(token for word in words for token in _split_compound(word))


def _join_fragments(words: list[str]) -> list[str]:
    joined_words: list[str] = []
    for word in words:
        if joined_words and _are_fragments(joined_words[-1], word):
            joined_words[-1] += word
        else:
            joined_words.append(word)
    return joined_words


def _are_fragments(first_word: str, second_word: str) -> bool:
    # Joining must not remove a term: "50 g oats" does not name goats.
    return (
        first_word + second_word in _JOINABLE_WORDS
        and (first_word,) not in TERMS_BY_PHRASE
        and (second_word,) not in TERMS_BY_PHRASE
    )


@lru_cache(maxsize=32_768)
def _split_compound(word: str) -> tuple[str, ...]:
    return tuple(
        token for segment in split_at_stems(word) for token in _split_run_on(segment) or (segment,)
    )


@lru_cache(maxsize=4_096)
def _split_run_on(word: str) -> tuple[str, ...]:
    """Return the known words whose concatenation is word, or an empty tuple."""
    if word in KNOWN_WORDS:
        return (word,)
    if len(word) > _MAX_RUN_ON_LENGTH:
        return ()
    for index in range(len(word) - _MIN_SEGMENT_LENGTH, _MIN_SEGMENT_LENGTH - 1, -1):
        if word[:index] in _ENGLISH_WORDS and (remainder := _split_run_on(word[index:])):
            return (word[:index], *remainder)
    return ()
