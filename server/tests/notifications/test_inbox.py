from uuid import uuid4

import pytest
from sqlalchemy import update

from pjata.restaurants.models import Restaurant


@pytest.fixture
def client(build_client, follower):
    return build_client(follower)


async def list_items(client):
    return (await client.get("/notifications")).json()["items"]


async def get_unread_count(client):
    return (await client.get("/notifications/unread-count")).json()["unreadCount"]


@pytest.mark.parametrize(
    ("method", "path"), [("GET", ""), ("GET", "/unread-count"), ("POST", "/read"), ("POST", "/{id}/read")]
)
async def test_inbox_requires_sign_in(guest_client, method, path):
    response = await guest_client.request(method, "/notifications" + path.format(id=uuid4()))

    assert response.status_code == 401


async def test_inbox_lists_newest_first_with_current_offer_status(client, create_notified_offer, clock):
    older_offer = await create_notified_offer()
    clock.set_time(older_offer.ends_at)
    newer_offer = await create_notified_offer()

    items = await list_items(client)

    assert [(item["offer"]["id"], item["offer"]["status"]) for item in items] == [
        (str(newer_offer.id), "active"),
        (str(older_offer.id), "expired"),
    ]


async def test_pages_return_each_row_once_when_times_are_equal(client, create_notified_offer):
    offers = [await create_notified_offer() for _ in range(5)]

    first_page = (await client.get("/notifications", params={"limit": 3})).json()
    last_page = (await client.get("/notifications", params={"limit": 3, "cursor": first_page["nextCursor"]})).json()

    offer_ids = [item["offerId"] for item in first_page["items"] + last_page["items"]]
    assert sorted(offer_ids) == sorted(str(offer.id) for offer in offers)
    assert last_page["nextCursor"] is None


async def test_invalid_cursor_is_rejected(client):
    assert (await client.get("/notifications", params={"cursor": "abc"})).status_code == 422


async def test_inbox_omits_notifications_of_other_users(follower, diner_client, create_notified_offer):
    await create_notified_offer()

    assert (await list_items(diner_client), await get_unread_count(diner_client)) == ([], 0)


@pytest.mark.parametrize("status", ["draft", "suspended"])
async def test_inbox_omits_hidden_restaurant(client, create_notified_offer, session, status):
    await create_notified_offer()

    await session.execute(update(Restaurant).values(status=status))
    await session.commit()

    assert (await list_items(client), await get_unread_count(client)) == ([], 0)


async def test_mark_read_changes_one_notification(client, create_notified_offer):
    for _ in range(3):
        await create_notified_offer()
    item, *_ = await list_items(client)

    await client.post(f"/notifications/{item['id']}/read")

    assert await get_unread_count(client) == 2


@pytest.mark.parametrize("path", ["/notifications/{id}/read", "/notifications/read"])
async def test_repeated_mark_read_keeps_first_time(client, create_notified_offer, clock, path):
    await create_notified_offer()
    [item] = await list_items(client)
    await client.post(path.format(id=item["id"]))
    clock.advance_time(minutes=1)

    response = await client.post(path.format(id=item["id"]))

    assert (response.status_code, (await list_items(client))[0]["readAt"]) == (204, item["sentAt"])


async def test_mark_read_of_other_user_is_not_found(client, diner_client, create_notified_offer):
    await create_notified_offer()
    [item] = await list_items(client)

    assert (await diner_client.post(f"/notifications/{item['id']}/read")).status_code == 404


async def test_mark_all_read_changes_only_own_inbox(client, build_client, create_follower, create_notified_offer):
    other_client = build_client(await create_follower())
    for _ in range(2):
        await create_notified_offer()

    await client.post("/notifications/read")

    assert (await get_unread_count(client), await get_unread_count(other_client)) == (0, 2)
