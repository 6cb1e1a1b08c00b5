from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pjata.core.dependencies import Now, Session
from pjata.core.pagination import Page
from pjata.geo.schemas import OriginQuery
from pjata.restaurants import public_detail, public_service
from pjata.restaurants.public_detail import RestaurantDetail
from pjata.restaurants.public_schemas import NearbyRestaurantParams, RestaurantSummary

router = APIRouter(tags=["restaurants"])


@router.get("/restaurants")
async def list_nearby_restaurants(
    params: Annotated[NearbyRestaurantParams, Query()], session: Session, now: Now
) -> Page[RestaurantSummary]:
    return await public_service.list_nearby_restaurants(session, params, now)


@router.get("/restaurants/{restaurant_id}")
async def get_restaurant_detail(
    restaurant_id: UUID, params: OriginQuery, session: Session, now: Now
) -> RestaurantDetail:
    return await public_detail.get_restaurant_detail(session, restaurant_id, params.get_origin(), now)
