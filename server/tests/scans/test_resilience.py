import asyncio
import signal
import subprocess
import sys

import pytest

from dev.settings import SERVER_DIRECTORY
from pjata.integrations.job_queue import CeleryJobQueue
from pjata.scans.jobs import LEASE_DURATION, REQUEUE_DELAY, process_scan, requeue_dropped_scans


class BlockingMenuScanner:
    def __init__(self):
        self.started = asyncio.Event()
        self.released = asyncio.Event()

    async def scan_menu(self, image_path):
        self.started.set()
        await self.released.wait()
        return []


@pytest.fixture
def run_requeued_jobs(context, clock, job_queue):
    """Advance the clock by `delay`, run the periodic task on a working broker, and process what it enqueues."""

    async def run(delay):
        clock.advance_time(seconds=delay.total_seconds())
        context.integrations.job_queue = job_queue
        job_queue.scan_ids.clear()
        await requeue_dropped_scans(context)
        for scan_id in job_queue.scan_ids:
            await process_scan(context, scan_id)

    return run


@pytest.fixture
async def finish_blocked_attempt(context, scan_id, scanner):
    """Start an attempt that stays in the scanner until the returned function is called."""
    blocking_scanner = context.integrations.menu_scanner = BlockingMenuScanner()
    attempt = asyncio.create_task(process_scan(context, scan_id))
    await blocking_scanner.started.wait()
    context.integrations.menu_scanner = scanner

    async def finish():
        blocking_scanner.released.set()
        await attempt

    yield finish
    await finish()


@pytest.mark.usefixtures("unavailable_broker")
async def test_scan_uploaded_during_broker_outage_completes_later(upload_scan, run_requeued_jobs, get_scan):
    response = await asyncio.wait_for(upload_scan(), timeout=60)

    await run_requeued_jobs(REQUEUE_DELAY)

    assert (await get_scan(response.json()["id"]))["state"] == "ready"


# Celery's SQLAlchemy transport uses this deprecated strategy.
@pytest.mark.filterwarnings("ignore:The ``noload`` loader strategy")
async def test_scan_completes_after_worker_is_killed(
    integrations, upload_scan, run_requeued_jobs, get_scan, database_url, tmp_path
):
    broker_url = f"sqla+sqlite:///{tmp_path}/broker.db"
    integrations.job_queue = CeleryJobQueue(broker_url)
    scan_id = (await upload_scan()).json()["id"]
    command = [sys.executable, "-m", "tests.scans.crashing_worker", database_url, broker_url]
    worker = await asyncio.to_thread(subprocess.run, command, cwd=SERVER_DIRECTORY, timeout=120)

    await run_requeued_jobs(LEASE_DURATION)

    assert worker.returncode == -signal.SIGKILL
    assert len((await get_scan(scan_id))["items"]) == 2


async def test_scan_fails_after_three_crashed_attempts(scan_id, scanner, run_requeued_jobs, get_scan):
    scanner.error = MemoryError()
    for _ in range(3):
        with pytest.raises(MemoryError):
            await run_requeued_jobs(LEASE_DURATION)

    await run_requeued_jobs(LEASE_DURATION)

    assert (await get_scan(scan_id))["error"] == "scanner_failed"
    assert scanner.call_count == 3


@pytest.mark.usefixtures("finish_blocked_attempt")
async def test_running_scan_is_not_requeued(run_requeued_jobs, job_queue):
    await run_requeued_jobs(REQUEUE_DELAY)

    assert job_queue.scan_ids == []


@pytest.mark.usefixtures("finish_blocked_attempt")
async def test_second_delivery_of_running_scan_is_ignored(context, scan_id, scanner):
    await process_scan(context, scan_id)

    assert scanner.call_count == 0


async def test_second_delivery_of_finished_scan_keeps_item_ids(scan_id, run_scan):
    scan = await run_scan(scan_id)

    assert await run_scan(scan_id) == scan


async def test_expired_attempt_does_not_overwrite_later_result(
    scan_id, finish_blocked_attempt, run_requeued_jobs, get_scan
):
    await run_requeued_jobs(LEASE_DURATION)

    await finish_blocked_attempt()

    assert (await get_scan(scan_id))["state"] == "ready"
