from pjata.core.context import AppContext
from pjata.core.tasks import TaskDefinition
from pjata.media.service import delete_unattached_media


async def purge_unattached_media(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        await delete_unattached_media(session, context.settings, context.integrations.clock.get_time())


TASKS = [TaskDefinition("media.purge_unattached_media", purge_unattached_media, interval_seconds=3600)]
