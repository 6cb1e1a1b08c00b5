from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pjata.core.dependencies import Now, Session
from pjata.core.pagination import Page
from pjata.geo.schemas import OriginQuery
from pjata.offers import public_service
from pjata.offers.public_schemas import NearbyOfferParams, OfferDetail, OfferSummary

router = APIRouter(tags=["offers"])


@router.get("/offers")
async def list_nearby_offers(
    params: Annotated[NearbyOfferParams, Query()], session: Session, now: Now
) -> Page[OfferSummary]:
    return await public_service.list_nearby_offers(session, params, now)


@router.get("/offers/{offer_id}")
async def get_offer_detail(offer_id: UUID, params: OriginQuery, session: Session, now: Now) -> OfferDetail:
    return await public_service.get_offer_detail(session, offer_id, params.get_origin(), now)
