from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.entities import apply_changes, reserve_id
from pjata.core.errors import ConflictError, ErrorCode
from pjata.core.text import LocalizedText
from pjata.core.validation import (
    check_any_language,
    check_both_languages,
    raise_field_errors,
)
from pjata.menus.models import DEFAULT_SECTION_NAME, MenuItem, MenuItemStatus, MenuSection
from pjata.menus.schemas import MAX_SECTIONS_PER_MENU, MenuRead, MenuSectionCreate, MenuSectionRead, MenuSectionUpdate
from pjata.menus.service import (
    build_section_read,
    find_section_id,
    list_items,
    list_sections,
    read_menu,
)
from pjata.restaurants.ownership import lock_owned_row
from pjata.restaurants.service import emit_change_if_live, get_owned_restaurant
from pjata.users.models import User


async def create_section(session: AsyncSession, owner: User, values: MenuSectionCreate) -> MenuSectionRead:
    restaurant = await get_owned_restaurant(session, owner, values.restaurant_id, for_update=True)
    section_id = await reserve_id(session, MenuSection, values.id)
    raise_field_errors(check_any_language("name", values.name))
    sections = await list_sections(session, restaurant.id)
    if len(sections) >= MAX_SECTIONS_PER_MENU:
        raise ConflictError(f"A menu has at most {MAX_SECTIONS_PER_MENU} sections", ErrorCode.LIMIT_REACHED)
    position = sections[-1].position + 1 if sections else 0
    section = MenuSection(id=section_id, restaurant_id=restaurant.id, name=values.name, position=position)
    session.add(section)
    await session.flush()
    return build_section_read(section, [])


async def get_or_create_section(
    session: AsyncSession, owner: User, restaurant_id: UUID, name: LocalizedText
) -> MenuSection:
    """An empty `name` selects the default section."""
    await get_owned_restaurant(session, owner, restaurant_id, for_update=True)
    if not any(name.values()):
        name = DEFAULT_SECTION_NAME
    section_id = await find_section_id(session, restaurant_id, name)
    if section_id is None:
        created = await create_section(session, owner, MenuSectionCreate(restaurant_id=restaurant_id, name=name))
        section_id = created.id
    return await session.get_one(MenuSection, section_id)


async def update_section(
    session: AsyncSession, owner: User, section_id: UUID, changes: MenuSectionUpdate
) -> MenuSectionRead:
    restaurant, section = await lock_owned_row(session, owner, MenuSection, section_id)
    items = await list_items(session, MenuItem.section_id == section_id)
    apply_changes(section, changes)
    raise_field_errors(check_any_language("name", section.name))
    if has_published_item(items):
        raise_field_errors(check_both_languages("name", section.name))
        await emit_change_if_live(session, restaurant)
    return build_section_read(section, items)


async def delete_section(session: AsyncSession, owner: User, section_id: UUID) -> None:
    restaurant, section = await lock_owned_row(session, owner, MenuSection, section_id)
    if has_published_item(await list_items(session, MenuItem.section_id == section_id)):
        await emit_change_if_live(session, restaurant)
    await session.delete(section)


async def reorder_sections(session: AsyncSession, owner: User, restaurant_id: UUID, ids: list[UUID]) -> MenuRead:
    restaurant = await get_owned_restaurant(session, owner, restaurant_id, for_update=True)
    assign_positions(await list_sections(session, restaurant_id), ids)
    if has_published_item(await list_items(session, MenuItem.restaurant_id == restaurant_id)):
        await emit_change_if_live(session, restaurant)
    return await read_menu(session, restaurant_id)


async def reorder_items(session: AsyncSession, owner: User, section_id: UUID, ids: list[UUID]) -> MenuRead:
    restaurant, _section = await lock_owned_row(session, owner, MenuSection, section_id)
    items = await list_items(session, MenuItem.section_id == section_id)
    assign_positions(items, ids)
    if has_published_item(items):
        await emit_change_if_live(session, restaurant)
    return await read_menu(session, restaurant.id)


def assign_positions(rows: Sequence[MenuSection | MenuItem], ids: list[UUID]) -> None:
    row_by_id = {row.id: row for row in rows}
    if sorted(ids) != sorted(row_by_id):
        raise ConflictError(f"ids must list each of the {len(rows)} current rows exactly once")
    for position, row_id in enumerate(ids):
        row_by_id[row_id].position = position


def has_published_item(items: Sequence[MenuItem]) -> bool:
    return any(item.status == MenuItemStatus.PUBLISHED for item in items)
