"""Loads invented restaurants, menus and active offers: `python -m dev.seed`. A second run renews the offers."""

import asyncio
from datetime import datetime, time, timedelta
from typing import get_args
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.database import prepare_database
from dev.sample_data import SampleData, SampleOffer, SampleRestaurant, load_sample_data
from dev.sample_photos import store_sample_photo
from dev.settings import DevSettings
from dev.stand_ins.clock import OffsetClock
from pjata.categories.models import Category
from pjata.core.clock import TIRANE, get_local_date, get_next_local_midnight
from pjata.core.database import create_unpooled_engine
from pjata.live.events import emit_restaurant_event
from pjata.menus.models import MenuItem, MenuItemStatus, MenuSection
from pjata.offers.models import Offer, OfferStatus, OfferType
from pjata.restaurants.hours import Weekday
from pjata.restaurants.models import Restaurant, RestaurantStatus
from pjata.users.models import User, UserRole
from pjata.users.service import find_user_by_email


def build_sample_id(*names: object) -> UUID:
    """Derive a stable id, so that a second run updates the rows of the first."""
    return uuid5(NAMESPACE_URL, "/".join(map(str, names)))


async def get_or_create_owner(session: AsyncSession, email: str, now: datetime) -> User:
    owner = await find_user_by_email(session, email) or User(email=email, created_at=now)
    owner.role = UserRole.OWNER
    owner.terms_accepted_at = now
    session.add(owner)
    await session.flush()
    return owner


def build_offer(sample: SampleOffer, item: MenuItem, now: datetime) -> Offer:
    is_daily = sample.type == OfferType.DAILY
    minute = now.replace(second=0, microsecond=0)
    starts_at = max(minute - timedelta(minutes=30), datetime.combine(get_local_date(now), time.min, TIRANE))
    ends_at = (minute.replace(minute=0) if is_daily else minute) + timedelta(minutes=sample.remaining_minutes)
    return Offer(
        id=build_sample_id(item.id, "offer"),
        restaurant_id=item.restaurant_id,
        menu_item_id=item.id,
        title=item.name,
        description=item.description,
        type=sample.type,
        original_price_lek=item.price_lek if item.price_lek > sample.price_lek else None,
        offer_price_lek=sample.price_lek,
        starts_at=starts_at,
        ends_at=min(ends_at, get_next_local_midnight(now)) if is_daily else ends_at,
        quantity=sample.quantity,
        initial_quantity=sample.quantity,
        is_daily_dish=sample.is_daily_dish,
        status=OfferStatus.ACTIVE,
        notified_at=None,
        created_at=now,
    )


async def save_restaurant(
    session: AsyncSession, settings: DevSettings, sample: SampleRestaurant, now: datetime
) -> Restaurant:
    owner = await get_or_create_owner(session, sample.owner_email, now)
    category_ids = {category.slug: category.id for category in await session.scalars(select(Category))}
    return await session.merge(
        Restaurant(
            **sample.model_dump(include={"name", "description", "address", "lat", "lng"}),
            id=build_sample_id(owner.id, sample.name),
            owner_id=owner.id,
            category_ids=[category_ids[slug] for slug in sample.categories],
            phone="+355692000000",
            hours=dict.fromkeys(get_args(Weekday), sample.shifts),
            cover_key=await store_sample_photo(session, settings, owner.id, sample.cover, now),
            status=RestaurantStatus.LIVE,
            created_at=now,
            updated_at=now,
        )
    )


async def save_sample_data(session: AsyncSession, settings: DevSettings, data: SampleData, now: datetime) -> None:
    for index, sample in enumerate(data.restaurants):
        # An owner's restaurants are listed by creation time.
        restaurant = await save_restaurant(session, settings, sample, now + timedelta(microseconds=index))
        # A Daily Dish that was published by hand would conflict with the sample one.
        await session.execute(update(Offer).where(Offer.restaurant_id == restaurant.id).values(is_daily_dish=False))
        for position, sample_item in enumerate(sample.items):
            section = MenuSection(
                id=build_sample_id(restaurant.id, sample_item.section),
                restaurant_id=restaurant.id,
                name=data.sections[sample_item.section],
                position=position,
            )
            item = MenuItem(
                **sample_item.model_dump(include={"name", "description", "price_lek"}),
                id=build_sample_id(section.id, sample_item.name["sq"]),
                section_id=section.id,
                section_name=section.name,
                restaurant_id=restaurant.id,
                photo_key=await store_sample_photo(session, settings, restaurant.owner_id, sample_item.photo, now),
                status=MenuItemStatus.PUBLISHED,
                position=position,
            )
            await session.merge(section)
            await session.merge(item)
            if sample_item.offer:
                await session.merge(build_offer(sample_item.offer, item, now))
        await emit_restaurant_event(session, restaurant.id)


async def seed_database(settings: DevSettings, data: SampleData) -> None:
    async with AsyncSession(create_unpooled_engine(settings.database_url)) as session, session.begin():
        await save_sample_data(session, settings, data, OffsetClock(settings.clock_offset_seconds).get_time())


def main() -> None:
    settings = DevSettings()
    data = load_sample_data()
    prepare_database(settings.database_url)
    asyncio.run(seed_database(settings, data))
    print(f"Loaded {len(data.restaurants)} restaurants in Tirana, with offers that are active now.")
    print("Test logins: owner@example.com (two restaurants) and diner@example.com.")
    print("The sign-in code appears in the terminal of `npm run dev` and beside the preview.")


if __name__ == "__main__":
    main()
