"""Walks every route that depends on `get_current_owner`. A new route fails here until it has a request below."""

from io import BytesIO
from uuid import uuid4

import pytest
from fastapi.encoders import jsonable_encoder
from fastapi.routing import APIRoute
from sqlalchemy import Text, cast, literal_column, select

from pjata.app import ROUTERS
from pjata.auth.dependencies import get_current_owner
from pjata.media.service import store_upload
from pjata.scans.models import ScanJob
from tests.support.database import TABLES
from tests.support.images import build_image
from tests.support.validation import BOTH_LANGUAGES, VALIDATION_CASES


def requires_owner(dependant):
    return dependant.call is get_current_owner or any(map(requires_owner, dependant.dependencies))


OWNER_ROUTES = {
    route.name: route
    for router in ROUTERS
    for route in router.routes
    if isinstance(route, APIRoute) and requires_owner(route.dependant)
}
# These take no id of an existing row, so they are open to every owner.
UNSCOPED_ROUTE_NAMES = {"list_owned_restaurants", "create_restaurant", "upload_media", "translate_texts"}
OFFER_STATUS_BY_ROUTE_NAME = {"withdraw_offer": "active", "record_sale": "active", "duplicate_offer": "expired"}


def build_request_options(route_name, ids):
    """Return the body of a valid request, as keyword arguments of `AsyncClient.request`."""
    files = {"file": ("photo.jpg", build_image((40, 30)))}
    multipart_options = {
        "upload_media": {"files": files},
        "create_scan": {"files": files, "data": {"restaurantId": ids["restaurant_id"]}},
    }
    json_bodies = {
        "create_restaurant": {"name": "A", "categoryIds": [ids["category_id"]], "address": "B", "lat": 41, "lng": 19},
        "update_restaurant": {"name": "Vatra"},
        "reorder_menu_sections": {"ids": [ids["section_id"]]},
        "reorder_menu_items": {"ids": [ids["item_id"]]},
        "create_menu_section": {"restaurantId": ids["restaurant_id"], "name": BOTH_LANGUAGES},
        "update_menu_section": {"name": BOTH_LANGUAGES},
        "create_menu_item": VALIDATION_CASES["menuItems"]["base"] | {"sectionId": ids["section_id"]},
        "update_menu_item": {"priceLek": 1},
        "create_offer": VALIDATION_CASES["offers"]["base"] | {"restaurantId": ids["restaurant_id"]},
        "update_offer": {"offerPriceLek": 1},
        "translate_texts": {"texts": [BOTH_LANGUAGES]},
        "save_scan_items": {"items": [{"id": ids["scan_item_id"], "name": "Byrek", "priceLek": 100}]},
    }
    return multipart_options.get(route_name, {"json": json_bodies.get(route_name)})


@pytest.fixture
async def scan_job(session, settings, owner, restaurant, insert_row, clock):
    now = clock.get_time()
    image_key = await store_upload(session, settings, owner, BytesIO(build_image((40, 30))), now, is_private=True)
    item = {"id": str(uuid4()), "section": "", "name": "Byrek", "description": "", "price_lek": 100, "language": "sq"}
    values = {"image_key": image_key, "state": "ready", "items": [item], "enqueued_at": now, "created_at": now}
    return await insert_row(ScanJob(restaurant_id=restaurant.id, **values))


@pytest.fixture
async def draft_message_id(owner_client, restaurant):
    response = await owner_client.post("/chat", json={"text": "Post a 500 lek lunch offer"})
    return response.json()["reply"]["id"]


@pytest.fixture
async def owner_request(route_name, restaurant, section, scan_job, draft_message_id, create_menu_item, create_offer):
    """A request to the route `route_name` that is valid for the owner of `restaurant`."""
    item = await create_menu_item(section, status="draft")
    offer = await create_offer(restaurant, status=OFFER_STATUS_BY_ROUTE_NAME.get(route_name, "draft"), quantity=3)
    ids = {
        "restaurant_id": restaurant.id,
        "category_id": restaurant.category_ids[0],
        "section_id": section.id,
        "item_id": item.id,
        "offer_id": offer.id,
        "message_id": draft_message_id,
        "scan_id": scan_job.id,
        "scan_item_id": scan_job.items[0]["id"],
    }
    route = OWNER_ROUTES[route_name]
    [method] = route.methods
    return {
        "method": method,
        "url": route.path.format(**ids),
        **build_request_options(route_name, jsonable_encoder(ids)),
    }


@pytest.fixture
def dump_database(engine):
    async def dump():
        async with engine.connect() as connection:
            statements = [select(cast(literal_column(table.name), Text)).select_from(table) for table in TABLES]
            return [sorted(await connection.scalars(statement)) for statement in statements]

    return dump


def test_owner_routes_are_discovered():
    assert set(OWNER_ROUTES) > UNSCOPED_ROUTE_NAMES | set(OFFER_STATUS_BY_ROUTE_NAME)


@pytest.mark.parametrize("route_name", OWNER_ROUTES)
async def test_owner_route_accepts_owner(owner_client, owner_request):
    response = await owner_client.request(**owner_request)

    assert response.is_success, response.text


@pytest.mark.parametrize(
    ("route_name", "role", "expected_status"),
    [
        *((name, None, 401) for name in OWNER_ROUTES),
        *((name, "diner", 403) for name in OWNER_ROUTES),
        *((name, "owner", 404) for name in OWNER_ROUTES if name not in UNSCOPED_ROUTE_NAMES),
    ],
)
async def test_owner_route_rejects_other_caller_without_changes(
    build_client, create_user, owner_request, dump_database, role, expected_status
):
    client = build_client(await create_user(role=role) if role else None)
    previous_dump = await dump_database()

    response = await client.request(**owner_request)

    assert response.status_code == expected_status
    assert await dump_database() == previous_dump


@pytest.mark.usefixtures("restaurant")
async def test_list_restaurants_omits_those_of_other_owners(build_client, create_user):
    response = await build_client(await create_user(role="owner")).get("/me/restaurants")

    assert response.json() == []


@pytest.mark.parametrize("path", ["/offers", "/menu-items", "/offers/{0.id}", "/restaurants/{0.restaurant_id}/menu"])
@pytest.mark.parametrize("is_draft", [True, False])
async def test_public_route_omits_only_drafts(
    guest_client, restaurant, section, create_menu_item, create_offer, path, is_draft
):
    overrides = {"status": "draft"} if is_draft else {}
    await create_menu_item(section, name=BOTH_LANGUAGES, **overrides)
    offer = await create_offer(restaurant, title=BOTH_LANGUAGES, **overrides)

    response = await guest_client.get(path.format(offer), params={"lat": restaurant.lat, "lng": restaurant.lng})

    assert (BOTH_LANGUAGES["en"] not in response.text) is is_draft
