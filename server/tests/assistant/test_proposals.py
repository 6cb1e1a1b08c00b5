import pytest

from pjata.menus.models import MenuItem, MenuSection
from pjata.offers.models import Offer
from pjata.restaurants.models import RestaurantStatus
from pjata.users.models import UserRole

LUNCH_REQUEST = "Post a 500 lek lunch offer until 15:00"
MARGHERITA = {"sq": "margarita", "en": "margherita"}


@pytest.mark.parametrize("text", [LUNCH_REQUEST, "Posto një ofertë dreke 500 lekë deri në 15:00"])
async def test_offer_request_returns_draft(owner_client, send_message, restaurant, text):
    draft = (await send_message(owner_client, text))["draftAction"]

    assert (draft["kind"], draft["state"], draft["fieldErrors"]) == ("offer", "proposed", [])
    assert draft["restaurant"]["name"] == restaurant.name
    assert draft["payload"] == draft["payload"] | {
        "title": {"sq": "Ofertë dreke", "en": "Lunch offer"},
        "type": "daily",
        "offerPriceLek": 500,
        "startsAt": None,
        "endsAt": "2027-03-10T14:00:00Z",
    }


@pytest.mark.parametrize("text", [LUNCH_REQUEST, "Add fish soup for 300 lek"])
async def test_proposal_creates_no_content(owner_client, send_message, restaurant, list_rows, text):
    await send_message(owner_client, text)

    assert [await list_rows(model) for model in (Offer, MenuItem, MenuSection)] == [[], [], []]


@pytest.mark.parametrize(
    ("text", "price_field"),
    [("Posto ofertë dreke 5000 lekë të vjetra", "offerPriceLek"), ("Shto supë 5000 lekë të vjetra", "priceLek")],
)
async def test_old_lek_is_converted_and_explained(owner_client, send_message, restaurant, text, price_field):
    await owner_client.patch("/me", json={"language": "sq"})

    reply = await send_message(owner_client, text)

    assert reply["draftAction"]["payload"][price_field] == 500
    assert reply["text"].endswith("nga lekë të vjetra në 500 L.")


async def test_follow_up_supplies_missing_price(owner_client, send_message, restaurant):
    await send_message(owner_client, "Post a lunch offer until 15:00")

    payload = (await send_message(owner_client, "450 lek"))["draftAction"]["payload"]

    assert (payload["title"]["en"], payload["offerPriceLek"]) == ("Lunch offer", 450)


@pytest.mark.parametrize(
    ("intent_fields", "expected_text"),
    [
        ({"price": None}, "What’s the price in lek?"),
        ({"price": 0}, "What’s the price in lek?"),
        ({"price": -5}, "What’s the price in lek?"),
        ({"price": 1_000_001}, "What’s the price in lek?"),
        ({"original_price": 1_000_001}, "What’s the price in lek?"),
        ({"price": None, "discount_percent": 30}, "What’s the price in lek?"),
        ({"title": {"sq": "", "en": ""}}, "Which dish is it?"),
        ({"title": None, "price": None}, "Which dish is it, and what’s the price in lek?"),
        ({"quantity": 10_000}, "An offer can have up to 9999 portions. How many do you have?"),
    ],
)
async def test_unclear_offer_returns_question(propose_offer, intent_fields, expected_text):
    reply = await propose_offer(**intent_fields)

    assert (reply["text"], reply["draftAction"]) == (expected_text, None)


@pytest.mark.parametrize(
    ("intent_fields", "expected_text"),
    [({"price": None}, "What’s the price in lek?"), ({"name": None}, "Which dish is it?")],
)
async def test_unclear_menu_item_returns_question(propose_menu_item, intent_fields, expected_text):
    reply = await propose_menu_item(**intent_fields)

    assert (reply["text"], reply["draftAction"]) == (expected_text, None)


@pytest.mark.parametrize(
    ("intent_fields", "expected_field", "expected_code"),
    [
        ({"is_last_minute": True, "duration_minutes": 300}, "endsAt", "duration_too_long"),
        ({"end_time": "01:00"}, "endsAt", "spans_multiple_days"),
        ({"start_time": "09:00", "end_time": "11:00"}, "endsAt", "in_the_past"),
        ({"original_price": 400}, "originalPriceLek", "not_above_offer_price"),
        ({"title": {"sq": "Drekë", "en": ""}}, "title.en", "required"),
    ],
)
async def test_invalid_draft_has_field_error(propose_offer, intent_fields, expected_field, expected_code):
    reply = await propose_offer(**intent_fields)

    assert reply["draftAction"]["fieldErrors"] == [{"field": expected_field, "code": expected_code}]


@pytest.mark.parametrize(
    ("intent_fields", "expected_prices"),
    [
        ({"price": 420}, (700, 420)),
        ({"price": 700}, (None, 700)),
        ({"price": None, "discount_percent": 30}, (700, 490)),
    ],
)
async def test_offer_for_menu_item_uses_its_price(
    propose_offer, create_menu_item, section, intent_fields, expected_prices
):
    menu_item = await create_menu_item(section, price_lek=700)

    payload = (await propose_offer(title=MARGHERITA, **intent_fields))["draftAction"]["payload"]

    assert payload["menuItemId"] == str(menu_item.id)
    assert (payload["originalPriceLek"], payload["offerPriceLek"]) == expected_prices


async def test_ambiguous_menu_item_is_not_linked(propose_offer, create_menu_item, section):
    await create_menu_item(section, price_lek=700)
    await create_menu_item(section, price_lek=1200)

    payload = (await propose_offer(title=MARGHERITA))["draftAction"]["payload"]

    assert (payload["menuItemId"], payload["originalPriceLek"]) == (None, None)


async def test_menu_item_draft_uses_existing_section(propose_menu_item, section):
    payload = (await propose_menu_item(section_name={"sq": "PICA", "en": "Pizzas"}))["draftAction"]["payload"]

    assert (payload["sectionId"], payload["sectionName"]) == (str(section.id), section.name)


@pytest.mark.parametrize(
    ("role", "expected_text"), [(UserRole.DINER, "Only restaurant owners"), (UserRole.OWNER, "Add your restaurant")]
)
async def test_user_without_restaurant_gets_no_draft(build_client, create_user, send_message, role, expected_text):
    reply = await send_message(build_client(await create_user(role=role)), LUNCH_REQUEST)

    assert reply["draftAction"] is None
    assert reply["text"].startswith(expected_text)


async def test_asks_which_of_several_restaurants(owner_client, send_message, restaurant, create_restaurant):
    await create_restaurant(name="Zgara {names} <b>")

    reply = await send_message(owner_client, LUNCH_REQUEST)

    assert reply["text"] == "Which of your restaurants is this for: Piceri Vatra, Zgara {names} <b>?"


@pytest.mark.parametrize(
    ("text", "expected_name"), [(LUNCH_REQUEST, "Piceri Vatra"), (f"{LUNCH_REQUEST} at Oda", "Oda")]
)
async def test_named_restaurant_overrides_default(
    owner_client, send_message, restaurant, create_restaurant, text, expected_name
):
    await create_restaurant(name="Oda")

    reply = await send_message(owner_client, text, restaurantId=str(restaurant.id))

    assert reply["draftAction"]["restaurant"]["name"] == expected_name


async def test_another_owners_default_restaurant_returns_404(build_client, create_user, restaurant):
    client = build_client(await create_user(role=UserRole.OWNER))

    response = await client.post("/chat", json={"text": LUNCH_REQUEST, "restaurantId": str(restaurant.id)})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("status", "expected_text"), [(RestaurantStatus.SUSPENDED, "is suspended"), (RestaurantStatus.DRAFT, "is hidden")]
)
async def test_reply_mentions_restaurant_status(owner_client, send_message, create_restaurant, status, expected_text):
    await create_restaurant(status=status)

    reply = await send_message(owner_client, LUNCH_REQUEST)

    assert expected_text in reply["text"]
