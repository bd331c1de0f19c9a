"""Text normalisation. Columns use a binary collation, so all folding happens here."""

import re
import unicodedata

_APOSTROPHE_PATTERN = re.compile("['’‘ʼ`´]")
_ACCENT_PATTERN = re.compile("[\u0300-\u036f]")
# Letters that Unicode does not decompose into a base letter and an accent.
_LETTER_REPLACEMENTS = str.maketrans({"œ": "oe", "æ": "ae", "ø": "o", "ł": "l", "đ": "d", "ı": "i"})


def normalize_text(text: str) -> str:
    """Return text trimmed and in NFC: the form that is stored and whose length is limited."""
    return unicodedata.normalize("NFC", text.strip())


def fold_text(text: str) -> str:
    """Return text without case, accents or apostrophes, for search and comparison."""
    decomposed_text = unicodedata.normalize("NFKD", _APOSTROPHE_PATTERN.sub("", text)).casefold()
    unaccented_text = _ACCENT_PATTERN.sub("", decomposed_text).translate(_LETTER_REPLACEMENTS)
    # NFC recomposes the Hangul syllables that NFKD split into jamo.
    return unicodedata.normalize("NFC", unaccented_text)
