import pytest
from sqlalchemy import select

from sniffwell.community import search
from sniffwell.community.models import PostTerm
from tests.support.community import build_post_fields, create_post, list_post_titles


@pytest.mark.parametrize("max_selective_match_count", [0, 2000], ids=["scan", "index"])
@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("PATE", ["Luna’s pâté"]),
        ("lunas", ["Luna’s pâté"]),
        ("itch", ["Itchy paws", "Luna’s pâté"]),
        ("salmon itch", ["Luna’s pâté"]),
        ("사료", ["Itchy paws"]),
        ("paws salmon", []),
        ("%", []),
        ("_", []),
    ],
)
def test_every_query_word_starts_a_word_of_the_post(
    client, member, monkeypatch, max_selective_match_count, query, expected_titles
):
    monkeypatch.setattr(search, "MAX_SELECTIVE_MATCH_COUNT", max_selective_match_count)
    create_post(member, title="Luna’s pâté", body="Salmon stopped the itching.")
    create_post(member, title="Itchy paws", body="사료를 바꿨어요")
    create_post(member, title="Kitchen switch")

    assert list_post_titles(client, query=query) == expected_titles


def test_search_reflects_edit(client, member):
    post = create_post(member, title="Harness")

    member.put(f"/posts/{post['id']}", json=build_post_fields(title="Collar"))

    assert list_post_titles(client, query="harness") == []
    assert list_post_titles(client, query="collar") == ["Collar"]


def test_word_longer_than_max_term_length_is_found(client, member):
    create_post(member, title="Hyperadrenocorticism")

    assert list_post_titles(client, query="hyperadrenocorticism") == ["Hyperadrenocorticism"]


def test_delete_post_removes_its_terms(member, session):
    member.delete(f"/posts/{create_post(member)['id']}")

    assert session.scalars(select(PostTerm)).all() == []
