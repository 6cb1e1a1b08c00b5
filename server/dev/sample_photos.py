from datetime import datetime
from hashlib import sha256
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.settings import DevSettings
from pjata.media.images import PUBLIC_RENDITIONS, encode_renditions
from pjata.media.models import MediaFile
from pjata.media.storage import get_image_path, write_image_files


async def store_sample_photo(
    session: AsyncSession, settings: DevSettings, owner_id: UUID, name: str | None, now: datetime
) -> str | None:
    """Store `name`.jpg from SAMPLE_PHOTO_DIRECTORY and return its key, or None when there is no such file."""
    if settings.sample_photo_directory is None or name is None:
        return None
    path = settings.sample_photo_directory / f"{name}.jpg"
    if not path.is_file():
        return None
    # A key from the content lets a second run skip the encoding.
    key = sha256(path.read_bytes()).hexdigest()[:32]
    media_file = await session.get(MediaFile, key) or MediaFile(key=key, owner_id=owner_id, created_at=now)
    session.add(media_file)
    await session.flush()
    if not get_image_path(settings, key, is_private=False).exists():
        with path.open("rb") as file:
            write_image_files(settings, media_file, encode_renditions(file, PUBLIC_RENDITIONS))
    return key
