from uuid import UUID

import pytest

from pjata.integrations.assistant_model import SearchIntent
from pjata.offers.models import OfferType
from tests.support.factories import TIRANA_CENTRE

THREE_KM_EAST = {"lat": 41.3275, "lng": 19.8547}


def list_card_ids(reply):
    return [card["id"] for card in reply["offers"] + reply["menuItems"]]


@pytest.mark.parametrize("text", ["drekë nën 500 lekë", "Lunch under 500 L", "drekë nën 5000 lekë të vjetra"])
async def test_attaches_offers_and_menu_items_within_price(
    diner_client, send_message, restaurant, section, create_offer, create_menu_item, text
):
    offer = await create_offer(restaurant, offer_price_lek=450)
    menu_item = await create_menu_item(section, price_lek=300)
    await create_offer(restaurant, offer_price_lek=700)
    await create_menu_item(section, price_lek=700)

    reply = await send_message(diner_client, text, **TIRANA_CENTRE)

    assert list_card_ids(reply) == [str(offer.id), str(menu_item.id)]


@pytest.mark.parametrize(
    ("text", "offer_attributes"),
    [
        ("Pjata e ditës", {"is_daily_dish": True}),
        ("Last-minute offers", {"type": OfferType.LAST_MINUTE}),
        ("Ku ka fergese?", {"title": {"sq": "Fërgesë", "en": "Fërgesë"}}),
    ],
)
async def test_applies_filter(
    diner_client, send_message, restaurant, section, create_offer, create_menu_item, text, offer_attributes
):
    offer = await create_offer(restaurant, **offer_attributes)
    await create_offer(restaurant)
    await create_menu_item(section)

    reply = await send_message(diner_client, text, **TIRANA_CENTRE)

    assert list_card_ids(reply) == [str(offer.id)]


async def test_finds_menu_item_by_section_name(diner_client, send_message, section, create_menu_item):
    menu_item = await create_menu_item(section, name={"sq": "Margarita", "en": "Margherita"})

    reply = await send_message(diner_client, "Pizza near me", **TIRANA_CENTRE)

    assert list_card_ids(reply) == [str(menu_item.id)]


@pytest.fixture
async def seafood_menu_item(create_restaurant, category_ids, create_section, create_menu_item):
    restaurant = await create_restaurant(category_ids=[category_ids["seafood"]])
    section = await create_section(restaurant, name={"sq": "Peshk", "en": "Fish"})
    return await create_menu_item(section, name={"sq": "Levrek", "en": "Sea bass"})


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [(None, 1), ("Seafood", 1), ("frutë deti", 1), ("oktapod", 0), ("seafood risotto", 0)],
)
async def test_falls_back_to_category_unless_query_names_dish(
    diner_client, send_message, model_mock, seafood_menu_item, query, expected_count
):
    model_mock.return_value = SearchIntent(kind="search", query=query, category="seafood")

    reply = await send_message(diner_client, **TIRANA_CENTRE)

    assert len(reply["menuItems"]) == expected_count


async def test_offer_replaces_its_menu_item(
    diner_client, send_message, restaurant, section, create_offer, create_menu_item
):
    offered_item, *other_items = [await create_menu_item(section, id=UUID(int=index)) for index in range(4)]
    offer = await create_offer(restaurant, menu_item_id=offered_item.id)

    reply = await send_message(diner_client, "Ku ka margarita?", **TIRANA_CENTRE)

    assert list_card_ids(reply) == [str(card.id) for card in [offer, *other_items]]


async def test_distance_is_measured_from_request_origin(diner_client, send_message, restaurant, create_offer):
    await create_offer(restaurant)

    reply = await send_message(diner_client, "Offers nearby", **THREE_KM_EAST)

    assert reply["offers"][0]["distanceKm"] == 3.0


async def test_origin_defaults_to_last_position(build_client, create_user, send_message, restaurant, create_offer):
    await create_offer(restaurant)
    user = await create_user(last_lat=THREE_KM_EAST["lat"], last_lng=THREE_KM_EAST["lng"])

    reply = await send_message(build_client(user), "Offers nearby")

    assert reply["offers"][0]["distanceKm"] == 3.0


async def test_asks_for_location_without_origin(diner_client, send_message):
    reply = await send_message(diner_client, "Offers nearby")

    assert "Choose a city" in reply["text"]


@pytest.mark.parametrize(
    ("language", "intent_fields", "expected_text"),
    [
        ("en", {}, "I found nothing within 5 km."),
        ("sq", {"radius_km": 0.5}, "Nuk gjeta gjë brenda 0,5 km."),
        ("en", {"radius_km": 900, "max_price": 10**20}, "I found nothing within 25 km."),
        ("en", {"radius_km": -1, "max_price": -5, "category": "unknown"}, "I found nothing within 0.1 km."),
    ],
)
async def test_empty_result_names_the_searched_radius(
    build_client, create_user, send_message, model_mock, language, intent_fields, expected_text
):
    model_mock.return_value = SearchIntent(kind="search", **intent_fields)

    reply = await send_message(build_client(await create_user(language=language)), **TIRANA_CENTRE)

    assert reply["text"].startswith(expected_text)


@pytest.fixture
async def attached_offer(diner_client, send_message, restaurant, create_offer):
    offer = await create_offer(restaurant)
    await send_message(diner_client, "Offers nearby", **TIRANA_CENTRE)
    return offer


async def test_history_shows_current_price(diner_client, owner_client, attached_offer, get_newest_message):
    await owner_client.patch(f"/offers/{attached_offer.id}", json={"offerPriceLek": 650})

    reply = await get_newest_message(diner_client)

    assert reply["offers"][0]["offerPriceLek"] == 650


async def test_history_shows_current_status(diner_client, attached_offer, get_newest_message, clock):
    clock.set_time(attached_offer.ends_at)

    reply = await get_newest_message(diner_client)

    assert reply["offers"][0]["status"] == "expired"


async def test_history_omits_cards_of_hidden_restaurant(diner_client, owner_client, attached_offer, get_newest_message):
    await owner_client.post(f"/restaurants/{attached_offer.restaurant_id}/unpublish")

    reply = await get_newest_message(diner_client)

    assert reply["offers"] == []
