from datetime import timedelta
from uuid import uuid4

import pytest

from pjata.menus.public_service import list_menu_items_by_id
from pjata.offers.public_service import list_offers_by_id
from pjata.restaurants.public_service import list_restaurants_by_id

HIDDEN_STATUSES = ["draft", "suspended"]


@pytest.mark.parametrize("status", HIDDEN_STATUSES)
@pytest.mark.parametrize("query", ["", "vatra"])
async def test_hidden_restaurant_is_in_no_list(public_url, status, query, create_listing, fetch_rows):
    await create_listing("Vatra", status=status)

    assert await fetch_rows(public_url, q=query) == []


@pytest.mark.parametrize("status", HIDDEN_STATUSES)
@pytest.mark.parametrize(
    "url_template", ["/offers/{offer.id}", "/restaurants/{restaurant.id}", "/restaurants/{restaurant.id}/menu"]
)
async def test_hidden_restaurant_has_no_detail(url_template, status, create_listing, guest_client):
    listing = await create_listing(status=status)

    response = await guest_client.get(url_template.format(**vars(listing)))

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("list_by_id", "attribute"),
    [(list_restaurants_by_id, "restaurant"), (list_offers_by_id, "offer"), (list_menu_items_by_id, "menu_item")],
)
async def test_list_by_id_returns_public_rows_in_order(list_by_id, attribute, create_listing, session, clock):
    listings = [await create_listing(status=status) for status in ["live", "live", *HIDDEN_STATUSES]]
    ids = [getattr(listing, attribute).id for listing in listings]

    rows = await list_by_id(session, [uuid4(), *reversed(ids)], None, clock.get_time())

    assert [row.id for row in rows] == [ids[1], ids[0]]


async def test_list_offers_by_id_keeps_ended_and_omits_drafts(restaurant, create_offer, session, clock):
    ids = [(await create_offer(restaurant, status=status)).id for status in ["draft", "expired", "withdrawn"]]

    offers = await list_offers_by_id(session, ids, None, clock.get_time())

    assert [offer.status for offer in offers] == ["expired", "withdrawn"]


@pytest.mark.parametrize(
    ("status", "start_offset_hours", "expected_count"),
    [
        ("active", 0, 1),
        ("scheduled", 0, 1),
        ("scheduled", 1, 0),
        ("active", -2, 0),
        ("draft", 0, 0),
        ("expired", 0, 0),
        ("withdrawn", 0, 0),
    ],
)
async def test_offer_is_listed_only_within_its_window_without_worker(
    status, start_offset_hours, expected_count, restaurant, create_offer, clock, fetch_rows, guest_client
):
    await create_offer(restaurant, status=status, starts_at=clock.get_time() + timedelta(hours=start_offset_hours))

    counts = {
        "feed": len(await fetch_rows("/offers")),
        "summary": (await fetch_rows("/restaurants"))[0]["activeOfferCount"],
        "pin": len((await fetch_rows("/map-pins"))[0]["offers"]),
        "detail": len((await guest_client.get(f"/restaurants/{restaurant.id}")).json()["offers"]),
    }

    assert counts == dict.fromkeys(counts, expected_count)


@pytest.mark.parametrize("url", ["/menu-items", "/menu-items?onePerRestaurant=true", "/map-pins"])
async def test_draft_menu_item_is_not_searchable(url, section, create_menu_item, fetch_rows):
    await create_menu_item(section, name={"sq": "Byrek", "en": "Pie"}, status="draft")

    assert await fetch_rows(url, q="byrek") == []


async def test_list_menu_items_by_id_omits_drafts(section, create_menu_item, session, clock):
    item = await create_menu_item(section, status="draft")

    assert await list_menu_items_by_id(session, [item.id], None, clock.get_time()) == []


async def test_draft_offer_has_no_detail(restaurant, create_offer, guest_client):
    offer = await create_offer(restaurant, status="draft")

    response = await guest_client.get(f"/offers/{offer.id}")

    assert response.status_code == 404
