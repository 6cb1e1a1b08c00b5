"""Records pushes in the database, which the worker and the API share. Migrations do not see the `dev` schema."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import datetime
from uuid import UUID

from psycopg import AsyncConnection, AsyncCursor
from psycopg.rows import class_row

from pjata.core.schemas import ApiModel
from pjata.core.settings import Settings
from pjata.integrations.push_gateway import Push, PushFailure

# IF NOT EXISTS alone fails when two processes create the table concurrently.
CREATE_TABLE_SQL = """
    SELECT pg_advisory_xact_lock(hashtext('dev.pushes'));
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.pushes (
        sequence_number bigserial, id uuid PRIMARY KEY, token text, title text, message text, offer_id uuid
    )
"""


class RecordedPush(ApiModel):
    id: UUID
    title: str
    message: str
    offer_id: UUID


class RecordingPushGateway:
    def __init__(self, settings: Settings) -> None:
        self.database_url = settings.database_url

    @asynccontextmanager
    async def open_cursor(self) -> AsyncIterator[AsyncCursor[RecordedPush]]:
        async with await AsyncConnection.connect(self.database_url) as connection:
            await connection.execute(CREATE_TABLE_SQL)
            yield connection.cursor(row_factory=class_row(RecordedPush))

    async def send_pushes(self, pushes: Sequence[Push], now: datetime) -> list[PushFailure]:
        async with self.open_cursor() as cursor:
            await cursor.executemany(
                "INSERT INTO dev.pushes (id, token, title, message, offer_id) VALUES (%s, %s, %s, %s, %s)"
                " ON CONFLICT DO NOTHING",
                [(push.id, push.token, push.title, push.message, push.offer_id) for push in pushes],
            )
        return []

    async def list_pushes(self, token: str) -> list[RecordedPush]:
        """Return the pushes to `token`, oldest first."""
        async with self.open_cursor() as cursor:
            await cursor.execute(
                "SELECT id, title, message, offer_id FROM dev.pushes WHERE token = %s ORDER BY sequence_number", [token]
            )
            return await cursor.fetchall()
