"""Many menus name the kind of dish only in the heading: "Margarita" under "Pica"."""

from itertools import chain
from uuid import UUID

import pytest

from tests.support.validation import VALIDATION_CASES

GRILL = {"sq": "Zgara", "en": "Grill"}


@pytest.fixture
async def margarita(create_menu_item, section):
    return await create_menu_item(section)


@pytest.mark.parametrize("url", ["/menu-items", "/map-pins"])
@pytest.mark.parametrize(("query", "expected_count"), [("pica", 1), ("pizza margarita", 1), ("pica ton", 0)])
async def test_search_covers_section_name(url, query, expected_count, margarita, fetch_rows):
    assert len(await fetch_rows(url, q=query)) == expected_count


@pytest.fixture
def create_starter(create_section, create_menu_item, create_offer):
    """Create a menu item and an offer whose ids sort by `index`."""

    async def create(restaurant, name, index):
        section = await create_section(restaurant, name={"sq": "Supa dhe meze", "en": "Soups and starters"})
        localized_name = {"sq": name, "en": name}
        await create_menu_item(section, id=UUID(int=index), name=localized_name)
        await create_offer(restaurant, id=UUID(int=index), title=localized_name, section_name=section.name)

    return create


@pytest.mark.parametrize("url", ["/menu-items", "/offers"])
@pytest.mark.parametrize("query", ["supe", "supe pule"])
@pytest.mark.parametrize("limit", [1, 20])
async def test_results_sort_by_distance_then_name_match(
    url, query, limit, restaurant, create_restaurant, create_starter, fetch_pages
):
    await create_starter(await create_restaurant(lat=41.34), "Supë pule", index=0)
    for index, name in enumerate(["Krahë pule", "Supë pule", "Mëlçi pule", "Supë pule me limon"], start=1):
        await create_starter(restaurant, name, index)

    pages = await fetch_pages(url, q=query, limit=limit)

    assert [UUID(row["id"]).int for row in chain(*pages)] == [2, 4, 1, 3, 0]


async def test_search_follows_section_rename(margarita, owner_client, fetch_ids):
    await owner_client.patch(f"/menu-sections/{margarita.section_id}", json={"name": GRILL})

    assert await fetch_ids("/menu-items", q="zgara") == [str(margarita.id)]


async def test_search_follows_move_to_other_section(margarita, restaurant, create_section, owner_client, fetch_ids):
    grill = await create_section(restaurant, name=GRILL)

    await owner_client.patch(f"/menu-items/{margarita.id}", json={"sectionId": str(grill.id)})

    assert await fetch_ids("/menu-items", q="zgara") == [str(margarita.id)]


async def test_offer_is_found_by_section_of_linked_item(margarita, owner_client, fetch_ids):
    link = {"restaurantId": str(margarita.restaurant_id), "menuItemId": str(margarita.id), "title": margarita.name}
    offer = (await owner_client.post("/offers", json=VALIDATION_CASES["offers"]["base"] | link)).json()

    await owner_client.post(f"/offers/{offer['id']}/publish")

    assert await fetch_ids("/offers", q="pica") == [offer["id"]]


async def test_unlinked_offer_loses_section(margarita, restaurant, section, create_offer, owner_client, fetch_ids):
    offer = await create_offer(restaurant, title=margarita.name, menu_item_id=margarita.id, section_name=section.name)

    await owner_client.patch(f"/offers/{offer.id}", json={"menuItemId": None})

    assert await fetch_ids("/offers", q="pica") == []
