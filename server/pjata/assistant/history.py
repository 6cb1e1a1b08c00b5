"""Reads stored messages together with the current state of their cards."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.assistant.draft_cards import read_draft_cards
from pjata.assistant.models import ChatMessage
from pjata.assistant.schemas import DRAFT_ACTION_ADAPTER, ChatCursor, ChatHistoryParams, ChatMessageRead
from pjata.core.pagination import Page, decode_cursor, split_page
from pjata.geo.distance import Coordinates
from pjata.geo.schemas import OriginParams
from pjata.menus.public_service import list_menu_items_by_id
from pjata.offers.public_service import list_offers_by_id
from pjata.users.models import User


def resolve_origin(user: User, params: OriginParams) -> Coordinates | None:
    if (origin := params.get_origin()) or user.last_lat is None or user.last_lng is None:
        return origin
    return Coordinates(lat=user.last_lat, lng=user.last_lng)


def select_newest_messages(user: User) -> Select[ChatMessage]:
    return select(ChatMessage).where(ChatMessage.user_id == user.id).order_by(ChatMessage.sequence_number.desc())


async def list_messages(
    session: AsyncSession, user: User, params: ChatHistoryParams, now: datetime
) -> Page[ChatMessageRead]:
    statement = select_newest_messages(user).limit(params.limit + 1)
    if params.cursor:
        cursor = decode_cursor(params.cursor, ChatCursor)
        statement = statement.where(ChatMessage.sequence_number < cursor.sequence_number)
    rows = list(await session.scalars(statement))
    messages, next_cursor = split_page(rows, params.limit, lambda row: ChatCursor(sequence_number=row.sequence_number))
    items = await read_messages(session, user, messages, resolve_origin(user, params), now)
    return Page[ChatMessageRead](items=items, next_cursor=next_cursor)


async def read_messages(
    session: AsyncSession, user: User, messages: Sequence[ChatMessage], origin: Coordinates | None, now: datetime
) -> list[ChatMessageRead]:
    """Omit the cards of offers and menu items that are no longer public."""
    offer_ids = list({offer_id for message in messages for offer_id in message.offer_ids})
    item_ids = list({item_id for message in messages for item_id in message.menu_item_ids})
    offers = {offer.id: offer for offer in await list_offers_by_id(session, offer_ids, origin, now)}
    menu_items = {item.id: item for item in await list_menu_items_by_id(session, item_ids, origin, now)}
    drafts = {
        message.id: DRAFT_ACTION_ADAPTER.validate_python(message.draft_action)
        for message in messages
        if message.draft_action
    }
    draft_cards = await read_draft_cards(session, user, drafts, now)
    return [
        ChatMessageRead(
            id=message.id,
            role=message.role,
            text=message.text,
            draft_action=draft_cards.get(message.id),
            offers=[offers[offer_id] for offer_id in message.offer_ids if offer_id in offers],
            menu_items=[menu_items[item_id] for item_id in message.menu_item_ids if item_id in menu_items],
            created_at=message.created_at,
        )
        for message in messages
    ]
