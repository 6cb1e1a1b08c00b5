"""Offers as diners see them: never a draft, and never an offer of a restaurant that is not live."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.errors import NotFoundError
from pjata.core.pagination import Page
from pjata.geo.distance import Coordinates, calculate_rounded_distance_km
from pjata.geo.filters import IS_ACTIVE_OFFER, ParameterNames, build_offer_condition
from pjata.geo.nearby import AnyRow, AnySelect, fetch_nearby_rows, rank_name_matches_first
from pjata.menus.models import MenuItem
from pjata.offers.discount import calculate_discount_percent
from pjata.offers.models import Offer, OfferStatus
from pjata.offers.public_schemas import NearbyOfferParams, OfferDetail, OfferSummary
from pjata.offers.state import get_effective_status
from pjata.restaurants.models import IS_LIVE_RESTAURANT, Restaurant
from pjata.restaurants.public_service import (
    RESTAURANT_REFERENCE_COLUMNS,
    build_restaurant_reference,
    fetch_public_rows,
    get_restaurant_profile,
)

MENU_ITEM_PHOTO_KEY = select(MenuItem.photo_key).where(MenuItem.id == Offer.menu_item_id).scalar_subquery()
SUMMARY_COLUMNS = (
    Offer.id,
    Offer.menu_item_id,
    Offer.title,
    Offer.type,
    Offer.original_price_lek,
    Offer.offer_price_lek,
    Offer.starts_at,
    Offer.ends_at,
    Offer.quantity,
    Offer.is_daily_dish,
    Offer.status,
    func.coalesce(Offer.photo_key, MENU_ITEM_PHOTO_KEY).label("image_key"),
)
SUMMARY_SELECT: AnySelect = select(*SUMMARY_COLUMNS, *RESTAURANT_REFERENCE_COLUMNS).join_from(Offer, Restaurant)
NON_DRAFT_SELECT = SUMMARY_SELECT.where(Offer.status != OfferStatus.DRAFT)
DETAIL_SELECT = NON_DRAFT_SELECT.add_columns(Offer.description).where(
    Offer.id == bindparam("offer_id"), IS_LIVE_RESTAURANT
)
RESTAURANT_OFFERS_SELECT = SUMMARY_SELECT.where(
    Restaurant.id == bindparam("restaurant_id"), IS_LIVE_RESTAURANT, IS_ACTIVE_OFFER
).order_by(Offer.ends_at, Offer.id)


def build_offer_summary(row: AnyRow, origin: Coordinates | None, now: datetime) -> OfferSummary:
    derived_fields = {
        "status": get_effective_status(row, now),
        "discount_percent": calculate_discount_percent(row.original_price_lek, row.offer_price_lek),
        "distance_km": calculate_rounded_distance_km(origin, row),
        "restaurant": build_restaurant_reference(row),
    }
    return OfferSummary.model_validate(row._asdict() | derived_fields)


def select_matching_offers(names: ParameterNames) -> AnySelect:
    return rank_name_matches_first(SUMMARY_SELECT.where(build_offer_condition(names)), Offer.search_text, names)


async def list_nearby_offers(session: AsyncSession, params: NearbyOfferParams, now: datetime) -> Page[OfferSummary]:
    rows, next_cursor = await fetch_nearby_rows(session, select_matching_offers, params, now)
    return Page[OfferSummary](items=[build_offer_summary(row, params, now) for row in rows], next_cursor=next_cursor)


async def list_offers_by_id(
    session: AsyncSession, ids: Sequence[UUID], origin: Coordinates | None, now: datetime
) -> list[OfferSummary]:
    """Return the offers in the order of `ids`, including expired and withdrawn ones."""
    rows = await fetch_public_rows(session, NON_DRAFT_SELECT, ids, now)
    return [build_offer_summary(row, origin, now) for row in rows]


async def list_active_offers(
    session: AsyncSession, restaurant_id: UUID, origin: Coordinates | None, now: datetime
) -> list[OfferSummary]:
    rows = await session.execute(RESTAURANT_OFFERS_SELECT, {"restaurant_id": restaurant_id, "now": now})
    return [build_offer_summary(row, origin, now) for row in rows]


async def get_offer_detail(
    session: AsyncSession, offer_id: UUID, origin: Coordinates | None, now: datetime
) -> OfferDetail:
    row = (await session.execute(DETAIL_SELECT, {"offer_id": offer_id})).one_or_none()
    if row is None:
        raise NotFoundError(f"No public offer has offer_id={offer_id}")
    restaurant = await get_restaurant_profile(session, row.restaurant_id, origin, now)
    summary = build_offer_summary(row, origin, now)
    return OfferDetail.model_validate(dict(summary) | {"description": row.description, "restaurant": restaurant})
