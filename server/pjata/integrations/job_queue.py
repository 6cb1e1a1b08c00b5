"""Sends tasks to the worker."""

from concurrent.futures import Future, ThreadPoolExecutor
from typing import Protocol

import structlog
from celery import Celery

from pjata.core.settings import Settings

BROKER_TIMEOUT_SECONDS = 3

logger = structlog.get_logger()


class JobQueue(Protocol):
    def enqueue_task(self, task_name: str, *arguments: str, queue: str) -> None:
        """Return at once and never raise. A task can be lost, so its pending work must also be a database row."""


class CeleryJobQueue:
    def __init__(self, broker_url: str, timeout_seconds: float = BROKER_TIMEOUT_SECONDS) -> None:
        self.celery_app = Celery(broker=broker_url, set_as_current=False)
        self.celery_app.conf.broker_connection_timeout = timeout_seconds
        # Other transports reject these options.
        if broker_url.startswith("redis"):
            self.celery_app.conf.broker_transport_options = {
                "socket_connect_timeout": timeout_seconds,
                "socket_timeout": timeout_seconds,
            }
        # Celery's client blocks. In its own thread, a hanging broker cannot exhaust the pool that requests use.
        self.executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="job-queue")

    def enqueue_task(self, task_name: str, *arguments: str, queue: str) -> None:
        self.executor.submit(self.send_task, task_name, arguments, queue).add_done_callback(log_send_failure)

    def send_task(self, task_name: str, arguments: tuple[str, ...], queue: str) -> None:
        with self.celery_app.connection_for_write() as connection:
            connection.ensure_connection(max_retries=0)
            self.celery_app.send_task(task_name, arguments, queue=queue, connection=connection, retry=False)


def log_send_failure(future: Future[None]) -> None:
    if error := future.exception():
        logger.warning("task_enqueue_failed", error=repr(error))


def build_job_queue(settings: Settings) -> JobQueue:
    return CeleryJobQueue(settings.broker_url)
