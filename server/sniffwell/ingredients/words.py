"""Word splitting shared by the allergen check and the glossary."""

import re

from sniffwell.core.text import fold_text

_WORD_PATTERN = re.compile(r"[^\W\d_]+|\d+")


def split_words(text: str) -> list[str]:
    """Return the folded runs of letters and of digits: "Vitamin B12" is vitamin, b, 12."""
    return _WORD_PATTERN.findall(fold_text(text).replace("&", " and "))
