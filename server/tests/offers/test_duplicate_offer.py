import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from pjata.core.clock import TIRANE
from pjata.offers.duplication import get_next_window
from pjata.offers.models import Offer
from tests.support.validation import BOTH_LANGUAGES, get_error


def parse_local_time(text):
    return datetime.fromisoformat(f"2027-{text}").replace(tzinfo=TIRANE).astimezone(UTC)


@pytest.mark.parametrize(
    ("offer_type", "window", "now", "expected"),
    [
        ("daily", ("03-01 12:00", "03-01 15:00"), "03-10 09:00", ("03-10 12:00", "03-10 15:00")),
        ("daily", ("03-01 12:00", "03-01 15:00"), "03-10 14:59", ("03-10 12:00", "03-10 15:00")),
        ("daily", ("03-01 12:00", "03-01 15:00"), "03-10 15:00", ("03-11 12:00", "03-11 15:00")),
        ("daily", ("03-20 12:00", "03-20 15:00"), "03-10 09:00", ("03-10 12:00", "03-10 15:00")),
        ("daily", ("03-01 18:00", "03-02 00:00"), "03-10 00:30", ("03-10 18:00", "03-11 00:00")),
        ("daily", ("03-27 12:00", "03-27 15:00"), "03-27 16:00", ("03-28 12:00", "03-28 15:00")),
        ("daily", ("03-01 00:00", "03-02 00:00"), "10-31 09:00", ("10-31 00:00", "11-01 00:00")),
        ("daily", ("03-01 02:30", "03-01 03:00"), "03-28 00:00", ("03-28 03:30", "03-28 04:00")),
        ("last_minute", ("03-01 21:00", "03-01 22:30"), "03-10 23:10", ("03-10 23:10", "03-11 00:40")),
    ],
)
def test_get_next_window(offer_type, window, now, expected):
    starts_at, ends_at = map(parse_local_time, window)
    offer = Offer(type=offer_type, starts_at=starts_at, ends_at=ends_at)

    assert get_next_window(offer, parse_local_time(now)) == tuple(map(parse_local_time, expected))


@pytest.mark.parametrize(
    ("phase", "offer_type", "expected"),
    [
        ("withdrawn", "daily", "active"),
        ("expired", "daily", "scheduled"),
        ("due_to_end", "daily", "scheduled"),
        ("expired", "last_minute", "active"),
    ],
)
async def test_duplicate_offer_publishes_copy(owner_client, create_offer_in_phase, phase, offer_type, expected):
    offer = await create_offer_in_phase(phase, type=offer_type)

    response = await owner_client.post(f"/offers/{offer.id}/duplicate")

    assert (response.status_code, response.json()["status"]) == (201, expected)


async def test_duplicate_offer_copies_content_and_restores_quantity(
    owner_client, restaurant, section, create_menu_item, create_offer
):
    item = await create_menu_item(section)
    content = {"menu_item_id": item.id, "description": BOTH_LANGUAGES, "is_daily_dish": True}
    offer = await create_offer(restaurant, status="expired", quantity=0, initial_quantity=6, **content)
    duplicate_id = str(uuid4())

    response = await owner_client.post(f"/offers/{offer.id}/duplicate", json={"id": duplicate_id})

    original = (await owner_client.get(f"/me/offers/{offer.id}")).json()
    assert response.json() == original | {"id": duplicate_id, "status": "active", "quantity": 6}


async def test_retried_duplicate_returns_same_copy(owner_client, create_offer_in_phase):
    offer = await create_offer_in_phase("withdrawn")
    body = {"id": str(uuid4())}

    responses = await asyncio.gather(*(owner_client.post(f"/offers/{offer.id}/duplicate", json=body) for _ in range(3)))

    assert [(response.json()["id"], response.json()["status"]) for response in responses] == [
        (body["id"], "active")
    ] * 3


async def test_duplicate_offer_with_id_of_other_owners_draft_conflicts(
    owner_client, create_offer_in_phase, create_user, create_restaurant, create_offer
):
    offer = await create_offer_in_phase("withdrawn")
    other_owner = await create_user(role="owner")
    draft = await create_offer(await create_restaurant(owner_id=other_owner.id), status="draft")

    response = await owner_client.post(f"/offers/{offer.id}/duplicate", json={"id": str(draft.id)})

    assert get_error(response) == (409, "already_exists")
