"""What an entry point hands to routes and tasks."""

import asyncio

from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker

from pjata.core.settings import Settings
from pjata.integrations.registry import Integrations


class AppContext:
    def __init__(self, settings: Settings, integrations: Integrations, engine: AsyncEngine) -> None:
        self.settings = settings
        self.integrations = integrations
        self.engine = engine
        self.session_factory = async_sessionmaker(engine, expire_on_commit=False)
        self.read_semaphore = asyncio.Semaphore(settings.database_pool_size)
