"""Answers a search intent from the database."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pjata.assistant import replies
from pjata.assistant.prices import convert_to_lek
from pjata.assistant.replies import Reply
from pjata.categories.schemas import CategoryRead
from pjata.categories.service import list_categories
from pjata.core.schemas import MAX_PRICE_LEK
from pjata.core.search import collect_stems
from pjata.core.text import Language
from pjata.geo.distance import Coordinates
from pjata.geo.schemas import DEFAULT_RADIUS_KM, MAX_RADIUS_KM, NearbyParams
from pjata.integrations.assistant_model import SearchIntent
from pjata.menus.public_schemas import MenuItemSummary, NearbyMenuItemParams
from pjata.menus.public_service import list_nearby_menu_items
from pjata.offers.models import OfferType
from pjata.offers.public_schemas import NearbyOfferParams, OfferSummary
from pjata.offers.public_service import list_nearby_offers

MAX_CARDS_PER_KIND = 3
MIN_RADIUS_KM = 0.1


def build_search_params(intent: SearchIntent, origin: Coordinates) -> NearbyParams:
    max_price_lek = convert_to_lek(intent.max_price, intent.is_old_lek)
    return NearbyParams(
        lat=origin.lat,
        lng=origin.lng,
        radius=min(max(intent.radius_km or DEFAULT_RADIUS_KM, MIN_RADIUS_KM), MAX_RADIUS_KM),
        q=intent.query or "",
        type=OfferType.LAST_MINUTE if intent.is_last_minute else None,
        max_price_lek=None if max_price_lek is None else min(max(max_price_lek, 1), MAX_PRICE_LEK),
        limit=MAX_CARDS_PER_KIND,
    )


def is_category_query(query: str, category: CategoryRead) -> bool:
    """Return whether every stem of `query` is in the category's name, which is true of an empty query."""
    return collect_stems(query) <= collect_stems(category.name["sq"]) | collect_stems(category.name["en"])


async def find_results(
    session: AsyncSession, params: NearbyParams, is_daily_dish: bool, now: datetime
) -> tuple[list[OfferSummary], list[MenuItemSummary]]:
    offers = await list_nearby_offers(session, NearbyOfferParams(**dict(params), is_daily_dish=is_daily_dish), now)
    if is_daily_dish or params.type:
        return offers.items, []
    menu_item_params = NearbyMenuItemParams(**dict(params), one_per_restaurant=not params.q)
    # Each offer can replace its menu item.
    menu_item_params.limit += len(offers.items)
    menu_items = await list_nearby_menu_items(session, menu_item_params, now)
    offered_ids = {offer.menu_item_id for offer in offers.items}
    return offers.items, [item for item in menu_items.items if item.id not in offered_ids][: params.limit]


async def answer_search(
    session: AsyncSession, intent: SearchIntent, origin: Coordinates | None, language: Language, now: datetime
) -> Reply:
    if origin is None:
        return Reply(replies.ORIGIN_REQUIRED[language])
    params = build_search_params(intent, origin)
    category = next((category for category in await list_categories(session) if category.slug == intent.category), None)
    attempts = [params] if params.q or category is None else []
    # "Seafood" may be in the name of no dish or section, and is then found by the restaurant's category.
    if category and is_category_query(params.q, category):
        attempts.append(params.model_copy(update={"q": "", "category": [category.id]}))

    for attempt in attempts:
        offers, menu_items = await find_results(session, attempt, intent.is_daily_dish, now)
        if offers or menu_items:
            return Reply(
                replies.SEARCH_RESULTS[language],
                offer_ids=[offer.id for offer in offers],
                menu_item_ids=[menu_item.id for menu_item in menu_items],
            )
    radius_text = f"{params.radius:g}".replace(".", "," if language == "sq" else ".")
    return Reply(replies.NO_SEARCH_RESULTS[language].format(radius=radius_text))
