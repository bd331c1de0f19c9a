"""The message exchange on one WebSocket. A WebSocketException closes it with that code."""

import asyncio

from fastapi import WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from sniffwell.auth.tokens import decode_token_id
from sniffwell.core.settings import ApiSettings
from sniffwell.live_updates.schemas import LiveUpdateMessage, SubscriptionMessage
from sniffwell.live_updates.subscriber import InvalidTokenError, Subscriber
from sniffwell.live_updates.topics import Topic

FIRST_MESSAGE_TIMEOUT_SECONDS = 10
MAX_MESSAGE_LENGTH = 4096
MIN_RECEIVE_INTERVAL_SECONDS = 0.1
# Each message makes the app refetch, so this also bounds the requests that a busy post causes.
MIN_SEND_INTERVAL_SECONDS = 0.5


async def receive_subscriber(websocket: WebSocket, settings: ApiSettings) -> Subscriber:
    """Read the first message. The poller checks the token's expiry and revocation."""
    try:
        async with asyncio.timeout(FIRST_MESSAGE_TIMEOUT_SECONDS):
            subscription = await _receive_subscription(websocket)
    except TimeoutError:
        raise WebSocketException(
            status.WS_1008_POLICY_VIOLATION,
            f"no message within timeout={FIRST_MESSAGE_TIMEOUT_SECONDS}s",
        ) from None
    token_id = decode_token_id(settings, subscription.token) if subscription.token else None
    if subscription.token and token_id is None:
        raise InvalidTokenError
    return Subscriber(token_id, _build_public_topics(subscription))


async def exchange_messages(websocket: WebSocket, subscriber: Subscriber) -> None:
    """Send and receive until either direction raises."""
    tasks = [
        asyncio.create_task(_send_changes(websocket, subscriber)),
        asyncio.create_task(_apply_subscriptions(websocket, subscriber)),
    ]
    try:
        await next(asyncio.as_completed(tasks))
    finally:
        for task in tasks:
            task.cancel()


async def _send_changes(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        topics = await subscriber.wait_for_changes()
        await websocket.send_text(LiveUpdateMessage(topics=sorted(topics)).model_dump_json())
        await asyncio.sleep(MIN_SEND_INTERVAL_SECONDS)


async def _apply_subscriptions(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        subscriber.public_topics = _build_public_topics(await _receive_subscription(websocket))
        await asyncio.sleep(MIN_RECEIVE_INTERVAL_SECONDS)


async def _receive_subscription(websocket: WebSocket) -> SubscriptionMessage:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    text = message.get("text") or ""
    if len(text) > MAX_MESSAGE_LENGTH:
        raise WebSocketException(
            status.WS_1009_MESSAGE_TOO_BIG, f"message exceeds max_length={MAX_MESSAGE_LENGTH}"
        )
    try:
        return SubscriptionMessage.model_validate_json(text)
    except ValidationError:
        # The validation error quotes the message, which can hold the token.
        raise WebSocketException(
            status.WS_1008_POLICY_VIOLATION, "message is not a valid SubscriptionMessage"
        ) from None


def _build_public_topics(subscription: SubscriptionMessage) -> set[Topic]:
    return {Topic(topic.type, topic.subject_id) for topic in subscription.topics}
