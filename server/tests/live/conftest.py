import socket
from contextlib import ExitStack

import pytest
from sqlalchemy import text

from benchmarks.api_process import run_api_process
from pjata.live.events import emit_restaurant_event
from pjata.live.listener import APPLICATION_NAME
from tests.support.network import format_address, serve_app


@pytest.fixture(scope="module")
def api_processes(database_url):
    with ExitStack() as stack:
        environment = {"DATABASE_URL": database_url}
        yield [stack.enter_context(run_api_process("dev.api:create_dev_app", environment)) for _ in range(2)]


@pytest.fixture
async def live_url(app):
    async with serve_app(app, ws_per_message_deflate=False) as server_socket:
        # A small send buffer makes backpressure start early.
        server_socket.setsockopt(socket.SOL_SOCKET, socket.SO_SNDBUF, 4096)
        yield f"ws://{format_address(server_socket)}/live"


@pytest.fixture
def commit_events(context):
    async def commit(*restaurant_ids):
        async with context.session_factory.begin() as session:
            for restaurant_id in restaurant_ids:
                await emit_restaurant_event(session, restaurant_id)

    return commit


@pytest.fixture
def terminate_listeners(engine):
    """Terminate the listener connections of the test database, and return their count."""

    async def terminate():
        statement = text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = :name"
        )
        async with engine.begin() as connection:
            return len((await connection.execute(statement, {"name": APPLICATION_NAME})).all())

    return terminate
