from pjata.core.context import AppContext
from pjata.core.tasks import TaskDefinition
from pjata.users.deletion import purge_next_account


async def purge_deleted_accounts(context: AppContext) -> None:
    async with context.session_factory() as session:
        while await purge_next_account(session, context.settings):
            await session.commit()


TASKS = [TaskDefinition("users.purge_deleted_accounts", purge_deleted_accounts, interval_seconds=300)]
