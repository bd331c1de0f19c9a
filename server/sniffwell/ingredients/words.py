"""Word splitting and comparison, shared by the allergen check and the glossary."""

import re

from sniffwell.core.text import fold_text

# A shorter word is one edit away from too many unrelated words.
MISSPELLING_LENGTHS = range(6, 16)

_WORD_PATTERN = re.compile(r"[^\W\d_]+|\d+")


def split_words(text: str) -> list[str]:
    """Return the folded runs of letters and of digits: "Vitamin B12" is vitamin, b, 12."""
    return _WORD_PATTERN.findall(fold_text(text).replace("&", " and "))


def list_deletion_variants(word: str) -> list[str]:
    """Two words that differ by one insertion, substitution or transposition share a variant."""
    return [word, *(word[:index] + word[index + 1 :] for index in range(len(word)))]
