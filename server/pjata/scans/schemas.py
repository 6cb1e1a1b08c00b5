from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from pjata.core.schemas import ApiModel, PriceLek
from pjata.core.text import Language, Name
from pjata.integrations.scan_results import ScanErrorCode
from pjata.scans.models import ScanState

MAX_ITEMS_PER_SCAN = 300


class ScanCreate(ApiModel):
    id: UUID | None = None
    restaurant_id: UUID
    file: UploadFile


class ScanItem(ApiModel):
    """An element of `ScanJob.items`. Its `id` becomes the id of the saved menu item."""

    id: UUID
    section: str
    name: str
    description: str
    price_lek: int | None
    language: Language


class ScanItemRead(ScanItem):
    """`section` and `description` are empty when absent. `priceLek` is null when the owner must enter it."""

    is_duplicate: bool


class ScanRead(ApiModel):
    """`items` is in reading order, and empty unless `state` is `ready`. `error` is null unless it is `failed`."""

    id: UUID
    restaurant_id: UUID
    state: ScanState
    items: list[ScanItemRead]
    error: ScanErrorCode | None


class ReviewedScanItem(ApiModel):
    id: UUID
    name: Name
    price_lek: PriceLek


class ScanItemsCreate(ApiModel):
    items: list[ReviewedScanItem] = Field(min_length=1, max_length=MAX_ITEMS_PER_SCAN)
