"""Look-up of the role and explanation of a raw material."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache

from sniffwell.ingredients.data_files import DATA_DIRECTORY, PhraseTable, read_tables
from sniffwell.ingredients.label_splitting import remove_bracketed_text
from sniffwell.ingredients.words import split_words


@dataclass(frozen=True, slots=True)
class GlossaryEntry:
    name: str
    role: str
    explanation: str


class _GlossaryTable(PhraseTable):
    role: str
    explanation: str


_MAX_NAME_LENGTH = 200
_HEADING_PATTERN = re.compile(
    r"^\W*(?:(?:\w+ )?(?:ingredients?|composition|additives|vitamins|minerals|elements)"
    r"(?: per kg|/kg)?\s*:\s*)+(?=\w)",
    re.IGNORECASE,
)
# The last raw material of a label is often followed by other sentences. "Vit." ends none.
_TRAILING_SENTENCES_PATTERN = re.compile(r"(?<=[a-z]{4})\s*\.\s.*", re.IGNORECASE | re.DOTALL)
_QUANTITY_PATTERN = re.compile(
    r"\d[\d.,]*\s*(?:%|(?:mg|mcg|[µμ]g|g|i\.?u|cfu)\b)\.?(?:\s*/\s*kg)?", re.IGNORECASE
)
_PURPOSE_PATTERN = re.compile(
    r"(?<=\w)\s+(?:(?:naturally )?(?:preserved|stabili[sz]ed) with|(?:an? )?source of"
    r"|(?:added )?(?:for|to preserve) (?:colou?r|freshness)|(?:used )?as a preservative)\b.*",
    re.IGNORECASE | re.DOTALL,
)
_AMERICAN_SPELLINGS = {
    "sulph": "sulf",
    "fibre": "fiber",
    "flavour": "flavor",
    "colour": "color",
    "lysed": "lyzed",
    "ised": "ized",
}
_BRITISH_SPELLING_PATTERN = re.compile("|".join(_AMERICAN_SPELLINGS))
_PLURAL_SUFFIX_PATTERN = re.compile(r"(?<=to|go|ch|sh)es$|(?<=\w[^s])s$")


@lru_cache(maxsize=16_384)
def find_glossary_entry(raw_material: str) -> GlossaryEntry | None:
    """Return the entry for the whole name of raw_material, or None.

    A part of a name never matches, since "chicken fat" is not explained by "Chicken".
    """
    name = _TRAILING_SENTENCES_PATTERN.sub("", remove_bracketed_text(raw_material))
    if len(name) > _MAX_NAME_LENGTH:
        return None
    for pattern in (_HEADING_PATTERN, _QUANTITY_PATTERN, _PURPOSE_PATTERN):
        name = pattern.sub(" ", name)
    words = split_words(name)
    base_words = _DESCRIPTOR_PATTERN.sub("", " ".join(words)).split()
    # The full name has priority: "dehydrated chicken" is a meal, not fresh chicken.
    return _ENTRIES_BY_KEY.get(_build_key(words)) or _ENTRIES_BY_KEY.get(_build_key(base_words))


def _build_key(words: Iterable[str]) -> str:
    # No separator, so that "flax seed" and "flaxseed" have the same key.
    return "".join(normalize_word(word) for word in words)


def normalize_word(word: str) -> str:
    """Return word in the singular and in American spelling."""
    word = _BRITISH_SPELLING_PATTERN.sub(lambda match: _AMERICAN_SPELLINGS[match.group()], word)
    if word.endswith("ies"):
        return word.removesuffix("ies") + "y"
    return _PLURAL_SUFFIX_PATTERN.sub("", word)


def _read_phrase_entries() -> list[tuple[list[str], GlossaryEntry]]:
    phrase_entries = []
    for path in sorted((DATA_DIRECTORY / "glossary").glob("*.toml")):
        for name, table in read_tables(path, _GlossaryTable).items():
            entry = GlossaryEntry(name, table.role, table.explanation)
            phrase_entries += [(split_words(phrase), entry) for phrase in table.expand_phrases()]
    return phrase_entries


def _index_entries(
    phrase_entries: Iterable[tuple[list[str], GlossaryEntry]],
) -> dict[str, GlossaryEntry]:
    entries_by_key: dict[str, GlossaryEntry] = {}
    for words, entry in phrase_entries:
        indexed_entry = entries_by_key.setdefault(_build_key(words), entry)
        if indexed_entry != entry:
            raise ValueError(f"words={words} is in both {indexed_entry.name!r} and {entry.name!r}")
    return entries_by_key


_DESCRIPTORS = frozenset(
    phrase
    for table in read_tables(DATA_DIRECTORY / "descriptors.toml", PhraseTable).values()
    for phrase in table.expand_phrases()
)
_DESCRIPTOR_PATTERN = re.compile(
    rf"^and\b|\b(?:{'|'.join(sorted(_DESCRIPTORS, key=len, reverse=True))})\b"
)
_PHRASE_ENTRIES = _read_phrase_entries()
_ENTRIES_BY_KEY = _index_entries(_PHRASE_ENTRIES)
GLOSSARY_WORDS = frozenset(" ".join(_DESCRIPTORS).split()).union(
    *(words for words, _ in _PHRASE_ENTRIES)
)
