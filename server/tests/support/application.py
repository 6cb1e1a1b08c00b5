"""The application under test, with stand-ins for outside services, and HTTP clients for each role."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
from httpx import ASGITransport, AsyncClient

from dev.integrations import build_dev_integrations
from dev.settings import DevSettings
from pjata.app import create_app
from pjata.auth.tokens import create_access_token
from pjata.core.clock import TIRANE
from pjata.core.context import AppContext

WEDNESDAY_NOON = datetime(2027, 3, 10, 12, tzinfo=TIRANE)


class ManualClock:
    def __init__(self, time):
        self.set_time(time)

    def get_time(self):
        return self.time

    def set_time(self, time):
        self.time = time.astimezone(UTC)

    def advance_time(self, **duration):
        self.time += timedelta(**duration)


def build_settings(database_url, **overrides):
    """Build settings that ignore any service URL in the environment."""
    values = {
        "database_url": database_url,
        "broker_url": "memory://",
        "smtp_url": "",
        "geocoder_url": "",
        "push_gateway_url": "",
        "llm_base_url": None,
        "llm_model": None,
        "llm_vision_model": None,
        "admin_emails": frozenset(),
    }
    return DevSettings(_env_file=None, **values | overrides)


@pytest.fixture
def clock():
    return ManualClock(WEDNESDAY_NOON)


@pytest.fixture(scope="session")
def shared_settings(database_url):
    return build_settings(database_url)


@pytest.fixture
def settings(shared_settings, tmp_path):
    return shared_settings.model_copy(update={"media_directory": tmp_path / "media"})


@pytest.fixture
def integrations(settings, clock):
    """Assign an attribute to replace one outside service within a test."""
    return replace(build_dev_integrations(settings), clock=clock)


@pytest.fixture
def context(settings, integrations, engine):
    return AppContext(settings, integrations, engine)


@pytest.fixture
async def session(context):
    async with context.session_factory() as session:
        yield session


@pytest.fixture(scope="session")
def shared_app(shared_settings):
    return create_app(shared_settings, build_dev_integrations(shared_settings))


@pytest.fixture
def app(shared_app, context):
    shared_app.state.context = context
    return shared_app


@pytest.fixture
def build_client(app, settings, clock):
    """Build a client for `user`, or for a guest. Its access token stays valid when the clock advances."""

    def build(user=None):
        def add_access_token(request):
            request.headers["Authorization"] = f"Bearer {create_access_token(settings, user.auth_id, clock.get_time())}"
            return request

        return AsyncClient(
            transport=ASGITransport(app), base_url="https://api.test", auth=add_access_token if user else None
        )

    return build


@pytest.fixture
def guest_client(build_client):
    return build_client()


@pytest.fixture
def diner_client(build_client, diner):
    return build_client(diner)


@pytest.fixture
def owner_client(build_client, owner):
    return build_client(owner)
