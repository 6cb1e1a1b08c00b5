from uuid import UUID

from fastapi import APIRouter

from pjata.auth.dependencies import CurrentOwner
from pjata.core.dependencies import Now, Session
from pjata.restaurants import service
from pjata.restaurants.schemas import RestaurantCreate, RestaurantRead, RestaurantUpdate

router = APIRouter(tags=["restaurants"])


@router.get("/me/restaurants")
async def list_owned_restaurants(owner: CurrentOwner, session: Session) -> list[RestaurantRead]:
    return await service.list_owned_restaurants(session, owner)


@router.post("/restaurants", status_code=201)
async def create_restaurant(body: RestaurantCreate, owner: CurrentOwner, session: Session, now: Now) -> RestaurantRead:
    return await service.create_restaurant(session, owner, body, now)


@router.patch("/restaurants/{restaurant_id}")
async def update_restaurant(
    restaurant_id: UUID, body: RestaurantUpdate, owner: CurrentOwner, session: Session, now: Now
) -> RestaurantRead:
    return await service.update_restaurant(session, owner, restaurant_id, body, now)


@router.post("/restaurants/{restaurant_id}/publish")
async def publish_restaurant(restaurant_id: UUID, owner: CurrentOwner, session: Session, now: Now) -> RestaurantRead:
    return await service.publish_restaurant(session, owner, restaurant_id, now)


@router.post("/restaurants/{restaurant_id}/unpublish")
async def unpublish_restaurant(restaurant_id: UUID, owner: CurrentOwner, session: Session, now: Now) -> RestaurantRead:
    return await service.unpublish_restaurant(session, owner, restaurant_id, now)
