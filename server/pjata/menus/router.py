from uuid import UUID

from fastapi import APIRouter

from pjata.auth.dependencies import CurrentOwner
from pjata.core.dependencies import Session
from pjata.menus import item_service, section_service, service
from pjata.menus.schemas import (
    MenuItemCreate,
    MenuItemRead,
    MenuItemUpdate,
    MenuOrderUpdate,
    MenuRead,
    MenuSectionCreate,
    MenuSectionRead,
    MenuSectionUpdate,
)

router = APIRouter(tags=["menus"])


@router.get("/me/restaurants/{restaurant_id}/menu")
async def get_owned_menu(restaurant_id: UUID, owner: CurrentOwner, session: Session) -> MenuRead:
    return await service.get_owned_menu(session, owner, restaurant_id)


@router.post("/restaurants/{restaurant_id}/menu/publish")
async def publish_menu_drafts(restaurant_id: UUID, owner: CurrentOwner, session: Session) -> MenuRead:
    """Publish every draft that has no `publishErrors`."""
    return await service.publish_complete_drafts(session, owner, restaurant_id)


@router.put("/restaurants/{restaurant_id}/menu/section-order")
async def reorder_menu_sections(
    restaurant_id: UUID, body: MenuOrderUpdate, owner: CurrentOwner, session: Session
) -> MenuRead:
    return await section_service.reorder_sections(session, owner, restaurant_id, body.ids)


@router.post("/menu-sections", status_code=201)
async def create_menu_section(body: MenuSectionCreate, owner: CurrentOwner, session: Session) -> MenuSectionRead:
    return await section_service.create_section(session, owner, body)


@router.patch("/menu-sections/{section_id}")
async def update_menu_section(
    section_id: UUID, body: MenuSectionUpdate, owner: CurrentOwner, session: Session
) -> MenuSectionRead:
    return await section_service.update_section(session, owner, section_id, body)


@router.delete("/menu-sections/{section_id}", status_code=204)
async def delete_menu_section(section_id: UUID, owner: CurrentOwner, session: Session) -> None:
    """Delete a section with its items. Their offers remain."""
    await section_service.delete_section(session, owner, section_id)


@router.put("/menu-sections/{section_id}/item-order")
async def reorder_menu_items(
    section_id: UUID, body: MenuOrderUpdate, owner: CurrentOwner, session: Session
) -> MenuRead:
    return await section_service.reorder_items(session, owner, section_id, body.ids)


@router.post("/menu-items", status_code=201)
async def create_menu_item(body: MenuItemCreate, owner: CurrentOwner, session: Session) -> MenuItemRead:
    return await item_service.create_item(session, owner, body)


@router.patch("/menu-items/{item_id}")
async def update_menu_item(item_id: UUID, body: MenuItemUpdate, owner: CurrentOwner, session: Session) -> MenuItemRead:
    return await item_service.update_item(session, owner, item_id, body)


@router.delete("/menu-items/{item_id}", status_code=204)
async def delete_menu_item(item_id: UUID, owner: CurrentOwner, session: Session) -> None:
    """Delete an item. Its offers remain."""
    await item_service.delete_item(session, owner, item_id)


@router.post("/menu-items/{item_id}/publish")
async def publish_menu_item(item_id: UUID, owner: CurrentOwner, session: Session) -> MenuItemRead:
    return await item_service.publish_item(session, owner, item_id)


@router.post("/menu-items/{item_id}/unpublish")
async def unpublish_menu_item(item_id: UUID, owner: CurrentOwner, session: Session) -> MenuItemRead:
    return await item_service.unpublish_item(session, owner, item_id)
