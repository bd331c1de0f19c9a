"""Remarks that list what a product lacks, such as "No corn, wheat or soy".

A false match hides an allergen, so a remark must be a whole sentence, bracket or raw material.
"""

import re

# A remark on its own line often has no period before it, and splitting removes the line break.
_SENTENCE_START = r"(?:(?<=[.!])\s+|\s(?-i:(?=(?:No|Free|Contains) [a-z])))"
_BRACKET_START = r"(?<=\()"
_SUSPENDED_HYPHEN = r"(?=\w+-\s)"
_END = r"(?=[.!)]|$)"

# One noun, so that the ingredient "no salt chicken or beef broth" does not match. The group is
# atomic, because backtracking through a list of items would take exponential time.
_ITEM = (
    r"(?>(?:(?:added|animal|artificial|synthetic)\s+){0,2}[^\W\d_]+(?:-(?!\w))?"
    r"(?:\s+(?:by-?product|derivative|fat|gluten|meal|product|protein)s?){0,2})"
)
_AND = r"\s+(?:and|&)\s+"
_ITEMS = rf"{_ITEM}(?:,\s*{_ITEM}){{0,8}},?"
_OR_LIST = rf"{_ITEMS}(?:\s+n?or\s+{_ITEM}){{1,8}}"
_AND_LIST = f"{_ITEMS}{_AND}{_ITEM}"
_AND_PAIR = f"{_ITEM}{_AND}{_ITEM}"

_SUBJECT = r"(?:(?:this|it|food|product|recipe|is|contains|formulated|made|with)\s+){0,5}"
_FREE_FROM = rf"{_SUBJECT}free\s+(?:from|of):?\s+"
_NEGATION = rf"(?:{_FREE_FROM}|{_SUBJECT}(?:no|without|does\s+not\s+contain):?\s+)"


def _build_and_claim(items: str) -> str:
    return rf"(?:{_NEGATION}{items}|{items}[\s-]free){_END}"


_CERTAIN_CLAIM_PATTERN = re.compile(
    rf"(?:^|{_SENTENCE_START}|{_BRACKET_START})"
    rf"(?:{_NEGATION}{_OR_LIST}|{_FREE_FROM}{_AND_LIST}){_END}"
    rf"|(?:{_SENTENCE_START}|{_BRACKET_START}{_SUSPENDED_HYPHEN}){_build_and_claim(_AND_PAIR)}",
    re.IGNORECASE,
)

# These can also name an ingredient: "Rice, chicken and grain free" may be chicken without grain.
_AMBIGUOUS_CLAIM_PATTERN = re.compile(
    rf"(?:^|{_BRACKET_START}){_build_and_claim(_AND_PAIR)}"
    rf"|{_SENTENCE_START}{_build_and_claim(_AND_LIST)}",
    re.IGNORECASE,
)

# Every claim has one of these words. Few labels do, and this search is much faster.
_NEGATION_WORD_PATTERN = re.compile(r"free|without|not?[\s:]")


def mask_claim_commas(text: str) -> str:
    """Return text with a space for each comma inside a claim, so that no claim is split."""
    if _NEGATION_WORD_PATTERN.search(text.lower()):
        for pattern in (_CERTAIN_CLAIM_PATTERN, _AMBIGUOUS_CLAIM_PATTERN):
            text = pattern.sub(lambda claim: claim.group().replace(",", " "), text)
    return text


def remove_claims(text: str) -> tuple[str, list[str]]:
    """Return text without any claim, and those of the claims that are ambiguous."""
    if not _NEGATION_WORD_PATTERN.search(text.lower()):
        return text, []
    text = _CERTAIN_CLAIM_PATTERN.sub("", text)
    return _AMBIGUOUS_CLAIM_PATTERN.sub("", text), _AMBIGUOUS_CLAIM_PATTERN.findall(text)
