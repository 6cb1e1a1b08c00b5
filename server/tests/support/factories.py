"""Factories that commit rows. Keyword arguments override model attributes."""

from datetime import timedelta
from itertools import count
from uuid import uuid4

import pytest
from sqlalchemy import select

from pjata.categories.models import Category
from pjata.menus.models import MenuItem, MenuItemStatus, MenuSection
from pjata.offers.models import Offer, OfferStatus, OfferType
from pjata.restaurants.models import Restaurant, RestaurantStatus
from pjata.users.models import User, UserRole

TIRANA_CENTRE = {"lat": 41.3275, "lng": 19.8187}


@pytest.fixture
def insert_row(context):
    async def insert(row):
        async with context.session_factory.begin() as session:
            session.add(row)
        return row

    return insert


@pytest.fixture
def reload_row(context):
    """Read a row's committed state, or None when it has been deleted."""

    async def reload(row):
        async with context.session_factory() as session:
            return await session.get(type(row), row.id)

    return reload


@pytest.fixture(scope="session")
async def category_ids(shared_engine):
    """Category ids by slug."""
    async with shared_engine.connect() as connection:
        return dict((await connection.execute(select(Category.slug, Category.id))).all())


@pytest.fixture
def create_user(insert_row, clock):
    async def create(**overrides):
        now = clock.get_time()
        values = {"email": f"{uuid4().hex}@example.com", "language": "en", "ai_consented_at": now, "created_at": now}
        return await insert_row(User(**values | overrides))

    return create


@pytest.fixture
async def diner(create_user):
    return await create_user()


@pytest.fixture
async def owner(create_user):
    return await create_user(role=UserRole.OWNER)


@pytest.fixture
def create_restaurant(insert_row, owner, category_ids, clock):
    async def create(**overrides):
        values = {
            "owner_id": owner.id,
            "name": "Piceri Vatra",
            "category_ids": [category_ids["pizza"]],
            "address": "Rruga Pjetër Bogdani 12, Tiranë",
            "status": RestaurantStatus.LIVE,
            "created_at": clock.get_time(),
            "updated_at": clock.get_time(),
            **TIRANA_CENTRE,
        }
        return await insert_row(Restaurant(**values | overrides))

    return create


@pytest.fixture
async def restaurant(create_restaurant):
    return await create_restaurant()


@pytest.fixture
def create_section(insert_row):
    positions = count()

    async def create(restaurant, **overrides):
        values = {"restaurant_id": restaurant.id, "name": {"sq": "Pica", "en": "Pizza"}, "position": next(positions)}
        return await insert_row(MenuSection(**values | overrides))

    return create


@pytest.fixture
async def section(create_section, restaurant):
    return await create_section(restaurant)


@pytest.fixture
def create_menu_item(insert_row):
    positions = count()

    async def create(section, **overrides):
        values = {
            "section_id": section.id,
            "section_name": section.name,
            "restaurant_id": section.restaurant_id,
            "name": {"sq": "Margarita", "en": "Margherita"},
            "price_lek": 700,
            "status": MenuItemStatus.PUBLISHED,
            "position": next(positions),
        }
        return await insert_row(MenuItem(**values | overrides))

    return create


@pytest.fixture
def create_offer(insert_row, clock):
    async def create(restaurant, **overrides):
        starts_at = overrides.get("starts_at", clock.get_time())
        values = {
            "restaurant_id": restaurant.id,
            "title": {"sq": "Pica Margarita", "en": "Pizza Margherita"},
            "type": OfferType.DAILY,
            "original_price_lek": 1000,
            "offer_price_lek": 700,
            "starts_at": starts_at,
            "ends_at": starts_at + timedelta(hours=2),
            "status": OfferStatus.ACTIVE,
            "created_at": clock.get_time(),
        }
        return await insert_row(Offer(**values | overrides))

    return create
