"""Creates the notifications of an offer that has become active, with one statement for all followers."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Select, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.clock import get_local_date
from pjata.core.database import build_enum_literal
from pjata.core.locks import try_acquire_lock
from pjata.follows.models import Follow
from pjata.geo.distance import build_distance_expression
from pjata.notifications.models import Notification
from pjata.offers.models import Offer, OfferStatus
from pjata.offers.state import is_active_at
from pjata.restaurants.models import IS_LIVE_RESTAURANT, Restaurant
from pjata.users.models import User

MAX_NOTIFICATIONS_PER_DAY = 5


def select_nearby_follower_ids(restaurant: Restaurant) -> Select[UUID]:
    distance_km = build_distance_expression(User.last_lat, User.last_lng, restaurant.lat, restaurant.lng)
    return (
        select(Follow.user_id)
        .join(User)
        .where(
            Follow.target_id.in_([restaurant.id, *restaurant.category_ids]),
            User.id != restaurant.owner_id,
            User.last_lat.is_not(None),
            distance_km <= User.notify_radius_km,
        )
    )


def select_user_ids_at_daily_limit(local_date: date) -> Select[UUID]:
    return (
        select(Notification.user_id)
        .where(Notification.local_date == local_date)
        .group_by(Notification.user_id)
        .having(func.count() >= MAX_NOTIFICATIONS_PER_DAY)
    )


async def insert_notifications(session: AsyncSession, offer: Offer, restaurant: Restaurant, now: datetime) -> None:
    local_date = get_local_date(now)
    # EXCEPT, because a count per follower can be planned as one scan per follower of the table being filled.
    recipients = select_nearby_follower_ids(restaurant).except_(select_user_ids_at_daily_limit(local_date)).subquery()
    values = {
        "offer_id": offer.id,
        "restaurant_id": restaurant.id,
        "local_date": local_date,
        "sent_at": now,
        "push_due_at": now,
    }
    await session.execute(
        insert(Notification)
        .from_select(["user_id", *values], select(recipients.c.user_id, *map(literal, values.values())))
        # This constraint is the limit of one notification per user, restaurant and day.
        .on_conflict_do_nothing(index_elements=["local_date", "user_id", "restaurant_id"])
    )


async def fan_out_next_offer(session: AsyncSession, now: datetime) -> bool:
    """Notify the followers of one offer. Return False when no offer is due or another worker is fanning out."""
    # Concurrent fan-outs would not see each other's rows, and would exceed the daily limit together.
    if not await try_acquire_lock(session, "notification_fan_out"):
        return False
    result = await session.execute(
        select(Offer, Restaurant)
        .join(Restaurant, Restaurant.id == Offer.restaurant_id)
        .where(
            Offer.status == build_enum_literal(OfferStatus.ACTIVE),
            Offer.notified_at.is_(None),
            is_active_at(now),
            IS_LIVE_RESTAURANT,
        )
        .order_by(Offer.starts_at, Offer.created_at)
        .limit(1)
    )
    row = result.first()
    if row is None:
        return False
    offer, restaurant = row
    await insert_notifications(session, offer, restaurant, now)
    # Set last, so that the owner's edits and sales do not wait for the insert.
    offer.notified_at = now
    return True
