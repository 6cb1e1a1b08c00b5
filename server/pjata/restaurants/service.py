"""An owner's restaurants.

Every write to a restaurant, its menu or its offers locks the restaurant's row first. That one lock serializes the
checks that span rows (limits, positions, the Daily Dish) and gives all writers the same lock order.
"""

from datetime import datetime
from uuid import UUID

from pydantic import MISSING
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.categories.models import Category
from pjata.core.entities import apply_changes, reserve_id
from pjata.core.errors import (
    ConflictError,
    ErrorCode,
    FieldError,
    FieldErrorCode,
    InvalidFieldsError,
    NotFoundError,
)
from pjata.core.validation import (
    check_both_languages_or_neither,
    raise_field_errors,
)
from pjata.follows.models import Follow, FollowTargetType
from pjata.live.events import emit_restaurant_event
from pjata.media.service import require_own_upload
from pjata.menus.models import DEFAULT_SECTION_NAME, MenuItem, MenuSection
from pjata.restaurants.models import Restaurant, RestaurantStatus
from pjata.restaurants.schemas import RestaurantCreate, RestaurantFields, RestaurantRead, RestaurantUpdate
from pjata.users.models import User
from pjata.users.service import lock_user

MAX_RESTAURANTS_PER_OWNER = 20


async def get_owned_restaurant(
    session: AsyncSession, owner: User, restaurant_id: UUID, for_update: bool = False
) -> Restaurant:
    statement = select(Restaurant).where(Restaurant.id == restaurant_id, Restaurant.owner_id == owner.id)
    if for_update:
        statement = statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    restaurant = await session.scalar(statement)
    if restaurant is None:
        raise NotFoundError(f"The owner has no restaurant with id={restaurant_id}")
    return restaurant


async def list_owned_restaurants(session: AsyncSession, owner: User) -> list[RestaurantRead]:
    return await read_restaurants(session, Restaurant.owner_id == owner.id)


async def create_restaurant(
    session: AsyncSession, owner: User, values: RestaurantCreate, now: datetime
) -> RestaurantRead:
    await lock_user(session, owner)
    restaurant_id = await reserve_id(session, Restaurant, values.id)
    restaurant_counts = await session.scalars(select(func.count()).where(Restaurant.owner_id == owner.id))
    if restaurant_counts.one() >= MAX_RESTAURANTS_PER_OWNER:
        raise ConflictError(f"An owner has at most {MAX_RESTAURANTS_PER_OWNER} restaurants", ErrorCode.LIMIT_REACHED)
    await validate_references(session, owner, values)
    restaurant = Restaurant(
        **values.model_dump(exclude={"id"}),
        id=restaurant_id,
        owner_id=owner.id,
        status=RestaurantStatus.LIVE,
        created_at=now,
        updated_at=now,
    )
    validate_description(restaurant)
    session.add(restaurant)
    await session.flush()
    session.add(MenuSection(restaurant_id=restaurant.id, name=DEFAULT_SECTION_NAME, position=0))
    await emit_change_if_live(session, restaurant)
    return await read_restaurant(session, restaurant)


async def update_restaurant(
    session: AsyncSession, owner: User, restaurant_id: UUID, changes: RestaurantUpdate, now: datetime
) -> RestaurantRead:
    restaurant = await get_owned_restaurant(session, owner, restaurant_id, for_update=True)
    await validate_references(session, owner, changes)
    apply_changes(restaurant, changes)
    if restaurant.status != RestaurantStatus.DRAFT:
        validate_description(restaurant)
    restaurant.updated_at = now
    await emit_change_if_live(session, restaurant)
    return await read_restaurant(session, restaurant)


async def publish_restaurant(session: AsyncSession, owner: User, restaurant_id: UUID, now: datetime) -> RestaurantRead:
    await lock_user(session, owner)
    restaurant = await get_owned_restaurant(session, owner, restaurant_id, for_update=True)
    validate_description(restaurant)
    await set_status(session, restaurant, RestaurantStatus.LIVE, now)
    return await read_restaurant(session, restaurant)


async def unpublish_restaurant(
    session: AsyncSession, owner: User, restaurant_id: UUID, now: datetime
) -> RestaurantRead:
    restaurant = await get_owned_restaurant(session, owner, restaurant_id, for_update=True)
    await set_status(session, restaurant, RestaurantStatus.DRAFT, now)
    return await read_restaurant(session, restaurant)


def require_not_suspended(restaurant: Restaurant) -> None:
    if restaurant.status == RestaurantStatus.SUSPENDED:
        raise ConflictError(f"restaurant_id={restaurant.id} has status=suspended", ErrorCode.RESTAURANT_SUSPENDED)


async def emit_change_if_live(session: AsyncSession, restaurant: Restaurant) -> None:
    if restaurant.status == RestaurantStatus.LIVE:
        await emit_restaurant_event(session, restaurant.id)


async def set_status(session: AsyncSession, restaurant: Restaurant, status: RestaurantStatus, now: datetime) -> None:
    require_not_suspended(restaurant)
    if restaurant.status != status:
        restaurant.status = status
        restaurant.updated_at = now
        await emit_restaurant_event(session, restaurant.id)


def validate_description(restaurant: Restaurant) -> None:
    raise_field_errors(check_both_languages_or_neither("description", restaurant.description))


async def validate_references(session: AsyncSession, owner: User, values: RestaurantCreate | RestaurantUpdate) -> None:
    if values.category_ids is not MISSING:
        known_ids = set(await session.scalars(select(Category.id)))
        if not known_ids.issuperset(values.category_ids):
            raise InvalidFieldsError([FieldError(field="categoryIds", code=FieldErrorCode.NOT_FOUND)])
    if values.cover_key is not MISSING:
        await require_own_upload(session, owner, values.cover_key, "coverKey")


async def read_restaurant(session: AsyncSession, restaurant: Restaurant) -> RestaurantRead:
    [restaurant_read] = await read_restaurants(session, Restaurant.id == restaurant.id)
    return restaurant_read


async def read_restaurants(session: AsyncSession, condition: ColumnElement[bool]) -> list[RestaurantRead]:
    is_follower = (Follow.target_type == FollowTargetType.RESTAURANT) & (Follow.target_id == Restaurant.id)
    rows = await session.execute(
        select(
            Restaurant,
            select(func.count()).select_from(Follow).where(is_follower).scalar_subquery(),
            select(func.count()).select_from(MenuItem).where(MenuItem.restaurant_id == Restaurant.id).scalar_subquery(),
        )
        .where(condition)
        .order_by(Restaurant.created_at, Restaurant.id)
    )
    return [
        RestaurantRead(
            **dict(RestaurantFields.model_validate(restaurant)),
            follower_count=follower_count,
            menu_item_count=menu_item_count,
        )
        for restaurant, follower_count, menu_item_count in rows
    ]
