"""Map pins. The list is never truncated, because the app clusters it and a cluster's count must be exact.

PostgreSQL writes the JSON, because building a city's thousands of pins in Python would block the event loop.
"""

from datetime import datetime
from functools import lru_cache

from sqlalchemy import Label, Select, Text, and_, bindparam, cast, func, or_, select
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
from pjata.geo.schemas import MapPinParams, SearchTarget
from pjata.offers.discount import DISCOUNT_PERCENT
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


def select_pin_offers(names: ParameterNames, target: SearchTarget | None) -> AnySelect:
    offer_condition = build_offer_condition(names, match_query=target == SearchTarget.DISH)
    discount_percent: Label[int | None] = DISCOUNT_PERCENT.label("discountPercent")
    offers = (
        select(discount_percent, Offer.offer_price_lek.label("offerPriceLek"), Offer.ends_at.label("endsAt"))
        .where(Offer.restaurant_id == Restaurant.id, offer_condition)
        .order_by(discount_percent.desc().nulls_last(), Offer.offer_price_lek)
        .correlate(Restaurant)
    )
    return select(offers.subquery().table_valued())


@lru_cache(STATEMENT_CACHE_SIZE)
def build_pin_statement(names: ParameterNames, target: SearchTarget | None, crosses_antimeridian: bool) -> Select[str]:
    pins = (
        select(Restaurant.id, Restaurant.name, Restaurant.lat, Restaurant.lng)
        .add_columns(Restaurant.category_ids[1].label("categoryId"))
        .add_columns(func.array(select_pin_offers(names, target).scalar_subquery()).label("offers"))
        .where(build_restaurant_condition(names), build_bounds_condition(crosses_antimeridian))
        .where(*build_target_conditions(names, target))
    )
    if "radius" in names:
        pins = pins.where(IS_WITHIN_RADIUS)
    return select(cast(func.json_agg(pins.subquery().table_valued()), Text))


async def fetch_map_pins_json(session: AsyncSession, params: MapPinParams, now: datetime) -> str:
    """Return a JSON array of `MapPin`."""
    values = build_filter_values(params, now)
    if (origin := params.get_origin()) and params.radius:
        values |= build_radius_values(origin, params.radius)
    statement = build_pin_statement(frozenset(values), params.target, params.west > params.east)
    return await session.scalar(statement, values) or "[]"
