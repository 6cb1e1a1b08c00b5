import asyncio
import os
import shutil
from datetime import UTC, datetime, timedelta

import httpx
import pytest
from sqlalchemy import select, update

from benchmarks.api_process import find_free_port, wait_until_listening
from pjata.core.database import create_unpooled_engine
from pjata.offers.models import Offer
from tests.support.factories import TIRANA_CENTRE

TIMEOUT_SECONDS = 90

pytestmark = pytest.mark.skipif(
    shutil.which("redis-server") is None and not os.environ.get("CI"), reason="redis-server is not installed"
)


@pytest.fixture
def environment(environment, empty_database_url):
    """Use an empty database, which the release's own migrations must fill."""
    return environment | {"DATABASE_URL": empty_database_url}


@pytest.fixture
def deployed_api(environment, start_service, start_module, start_api):
    redis_port = find_free_port()
    redis = start_service("redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", "")
    wait_until_listening(redis.process, redis_port)
    environment["BROKER_URL"] = f"redis://127.0.0.1:{redis_port}"
    assert start_module("alembic upgrade head").process.wait(TIMEOUT_SECONDS) == 0
    start_module("celery --app pjata.worker --quiet worker --queues default,scans --concurrency 1")
    start_module("celery --app pjata.worker --quiet beat")
    return start_api()


def schedule_offer(client):
    category_id = client.get("/categories").json()[0]["id"]
    restaurant_body = {"name": "Piceri Vatra", "categoryIds": [category_id], "address": "Tiranë", **TIRANA_CENTRE}
    restaurant = client.post("/restaurants", json=restaurant_body).raise_for_status().json()
    starts_at = datetime.now(UTC) + timedelta(hours=1)
    offer_body = {
        "restaurantId": restaurant["id"],
        "title": {"sq": "Pica", "en": "Pizza"},
        # Unlike a daily offer, it may cross midnight.
        "type": "last_minute",
        "offerPriceLek": 500,
        "startsAt": starts_at.isoformat(),
        "endsAt": (starts_at + timedelta(hours=1)).isoformat(),
    }
    offer = client.post("/offers", json=offer_body).raise_for_status().json()
    return client.post(f"/offers/{offer['id']}/publish").raise_for_status().json()


async def set_offer_start_to_now(database_url):
    """The production processes use the system clock, so the offer moves instead. Its status stays scheduled."""
    async with create_unpooled_engine(database_url).begin() as connection:
        await connection.execute(update(Offer).values(starts_at=datetime.now(UTC)))


async def wait_for_notified_offer_status(database_url):
    """Read the stored status, because the API derives an offer's status from the time even without a worker."""
    async with create_unpooled_engine(database_url).connect() as connection, asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if status := await connection.scalar(select(Offer.status).where(Offer.notified_at.is_not(None))):
                return status
            await asyncio.sleep(0.2)


async def test_worker_activates_scheduled_offer(deployed_api, sign_in_as_owner, environment):
    with httpx.Client(base_url=deployed_api.url, timeout=TIMEOUT_SECONDS) as client:
        sign_in_as_owner(client)
        offer = schedule_offer(client)

    await set_offer_start_to_now(environment["DATABASE_URL"])

    assert offer["status"] == "scheduled"
    assert await wait_for_notified_offer_status(environment["DATABASE_URL"]) == "active"
