import asyncio
from datetime import datetime
from uuid import uuid4

import pytest

from tests.support.validation import VALIDATION_CASES, get_error, get_field_errors, submit_case


@pytest.mark.parametrize("case", VALIDATION_CASES["offers"]["cases"], ids=lambda case: case["name"])
async def test_offer_validation_case(owner_client, offer_body, clock, case):
    clock.set_time(datetime.fromisoformat(case["now"]))

    field_errors = await submit_case(owner_client, "/offers", offer_body | case["input"], case["action"])

    assert field_errors == case["expected"]


@pytest.mark.parametrize("case", VALIDATION_CASES["discounts"], ids=str)
async def test_discount_case(owner_client, offer_body, case):
    prices = {"originalPriceLek": case["originalPriceLek"], "offerPriceLek": case["offerPriceLek"]}

    response = await owner_client.post("/offers", json=offer_body | prices)

    assert response.json()["discountPercent"] == case["expected"]


async def test_create_offer_ignores_server_controlled_fields(owner_client, offer_body):
    overrides = {"quantity": 6, "status": "active", "createdVia": "assistant", "initialQuantity": 1}

    offer = (await owner_client.post("/offers", json=offer_body | overrides)).json()

    assert (offer["status"], offer["createdVia"], offer["initialQuantity"]) == ("draft", "editor", 6)


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("startsAt", "0001-01-01T00:00:00+14:00", "invalid"),
        ("endsAt", "9999-12-31T23:59:59-12:00", "invalid"),
        ("endsAt", "2027-03-10T15:00:00", "invalid"),
        ("quantity", 10**30, "too_large"),
        ("quantity", True, "invalid"),
        ("offerPriceLek", -5, "too_small"),
        ("offerPriceLek", 4.5, "invalid"),
        ("offerPriceLek", "2,4", "invalid"),
        ("offerPriceLek", None, "invalid"),
        ("type", "weekly", "invalid"),
        ("photoKey", "0" * 32, "not_found"),
    ],
)
async def test_create_offer_rejects_invalid_value(owner_client, offer_body, field, value, expected):
    response = await owner_client.post("/offers", json=offer_body | {field: value})

    assert get_field_errors(response) == {field: expected}


async def test_create_offer_rejects_menu_item_of_other_restaurant(
    owner_client, offer_body, create_restaurant, create_section, create_menu_item
):
    item = await create_menu_item(await create_section(await create_restaurant()))

    response = await owner_client.post("/offers", json=offer_body | {"menuItemId": str(item.id)})

    assert get_field_errors(response) == {"menuItemId": "not_found"}


async def test_concurrent_creates_with_one_id_create_one_offer(owner_client, offer_body, create_restaurant):
    restaurants = [await create_restaurant() for _ in range(3)]
    offer_id = str(uuid4())
    bodies = [offer_body | {"id": offer_id, "restaurantId": str(restaurant.id)} for restaurant in restaurants * 2]

    responses = await asyncio.gather(*(owner_client.post("/offers", json=body) for body in bodies))

    assert [get_error(response) for response in responses if response.is_error] == [(409, "already_exists")] * 5
