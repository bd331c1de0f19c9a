import asyncio
from contextlib import ExitStack

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from sniffwell.auth.tokens import decode_token_id
from sniffwell.live_updates.broadcaster import Broadcaster
from sniffwell.live_updates.subscriber import Subscriber
from tests.support.database import record_statements
from tests.support.live_updates import publish_topics
from tests.support.members import create_member

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
async def add_subscriber(dependencies):
    broadcaster = Broadcaster()
    with ExitStack() as stack:

        def register_post_subscriber(token_id=None):
            subscriber = Subscriber(token_id, {("post", 1)})
            stack.enter_context(broadcaster.register_subscriber(dependencies, subscriber))
            return subscriber

        yield register_post_subscriber


async def receive_changes(subscriber):
    return await asyncio.wait_for(subscriber.wait_for_changes(), timeout=30)


async def test_subscriber_that_never_reads_does_not_block_others(dependencies, add_subscriber):
    add_subscriber()
    subscriber = add_subscriber()
    await receive_changes(subscriber)

    publish_topics(dependencies, ("post", 1))

    assert await receive_changes(subscriber) == {("post", 1)}


async def test_tokens_are_checked_in_one_statement(client, dependencies, database, add_subscriber):
    tokens = [create_member(client).token for _ in range(5)]

    with record_statements(database) as statements:
        for token in tokens:
            subscriber = add_subscriber(decode_token_id(dependencies.settings, token))
        await receive_changes(subscriber)

    assert len(statements) == 1


async def test_update_is_delivered_after_a_failed_poll(dependencies, database, add_subscriber):
    subscriber = add_subscriber()
    await receive_changes(subscriber)
    publish_topics(dependencies, ("post", 1))
    pending_errors = [OperationalError("SELECT", None, ConnectionResetError())]

    def raise_pending_error(*arguments):
        if pending_errors:
            raise pending_errors.pop()

    event.listen(database.engine, "before_cursor_execute", raise_pending_error)
    topics = await receive_changes(subscriber)
    event.remove(database.engine, "before_cursor_execute", raise_pending_error)

    assert (pending_errors, topics) == ([], {("post", 1)})


async def test_poller_stops_when_last_subscriber_leaves(dependencies):
    subscriber = Subscriber(None, set())
    other_tasks = asyncio.all_tasks()

    with Broadcaster().register_subscriber(dependencies, subscriber):
        [poll_task] = asyncio.all_tasks() - other_tasks
        await receive_changes(subscriber)
    await asyncio.wait([poll_task], timeout=30)

    assert poll_task.cancelled()
