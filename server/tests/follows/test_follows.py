import asyncio
from uuid import uuid4

import pytest

from pjata.follows.models import Follow


def build_target(target_type, target_id):
    return {"targetType": target_type, "targetId": str(target_id)}


@pytest.fixture(params=["restaurant", "category"])
def target(request, restaurant, category_ids):
    return build_target(request.param, restaurant.id if request.param == "restaurant" else category_ids["pizza"])


async def list_followed_ids(client):
    following = (await client.get("/follows")).json()
    return [row["id"] for row in following["restaurants"] + following["categories"]]


@pytest.mark.parametrize("method", ["GET", "POST", "DELETE"])
async def test_follows_require_sign_in(guest_client, method):
    assert (await guest_client.request(method, "/follows")).status_code == 401


async def test_create_follow_adds_target_to_list(diner_client, target):
    response = await diner_client.post("/follows", json=target)

    assert response.status_code == 201
    assert await list_followed_ids(diner_client) == [target["targetId"]]


async def test_concurrent_creates_return_same_follow(diner_client, target):
    responses = await asyncio.gather(*(diner_client.post("/follows", json=target) for _ in range(4)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_create_follow_of_unknown_target_is_not_found(diner_client, target):
    assert (await diner_client.post("/follows", json=target | {"targetId": str(uuid4())})).status_code == 404


async def test_create_follow_with_wrong_target_type_is_not_found(diner_client, restaurant):
    assert (await diner_client.post("/follows", json=build_target("category", restaurant.id))).status_code == 404


@pytest.mark.parametrize("status", ["draft", "suspended"])
async def test_create_follow_of_hidden_restaurant_is_not_found(diner_client, create_restaurant, status):
    restaurant = await create_restaurant(status=status)

    assert (await diner_client.post("/follows", json=build_target("restaurant", restaurant.id))).status_code == 404


async def test_list_follows_returns_distance_and_offer_count(diner_client, restaurant, create_offer):
    await create_offer(restaurant)
    await diner_client.post("/follows", json=build_target("restaurant", restaurant.id))

    response = await diner_client.get("/follows", params={"lat": 41.3275, "lng": 19.8547})

    [summary] = response.json()["restaurants"]
    assert (summary["distanceKm"], summary["activeOfferCount"]) == (3.0, 1)


async def test_list_follows_returns_oldest_first(diner_client, category_ids, clock):
    slugs = ["cafe", "pizza", "byrek"]
    for slug in slugs:
        await diner_client.post("/follows", json=build_target("category", category_ids[slug]))
        clock.advance_time(seconds=1)

    response = await diner_client.get("/follows")

    assert [category["slug"] for category in response.json()["categories"]] == slugs


@pytest.mark.parametrize("status", ["draft", "suspended"])
async def test_list_follows_omits_hidden_restaurant(diner, diner_client, create_restaurant, insert_row, clock, status):
    hidden = await create_restaurant(status=status)
    follow = Follow(user_id=diner.id, target_type="restaurant", target_id=hidden.id, created_at=clock.get_time())
    await insert_row(follow)

    assert await list_followed_ids(diner_client) == []


async def test_delete_follow_removes_only_own_follow(diner_client, owner_client, target):
    for client in (diner_client, owner_client):
        await client.post("/follows", json=target)

    await diner_client.delete("/follows", params=target)

    assert [await list_followed_ids(client) for client in (diner_client, owner_client)] == [[], [target["targetId"]]]


async def test_delete_missing_follow_succeeds(diner_client, target):
    assert (await diner_client.delete("/follows", params=target)).status_code == 204
