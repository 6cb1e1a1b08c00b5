"""Both tasks poll for pending rows, so publishing an offer depends on neither the broker nor the followers."""

from time import monotonic

import structlog

from pjata.core.context import AppContext
from pjata.core.tasks import TaskDefinition
from pjata.integrations.push_gateway import PushGatewayError
from pjata.notifications.delivery import send_push_batch
from pjata.notifications.fan_out import fan_out_next_offer

PUSH_INTERVAL_SECONDS = 5

logger = structlog.get_logger()


async def notify_followers(context: AppContext) -> None:
    async with context.session_factory() as session:
        while await fan_out_next_offer(session, context.integrations.clock.get_time()):
            await session.commit()


async def send_due_pushes(context: AppContext) -> None:
    # A run stops when the next one starts, so that a backlog does not occupy every worker process.
    deadline = monotonic() + PUSH_INTERVAL_SECONDS
    gateway, clock = context.integrations.push_gateway, context.integrations.clock
    # The worker's engine has no pool, so an unbound session would reconnect twice per batch.
    async with context.engine.connect() as connection, context.session_factory(bind=connection) as session:
        try:
            while await send_push_batch(session, gateway, clock.get_time()):
                if monotonic() >= deadline:
                    break
        except PushGatewayError as error:
            logger.warning("push_gateway_failed", error=str(error))


TASKS = [
    TaskDefinition("notifications.notify_followers", notify_followers, interval_seconds=2),
    TaskDefinition("notifications.send_due_pushes", send_due_pushes, interval_seconds=PUSH_INTERVAL_SECONDS),
]
