"""The foods that every installation starts with, which are reference data."""

from pathlib import Path

from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from sniffwell.core.database import select_for_update
from sniffwell.dictionary.models import DictionaryEntry
from sniffwell.dictionary.schemas import DictionaryEntryFields, Key
from sniffwell.dictionary.service import apply_fields, build_name_key

REFERENCE_ENTRIES_PATH = Path(__file__).with_name("reference_entries.json")


class ReferenceEntry(DictionaryEntryFields):
    key: Key


def read_reference_entries() -> list[ReferenceEntry]:
    return TypeAdapter(list[ReferenceEntry]).validate_json(REFERENCE_ENTRIES_PATH.read_bytes())


def load_dictionary_entries(session: Session, references: list[ReferenceEntry]) -> None:
    """Insert new references and apply changed ones. A moderator's work is never overwritten."""
    # The locks keep a moderator from saving between this read and the update.
    entries = session.scalars(select_for_update(DictionaryEntry).order_by(DictionaryEntry.id)).all()
    entries_by_reference_key = {entry.reference_key: entry for entry in entries}
    moderator_name_keys = {entry.name_key for entry in entries if entry.edited_by_moderator}

    for reference in references:
        if build_name_key(reference.name) in moderator_name_keys:
            continue
        entry = entries_by_reference_key.get(reference.key)
        if entry is None:
            entry = DictionaryEntry(reference_key=reference.key, version=0)
            apply_fields(entry, reference)
            session.add(entry)
        elif not entry.edited_by_moderator and _has_changed(entry, reference):
            apply_fields(entry, reference)


def _has_changed(entry: DictionaryEntry, reference: ReferenceEntry) -> bool:
    return DictionaryEntryFields.read_fields(entry) != DictionaryEntryFields.read_fields(reference)
