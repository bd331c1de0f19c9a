import pytest

from tests.support.community import (
    build_post_fields,
    create_comment,
    create_post,
    get_post,
    like_post,
    list_post_titles,
)
from tests.support.concurrency import run_in_parallel
from tests.support.media import upload_image
from tests.support.members import create_member, suspend_member
from tests.support.points import get_balance, list_ledger_amounts
from tests.support.responses import get_body, get_error


def test_guest_reads_published_post(client, member):
    photo_url = upload_image(member)

    post = get_post(client, create_post(member, body="Heron! 🐦", photoUrls=[photo_url]))

    assert post["author"]["nickname"] == "Alice"
    assert (post["body"], post["photoUrls"]) == ("Heron! 🐦", [photo_url])


def test_post_earns_10_points(member):
    assert create_post(member)["pointAward"] == {"amount": 10, "isLimited": False}
    assert get_balance(member) == 10


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", " "),
        ("title", "a" * 61),
        ("body", "\n"),
        ("body", "a" * 5001),
        ("board", "news"),
        ("photoUrls", [f"/media/{index:032x}.jpg" for index in range(11)]),
    ],
)
def test_invalid_field_is_named_in_error(member, field, value):
    response = member.post("/posts", json=build_post_fields(**{field: value}))

    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


def test_lengths_count_code_points(member):
    post = create_post(member, title="🐶" * 60, body="🐱" * 5000)

    assert (len(post["title"]), len(post["body"])) == (60, 5000)


def test_photo_of_another_member_is_refused(member, other_member):
    fields = build_post_fields(photoUrls=[upload_image(other_member)])

    assert get_error(member.post("/posts", json=fields)) == (422, "UPLOAD_NOT_FOUND")


def test_suspended_member_cannot_post(member):
    suspend_member(member)

    assert get_error(member.post("/posts", json=build_post_fields())) == (403, "ACCOUNT_SUSPENDED")


def test_retry_with_same_idempotency_key_creates_one_post(member):
    for _ in range(2):
        get_body(member.post("/posts", json=build_post_fields(), headers={"Idempotency-Key": "a"}))

    assert list_post_titles(member) == ["Morning walk"]


def test_edit_changes_post_and_earns_nothing(member):
    post = create_post(member)

    member.put(f"/posts/{post['id']}", json=build_post_fields(title="Evening walk"))

    edited_post = get_post(member, post)
    assert edited_post["title"] == "Evening walk"
    assert edited_post["editedAt"] == "2026-03-04T12:00:00Z"
    assert list_ledger_amounts(member) == [10]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_only_author_changes_post(member, other_member, method):
    path = f"/posts/{create_post(member)['id']}"

    response = other_member.send_request(method, path, json=build_post_fields())

    assert get_error(response) == (403, "FORBIDDEN")


def test_delete_post_reverses_only_its_author_points(member, other_member):
    post = create_post(member)
    create_comment(other_member, post)
    like_post(other_member, post)

    member.delete(f"/posts/{post['id']}")

    assert list_post_titles(member) == []
    assert list_ledger_amounts(member) == [10, -10]
    assert list_ledger_amounts(other_member) == [2]


def test_repeated_like_counts_once(member):
    post = create_post(member)
    like_post(member, post)

    assert like_post(member, post) == {"isLiked": True, "likeCount": 1}


def test_repeated_unlike_stops_at_zero(member):
    post = create_post(member)
    like_post(member, post)
    member.delete(f"/posts/{post['id']}/like")

    response = member.delete(f"/posts/{post['id']}/like")

    assert get_body(response) == {"isLiked": False, "likeCount": 0}


def test_is_liked_depends_on_viewer(member, other_member):
    post = create_post(member)
    like_post(other_member, post)

    assert [get_post(viewer, post)["isLiked"] for viewer in (member, other_member)] == [False, True]


def test_parallel_likes_give_exact_count(client, member):
    post = create_post(member)
    members = [create_member(client) for _ in range(8)]

    run_in_parallel(lambda liking_member: like_post(liking_member, post), members)

    assert get_post(client, post)["likeCount"] == 8
