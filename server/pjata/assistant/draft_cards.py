"""Combines stored drafts with the current time and the current rows. A saved row takes precedence over its draft."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.assistant.schemas import (
    DraftAction,
    DraftActionRead,
    DraftState,
    MenuItemDraft,
    MenuItemDraftPayload,
    MenuItemDraftRead,
    OfferDraft,
    OfferDraftPayload,
    OfferDraftRead,
)
from pjata.menus.models import MenuItem, MenuItemStatus, MenuSection
from pjata.menus.schemas import MenuItemFields
from pjata.menus.validation import list_item_publish_errors
from pjata.offers.discount import calculate_discount_percent
from pjata.offers.models import Offer, OfferStatus
from pjata.offers.schemas import OfferCreate
from pjata.offers.validation import check_prices, list_offer_publish_errors
from pjata.restaurants.models import Restaurant
from pjata.restaurants.ownership import RowT
from pjata.restaurants.public_schemas import RestaurantReference
from pjata.users.models import User


@dataclass(frozen=True)
class RelatedRows:
    restaurants: dict[UUID, Restaurant]
    offers: dict[UUID, Offer]
    menu_items: dict[UUID, MenuItem]
    sections: dict[UUID, MenuSection]


async def read_draft_cards(
    session: AsyncSession, user: User, drafts: Mapping[UUID, DraftAction], now: datetime
) -> dict[UUID, DraftActionRead]:
    """`drafts` and the result are keyed by message id."""
    if not drafts:
        return {}
    rows = await load_related_rows(session, user, list(drafts.values()))
    return {
        message_id: build_offer_card(draft, rows, now) if draft.kind == "offer" else build_menu_item_card(draft, rows)
        for message_id, draft in drafts.items()
    }


async def load_related_rows(session: AsyncSession, user: User, drafts: list[DraftAction]) -> RelatedRows:
    payload_ids = [draft.payload.id for draft in drafts]
    offers = await load_owned_rows(session, user, Offer, payload_ids)
    linked_ids = [draft.payload.menu_item_id for draft in drafts if draft.kind == "offer"]
    linked_ids += [offer.menu_item_id for offer in offers.values()]
    menu_items = await load_owned_rows(session, user, MenuItem, [*payload_ids, *linked_ids])
    section_ids = [draft.payload.section_id for draft in drafts if draft.kind == "menu_item"]
    section_ids += [menu_item.section_id for menu_item in menu_items.values()]
    restaurants = await session.scalars(select(Restaurant).where(Restaurant.owner_id == user.id))
    return RelatedRows(
        restaurants={restaurant.id: restaurant for restaurant in restaurants},
        offers=offers,
        menu_items=menu_items,
        sections=await load_owned_rows(session, user, MenuSection, section_ids),
    )


async def load_owned_rows(
    session: AsyncSession, user: User, model: type[RowT], ids: Sequence[UUID | None]
) -> dict[UUID, RowT]:
    statement = select(model).join(Restaurant).where(model.id.in_(ids), Restaurant.owner_id == user.id)
    return {row.id: row for row in await session.scalars(statement)}


def build_offer_values(payload: OfferDraftPayload, now: datetime) -> OfferCreate:
    return OfferCreate.model_validate(dict(payload) | {"starts_at": payload.starts_at or now})


def refresh_offer_payload(stored: OfferDraftPayload, rows: RelatedRows, now: datetime) -> OfferDraftPayload:
    if offer := rows.offers.get(stored.id):
        return OfferDraftPayload.model_validate(offer)
    payload = stored.model_copy()
    if payload.duration_minutes:
        payload.ends_at = now + timedelta(minutes=payload.duration_minutes)
    if payload.menu_item_id not in rows.menu_items:
        payload.menu_item_id = None
    return payload


def build_offer_card(draft: OfferDraft, rows: RelatedRows, now: datetime) -> OfferDraftRead:
    offer = rows.offers.get(draft.payload.id)
    payload = refresh_offer_payload(draft.payload, rows, now)
    state = DraftState.CONFIRMED if offer and offer.status != OfferStatus.DRAFT else draft.state
    values = offer or build_offer_values(payload, now)
    menu_item = rows.menu_items.get(payload.menu_item_id) if payload.menu_item_id else None
    discount_percent = calculate_discount_percent(payload.original_price_lek, payload.offer_price_lek)
    return OfferDraftRead(
        payload=payload,
        state=state,
        restaurant=RestaurantReference.model_validate(rows.restaurants[payload.restaurant_id]),
        image_key=values.photo_key or (menu_item.photo_key if menu_item else None),
        is_saved=offer is not None,
        field_errors=list_offer_publish_errors(values, now) if state == DraftState.PROPOSED else [],
        discount_percent=None if check_prices(values) else discount_percent,
    )


def refresh_menu_item_payload(stored: MenuItemDraftPayload, rows: RelatedRows) -> MenuItemDraftPayload:
    menu_item = rows.menu_items.get(stored.id)
    saved_values = dict(MenuItemFields.model_validate(menu_item)) if menu_item else {}
    payload = MenuItemDraftPayload.model_validate(dict(stored) | saved_values)
    if payload.section_id in rows.sections:
        payload.section_name = rows.sections[payload.section_id].name
    else:
        payload.section_id = None
    return payload


def build_menu_item_card(draft: MenuItemDraft, rows: RelatedRows) -> MenuItemDraftRead:
    menu_item = rows.menu_items.get(draft.payload.id)
    payload = refresh_menu_item_payload(draft.payload, rows)
    state = DraftState.CONFIRMED if menu_item and menu_item.status == MenuItemStatus.PUBLISHED else draft.state
    return MenuItemDraftRead(
        payload=payload,
        state=state,
        restaurant=RestaurantReference.model_validate(rows.restaurants[payload.restaurant_id]),
        image_key=menu_item.photo_key if menu_item else None,
        is_saved=menu_item is not None,
        field_errors=list_item_publish_errors(payload, payload.section_name) if state == DraftState.PROPOSED else [],
    )
