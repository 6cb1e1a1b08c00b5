from uuid import uuid4

import pytest

from dev.stand_ins.assistant_model import RuleBasedAssistantModel
from pjata.integrations.assistant_model import AssistantInput, HistoryEntry, RestaurantOption

RESTAURANT = RestaurantOption(id=uuid4(), name="Stacioni 77")
LUNCH_OFFER = {"kind": "offer", "title": {"sq": "Ofertë dreke", "en": "Lunch offer"}, "price": 500}
SOUP = {"sq": "Supë peshku", "en": "Fish soup"}
SOUP_OFFER = {"kind": "offer", "title": SOUP, "price": 300}
SOUP_ITEM = {"kind": "menu_item", "name": SOUP, "price": 300}


async def infer_intent(message, history_texts=(), language="en"):
    history = [
        HistoryEntry(role=("user", "assistant")[index % 2], text=text) for index, text in enumerate(history_texts)
    ]
    assistant_input = AssistantInput(
        language=language,
        local_time="Wednesday 2027-03-10 12:00",
        is_owner=True,
        restaurants=[RESTAURANT],
        section_names=["Supa"],
        categories=["pizza"],
        history=history,
        message=message,
    )
    return (await RuleBasedAssistantModel().infer_intent(assistant_input)).model_dump(exclude_defaults=True)


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Post a 500 lek lunch offer until 15:00", LUNCH_OFFER | {"end_time": "15:00"}),
        ("Posto një ofertë dreke 500 lekë deri në 15:00", LUNCH_OFFER | {"end_time": "15:00"}),
        ("posto oferte dreke 500L deri ne oren 15", LUNCH_OFFER | {"end_time": "15:00"}),
        ("Post a lunch offer for 1,200 L until 3pm.", LUNCH_OFFER | {"price": 1200, "end_time": "15:00"}),
        ("Posto ofertë dreke 5000 lekë të vjetra", LUNCH_OFFER | {"price": 5000, "is_old_lek": True}),
        ("Posto ofertë dreke 5 mijë lekë të vjetra", LUNCH_OFFER | {"price": 5000, "is_old_lek": True}),
        ("Ofertë dreke 500 lekë deri në 15:00", LUNCH_OFFER | {"end_time": "15:00"}),
        ("Post lunch 12:00-15:00 500 lek", LUNCH_OFFER | {"start_time": "12:00", "end_time": "15:00"}),
        ("Post lunch for 500 at 13:00", LUNCH_OFFER | {"start_time": "13:00"}),
        ("Post a lunch offer for 5000 old lek", LUNCH_OFFER | {"price": 5000, "is_old_lek": True}),
        (
            "Post a lunch offer tomorrow from 11:30 to 15:00 for 500",
            LUNCH_OFFER | {"day_offset": 1, "start_time": "11:30", "end_time": "15:00"},
        ),
        (
            "Post last-minute fish soup for 300 L, was 450, 6 portions, for 2 hours",
            SOUP_OFFER | {"is_last_minute": True, "original_price": 450, "quantity": 6, "duration_minutes": 120},
        ),
        ("Posto supë peshku nga 1.200 në 300 lekë", SOUP_OFFER | {"original_price": 1200}),
        ("Post fish soup at Stacioni 77 for 300", SOUP_OFFER | {"restaurant_id": str(RESTAURANT.id)}),
        ("Post 30% off fish soup", {"kind": "offer", "title": SOUP, "discount_percent": 30}),
        ("Post fish soup for 14.5€", {"kind": "offer", "title": SOUP}),
        ("Set today’s Daily Dish", {"kind": "offer", "is_daily_dish": True}),
        ("Vendos pjatën e ditës: supë peshku 300 lekë", SOUP_OFFER | {"is_daily_dish": True}),
        ("Daily Dish: fish soup 300 L", SOUP_OFFER | {"is_daily_dish": True}),
        ("Add a dish", {"kind": "menu_item"}),
        ("Shto një pjatë", {"kind": "menu_item"}),
        ("Shto një gatim", {"kind": "menu_item"}),
        ("Add fish soup to the menu for 300 lek", SOUP_ITEM),
        ("Shto supë peshku 300 lekë te Supa", SOUP_ITEM | {"section_name": {"sq": "Supa", "en": "Soups"}}),
        ("drekë nën 500 lekë", {"kind": "search", "max_price": 500}),
        ("Lunch under 500 L", {"kind": "search", "max_price": 500}),
        ("Ku ka pica brenda 2 km?", {"kind": "search", "query": "pica", "category": "pizza", "radius_km": 2}),
        ("What’s today’s Daily Dish?", {"kind": "search", "is_daily_dish": True}),
        ("Oferta në minutën e fundit pranë meje", {"kind": "search", "is_last_minute": True}),
    ],
)
async def test_parses_message(message, expected):
    assert await infer_intent(message) == expected


@pytest.mark.parametrize(
    ("history_texts", "message", "expected"),
    [
        (["Post a lunch offer until 15", "What’s the price?"], "500", LUNCH_OFFER | {"end_time": "15:00"}),
        (["Shto një pjatë", "Si quhet?", "Supë peshku", "Sa është çmimi?"], "300 lekë", SOUP_ITEM),
        (["Add a dish", "Which dish?"], "Lunch under 500 L", {"kind": "search", "max_price": 500}),
        (["Add fish soup for 300", "Here’s a draft."], "byrek", {"kind": "search", "query": "byrek"}),
    ],
)
async def test_joins_follow_up_only_with_pending_request(history_texts, message, expected):
    assert await infer_intent(message, history_texts) == expected


@pytest.mark.parametrize(
    ("message", "language", "expected_fragment"),
    [
        ("How do I delete my account?", "en", "30 days"),
        ("Si ndjek një restorant?", "sq", "5 njoftime"),
        ("How do I post an offer?", "en", "when you confirm"),
        ("Përshëndetje!", "sq", "Të ndihmoj"),
    ],
)
async def test_answers_help_question(message, language, expected_fragment):
    assert expected_fragment in (await infer_intent(message, language=language))["text"]
