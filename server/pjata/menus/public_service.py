"""Menus as diners see them: the published items of live restaurants."""

from collections.abc import Sequence
from datetime import datetime
from itertools import groupby
from uuid import UUID

from sqlalchemy import Text, and_, any_, bindparam, cast, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.categories.models import Category
from pjata.core.pagination import Page
from pjata.core.search import build_prefix_pattern
from pjata.geo.distance import Coordinates, calculate_rounded_distance_km
from pjata.geo.filters import (
    Condition,
    ParameterNames,
    build_menu_item_condition,
    build_offer_condition,
)
from pjata.geo.nearby import AnyRow, AnySelect, fetch_nearby_rows, rank_name_matches_first
from pjata.menus.models import IS_PUBLISHED_MENU_ITEM, MenuItem, MenuSection
from pjata.menus.public_schemas import (
    MenuItemSummary,
    NearbyMenuItemParams,
    PublicMenu,
    PublicMenuItem,
    PublicMenuSection,
)
from pjata.offers.models import Offer
from pjata.restaurants.models import Restaurant
from pjata.restaurants.public_service import (
    RESTAURANT_REFERENCE_COLUMNS,
    build_restaurant_reference,
    fetch_public_rows,
    get_restaurant_profile,
)

# A PostgreSQL regular expression, in which \m and \M are the start and the end of a word.
DRINK_SECTION_PATTERN = (
    r"\m(pije|birr|ver[aeë]|kafe|[cç]aj|l[eë]ngje|koktej|raki|alkool|freskues"
    r"|drink|beverage|beer|wine|coffee|teas?\M|juice|cocktail|spirits)"
)
CATEGORY_NAMES = func.jsonb_each_text(Category.name).table_valued("value", joins_implicitly=True)
CATEGORY_PATTERNS = func.array(
    select(build_prefix_pattern(CATEGORY_NAMES.c.value))
    .select_from(Category)
    .where(Category.id == any_(bindparam("category")))
    .scalar_subquery()
)

SUMMARY_COLUMNS = (MenuItem.id, MenuItem.name, MenuItem.price_lek, MenuItem.photo_key)
SUMMARY_SELECT: AnySelect = select(*SUMMARY_COLUMNS, *RESTAURANT_REFERENCE_COLUMNS).join_from(MenuItem, Restaurant)
MENU_SELECT = (
    select(*SUMMARY_COLUMNS, MenuItem.description, MenuItem.section_id, MenuSection.name.label("section_name"))
    .join_from(MenuItem, MenuSection)
    .where(MenuSection.restaurant_id == bindparam("restaurant_id"), IS_PUBLISHED_MENU_ITEM)
    .order_by(MenuSection.position, MenuSection.id, MenuItem.position, MenuItem.id)
)


def build_menu_item_summary(row: AnyRow, origin: Coordinates | None) -> MenuItemSummary:
    return MenuItemSummary(
        **row._asdict(),
        distance_km=calculate_rounded_distance_km(origin, row),
        restaurant=build_restaurant_reference(row),
    )


def build_match_condition(names: ParameterNames) -> Condition:
    condition = build_menu_item_condition(names)
    if "type" not in names:
        return condition
    offer_condition = build_offer_condition(names, match_query=False)
    return and_(condition, exists().where(Offer.menu_item_id == MenuItem.id, offer_condition))


def select_matching_menu_items(names: ParameterNames) -> AnySelect:
    return rank_name_matches_first(SUMMARY_SELECT.where(build_match_condition(names)), MenuItem.search_text, names)


def select_one_menu_item_per_restaurant(names: ParameterNames) -> AnySelect:
    is_drink = cast(MenuSection.name, Text).regexp_match(DRINK_SECTION_PATTERN, flags="i").label("is_drink")
    # The ORDER BY keeps this subquery separate, so the pattern runs once per section instead of once per item.
    sections = (
        select(MenuSection.id, is_drink)
        .where(MenuSection.restaurant_id == Restaurant.id)
        .order_by(is_drink)
        .correlate(Restaurant)
        .subquery()
    )
    # The category filter applies to the restaurant, and a pizzeria also serves salads.
    category_order = [MenuItem.search_text.like(any_(CATEGORY_PATTERNS)).desc()] if "category" in names else []
    # Ids are random, so the last sort key varies the dish, whereas most menus start with the same salad.
    menu_item = (
        select(*SUMMARY_COLUMNS)
        .join(sections, sections.c.id == MenuItem.section_id)
        .where(build_match_condition(names))
        .order_by(*category_order, sections.c.is_drink, MenuItem.photo_key.is_(None), MenuItem.id)
        .limit(1)
        .lateral()
    )
    return select(menu_item, *RESTAURANT_REFERENCE_COLUMNS).join_from(Restaurant, menu_item, true())


async def list_nearby_menu_items(
    session: AsyncSession, params: NearbyMenuItemParams, now: datetime
) -> Page[MenuItemSummary]:
    build_select = select_one_menu_item_per_restaurant if params.one_per_restaurant else select_matching_menu_items
    rows, next_cursor = await fetch_nearby_rows(session, build_select, params, now)
    return Page[MenuItemSummary](items=[build_menu_item_summary(row, params) for row in rows], next_cursor=next_cursor)


async def list_menu_items_by_id(
    session: AsyncSession, ids: Sequence[UUID], origin: Coordinates | None, now: datetime
) -> list[MenuItemSummary]:
    rows = await fetch_public_rows(session, SUMMARY_SELECT.where(IS_PUBLISHED_MENU_ITEM), ids, now)
    return [build_menu_item_summary(row, origin) for row in rows]


async def get_public_menu(session: AsyncSession, restaurant_id: UUID, now: datetime) -> PublicMenu:
    restaurant = await get_restaurant_profile(session, restaurant_id, None, now)
    rows = await session.execute(MENU_SELECT, {"restaurant_id": restaurant.id})
    sections = [
        PublicMenuSection(id=section_id, name=name, items=[PublicMenuItem.model_validate(row) for row in item_rows])
        for (section_id, name), item_rows in groupby(rows, lambda row: (row.section_id, row.section_name))
    ]
    return PublicMenu(sections=sections)
