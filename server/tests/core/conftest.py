import pytest
from httpx import ASGITransport, AsyncClient

from pjata.app import create_app


@pytest.fixture
async def call_route(context):
    """Call `endpoint` as a route of a new application, with all of its middleware and exception handlers."""

    async def call(endpoint):
        app = create_app(context.settings, context.integrations)
        app.state.context = context
        app.get("/test")(endpoint)
        client = AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False), base_url="https://api.test")
        return await client.get("/test")

    return call
