"""Route dependencies. Each is a coroutine, because FastAPI runs a plain function in a thread pool."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, nullcontext
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


@asynccontextmanager
async def admit_read(context: AppContext) -> AsyncIterator[None]:
    """Admit reads in arrival order. The pool's own queue lets new requests overtake, so that some time out."""
    async with asyncio.timeout(context.settings.database_pool_timeout_seconds):
        await context.read_semaphore.acquire()
    try:
        yield
    finally:
        context.read_semaphore.release()


async def open_session(request: Request, context: Context) -> AsyncIterator[AsyncSession]:
    # A write skips the queue: it must not wait behind reads, and it may wait for an outside service itself.
    admission = admit_read(context) if request.method == "GET" else nullcontext()
    async with admission, context.session_factory() as session:
        yield session
        # Read-only requests commit too: a rollback discards the connection's prepared statements.
        await session.commit()


async def get_current_time(context: Context) -> datetime:
    return context.integrations.clock.get_time()


# The "function" scope commits before the response is sent.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
Now = Annotated[datetime, Depends(get_current_time)]
