import asyncio

from alembic import context
from sqlalchemy import Connection

from pjata.core.database import create_unpooled_engine
from pjata.core.settings import DatabaseSettings
from pjata.metadata import load_metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    async with create_unpooled_engine(database_url).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(migrate_database(context.config.attributes.get("database_url") or DatabaseSettings().database_url))
