from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from sniffwell.core.dependencies import AppDependencies
from sniffwell.live_updates.broadcaster import Broadcaster
from sniffwell.live_updates.connection import exchange_messages, receive_subscriber
from sniffwell.live_updates.schemas import LiveUpdateMessage, SubscriptionMessage

router = APIRouter()
# OpenAPI cannot describe a WebSocket. A webhook entry puts its messages in the generated client.
webhooks = APIRouter(generate_unique_id_function=lambda route: route.name)


@router.websocket("/live-updates")
async def stream_live_updates(websocket: WebSocket, dependencies: AppDependencies) -> None:
    broadcaster: Broadcaster = websocket.app.state.broadcaster
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        subscriber = await receive_subscriber(websocket, dependencies.settings)
        with broadcaster.register_subscriber(dependencies, subscriber):
            await exchange_messages(websocket, subscriber)


@webhooks.post("live-updates", responses={"default": {"model": LiveUpdateMessage}})
def describe_live_updates(body: SubscriptionMessage) -> None:
    """The messages of the WebSocket at /live-updates."""
