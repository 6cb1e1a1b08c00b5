"""Restaurants as diners see them. Every function here reads live restaurants only."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.errors import NotFoundError
from pjata.core.pagination import Page
from pjata.geo.distance import Coordinates, calculate_rounded_distance_km
from pjata.geo.filters import IS_ACTIVE_OFFER, ParameterNames, build_restaurant_search_conditions
from pjata.geo.nearby import AnyRow, AnySelect, fetch_nearby_rows
from pjata.geo.schemas import SearchTarget
from pjata.offers.models import Offer
from pjata.restaurants.hours import get_open_status
from pjata.restaurants.models import IS_LIVE_RESTAURANT, Restaurant
from pjata.restaurants.public_schemas import (
    NearbyRestaurantParams,
    RestaurantProfile,
    RestaurantReference,
    RestaurantSummary,
)

# What an offer or menu item row needs for its `RestaurantReference` and its distance.
RESTAURANT_REFERENCE_COLUMNS = (
    Restaurant.id.label("restaurant_id"),
    Restaurant.name.label("restaurant_name"),
    Restaurant.category_ids,
    Restaurant.lat,
    Restaurant.lng,
)
SUMMARY_SELECT: AnySelect = select(
    Restaurant.id,
    Restaurant.name,
    Restaurant.category_ids,
    Restaurant.address,
    Restaurant.lat,
    Restaurant.lng,
    Restaurant.cover_key,
    Restaurant.hours,
    select(func.count()).where(Offer.restaurant_id == Restaurant.id, IS_ACTIVE_OFFER).label("active_offer_count"),
)
PROFILE_SELECT = SUMMARY_SELECT.add_columns(Restaurant.description, Restaurant.phone).where(
    Restaurant.id == bindparam("restaurant_id"), IS_LIVE_RESTAURANT
)


def build_restaurant_reference(row: AnyRow) -> RestaurantReference:
    return RestaurantReference(id=row.restaurant_id, name=row.restaurant_name, category_ids=row.category_ids)


def build_restaurant_summary(row: AnyRow, origin: Coordinates | None, now: datetime) -> RestaurantSummary:
    return RestaurantSummary(
        **row._asdict(),
        open_status=get_open_status(row.hours, now),
        distance_km=calculate_rounded_distance_km(origin, row),
    )


def select_matching_restaurants(names: ParameterNames) -> AnySelect:
    return SUMMARY_SELECT.where(*build_restaurant_search_conditions(names, SearchTarget.RESTAURANT))


async def fetch_public_rows(
    session: AsyncSession, statement: AnySelect, ids: Sequence[UUID], now: datetime
) -> list[AnyRow]:
    """Return the rows of `statement` in the order of `ids`, without those whose restaurant is not live."""
    has_listed_id = statement.selected_columns.id == any_(bindparam("ids", type_=ARRAY(Uuid)))
    rows = await session.execute(statement.where(has_listed_id, IS_LIVE_RESTAURANT), {"ids": list(ids), "now": now})
    rows_by_id = {row.id: row for row in rows}
    return [rows_by_id[row_id] for row_id in ids if row_id in rows_by_id]


async def list_nearby_restaurants(
    session: AsyncSession, params: NearbyRestaurantParams, now: datetime
) -> Page[RestaurantSummary]:
    rows, next_cursor = await fetch_nearby_rows(session, select_matching_restaurants, params, now)
    items = [build_restaurant_summary(row, params, now) for row in rows]
    return Page[RestaurantSummary](items=items, next_cursor=next_cursor)


async def list_restaurants_by_id(
    session: AsyncSession, ids: Sequence[UUID], origin: Coordinates | None, now: datetime
) -> list[RestaurantSummary]:
    rows = await fetch_public_rows(session, SUMMARY_SELECT, ids, now)
    return [build_restaurant_summary(row, origin, now) for row in rows]


async def get_restaurant_profile(
    session: AsyncSession, restaurant_id: UUID, origin: Coordinates | None, now: datetime
) -> RestaurantProfile:
    row = (await session.execute(PROFILE_SELECT, {"restaurant_id": restaurant_id, "now": now})).one_or_none()
    if row is None:
        raise NotFoundError(f"No live restaurant has restaurant_id={restaurant_id}")
    summary = build_restaurant_summary(row, origin, now)
    return RestaurantProfile(**dict(summary), description=row.description, phone=row.phone, hours=row.hours)
