import pytest

from tests.support.live_updates import (
    build_subscription,
    open_socket,
    publish_topics,
    receive_close_code,
    receive_topics,
    subscribe_to_topics,
)
from tests.support.members import suspend_member


def test_first_message_lists_every_topic(client, member):
    with open_socket(client, [("post", "7")], member.token) as socket:
        assert receive_topics(socket) == [
            ("account", member.id),
            ("notifications", member.id),
            ("points", member.id),
            ("post", "7"),
        ]


def test_guest_receives_only_subscribed_topics(client, dependencies):
    with subscribe_to_topics(client, [("post", "7")]) as socket:
        publish_topics(dependencies, ("post", "8"), ("campaign", "7"), ("post", "7"))

        assert receive_topics(socket) == [("post", "7")]


def test_later_message_replaces_public_topics(client, dependencies):
    with subscribe_to_topics(client, [("post", "7")]) as socket:
        socket.send_json(build_subscription([("post", "8")]))
        publish_topics(dependencies, ("post", "7"), ("post", "8"))

        assert receive_topics(socket) == [("post", "8")]


def test_member_receives_only_own_private_topics(client, dependencies, member, other_member):
    with subscribe_to_topics(client, token=member.token) as socket:
        publish_topics(
            dependencies,
            ("points", other_member.id),
            ("reportQueue", member.id),
            ("points", member.id),
        )

        assert receive_topics(socket) == [("points", member.id)]


def test_moderator_receives_one_topic_per_queue(client, dependencies, moderator):
    with subscribe_to_topics(client, token=moderator.token) as socket:
        publish_topics(dependencies, ("reportQueue", "1"), ("reportQueue", "2"))

        assert receive_topics(socket) == [("reportQueue", None)]


def test_suspended_moderator_receives_no_queue_topic(client, dependencies, moderator):
    suspend_member(moderator)

    with subscribe_to_topics(client, token=moderator.token) as socket:
        publish_topics(dependencies, ("reportQueue", "1"), ("account", moderator.id))

        assert receive_topics(socket) == [("account", moderator.id)]


def test_sign_out_closes_open_socket(client, member):
    with subscribe_to_topics(client, token=member.token) as socket:
        member.post("/auth/sign-out")

        assert receive_close_code(socket) == 4401


def test_expired_token_is_refused(client, clock, member):
    clock.advance_time(days=30)

    with open_socket(client, token=member.token) as socket:
        assert receive_close_code(socket) == 4401


def test_malformed_token_is_refused(client):
    with open_socket(client, token="malformed") as socket:
        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("update_type", ["points", "reportQueue"])
def test_subscription_to_private_topic_is_refused(client, update_type):
    with open_socket(client, [(update_type, "1")]) as socket:
        assert receive_close_code(socket) == 1008


def test_subscription_to_51_topics_is_refused(client):
    with open_socket(client, [("post", str(post_id)) for post_id in range(51)]) as socket:
        assert receive_close_code(socket) == 1008


def test_oversized_message_is_refused(client):
    with open_socket(client, token="x" * 4096) as socket:
        assert receive_close_code(socket) == 1009


def test_binary_message_is_refused(client):
    with subscribe_to_topics(client) as socket:
        socket.send_bytes(b"\x00")

        assert receive_close_code(socket) == 1008
