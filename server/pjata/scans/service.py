from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.context import AppContext
from pjata.core.entities import reserve_id
from pjata.core.errors import ConflictError, FieldError, FieldErrorCode
from pjata.core.rate_limits import RateLimit, consume_rate_limit
from pjata.core.text import Language, LocalizedText, build_empty_text
from pjata.core.validation import raise_field_errors
from pjata.media.service import store_upload
from pjata.menus.item_service import create_item, update_item
from pjata.menus.models import MenuItem, MenuItemSource, MenuItemStatus
from pjata.menus.schemas import MenuItemCreate, MenuItemUpdate, MenuRead
from pjata.menus.section_service import get_or_create_section
from pjata.menus.service import read_menu
from pjata.restaurants.ownership import get_owned_row, lock_owned_row
from pjata.restaurants.service import get_owned_restaurant
from pjata.scans.duplicates import find_duplicate_ids
from pjata.scans.jobs import enqueue_scan
from pjata.scans.models import ScanJob, ScanState
from pjata.scans.schemas import ReviewedScanItem, ScanCreate, ScanItem, ScanItemRead, ScanRead
from pjata.users.models import User

SCAN_RATE_LIMIT = RateLimit("scans", requests_per_hour=30)


async def create_scan(
    context: AppContext, session: AsyncSession, owner: User, values: ScanCreate, now: datetime
) -> ScanRead:
    await get_owned_restaurant(session, owner, values.restaurant_id)
    await consume_rate_limit(session, SCAN_RATE_LIMIT, owner.id, now)
    image_key = await store_upload(session, context.settings, owner, values.file.file, now, is_private=True)
    job = ScanJob(
        id=await reserve_id(session, ScanJob, values.id),
        restaurant_id=values.restaurant_id,
        image_key=image_key,
        enqueued_at=now,
        created_at=now,
    )
    session.add(job)
    await session.commit()
    enqueue_scan(context, job.id)
    return await read_scan(session, job)


async def get_scan(session: AsyncSession, owner: User, scan_id: UUID) -> ScanRead:
    return await read_scan(session, await get_owned_row(session, owner, ScanJob, scan_id))


async def retry_scan(context: AppContext, session: AsyncSession, owner: User, scan_id: UUID, now: datetime) -> ScanRead:
    job = await get_owned_row(session, owner, ScanJob, scan_id, for_update=True)
    if job.state == ScanState.FAILED:
        await consume_rate_limit(session, SCAN_RATE_LIMIT, owner.id, now)
        job.state = ScanState.PROCESSING
        job.error = None
        job.attempt_count = 0
        job.enqueued_at = now
        await session.commit()
        enqueue_scan(context, job.id)
    return await read_scan(session, job)


async def read_scan(session: AsyncSession, job: ScanJob) -> ScanRead:
    items = [ScanItem.model_validate(item) for item in job.items]
    duplicate_ids = find_duplicate_ids(items, await read_menu(session, job.restaurant_id)) if items else set()
    rows = [ScanItemRead(**dict(item), is_duplicate=item.id in duplicate_ids) for item in items]
    return ScanRead(id=job.id, restaurant_id=job.restaurant_id, state=job.state, items=rows, error=job.error)


async def save_scan_items(
    session: AsyncSession, owner: User, scan_id: UUID, reviewed_items: list[ReviewedScanItem]
) -> MenuRead:
    restaurant, job = await lock_owned_row(session, owner, ScanJob, scan_id)
    if job.state != ScanState.READY:
        raise ConflictError(f"scan_id={scan_id} has state={job.state}; expected ready")
    item_by_id = {item.id: item for item in map(ScanItem.model_validate, job.items)}
    raise_field_errors(list_review_errors(reviewed_items, set(item_by_id)))
    for reviewed_item in reviewed_items:
        item = item_by_id[reviewed_item.id].model_copy(update=dict(reviewed_item))
        saved_item = await session.get(MenuItem, item.id)
        if saved_item is None:
            await create_draft(session, owner, restaurant.id, item)
        elif saved_item.status == MenuItemStatus.DRAFT:
            changes = MenuItemUpdate(name={**saved_item.name, item.language: item.name}, price_lek=item.price_lek)
            await update_item(session, owner, item.id, changes)
    return await read_menu(session, restaurant.id)


def list_review_errors(reviewed_items: list[ReviewedScanItem], scan_item_ids: set[UUID]) -> list[FieldError]:
    errors = []
    for index, item in enumerate(reviewed_items):
        if item.id not in scan_item_ids:
            errors.append(FieldError(field=f"items.{index}.id", code=FieldErrorCode.NOT_FOUND))
        if not item.name:
            errors.append(FieldError(field=f"items.{index}.name", code=FieldErrorCode.REQUIRED))
    return errors


async def create_draft(session: AsyncSession, owner: User, restaurant_id: UUID, item: ScanItem) -> None:
    section = await get_or_create_section(session, owner, restaurant_id, localize_text(item.section, item.language))
    values = MenuItemCreate(
        id=item.id,
        section_id=section.id,
        name=localize_text(item.name, item.language),
        description=localize_text(item.description, item.language),
        price_lek=item.price_lek,
    )
    await create_item(session, owner, values, MenuItemSource.SCAN)


def localize_text(text: str, language: Language) -> LocalizedText:
    localized_text = build_empty_text()
    localized_text[language] = text
    return localized_text
