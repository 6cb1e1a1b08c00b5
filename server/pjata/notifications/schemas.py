from datetime import datetime
from uuid import UUID

from pjata.core.schemas import ApiModel
from pjata.offers.public_schemas import OfferSummary


class NotificationRead(ApiModel):
    id: UUID
    user_id: UUID
    offer_id: UUID
    sent_at: datetime
    read_at: datetime | None
    offer: OfferSummary


class UnreadCountRead(ApiModel):
    unread_count: int
