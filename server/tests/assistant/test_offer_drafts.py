import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete, update

from pjata.menus.models import MenuItem
from pjata.offers.models import Offer
from pjata.restaurants.models import Restaurant, RestaurantStatus
from pjata.users.models import User, UserRole


@pytest.fixture
async def reply(propose_offer):
    return await propose_offer(end_time="15:00")


@pytest.fixture
async def edited_offer_id(owner_client, reply, clock):
    """Save the draft with another price, as the offer editor does."""
    body = reply["draftAction"]["payload"] | {"startsAt": clock.get_time().isoformat(), "offerPriceLek": 450}
    return (await owner_client.post("/offers", json=body)).json()["id"]


async def test_confirm_publishes_offer(owner_client, reply, list_rows):
    response = await owner_client.post(f"/chat/{reply['id']}/confirm")

    [offer] = await list_rows(Offer)
    assert (offer.status, offer.created_via, offer.offer_price_lek) == ("active", "assistant", 500)
    assert response.json()["draftAction"]["state"] == "confirmed"


async def test_confirm_resolves_start_and_duration(owner_client, propose_offer, list_rows, clock):
    reply = await propose_offer(is_last_minute=True, duration_minutes=240)
    clock.advance_time(minutes=20)

    await owner_client.post(f"/chat/{reply['id']}/confirm")

    [offer] = await list_rows(Offer)
    assert (offer.starts_at, offer.ends_at) == (clock.get_time(), clock.get_time() + timedelta(hours=4))


async def test_confirm_replaces_daily_dish(owner_client, propose_offer, create_offer, restaurant, list_rows):
    await create_offer(restaurant, is_daily_dish=True)
    reply = await propose_offer(is_daily_dish=True)

    await owner_client.post(f"/chat/{reply['id']}/confirm")

    assert [offer.created_via for offer in await list_rows(Offer) if offer.is_daily_dish] == ["assistant"]


async def test_concurrent_confirms_publish_one_offer(owner_client, reply, list_rows):
    responses = await asyncio.gather(*(owner_client.post(f"/chat/{reply['id']}/confirm") for _ in range(5)))

    assert {(response.status_code, response.text) for response in responses} == {(200, responses[0].text)}
    assert len(await list_rows(Offer)) == 1


async def test_confirm_validates_at_current_time(owner_client, reply, list_rows, clock):
    clock.advance_time(hours=4)

    response = await owner_client.post(f"/chat/{reply['id']}/confirm")

    assert (response.status_code, response.json()["fieldErrors"][0]["field"]) == (422, "endsAt")
    assert await list_rows(Offer) == []


async def test_history_validates_at_current_time(owner_client, reply, get_newest_message, clock):
    clock.advance_time(hours=4)

    draft = (await get_newest_message(owner_client))["draftAction"]

    assert [error["field"] for error in draft["fieldErrors"]] == ["endsAt"]


async def test_confirmed_draft_has_no_errors_after_its_end(owner_client, reply, get_newest_message, clock):
    await owner_client.post(f"/chat/{reply['id']}/confirm")
    clock.advance_time(hours=4)

    draft = (await get_newest_message(owner_client))["draftAction"]

    assert (draft["state"], draft["fieldErrors"]) == ("confirmed", [])


async def test_confirm_drops_deleted_menu_item(owner_client, propose_offer, create_menu_item, section, session):
    menu_item = await create_menu_item(section)
    reply = await propose_offer(title=menu_item.name)
    await session.execute(delete(MenuItem))
    await session.commit()

    draft = (await owner_client.post(f"/chat/{reply['id']}/confirm")).json()["draftAction"]

    assert (draft["state"], draft["payload"]["menuItemId"]) == ("confirmed", None)


@pytest.mark.parametrize(
    ("editor_actions", "expected_status"),
    [([], "active"), (["publish"], "active"), (["publish", "withdraw"], "withdrawn")],
)
async def test_confirm_after_edit_uses_the_edited_offer(
    owner_client, reply, edited_offer_id, list_rows, editor_actions, expected_status
):
    for action in editor_actions:
        await owner_client.post(f"/offers/{edited_offer_id}/{action}")

    draft = (await owner_client.post(f"/chat/{reply['id']}/confirm")).json()["draftAction"]

    [offer] = await list_rows(Offer)
    assert (offer.status, offer.created_via, offer.offer_price_lek) == (expected_status, "assistant", 450)
    assert (draft["state"], draft["payload"]["offerPriceLek"]) == ("confirmed", 450)


async def test_draft_published_in_editor_cannot_be_discarded(owner_client, reply, edited_offer_id):
    await owner_client.post(f"/offers/{edited_offer_id}/publish")

    response = await owner_client.post(f"/chat/{reply['id']}/discard")

    assert response.status_code == 409


async def test_discard_is_stored(owner_client, reply, get_newest_message):
    await owner_client.post(f"/chat/{reply['id']}/discard")

    assert (await get_newest_message(owner_client))["draftAction"]["state"] == "discarded"


@pytest.mark.parametrize(
    ("first_action", "second_action", "expected_status"),
    [
        ("confirm", "confirm", 200),
        ("discard", "discard", 200),
        ("confirm", "discard", 409),
        ("discard", "confirm", 409),
    ],
)
async def test_state_is_final(owner_client, reply, first_action, second_action, expected_status):
    await owner_client.post(f"/chat/{reply['id']}/{first_action}")

    response = await owner_client.post(f"/chat/{reply['id']}/{second_action}")

    assert response.status_code == expected_status


@pytest.mark.parametrize("action", ["confirm", "discard"])
async def test_another_owners_draft_returns_404(build_client, create_user, reply, action):
    client = build_client(await create_user(role=UserRole.OWNER))

    response = await client.post(f"/chat/{reply['id']}/{action}")

    assert response.status_code == 404


async def test_message_without_draft_returns_404(owner_client, send_message):
    reply = await send_message(owner_client, "Hello")

    response = await owner_client.post(f"/chat/{reply['id']}/confirm")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("statement", "expected_code"),
    [
        (update(User).values(role=UserRole.DINER), "forbidden"),
        (update(Restaurant).values(status=RestaurantStatus.SUSPENDED), "restaurant_suspended"),
    ],
)
async def test_confirm_checks_current_permission(owner_client, reply, session, list_rows, statement, expected_code):
    await session.execute(statement)
    await session.commit()

    response = await owner_client.post(f"/chat/{reply['id']}/confirm")

    assert (response.json()["code"], await list_rows(Offer)) == (expected_code, [])
