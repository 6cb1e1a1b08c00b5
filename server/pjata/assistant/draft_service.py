"""Confirms and discards drafts. Confirmation is the assistant's only write to offers and menus."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.assistant.draft_cards import build_offer_values, read_draft_cards
from pjata.assistant.history import read_messages
from pjata.assistant.models import ChatMessage
from pjata.assistant.schemas import (
    DRAFT_ACTION_ADAPTER,
    ChatMessageRead,
    DraftAction,
    DraftActionRead,
    DraftState,
    MenuItemDraftRead,
    OfferDraftRead,
)
from pjata.core.errors import ConflictError, NotFoundError
from pjata.menus.item_service import create_item, publish_item
from pjata.menus.models import MenuItem, MenuItemSource
from pjata.menus.schemas import MenuItemCreate
from pjata.menus.section_service import get_or_create_section
from pjata.offers.models import Offer, OfferSource
from pjata.offers.service import create_offer, publish_offer
from pjata.restaurants.ownership import get_owned_row
from pjata.restaurants.service import get_owned_restaurant
from pjata.users.models import User
from pjata.users.service import lock_user


async def confirm_draft(session: AsyncSession, owner: User, message_id: UUID, now: datetime) -> ChatMessageRead:
    message, draft, card = await lock_draft(session, owner, message_id, DraftState.CONFIRMED, now)
    if draft.state != DraftState.CONFIRMED:
        if card.kind == "offer":
            await publish_offer_draft(session, owner, card, now)
        else:
            await publish_menu_item_draft(session, owner, card)
    return await store_state(session, owner, message, card, DraftState.CONFIRMED, now)


async def discard_draft(session: AsyncSession, user: User, message_id: UUID, now: datetime) -> ChatMessageRead:
    message, _draft, card = await lock_draft(session, user, message_id, DraftState.DISCARDED, now)
    return await store_state(session, user, message, card, DraftState.DISCARDED, now)


async def lock_draft(
    session: AsyncSession, user: User, message_id: UUID, target_state: DraftState, now: datetime
) -> tuple[ChatMessage, DraftAction, DraftActionRead]:
    """Lock the thread and the restaurant, and require a draft that is proposed or already in `target_state`."""
    await lock_user(session, user)
    message = await session.scalar(select(ChatMessage).filter_by(id=message_id, user_id=user.id))
    if message is None or message.draft_action is None:
        raise NotFoundError(f"The user has no draft with message_id={message_id}")
    draft = DRAFT_ACTION_ADAPTER.validate_python(message.draft_action)
    # An editor may be saving the same id, and holds this lock while it does.
    await get_owned_restaurant(session, user, draft.payload.restaurant_id, for_update=True)
    card = (await read_draft_cards(session, user, {message_id: draft}, now))[message_id]
    if card.state not in (DraftState.PROPOSED, target_state):
        raise ConflictError(f"message_id={message_id} has state={card.state}; expected proposed or {target_state}")
    return message, draft, card


async def store_state(
    session: AsyncSession, user: User, message: ChatMessage, card: DraftActionRead, state: DraftState, now: datetime
) -> ChatMessageRead:
    message.draft_action = card.model_dump(mode="json", include={"kind", "payload"}) | {"state": state}
    [message_read] = await read_messages(session, user, [message], None, now)
    return message_read


async def publish_offer_draft(session: AsyncSession, owner: User, card: OfferDraftRead, now: datetime) -> None:
    """Perform only the steps that the offer editor has not already performed."""
    if card.is_saved:
        offer = await get_owned_row(session, owner, Offer, card.payload.id)
        offer.created_via = OfferSource.ASSISTANT
    else:
        await create_offer(session, owner, build_offer_values(card.payload, now), now, OfferSource.ASSISTANT)
    if card.state == DraftState.PROPOSED:
        await publish_offer(session, owner, card.payload.id, now)


async def publish_menu_item_draft(session: AsyncSession, owner: User, card: MenuItemDraftRead) -> None:
    """Perform only the steps that the menu editor has not already performed."""
    payload = card.payload
    if card.is_saved:
        menu_item = await get_owned_row(session, owner, MenuItem, payload.id)
        menu_item.source = MenuItemSource.ASSISTANT
    else:
        section_id = payload.section_id
        if section_id is None:
            section_id = (await get_or_create_section(session, owner, payload.restaurant_id, payload.section_name)).id
        values = MenuItemCreate.model_validate(dict(payload) | {"section_id": section_id, "translated_auto": True})
        await create_item(session, owner, values, MenuItemSource.ASSISTANT)
    if card.state == DraftState.PROPOSED:
        await publish_item(session, owner, payload.id)
