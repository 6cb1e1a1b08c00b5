"""Builds the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from fastapi import FastAPI
from fastapi.middleware import Middleware
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel

from pjata.admin.router import router as admin_router
from pjata.assistant.router import router as assistant_router
from pjata.auth.router import router as auth_router
from pjata.categories.router import router as categories_router
from pjata.core.body_limits import BodyLimitMiddleware
from pjata.core.context import AppContext
from pjata.core.database import create_pooled_engine
from pjata.core.error_handlers import register_error_handlers
from pjata.core.errors import ErrorResponse
from pjata.core.request_logging import RequestLoggingMiddleware
from pjata.core.settings import Settings
from pjata.follows.router import router as follows_router
from pjata.geo.router import router as geo_router
from pjata.health.router import router as health_router
from pjata.integrations.registry import Integrations
from pjata.live.router import router as live_router
from pjata.media.router import router as media_router
from pjata.menus.public_router import router as public_menus_router
from pjata.menus.router import router as menus_router
from pjata.notifications.router import router as notifications_router
from pjata.offers.public_router import router as public_offers_router
from pjata.offers.router import router as offers_router
from pjata.pages.rendering import render_error_page
from pjata.pages.router import router as pages_router
from pjata.reports.router import router as reports_router
from pjata.restaurants.public_router import router as public_restaurants_router
from pjata.restaurants.router import router as restaurants_router
from pjata.scans.router import router as scans_router
from pjata.translation.router import router as translation_router
from pjata.users.router import router as users_router

# Routes are matched in order, so the most requested ones come first.
ROUTERS = [
    public_offers_router,
    public_restaurants_router,
    public_menus_router,
    media_router,
    categories_router,
    geo_router,
    live_router,
    auth_router,
    users_router,
    follows_router,
    notifications_router,
    restaurants_router,
    menus_router,
    offers_router,
    translation_router,
    scans_router,
    assistant_router,
    reports_router,
    health_router,
    admin_router,
    pages_router,
]
MIDDLEWARE = [
    Middleware(RequestLoggingMiddleware),
    Middleware(
        GZipMiddleware,
        # A smaller response fits TCP's initial congestion window, so compression would save no round trip.
        minimum_size=14_000,
        compresslevel=1,
        # Compressed HTML would expose its CSRF token to the BREACH attack.
        exclude_content_types=("image/*", "font/*", "text/html"),
    ),
    Middleware(BodyLimitMiddleware),
]

logger = structlog.get_logger()


def build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    context = AppContext(settings, integrations, create_pooled_engine(settings))

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        logger.info("api_started")
        yield
        await context.engine.dispose()
        logger.info("api_stopped")

    app = FastAPI(
        title="Pjata API",
        version="1.0.0",
        lifespan=lifespan,
        middleware=MIDDLEWARE,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=build_operation_id,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    app.state.context = context
    register_error_handlers(app, render_error_page)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(packages=[("pjata.pages", "static")]))
    return app
