"""The filters of the public lists and the map, as SQL conditions on named bind parameters.

Constructing a statement costs more than running it. A statement therefore depends only on the names of its
parameters, so that it can be cached, and receives their values at execution.
"""

from collections.abc import Mapping
from datetime import datetime

from sqlalchemy import ColumnElement, DateTime, Integer, and_, bindparam, exists, or_

from pjata.core.clock import get_local_date
from pjata.core.search import build_search_conditions, build_search_values
from pjata.geo.schemas import FilterParams, SearchTarget
from pjata.menus.models import IS_PUBLISHED_MENU_ITEM, MenuItem
from pjata.offers.models import Offer
from pjata.offers.state import is_active_at
from pjata.restaurants.hours import get_minute_of_week
from pjata.restaurants.models import IS_LIVE_RESTAURANT, Restaurant

Condition = ColumnElement[bool]
ParameterNames = frozenset[str]

IS_ACTIVE_OFFER = is_active_at(bindparam("now", type_=DateTime(timezone=True)))

RESTAURANT_FILTERS = {
    "category": Restaurant.category_ids.overlap(bindparam("category")),
    "open_now": Restaurant.open_minutes.bool_op("@>")(bindparam("minute_of_week", type_=Integer)),
}
OFFER_FILTERS = {
    "type": Offer.type == bindparam("type"),
    "max_price_lek": Offer.offer_price_lek <= bindparam("max_price_lek"),
    "is_daily_dish": and_(Offer.is_daily_dish, Offer.local_date == bindparam("local_date")),
}
MENU_ITEM_FILTERS = {"max_price_lek": MenuItem.price_lek <= bindparam("max_price_lek")}


def build_filter_values(params: FilterParams, now: datetime) -> dict[str, object]:
    """Return the bind values of the conditions. A filter that is off has no entry."""
    time_values = {"now": now, "local_date": get_local_date(now), "minute_of_week": get_minute_of_week(now)}
    return params.model_dump(exclude_defaults=True) | build_search_values(params.q) | time_values


def select_filters(filters: Mapping[str, Condition], names: ParameterNames) -> list[Condition]:
    return [condition for name, condition in filters.items() if name in names]


def build_offer_condition(names: ParameterNames, *, match_query: bool = True) -> Condition:
    search_conditions = build_search_conditions(Offer.search_text, names) if match_query else []
    return and_(IS_ACTIVE_OFFER, *select_filters(OFFER_FILTERS, names), *search_conditions)


def build_menu_item_condition(names: ParameterNames, *, match_query: bool = True) -> Condition:
    search_conditions = build_search_conditions(MenuItem.search_text, names) if match_query else []
    return and_(IS_PUBLISHED_MENU_ITEM, *select_filters(MENU_ITEM_FILTERS, names), *search_conditions)


def build_restaurant_condition(names: ParameterNames) -> Condition:
    return and_(IS_LIVE_RESTAURANT, *select_filters(RESTAURANT_FILTERS, names))


def build_restaurant_search_conditions(names: ParameterNames, target: SearchTarget) -> list[Condition]:
    """Match a restaurant by its name and by what it serves. One offer or menu item must pass every dish filter."""
    is_dish_search = target == SearchTarget.DISH and "q" in names
    conditions = [] if is_dish_search else build_search_conditions(Restaurant.search_text, names)
    offer_condition = build_offer_condition(names, match_query=is_dish_search)
    has_offer = exists().where(Offer.restaurant_id == Restaurant.id, offer_condition).correlate(Restaurant)
    if names & {"type", "has_offers"}:
        conditions.append(has_offer)
    elif is_dish_search or "max_price_lek" in names:
        item_condition = build_menu_item_condition(names, match_query=is_dish_search)
        conditions.append(or_(has_offer, exists().where(MenuItem.restaurant_id == Restaurant.id, item_condition)))
    return conditions
