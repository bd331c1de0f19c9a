"""Splitting of an ingredient label into raw materials."""

import re

from sniffwell.ingredients.absence_claims import mask_claim_commas

_OPENING_BRACKETS = "([{（"
_CLOSING_BRACKETS = ")]}）"
# A comma between two digits is a decimal or thousands separator, not a delimiter.
_DELIMITER_PATTERN = re.compile(
    rf"[{re.escape(_OPENING_BRACKETS + _CLOSING_BRACKETS)};；，、،]|(?<!\d),|,(?!\d)"
)
_LINE_DELIMITER_PATTERN = re.compile(rf"[{re.escape(_OPENING_BRACKETS + _CLOSING_BRACKETS)}\n]")
_HEADING_PATTERN = re.compile(
    r"^[_*]*(?:ingr[eé]di[eë]nt(?:s|es|i|en)?|composi(?:tion|zione|ción|ção)|zusammensetzung"
    r"|zutaten|samenstelling)[_* \xa0]*[:\r\n][_*\s]*",
    re.IGNORECASE,
)
_ABBREVIATION_PATTERN = re.compile(r"[^\W\d]\..")


def split_label(text: str) -> list[str]:
    """Return the raw materials of text in label order, without its heading and final period.

    Commas and semicolons separate raw materials unless a pair of brackets encloses them. If text
    has no such separator, each line is a raw material.
    """
    text = _remove_final_period(_HEADING_PATTERN.sub("", text.strip()))
    separator_indexes = _find_separator_indexes(text, _DELIMITER_PATTERN)
    if not separator_indexes:
        separator_indexes = _find_separator_indexes(text, _LINE_DELIMITER_PATTERN)
    start_indexes = [0, *(index + 1 for index in separator_indexes)]
    end_indexes = [*separator_indexes, len(text)]
    segments = (text[start:end] for start, end in zip(start_indexes, end_indexes, strict=True))
    return [" ".join(segment.split()) for segment in segments if segment.strip()]


def remove_bracketed_text(text: str) -> str:
    """Return text without brackets and their contents. An unclosed bracket runs to the end."""
    characters = []
    depth = 0
    for character in text:
        if character in _OPENING_BRACKETS:
            depth += 1
        elif character in _CLOSING_BRACKETS:
            depth = max(depth - 1, 0)
        elif depth == 0:
            characters.append(character)
    return "".join(characters)


def _remove_final_period(text: str) -> str:
    """Keep the period if the last word is an abbreviation, such as "I.U."."""
    last_word = text.rpartition(" ")[-1]
    return text if _ABBREVIATION_PATTERN.search(last_word) else text.removesuffix(".")


def _find_separator_indexes(text: str, delimiter_pattern: re.Pattern[str]) -> list[int]:
    separator_indexes: list[int] = []
    # For each open bracket, the number of separators before it. Enclosed separators are
    # discarded only when the bracket closes, so an unclosed bracket encloses nothing.
    separator_counts: list[int] = []
    for match in delimiter_pattern.finditer(mask_claim_commas(text)):
        if match.group() in _OPENING_BRACKETS:
            separator_counts.append(len(separator_indexes))
        elif match.group() not in _CLOSING_BRACKETS:
            separator_indexes.append(match.start())
        elif separator_counts:
            del separator_indexes[separator_counts.pop() :]
    return separator_indexes
