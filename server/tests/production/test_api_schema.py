"""Schemathesis generates valid and invalid requests for every operation, from a fixed seed.

Random ids match no row, so most generated values that `known_values` names are replaced by those of real rows.
FUZZ_EXAMPLE_COUNT and FUZZ_SEED select a longer or a different run.
"""

import asyncio
import os
from datetime import timedelta
from uuid import uuid4

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies
from schemathesis import GenerationMode, checks

from dev.integrations import build_dev_integrations
from pjata.app import create_app
from pjata.auth.tokens import create_access_token
from pjata.follows.models import Follow
from pjata.notifications.models import Notification
from pjata.scans.models import ScanJob
from tests.support.application import build_settings
from tests.support.factories import TIRANA_CENTRE
from tests.support.images import build_image
from tests.support.network import format_address, serve_app

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 12))
SEED = int(os.environ.get("FUZZ_SEED", 1))
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
SHOULD_USE_KNOWN_VALUE = strategies.sampled_from([True, True, True, True, False])
# These need a WebSocket upgrade, an emailed code, a refresh token or an offer that is not active.
OPERATIONS_WITHOUT_SUCCESS = {
    "GET /live",
    "POST /auth/tokens",
    "POST /auth/refresh",
    "POST /auth/sign-out",
    "DELETE /offers/{offer_id}",
    "POST /offers/{offer_id}/duplicate",
}


def load_operations():
    settings = build_settings("postgresql:///unused")
    document = create_app(settings, build_dev_integrations(settings)).openapi()
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    return [result.ok() for result in schemathesis.openapi.from_dict(document, config=config).get_all_operations()]


@pytest.fixture(scope="module")
async def base_url(shared_app):
    async with serve_app(shared_app, lifespan="off") as server_socket:
        yield f"http://{format_address(server_socket)}"


@pytest.fixture
async def known_values(owner_client, owner, restaurant, section, create_menu_item, create_offer, insert_row, clock):
    """Values by parameter or field name, with which a request reaches the owner's rows."""
    now = clock.get_time()
    media_key = (await owner_client.post("/media", files={"file": build_image()})).json()["key"]
    # With one id for both, the same `ids` value orders sections and items.
    item = await create_menu_item(section, id=section.id)
    offer = await create_offer(restaurant, quantity=100, is_daily_dish=True)
    exchange = (await owner_client.post("/chat", json={"text": "Post a 500 lek lunch offer until 15:00"})).json()
    await insert_row(Follow(user_id=owner.id, target_type="restaurant", target_id=restaurant.id, created_at=now))
    notification = await insert_row(
        Notification(user_id=owner.id, offer_id=offer.id, restaurant_id=restaurant.id, local_date=now, sent_at=now)
    )
    scan_item = {
        "id": str(uuid4()),
        "section": "",
        "name": "Byrek",
        "description": "",
        "priceLek": 90,
        "language": "sq",
    }
    scan = ScanJob(restaurant_id=restaurant.id, image_key=media_key, enqueued_at=now, created_at=now)
    scan.state, scan.items = "ready", [scan_item]
    await insert_row(scan)
    values_by_names = {
        "restaurant_id restaurantId targetId": str(restaurant.id),
        "targetType": "restaurant",
        "offer_id": str(offer.id),
        "section_id sectionId": str(section.id),
        "item_id menuItemId": str(item.id),
        "ids": [str(section.id)],
        "notification_id": str(notification.id),
        "message_id": exchange["reply"]["id"],
        "scan_id": str(scan.id),
        "items": [scan_item],
        "key photoKey coverKey": media_key,
        "file": build_image(),
        "category categoryIds": [str(restaurant.category_ids[0])],
        "title": {"sq": "Byrek", "en": "Pie"},
        "offerPriceLek": 500,
        "startsAt": now.isoformat(),
        "endsAt": (now + timedelta(hours=1)).isoformat(),
        "email": owner.email,
        "phone": "069 200 0000",
    }
    values = {name: value for names, value in values_by_names.items() for name in names.split()}
    return values | TIRANA_CENTRE | {"south": 41, "north": 42, "west": 19, "east": 20}


def fuzz_operation(operation, base_url, headers, known_values):
    """Check each response, and return their status codes."""
    status_codes = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        # Shrinking would replay requests against rows that earlier requests have changed.
        phases=[hypothesis.Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(strategies.one_of([operation.as_strategy(mode) for mode in GenerationMode]), strategies.data())
    def check_case(case, data):
        for values in (case.path_parameters, case.query, case.body):
            if isinstance(values, dict):
                names = [name for name in values if name in known_values and data.draw(SHOULD_USE_KNOWN_VALUE)]
                values.update({name: known_values[name] for name in names})
        status_codes.append(case.call_and_validate(base_url, headers=headers, checks=CHECKS).status_code)

    check_case()
    return status_codes


@pytest.mark.parametrize("role", ["guest", "owner"])
@pytest.mark.parametrize("operation", load_operations(), ids=lambda operation: operation.label)
async def test_responses_conform_to_schema(operation, role, base_url, known_values, owner, settings, clock):
    token = create_access_token(settings, owner.auth_id, clock.get_time())
    headers = {"Authorization": f"Bearer {token}"} if role == "owner" else {}

    status_codes = await asyncio.to_thread(fuzz_operation, operation, base_url, headers, known_values)

    if role == "owner" and operation.label not in OPERATIONS_WITHOUT_SUCCESS:
        assert min(status_codes) < 300, "No request succeeded. Add the operation's required fields to known_values."
