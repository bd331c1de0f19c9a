import pytest
from sqlalchemy import select

from sniffwell.community import comments
from sniffwell.live_updates.models import LiveUpdate
from tests.support.community import (
    create_comment,
    create_post,
    get_post,
    list_comments,
    send_comment,
)
from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.points import get_balance, list_ledger_amounts
from tests.support.reports import create_reports
from tests.support.responses import get_body, get_error


@pytest.fixture
def published_post(other_member):
    return create_post(other_member)


def test_comments_are_paged_oldest_first(client, member, published_post, monkeypatch):
    monkeypatch.setattr(comments, "COMMENT_PAGE_SIZE", 2)
    for body in "abc":
        create_comment(member, published_post, body)
    path = f"/posts/{published_post['id']}/comments"

    first_page = get_body(client.get(path))
    second_page = get_body(client.get(path, params={"cursor": first_page["nextCursor"]}))

    assert [comment["body"] for comment in first_page["items"]] == ["a", "b"]
    assert [comment["body"] for comment in second_page["items"]] == ["c"]


@pytest.mark.parametrize(
    ("body", "expected_status_code"), [(" ", 422), ("🐶" * 500, 201), ("a" * 501, 422)]
)
def test_comment_has_1_to_500_characters(member, published_post, body, expected_status_code):
    assert send_comment(member, published_post, body).status_code == expected_status_code


def test_25_comments_earn_50_points(member, published_post):
    for _ in range(25):
        create_comment(member, published_post)

    assert get_balance(member) == 50


def test_comment_past_daily_limit_publishes_and_earns_nothing(member, published_post):
    for _ in range(20):
        create_post(member)

    comment = create_comment(member, published_post)

    assert comment["pointAward"] == {"amount": 0, "isLimited": True}
    assert get_post(member, published_post)["commentCount"] == 1


def test_retry_after_lost_response_creates_one_comment(member, published_post):
    responses = [
        send_comment(member, published_post, headers={"Idempotency-Key": "a"}) for _ in range(2)
    ]

    assert get_body(responses[0]) == get_body(responses[1])
    assert len(list_comments(member, published_post)) == 1
    assert list_ledger_amounts(member) == [2]


def test_comment_notifies_post_author(member, other_member, published_post):
    create_comment(member, published_post)

    [notification] = get_body(other_member.get("/notifications"))["items"]
    assert (notification["type"], notification["subjectId"]) == (
        "postCommented",
        published_post["id"],
    )


def test_further_comment_replaces_notification_of_its_post(member, other_member):
    first_post, second_post = create_post(member, title="1"), create_post(member, title="2")
    create_comment(other_member, first_post)
    create_comment(other_member, second_post)
    member.post("/notifications/read")

    create_comment(other_member, first_post)

    items = get_body(member.get("/notifications"))["items"]
    assert [(item["subjectTitle"], item["isRead"]) for item in items] == [("1", False), ("2", True)]


def test_comment_on_own_post_sends_no_notification(other_member, published_post):
    create_comment(other_member, published_post)

    assert get_body(other_member.get("/notifications"))["items"] == []


def test_comment_publishes_live_update(member, published_post, session):
    create_comment(member, published_post)

    subject_ids = session.scalars(select(LiveUpdate.subject_id).filter_by(type="postComments"))
    assert list(subject_ids) == [int(published_post["id"])]


def test_edit_changes_comment_and_earns_nothing(member, published_post):
    member.put(f"/comments/{create_comment(member, published_post)['id']}", json={"body": "Edited"})

    assert [comment["body"] for comment in list_comments(member, published_post)] == ["Edited"]
    assert list_ledger_amounts(member) == [2]


def test_delete_comment_corrects_count_and_points(member, published_post):
    member.delete(f"/comments/{create_comment(member, published_post)['id']}")

    assert get_post(member, published_post)["commentCount"] == 0
    assert list_ledger_amounts(member) == [2, -2]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_only_author_changes_comment(member, other_member, published_post, method):
    path = f"/comments/{create_comment(member, published_post)['id']}"

    response = other_member.send_request(method, path, json={"body": "Edited"})

    assert get_error(response) == (403, "FORBIDDEN")


def test_comment_on_deleted_post_is_not_found(member, other_member, published_post):
    other_member.delete(f"/posts/{published_post['id']}")

    assert get_error(send_comment(member, published_post)) == (404, "NOT_FOUND")


def test_mutual_parallel_comments_do_not_deadlock(member, other_member, published_post):
    arguments = [(member, published_post), (other_member, create_post(member))] * 5

    responses = run_in_parallel(lambda pair: send_comment(*pair), arguments)

    assert count_status_codes(responses) == {201: 10}
    assert get_post(member, published_post)["commentCount"] == 5


@pytest.mark.parametrize(
    ("body", "expected_title"), [("So\nsweet", "So sweet"), ("a" * 61, "a" * 60 + "…")]
)
@pytest.mark.parametrize("path", ["/points/entries", "/notifications"])
def test_commenter_data_quotes_comment_instead_of_post(
    client, member, other_member, path, body, expected_title
):
    create_reports(client, "comment", create_comment(member, create_post(other_member), body))

    items = get_body(member.get(path))["items"]

    assert {item["subjectTitle"] for item in items} == {expected_title}
