"""The listener's heartbeat, against a network that drops packets without closing the connection."""

import asyncio
from uuid import uuid4

import pytest

from pjata.live import listener
from pjata.live.hub import EventHub
from tests.live.sockets import TIMEOUT_SECONDS


@pytest.fixture
async def hub(settings, database_proxy, monkeypatch):
    monkeypatch.setattr(listener, "HEARTBEAT_INTERVAL_SECONDS", 0.05)
    monkeypatch.setattr(listener, "RECONNECT_DELAY_SECONDS", 0.05)
    monkeypatch.setattr(listener, "TIMEOUT_SECONDS", 1)
    hub = EventHub()
    task = asyncio.create_task(listener.run_listener(settings.database_url, hub))
    await asyncio.wait_for(hub.listening.wait(), TIMEOUT_SECONDS)
    yield hub
    task.cancel()
    await asyncio.wait([task])


async def test_heartbeat_interrupts_subscriptions_and_reconnects(hub, database_proxy, commit_events):
    restaurant_id = uuid4()

    async with asyncio.timeout(TIMEOUT_SECONDS):
        with hub.open_subscription() as subscription:
            database_proxy.is_dropping_packets = True
            await subscription.interrupted.wait()
        database_proxy.is_dropping_packets = False
        await hub.listening.wait()

        with hub.open_subscription() as subscription:
            await commit_events(restaurant_id)
            assert str(restaurant_id) in await subscription.payloads.get()
