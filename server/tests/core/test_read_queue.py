import asyncio

import pytest

from pjata.core.context import AppContext
from pjata.core.database import create_pooled_engine

READ_COUNT = 20


@pytest.fixture
async def context(settings, integrations, engine):
    """A pool of one connection. Requesting `engine` empties the database after the test."""
    settings.database_pool_size = 1
    context = AppContext(settings, integrations, create_pooled_engine(settings))
    yield context
    await context.engine.dispose()


async def test_write_does_not_wait_behind_queued_reads(guest_client, diner_client):
    reads = [asyncio.create_task(guest_client.get("/health")) for _ in range(READ_COUNT)]

    await asyncio.create_task(diner_client.post("/notifications/read"))

    finished_count = sum(read.done() for read in reads)
    assert {response.status_code for response in await asyncio.gather(*reads)} == {200}
    assert finished_count < READ_COUNT / 2


async def test_read_that_is_not_admitted_in_time_is_503(guest_client, context):
    context.settings.database_pool_timeout_seconds = 0.01

    async with context.read_semaphore:
        response = await guest_client.get("/health")

    assert response.status_code == 503


async def test_failed_read_admits_next_one(guest_client):
    await guest_client.get("/offers")

    assert (await guest_client.get("/health")).status_code == 200
