"""Builds the Celery application from each package's task definitions."""

import asyncio

import structlog
from celery import Celery

from pjata.auth import tasks as auth_tasks
from pjata.core import tasks as core_tasks
from pjata.core.context import AppContext
from pjata.core.database import create_unpooled_engine
from pjata.core.settings import Settings
from pjata.core.tasks import DEFAULT_QUEUE, TaskDefinition
from pjata.integrations.registry import Integrations
from pjata.media import tasks as media_tasks
from pjata.metadata import load_metadata
from pjata.notifications import tasks as notification_tasks
from pjata.offers import tasks as offer_tasks
from pjata.scans import tasks as scan_tasks
from pjata.users import tasks as user_tasks

TASK_DEFINITIONS = [
    *auth_tasks.TASKS,
    *core_tasks.TASKS,
    *media_tasks.TASKS,
    *notification_tasks.TASKS,
    *offer_tasks.TASKS,
    *scan_tasks.TASKS,
    *user_tasks.TASKS,
]


def create_celery_app(settings: Settings, integrations: Integrations) -> Celery:
    load_metadata()
    celery_app = Celery("pjata", broker=settings.broker_url)
    celery_app.conf.update(
        task_default_queue=DEFAULT_QUEUE,
        task_routes={definition.name: {"queue": definition.queue} for definition in TASK_DEFINITIONS},
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
    )
    for definition in TASK_DEFINITIONS:
        register_task(celery_app, definition, settings, integrations)
    return celery_app


def register_task(
    celery_app: Celery, definition: TaskDefinition, settings: Settings, integrations: Integrations
) -> None:
    @celery_app.task(name=definition.name, time_limit=definition.time_limit_seconds, shared=False)
    def run_async_task(*arguments: str) -> None:
        # Never unbound, so that Celery's log line for a failure names the task.
        structlog.contextvars.bind_contextvars(task=definition.name)
        context = AppContext(settings, integrations, create_unpooled_engine(settings.database_url))
        asyncio.run(definition.function(context, *arguments))

    if definition.interval_seconds is not None:
        celery_app.conf.beat_schedule[definition.name] = {
            "task": definition.name,
            "schedule": definition.interval_seconds,
            # The next run covers the same rows, so runs must not accumulate while the worker is down.
            "options": {"expires": definition.interval_seconds * 3},
        }
