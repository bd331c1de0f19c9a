"""Finds the keywords of a text. Words with the same stem are one keyword."""

import re
import tomllib
from collections.abc import Iterator
from functools import lru_cache
from pathlib import Path
from typing import NamedTuple

from Stemmer import Stemmer

from sniffwell.core.text import fold_text

MIN_WORD_LENGTH = 3
MAX_WORD_LENGTH = 30
STEM_CACHE_SIZE = 10_000

_WORD_PATTERN = re.compile(r"[^\W\d_]+(?:['’][^\W\d_]+)*")
_POSSESSIVE_PATTERN = re.compile("['’]s$")
_HANGUL_PATTERN = re.compile("[가-힣]+")

_TERMS = tomllib.loads(Path(__file__).with_name("keyword_terms.toml").read_text("utf-8"))
_BASE_FORMS_BY_WORD: dict[str, str] = _TERMS["english"]["base_forms"]
_EXACT_STOPWORDS = frozenset(_TERMS["english"]["exact_stopwords"].split())
_KOREAN_WHOLE_WORDS = frozenset(_TERMS["korean"]["whole_words"].split())
_KOREAN_PARTICLE_PATTERN = re.compile(f"(?<=.)({'|'.join(_TERMS['korean']['particles'].split())})$")


class _Token(NamedTuple):
    source_text: str
    # source_text in lower case, without a possessive ending or a Korean particle.
    word: str
    stem: str


@lru_cache(STEM_CACHE_SIZE)
def stem_word(word: str) -> str:
    folded_word = fold_text(word)
    # A Stemmer is not thread-safe, so each call has its own.
    stem: str = Stemmer("english").stemWord(_BASE_FORMS_BY_WORD.get(folded_word, folded_word))
    return stem


def _tokenize_text(text: str) -> Iterator[_Token]:
    for source_text in _WORD_PATTERN.findall(text):
        word = _POSSESSIVE_PATTERN.sub("", source_text.lower())
        if word not in _KOREAN_WHOLE_WORDS:
            word = _KOREAN_PARTICLE_PATTERN.sub("", word)
        yield _Token(source_text, word, stem_word(word))


def extract_stems(text: str) -> set[str]:
    return {token.stem for token in _tokenize_text(text)}


_STOPWORD_STEMS = extract_stems(" ".join(_TERMS["stopwords"].values()))


def extract_keywords(text: str) -> dict[str, str]:
    """Return each keyword's stem with the first word of text that has it."""
    words_by_stem: dict[str, str] = {}
    for token in filter(_is_keyword, _tokenize_text(text)):
        words_by_stem.setdefault(token.stem, token.word)
    return words_by_stem


def find_words_with_stem(text: str, stem: str) -> list[str]:
    """Return the distinct words of text that have stem, exactly as they are written."""
    tokens = filter(_is_keyword, _tokenize_text(text))
    return list(dict.fromkeys(token.source_text for token in tokens if token.stem == stem))


def _is_keyword(token: _Token) -> bool:
    is_contraction = not token.word.isalpha()
    if is_contraction or token.stem in _STOPWORD_STEMS or token.word in _EXACT_STOPWORDS:
        return False
    # One Hangul syllable can be a whole noun.
    min_length = 1 if _HANGUL_PATTERN.fullmatch(token.word) else MIN_WORD_LENGTH
    return min_length <= len(token.word) <= MAX_WORD_LENGTH and len(token.stem) <= MAX_WORD_LENGTH
