import pytest

from sniffwell.community import feeds
from tests.support.community import create_comment, create_post, like_post, list_post_titles
from tests.support.responses import get_body, get_error


def create_numbered_posts(member, post_count):
    return [create_post(member, title=str(index)) for index in range(post_count)]


def get_next_cursor(client, sort):
    return get_body(client.get("/posts", params={"sort": sort}))["nextCursor"]


def test_latest_lists_newest_first(client, member):
    create_numbered_posts(member, 3)

    assert list_post_titles(client) == ["2", "1", "0"]


@pytest.mark.parametrize("sort", ["latest", "popular"])
def test_board_filters_posts(client, member, sort):
    create_post(member, board="tips", title="Tip")
    create_post(member, board="worries", title="Worry")

    assert list_post_titles(client, board="tips", sort=sort) == ["Tip"]


def test_popular_orders_by_likes_then_comments(client, member):
    posts = create_numbered_posts(member, 3)
    like_post(member, posts[0])
    create_comment(member, posts[1])

    assert list_post_titles(client, sort="popular") == ["0", "1", "2"]


def test_popular_ranks_only_newest_posts(client, member, monkeypatch):
    monkeypatch.setattr(feeds, "POPULAR_CANDIDATE_COUNT", 2)
    like_post(member, create_numbered_posts(member, 3)[0])

    assert list_post_titles(client, sort="popular") == ["2", "1", "0"]


@pytest.mark.parametrize("ranked_post_count", [2, 3, 7])
def test_popular_lists_every_post_once(client, member, monkeypatch, ranked_post_count):
    monkeypatch.setattr(feeds, "PAGE_SIZE", 2)
    monkeypatch.setattr(feeds, "POPULAR_POST_COUNT", ranked_post_count)
    like_post(member, create_numbered_posts(member, 7)[1])

    pages = [get_body(client.get("/posts?sort=popular"))]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(get_body(client.get(f"/posts?sort=popular&cursor={cursor}")))

    titles = [[post["title"] for post in page["items"]] for page in pages]
    assert titles == [["1", "6"], ["5", "4"], ["3", "2"], ["0"]]


@pytest.mark.parametrize("sort", ["latest", "popular"])
def test_list_is_empty_without_posts(client, sort):
    assert get_body(client.get(f"/posts?sort={sort}")) == {"items": [], "nextCursor": None}


def test_new_post_does_not_shift_next_page(client, member):
    create_numbered_posts(member, 22)
    cursor = get_next_cursor(client, "latest")

    create_post(member)

    assert list_post_titles(client, cursor=cursor) == ["1", "0"]


def test_changed_likes_do_not_shift_next_popular_page(client, member):
    posts = create_numbered_posts(member, 22)
    like_post(member, posts[0])
    cursor = get_next_cursor(client, "popular")

    member.delete(f"/posts/{posts[0]['id']}/like")
    like_post(member, posts[1])

    assert list_post_titles(client, sort="popular", cursor=cursor) == ["2", "1"]


@pytest.mark.parametrize("cursor", ["abc", "1--2", "9" * 30])
def test_malformed_popular_cursor_is_refused(client, cursor):
    response = client.get("/posts", params={"sort": "popular", "cursor": cursor})

    assert get_error(response) == (422, "VALIDATION_FAILED")


def test_my_posts_omits_other_authors(member, other_member):
    create_post(member, title="Mine")
    create_post(other_member)

    assert [post["title"] for post in get_body(member.get("/me/posts"))["items"]] == ["Mine"]
