"""Live events. They travel by `NOTIFY` in the writing transaction, so a rollback emits nothing."""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.schemas import ApiModel
from pjata.offers.models import Offer
from pjata.restaurants.models import IS_LIVE_RESTAURANT, Restaurant

CHANNEL = "live_events"


class LiveEventType(StrEnum):
    OFFER_ACTIVATED = auto()
    OFFER_CHANGED = auto()
    OFFER_EXPIRED = auto()
    OFFER_WITHDRAWN = auto()
    RESTAURANT_CHANGED = auto()


class LiveEvent(ApiModel):
    type: LiveEventType
    offer_id: UUID | None
    restaurant_id: UUID


async def emit_offer_event(session: AsyncSession, event_type: LiveEventType, offer: Offer) -> None:
    """Announce a change to `offer`, unless its restaurant is hidden from diners."""
    event = LiveEvent(type=event_type, offer_id=offer.id, restaurant_id=offer.restaurant_id)
    await session.execute(
        select(func.pg_notify(CHANNEL, event.model_dump_json(by_alias=True))).where(
            Restaurant.id == offer.restaurant_id, IS_LIVE_RESTAURANT
        )
    )


async def emit_restaurant_event(session: AsyncSession, restaurant_id: UUID) -> None:
    """Announce a change to a restaurant that is live, or was live until this transaction."""
    event = LiveEvent(type=LiveEventType.RESTAURANT_CHANGED, offer_id=None, restaurant_id=restaurant_id)
    await session.execute(select(func.pg_notify(CHANNEL, event.model_dump_json(by_alias=True))))
