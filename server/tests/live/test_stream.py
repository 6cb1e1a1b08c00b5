from uuid import uuid4

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosedError, InvalidStatus

from pjata.live import listener, service
from pjata.live.events import LiveEventType, emit_offer_event, emit_restaurant_event
from tests.live.sockets import receive_event, wait_for_close_code, wait_until


async def receive_restaurant_ids(websocket, count):
    return [(await receive_event(websocket))["restaurantId"] for _ in range(count)]


async def test_rolled_back_event_is_not_sent(live_url, session, commit_events):
    committed_id = uuid4()

    async with connect(live_url) as websocket:
        await emit_restaurant_event(session, uuid4())
        await session.rollback()
        await commit_events(committed_id)

        assert await receive_restaurant_ids(websocket, 1) == [str(committed_id)]


@pytest.mark.parametrize("status", ["draft", "suspended"])
async def test_offer_of_hidden_restaurant_is_not_sent(
    status, live_url, create_restaurant, create_offer, session, commit_events
):
    offer = await create_offer(await create_restaurant(status=status))
    next_id = uuid4()

    async with connect(live_url) as websocket:
        await emit_offer_event(session, LiveEventType.OFFER_ACTIVATED, offer)
        await session.commit()
        await commit_events(next_id)

        assert await receive_restaurant_ids(websocket, 1) == [str(next_id)]


async def test_client_messages_are_ignored(live_url, commit_events):
    restaurant_id = uuid4()

    async with connect(live_url) as websocket:
        await websocket.send("text")
        await websocket.send(b"bytes")
        await commit_events(restaurant_id)

        assert await receive_restaurant_ids(websocket, 1) == [str(restaurant_id)]


async def test_disconnect_releases_subscription(live_url, app):
    async with connect(live_url) as websocket:
        assert len(app.state.event_hub.subscriptions) == 1
        websocket.transport.abort()

    await wait_until(lambda: not app.state.event_hub.subscriptions)


async def test_listener_reconnects_after_termination(live_url, terminate_listeners, commit_events):
    restaurant_id = uuid4()
    async with connect(live_url) as websocket:
        await terminate_listeners()
        await wait_for_close_code(websocket)

    async with connect(live_url) as websocket:
        await commit_events(restaurant_id)

        assert await receive_restaurant_ids(websocket, 1) == [str(restaurant_id)]


async def test_socket_is_refused_while_listener_is_disconnected(live_url, terminate_listeners, monkeypatch):
    async with connect(live_url) as websocket:
        monkeypatch.setattr(listener, "RECONNECT_DELAY_SECONDS", 600)
        monkeypatch.setattr(service, "LISTENER_TIMEOUT_SECONDS", 0.01)
        await terminate_listeners()
        await wait_for_close_code(websocket)

    with pytest.raises(InvalidStatus, match="403"):
        await connect(live_url)


async def test_client_that_never_reads_is_closed_without_blocking_others(live_url, commit_events, app):
    sent_ids, received_ids = [], []

    async with connect(live_url) as stalled, connect(live_url) as reading:
        stalled.transport.pause_reading()
        while len(app.state.event_hub.subscriptions) == 2 and len(sent_ids) < 20_000:
            batch = [str(uuid4()) for _ in range(100)]
            await commit_events(*batch)
            sent_ids += batch
            received_ids += await receive_restaurant_ids(reading, len(batch))
        stalled.transport.resume_reading()

        assert received_ids == sent_ids
        with pytest.raises(ConnectionClosedError):
            await receive_restaurant_ids(stalled, len(sent_ids))


async def test_http_request_is_told_to_upgrade(guest_client):
    response = await guest_client.get("/live")

    assert (response.status_code, response.headers["Upgrade"]) == (426, "websocket")


def test_openapi_document_has_event_schema(app):
    assert app.openapi()["components"]["schemas"]["LiveEvent"]["required"] == ["type", "offerId", "restaurantId"]
