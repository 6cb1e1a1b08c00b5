from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pjata.core.dependencies import Now, Session
from pjata.core.pagination import Page
from pjata.menus import public_service
from pjata.menus.public_schemas import MenuItemSummary, NearbyMenuItemParams, PublicMenu

router = APIRouter(tags=["menus"])


@router.get("/menu-items")
async def list_nearby_menu_items(
    params: Annotated[NearbyMenuItemParams, Query()], session: Session, now: Now
) -> Page[MenuItemSummary]:
    return await public_service.list_nearby_menu_items(session, params, now)


@router.get("/restaurants/{restaurant_id}/menu")
async def get_public_menu(restaurant_id: UUID, session: Session, now: Now) -> PublicMenu:
    return await public_service.get_public_menu(session, restaurant_id, now)
