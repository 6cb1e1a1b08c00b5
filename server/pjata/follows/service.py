from datetime import datetime

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.categories.models import Category
from pjata.categories.service import list_categories
from pjata.core.errors import NotFoundError
from pjata.follows.models import Follow, FollowTargetType
from pjata.follows.schemas import FollowingRead, FollowTarget
from pjata.geo.distance import Coordinates
from pjata.restaurants.models import IS_LIVE_RESTAURANT, Restaurant
from pjata.restaurants.public_service import list_restaurants_by_id
from pjata.users.models import User


async def list_follows(session: AsyncSession, user: User, origin: Coordinates | None, now: datetime) -> FollowingRead:
    query = select(Follow.target_id).where(Follow.user_id == user.id).order_by(Follow.created_at, Follow.id)
    target_ids = (await session.scalars(query)).all()
    category_by_id = {category.id: category for category in await list_categories(session)}
    return FollowingRead(
        restaurants=await list_restaurants_by_id(session, target_ids, origin, now),
        categories=[category_by_id[target_id] for target_id in target_ids if target_id in category_by_id],
    )


async def require_visible_target(session: AsyncSession, target: FollowTarget) -> None:
    if target.target_type == FollowTargetType.RESTAURANT:
        is_visible = exists().where(Restaurant.id == target.target_id, IS_LIVE_RESTAURANT)
    else:
        is_visible = exists().where(Category.id == target.target_id)
    if not await session.scalar(select(is_visible)):
        raise NotFoundError(f"No {target.target_type} has id={target.target_id}")


async def create_follow(session: AsyncSession, user: User, target: FollowTarget, now: datetime) -> Follow:
    """Follow `target`, or return the existing follow."""
    await require_visible_target(session, target)
    follows = await session.scalars(
        insert(Follow)
        .values(user_id=user.id, created_at=now, **target.model_dump())
        # DO NOTHING would not return the existing row.
        .on_conflict_do_update(
            index_elements=[Follow.user_id, Follow.target_type, Follow.target_id],
            set_={"created_at": Follow.created_at},
        )
        .returning(Follow)
    )
    return follows.one()


async def delete_follow(session: AsyncSession, user: User, target: FollowTarget) -> None:
    await session.execute(delete(Follow).filter_by(user_id=user.id, **target.model_dump()))
