import pytest

from tests.support.dictionary import build_entry_fields, create_entry, list_entries, put_entry


def test_guest_reads_every_field(client, moderator):
    entry = create_entry(moderator)

    assert list_entries(client) == [{**build_entry_fields(), "id": entry["id"], "version": 1}]


def test_entries_are_ordered_by_name_ignoring_case_and_accents(client, moderator):
    for name in ["Fennel", "Éclair", "durian"]:
        create_entry(moderator, name=name)

    assert [entry["name"] for entry in list_entries(client)] == ["durian", "Éclair", "Fennel"]


def test_caches_must_revalidate(client):
    assert client.get("/dictionary").headers["Cache-Control"] == "no-cache"


@pytest.mark.parametrize("header_template", ["{}", "W/{}", '"other", {}'])
def test_current_etag_returns_not_modified(client, header_template):
    etag = client.get("/dictionary").headers["ETag"]

    response = client.get("/dictionary", headers={"If-None-Match": header_template.format(etag)})

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


def test_edit_invalidates_etag(client, moderator):
    entry = create_entry(moderator)
    etag = client.get("/dictionary").headers["ETag"]
    put_entry(moderator, entry, verdictCat="dangerous")

    response = client.get("/dictionary", headers={"If-None-Match": etag})

    assert response.json()["items"][0]["verdictCat"] == "dangerous"
