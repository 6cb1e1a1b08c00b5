"""Turns an offer or menu item intent into a draft or a question. Nothing here writes to the database."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.assistant import replies
from pjata.assistant.prices import apply_discount, convert_to_lek, is_valid_price
from pjata.assistant.replies import Reply
from pjata.assistant.schedule import resolve_schedule
from pjata.assistant.schemas import MenuItemDraft, MenuItemDraftPayload, OfferDraft, OfferDraftPayload
from pjata.core.prices import format_price
from pjata.core.text import Language, LocalizedText, build_empty_text
from pjata.integrations.assistant_model import MenuItemIntent, OfferIntent
from pjata.menus.models import DEFAULT_SECTION_NAME, MenuItem, MenuItemStatus
from pjata.menus.service import build_name_condition, find_section_id
from pjata.offers.models import OfferType
from pjata.offers.schemas import MAX_QUANTITY
from pjata.restaurants.models import Restaurant, RestaurantStatus
from pjata.users.models import User, UserRole


def select_restaurant(restaurants: Sequence[Restaurant], requested_id: UUID | str | None) -> Restaurant | None:
    """Return None when `requested_id` is not one of `restaurants`, or is absent and the choice is ambiguous."""
    candidates = [option for option in restaurants if not requested_id or str(option.id) == str(requested_id)]
    return candidates[0] if len(candidates) == 1 else None


async def propose_draft(
    session: AsyncSession,
    user: User,
    intent: OfferIntent | MenuItemIntent,
    restaurants: Sequence[Restaurant],
    default_restaurant_id: UUID | None,
    now: datetime,
) -> Reply:
    if user.role != UserRole.OWNER:
        return Reply(replies.OWNER_REQUIRED[user.language])
    if not restaurants:
        return Reply(replies.RESTAURANT_REQUIRED[user.language])
    restaurant = select_restaurant(restaurants, intent.restaurant_id or default_restaurant_id)
    if restaurant is None:
        names = ", ".join(option.name for option in restaurants)
        return Reply(replies.RESTAURANT_QUESTION[user.language].format(names=names))
    if restaurant.status == RestaurantStatus.SUSPENDED:
        return Reply(replies.RESTAURANT_SUSPENDED[user.language].format(name=restaurant.name))
    if isinstance(intent, OfferIntent):
        return await propose_offer(session, intent, restaurant, user.language, now)
    return await propose_menu_item(session, intent, restaurant, user.language)


async def propose_offer(
    session: AsyncSession, intent: OfferIntent, restaurant: Restaurant, language: Language, now: datetime
) -> Reply:
    title = get_non_empty_text(intent.title)
    if title is None:
        return ask_for_name(language, has_price=bool(intent.price or intent.discount_percent))
    menu_item = await find_published_menu_item(session, restaurant.id, title)
    original_price_lek, offer_price_lek = resolve_offer_prices(intent, menu_item)
    stated_prices = [price for price in (original_price_lek, offer_price_lek) if price is not None]
    if offer_price_lek is None or not all(map(is_valid_price, stated_prices)):
        return Reply(replies.PRICE_QUESTION[language])
    if not 0 <= (intent.quantity or 0) <= MAX_QUANTITY:
        return Reply(replies.QUANTITY_QUESTION[language].format(limit=MAX_QUANTITY))

    payload = OfferDraftPayload(
        id=uuid4(),
        restaurant_id=restaurant.id,
        menu_item_id=menu_item.id if menu_item else None,
        title=title,
        type=OfferType.LAST_MINUTE if intent.is_last_minute else OfferType.DAILY,
        original_price_lek=original_price_lek,
        offer_price_lek=offer_price_lek,
        quantity=intent.quantity or None,
        is_daily_dish=intent.is_daily_dish,
        **asdict(resolve_schedule(intent, now)),
    )
    return Reply(describe_draft(restaurant, offer_price_lek, intent.is_old_lek, language), OfferDraft(payload=payload))


async def propose_menu_item(
    session: AsyncSession, intent: MenuItemIntent, restaurant: Restaurant, language: Language
) -> Reply:
    name = get_non_empty_text(intent.name)
    price_lek = convert_to_lek(intent.price, intent.is_old_lek)
    if name is None:
        return ask_for_name(language, has_price=price_lek is not None)
    if price_lek is None or not is_valid_price(price_lek):
        return Reply(replies.PRICE_QUESTION[language])

    section_name = get_non_empty_text(intent.section_name) or DEFAULT_SECTION_NAME
    section_id = await find_section_id(session, restaurant.id, section_name)
    payload = MenuItemDraftPayload(
        id=uuid4(),
        restaurant_id=restaurant.id,
        section_id=section_id,
        section_name=section_name,
        name=name,
        description=intent.description or build_empty_text(),
        price_lek=price_lek,
    )
    return Reply(describe_draft(restaurant, price_lek, intent.is_old_lek, language), MenuItemDraft(payload=payload))


async def find_published_menu_item(session: AsyncSession, restaurant_id: UUID, name: LocalizedText) -> MenuItem | None:
    """Return None also for several matches, such as two sizes, whose price is ambiguous."""
    statement = select(MenuItem).filter_by(restaurant_id=restaurant_id, status=MenuItemStatus.PUBLISHED)
    matches = list(await session.scalars(statement.where(build_name_condition(MenuItem.name, name)).limit(2)))
    return matches[0] if len(matches) == 1 else None


def resolve_offer_prices(intent: OfferIntent, menu_item: MenuItem | None) -> tuple[int | None, int | None]:
    """Return the original price and the offer price. The menu supplies an original price that was not stated."""
    original_price_lek = convert_to_lek(intent.original_price, intent.is_old_lek)
    offer_price_lek = convert_to_lek(intent.price, intent.is_old_lek)
    if original_price_lek is None and menu_item and menu_item.price_lek > (offer_price_lek or 0):
        original_price_lek = menu_item.price_lek
    if offer_price_lek is None and original_price_lek and intent.discount_percent:
        offer_price_lek = apply_discount(original_price_lek, intent.discount_percent)
    return original_price_lek, offer_price_lek


def get_non_empty_text(text: LocalizedText | None) -> LocalizedText | None:
    return text if text and any(text.values()) else None


def ask_for_name(language: Language, has_price: bool) -> Reply:
    return Reply((replies.NAME_QUESTION if has_price else replies.NAME_AND_PRICE_QUESTION)[language])


def describe_draft(restaurant: Restaurant, price_lek: int, is_old_lek: bool, language: Language) -> str:
    sentences = [replies.DRAFT_PROPOSED[language]]
    if is_old_lek:
        sentences.append(replies.OLD_LEK_CONVERTED[language].format(price=format_price(price_lek, language)))
    if restaurant.status == RestaurantStatus.DRAFT:
        sentences.append(replies.RESTAURANT_UNPUBLISHED[language])
    return " ".join(sentences)
