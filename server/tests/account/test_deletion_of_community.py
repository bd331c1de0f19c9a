from tests.support.community import create_post, get_post
from tests.support.media import upload_image


def test_post_remains_without_nickname_and_photos(client, member):
    post = create_post(member, photoUrls=[upload_image(member)])

    member.delete("/me")

    remaining_post = get_post(client, post)
    assert (remaining_post["author"]["nickname"], remaining_post["photoUrls"]) == (None, [])
