import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, select

from pjata.integrations.scan_results import RecognizedItem
from pjata.menus.models import DEFAULT_SECTION_NAME, MenuItem


@pytest.fixture
def review_items(scan_id, run_scan):
    """Run the scan and return all of its items in the form that the review screen sends."""

    async def review():
        scan = await run_scan(scan_id)
        return [{"id": item["id"], "name": item["name"], "priceLek": item["priceLek"] or 250} for item in scan["items"]]

    return review


@pytest.fixture
def save_items(owner_client, scan_id):
    return lambda items: owner_client.post(f"/scans/{scan_id}/items", json={"items": items})


async def count_menu_items(session):
    return await session.scalar(select(func.count(MenuItem.id)))


async def test_saves_only_selected_item_as_draft_with_edits(review_items, save_items):
    items = await review_items()

    response = await save_items([items[0] | {"name": " Tavë  Elbasani ", "priceLek": 700}])

    [section] = response.json()["sections"]
    [item] = section["items"]
    assert (item["name"], item["priceLek"]) == ({"sq": "Tavë Elbasani", "en": ""}, 700)
    assert item["description"] == {"sq": "me mish qengji", "en": ""}
    assert (item["status"], item["source"]) == ("draft", "scan")


async def test_reuses_existing_section_and_creates_missing_one(review_items, save_items, create_section, restaurant):
    await create_section(restaurant, name={"sq": "EMBELSIRA", "en": "Desserts"})

    response = await save_items(await review_items())

    sections = response.json()["sections"]
    assert [(section["name"]["sq"], section["items"][0]["name"]["sq"]) for section in sections] == [
        ("EMBELSIRA", "Trileçe"),
        ("Gatime", "Tavë kosi"),
    ]


async def test_item_without_heading_goes_to_default_section(review_items, save_items, scanner):
    scanner.items = [RecognizedItem(section="", name="Byrek", description="", price_lek=100)]

    response = await save_items(await review_items())

    assert response.json()["sections"][0]["name"] == DEFAULT_SECTION_NAME


async def test_english_menu_fills_english_fields(review_items, save_items, scanner):
    scanner.items = [RecognizedItem(section="Starters", name="Fish soup", description="", price_lek=400)]

    response = await save_items(await review_items())

    [section] = response.json()["sections"]
    assert section["name"] == {"sq": "", "en": "Starters"}
    assert section["items"][0]["name"] == {"sq": "", "en": "Fish soup"}


async def test_concurrent_saves_add_each_item_once(review_items, save_items, session):
    items = await review_items()

    responses = await asyncio.gather(save_items(items), save_items(items))

    assert [response.status_code for response in responses] == [201, 201]
    assert await count_menu_items(session) == 2


async def test_second_save_adds_only_new_items(review_items, save_items, session):
    items = await review_items()
    await save_items(items[:1])

    await save_items(items)

    assert await count_menu_items(session) == 2


async def test_item_saved_under_another_name_is_duplicate(review_items, save_items, scan_id, get_scan):
    items = await review_items()

    await save_items([items[0] | {"name": "Tavë Elbasani"}])

    assert [item["isDuplicate"] for item in (await get_scan(scan_id))["items"]] == [True, False]


@pytest.mark.parametrize(
    ("field", "value"), [("name", " "), ("name", "a" * 121), ("priceLek", None), ("priceLek", 0), ("id", "0" * 32)]
)
async def test_invalid_item_saves_nothing(review_items, save_items, session, field, value):
    valid_item, other_item = await review_items()

    response = await save_items([valid_item, other_item | {field: value}])

    assert [error["field"] for error in response.json()["fieldErrors"]] == [f"items.1.{field}"]
    assert await count_menu_items(session) == 0


async def test_processing_scan_cannot_be_saved(save_items):
    response = await save_items([{"id": str(uuid4()), "name": "Byrek", "priceLek": 100}])

    assert (response.status_code, response.json()["code"]) == (409, "invalid_state")


@pytest.mark.parametrize(("status", "expected"), [("draft", ("Tavë dheu", 700)), ("published", ("Margarita", 600))])
async def test_second_save_applies_edits_only_to_draft(
    scan_id, run_scan, section, create_menu_item, owner_client, reload_row, status, expected
):
    item_id = (await run_scan(scan_id))["items"][0]["id"]
    saved_item = await create_menu_item(section, id=UUID(item_id), price_lek=600, status=status)
    body = {"items": [{"id": item_id, "name": "Tavë dheu", "priceLek": 700}]}

    (await owner_client.post(f"/scans/{scan_id}/items", json=body)).raise_for_status()

    item = await reload_row(saved_item)
    assert (item.name["sq"], item.price_lek) == expected
