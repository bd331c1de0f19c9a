import pytest

from tests.support.community import (
    build_post_fields,
    create_comment,
    create_post,
    get_post,
    list_comments,
    send_comment,
)
from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.members import create_member
from tests.support.notifications import list_notification_types
from tests.support.points import get_balance, list_ledger_amounts
from tests.support.reports import create_reports, send_report
from tests.support.responses import get_body, get_error


def test_two_reports_leave_content_visible(client, content):
    content.create_reports(client, report_count=2)

    assert content.is_listed(client)


def test_third_report_hides_content_and_reverses_points(client, member, content):
    content.create_reports(client)

    assert not content.is_listed(client)
    assert get_balance(member) == 0


def test_three_parallel_reports_hide_once(client, member, content):
    responses = run_in_parallel(
        lambda reporter: send_report(reporter, content.target_type, content.target),
        [create_member(client) for _ in range(3)],
    )

    assert count_status_codes(responses) == {201: 3}
    assert list_ledger_amounts(member) == [content.point_amount, -content.point_amount]
    assert list_notification_types(member) == [f"{content.target_type}Hidden"]


def test_member_reports_a_target_once(member, other_member):
    post = create_post(member)
    send_report(other_member, "post", post)

    assert get_error(send_report(other_member, "post", post)) == (409, "ALREADY_REPORTED")


def test_author_cannot_report_own_content(member):
    assert get_error(send_report(member, "post", create_post(member))) == (403, "FORBIDDEN")


def test_report_on_missing_target_is_not_found(member):
    assert get_error(send_report(member, "comment", {"id": "0"})) == (404, "NOT_FOUND")


@pytest.fixture
def hidden_post(client, member):
    post = create_post(member)
    create_reports(client, "post", post)
    return post


@pytest.mark.parametrize("path", ["/posts/{id}", "/posts/{id}/comments"])
def test_hidden_post_is_not_found_for_other_members(other_member, hidden_post, path):
    assert get_error(other_member.get(path.format(id=hidden_post["id"]))) == (404, "NOT_FOUND")


def test_moderator_reads_hidden_post(moderator, hidden_post):
    assert get_post(moderator, hidden_post)["status"] == "hidden"


def test_author_lists_hidden_post_with_reason(member, hidden_post):
    [post] = get_body(member.get("/me/posts"))["items"]

    assert post["hiddenReason"] == "pendingModeration"


def test_hidden_post_cannot_be_edited(member, hidden_post):
    response = member.put(f"/posts/{hidden_post['id']}", json=build_post_fields())

    assert get_error(response) == (409, "CONTENT_HIDDEN")


def test_hidden_post_takes_no_comment(other_member, hidden_post):
    assert get_error(send_comment(other_member, hidden_post)) == (409, "CONTENT_HIDDEN")


def test_hidden_post_takes_no_further_report(other_member, hidden_post):
    assert get_error(send_report(other_member, "post", hidden_post)) == (409, "CONTENT_HIDDEN")


def test_hidden_comment_is_listed_for_its_author_but_not_counted(client, member, other_member):
    post = create_post(other_member)
    create_reports(client, "comment", create_comment(member, post))

    [comment] = list_comments(member, post)

    assert comment["hiddenReason"] == "pendingModeration"
    assert get_post(member, post)["commentCount"] == 0


def test_hidden_comment_cannot_be_edited(client, member):
    comment = create_comment(member, create_post(member))
    create_reports(client, "comment", comment)

    response = member.put(f"/comments/{comment['id']}", json={"body": "Sorry!"})

    assert get_error(response) == (409, "CONTENT_HIDDEN")


@pytest.mark.parametrize(
    "reason", ["advertising", "abuse", "animalCruelty", "dangerousAdvice", "privacy", "other"]
)
def test_report_keeps_its_reason(member, other_member, reason):
    response = send_report(other_member, "post", create_post(member), reason=reason)

    assert get_body(response)["reason"] == reason
