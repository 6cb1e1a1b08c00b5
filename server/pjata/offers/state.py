"""An offer's status at a given time. The stored status lags by up to one worker interval, so reads derive it."""

from datetime import datetime
from typing import Protocol

from sqlalchemy import ColumnElement, and_, func

from pjata.core.database import build_enum_literal
from pjata.offers.models import Offer, OfferStatus

PUBLISHED_STATUSES = (OfferStatus.SCHEDULED, OfferStatus.ACTIVE)
ENDED_STATUSES = (OfferStatus.EXPIRED, OfferStatus.WITHDRAWN)
IS_PUBLISHED_OFFER = Offer.status.in_([build_enum_literal(status) for status in PUBLISHED_STATUSES])


class OfferSchedule(Protocol):
    """An `Offer`, or a result row with these columns."""

    @property
    def status(self) -> OfferStatus: ...

    @property
    def starts_at(self) -> datetime: ...

    @property
    def ends_at(self) -> datetime: ...


def get_effective_status(offer: OfferSchedule, now: datetime) -> OfferStatus:
    if offer.status not in PUBLISHED_STATUSES:
        return offer.status
    if offer.ends_at <= now:
        return OfferStatus.EXPIRED
    return OfferStatus.ACTIVE if offer.starts_at <= now else OfferStatus.SCHEDULED


def is_active_at(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    # Equals `ends_at > now`, for which the planner would discount the expired offers a second time, after the status.
    ends_later = func.greatest(Offer.ends_at, now) != now
    return and_(IS_PUBLISHED_OFFER, Offer.starts_at <= now, ends_later)
