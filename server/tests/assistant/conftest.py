from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select

from pjata.integrations.assistant_model import MenuItemIntent, OfferIntent


@pytest.fixture
def model_mock(integrations):
    """The model's `infer_intent`. It uses the rule-based model until a test sets `return_value` or `side_effect`."""
    integrations.assistant_model.infer_intent = AsyncMock(wraps=integrations.assistant_model.infer_intent)
    return integrations.assistant_model.infer_intent


@pytest.fixture
def send_message():
    """Send a message and return the reply."""

    async def send(client, text="Hello", **fields):
        response = await client.post("/chat", json={"text": text, **fields})
        return response.raise_for_status().json()["reply"]

    return send


@pytest.fixture
def get_newest_message():
    async def get(client, **params):
        return (await client.get("/chat", params=params)).json()["items"][0]

    return get


@pytest.fixture
def list_rows(context):
    async def list_all(model):
        async with context.session_factory() as session:
            return list(await session.scalars(select(model)))

    return list_all


@pytest.fixture
def propose_offer(send_message, owner_client, model_mock, restaurant):
    """Return the reply to an offer intent. Keyword arguments override the intent's fields."""

    async def propose(**overrides):
        values = {"kind": "offer", "title": {"sq": "Ofertë dreke", "en": "Lunch offer"}, "price": 500}
        model_mock.return_value = OfferIntent(**values | overrides)
        return await send_message(owner_client)

    return propose


@pytest.fixture
def propose_menu_item(send_message, owner_client, model_mock, restaurant):
    """Return the reply to a menu item intent. Keyword arguments override the intent's fields."""

    async def propose(**overrides):
        values = {"kind": "menu_item", "name": {"sq": "Supë peshku", "en": "Fish soup"}, "price": 300}
        model_mock.return_value = MenuItemIntent(**values | overrides)
        return await send_message(owner_client)

    return propose
