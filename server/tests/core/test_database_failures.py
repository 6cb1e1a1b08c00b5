"""The application reaches PostgreSQL through a loopback proxy, which each test cuts, stalls or closes."""

import asyncio

import pytest
from sqlalchemy import text

from pjata.core.context import AppContext
from pjata.core.database import create_pooled_engine
from pjata.core.dependencies import Session

POOL_SIZE = 3


@pytest.fixture
async def context(settings, integrations, database_proxy):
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


async def test_cut_connections_fail_one_request_and_are_replaced(guest_client, database_proxy, check_each_connection):
    database_proxy.cut_connections()

    response = await guest_client.get("/categories")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert await check_each_connection() == {200}


async def test_health_is_503_until_database_accepts_connections(database_proxy, check_each_connection):
    database_proxy.stop_listening()
    outage_status_codes = await check_each_connection() | await check_each_connection()

    await database_proxy.start_listening()

    assert (outage_status_codes, await check_each_connection()) == ({503}, {200})


async def test_health_is_503_until_network_stops_dropping_packets(database_proxy, check_each_connection):
    database_proxy.is_dropping_packets = True
    outage_status_codes = await check_each_connection() | await check_each_connection()

    database_proxy.is_dropping_packets = False

    assert (outage_status_codes, await check_each_connection()) == ({503}, {200})


@pytest.mark.parametrize("statement", ["SELECT pg_sleep(30)", "SELECT pg_terminate_backend(pg_backend_pid())"])
async def test_interrupted_statement_is_503_and_pool_recovers(call_route, check_each_connection, statement):
    async def execute_statement(session: Session):
        await session.execute(text(statement))

    response = await call_route(execute_statement)

    assert (response.status_code, await check_each_connection()) == (503, {200})


async def test_connection_cut_before_commit_is_not_acknowledged(call_route, database_proxy):
    async def cut_after_statement(session: Session):
        await session.execute(text("SELECT 1"))
        database_proxy.cut_connections()

    response = await call_route(cut_after_statement)

    assert response.status_code == 503


async def test_exhausted_pool_is_503(guest_client, context):
    connections = [await context.engine.connect() for _ in range(POOL_SIZE)]

    response = await guest_client.get("/health")

    await asyncio.gather(*(connection.close() for connection in connections))
    assert response.status_code == 503


async def test_back_office_shows_outage_as_page(guest_client, database_proxy):
    database_proxy.stop_listening()

    response = await guest_client.get("/admin?lang=en")

    assert "Pjata is unavailable right now." in response.text
