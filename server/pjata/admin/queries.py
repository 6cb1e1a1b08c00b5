"""The lists that the back office shows."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVarTuple
from uuid import UUID

from sqlalchemy import Row, Select, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.admin.models import ModerationAction
from pjata.admin.schemas import RestaurantSearchParams
from pjata.core.search import build_search_conditions, build_search_values
from pjata.reports.models import IS_OPEN_REPORT, IS_REPLY_REPORT, Report, ReportReason
from pjata.restaurants.models import Restaurant
from pjata.users.models import User

PAGE_SIZE = 25

Columns = TypeVarTuple("Columns")


@dataclass(frozen=True)
class NumberedPage(Generic[*Columns]):
    rows: Sequence[Row[*Columns]]
    number: int
    has_next: bool


async def fetch_page(session: AsyncSession, query: Select[*Columns], page_number: int) -> NumberedPage[*Columns]:
    rows = (await session.execute(query.offset((page_number - 1) * PAGE_SIZE).limit(PAGE_SIZE + 1))).all()
    return NumberedPage(rows[:PAGE_SIZE], page_number, has_next=len(rows) > PAGE_SIZE)


async def count_open_reports(session: AsyncSession) -> Row[int, int]:
    query = select(
        func.count(Report.restaurant_id).label("restaurants"), func.count().filter(IS_REPLY_REPORT).label("replies")
    )
    return (await session.execute(query.where(IS_OPEN_REPORT))).one()


async def list_reported_restaurants(
    session: AsyncSession, page_number: int
) -> NumberedPage[Restaurant, int, Sequence[ReportReason], datetime]:
    query = (
        select(Restaurant, func.count(), func.array_agg(Report.reason.distinct()), func.max(Report.created_at))
        .join(Report, Report.restaurant_id == Restaurant.id)
        .where(IS_OPEN_REPORT)
        .group_by(Restaurant.id)
        # By reporters, so that one person's repeated reports do not move a restaurant to the top.
        .order_by(func.count(Report.reporter_id.distinct()).desc(), func.min(Report.created_at), Restaurant.id)
    )
    return await fetch_page(session, query, page_number)


async def list_restaurant_reports(
    session: AsyncSession, restaurant_id: UUID, page_number: int
) -> NumberedPage[Report, str]:
    query = (
        select(Report, User.email)
        .join(User, User.id == Report.reporter_id)
        .where(Report.restaurant_id == restaurant_id)
        .order_by(IS_OPEN_REPORT.desc(), Report.created_at.desc(), Report.id)
    )
    return await fetch_page(session, query, page_number)


async def list_reported_replies(session: AsyncSession, page_number: int) -> NumberedPage[Report]:
    query = select(Report).where(IS_OPEN_REPORT, IS_REPLY_REPORT).order_by(Report.created_at, Report.id)
    return await fetch_page(session, query, page_number)


async def search_restaurants(session: AsyncSession, params: RestaurantSearchParams) -> NumberedPage[Restaurant, str]:
    query = select(Restaurant, User.email).join(User).order_by(Restaurant.search_text, Restaurant.id)
    if params.status:
        query = query.where(Restaurant.status == params.status)
    if params.q:
        search_values = build_search_values(params.q)
        name_and_address = Restaurant.search_text + " " + func.normalize_search_text(Restaurant.address)
        matches_words = and_(*build_search_conditions(name_and_address, search_values))
        query = query.where(or_(matches_words, User.email == params.q.lower())).params(search_values)
    return await fetch_page(session, query, params.page)


async def list_actions(
    session: AsyncSession, page_number: int, restaurant_id: UUID | None = None
) -> NumberedPage[ModerationAction, str]:
    query = select(ModerationAction, Restaurant.name).outerjoin(Restaurant).order_by(ModerationAction.id.desc())
    if restaurant_id:
        query = query.where(ModerationAction.restaurant_id == restaurant_id)
    return await fetch_page(session, query, page_number)
