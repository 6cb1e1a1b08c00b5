from pjata.auth.codes import delete_expired_codes
from pjata.auth.service import delete_expired_refresh_tokens
from pjata.core.context import AppContext
from pjata.core.tasks import TaskDefinition


async def purge_expired_credentials(context: AppContext) -> None:
    now = context.integrations.clock.get_time()
    async with context.session_factory.begin() as session:
        await delete_expired_refresh_tokens(session, now)
        await delete_expired_codes(session, now)


TASKS = [TaskDefinition("auth.purge_expired_credentials", purge_expired_credentials, interval_seconds=600)]
