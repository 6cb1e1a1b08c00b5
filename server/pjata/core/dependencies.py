"""Route dependencies. Each is a coroutine, because FastAPI runs a plain function in a thread pool."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory() as session:
        yield session
        # Read-only requests commit too: a rollback discards the connection's prepared statements.
        await session.commit()


async def get_current_time(context: Context) -> datetime:
    return context.integrations.clock.get_time()


# The "function" scope commits before the response is sent.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
Now = Annotated[datetime, Depends(get_current_time)]
