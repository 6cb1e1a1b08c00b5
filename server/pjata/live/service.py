"""Streams live events to one WebSocket. An open socket has missed no event."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.websockets import WebSocketState

from pjata.live.hub import EventHub, Subscription

LISTENER_TIMEOUT_SECONDS = 3
CLOSE_TIMEOUT_SECONDS = 1


async def forward_events(websocket: WebSocket, subscription: Subscription) -> None:
    # `interrupt_on_disconnect` handles the disconnect.
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await subscription.payloads.get())


async def interrupt_on_disconnect(websocket: WebSocket, subscription: Subscription) -> None:
    # The channel is one-way, so the client's messages are discarded.
    while websocket.client_state == WebSocketState.CONNECTED:
        await websocket.receive()
    subscription.interrupted.set()


async def stream_events(websocket: WebSocket, hub: EventHub) -> None:
    try:
        async with asyncio.timeout(LISTENER_TIMEOUT_SECONDS):
            await hub.listening.wait()
    except TimeoutError as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "The database listener is disconnected") from error

    # Subscribing precedes the handshake, so no event falls between the client's refetch and its first message.
    with hub.open_subscription() as subscription:
        await websocket.accept()
        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(forward_events(websocket, subscription))
            receiver = tasks.create_task(interrupt_on_disconnect(websocket, subscription))
            await subscription.interrupted.wait()
            sender.cancel()
            receiver.cancel()

    if websocket.client_state == websocket.application_state == WebSocketState.CONNECTED:
        # A client that does not read never takes the close frame. Returning closes its connection.
        with suppress(TimeoutError, WebSocketDisconnect):
            await asyncio.wait_for(websocket.close(status.WS_1013_TRY_AGAIN_LATER), CLOSE_TIMEOUT_SECONDS)
