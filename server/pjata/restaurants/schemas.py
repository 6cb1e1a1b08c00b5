from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field
from pydantic_core import PydanticCustomError

from pjata.core.errors import FieldErrorCode
from pjata.core.schemas import ApiModel, Latitude, Longitude
from pjata.core.text import LocalizedDescription, LocalizedText, Name, build_empty_text, limit_text, normalize_line
from pjata.media.schemas import MediaKey
from pjata.restaurants.hours import DayShifts, Hours, Weekday, has_overlapping_shifts
from pjata.restaurants.models import RestaurantStatus
from pjata.restaurants.phone import Phone

MAX_ADDRESS_LENGTH = 200
MAX_CATEGORY_COUNT = 12


def reject_overlapping_shifts(shifts: DayShifts) -> DayShifts:
    if has_overlapping_shifts(shifts):
        raise PydanticCustomError(FieldErrorCode.HOURS_OVERLAP, "The shifts of one day overlap")
    return shifts


def remove_duplicate_ids(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


RestaurantName = Annotated[Name, Field(min_length=1)]
Address = Annotated[str, limit_text(MAX_ADDRESS_LENGTH), AfterValidator(normalize_line), Field(min_length=1)]
CategoryIds = Annotated[
    list[UUID], Field(min_length=1, max_length=MAX_CATEGORY_COUNT), AfterValidator(remove_duplicate_ids)
]
# Without fail_fast, a body with 100,000 unknown days would build an error for each.
HoursInput = Annotated[
    dict[Weekday, Annotated[DayShifts, AfterValidator(reject_overlapping_shifts)]], Field(fail_fast=True)
]


class RestaurantCreate(ApiModel):
    id: UUID | None = None
    name: RestaurantName
    description: LocalizedDescription = Field(default_factory=build_empty_text)
    category_ids: CategoryIds
    address: Address
    lat: Latitude
    lng: Longitude
    phone: Phone = ""
    hours: HoursInput = Field(default_factory=dict)
    cover_key: MediaKey | None = None


class RestaurantUpdate(ApiModel):
    name: RestaurantName | MISSING = MISSING
    description: LocalizedDescription | MISSING = MISSING
    category_ids: CategoryIds | MISSING = MISSING
    address: Address | MISSING = MISSING
    lat: Latitude | MISSING = MISSING
    lng: Longitude | MISSING = MISSING
    phone: Phone | MISSING = MISSING
    hours: HoursInput | MISSING = MISSING
    cover_key: MediaKey | MISSING | None = MISSING


class RestaurantFields(ApiModel):
    id: UUID
    name: str
    description: LocalizedText
    category_ids: list[UUID]
    address: str
    lat: float
    lng: float
    phone: str
    hours: Hours
    cover_key: str | None
    status: RestaurantStatus
    suspension_reason: str | None
    updated_at: datetime


class RestaurantRead(RestaurantFields):
    """A restaurant as its owner sees it. `menuItemCount` includes drafts."""

    follower_count: int
    menu_item_count: int
