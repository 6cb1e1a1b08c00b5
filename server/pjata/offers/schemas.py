from datetime import UTC, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, AwareDatetime, Field

from pjata.core.pagination import PageParams, TimeCursor
from pjata.core.schemas import ApiModel, PriceLek
from pjata.core.text import LocalizedDescription, LocalizedName, LocalizedText, build_empty_text
from pjata.media.schemas import MediaKey
from pjata.offers.models import OfferSource, OfferStatus, OfferType

MAX_QUANTITY = 9999
MIN_YEAR = 2000
MAX_YEAR = 2099


def normalize_time(time: datetime) -> datetime:
    """Convert `time` to UTC, in which a difference is elapsed time. The year range prevents an overflow."""
    if not MIN_YEAR <= time.year <= MAX_YEAR:
        raise ValueError(f"year={time.year}; expected {MIN_YEAR} to {MAX_YEAR}")
    return time.astimezone(UTC)


OfferTime = Annotated[AwareDatetime, AfterValidator(normalize_time)]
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
    starts_at: OfferTime
    ends_at: OfferTime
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
    starts_at: OfferTime | MISSING = MISSING
    ends_at: OfferTime | MISSING = MISSING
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


class OfferCursor(TimeCursor):
    time: OfferTime


class OfferCountsRead(ApiModel):
    active: int
    scheduled: int
    draft: int
    ended: int
