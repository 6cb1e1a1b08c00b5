"""Moderation decisions. Each one writes its audit log entry in the same transaction."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.admin.models import ModerationAction, ModerationActionType
from pjata.core.errors import ConflictError, NotFoundError
from pjata.live.events import emit_restaurant_event
from pjata.reports.models import IS_OPEN_REPORT, Report
from pjata.restaurants.models import Restaurant, RestaurantStatus
from pjata.users.models import User


async def get_restaurant(session: AsyncSession, restaurant_id: UUID, for_update: bool = False) -> Restaurant:
    lock_options = {"key_share": True} if for_update else None
    restaurant = await session.get(Restaurant, restaurant_id, with_for_update=lock_options)
    if restaurant is None:
        raise NotFoundError(f"No restaurant with id={restaurant_id}")
    return restaurant


async def resolve_reports(session: AsyncSession, condition: ColumnElement[bool], now: datetime) -> int:
    """Close the open reports that match `condition`, erase their copies of chat messages, and return their count."""
    report_ids = await session.scalars(
        update(Report)
        .where(condition, IS_OPEN_REPORT)
        .values(resolved_at=now, question_text="", reply_text="")
        .returning(Report.id)
    )
    return len(report_ids.all())


async def change_status(
    session: AsyncSession, restaurant: Restaurant, status: RestaurantStatus, action: ModerationAction
) -> None:
    action.restaurant_id = restaurant.id
    action.previous_status = restaurant.status
    session.add(action)
    restaurant.status = status
    restaurant.suspension_reason = action.reason if status == RestaurantStatus.SUSPENDED else None
    restaurant.updated_at = action.created_at
    await emit_restaurant_event(session, restaurant.id)


async def suspend_restaurant(
    session: AsyncSession, admin_email: str, restaurant_id: UUID, reason: str, now: datetime
) -> None:
    restaurant = await get_restaurant(session, restaurant_id, for_update=True)
    if restaurant.status == RestaurantStatus.SUSPENDED:
        raise ConflictError(f"restaurant_id={restaurant_id} is already suspended")
    action = ModerationAction(admin_email=admin_email, type=ModerationActionType.SUSPEND, reason=reason, created_at=now)
    action.resolved_report_count = await resolve_reports(session, Report.restaurant_id == restaurant_id, now)
    await change_status(session, restaurant, RestaurantStatus.SUSPENDED, action)


async def get_reinstated_status(session: AsyncSession, restaurant: Restaurant) -> RestaurantStatus:
    """Reinstating must not publish a restaurant that was unpublished, or whose owner has deleted the account."""
    owner = await session.get_one(User, restaurant.owner_id)
    if owner.deletion_requested_at is not None:
        return RestaurantStatus.DRAFT
    previous_status = await session.scalar(
        select(ModerationAction.previous_status)
        .filter_by(restaurant_id=restaurant.id, type=ModerationActionType.SUSPEND)
        .order_by(ModerationAction.id.desc())
        .limit(1)
    )
    return previous_status or RestaurantStatus.LIVE


async def reinstate_restaurant(session: AsyncSession, admin_email: str, restaurant_id: UUID, now: datetime) -> None:
    restaurant = await get_restaurant(session, restaurant_id, for_update=True)
    if restaurant.status != RestaurantStatus.SUSPENDED:
        raise ConflictError(f"restaurant_id={restaurant_id} has status={restaurant.status}; expected suspended")
    action = ModerationAction(admin_email=admin_email, type=ModerationActionType.REINSTATE, created_at=now)
    await change_status(session, restaurant, await get_reinstated_status(session, restaurant), action)


async def dismiss_reports(
    session: AsyncSession, admin_email: str, restaurant_id: UUID | None, report_ids: list[UUID], now: datetime
) -> None:
    """Dismiss reports of one restaurant, or reports of assistant replies when `restaurant_id` is None."""
    report_count = await resolve_reports(
        session, Report.id.in_(report_ids) & (Report.restaurant_id == restaurant_id), now
    )
    if report_count == 0:
        raise ConflictError("None of report_ids is open")
    session.add(
        ModerationAction(
            admin_email=admin_email,
            type=ModerationActionType.DISMISS,
            restaurant_id=restaurant_id,
            resolved_report_count=report_count,
            created_at=now,
        )
    )
