"""Detection of a text file's encoding."""

import re
from pathlib import Path

import charset_normalizer

from sniffwell.catalogue_import.errors import ImportFileError

# Detection cannot tell legacy code pages apart, so only the most common one is a candidate.
ASSUMED_ENCODING = "cp1252"
_CANDIDATE_ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "utf_32", ASSUMED_ENCODING]
# Text in another code page decodes as cp1252 to characters that Western labels rarely have:
# "Łosoś" in cp1250 becomes "£osoœ".
_UNEXPECTED_CHARACTER_PATTERN = re.compile(
    r"[^\x00-\x7f\xa0àáâãäçèéêëíîïñóôöúûüßœÀÁÂÄÇÈÉÊÑÓÖÜ‘’“”«»–—•…®™©°µ±×½€£]|£(?=[A-Za-z])|œ(?!u)"
)
_ADVICE = (
    "save it as XLSX or CSV UTF-8, or pass --encoding: cp1252 (Western), cp1250 (Central "
    "European), cp1251 (Cyrillic), mac_roman, cp932 (Japanese), cp949 (Korean), gbk (Chinese)"
)


def detect_encoding(path: Path) -> str:
    """Return a Unicode encoding, or ASSUMED_ENCODING if the file reads as Western text."""
    matches = charset_normalizer.from_path(path, cp_isolation=_CANDIDATE_ENCODINGS)
    if not matches:
        raise ImportFileError(f"cannot detect the encoding of {path.name}; {_ADVICE}")
    # The library can rank cp1252 first for a short file, although valid UTF-8 is conclusive.
    match = max(matches, key=lambda match: match.encoding == "utf_8")
    if match.encoding == ASSUMED_ENCODING:
        _check_western_text(str(match), path)
    return match.encoding


def _check_western_text(text: str, path: Path) -> None:
    for line_number, line in enumerate(text.splitlines(), start=1):
        if character := _UNEXPECTED_CHARACTER_PATTERN.search(line):
            excerpt = line[max(character.start() - 10, 0) : character.end() + 10]
            raise ImportFileError(
                f"cannot detect the encoding of {path.name}: line {line_number} has {excerpt!r} "
                f"when read as {ASSUMED_ENCODING}; {_ADVICE}"
            )
