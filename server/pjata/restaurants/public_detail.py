"""A restaurant with its offers. It is a separate module because the offer modules import the restaurant ones."""

from datetime import datetime
from uuid import UUID

from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.geo.distance import Coordinates
from pjata.offers.public_schemas import OfferSummary
from pjata.offers.public_service import list_active_offers
from pjata.restaurants.public_schemas import RestaurantProfile
from pjata.restaurants.public_service import get_restaurant_profile


class RestaurantDetail(RestaurantProfile):
    offers: list[OfferSummary] = Field(description="The active offers, ordered by `endsAt`.")


async def get_restaurant_detail(
    session: AsyncSession, restaurant_id: UUID, origin: Coordinates | None, now: datetime
) -> RestaurantDetail:
    profile = await get_restaurant_profile(session, restaurant_id, origin, now)
    return RestaurantDetail(**dict(profile), offers=await list_active_offers(session, restaurant_id, origin, now))
