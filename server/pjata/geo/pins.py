"""Map pins. The list is never truncated, because the app clusters it and a cluster's count must be exact."""

from datetime import datetime
from functools import lru_cache
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.geo.filters import (
    Condition,
    ParameterNames,
    build_filter_values,
    build_offer_condition,
    build_restaurant_condition,
    build_restaurant_search_conditions,
)
from pjata.geo.nearby import IS_WITHIN_RADIUS, STATEMENT_CACHE_SIZE, AnySelect, build_radius_values
from pjata.geo.schemas import MapPin, MapPinOffer, MapPinParams, SearchTarget
from pjata.offers.discount import calculate_discount_percent
from pjata.offers.models import Offer
from pjata.restaurants.models import Restaurant


def build_bounds_condition(crosses_antimeridian: bool) -> Condition:
    combine = or_ if crosses_antimeridian else and_
    return and_(
        Restaurant.lat.between(bindparam("south"), bindparam("north")),
        combine(Restaurant.lng >= bindparam("west"), Restaurant.lng <= bindparam("east")),
    )


def build_target_conditions(names: ParameterNames, target: SearchTarget | None) -> list[Condition]:
    if target is None and "q" in names:
        return [or_(*(and_(*build_restaurant_search_conditions(names, option)) for option in SearchTarget))]
    return build_restaurant_search_conditions(names, target or SearchTarget.RESTAURANT)


@lru_cache(STATEMENT_CACHE_SIZE)
def build_pin_statement(names: ParameterNames, target: SearchTarget | None, crosses_antimeridian: bool) -> AnySelect:
    """Select one row per matching offer, and one row for a restaurant that has none."""
    offer_condition = build_offer_condition(names, match_query=target == SearchTarget.DISH)
    statement = (
        select(Restaurant.id, Restaurant.name, Restaurant.lat, Restaurant.lng, Restaurant.category_ids[1])
        .add_columns(Offer.original_price_lek, Offer.offer_price_lek, Offer.ends_at)
        .outerjoin_from(Restaurant, Offer, and_(Offer.restaurant_id == Restaurant.id, offer_condition))
        .where(build_restaurant_condition(names), build_bounds_condition(crosses_antimeridian))
        .where(*build_target_conditions(names, target))
    )
    return statement.where(IS_WITHIN_RADIUS) if "radius" in names else statement


def rank_offer(offer: MapPinOffer) -> tuple[int, int]:
    return -(offer.discount_percent or 0), offer.offer_price_lek


async def list_map_pins(session: AsyncSession, params: MapPinParams, now: datetime) -> list[MapPin]:
    values = build_filter_values(params, now)
    if (origin := params.get_origin()) and params.radius:
        values |= build_radius_values(origin, params.radius)
    statement = build_pin_statement(frozenset(values), params.target, params.west > params.east)
    rows = await session.execute(statement, values)

    pins: dict[UUID, MapPin] = {}
    for restaurant_id, name, lat, lng, category_id, original_price_lek, offer_price_lek, ends_at in rows:
        if restaurant_id not in pins:
            pins[restaurant_id] = MapPin(
                id=restaurant_id, name=name, lat=lat, lng=lng, category_id=category_id, offers=[]
            )
        if offer_price_lek is not None:
            discount_percent = calculate_discount_percent(original_price_lek, offer_price_lek)
            offer = MapPinOffer(discount_percent=discount_percent, offer_price_lek=offer_price_lek, ends_at=ends_at)
            pins[restaurant_id].offers.append(offer)
    for pin in pins.values():
        pin.offers.sort(key=rank_offer)
    return list(pins.values())
