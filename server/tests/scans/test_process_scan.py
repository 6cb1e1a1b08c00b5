from unittest.mock import ANY

import pytest

from pjata.integrations.scan_results import RecognizedItem, ScanError, ScanErrorCode
from pjata.media.tasks import purge_unattached_media
from pjata.menus.models import DEFAULT_SECTION_NAME
from pjata.scans.jobs import MAX_ATTEMPT_COUNT, purge_old_scans


async def test_ready_scan_lists_items(scan_id, run_scan):
    scan = await run_scan(scan_id)

    common_fields = {"id": ANY, "language": "sq", "isDuplicate": False}
    assert scan["state"] == "ready"
    assert scan["items"] == [
        {"section": "Gatime", "name": "Tavë kosi", "description": "me mish qengji", "priceLek": 650, **common_fields},
        {"section": "Ëmbëlsira", "name": "Trileçe", "description": "", "priceLek": None, **common_fields},
    ]


@pytest.mark.parametrize(
    ("existing_name", "expected"),
    [
        ({"sq": "TAVE KOSI", "en": ""}, True),
        ({"sq": "", "en": "Tavë kosi"}, True),
        ({"sq": "Tavë kosi me pulë", "en": ""}, False),
    ],
)
async def test_duplicate_ignores_case_accents_and_language(
    scan_id, run_scan, section, create_menu_item, existing_name, expected
):
    await create_menu_item(section, name=existing_name, price_lek=650)

    scan = await run_scan(scan_id)

    assert scan["items"][0]["isDuplicate"] is expected


@pytest.mark.parametrize(
    ("section_name", "price_lek", "expected"),
    [
        ({"sq": "PICA", "en": ""}, 400, True),
        (DEFAULT_SECTION_NAME, 400, True),
        ({"sq": "Mish", "en": ""}, 550, True),
        ({"sq": "Mish", "en": ""}, 400, False),
    ],
    ids=["same section", "default section", "same price", "other section and price"],
)
async def test_same_name_is_duplicate_unless_section_and_price_differ(
    scan_id, run_scan, scanner, restaurant, create_section, create_menu_item, section_name, price_lek, expected
):
    scanner.items = [RecognizedItem(section="Pica", name="Suxhuk", description="", price_lek=550)]
    section = await create_section(restaurant, name=section_name)
    await create_menu_item(section, name={"sq": "Suxhuk", "en": ""}, price_lek=price_lek)

    scan = await run_scan(scan_id)

    assert scan["items"][0]["isDuplicate"] is expected


async def test_item_of_another_restaurant_is_not_duplicate(
    scan_id, run_scan, create_restaurant, create_section, create_menu_item
):
    section = await create_section(await create_restaurant())
    await create_menu_item(section, name={"sq": "Tavë kosi", "en": ""}, price_lek=650)

    scan = await run_scan(scan_id)

    assert scan["items"][0]["isDuplicate"] is False


async def test_image_without_items_fails_with_no_menu_found(scan_id, run_scan, scanner):
    scanner.items = []

    scan = await run_scan(scan_id)

    assert (scan["state"], scan["error"]) == ("failed", "no_menu_found")


async def test_scanner_error_fails_with_its_code(scan_id, run_scan, scanner):
    scanner.error = ScanError("status=429", ScanErrorCode.SCANNER_BUSY)

    scan = await run_scan(scan_id)

    assert (scan["state"], scan["error"]) == ("failed", "scanner_busy")


async def test_retry_enqueues_failed_scan(owner_client, scan_id, run_scan, scanner, job_queue):
    scanner.items = []
    await run_scan(scan_id)

    response = await owner_client.post(f"/scans/{scan_id}/retry")

    assert (response.json()["state"], response.json()["error"]) == ("processing", None)
    assert job_queue.scan_ids == [scan_id, scan_id]


async def test_retry_resets_attempt_count(owner_client, scan_id, run_scan, scanner):
    scanner.error = ScanError("status=500", ScanErrorCode.SCANNER_FAILED)
    for _ in range(MAX_ATTEMPT_COUNT):
        await run_scan(scan_id)
        await owner_client.post(f"/scans/{scan_id}/retry")
    scanner.error = None

    scan = await run_scan(scan_id)

    assert scan["state"] == "ready"


async def test_retry_leaves_ready_scan_unchanged(owner_client, scan_id, run_scan):
    scan = await run_scan(scan_id)

    response = await owner_client.post(f"/scans/{scan_id}/retry")

    assert response.json() == scan


@pytest.mark.parametrize(("age_hours", "expected_status", "expected_file_count"), [(23, 200, 1), (24, 404, 0)])
async def test_purge_deletes_old_scan_and_image(
    context, owner_client, scan_id, clock, age_hours, expected_status, expected_file_count
):
    clock.advance_time(hours=age_hours)

    await purge_old_scans(context)
    await purge_unattached_media(context)

    assert (await owner_client.get(f"/scans/{scan_id}")).status_code == expected_status
    assert len(list(context.settings.media_directory.rglob("*.jpg"))) == expected_file_count
