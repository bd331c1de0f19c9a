from collections import Counter
from urllib.parse import urlparse

import pytest

from sniffwell.database_setup import load_reference_data
from sniffwell.dictionary.reference_entries import (
    ReferenceEntry,
    load_dictionary_entries,
    read_reference_entries,
)
from tests.support.dictionary import build_entry_fields, create_entry, list_entries, put_entry
from tests.support.responses import get_body

REFERENCES = read_reference_entries()


def load_quince(database, **overrides):
    reference = ReferenceEntry(key="quince", **build_entry_fields(**overrides))
    with database.create_session.begin() as session:
        load_dictionary_entries(session, [reference])


def test_reference_data_has_200_foods(client, database):
    load_reference_data(database)

    assert Counter(
        (entry["verdictDog"], entry["verdictCat"]) for entry in list_entries(client)
    ) == {
        ("dangerous", "dangerous"): 87,
        ("caution", "caution"): 74,
        ("safe", "caution"): 5,
        ("safe", "safe"): 34,
    }


@pytest.mark.parametrize("field", ["key", "name", "reason"])
def test_reference_field_is_unique(field):
    assert len({getattr(reference, field) for reference in REFERENCES}) == 200


def test_summaries_have_two_to_four_words():
    assert {len(reference.summary.split()) for reference in REFERENCES} == {2, 3, 4}


def test_no_dangerous_food_has_a_safe_amount():
    first_words = {
        reference.amount_note.split()[0].strip(".,")
        for reference in REFERENCES
        if "dangerous" in (reference.verdict_dog, reference.verdict_cat)
    }

    assert first_words == {"None"}


def test_sources_are_veterinary_poison_control_university_or_journal_sites():
    source_urls = [reference.source_url for reference in REFERENCES if reference.source_url]

    assert {urlparse(url).hostname for url in source_urls} == {
        "frontiersin.org",
        "lortsmith.com",
        "news.health.ufl.edu",
        "vetmeds.org",
        "www.animalpoisonline.co.uk",
        "www.aspcapro.org",
        "www.msdvetmanual.com",
        "www.petpoisonhelpline.com",
    }


def test_second_load_changes_nothing(client, database):
    load_reference_data(database)
    expected_entries = list_entries(client)

    load_reference_data(database)

    assert list_entries(client) == expected_entries


def test_changed_reference_updates_unedited_entry(client, database):
    load_quince(database)
    [entry] = list_entries(client)

    load_quince(database, name="Raw quince", verdictCat="dangerous")

    assert list_entries(client) == [
        {**entry, "name": "Raw quince", "verdictCat": "dangerous", "version": 2}
    ]


@pytest.mark.parametrize("changes", [{"verdictDog": "dangerous"}, {"name": "Quince fruit"}])
def test_load_keeps_moderator_edit(moderator, database, changes):
    load_quince(database)
    edited_entry = get_body(put_entry(moderator, list_entries(moderator)[0], **changes))

    load_quince(database, summary="Revised summary")

    assert list_entries(moderator) == [edited_entry]


def test_load_keeps_moderator_entry_with_the_same_name(moderator, database):
    created_entry = create_entry(moderator, name="quince", summary="Added by staff")

    load_quince(database)

    assert list_entries(moderator) == [created_entry]
