import pytest
from sqlalchemy import select

from sniffwell.audit_log.models import AuditEntry
from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.dictionary import (
    build_entry_fields,
    create_entry,
    list_entries,
    post_entry,
    put_entry,
)
from tests.support.members import create_moderator
from tests.support.responses import get_body, get_error

LESS_STRICT_CHANGES = [("dangerous", "caution"), ("dangerous", "safe"), ("caution", "safe")]


def test_member_cannot_create_entry(member):
    assert get_error(post_entry(member)) == (403, "FORBIDDEN")


def test_member_cannot_edit_entry(member, moderator):
    assert get_error(put_entry(member, create_entry(moderator))) == (403, "FORBIDDEN")


def test_repeated_create_returns_first_entry(moderator):
    options = {"json": build_entry_fields(), "headers": {"Idempotency-Key": "first"}}
    entry = get_body(moderator.post("/moderator/dictionary", **options))

    assert get_body(moderator.post("/moderator/dictionary", **options)) == entry


def test_aliases_are_trimmed_and_deduplicated(moderator):
    entry = create_entry(moderator, aliases=[" membrillo ", "membrillo", "모과"])

    assert entry["aliases"] == ["membrillo", "모과"]


def test_blank_source_url_is_null(moderator):
    assert create_entry(moderator, sourceUrl=" ")["sourceUrl"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "q" * 61),
        ("name", "Quince, raw"),
        ("aliases", ["quince/pear"]),
        ("aliases", [f"quince {index}" for index in range(51)]),
        ("verdictCat", "unknown"),
        ("summary", "q" * 31),
        ("reason", ""),
        ("amountNote", ""),
        ("symptoms", ""),
        ("sourceUrl", "tel:5550100"),
        ("illustration", "Pear.webp"),
    ],
)
def test_invalid_field_is_refused(moderator, field, value):
    response = post_entry(moderator, **{field: value})

    assert get_error(response) == (422, "VALIDATION_FAILED")
    assert response.json()["fieldErrors"][0]["field"].startswith(field)


def test_create_with_taken_name_is_refused(moderator):
    create_entry(moderator, name="Crème brûlée")

    assert get_error(post_entry(moderator, name="creme  BRULEE")) == (409, "FOOD_NAME_TAKEN")


def test_rename_to_taken_name_is_refused(moderator):
    create_entry(moderator, name="Fennel")

    response = put_entry(moderator, create_entry(moderator), name="Fennel")

    assert get_error(response) == (409, "FOOD_NAME_TAKEN")


def test_edit_saves_fields_and_increments_version(moderator):
    entry = create_entry(moderator)

    put_entry(moderator, entry, summary="Cooked flesh only")

    assert list_entries(moderator) == [{**entry, "summary": "Cooked flesh only", "version": 2}]


def test_edit_of_missing_entry_is_not_found(moderator):
    entry = build_entry_fields(id="0", version=1)

    assert get_error(put_entry(moderator, entry)) == (404, "NOT_FOUND")


def test_edit_of_older_version_is_conflict(moderator):
    entry = create_entry(moderator)
    put_entry(moderator, entry, summary="First edit")

    response = put_entry(moderator, entry, summary="Second edit")

    assert get_error(response) == (409, "EDIT_CONFLICT")
    assert list_entries(moderator)[0]["summary"] == "First edit"


def test_parallel_edits_save_once(client):
    moderators = [create_moderator(client) for _ in range(4)]
    entry = create_entry(moderators[0])

    responses = run_in_parallel(lambda moderator: put_entry(moderator, entry), moderators)

    assert count_status_codes(responses) == {200: 1, 409: 3}


@pytest.mark.parametrize("field", ["verdictDog", "verdictCat"])
@pytest.mark.parametrize(("stored_verdict", "new_verdict"), LESS_STRICT_CHANGES)
def test_less_strict_verdict_requires_confirmation(moderator, field, stored_verdict, new_verdict):
    entry = create_entry(moderator, **{field: stored_verdict})

    response = put_entry(moderator, entry, **{field: new_verdict})

    assert get_error(response) == (409, "CONFIRMATION_REQUIRED")
    assert list_entries(moderator) == [entry]


def test_stricter_dog_verdict_does_not_excuse_less_strict_cat_verdict(moderator):
    entry = create_entry(moderator)

    response = put_entry(moderator, entry, verdictDog="dangerous", verdictCat="safe")

    assert get_error(response) == (409, "CONFIRMATION_REQUIRED")


def test_confirmed_less_strict_verdict_is_saved(moderator):
    entry = create_entry(moderator)

    response = put_entry(moderator, entry, verdictDog="safe", confirmLessStrict=True)

    assert get_body(response)["verdictDog"] == "safe"


def test_stricter_verdict_needs_no_confirmation(moderator):
    response = put_entry(moderator, create_entry(moderator), verdictDog="dangerous")

    assert get_body(response)["verdictDog"] == "dangerous"


def test_create_and_edit_are_audited(moderator, session):
    put_entry(moderator, create_entry(moderator), verdictCat="dangerous")

    audit_entries = session.scalars(select(AuditEntry).order_by(AuditEntry.id))

    assert [(entry.action, entry.before, entry.after) for entry in audit_entries] == [
        ("dictionaryEntryCreated", {}, build_entry_fields()),
        (
            "dictionaryEntryUpdated",
            build_entry_fields(),
            build_entry_fields(verdictCat="dangerous"),
        ),
    ]
