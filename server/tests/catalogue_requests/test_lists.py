from tests.support.catalogue_requests import (
    create_request,
    list_own_requests,
    list_queued_request_ids,
    post_rejection,
)
from tests.support.live_updates import receive_topics, subscribe_to_topics
from tests.support.responses import get_body


def test_member_sees_own_requests_newest_first(member, other_member):
    create_request(member, name="First")
    create_request(other_member, name="Other")
    create_request(member, name="Second")

    assert [item["product"]["name"] for item in list_own_requests(member)] == ["Second", "First"]


def test_queue_lists_pending_requests_oldest_first(member, moderator):
    first, second, third = (create_request(member) for _ in range(3))

    post_rejection(moderator, second)

    assert list_queued_request_ids(moderator) == [first["id"], third["id"]]


def test_queue_count_leaves_out_decided_requests(member, moderator):
    create_request(member)

    post_rejection(moderator, create_request(member))

    assert get_body(moderator.get("/moderator/queue-counts"))["catalogueRequests"] == 1


def test_new_request_reaches_moderators_socket(client, member, moderator):
    with subscribe_to_topics(client, token=moderator.token) as socket:
        create_request(member)

        assert [topic_type for topic_type, _ in receive_topics(socket)] == ["catalogueRequestQueue"]
