"""The values with which an ended offer is published again."""

from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from pjata.core.clock import TIRANE, get_local_date
from pjata.offers.models import Offer, OfferType
from pjata.offers.schemas import OfferCreate, OfferFields


def build_duplicate(offer: Offer, duplicate_id: UUID | None, now: datetime) -> OfferCreate:
    starts_at, ends_at = get_next_window(offer, now)
    overrides = {"id": duplicate_id, "starts_at": starts_at, "ends_at": ends_at, "quantity": offer.initial_quantity}
    return OfferCreate.model_validate(dict(OfferFields.model_validate(offer)) | overrides)


def get_next_window(offer: Offer, now: datetime) -> tuple[datetime, datetime]:
    """A last-minute offer keeps its duration. A daily one keeps its clock times, today or else tomorrow."""
    if offer.type == OfferType.LAST_MINUTE:
        return now, now + (offer.ends_at - offer.starts_at)
    today = get_local_date(now)
    starts_at, ends_at = move_window(offer, today)
    return (starts_at, ends_at) if ends_at > now else move_window(offer, today + timedelta(days=1))


def move_window(offer: Offer, local_date: date) -> tuple[datetime, datetime]:
    day_offset = local_date - get_local_date(offer.starts_at)
    # Addition in the local zone keeps the clock time across a daylight saving transition.
    starts_at = (offer.starts_at.astimezone(TIRANE) + day_offset).astimezone(UTC)
    ends_at = (offer.ends_at.astimezone(TIRANE) + day_offset).astimezone(UTC)
    if ends_at <= starts_at:
        # A skipped or repeated hour has reversed the order of the clock times.
        return starts_at, starts_at + (offer.ends_at - offer.starts_at)
    return starts_at, ends_at
