"""The one `LISTEN` connection of an API process."""

import asyncio

import asyncpg
import structlog

from pjata.live.events import CHANNEL
from pjata.live.hub import EventHub

APPLICATION_NAME = "pjata-live-listener"
TIMEOUT_SECONDS = 5
HEARTBEAT_INTERVAL_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1
CONNECTION_ERRORS = (OSError, asyncpg.PostgresError, asyncpg.InterfaceError, asyncpg.InternalClientError)

logger = structlog.get_logger()


async def listen_until_disconnected(database_url: str, hub: EventHub) -> None:
    connection = await asyncpg.connect(
        database_url,
        timeout=TIMEOUT_SECONDS,
        command_timeout=TIMEOUT_SECONDS,
        server_settings={"application_name": APPLICATION_NAME},
    )
    disconnected = asyncio.Event()
    connection.add_termination_listener(lambda _connection: disconnected.set())
    try:
        await connection.add_listener(
            CHANNEL, lambda _connection, _pid, _channel, payload: hub.broadcast_payload(str(payload))
        )
        hub.listening.set()
        while not disconnected.is_set():
            try:
                await asyncio.wait_for(disconnected.wait(), HEARTBEAT_INTERVAL_SECONDS)
            except TimeoutError:
                # Only a query detects a connection that the network dropped silently.
                await connection.execute("SELECT 1")
    finally:
        hub.listening.clear()
        hub.interrupt_subscriptions()
        connection.terminate()


async def run_listener(database_url: str, hub: EventHub) -> None:
    """Forward notifications to `hub` until cancelled, reconnecting after each failure."""
    while True:
        try:
            await listen_until_disconnected(database_url, hub)
            logger.warning("live_listener_disconnected")
        except CONNECTION_ERRORS as error:
            logger.warning("live_listener_failed", reason=repr(error))
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
