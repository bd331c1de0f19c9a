from tests.support.community import create_comment, create_post
from tests.support.notifications import list_notification_types
from tests.support.responses import get_body, get_error


def block_member(blocker, blocked_member):
    return blocker.put(f"/blocked-members/{blocked_member.id}")


def test_block_hides_content_from_blocker_only(member, other_member, moderator, content):
    block_member(other_member, member)

    assert not content.is_listed(other_member)
    assert content.is_listed(moderator)


def test_unblock_lists_content_again(member, other_member, content):
    block_member(other_member, member)

    other_member.delete(f"/blocked-members/{member.id}")

    assert content.is_listed(other_member)


def test_repeated_block_is_listed_once(member, other_member):
    block_member(member, other_member)
    block_member(member, other_member)

    blocked_members = get_body(member.get("/blocked-members"))["items"]

    assert [blocked_member["nickname"] for blocked_member in blocked_members] == ["Bob"]


def test_post_of_blocked_member_is_not_found(member, other_member):
    post = create_post(other_member)
    block_member(member, other_member)

    assert get_error(member.get(f"/posts/{post['id']}")) == (404, "NOT_FOUND")


def test_comment_of_blocked_member_sends_no_notification(member, other_member):
    block_member(member, other_member)

    create_comment(other_member, create_post(member))

    assert list_notification_types(member) == []


def test_member_cannot_block_self(member):
    assert get_error(block_member(member, member)) == (422, "VALIDATION_FAILED")


def test_block_of_missing_member_is_not_found(member):
    assert get_error(member.put("/blocked-members/0")) == (404, "NOT_FOUND")
