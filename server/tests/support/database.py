"""One migrated PostgreSQL database per pytest process, emptied after each test."""

from uuid import uuid4

import pytest
from sqlalchemy import delete

from dev.database import drop_database, prepare_database, replace_database_name
from dev.settings import DevSettings
from pjata.core.database import create_pooled_engine
from pjata.metadata import load_metadata

TABLES = load_metadata().sorted_tables


def build_test_database_url():
    return replace_database_name(DevSettings().database_url, f"pjata_test_{uuid4().hex[:12]}")


@pytest.fixture(scope="session")
def database_url():
    url = build_test_database_url()
    try:
        prepare_database(url)
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
async def shared_engine(database_url):
    engine = create_pooled_engine(DevSettings(database_url=database_url))
    yield engine
    await engine.dispose()


@pytest.fixture
async def engine(shared_engine):
    yield shared_engine
    async with shared_engine.begin() as connection:
        for table in reversed(TABLES):
            if table.name != "categories":
                await connection.execute(delete(table))
