import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, HTTPException, WebSocket, status

from pjata.live import service
from pjata.live.events import LiveEvent
from pjata.live.hub import EventHub
from pjata.live.listener import run_listener


@asynccontextmanager
async def run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_hub = EventHub()
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(run_listener(app.state.context.settings.database_url, app.state.event_hub))
        yield
        listener.cancel()


router = APIRouter(tags=["live"], lifespan=run_event_hub)


@router.websocket("/live")
async def stream_live_events(websocket: WebSocket) -> None:
    await service.stream_events(websocket, websocket.app.state.event_hub)


# OpenAPI omits WebSocket routes, so this route also documents the message schema.
@router.get(
    "/live",
    status_code=status.HTTP_101_SWITCHING_PROTOCOLS,
    responses={"default": {"model": LiveEvent, "description": "Each text message of the WebSocket."}},
)
async def require_websocket_upgrade() -> None:
    """A WebSocket of live events. The server closes it with code 1013 when events may have been lost."""
    raise HTTPException(status.HTTP_426_UPGRADE_REQUIRED, "/live requires a WebSocket", {"Upgrade": "websocket"})
