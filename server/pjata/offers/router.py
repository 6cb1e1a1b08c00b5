from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pjata.auth.dependencies import CurrentOwner
from pjata.core.dependencies import Now, Session
from pjata.core.pagination import Page
from pjata.offers import queries, service
from pjata.offers.schemas import (
    OfferCountsRead,
    OfferCreate,
    OfferDuplicateCreate,
    OfferRead,
    OfferSaleCreate,
    OfferUpdate,
    OwnedOfferParams,
)

router = APIRouter(tags=["offers"])


@router.get("/me/restaurants/{restaurant_id}/offers")
async def list_owned_offers(
    restaurant_id: UUID, params: Annotated[OwnedOfferParams, Query()], owner: CurrentOwner, session: Session, now: Now
) -> Page[OfferRead]:
    """Active offers are ordered by earliest end, scheduled ones by earliest start, and other lists latest first."""
    return await queries.list_owned_offers(session, owner, restaurant_id, params, now)


@router.get("/me/restaurants/{restaurant_id}/offer-counts")
async def count_owned_offers(restaurant_id: UUID, owner: CurrentOwner, session: Session, now: Now) -> OfferCountsRead:
    return await queries.count_owned_offers(session, owner, restaurant_id, now)


@router.get("/me/restaurants/{restaurant_id}/daily-dishes")
async def list_owned_daily_dishes(
    restaurant_id: UUID, owner: CurrentOwner, session: Session, now: Now
) -> list[OfferRead]:
    """List the active and scheduled Daily Dishes. A new one replaces the one that starts on the same Tirane date."""
    return await queries.list_owned_daily_dishes(session, owner, restaurant_id, now)


@router.get("/me/offers/{offer_id}")
async def get_owned_offer(offer_id: UUID, owner: CurrentOwner, session: Session, now: Now) -> OfferRead:
    return await queries.get_owned_offer(session, owner, offer_id, now)


@router.post("/offers", status_code=201)
async def create_offer(body: OfferCreate, owner: CurrentOwner, session: Session, now: Now) -> OfferRead:
    """Create a draft."""
    return await service.create_offer(session, owner, body, now)


@router.patch("/offers/{offer_id}")
async def update_offer(offer_id: UUID, body: OfferUpdate, owner: CurrentOwner, session: Session, now: Now) -> OfferRead:
    return await service.update_offer(session, owner, offer_id, body, now)


@router.delete("/offers/{offer_id}", status_code=204)
async def delete_offer(offer_id: UUID, owner: CurrentOwner, session: Session, now: Now) -> None:
    """Delete a draft."""
    await service.delete_offer(session, owner, offer_id, now)


@router.post("/offers/{offer_id}/publish")
async def publish_offer(offer_id: UUID, owner: CurrentOwner, session: Session, now: Now) -> OfferRead:
    return await service.publish_offer(session, owner, offer_id, now)


@router.post("/offers/{offer_id}/withdraw")
async def withdraw_offer(offer_id: UUID, owner: CurrentOwner, session: Session, now: Now) -> OfferRead:
    return await service.withdraw_offer(session, owner, offer_id, now)


@router.post("/offers/{offer_id}/sales", status_code=201)
async def record_sale(
    offer_id: UUID, owner: CurrentOwner, session: Session, now: Now, body: OfferSaleCreate | None = None
) -> OfferRead:
    """Decrement `quantity`. The offer expires when it reaches 0."""
    return await service.record_sale(session, owner, offer_id, body.id if body else None, now)


@router.post("/offers/{offer_id}/duplicate", status_code=201)
async def duplicate_offer(
    offer_id: UUID, owner: CurrentOwner, session: Session, now: Now, body: OfferDuplicateCreate | None = None
) -> OfferRead:
    """Publish a copy of an expired or withdrawn offer. The copy's `status` is active or scheduled."""
    return await service.duplicate_offer(session, owner, offer_id, body.id if body else None, now)
