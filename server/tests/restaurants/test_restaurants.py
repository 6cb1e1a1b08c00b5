import asyncio
from uuid import uuid4

import pytest

from pjata.core.errors import UnauthenticatedError
from pjata.follows.models import Follow
from pjata.restaurants.service import MAX_RESTAURANTS_PER_OWNER, publish_restaurant
from tests.support.validation import ALBANIAN_ONLY, get_error, get_field_errors


@pytest.fixture
def restaurant_body(category_ids):
    return {
        "name": "Piceri Vatra",
        "categoryIds": [str(category_ids["pizza"])],
        "address": "Rruga Pjetër Bogdani 12, Tiranë",
        "lat": 41.3275,
        "lng": 19.8187,
    }


@pytest.fixture
def post_restaurant(owner_client, restaurant_body):
    return lambda **overrides: owner_client.post("/restaurants", json=restaurant_body | overrides)


async def test_create_restaurant_sets_status_live(post_restaurant):
    response = await post_restaurant()

    assert (response.status_code, response.json()["status"]) == (201, "live")


async def test_create_restaurant_starts_menu_with_one_section(owner_client, post_restaurant):
    response = await post_restaurant()

    menu = (await owner_client.get(f"/me/restaurants/{response.json()['id']}/menu")).json()
    assert [section["name"] for section in menu["sections"]] == [{"sq": "Gatime", "en": "Dishes"}]


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("phone", "069 200 0000", "+355692000000"),
        ("phone", "+355 69 200 0000", "+355692000000"),
        ("phone", "00355692000000", "+355692000000"),
        ("phone", "+355 (0)69 200 0000", "+355692000000"),
        ("phone", "(+355) 42-200-000", "+35542200000"),
        ("phone", "  ", ""),
        ("name", "  Te   Ke\u0308ndi ", "Te Këndi"),
        ("name", "<script>{{count}}</script>", "<script>{{count}}</script>"),
    ],
)
async def test_create_restaurant_normalizes_field(post_restaurant, field, value, expected):
    response = await post_restaurant(**{field: value})

    assert response.json()[field] == expected


async def test_create_restaurant_keeps_category_order_without_duplicates(post_restaurant, category_ids):
    grill_id, pizza_id = str(category_ids["grill"]), str(category_ids["pizza"])

    response = await post_restaurant(categoryIds=[grill_id, pizza_id, grill_id])

    assert response.json()["categoryIds"] == [grill_id, pizza_id]


async def test_create_restaurant_stores_every_kind_of_hours(post_restaurant):
    hours = {
        "0": [["10:00", "00:00"]],
        "1": [["08:00", "24:00"]],
        "2": [["12:00", "16:00"], ["18:00", "22:30"]],
        "3": [],
        "4": [["18:00", "02:00"]],
        "5": [["00:00", "24:00"]],
    }

    response = await post_restaurant(hours=hours)

    assert response.json()["hours"] == hours


INVALID_FIELDS = [
    ({"name": "  "}, {"name": "required"}),
    ({"name": None}, {"name": "invalid"}),
    ({"name": "a" * 121}, {"name": "too_long"}),
    ({"name": "a\x00"}, {"name": "invalid"}),
    ({"address": ""}, {"address": "required"}),
    ({"categoryIds": []}, {"categoryIds": "required"}),
    ({"categoryIds": [str(uuid4())]}, {"categoryIds": "not_found"}),
    ({"lat": 91, "lng": -181}, {"lat": "too_large", "lng": "too_small"}),
    ({"phone": "400000"}, {"phone": "invalid_phone"}),
    ({"phone": "nuk kam"}, {"phone": "invalid_phone"}),
    ({"description": ALBANIAN_ONLY}, {"description.en": "required"}),
    ({"hours": {"2": [["12:00", "19:00"], ["18:00", "22:00"]]}}, {"hours.2": "hours_overlap"}),
    ({"hours": {"0": [["12:00", "24:01"]]}}, {"hours.0.0.1": "invalid"}),
    ({"hours": {"0": [["08:00", "09:00"], ["10:00", "11:00"], ["12:00", "13:00"]]}}, {"hours.0": "too_long"}),
    ({"coverKey": "0" * 32}, {"coverKey": "not_found"}),
]


@pytest.mark.parametrize(("overrides", "expected"), INVALID_FIELDS)
async def test_create_restaurant_rejects_invalid_field(post_restaurant, overrides, expected):
    response = await post_restaurant(**overrides)

    assert get_field_errors(response) == expected


@pytest.mark.parametrize(("changes", "expected"), INVALID_FIELDS)
async def test_update_restaurant_rejects_invalid_field(owner_client, restaurant, changes, expected):
    response = await owner_client.patch(f"/restaurants/{restaurant.id}", json=changes)

    assert get_field_errors(response) == expected


async def test_create_restaurant_with_existing_id_conflicts(post_restaurant, restaurant):
    response = await post_restaurant(id=str(restaurant.id))

    assert get_error(response) == (409, "already_exists")


async def test_concurrent_creates_stop_at_restaurant_limit(post_restaurant):
    responses = await asyncio.gather(*(post_restaurant() for _ in range(MAX_RESTAURANTS_PER_OWNER + 3)))

    assert [get_error(response) for response in responses if response.is_error] == [(409, "limit_reached")] * 3


async def test_list_restaurants_counts_followers_and_items_per_restaurant(
    owner_client, restaurant, section, create_restaurant, create_menu_item, insert_row, diner, clock
):
    await create_menu_item(section)
    await create_menu_item(section, status="draft")
    clock.advance_time(minutes=1)
    now = clock.get_time()
    await insert_row(Follow(user_id=diner.id, target_type="restaurant", target_id=restaurant.id, created_at=now))
    await create_restaurant()

    response = await owner_client.get("/me/restaurants")

    assert [(row["followerCount"], row["menuItemCount"]) for row in response.json()] == [(1, 2), (0, 0)]


async def test_list_restaurants_returns_suspension_reason(owner_client, create_restaurant):
    await create_restaurant(status="suspended", suspension_reason="Wrong prices")

    response = await owner_client.get("/me/restaurants")

    assert [(row["status"], row["suspensionReason"]) for row in response.json()] == [("suspended", "Wrong prices")]


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"address": "Rruga Taulantia, Durrës", "lat": 41.3111, "lng": 19.4392}, (41.3111, 19.4392)),
        ({"phone": "069 200 0000"}, (41.3275, 19.8187)),
    ],
)
async def test_update_restaurant_changes_coordinates_only_when_sent(
    owner_client, restaurant, reload_row, changes, expected
):
    await owner_client.patch(f"/restaurants/{restaurant.id}", json=changes)

    stored = await reload_row(restaurant)
    assert (stored.lat, stored.lng) == expected


@pytest.mark.parametrize("status", ["draft", "suspended"])
async def test_update_restaurant_keeps_status(owner_client, create_restaurant, status):
    restaurant = await create_restaurant(status=status)

    response = await owner_client.patch(f"/restaurants/{restaurant.id}", json={"phone": "0692000000", "status": "live"})

    assert (response.json()["phone"], response.json()["status"]) == ("+355692000000", status)


async def test_update_unpublished_restaurant_accepts_description_in_one_language(owner_client, create_restaurant):
    restaurant = await create_restaurant(status="draft")

    response = await owner_client.patch(f"/restaurants/{restaurant.id}", json={"description": ALBANIAN_ONLY})

    assert response.json()["description"] == ALBANIAN_ONLY


@pytest.mark.parametrize("status", ["draft", "live"])
@pytest.mark.parametrize(("action", "expected"), [("publish", "live"), ("unpublish", "draft")])
async def test_status_action_sets_status(owner_client, create_restaurant, status, action, expected):
    restaurant = await create_restaurant(status=status)

    response = await owner_client.post(f"/restaurants/{restaurant.id}/{action}")

    assert response.json()["status"] == expected


@pytest.mark.parametrize("action", ["publish", "unpublish"])
async def test_status_action_cannot_lift_suspension(owner_client, create_restaurant, action):
    restaurant = await create_restaurant(status="suspended")

    response = await owner_client.post(f"/restaurants/{restaurant.id}/{action}")

    assert get_error(response) == (409, "restaurant_suspended")


async def test_publish_restaurant_rejects_description_in_one_language(owner_client, create_restaurant):
    restaurant = await create_restaurant(status="draft", description=ALBANIAN_ONLY)

    response = await owner_client.post(f"/restaurants/{restaurant.id}/publish")

    assert get_field_errors(response) == {"description.en": "required"}


async def test_publish_restaurant_fails_when_deletion_follows_authentication(
    session, create_user, create_restaurant, clock
):
    owner = await create_user(role="owner", deletion_requested_at=clock.get_time())
    restaurant = await create_restaurant(owner_id=owner.id, status="draft")

    with pytest.raises(UnauthenticatedError):
        await publish_restaurant(session, owner, restaurant.id, clock.get_time())
