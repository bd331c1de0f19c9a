from tests.support.community import (
    create_comment,
    create_post,
    get_post,
    list_comments,
    list_post_titles,
)
from tests.support.media import upload_image


def test_post_remains_without_nickname_and_photos(client, member):
    post = create_post(member, photoUrls=[upload_image(member)])

    member.delete("/me")

    remaining_post = get_post(client, post)
    assert (remaining_post["author"]["nickname"], remaining_post["photoUrls"]) == (None, [])


def test_delete_content_removes_posts_and_comments(client, member, other_member):
    create_comment(member, create_post(member))
    other_post = create_post(other_member, title="Other")
    create_comment(member, other_post)

    member.delete("/me", params={"deleteContent": True})

    assert list_post_titles(client) == ["Other"]
    assert list_comments(client, other_post) == []
    assert get_post(client, other_post)["commentCount"] == 0
