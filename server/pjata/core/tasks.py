"""How a package declares background work. `pjata.celery_app` registers each definition with Celery."""

from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from typing import Concatenate

from pjata.core.context import AppContext
from pjata.core.rate_limits import delete_expired_counters

DEFAULT_QUEUE = "default"


@dataclass(frozen=True)
class TaskDefinition:
    """`function` must be idempotent: a task can be delivered twice. Beat runs it every `interval_seconds`."""

    name: str
    function: Callable[Concatenate[AppContext, ...], Coroutine[None, None, None]]
    interval_seconds: float | None = None
    queue: str = DEFAULT_QUEUE
    time_limit_seconds: int = 300


async def purge_rate_limits(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        await delete_expired_counters(session, context.integrations.clock.get_time())


TASKS = [TaskDefinition("core.purge_rate_limits", purge_rate_limits, interval_seconds=600)]
