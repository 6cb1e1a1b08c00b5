import asyncio

import pytest

from pjata.menus.models import DEFAULT_SECTION_NAME, MenuSection
from pjata.menus.schemas import MAX_SECTIONS_PER_MENU
from pjata.menus.section_service import get_or_create_section
from tests.support.validation import ALBANIAN_ONLY, get_error, get_field_errors

SALADS = {"sq": "Sallatë", "en": "Salads"}


def list_ids(*rows):
    return [str(row.id) for row in rows]


@pytest.fixture
def post_section(owner_client, restaurant):
    body = {"restaurantId": str(restaurant.id), "name": SALADS}
    return lambda **overrides: owner_client.post("/menu-sections", json=body | overrides)


async def test_create_section_appends_to_menu(post_section, list_sections, section):
    await post_section(name=ALBANIAN_ONLY)

    assert [row["name"] for row in await list_sections()] == [section.name, ALBANIAN_ONLY]


async def test_create_section_requires_name(post_section):
    response = await post_section(name={"sq": "", "en": " "})

    assert get_field_errors(response) == {"name.sq": "required", "name.en": "required"}


async def test_create_section_with_existing_id_conflicts(post_section, section):
    response = await post_section(id=str(section.id))

    assert get_error(response) == (409, "already_exists")


async def test_create_section_stops_at_limit(post_section, session, restaurant):
    positions = range(MAX_SECTIONS_PER_MENU)
    session.add_all(MenuSection(restaurant_id=restaurant.id, name=SALADS, position=position) for position in positions)
    await session.commit()

    response = await post_section()

    assert get_error(response) == (409, "limit_reached")


async def test_update_section_with_only_drafts_accepts_one_language(
    owner_client, section, create_menu_item, reload_row
):
    await create_menu_item(section, status="draft")

    await owner_client.patch(f"/menu-sections/{section.id}", json={"name": ALBANIAN_ONLY})

    assert (await reload_row(section)).name == ALBANIAN_ONLY


async def test_update_section_with_published_item_requires_both_languages(owner_client, section, create_menu_item):
    await create_menu_item(section)

    response = await owner_client.patch(f"/menu-sections/{section.id}", json={"name": ALBANIAN_ONLY})

    assert get_field_errors(response) == {"name.en": "required"}


async def test_delete_section_deletes_its_items(owner_client, section, create_menu_item, reload_row):
    item = await create_menu_item(section)

    await owner_client.delete(f"/menu-sections/{section.id}")

    assert (await reload_row(section), await reload_row(item)) == (None, None)


async def test_reorder_sections_stores_order(owner_client, restaurant, create_section, list_sections):
    first, second, third = [await create_section(restaurant) for _ in range(3)]
    ids = list_ids(third, first, second)

    await owner_client.put(f"/restaurants/{restaurant.id}/menu/section-order", json={"ids": ids})

    assert [row["id"] for row in await list_sections()] == ids


async def test_reorder_items_stores_order(owner_client, section, create_menu_item, list_sections):
    first, second, third = [await create_menu_item(section) for _ in range(3)]
    ids = list_ids(third, first, second)

    await owner_client.put(f"/menu-sections/{section.id}/item-order", json={"ids": ids})

    assert [item["id"] for item in (await list_sections())[0]["items"]] == ids


@pytest.mark.parametrize("indexes", [[0], [0, 1, 1], [0, 2]], ids=["missing", "repeated", "other section"])
async def test_reorder_items_rejects_stale_ids(
    owner_client, restaurant, section, create_section, create_menu_item, indexes
):
    items = [await create_menu_item(parent) for parent in (section, section, await create_section(restaurant))]
    ids = list_ids(*(items[index] for index in indexes))

    response = await owner_client.put(f"/menu-sections/{section.id}/item-order", json={"ids": ids})

    assert get_error(response) == (409, "invalid_state")


@pytest.mark.parametrize("name", [{"sq": "SALLATE", "en": ""}, {"sq": "", "en": "salads"}, {"sq": "Salads", "en": ""}])
async def test_get_or_create_section_matches_either_language(session, owner, restaurant, create_section, name):
    await create_section(restaurant, name=ALBANIAN_ONLY)
    expected = await create_section(restaurant, name=SALADS)

    section = await get_or_create_section(session, owner, restaurant.id, name)

    assert section.id == expected.id


async def test_get_or_create_section_without_name_uses_default_section(session, owner, restaurant):
    section = await get_or_create_section(session, owner, restaurant.id, {"sq": "", "en": ""})

    assert section.name == DEFAULT_SECTION_NAME


async def test_concurrent_get_or_create_section_creates_one_section(context, owner, restaurant, list_sections):
    async def run_transaction():
        async with context.session_factory.begin() as session:
            await get_or_create_section(session, owner, restaurant.id, SALADS)

    await asyncio.gather(*(run_transaction() for _ in range(5)))

    assert [row["name"] for row in await list_sections()] == [SALADS]
