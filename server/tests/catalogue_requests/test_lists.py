from tests.support.catalogue_requests import (
    create_request,
    list_own_requests,
    list_queued_request_ids,
    post_rejection,
)
from tests.support.database import record_statements
from tests.support.live_updates import receive_topics, subscribe_to_topics
from tests.support.members import create_member
from tests.support.products import create_product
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


def test_queue_statement_count_is_independent_of_page_size(client, database, moderator):
    statement_counts = []
    for added_count in (1, 4):
        for _ in range(added_count):
            create_request(create_member(client), create_product(client), brand="Oakbarn")
        with record_statements(database) as statements:
            list_queued_request_ids(moderator)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
