from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form

from pjata.auth.dependencies import CurrentOwner, require_ai_consent
from pjata.core.body_limits import MAX_UPLOAD_BODY_BYTES
from pjata.core.dependencies import Context, Now, Session
from pjata.menus.schemas import MenuRead
from pjata.scans import service
from pjata.scans.schemas import ScanCreate, ScanItemsCreate, ScanRead

router = APIRouter(tags=["scans"])

ScanForm = Annotated[ScanCreate, Form(media_type="multipart/form-data")]


@router.post("/scans", status_code=201, dependencies=[Depends(require_ai_consent)], max_body_size=MAX_UPLOAD_BODY_BYTES)
async def create_scan(values: ScanForm, owner: CurrentOwner, context: Context, session: Session, now: Now) -> ScanRead:
    return await service.create_scan(context, session, owner, values, now)


@router.get("/scans/{scan_id}")
async def get_scan(scan_id: UUID, owner: CurrentOwner, session: Session) -> ScanRead:
    return await service.get_scan(session, owner, scan_id)


@router.post("/scans/{scan_id}/retry", dependencies=[Depends(require_ai_consent)])
async def retry_scan(scan_id: UUID, owner: CurrentOwner, context: Context, session: Session, now: Now) -> ScanRead:
    """Scan the stored image again. A scan that has not failed is returned unchanged."""
    return await service.retry_scan(context, session, owner, scan_id, now)


@router.post("/scans/{scan_id}/items", status_code=201)
async def save_scan_items(scan_id: UUID, values: ScanItemsCreate, owner: CurrentOwner, session: Session) -> MenuRead:
    """Add the reviewed items to the menu as drafts. A saved draft is updated, and a published item is skipped."""
    return await service.save_scan_items(session, owner, scan_id, values.items)
