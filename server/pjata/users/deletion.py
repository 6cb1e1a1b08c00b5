"""Account deletion: the request takes effect at once, and the worker purges the remaining rows and files."""

from datetime import datetime

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.assistant.models import ChatMessage
from pjata.auth.models import OneTimeCode, RefreshToken
from pjata.core.settings import Settings
from pjata.follows.models import Follow
from pjata.live.events import emit_restaurant_event
from pjata.media.service import delete_user_media
from pjata.notifications.models import Notification
from pjata.reports.models import IS_REPLY_REPORT, Report
from pjata.restaurants.models import IS_LIVE_RESTAURANT, Restaurant, RestaurantStatus
from pjata.users.models import User
from pjata.users.push_tokens import detach_push_tokens


async def unpublish_owned_restaurants(session: AsyncSession, owner: User, now: datetime) -> None:
    restaurant_ids = await session.scalars(
        update(Restaurant)
        .where(Restaurant.owner_id == owner.id, IS_LIVE_RESTAURANT)
        .values(status=RestaurantStatus.DRAFT, updated_at=now)
        .returning(Restaurant.id)
    )
    for restaurant_id in restaurant_ids.all():
        await emit_restaurant_event(session, restaurant_id)


async def request_account_deletion(session: AsyncSession, user: User, now: datetime) -> None:
    user.deletion_requested_at = now
    user.last_lat = user.last_lng = None
    await detach_push_tokens(session, User.id == user.id)
    for model in (RefreshToken, Follow, Notification, ChatMessage):
        await session.execute(delete(model).filter_by(user_id=user.id))
    # These reports hold copies of chat messages.
    await session.execute(delete(Report).where(Report.reporter_id == user.id, IS_REPLY_REPORT))
    await session.execute(delete(OneTimeCode).where(OneTimeCode.email == user.email))
    await unpublish_owned_restaurants(session, user, now)


async def purge_next_account(session: AsyncSession, settings: Settings) -> bool:
    """Delete the rows and files of one account whose deletion was requested. Return False when there is none."""
    user = await session.scalar(
        select(User).where(User.deletion_requested_at.is_not(None)).limit(1).with_for_update(skip_locked=True)
    )
    if user is None:
        return False
    # `Follow.target_id` has no foreign key, so the cascade does not reach these rows.
    restaurant_ids = select(Restaurant.id).where(Restaurant.owner_id == user.id)
    await session.execute(delete(Follow).where(Follow.target_id.in_(restaurant_ids)))
    await delete_user_media(session, settings, user)
    await session.delete(user)
    return True
