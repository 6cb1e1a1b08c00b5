"""The application reaches PostgreSQL through a loopback proxy, which each test cuts, stalls or closes."""

import asyncio
from contextlib import suppress

import psycopg
import pytest
from sqlalchemy import make_url, text

from pjata.core.context import AppContext
from pjata.core.database import create_pooled_engine
from pjata.core.dependencies import Session

POOL_SIZE = 3


class DatabaseProxy:
    def __init__(self, database_url, port):
        with psycopg.connect(database_url) as connection:
            self.database_host, self.database_port = connection.info.host, connection.info.port
        self.port = port
        self.writers = []
        self.is_dropping_packets = False

    async def start_listening(self):
        self.server = await asyncio.start_server(self.handle_connection, "127.0.0.1", self.port)

    def stop_listening(self):
        self.server.close()
        self.cut_connections()

    def cut_connections(self):
        while self.writers:
            self.writers.pop().transport.abort()

    async def connect_to_database(self):
        if self.database_host.startswith("/"):
            return await asyncio.open_unix_connection(f"{self.database_host}/.s.PGSQL.{self.database_port}")
        return await asyncio.open_connection(self.database_host, self.database_port)

    async def handle_connection(self, client_reader, client_writer):
        database_reader, database_writer = await self.connect_to_database()
        self.writers += [client_writer, database_writer]
        await asyncio.gather(
            self.forward_bytes(client_reader, database_writer), self.forward_bytes(database_reader, client_writer)
        )

    async def forward_bytes(self, reader, writer):
        # A reset ends the stream, as the end of file does.
        with suppress(ConnectionError):
            while data := await reader.read(65536):
                if not self.is_dropping_packets:
                    writer.write(data)
        writer.close()


@pytest.fixture
async def proxy(database_url, unused_tcp_port):
    proxy = DatabaseProxy(database_url, unused_tcp_port)
    await proxy.start_listening()
    yield proxy
    proxy.stop_listening()


@pytest.fixture
async def context(settings, integrations, proxy):
    url = make_url(settings.database_url).set(host="127.0.0.1", port=proxy.port, query={})
    settings.database_url = url.render_as_string(hide_password=False)
    settings.database_pool_size = POOL_SIZE
    settings.database_pool_timeout_seconds = 2
    settings.statement_timeout_seconds = 1
    context = AppContext(settings, integrations, create_pooled_engine(settings))
    yield context
    await context.engine.dispose()


@pytest.fixture
def check_each_connection(guest_client):
    async def check():
        responses = await asyncio.gather(*(guest_client.get("/health") for _ in range(POOL_SIZE)))
        return {response.status_code for response in responses}

    return check


@pytest.fixture(autouse=True)
async def full_pool(check_each_connection):
    assert await check_each_connection() == {200}


async def test_cut_connections_fail_one_request_and_are_replaced(guest_client, proxy, check_each_connection):
    proxy.cut_connections()

    response = await guest_client.get("/categories")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert await check_each_connection() == {200}


async def test_health_is_503_until_database_accepts_connections(proxy, check_each_connection):
    proxy.stop_listening()
    outage_status_codes = await check_each_connection() | await check_each_connection()

    await proxy.start_listening()

    assert (outage_status_codes, await check_each_connection()) == ({503}, {200})


async def test_health_is_503_until_network_stops_dropping_packets(proxy, check_each_connection):
    proxy.is_dropping_packets = True
    outage_status_codes = await check_each_connection() | await check_each_connection()

    proxy.is_dropping_packets = False

    assert (outage_status_codes, await check_each_connection()) == ({503}, {200})


@pytest.mark.parametrize("statement", ["SELECT pg_sleep(30)", "SELECT pg_terminate_backend(pg_backend_pid())"])
async def test_interrupted_statement_is_503_and_pool_recovers(call_route, check_each_connection, statement):
    async def execute_statement(session: Session):
        await session.execute(text(statement))

    response = await call_route(execute_statement)

    assert (response.status_code, await check_each_connection()) == (503, {200})


async def test_connection_cut_before_commit_is_not_acknowledged(call_route, proxy):
    async def cut_after_statement(session: Session):
        await session.execute(text("SELECT 1"))
        proxy.cut_connections()

    response = await call_route(cut_after_statement)

    assert response.status_code == 503


async def test_exhausted_pool_is_503(guest_client, context):
    connections = [await context.engine.connect() for _ in range(POOL_SIZE)]

    response = await guest_client.get("/health")

    await asyncio.gather(*(connection.close() for connection in connections))
    assert response.status_code == 503


async def test_back_office_shows_outage_as_page(guest_client, proxy):
    proxy.stop_listening()

    response = await guest_client.get("/admin?lang=en")

    assert "Pjata is unavailable right now." in response.text
