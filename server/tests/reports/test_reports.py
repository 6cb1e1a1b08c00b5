from uuid import uuid4

import pytest
from sqlalchemy import delete, select

from pjata.assistant.models import ChatMessage, ChatRole
from pjata.offers.models import Offer, OfferStatus
from pjata.reports.models import Report
from pjata.restaurants.models import RestaurantStatus
from pjata.users.models import User


async def post_report(client, target_type, target_id, **overrides):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "inaccurate"}
    return await client.post("/reports", json=body | overrides)


@pytest.fixture
def create_message(insert_row, clock):
    async def create(user, role):
        return await insert_row(ChatMessage(user_id=user.id, role=role, text="Hello", created_at=clock.get_time()))

    return create


async def test_report_restaurant_stores_reason_and_trimmed_note(diner_client, restaurant, session):
    response = await post_report(diner_client, "restaurant", restaurant.id, reason="spam", note=" Nuk ekziston\n")

    report = await session.get(Report, response.json()["id"])
    assert (report.restaurant_id, report.reason, report.note) == (restaurant.id, "spam", "Nuk ekziston")


@pytest.mark.parametrize("status", [RestaurantStatus.DRAFT, RestaurantStatus.SUSPENDED])
@pytest.mark.parametrize("target_type", ["restaurant", "offer"])
async def test_report_in_hidden_restaurant_returns_404(
    diner_client, create_restaurant, create_offer, status, target_type
):
    restaurant = await create_restaurant(status=status)
    targets = {"restaurant": restaurant, "offer": await create_offer(restaurant)}

    response = await post_report(diner_client, target_type, targets[target_type].id)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [(OfferStatus.ACTIVE, 201), (OfferStatus.EXPIRED, 201), (OfferStatus.WITHDRAWN, 201), (OfferStatus.DRAFT, 404)],
)
async def test_report_offer_requires_it_to_have_been_published(
    diner_client, restaurant, create_offer, status, expected_status_code
):
    offer = await create_offer(restaurant, status=status)

    response = await post_report(diner_client, "offer", offer.id)

    assert response.status_code == expected_status_code


async def test_offer_report_keeps_restaurant_and_title_after_offer_deletion(
    diner_client, restaurant, create_offer, session
):
    offer = await create_offer(restaurant)
    await post_report(diner_client, "offer", offer.id)

    await session.execute(delete(Offer))

    report = await session.scalar(select(Report))
    assert (report.restaurant_id, report.offer_title) == (restaurant.id, offer.title)


@pytest.mark.parametrize(("role", "expected_status_code"), [(ChatRole.ASSISTANT, 201), (ChatRole.USER, 404)])
async def test_report_message_requires_assistant_role(diner_client, diner, create_message, role, expected_status_code):
    message = await create_message(diner, role)

    response = await post_report(diner_client, "chat_message", message.id)

    assert response.status_code == expected_status_code


async def test_report_reply_to_another_user_returns_404(diner_client, owner, create_message):
    message = await create_message(owner, ChatRole.ASSISTANT)

    response = await post_report(diner_client, "chat_message", message.id)

    assert response.status_code == 404


async def test_report_as_guest_returns_401(guest_client, restaurant):
    response = await post_report(guest_client, "restaurant", restaurant.id)

    assert response.status_code == 401


async def test_report_with_existing_id_returns_already_exists(diner_client, restaurant):
    report_id = str(uuid4())
    await post_report(diner_client, "restaurant", restaurant.id, id=report_id)

    response = await post_report(diner_client, "restaurant", restaurant.id, id=report_id)

    assert (response.status_code, response.json()["code"]) == (409, "already_exists")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [("note", "a" * 1001, "too_long"), ("note", "a\x00", "invalid"), ("reason", "unknown", "invalid")],
    ids=["long_note", "nul_in_note", "unknown_reason"],
)
async def test_report_with_invalid_field_names_it(diner_client, restaurant, field, value, expected_code):
    response = await post_report(diner_client, "restaurant", restaurant.id, **{field: value})

    assert response.json()["fieldErrors"] == [{"field": field, "code": expected_code}]


async def test_report_limit_is_20_per_hour(diner_client, restaurant):
    responses = [await post_report(diner_client, "restaurant", restaurant.id) for _ in range(21)]

    assert [response.status_code for response in responses] == [201] * 20 + [429]


@pytest.mark.parametrize("role", ["diner", "owner"])
async def test_report_is_deleted_with_reporter_or_reported_owner(diner_client, restaurant, session, role):
    response = await post_report(diner_client, "restaurant", restaurant.id)

    await session.execute(delete(User).where(User.role == role))

    assert await session.get(Report, response.json()["id"]) is None
