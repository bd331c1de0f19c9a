import asyncio

from fastapi import WebSocketException

from sniffwell.live_updates.topics import Topic

# In the range that RFC 6455 reserves for applications. The app does not reconnect after it.
INVALID_TOKEN_CLOSE_CODE = 4401


class InvalidTokenError(WebSocketException):
    def __init__(self) -> None:
        super().__init__(INVALID_TOKEN_CLOSE_CODE, "token is malformed, expired or revoked")


class Subscriber:
    """The state of one socket.

    Unsent changes merge into one set, so a slow client blocks nobody and uses bounded memory.
    """

    def __init__(self, token_id: str | None, public_topics: set[Topic]) -> None:
        self.token_id = token_id
        self.public_topics = public_topics
        self.private_topics: set[Topic] = set()
        self.is_new = True
        self._is_revoked = False
        self._unsent_topics: set[Topic] = set()
        self._change_event = asyncio.Event()

    def queue_changes(self, changed_topics: set[Topic]) -> None:
        """Queue the subscribed part of changed_topics. A new subscriber gets all of its topics."""
        if not changed_topics and not self.is_new:
            return
        subscribed_topics = self.public_topics | self.private_topics
        topics = subscribed_topics if self.is_new else subscribed_topics & changed_topics
        if topics or self.is_new:
            self._unsent_topics |= topics
            self._change_event.set()
        self.is_new = False

    def revoke_access(self) -> None:
        self._is_revoked = True
        self._change_event.set()

    async def wait_for_changes(self) -> set[Topic]:
        await self._change_event.wait()
        self._change_event.clear()
        if self._is_revoked:
            raise InvalidTokenError
        topics, self._unsent_topics = self._unsent_topics, set()
        return topics
