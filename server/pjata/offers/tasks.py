from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.context import AppContext
from pjata.core.tasks import TaskDefinition
from pjata.live.events import LiveEventType, emit_offer_event
from pjata.offers.models import Offer, OfferStatus
from pjata.offers.state import get_effective_status

BATCH_SIZE = 200


async def transition_due_offers(context: AppContext) -> None:
    """Activate and expire offers. Each batch commits separately, so an owner's write never waits long."""
    row_count = BATCH_SIZE
    while row_count == BATCH_SIZE:
        async with context.session_factory.begin() as session:
            row_count = await transition_batch(session, context.integrations.clock.get_time())


async def transition_batch(session: AsyncSession, now: datetime) -> int:
    is_due_to_start = (Offer.status == OfferStatus.SCHEDULED) & (Offer.starts_at <= now)
    is_due_to_end = (Offer.status == OfferStatus.ACTIVE) & (Offer.ends_at <= now)
    statement = select(Offer).where(is_due_to_start | is_due_to_end).limit(BATCH_SIZE)
    offers = list(await session.scalars(statement.with_for_update(key_share=True, skip_locked=True)))
    for offer in offers:
        offer.status = get_effective_status(offer, now)
        is_active = offer.status == OfferStatus.ACTIVE
        event_type = LiveEventType.OFFER_ACTIVATED if is_active else LiveEventType.OFFER_EXPIRED
        await emit_offer_event(session, event_type, offer)
    return len(offers)


TASKS = [TaskDefinition("offers.transition_due_offers", transition_due_offers, interval_seconds=5)]
