"""Selects what the model may see. It gets no email address, user id or position."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pjata.assistant.history import select_newest_messages
from pjata.assistant.proposals import select_restaurant
from pjata.assistant.schemas import ChatMessageCreate
from pjata.categories.service import list_categories
from pjata.core.clock import TIRANE
from pjata.integrations.assistant_model import AssistantInput, HistoryEntry, RestaurantOption
from pjata.menus.service import list_sections
from pjata.restaurants.models import Restaurant
from pjata.users.models import User, UserRole

# These limits aim at a context of 4,096 tokens.
MAX_HISTORY_MESSAGE_COUNT = 6
MAX_HISTORY_TEXT_LENGTH = 300
MAX_SECTION_COUNT = 15
MAX_PROMPT_NAME_LENGTH = 50


async def build_assistant_input(
    session: AsyncSession, user: User, values: ChatMessageCreate, restaurants: Sequence[Restaurant], now: datetime
) -> AssistantInput:
    messages = list(await session.scalars(select_newest_messages(user).limit(MAX_HISTORY_MESSAGE_COUNT)))
    restaurant = select_restaurant(restaurants, values.restaurant_id)
    sections = await list_sections(session, restaurant.id) if restaurant else []
    section_names = [section.name["sq"] or section.name["en"] for section in sections[:MAX_SECTION_COUNT]]
    return AssistantInput(
        language=user.language,
        local_time=f"{now.astimezone(TIRANE):%A %Y-%m-%d %H:%M}",
        is_owner=user.role == UserRole.OWNER,
        restaurants=[
            RestaurantOption(id=option.id, name=option.name[:MAX_PROMPT_NAME_LENGTH]) for option in restaurants
        ],
        section_names=[name[:MAX_PROMPT_NAME_LENGTH] for name in section_names],
        categories=[category.slug for category in await list_categories(session)],
        history=[HistoryEntry(role=row.role, text=row.text[:MAX_HISTORY_TEXT_LENGTH]) for row in reversed(messages)],
        message=values.text,
    )
