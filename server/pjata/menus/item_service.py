from uuid import UUID

from pydantic import MISSING
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.entities import apply_changes, reserve_id
from pjata.core.errors import ConflictError, ErrorCode, FieldError, FieldErrorCode, InvalidFieldsError
from pjata.core.validation import raise_field_errors
from pjata.media.service import require_own_upload
from pjata.menus.models import MenuItem, MenuItemSource, MenuItemStatus, MenuSection
from pjata.menus.schemas import MAX_ITEMS_PER_MENU, MenuItemCreate, MenuItemRead, MenuItemUpdate
from pjata.menus.service import build_item_read
from pjata.menus.validation import list_item_draft_errors, list_item_publish_errors
from pjata.restaurants.ownership import lock_owned_row
from pjata.restaurants.service import emit_change_if_live, require_not_suspended
from pjata.users.models import User


async def create_item(
    session: AsyncSession, owner: User, values: MenuItemCreate, source: MenuItemSource = MenuItemSource.MANUAL
) -> MenuItemRead:
    """Append a draft to the section `values.section_id`."""
    restaurant, section = await lock_owned_row(session, owner, MenuSection, values.section_id)
    item_id = await reserve_id(session, MenuItem, values.id)
    raise_field_errors(list_item_draft_errors(values))
    await require_own_upload(session, owner, values.photo_key, "photoKey")
    await require_item_capacity(session, restaurant.id, added_count=1)
    item = MenuItem(
        **values.model_dump(exclude={"id"}),
        id=item_id,
        section_name=section.name,
        restaurant_id=restaurant.id,
        source=source,
        position=await get_next_item_position(session, section.id),
    )
    session.add(item)
    await session.flush()
    return build_item_read(item, section)


async def update_item(session: AsyncSession, owner: User, item_id: UUID, changes: MenuItemUpdate) -> MenuItemRead:
    restaurant, item = await lock_owned_row(session, owner, MenuItem, item_id)
    if changes.photo_key is not MISSING:
        await require_own_upload(session, owner, changes.photo_key, "photoKey")
    if changes.section_id is not MISSING and changes.section_id != item.section_id:
        await move_item(session, item, changes.section_id)
    section = await session.get_one(MenuSection, item.section_id)

    previous_text = (item.name, item.description)
    apply_changes(item, changes)
    if changes.translated_auto is MISSING and (item.name, item.description) != previous_text:
        item.translated_auto = False

    if item.status == MenuItemStatus.PUBLISHED:
        raise_field_errors(list_item_publish_errors(item, section.name))
        await emit_change_if_live(session, restaurant)
    else:
        raise_field_errors(list_item_draft_errors(item))
    return build_item_read(item, section)


async def publish_item(session: AsyncSession, owner: User, item_id: UUID) -> MenuItemRead:
    restaurant, item = await lock_owned_row(session, owner, MenuItem, item_id)
    require_not_suspended(restaurant)
    section = await session.get_one(MenuSection, item.section_id)
    if item.status == MenuItemStatus.DRAFT:
        raise_field_errors(list_item_publish_errors(item, section.name))
        item.status = MenuItemStatus.PUBLISHED
        await emit_change_if_live(session, restaurant)
    return build_item_read(item, section)


async def unpublish_item(session: AsyncSession, owner: User, item_id: UUID) -> MenuItemRead:
    restaurant, item = await lock_owned_row(session, owner, MenuItem, item_id)
    if item.status == MenuItemStatus.PUBLISHED:
        item.status = MenuItemStatus.DRAFT
        await emit_change_if_live(session, restaurant)
    return build_item_read(item, await session.get_one(MenuSection, item.section_id))


async def delete_item(session: AsyncSession, owner: User, item_id: UUID) -> None:
    restaurant, item = await lock_owned_row(session, owner, MenuItem, item_id)
    if item.status == MenuItemStatus.PUBLISHED:
        await emit_change_if_live(session, restaurant)
    await session.delete(item)


async def move_item(session: AsyncSession, item: MenuItem, section_id: UUID) -> None:
    section = await session.get(MenuSection, section_id)
    if section is None or section.restaurant_id != item.restaurant_id:
        raise InvalidFieldsError([FieldError(field="sectionId", code=FieldErrorCode.NOT_FOUND)])
    item.position = await get_next_item_position(session, section_id)
    item.section_id = section_id
    item.section_name = section.name


async def require_item_capacity(session: AsyncSession, restaurant_id: UUID, added_count: int) -> None:
    result = await session.execute(select(func.count()).where(MenuItem.restaurant_id == restaurant_id))
    if result.scalar_one() + added_count > MAX_ITEMS_PER_MENU:
        raise ConflictError(f"A menu has at most {MAX_ITEMS_PER_MENU} items", ErrorCode.LIMIT_REACHED)


async def get_next_item_position(session: AsyncSession, section_id: UUID) -> int:
    last_position = await session.scalar(select(func.max(MenuItem.position)).where(MenuItem.section_id == section_id))
    return 0 if last_position is None else last_position + 1
