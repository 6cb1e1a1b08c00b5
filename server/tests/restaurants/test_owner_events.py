"""An owner's write emits a live event only when it changes what diners see."""

import asyncio
import json
from datetime import timedelta

import pytest

from pjata.live.events import CHANNEL
from pjata.offers.tasks import transition_due_offers
from tests.support.validation import ALBANIAN_ONLY, BOTH_LANGUAGES

SENTINEL = "sentinel"
VISIBLE_WRITES = [
    ("PATCH /restaurants/{restaurant}", {"name": "Vatra"}, "restaurant_changed"),
    ("POST /restaurants/{restaurant}/unpublish", None, "restaurant_changed"),
    ("POST /restaurants/{restaurant}/menu/publish", None, "restaurant_changed"),
    ("PATCH /menu-sections/{section}", {"name": BOTH_LANGUAGES}, "restaurant_changed"),
    ("DELETE /menu-sections/{section}", None, "restaurant_changed"),
    ("POST /menu-items/{draft_item}/publish", None, "restaurant_changed"),
    ("POST /menu-items/{item}/unpublish", None, "restaurant_changed"),
    ("PATCH /menu-items/{item}", {"priceLek": 800}, "restaurant_changed"),
    ("DELETE /menu-items/{item}", None, "restaurant_changed"),
    ("POST /offers/{draft}/publish", None, "offer_activated"),
    ("POST /offers/{expired}/duplicate", None, "offer_activated"),
    ("PATCH /offers/{scheduled}", {"startsAt": "2027-03-10T12:00+01:00"}, "offer_activated"),
    ("PATCH /offers/{active}", {"startsAt": "2027-03-10T13:00+01:00"}, "offer_changed"),
    ("PATCH /offers/{active}", {"offerPriceLek": 600}, "offer_changed"),
    ("PATCH /offers/{scheduled}", {"isDailyDish": True}, "offer_changed"),
    ("POST /offers/{active}/sales", None, "offer_changed"),
    ("POST /offers/{last_unit}/sales", None, "offer_expired"),
    ("POST /offers/{active}/withdraw", None, "offer_withdrawn"),
]


@pytest.fixture
async def list_events(engine):
    """List the committed events. Notifications arrive in commit order, so a sentinel marks the end."""
    payloads = asyncio.Queue()
    async with engine.connect() as connection:
        listener = (await connection.get_raw_connection()).driver_connection
        await listener.add_listener(CHANNEL, lambda _connection, _pid, _channel, payload: payloads.put_nowait(payload))

        async def read_until_sentinel():
            await listener.execute("SELECT pg_notify($1, $2)", CHANNEL, SENTINEL)
            events = []
            while (payload := await payloads.get()) != SENTINEL:
                events.append(json.loads(payload))
            return events

        yield read_until_sentinel
        await connection.invalidate()


@pytest.fixture
def send_write(owner_client, create_section, create_menu_item, create_offer, clock):
    """Fill `restaurant` with a row in each state, then send `request_line` with their ids."""

    async def send(restaurant, request_line, body):
        section = await create_section(restaurant)
        next_hour = clock.get_time() + timedelta(hours=1)
        rows = {
            "restaurant": restaurant,
            "section": section,
            "empty_section": await create_section(restaurant),
            "item": await create_menu_item(section),
            "draft_item": await create_menu_item(section, status="draft"),
            "draft": await create_offer(restaurant, status="draft"),
            "future_draft": await create_offer(restaurant, status="draft", starts_at=next_hour),
            "scheduled": await create_offer(restaurant, status="scheduled", starts_at=next_hour),
            "active": await create_offer(restaurant, quantity=5, is_daily_dish=True),
            "last_unit": await create_offer(restaurant, quantity=1),
            "expired": await create_offer(restaurant, status="expired"),
        }
        method, path = request_line.format(**{name: row.id for name, row in rows.items()}).split()
        (await owner_client.request(method, path, json=body)).raise_for_status()

    return send


@pytest.mark.parametrize(("request_line", "body", "expected_type"), VISIBLE_WRITES)
async def test_visible_write_emits_event(send_write, list_events, restaurant, request_line, body, expected_type):
    await send_write(restaurant, request_line, body)

    assert [event["type"] for event in await list_events()] == [expected_type]


@pytest.mark.parametrize(("request_line", "body"), [write[:2] for write in VISIBLE_WRITES])
async def test_write_to_unpublished_restaurant_emits_nothing(
    send_write, list_events, create_restaurant, request_line, body
):
    await send_write(await create_restaurant(status="draft"), request_line, body)

    assert await list_events() == []


@pytest.mark.parametrize(
    ("request_line", "body"),
    [
        ("PATCH /offers/{draft}", {"offerPriceLek": 600}),
        ("DELETE /offers/{draft}", None),
        ("POST /offers/{future_draft}/publish", None),
        ("POST /offers/{scheduled}/withdraw", None),
        ("POST /offers/{active}/publish", None),
        ("POST /restaurants/{restaurant}/publish", None),
        ("PATCH /menu-items/{draft_item}", {"priceLek": 800}),
        ("DELETE /menu-items/{draft_item}", None),
        ("PATCH /menu-sections/{empty_section}", {"name": ALBANIAN_ONLY}),
    ],
)
async def test_invisible_write_emits_nothing(send_write, list_events, restaurant, request_line, body):
    await send_write(restaurant, request_line, body)

    assert await list_events() == []


@pytest.mark.parametrize(("elapsed_hours", "expected_type"), [(0, "offer_activated"), (2, "offer_expired")])
async def test_concurrent_workers_emit_one_event_per_offer(
    context, list_events, restaurant, create_offer, clock, elapsed_hours, expected_type
):
    offer = await create_offer(restaurant, status="scheduled")
    clock.advance_time(hours=elapsed_hours)

    await asyncio.gather(transition_due_offers(context), transition_due_offers(context))

    expected = {"type": expected_type, "offerId": str(offer.id), "restaurantId": str(restaurant.id)}
    assert await list_events() == [expected]
