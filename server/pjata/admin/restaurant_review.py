"""Everything that an administrator needs to decide on one restaurant."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.admin.models import ModerationAction
from pjata.admin.queries import NumberedPage, list_actions, list_restaurant_reports
from pjata.admin.service import get_restaurant
from pjata.menus.models import MenuItem, MenuItemStatus, MenuSection
from pjata.offers.models import Offer, OfferStatus
from pjata.offers.state import get_effective_status
from pjata.reports.models import IS_OPEN_REPORT, Report
from pjata.restaurants.models import Restaurant
from pjata.users.models import User

MAX_OFFER_COUNT = 50


@dataclass(frozen=True)
class RestaurantReview:
    restaurant: Restaurant
    owner: User
    reports: NumberedPage[Report, str]
    offers: list[tuple[Offer, OfferStatus]]
    menu_items: Sequence[MenuItem]
    actions: NumberedPage[ModerationAction, str]


async def list_offers(session: AsyncSession, restaurant_id: UUID, now: datetime) -> list[tuple[Offer, OfferStatus]]:
    has_open_report = exists().where(Report.offer_id == Offer.id, IS_OPEN_REPORT)
    offers = await session.scalars(
        select(Offer)
        .where(Offer.restaurant_id == restaurant_id, Offer.status != OfferStatus.DRAFT)
        .order_by(has_open_report.desc(), Offer.ends_at.desc(), Offer.id)
        .limit(MAX_OFFER_COUNT)
    )
    return [(offer, get_effective_status(offer, now)) for offer in offers]


async def list_menu_items(session: AsyncSession, restaurant_id: UUID) -> Sequence[MenuItem]:
    menu_items = await session.scalars(
        select(MenuItem)
        .filter_by(restaurant_id=restaurant_id, status=MenuItemStatus.PUBLISHED)
        .join(MenuSection)
        .order_by(MenuSection.position, MenuItem.position)
    )
    return menu_items.all()


async def load_restaurant_review(
    session: AsyncSession, restaurant_id: UUID, now: datetime, report_page_number: int = 1
) -> RestaurantReview:
    restaurant = await get_restaurant(session, restaurant_id)
    return RestaurantReview(
        restaurant=restaurant,
        owner=await session.get_one(User, restaurant.owner_id),
        reports=await list_restaurant_reports(session, restaurant_id, report_page_number),
        offers=await list_offers(session, restaurant_id, now),
        menu_items=await list_menu_items(session, restaurant_id),
        actions=await list_actions(session, 1, restaurant_id),
    )
