from sniffwell.media.jobs import delete_expired_uploads
from tests.support.catalogue_requests import (
    approve_request,
    create_request,
    list_queued_request_ids,
)
from tests.support.media import upload_image


def test_account_deletion_removes_only_that_members_requests(member, other_member, moderator):
    create_request(member)
    other_request = create_request(other_member)

    member.delete("/me")

    assert list_queued_request_ids(moderator) == [other_request["id"]]


def test_account_deletion_keeps_only_adopted_photos(client, dependencies, member, moderator):
    photo_urls = [upload_image(member), upload_image(member)]
    request = create_request(member, photoUrls=photo_urls)
    approve_request(moderator, request, adoptedPhotoUrls=photo_urls[:1])

    member.delete("/me")
    delete_expired_uploads(dependencies)

    assert [client.get(url).status_code for url in photo_urls] == [200, 404]
