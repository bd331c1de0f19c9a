"""One poller per server process, shared by all of its sockets."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from itertools import count

import structlog
from fastapi import WebSocketException, status

from sniffwell.core.dependencies import Dependencies
from sniffwell.live_updates.reader import LiveUpdateReader
from sniffwell.live_updates.subscriber import Subscriber
from sniffwell.live_updates.topics import Topic, fetch_private_topics

MAX_SUBSCRIBER_COUNT = 5000
POLL_INTERVAL_SECONDS = 0.2
POLLS_PER_TOKEN_CHECK = 25
RETRY_DELAY_SECONDS = 1

logger = structlog.get_logger()


class Broadcaster:
    def __init__(self) -> None:
        self._subscribers: set[Subscriber] = set()
        self._poll_task: asyncio.Task[None] | None = None

    @contextmanager
    def register_subscriber(
        self, dependencies: Dependencies, subscriber: Subscriber
    ) -> Iterator[None]:
        """Deliver changes to subscriber. The poller runs only while a subscriber is registered."""
        if len(self._subscribers) >= MAX_SUBSCRIBER_COUNT:
            raise WebSocketException(
                status.WS_1013_TRY_AGAIN_LATER, f"subscriber_count={MAX_SUBSCRIBER_COUNT} reached"
            )
        self._subscribers.add(subscriber)
        if self._poll_task is None:
            self._poll_task = asyncio.create_task(self._run_poller(dependencies))
        try:
            yield
        finally:
            self._subscribers.remove(subscriber)
            if not self._subscribers:
                self._poll_task.cancel()
                self._poll_task = None

    async def _run_poller(self, dependencies: Dependencies) -> None:
        reader = LiveUpdateReader()
        for poll_index in count():
            check_all_tokens = poll_index % POLLS_PER_TOKEN_CHECK == 0
            try:
                await self._broadcast_changes(dependencies, reader, check_all_tokens)
            except Exception:
                # The reader keeps its position, so the next successful poll loses nothing.
                logger.exception("live_update_poll_failed")
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def _broadcast_changes(
        self, dependencies: Dependencies, reader: LiveUpdateReader, check_all_tokens: bool
    ) -> None:
        # A subscriber that registers during the queries waits for the next poll.
        subscribers = list(self._subscribers)
        token_ids = {
            subscriber.token_id
            for subscriber in subscribers
            if subscriber.token_id and (check_all_tokens or subscriber.is_new)
        }
        topics_by_token_id, changed_topics = await asyncio.to_thread(
            _poll_database, dependencies, reader, token_ids
        )
        for subscriber in subscribers:
            if subscriber.token_id in topics_by_token_id:
                subscriber.private_topics = topics_by_token_id[subscriber.token_id]
            elif subscriber.token_id in token_ids:
                subscriber.revoke_access()
            subscriber.queue_changes(changed_topics)


def _poll_database(
    dependencies: Dependencies, reader: LiveUpdateReader, token_ids: set[str]
) -> tuple[dict[str, set[Topic]], set[Topic]]:
    with dependencies.database.create_session() as session:
        topics_by_token_id = fetch_private_topics(session, dependencies.clock, token_ids)
        return topics_by_token_id, reader.read_changed_topics(session, dependencies.clock)
