from uuid import uuid4

import pytest
from sqlalchemy import select

from pjata.core.rate_limits import consume_rate_limit
from pjata.scans.models import ScanJob
from pjata.scans.service import SCAN_RATE_LIMIT
from pjata.users.models import UserRole

MEBIBYTE = 1024 * 1024


async def test_upload_returns_processing_scan(upload_scan, restaurant):
    scan_id = str(uuid4())

    response = await upload_scan(id=scan_id)

    assert response.status_code == 201
    assert response.json() == {
        "id": scan_id,
        "restaurantId": str(restaurant.id),
        "state": "processing",
        "items": [],
        "error": None,
    }


async def test_repeated_id_enqueues_one_job(upload_scan, scan_id, job_queue):
    response = await upload_scan(id=scan_id)

    assert (response.status_code, response.json()["code"]) == (409, "already_exists")
    assert job_queue.scan_ids == [scan_id]


@pytest.mark.usefixtures("scan_id")
async def test_image_is_not_served(owner_client, session):
    image_key = await session.scalar(select(ScanJob.image_key))

    response = await owner_client.get(f"/media/{image_key}/full")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("user_values", "expected_code"),
    [
        ({"role": UserRole.DINER}, "forbidden"),
        ({"role": UserRole.OWNER, "ai_consented_at": None}, "consent_required"),
        ({"role": UserRole.OWNER}, "not_found"),
    ],
)
async def test_upload_requires_consenting_owner_of_restaurant(
    upload_scan, create_user, build_client, user_values, expected_code
):
    client = build_client(await create_user(**user_values))

    response = await upload_scan(client)

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize(
    ("byte_count", "expected_code"),
    [(2 * MEBIBYTE, "image_unsupported"), (10 * MEBIBYTE + 1, "image_too_large"), (11 * MEBIBYTE, "payload_too_large")],
)
async def test_invalid_file_creates_no_job(upload_scan, job_queue, byte_count, expected_code):
    response = await upload_scan(content=bytes(byte_count))

    assert response.json()["code"] == expected_code
    assert job_queue.scan_ids == []


async def test_invalid_restaurant_id_is_field_error(upload_scan):
    response = await upload_scan(restaurantId="7")

    assert response.json()["fieldErrors"] == [{"field": "restaurantId", "code": "invalid"}]


async def test_thirty_first_scan_in_one_hour_is_rate_limited(upload_scan, session, owner, clock):
    for _ in range(29):
        await consume_rate_limit(session, SCAN_RATE_LIMIT, owner.id, clock.get_time())
    await session.commit()

    responses = [await upload_scan(), await upload_scan()]

    assert [response.status_code for response in responses] == [201, 429]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/retry"), ("POST", "/items")])
async def test_scan_of_another_owner_is_not_found(scan_id, create_user, build_client, method, suffix):
    client = build_client(await create_user(role=UserRole.OWNER))
    body = {"items": [{"id": str(uuid4()), "name": "Byrek", "priceLek": 100}]}

    response = await client.request(method, f"/scans/{scan_id}{suffix}", json=body)

    assert response.status_code == 404
