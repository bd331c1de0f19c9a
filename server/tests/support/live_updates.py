from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect

from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update


def build_subscription(topics=(), token=None):
    return {
        "token": token,
        "topics": [
            {"type": update_type, "subjectId": subject_id} for update_type, subject_id in topics
        ],
    }


@contextmanager
def open_socket(client, topics=(), token=None):
    with client.websocket_connect("/live-updates") as socket:
        socket.send_json(build_subscription(topics, token))
        yield socket


@contextmanager
def subscribe_to_topics(client, topics=(), token=None):
    """Open a socket and consume its first message, after which every change is delivered."""
    with open_socket(client, topics, token) as socket:
        receive_topics(socket)
        yield socket


def receive_topics(socket):
    return [(topic["type"], topic["subjectId"]) for topic in socket.receive_json()["topics"]]


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def publish_topics(dependencies, *topics):
    """Publish (type, subject_id) pairs in one transaction."""
    with dependencies.database.create_session.begin() as session:
        for update_type, subject_id in topics:
            publish_live_update(
                session, dependencies.clock, LiveUpdateType(update_type), int(subject_id)
            )
