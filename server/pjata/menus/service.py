"""An owner's menu as a whole. `section_service` and `item_service` edit its parts."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from pjata.core.text import LANGUAGES, LocalizedText
from pjata.menus.models import MenuItem, MenuItemStatus, MenuSection
from pjata.menus.schemas import MenuItemFields, MenuItemRead, MenuRead, MenuSectionRead
from pjata.menus.validation import list_item_publish_errors
from pjata.restaurants.service import emit_change_if_live, get_owned_restaurant, require_not_suspended
from pjata.users.models import User


async def get_owned_menu(session: AsyncSession, owner: User, restaurant_id: UUID) -> MenuRead:
    await get_owned_restaurant(session, owner, restaurant_id)
    return await read_menu(session, restaurant_id)


async def publish_complete_drafts(session: AsyncSession, owner: User, restaurant_id: UUID) -> MenuRead:
    restaurant = await get_owned_restaurant(session, owner, restaurant_id, for_update=True)
    require_not_suspended(restaurant)
    drafts = await session.execute(
        select(MenuItem, MenuSection.name)
        .join(MenuSection)
        .where(MenuItem.restaurant_id == restaurant_id, MenuItem.status == MenuItemStatus.DRAFT)
    )
    complete_drafts = [item for item, section_name in drafts if not list_item_publish_errors(item, section_name)]
    for item in complete_drafts:
        item.status = MenuItemStatus.PUBLISHED
    if complete_drafts:
        await emit_change_if_live(session, restaurant)
    return await read_menu(session, restaurant_id)


async def read_menu(session: AsyncSession, restaurant_id: UUID) -> MenuRead:
    items_by_section_id = defaultdict(list)
    for item in await list_items(session, MenuItem.restaurant_id == restaurant_id):
        items_by_section_id[item.section_id].append(item)
    sections = await list_sections(session, restaurant_id)
    return MenuRead(
        restaurant_id=restaurant_id,
        sections=[build_section_read(section, items_by_section_id[section.id]) for section in sections],
    )


async def list_sections(session: AsyncSession, restaurant_id: UUID) -> list[MenuSection]:
    statement = select(MenuSection).where(MenuSection.restaurant_id == restaurant_id).order_by(MenuSection.position)
    return list(await session.scalars(statement))


async def find_section_id(session: AsyncSession, restaurant_id: UUID, name: LocalizedText) -> UUID | None:
    return await session.scalar(
        select(MenuSection.id)
        .where(MenuSection.restaurant_id == restaurant_id, build_name_condition(MenuSection.name, name))
        .order_by(MenuSection.position)
    )


async def list_items(session: AsyncSession, condition: ColumnElement[bool]) -> list[MenuItem]:
    return list(await session.scalars(select(MenuItem).where(condition).order_by(MenuItem.position)))


def build_name_condition(column: InstrumentedAttribute[LocalizedText], name: LocalizedText) -> ColumnElement[bool]:
    """Match the rows whose `column` equals `name` in either language, ignoring case and accents."""
    requested_names = [func.normalize_search_text(text) for text in name.values() if text]
    stored_names = [func.normalize_search_text(column[language].astext) for language in LANGUAGES]
    return or_(*(stored_name.in_(requested_names) for stored_name in stored_names))


def build_section_read(section: MenuSection, items: Sequence[MenuItem]) -> MenuSectionRead:
    item_reads = [build_item_read(item, section) for item in items]
    return MenuSectionRead(id=section.id, name=section.name, position=section.position, items=item_reads)


def build_item_read(item: MenuItem, section: MenuSection) -> MenuItemRead:
    publish_errors = list_item_publish_errors(item, section.name)
    return MenuItemRead(**dict(MenuItemFields.model_validate(item)), publish_errors=publish_errors)
