"""Sends each notification's push, retrying until the gateway accepts it or the offer ends."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import case, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.integrations.push_gateway import MAX_BATCH_SIZE, Push, PushFailure, PushGateway
from pjata.notifications.models import Notification
from pjata.notifications.push_text import format_push_message, format_push_title
from pjata.offers.models import Offer
from pjata.offers.state import is_active_at
from pjata.restaurants.models import IS_LIVE_RESTAURANT, Restaurant
from pjata.users.models import User
from pjata.users.push_tokens import detach_push_tokens

# The first delay must exceed the gateway's timeout. The last one repeats.
RETRY_DELAYS_SECONDS = (30, 60, 120, 240)

logger = structlog.get_logger()


async def claim_due_notifications(session: AsyncSession, now: datetime) -> set[UUID]:
    """Schedule a batch's next attempt in advance: other workers skip the batch, and a crash only delays it."""
    due = (
        select(Notification.id)
        .where(Notification.push_due_at <= now)
        .order_by(Notification.push_due_at)
        .limit(MAX_BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .cte()
    )
    retry_times = [now + timedelta(seconds=delay) for delay in RETRY_DELAYS_SECONDS]
    notification_ids = await session.scalars(
        update(Notification)
        .where(Notification.id == due.c.id)
        .values(
            push_due_at=case(
                dict(enumerate(retry_times)), value=Notification.push_attempt_count, else_=retry_times[-1]
            ),
            push_attempt_count=Notification.push_attempt_count + 1,
        )
        .returning(Notification.id)
    )
    return set(notification_ids)


async def list_sendable_pushes(session: AsyncSession, notification_ids: Collection[UUID], now: datetime) -> list[Push]:
    """Build pushes from the current rows, because the token, offer and restaurant can change between attempts."""
    rows = await session.execute(
        select(Notification.id, User.push_token, User.push_platform, User.language, Offer, Restaurant.name)
        .join(User, User.id == Notification.user_id)
        .join(Offer, Offer.id == Notification.offer_id)
        .join(Restaurant, Restaurant.id == Notification.restaurant_id)
        .where(Notification.id.in_(notification_ids), is_active_at(now), IS_LIVE_RESTAURANT)
    )
    return [
        Push(
            id=notification_id,
            token=token,
            platform=platform,
            title=format_push_title(offer, language),
            message=format_push_message(offer, restaurant_name, language),
            offer_id=offer.id,
            expires_at=offer.ends_at,
        )
        for notification_id, token, platform, language, offer, restaurant_name in rows
        if token and platform
    ]


async def dequeue_pushes(session: AsyncSession, notification_ids: Collection[UUID]) -> None:
    if notification_ids:
        await session.execute(
            update(Notification).where(Notification.id.in_(notification_ids)).values(push_due_at=None)
        )


async def record_push_results(session: AsyncSession, pushes: Sequence[Push], failures: Sequence[PushFailure]) -> None:
    invalid_token_push_ids = {failure.push_id for failure in failures if failure.is_token_invalid}
    if invalid_tokens := [push.token for push in pushes if push.id in invalid_token_push_ids]:
        await detach_push_tokens(session, User.push_token.in_(invalid_tokens))
    retryable_failures = [failure for failure in failures if not failure.is_token_invalid]
    if retryable_failures:
        logger.warning("pushes_failed", failure_count=len(retryable_failures), error=retryable_failures[0].error)
    await dequeue_pushes(session, {push.id for push in pushes} - {failure.push_id for failure in retryable_failures})


async def send_push_batch(session: AsyncSession, gateway: PushGateway, now: datetime) -> bool:
    """Send one batch of due pushes and commit, or raise `PushGatewayError`. Return False when nothing was due."""
    claimed_ids = await claim_due_notifications(session, now)
    pushes = await list_sendable_pushes(session, claimed_ids, now)
    await dequeue_pushes(session, claimed_ids - {push.id for push in pushes})
    await session.commit()
    if pushes:
        await record_push_results(session, pushes, await gateway.send_pushes(pushes, now))
        await session.commit()
    return bool(claimed_ids)
