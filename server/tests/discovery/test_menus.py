from uuid import UUID

import pytest

STRIP_URL = "/menu-items?onePerRestaurant=true"


async def test_menu_groups_published_items_by_position(restaurant, create_section, create_menu_item, guest_client):
    mains = await create_section(restaurant, position=1)
    starters = await create_section(restaurant, position=0)
    await create_menu_item(mains, price_lek=300, position=1)
    await create_menu_item(mains, price_lek=200, position=0)
    await create_menu_item(mains, status="draft")
    await create_menu_item(starters, price_lek=100)

    menu = (await guest_client.get(f"/restaurants/{restaurant.id}/menu")).json()

    prices = [(section["id"], [item["priceLek"] for item in section["items"]]) for section in menu["sections"]]
    assert prices == [(str(starters.id), [100]), (str(mains.id), [200, 300])]


async def test_menu_without_published_items_has_no_sections(restaurant, section, create_menu_item, guest_client):
    await create_menu_item(section, status="draft")

    response = await guest_client.get(f"/restaurants/{restaurant.id}/menu")

    assert response.json() == {"sections": []}


async def test_strip_has_one_item_per_restaurant(
    create_listing, create_section, create_menu_item, fetch_restaurant_names
):
    nearest = await create_listing("Near")
    await create_menu_item(await create_section(nearest.restaurant))
    await create_listing("Far", lat=41.34)

    assert await fetch_restaurant_names(STRIP_URL) == ["Near", "Far"]


async def test_strip_prefers_item_with_photo(section, create_menu_item, photo_keys, fetch_ids):
    await create_menu_item(section, id=UUID(int=1))
    item = await create_menu_item(section, photo_key=photo_keys[0])

    assert await fetch_ids(STRIP_URL) == [str(item.id)]


@pytest.mark.parametrize("section_name", ["Pije freskuese", "BIRRA", "Verë", "Kafe & çaj", "Soft drinks", "Tea"])
async def test_strip_prefers_food_to_drink_with_photo(
    section_name, restaurant, create_section, create_menu_item, photo_keys, fetch_ids
):
    drinks = await create_section(restaurant, name={"sq": section_name, "en": section_name})
    await create_menu_item(drinks, photo_key=photo_keys[0])
    food = await create_menu_item(await create_section(restaurant, name={"sq": "Biftekë", "en": "Steaks"}))

    assert await fetch_ids(STRIP_URL) == [str(food.id)]


async def test_strip_shows_drink_when_menu_has_no_food(restaurant, create_section, create_menu_item, fetch_ids):
    drink = await create_menu_item(await create_section(restaurant, name={"sq": "Pije", "en": "Drinks"}))

    assert await fetch_ids(STRIP_URL) == [str(drink.id)]


@pytest.mark.parametrize(
    ("slug", "section_name", "name"),
    [("pizza", "Pizza", "Margarita"), ("pasta", "Pasta", "Karbonara"), ("cafe", "Pije", "Kafe turke")],
)
async def test_strip_prefers_item_that_matches_category(
    slug, section_name, name, category_ids, create_restaurant, create_section, create_menu_item, photo_keys, fetch_ids
):
    restaurant = await create_restaurant(category_ids=[category_ids[slug]])
    starters = await create_section(restaurant, name={"sq": "Antipasta", "en": "Starters"})
    await create_menu_item(starters, name={"sq": "Byrek", "en": "Pie"}, photo_key=photo_keys[0])
    section = await create_section(restaurant, name={"sq": section_name, "en": section_name})
    item = await create_menu_item(section, name={"sq": name, "en": name})

    assert await fetch_ids(STRIP_URL, category=str(category_ids[slug])) == [str(item.id)]
