import json
from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

from tests.support.validation import get_field_errors


@pytest.fixture
def list_offer_ids(owner_client, restaurant):
    """Read every page, two offers at a time."""

    async def fetch(**params):
        response = await owner_client.get(f"/me/restaurants/{restaurant.id}/offers", params=params | {"limit": 2})
        page = response.json()
        remaining_ids = await fetch(**params | {"cursor": page["nextCursor"]}) if page["nextCursor"] else []
        return [offer["id"] for offer in page["items"]] + remaining_ids

    return fetch


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("active", {"active", "due_to_start"}),
        ("scheduled", {"scheduled"}),
        ("draft", {"draft", "future_draft"}),
        ("ended", {"withdrawn", "due_to_end", "expired"}),
    ],
)
async def test_list_offers_filters_by_effective_status(list_offer_ids, phase_by_offer_id, state, expected):
    offer_ids = await list_offer_ids(state=state)

    assert {phase_by_offer_id[offer_id] for offer_id in offer_ids} == expected


@pytest.mark.usefixtures("phase_by_offer_id")
async def test_count_offers_groups_by_effective_status(owner_client, restaurant, create_restaurant, create_offer):
    await create_offer(await create_restaurant())

    response = await owner_client.get(f"/me/restaurants/{restaurant.id}/offer-counts")

    assert response.json() == {"active": 2, "scheduled": 1, "draft": 2, "ended": 3}


@pytest.mark.parametrize(
    ("phase", "params", "expected_indexes"),
    [
        ("active", {"state": "active"}, [0, 1, 2]),
        ("scheduled", {"state": "scheduled"}, [0, 1, 2]),
        ("draft", {"state": "draft"}, [2, 1, 0]),
        ("expired", {"state": "ended"}, [2, 1, 0]),
        ("active", {}, [2, 1, 0]),
    ],
)
async def test_list_offers_orders_by_state(
    list_offer_ids, create_offer_in_phase, clock, phase, params, expected_indexes
):
    created_ids = []
    for _ in range(3):
        created_ids.append(str((await create_offer_in_phase(phase)).id))
        clock.advance_time(minutes=1)

    offer_ids = await list_offer_ids(**params)

    assert offer_ids == [created_ids[index] for index in expected_indexes]


@pytest.mark.parametrize("params", [{}, {"state": "active"}])
async def test_list_offers_with_equal_times_returns_each_once(list_offer_ids, create_offer_in_phase, params):
    offers = [await create_offer_in_phase("active") for _ in range(5)]

    offer_ids = await list_offer_ids(**params)

    assert sorted(offer_ids) == sorted(str(offer.id) for offer in offers)


@pytest.mark.parametrize("time", ["yesterday", "0001-01-01T00:00:00+14:00"])
async def test_list_offers_rejects_invalid_cursor(owner_client, restaurant, time):
    cursor = urlsafe_b64encode(json.dumps({"time": time, "id": str(uuid4())}).encode()).decode()

    response = await owner_client.get(f"/me/restaurants/{restaurant.id}/offers", params={"cursor": cursor})

    assert get_field_errors(response) == {"cursor": "invalid"}
