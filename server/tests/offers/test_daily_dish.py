import asyncio
from datetime import datetime, timedelta

import pytest


@pytest.fixture
def list_flags(reload_row):
    async def read(*offers):
        return [(await reload_row(offer)).is_daily_dish for offer in offers]

    return read


@pytest.mark.parametrize("previous_phase", ["active", "scheduled"])
@pytest.mark.parametrize("phase", ["draft", "future_draft"])
async def test_publish_daily_dish_clears_previous_flag_only(
    owner_client, create_offer_in_phase, reload_row, list_flags, previous_phase, phase
):
    previous = await create_offer_in_phase(previous_phase, is_daily_dish=True)
    offer = await create_offer_in_phase(phase, is_daily_dish=True)

    await owner_client.post(f"/offers/{offer.id}/publish")

    assert await list_flags(previous, offer) == [False, True]
    assert (await reload_row(previous)).status == previous_phase


async def test_create_draft_keeps_current_daily_dish(owner_client, offer_body, create_offer_in_phase, list_flags):
    current = await create_offer_in_phase("active", is_daily_dish=True)

    response = await owner_client.post("/offers", json=offer_body | {"isDailyDish": True})

    assert (response.status_code, await list_flags(current)) == (201, [True])


async def test_publish_daily_dish_keeps_that_of_other_restaurant(
    owner_client, create_restaurant, create_offer, create_offer_in_phase, list_flags
):
    other = await create_offer(await create_restaurant(), is_daily_dish=True)
    offer = await create_offer_in_phase("draft", is_daily_dish=True)

    await owner_client.post(f"/offers/{offer.id}/publish")

    assert await list_flags(other, offer) == [True, True]


async def test_daily_dish_day_is_tirane_date_of_start(owner_client, restaurant, create_offer, list_flags):
    def create_daily_dish(status, starts_at):
        return create_offer(restaurant, status=status, starts_at=datetime.fromisoformat(starts_at), is_daily_dish=True)

    july_10 = await create_daily_dish("scheduled", "2027-07-10T10:00Z")
    july_11 = await create_daily_dish("scheduled", "2027-07-11T10:00Z")
    offer = await create_daily_dish("draft", "2027-07-10T22:30Z")

    await owner_client.post(f"/offers/{offer.id}/publish")

    assert await list_flags(july_10, july_11, offer) == [True, False, True]


async def test_update_flag_of_active_offer_replaces_daily_dish(owner_client, create_offer_in_phase, list_flags):
    previous = await create_offer_in_phase("active", is_daily_dish=True)
    offer = await create_offer_in_phase("active")

    await owner_client.patch(f"/offers/{offer.id}", json={"isDailyDish": True})

    assert await list_flags(previous, offer) == [False, True]


async def test_update_day_of_daily_dish_replaces_that_of_new_day(
    owner_client, restaurant, create_offer, list_flags, clock
):
    tomorrow = clock.get_time() + timedelta(days=1)
    previous = await create_offer(restaurant, status="scheduled", starts_at=tomorrow, is_daily_dish=True)
    offer = await create_offer(restaurant, is_daily_dish=True)
    window = {"startsAt": "2027-03-11T18:00+01:00", "endsAt": "2027-03-11T22:00+01:00"}

    await owner_client.patch(f"/offers/{offer.id}", json=window)

    assert await list_flags(previous, offer) == [False, True]


async def test_concurrent_publishes_leave_one_daily_dish(owner_client, create_offer_in_phase, list_flags):
    offers = [await create_offer_in_phase(phase, is_daily_dish=True) for phase in ["draft", "future_draft"] * 3]

    responses = await asyncio.gather(*(owner_client.post(f"/offers/{offer.id}/publish") for offer in offers))

    assert [response.status_code for response in responses] == [200] * 6
    assert (await list_flags(*offers)).count(True) == 1


async def test_list_daily_dishes_returns_active_and_scheduled(owner_client, restaurant, create_offer, clock):
    _yesterday, today, tomorrow = [
        await create_offer(restaurant, starts_at=clock.get_time() + timedelta(days=days), is_daily_dish=True)
        for days in (-1, 0, 1)
    ]
    await create_offer(restaurant)
    await create_offer(restaurant, status="draft", is_daily_dish=True)

    response = await owner_client.get(f"/me/restaurants/{restaurant.id}/daily-dishes")

    assert [offer["id"] for offer in response.json()] == [str(today.id), str(tomorrow.id)]
