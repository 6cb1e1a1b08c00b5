"""Account deletion: the request takes effect at once, and the worker purges the remaining rows and files."""

from datetime import datetime

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.assistant.models import ChatMessage
from pjata.auth.models import OneTimeCode, RefreshToken
from pjata.follows.models import Follow
from pjata.live.events import emit_restaurant_event
from pjata.notifications.models import Notification
from pjata.restaurants.models import Restaurant, RestaurantStatus
from pjata.users.models import User
from pjata.users.push_tokens import detach_push_tokens


async def unpublish_owned_restaurants(session: AsyncSession, owner: User, now: datetime) -> None:
    restaurant_ids = await session.scalars(
        update(Restaurant)
        .where(Restaurant.owner_id == owner.id, Restaurant.status == RestaurantStatus.LIVE)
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
    await session.execute(delete(OneTimeCode).where(OneTimeCode.email == user.email))
    await unpublish_owned_restaurants(session, user, now)
