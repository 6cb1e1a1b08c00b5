import asyncio
from uuid import uuid4

import pytest

from tests.support.validation import BOTH_LANGUAGES, get_error


@pytest.fixture
def post_sale(owner_client):
    def post(offer, sale_id=None):
        return owner_client.post(f"/offers/{offer.id}/sales", json={"id": str(sale_id or uuid4())})

    return post


@pytest.mark.parametrize("phase", ["active", "due_to_start"])
@pytest.mark.parametrize(("quantity", "expected"), [(3, (2, "active")), (1, (0, "expired"))])
async def test_record_sale_decrements_quantity(post_sale, create_offer_in_phase, phase, quantity, expected):
    offer = await create_offer_in_phase(phase, quantity=quantity)

    response = await post_sale(offer)

    assert (response.json()["quantity"], response.json()["status"]) == expected


async def test_record_sale_without_quantity_conflicts(post_sale, create_offer_in_phase):
    response = await post_sale(await create_offer_in_phase("active"))

    assert get_error(response) == (409, "invalid_state")


@pytest.mark.parametrize("quantity", [3, 1])
async def test_retried_sale_sells_one_unit(post_sale, create_offer_in_phase, quantity):
    offer = await create_offer_in_phase("active", quantity=quantity)
    sale_id = uuid4()

    responses = await asyncio.gather(*(post_sale(offer, sale_id) for _ in range(3)))

    assert [response.json()["quantity"] for response in responses] == [quantity - 1] * 3


async def test_record_sale_with_sale_id_of_other_offer_conflicts(post_sale, create_offer_in_phase):
    first, second = [await create_offer_in_phase("active", quantity=3) for _ in range(2)]
    sale_id = uuid4()
    await post_sale(first, sale_id)

    response = await post_sale(second, sale_id)

    assert get_error(response) == (409, "already_exists")


async def test_concurrent_sales_stop_at_zero(post_sale, create_offer_in_phase, reload_row):
    offer = await create_offer_in_phase("active", quantity=3)

    responses = await asyncio.gather(*(post_sale(offer) for _ in range(10)))

    stored = await reload_row(offer)
    assert sorted(response.status_code for response in responses) == [201] * 3 + [409] * 7
    assert (stored.quantity, stored.status) == (0, "expired")


async def test_title_edit_during_sales_keeps_quantity(owner_client, post_sale, create_offer_in_phase, reload_row):
    offer = await create_offer_in_phase("active", quantity=6, initial_quantity=6)

    await asyncio.gather(
        *(post_sale(offer) for _ in range(4)), owner_client.patch(f"/offers/{offer.id}", json={"title": BOTH_LANGUAGES})
    )

    stored = await reload_row(offer)
    assert (stored.title, stored.quantity, stored.initial_quantity) == (BOTH_LANGUAGES, 2, 6)


@pytest.mark.parametrize(
    ("initial_quantity", "quantity", "new_quantity", "expected"),
    [(6, 6, 10, 10), (6, 2, 5, 9), (6, 2, 2, 6), (6, 2, None, None), (None, None, 4, 4), (6, 2, 9999, 9999)],
)
async def test_update_quantity_counts_sold_units_in_initial_quantity(
    owner_client, create_offer_in_phase, initial_quantity, quantity, new_quantity, expected
):
    offer = await create_offer_in_phase("active", initial_quantity=initial_quantity, quantity=quantity)

    response = await owner_client.patch(f"/offers/{offer.id}", json={"quantity": new_quantity})

    assert (response.json()["quantity"], response.json()["initialQuantity"]) == (new_quantity, expected)
