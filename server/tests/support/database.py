"""One migrated PostgreSQL database per pytest process, emptied after each test."""

from uuid import uuid4

import pytest
from sqlalchemy import text

from dev.database import connect_to_server, drop_database, get_database_name, prepare_database, replace_database_name
from dev.settings import DevSettings
from pjata.core.database import create_pooled_engine
from pjata.metadata import load_metadata

TABLES = load_metadata().sorted_tables
TABLE_NAMES = [table.name for table in reversed(TABLES) if table.name != "categories"]
DELETE_ROWS = text(f"DO $$ BEGIN {' '.join(f'DELETE FROM {name};' for name in TABLE_NAMES)} END $$")


def build_test_database_url():
    return replace_database_name(DevSettings().database_url, f"pjata_test_{uuid4().hex[:12]}")


@pytest.fixture(scope="session")
def database_url():
    url = build_test_database_url()
    try:
        prepare_database(url)
        with connect_to_server(url) as connection:
            connection.execute(f"ALTER DATABASE {get_database_name(url)} SET synchronous_commit = off")
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
async def shared_engine(shared_settings):
    engine = create_pooled_engine(shared_settings)
    yield engine
    await engine.dispose()


@pytest.fixture
async def engine(shared_engine):
    yield shared_engine
    async with shared_engine.begin() as connection:
        await connection.execute(DELETE_ROWS)
