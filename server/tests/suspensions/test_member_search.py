import pytest

from tests.support.moderation import post_suspension
from tests.support.responses import get_body


def search_members(moderator, **parameters):
    return get_body(moderator.get("/moderator/members", params=parameters))["items"]


@pytest.mark.parametrize(
    ("query", "expected_nicknames"),
    [
        ("", ["Morgan", "Bob", "Alice"]),
        ("ALI", ["Alice"]),
        ("Bob@example.com", ["Bob"]),
        ("bob@example", []),
        ("%", []),
    ],
)
def test_query_matches_nickname_prefix_or_whole_email(
    member, other_member, moderator, query, expected_nicknames
):
    members = search_members(moderator, query=query)

    assert [item["nickname"] for item in members] == expected_nicknames


def test_suspended_filter_returns_reasons(member, other_member, moderator):
    post_suspension(moderator, other_member, "Spam.")

    [item] = search_members(moderator, suspendedOnly=True)

    assert (item["nickname"], item["suspension"]["reason"]) == ("Bob", "Spam.")


def test_search_leaves_out_deleted_members(member, moderator):
    member.delete("/me")

    assert [item["nickname"] for item in search_members(moderator)] == ["Morgan"]


def test_search_returns_no_email_address(member, moderator):
    [item] = search_members(moderator, query=member.email)

    assert "@" not in str(item)
