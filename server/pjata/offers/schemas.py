from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from pjata.core.pagination import PageParams
from pjata.core.schemas import ApiModel, Instant, PriceLek
from pjata.core.text import LocalizedDescription, LocalizedName, LocalizedText, build_empty_text
from pjata.media.schemas import MediaKey
from pjata.offers.models import OfferSource, OfferStatus, OfferType

MAX_QUANTITY = 9999


Quantity = Annotated[int, Field(gt=0, le=MAX_QUANTITY, strict=True)]


class OfferCreate(ApiModel):
    id: UUID | None = None
    restaurant_id: UUID
    menu_item_id: UUID | None = None
    title: LocalizedName
    description: LocalizedDescription = Field(default_factory=build_empty_text)
    photo_key: MediaKey | None = None
    type: OfferType
    original_price_lek: PriceLek | None = None
    offer_price_lek: PriceLek
    starts_at: Instant
    ends_at: Instant
    quantity: Quantity | None = None
    is_daily_dish: bool = False


class OfferUpdate(ApiModel):
    """`quantity` is the number of units that remain."""

    menu_item_id: UUID | MISSING | None = MISSING
    title: LocalizedName | MISSING = MISSING
    description: LocalizedDescription | MISSING = MISSING
    photo_key: MediaKey | MISSING | None = MISSING
    type: OfferType | MISSING = MISSING
    original_price_lek: PriceLek | MISSING | None = MISSING
    offer_price_lek: PriceLek | MISSING = MISSING
    starts_at: Instant | MISSING = MISSING
    ends_at: Instant | MISSING = MISSING
    quantity: Quantity | MISSING | None = MISSING
    is_daily_dish: bool | MISSING = MISSING


class OfferSaleCreate(ApiModel):
    """A retry with the same `id` returns the offer and records no second sale."""

    id: UUID | None = None


class OfferDuplicateCreate(ApiModel):
    """`id` is the id of the copy. A retry with the same `id` returns that copy."""

    id: UUID | None = None


class OfferFields(ApiModel):
    id: UUID
    restaurant_id: UUID
    menu_item_id: UUID | None
    title: LocalizedText
    description: LocalizedText
    photo_key: str | None
    type: OfferType
    original_price_lek: int | None
    offer_price_lek: int
    starts_at: datetime
    ends_at: datetime
    quantity: int | None
    initial_quantity: int | None
    is_daily_dish: bool
    created_via: OfferSource
    created_at: datetime


class OfferRead(OfferFields):
    """An offer as its owner sees it. `imageKey` is `photoKey`, or else the linked menu item's photo."""

    status: OfferStatus
    discount_percent: int | None
    image_key: str | None


class OfferState(StrEnum):
    """A group of effective statuses: `ended` is expired or withdrawn."""

    ACTIVE = auto()
    SCHEDULED = auto()
    DRAFT = auto()
    ENDED = auto()


class OwnedOfferParams(PageParams):
    state: OfferState | None = None


class OfferCountsRead(ApiModel):
    active: int
    scheduled: int
    draft: int
    ended: int
