import re
from uuid import uuid4

import pytest

from pjata.assistant.models import ChatMessage, ChatRole
from pjata.offers.models import OfferStatus
from pjata.reports.models import Report
from pjata.restaurants.models import RestaurantStatus

MARKUP = "<script>{{ 7 * 7 }}{count}</script>"
ESCAPED_MARKUP = "&lt;script&gt;{{ 7 * 7 }}{count}&lt;/script&gt;"


def list_headings(response):
    return re.findall(r"<h2>(.*?)</h2>", response.text)


@pytest.fixture
async def reply_report(insert_row, diner, diner_client, session, clock):
    values = {"user_id": diner.id, "created_at": clock.get_time()}
    await insert_row(ChatMessage(role=ChatRole.USER, text="Earlier message", **values))
    question = await insert_row(ChatMessage(role=ChatRole.USER, text="Is byrek gluten free?", **values))
    reply = await insert_row(ChatMessage(role=ChatRole.ASSISTANT, text=MARKUP, reply_to_id=question.id, **values))
    body = {"targetType": "chat_message", "targetId": str(reply.id), "reason": "offensive"}
    return await session.get(Report, (await diner_client.post("/reports", json=body)).json()["id"])


async def test_queue_orders_restaurants_by_reporter_count(admin_browser, create_restaurant, create_report, create_user):
    repeatedly_reported = await create_restaurant(name="One reporter")
    widely_reported = await create_restaurant(name="Two reporters")
    for _ in range(3):
        await create_report(repeatedly_reported)
    for _ in range(2):
        await create_report(widely_reported, reporter_id=(await create_user()).id)

    response = await admin_browser.get("/admin")

    assert list_headings(response) == ["Two reporters", "One reporter"]


async def test_queue_omits_resolved_reports(admin_browser, restaurant, create_report, clock):
    await create_report(restaurant, resolved_at=clock.get_time())

    response = await admin_browser.get("/admin")

    assert list_headings(response) == ["Nothing to review"]


@pytest.mark.parametrize(
    ("params", "expected_headings"),
    [
        ({}, ["Byrektore Çajupi", "Piceri Vatra"]),
        ({"q": " CAJUPI "}, ["Byrektore Çajupi"]),
        ({"q": "byrektore durres"}, ["Byrektore Çajupi"]),
        ({"q": "Drita@Example.com"}, ["Byrektore Çajupi"]),
        ({"status": "live"}, ["Piceri Vatra"]),
        ({"q": "%"}, ["No restaurants found"]),
    ],
)
async def test_search_matches_name_address_owner_and_status(
    admin_browser, restaurant, create_restaurant, create_user, params, expected_headings
):
    owner = await create_user(email="drita@example.com")
    await create_restaurant(
        name="Byrektore Çajupi", address="Durrës", status=RestaurantStatus.SUSPENDED, owner_id=owner.id
    )

    response = await admin_browser.get("/admin/restaurants", params=params)

    assert list_headings(response) == expected_headings


async def test_next_page_link_keeps_query_and_lists_remaining_rows(admin_browser, create_restaurant):
    for index in range(26):
        await create_restaurant(name=f"Vatra {index:02}")
    await create_restaurant(name="Zgara")
    first_page = await admin_browser.get("/admin/restaurants?q=vatra")
    next_query = re.search(r'href="(.*?)">Next', first_page.text)[1].replace("&amp;", "&")

    response = await admin_browser.get(f"/admin/restaurants{next_query}")

    assert list_headings(response) == ["Vatra 25"]


@pytest.mark.parametrize(("status", "is_shown"), [(OfferStatus.ACTIVE, True), (OfferStatus.DRAFT, False)])
async def test_restaurant_page_shows_published_offers_in_both_languages(
    admin_browser, restaurant, create_offer, status, is_shown
):
    await create_offer(restaurant, status=status)

    response = await admin_browser.get(f"/admin/restaurants/{restaurant.id}")

    assert ("Pizza Margherita · Pica Margarita" in response.text) == is_shown


async def test_restaurant_page_shows_menu(admin_browser, section, create_menu_item):
    await create_menu_item(section, price_lek=1200)

    response = await admin_browser.get(f"/admin/restaurants/{section.restaurant_id}?lang=sq")

    assert "1.200 L" in response.text


async def test_unknown_restaurant_renders_error_page(admin_browser):
    response = await admin_browser.get(f"/admin/restaurants/{uuid4()}")

    assert response.status_code == 404
    assert "We couldn’t find this." in response.text


async def test_replies_page_shows_only_reported_exchange(admin_browser, reply_report):
    response = await admin_browser.get("/admin/replies")

    assert re.findall(r'"user-text">(.*?)</p>', response.text) == ["Is byrek gluten free?", ESCAPED_MARKUP]


async def test_reported_reply_outlasts_cleared_chat(admin_browser, reply_report, diner_client):
    await diner_client.delete("/chat")

    assert ESCAPED_MARKUP in (await admin_browser.get("/admin/replies")).text


async def test_account_deletion_removes_reported_reply_at_once(reply_report, diner_client, reload_row):
    await diner_client.delete("/me")

    assert await reload_row(reply_report) is None


async def test_dismissal_erases_copy_of_exchange(admin_browser, submit_form, reply_report, reload_row):
    await submit_form("/admin/replies/dismiss", report_ids=str(reply_report.id))

    report = await reload_row(reply_report)
    assert (report.question_text, report.reply_text) == ("", "")


async def test_dismissed_reply_leaves_replies_page(admin_browser, submit_form, reply_report):
    await submit_form("/admin/replies/dismiss", report_ids=str(reply_report.id))

    assert list_headings(await admin_browser.get("/admin/replies")) == ["No reported replies"]


@pytest.mark.parametrize("language", ["sq", "en"])
@pytest.mark.parametrize("path", ["/admin", "/admin/restaurants", "/admin/restaurants/{id}", "/admin/activity"])
async def test_page_escapes_user_text(admin_browser, submit_form, create_restaurant, create_report, path, language):
    text = {"sq": MARKUP, "en": MARKUP}
    restaurant = await create_restaurant(name=MARKUP, address=MARKUP, description=text)
    await submit_form(f"/admin/restaurants/{restaurant.id}/suspend", reason=MARKUP)
    await create_report(restaurant, target_type="offer", offer_title=text, note=MARKUP)

    response = await admin_browser.get(path.format(id=restaurant.id), params={"lang": language})

    assert ESCAPED_MARKUP in response.text
    assert "<script>" not in response.text
