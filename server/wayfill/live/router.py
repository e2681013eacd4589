import asyncio
from typing import cast

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from wayfill.errors import DatabaseUnavailableError
from wayfill.live.authentication import verify_subscription
from wayfill.live.hub import LiveHub
from wayfill.live.schemas import LiveClientMessage
from wayfill.live.subscription import Subscription

router = APIRouter()

# An import publishes many batches at once; the pause merges them into one message.
MIN_SEND_INTERVAL_S = 0.5

CLIENT_MESSAGE_ADAPTER: TypeAdapter[LiveClientMessage] = TypeAdapter(LiveClientMessage)


@router.websocket("/live")
async def stream_changes(websocket: WebSocket) -> None:
    hub = cast(LiveHub, websocket.app.state.live_hub)
    await websocket.accept()
    with hub.open_subscription() as subscription:
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(receive_messages(websocket, subscription))
                tasks.create_task(send_messages(websocket, subscription))
        except* WebSocketDisconnect:
            pass
        except* ValidationError:
            await websocket.close(status.WS_1007_INVALID_FRAME_PAYLOAD_DATA, "Invalid message")
        except* (DatabaseUnavailableError, SQLAlchemyError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "The database is unavailable")


async def receive_messages(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        frame = await websocket.receive()
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        message = CLIENT_MESSAGE_ADAPTER.validate_json(frame.get("text") or "")
        if message.type == "watch":
            subscription.area = message.area
        else:
            subscription.set_token(message.token)


async def send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        for message in await subscription.take_messages():
            if message.type == "accountChanged":
                await verify_subscription(websocket, subscription)
            await websocket.send_text(message.model_dump_json(by_alias=True))
        await asyncio.sleep(MIN_SEND_INTERVAL_S)
