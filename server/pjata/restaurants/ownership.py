"""Looks up the rows that belong to an owner through their restaurant."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.errors import NotFoundError
from pjata.menus.models import MenuItem, MenuSection
from pjata.offers.models import Offer
from pjata.restaurants.models import Restaurant
from pjata.restaurants.service import get_owned_restaurant
from pjata.scans.models import ScanJob
from pjata.users.models import User

RowT = TypeVar("RowT", MenuSection, MenuItem, Offer, ScanJob)


async def get_owned_row(
    session: AsyncSession, owner: User, model: type[RowT], row_id: UUID, *, for_update: bool = False
) -> RowT:
    statement = select(model).join(Restaurant).where(model.id == row_id, Restaurant.owner_id == owner.id)
    if for_update:
        statement = statement.with_for_update(of=model, key_share=True).execution_options(populate_existing=True)
    row = await session.scalar(statement)
    if row is None:
        raise NotFoundError(f"The owner has no {model.__name__} with id={row_id}")
    return row


async def lock_owned_row(
    session: AsyncSession, owner: User, model: type[RowT], row_id: UUID
) -> tuple[Restaurant, RowT]:
    """Lock the restaurant, then lock and reload the row, which another writer may have changed during the wait."""
    row = await get_owned_row(session, owner, model, row_id)
    restaurant = await get_owned_restaurant(session, owner, row.restaurant_id, for_update=True)
    return restaurant, await get_owned_row(session, owner, model, row_id, for_update=True)
