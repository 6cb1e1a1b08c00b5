"""Runs scan jobs. The row is the source of truth, so a broker message can be lost or delivered twice."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, and_, delete, or_, update

from pjata.core.context import AppContext
from pjata.integrations.scan_results import ScanError, ScanErrorCode
from pjata.media.storage import get_image_path
from pjata.scans.items import build_scan_items
from pjata.scans.models import ScanJob, ScanState
from pjata.scans.schemas import ScanItem

SCAN_TASK_NAME = "scans.process_scan"
SCAN_QUEUE = "scans"
SCAN_TIME_LIMIT_SECONDS = 120
MAX_ATTEMPT_COUNT = 3
# Longer than the time limit, so that an expired lease means that its attempt has ended.
LEASE_DURATION = timedelta(seconds=SCAN_TIME_LIMIT_SECONDS + 10)
REQUEUE_DELAY = timedelta(seconds=30)
RETENTION = timedelta(hours=24)

logger = structlog.get_logger()


def enqueue_scan(context: AppContext, scan_id: UUID) -> None:
    """Call after the job's row is committed."""
    context.integrations.job_queue.enqueue_task(SCAN_TASK_NAME, str(scan_id), queue=SCAN_QUEUE)


async def process_scan(context: AppContext, scan_id: str) -> None:
    job = await claim_job(context, UUID(scan_id))
    if job is None:
        return
    image_path = get_image_path(context.settings, job.image_key, is_private=True)
    try:
        items = build_scan_items(await context.integrations.menu_scanner.scan_menu(image_path))
    except ScanError as error:
        logger.warning("scan_failed", scan_id=scan_id, error=str(error))
        await finish_job(context, job, [], error.code)
    else:
        await finish_job(context, job, items, None if items else ScanErrorCode.NO_MENU_FOUND)


async def claim_job(context: AppContext, scan_id: UUID) -> ScanJob | None:
    now = context.integrations.clock.get_time()
    async with context.session_factory.begin() as session:
        result = await session.scalars(
            update(ScanJob)
            .where(ScanJob.id == scan_id, build_waiting_condition(now), ScanJob.attempt_count < MAX_ATTEMPT_COUNT)
            .values(attempt_count=ScanJob.attempt_count + 1, lease_expires_at=now + LEASE_DURATION)
            .returning(ScanJob)
        )
        return result.one_or_none()


async def finish_job(context: AppContext, job: ScanJob, items: list[ScanItem], error: ScanErrorCode | None) -> None:
    """Store the result, unless a later attempt has replaced the lease of `job`."""
    async with context.session_factory.begin() as session:
        await session.execute(
            update(ScanJob)
            .where(ScanJob.id == job.id, ScanJob.lease_expires_at == job.lease_expires_at)
            .values(
                state=ScanState.FAILED if error else ScanState.READY,
                items=[item.model_dump(mode="json") for item in items],
                error=error,
                lease_expires_at=None,
            )
        )


async def requeue_dropped_scans(context: AppContext) -> None:
    now = context.integrations.clock.get_time()
    async with context.session_factory.begin() as session:
        await session.execute(
            update(ScanJob)
            .where(build_waiting_condition(now), ScanJob.attempt_count >= MAX_ATTEMPT_COUNT)
            .values(state=ScanState.FAILED, error=ScanErrorCode.SCANNER_FAILED, lease_expires_at=None)
        )
        scan_ids = await session.scalars(
            update(ScanJob)
            .where(build_waiting_condition(now), ScanJob.enqueued_at <= now - REQUEUE_DELAY)
            .values(enqueued_at=now)
            .returning(ScanJob.id)
        )
    for scan_id in scan_ids:
        enqueue_scan(context, scan_id)


def build_waiting_condition(now: datetime) -> ColumnElement[bool]:
    """Match the unfinished jobs that no worker holds."""
    has_no_lease = or_(ScanJob.lease_expires_at.is_(None), ScanJob.lease_expires_at <= now)
    return and_(ScanJob.state == ScanState.PROCESSING, has_no_lease)


async def purge_old_scans(context: AppContext) -> None:
    """The media purge then deletes the images, which no row references any longer."""
    cutoff = context.integrations.clock.get_time() - RETENTION
    async with context.session_factory.begin() as session:
        await session.execute(delete(ScanJob).where(ScanJob.created_at <= cutoff))
