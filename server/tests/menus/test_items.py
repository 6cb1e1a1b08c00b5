import asyncio

import pytest

from pjata.menus.models import MenuItem
from pjata.menus.schemas import MAX_ITEMS_PER_MENU
from tests.support.validation import (
    ALBANIAN_ONLY,
    BOTH_LANGUAGES,
    VALIDATION_CASES,
    get_error,
    get_field_errors,
    submit_case,
)


@pytest.fixture
def item_body(section):
    return VALIDATION_CASES["menuItems"]["base"] | {"sectionId": str(section.id)}


@pytest.mark.parametrize("case", VALIDATION_CASES["menuItems"]["cases"], ids=lambda case: case["name"])
async def test_menu_item_validation_case(owner_client, item_body, case):
    field_errors = await submit_case(owner_client, "/menu-items", item_body | case["input"], case["action"])

    assert field_errors == case["expected"]


async def test_create_item_appends_draft_to_section(owner_client, item_body, section, create_menu_item, list_sections):
    await create_menu_item(section, position=7)

    await owner_client.post("/menu-items", json=item_body | {"status": "published"})

    assert [item["status"] for item in (await list_sections())[0]["items"]] == ["published", "draft"]


async def test_create_item_stores_translated_auto(owner_client, item_body):
    response = await owner_client.post("/menu-items", json=item_body | {"translatedAuto": True})

    assert response.json()["translatedAuto"] is True


async def test_create_item_with_existing_id_conflicts(owner_client, item_body, section, create_menu_item):
    item = await create_menu_item(section)

    response = await owner_client.post("/menu-items", json=item_body | {"id": str(item.id)})

    assert get_error(response) == (409, "already_exists")


async def test_concurrent_creates_stop_at_item_limit(owner_client, item_body, session, section):
    values = {"section_id": section.id, "restaurant_id": section.restaurant_id, "name": ALBANIAN_ONLY, "price_lek": 1}
    session.add_all(
        MenuItem(**values, section_name=section.name, position=position) for position in range(MAX_ITEMS_PER_MENU - 1)
    )
    await session.commit()

    responses = await asyncio.gather(*(owner_client.post("/menu-items", json=item_body) for _ in range(5)))

    assert [get_error(response) for response in responses if response.is_error] == [(409, "limit_reached")] * 4


async def test_get_menu_lists_publish_errors_of_draft(restaurant, create_section, create_menu_item, list_sections):
    section = await create_section(restaurant, name=ALBANIAN_ONLY)
    await create_menu_item(section, status="draft", name=ALBANIAN_ONLY, description={"sq": "", "en": "Lamb"})

    sections = await list_sections()

    errors = sections[0]["items"][0]["publishErrors"]
    assert [error["field"] for error in errors] == ["name.en", "description.sq", "section.name.en"]


@pytest.mark.parametrize(
    ("status", "changes", "expected"),
    [
        ("published", {"name": ALBANIAN_ONLY}, {"name.en": "required"}),
        ("published", {"description": ALBANIAN_ONLY}, {"description.en": "required"}),
        ("draft", {"name": {"sq": "", "en": ""}}, {"name.sq": "required", "name.en": "required"}),
        ("draft", {"description": {"sq": "a" * 1001, "en": ""}}, {"description.sq": "too_long"}),
        ("draft", {"priceLek": None}, {"priceLek": "invalid"}),
        ("draft", {"priceLek": 4.5}, {"priceLek": "invalid"}),
    ],
)
async def test_update_item_rejects_invalid_field(owner_client, section, create_menu_item, status, changes, expected):
    item = await create_menu_item(section, status=status)

    response = await owner_client.patch(f"/menu-items/{item.id}", json=changes)

    assert get_field_errors(response) == expected


async def test_update_item_keeps_omitted_fields(owner_client, section, create_menu_item, reload_row):
    item = await create_menu_item(section, description=BOTH_LANGUAGES)

    await owner_client.patch(f"/menu-items/{item.id}", json={"priceLek": 750})

    stored = await reload_row(item)
    assert (stored.price_lek, stored.description, stored.status) == (750, BOTH_LANGUAGES, "published")


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"name": {"sq": "Tavë kosi", "en": "Lamb in yogurt"}}, False),
        ({"description": BOTH_LANGUAGES}, False),
        ({"description": BOTH_LANGUAGES, "translatedAuto": True}, True),
        ({"name": BOTH_LANGUAGES}, True),
        ({"priceLek": 750}, True),
    ],
)
async def test_update_item_clears_translated_auto_when_text_changes(
    owner_client, section, create_menu_item, changes, expected
):
    item = await create_menu_item(section, name=BOTH_LANGUAGES, translated_auto=True)

    response = await owner_client.patch(f"/menu-items/{item.id}", json=changes)

    assert response.json()["translatedAuto"] is expected


async def test_move_item_appends_to_target_section(
    owner_client, restaurant, section, create_section, create_menu_item, list_sections
):
    item = await create_menu_item(section)
    target = await create_section(restaurant)
    existing_item = await create_menu_item(target)

    await owner_client.patch(f"/menu-items/{item.id}", json={"sectionId": str(target.id)})

    item_ids = [[row["id"] for row in parent["items"]] for parent in await list_sections()]
    assert item_ids == [[], [str(existing_item.id), str(item.id)]]


async def test_move_published_item_requires_section_name_in_both_languages(
    owner_client, restaurant, section, create_section, create_menu_item
):
    item = await create_menu_item(section)
    target = await create_section(restaurant, name=ALBANIAN_ONLY)

    response = await owner_client.patch(f"/menu-items/{item.id}", json={"sectionId": str(target.id)})

    assert get_field_errors(response) == {"section.name.en": "required"}


async def test_move_item_rejects_section_of_other_restaurant(
    owner_client, section, create_restaurant, create_section, create_menu_item
):
    item = await create_menu_item(section)
    target = await create_section(await create_restaurant())

    response = await owner_client.patch(f"/menu-items/{item.id}", json={"sectionId": str(target.id)})

    assert get_field_errors(response) == {"sectionId": "not_found"}


@pytest.mark.parametrize("status", ["draft", "published"])
@pytest.mark.parametrize(("action", "expected"), [("publish", "published"), ("unpublish", "draft")])
async def test_item_status_action_sets_status(
    owner_client, section, create_menu_item, reload_row, status, action, expected
):
    item = await create_menu_item(section, status=status)

    response = await owner_client.post(f"/menu-items/{item.id}/{action}")

    assert (response.status_code, (await reload_row(item)).status) == (200, expected)


async def test_concurrent_publish_and_section_rename_cannot_both_succeed(owner_client, section, create_menu_item):
    item = await create_menu_item(section, status="draft")

    responses = await asyncio.gather(
        owner_client.post(f"/menu-items/{item.id}/publish"),
        owner_client.patch(f"/menu-sections/{section.id}", json={"name": ALBANIAN_ONLY}),
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_publish_menu_publishes_only_complete_drafts(
    owner_client, restaurant, section, create_restaurant, create_section, create_menu_item, reload_row
):
    items = [
        await create_menu_item(section, status="draft"),
        await create_menu_item(section, status="draft", name=ALBANIAN_ONLY),
        await create_menu_item(await create_section(restaurant, name=ALBANIAN_ONLY), status="draft"),
        await create_menu_item(await create_section(await create_restaurant()), status="draft"),
    ]

    await owner_client.post(f"/restaurants/{restaurant.id}/menu/publish")

    assert [(await reload_row(item)).status for item in items] == ["published", "draft", "draft", "draft"]


@pytest.mark.parametrize("path", ["/menu-items/{item.id}/publish", "/restaurants/{item.restaurant_id}/menu/publish"])
async def test_suspended_restaurant_cannot_publish_items(
    owner_client, create_restaurant, create_section, create_menu_item, path
):
    section = await create_section(await create_restaurant(status="suspended"))
    item = await create_menu_item(section, status="draft")

    response = await owner_client.post(path.format(item=item))

    assert get_error(response) == (409, "restaurant_suspended")


@pytest.mark.parametrize("path", ["/menu-items/{item.id}", "/menu-sections/{item.section_id}"])
async def test_delete_item_keeps_its_offers(
    owner_client, restaurant, section, create_menu_item, create_offer, reload_row, path
):
    item = await create_menu_item(section)
    offer = await create_offer(restaurant, menu_item_id=item.id)

    await owner_client.delete(path.format(item=item))

    stored = await reload_row(offer)
    assert (stored.menu_item_id, stored.status) == (None, "active")
