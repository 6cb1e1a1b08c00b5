"""The notification inbox."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.errors import NotFoundError
from pjata.core.pagination import Page, PageParams, TimeCursor, decode_cursor, split_page
from pjata.notifications.models import Notification
from pjata.notifications.schemas import NotificationRead
from pjata.offers.public_service import list_offers_by_id
from pjata.restaurants.models import IS_LIVE_RESTAURANT, Restaurant
from pjata.users.models import User


def select_visible_notifications(user: User) -> Select[Notification]:
    return (
        select(Notification)
        .join(Restaurant, Restaurant.id == Notification.restaurant_id)
        .where(Notification.user_id == user.id, IS_LIVE_RESTAURANT)
    )


async def list_notifications(
    session: AsyncSession, user: User, params: PageParams, now: datetime
) -> Page[NotificationRead]:
    query = select_visible_notifications(user).order_by(Notification.sent_at.desc(), Notification.id.desc())
    if params.cursor:
        cursor = decode_cursor(params.cursor, TimeCursor)
        query = query.where(tuple_(Notification.sent_at, Notification.id) < (cursor.time, cursor.id))
    rows = (await session.scalars(query.limit(params.limit + 1))).all()
    page_rows, next_cursor = split_page(rows, params.limit, lambda row: TimeCursor(time=row.sent_at, id=row.id))

    offers = await list_offers_by_id(session, [row.offer_id for row in page_rows], None, now)
    offer_by_id = {offer.id: offer for offer in offers}
    items = [
        NotificationRead(
            id=row.id,
            user_id=row.user_id,
            offer_id=row.offer_id,
            sent_at=row.sent_at,
            read_at=row.read_at,
            offer=offer_by_id[row.offer_id],
        )
        for row in page_rows
        # A restaurant can be hidden between the two queries.
        if row.offer_id in offer_by_id
    ]
    return Page[NotificationRead](items=items, next_cursor=next_cursor)


async def count_unread_notifications(session: AsyncSession, user: User) -> int:
    unread = select_visible_notifications(user).where(Notification.read_at.is_(None)).subquery()
    return (await session.scalars(select(func.count()).select_from(unread))).one()


async def mark_notification_read(session: AsyncSession, user: User, notification_id: UUID, now: datetime) -> None:
    updated_id = await session.scalar(
        update(Notification)
        .where(Notification.id == notification_id, Notification.user_id == user.id)
        .values(read_at=func.coalesce(Notification.read_at, now))
        .returning(Notification.id)
    )
    if updated_id is None:
        raise NotFoundError(f"The user has no notification with id={notification_id}")


async def mark_all_notifications_read(session: AsyncSession, user: User, now: datetime) -> None:
    await session.execute(
        update(Notification).where(Notification.user_id == user.id, Notification.read_at.is_(None)).values(read_at=now)
    )
