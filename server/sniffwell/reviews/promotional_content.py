"""Detects links and email addresses. Members report every other kind of advertising."""

import re
import unicodedata

_CONTACT_PATTERN = re.compile(
    r"""
    https?://
    | \bwww\.\w
    | \w@[\w-]+\.[a-z]{2}
    | \w\.(com|net|org|io|biz|xyz|co\.uk|kr)\b
    # These domains need a path, because they are also words that can follow a missing space.
    | \w\.(app|be|ca|co|de|ee|eu|fr|gg|info|jp|link|ly|me|nl|shop|site|store|to|us)/\w
    """,
    re.VERBOSE | re.IGNORECASE | re.ASCII,
)


def contains_link_or_email(text: str) -> bool:
    # NFKC turns full-width letters and dots into ASCII.
    return _CONTACT_PATTERN.search(unicodedata.normalize("NFKC", text)) is not None
