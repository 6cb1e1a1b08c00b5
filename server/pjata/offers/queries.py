"""Reads of an owner's offers, drafts included."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.pagination import Page, TimeCursor, decode_cursor, split_page
from pjata.menus.models import MenuItem
from pjata.offers.discount import calculate_discount_percent
from pjata.offers.models import Offer, OfferStatus
from pjata.offers.schemas import OfferCountsRead, OfferFields, OfferRead, OfferState, OwnedOfferParams
from pjata.offers.state import ENDED_STATUSES, IS_PUBLISHED_OFFER, get_effective_status, is_active_at
from pjata.restaurants.ownership import get_owned_row
from pjata.restaurants.service import get_owned_restaurant
from pjata.users.models import User

SORT_COLUMN_BY_STATE = {
    OfferState.ACTIVE: Offer.ends_at,
    OfferState.SCHEDULED: Offer.starts_at,
    OfferState.DRAFT: Offer.created_at,
    OfferState.ENDED: Offer.ends_at,
    None: Offer.created_at,
}
ASCENDING_STATES = (OfferState.ACTIVE, OfferState.SCHEDULED)


async def get_owned_offer(session: AsyncSession, owner: User, offer_id: UUID, now: datetime) -> OfferRead:
    return await read_offer(session, await get_owned_row(session, owner, Offer, offer_id), now)


async def list_owned_offers(
    session: AsyncSession, owner: User, restaurant_id: UUID, params: OwnedOfferParams, now: datetime
) -> Page[OfferRead]:
    await get_owned_restaurant(session, owner, restaurant_id)
    sort_column = SORT_COLUMN_BY_STATE[params.state]
    is_ascending = params.state in ASCENDING_STATES
    order = (sort_column.asc(), Offer.id.asc()) if is_ascending else (sort_column.desc(), Offer.id.desc())
    statement = select_offers(restaurant_id).order_by(*order).limit(params.limit + 1)
    if params.state is not None:
        statement = statement.where(build_state_conditions(now)[params.state])
    if params.cursor is not None:
        cursor = decode_cursor(params.cursor, TimeCursor)
        sort_key, cursor_key = tuple_(sort_column, Offer.id), (cursor.time, cursor.id)
        statement = statement.where(sort_key > cursor_key if is_ascending else sort_key < cursor_key)

    offers = [build_offer_read(offer, photo_key, now) for offer, photo_key in await session.execute(statement)]
    items, next_cursor = split_page(
        offers, params.limit, lambda offer: TimeCursor(time=getattr(offer, sort_column.key), id=offer.id)
    )
    return Page(items=list(items), next_cursor=next_cursor)


async def count_owned_offers(session: AsyncSession, owner: User, restaurant_id: UUID, now: datetime) -> OfferCountsRead:
    await get_owned_restaurant(session, owner, restaurant_id)
    counts = [func.count().filter(condition).label(state) for state, condition in build_state_conditions(now).items()]
    result = await session.execute(select(*counts).where(Offer.restaurant_id == restaurant_id))
    return OfferCountsRead.model_validate(result.one())


async def list_owned_daily_dishes(
    session: AsyncSession, owner: User, restaurant_id: UUID, now: datetime
) -> list[OfferRead]:
    await get_owned_restaurant(session, owner, restaurant_id)
    statement = select_offers(restaurant_id).where(Offer.is_daily_dish, IS_PUBLISHED_OFFER, Offer.ends_at > now)
    rows = await session.execute(statement.order_by(Offer.starts_at))
    return [build_offer_read(offer, photo_key, now) for offer, photo_key in rows]


async def read_offer(session: AsyncSession, offer: Offer, now: datetime) -> OfferRead:
    item_photo_key = await session.scalar(select(MenuItem.photo_key).where(MenuItem.id == offer.menu_item_id))
    return build_offer_read(offer, item_photo_key, now)


def select_offers(restaurant_id: UUID) -> Select[Offer, str | None]:
    return select(Offer, MenuItem.photo_key).outerjoin(MenuItem).where(Offer.restaurant_id == restaurant_id)


def build_state_conditions(now: datetime) -> dict[OfferState, ColumnElement[bool]]:
    return {
        OfferState.ACTIVE: is_active_at(now),
        OfferState.SCHEDULED: IS_PUBLISHED_OFFER & (Offer.starts_at > now),
        OfferState.DRAFT: Offer.status == OfferStatus.DRAFT,
        OfferState.ENDED: Offer.status.in_(ENDED_STATUSES) | (IS_PUBLISHED_OFFER & (Offer.ends_at <= now)),
    }


def build_offer_read(offer: Offer, item_photo_key: str | None, now: datetime) -> OfferRead:
    return OfferRead(
        **dict(OfferFields.model_validate(offer)),
        status=get_effective_status(offer, now),
        discount_percent=calculate_discount_percent(offer.original_price_lek, offer.offer_price_lek),
        image_key=offer.photo_key or item_photo_key,
    )
