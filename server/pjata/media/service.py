import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from io import SEEK_END
from pathlib import Path
from typing import BinaryIO

from sqlalchemy import ColumnElement, and_, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.body_limits import MAX_UPLOAD_FILE_BYTES
from pjata.core.errors import (
    ErrorCode,
    FieldError,
    FieldErrorCode,
    InvalidFieldsError,
    NotFoundError,
    PayloadTooLargeError,
)
from pjata.core.rate_limits import RateLimit, consume_rate_limit
from pjata.core.settings import Settings
from pjata.media.images import PRIVATE_RENDITIONS, PUBLIC_RENDITIONS, encode_renditions
from pjata.media.models import MediaFile
from pjata.media.schemas import MediaSize
from pjata.media.storage import delete_image_files, get_image_path, write_image_files
from pjata.metadata import load_metadata
from pjata.users.models import User

UPLOAD_RATE_LIMIT = RateLimit("uploads", requests_per_hour=300)
UNATTACHED_RETENTION = timedelta(hours=24)
PURGE_BATCH_SIZE = 5000

# One thread, so that a process holds the pixels of one image at a time.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


async def store_upload(
    session: AsyncSession, settings: Settings, owner: User, file: BinaryIO, now: datetime, *, is_private: bool = False
) -> str:
    """Store the image in `file` and return its key. Commits `session`, so that decoding holds no connection."""
    byte_count = file.seek(0, SEEK_END)
    if byte_count > MAX_UPLOAD_FILE_BYTES:
        message = f"The file has {byte_count} bytes; expected at most {MAX_UPLOAD_FILE_BYTES}"
        raise PayloadTooLargeError(message, ErrorCode.IMAGE_TOO_LARGE)
    await consume_rate_limit(session, UPLOAD_RATE_LIMIT, owner.id, now)
    await session.commit()

    renditions = PRIVATE_RENDITIONS if is_private else PUBLIC_RENDITIONS
    content_by_size = await asyncio.wrap_future(IMAGE_EXECUTOR.submit(encode_renditions, file, renditions))

    media_file = MediaFile(key=secrets.token_hex(16), owner_id=owner.id, is_private=is_private, created_at=now)
    session.add(media_file)
    # The row comes first, because the purge task cannot find a file that has none.
    await session.commit()
    await asyncio.to_thread(write_image_files, settings, media_file, content_by_size)
    return media_file.key


def find_public_image(settings: Settings, key: str, size: MediaSize) -> Path:
    path = get_image_path(settings, key, size, is_private=False)
    if not path.is_file():
        raise NotFoundError(f"No image has key={key}")
    return path


async def require_own_upload(session: AsyncSession, owner: User, key: str | None, field: str) -> None:
    """Raise an error on `field` unless `key` is None or a public upload of `owner`. Its lock blocks the purge."""
    if key is None:
        return
    statement = select(MediaFile.key).where(MediaFile.key == key, MediaFile.owner_id == owner.id, ~MediaFile.is_private)
    if await session.scalar(statement.with_for_update(read=True, key_share=True)) is None:
        raise InvalidFieldsError([FieldError(field=field, code=FieldErrorCode.NOT_FOUND)])


async def delete_user_media(session: AsyncSession, settings: Settings, user: User) -> None:
    await delete_media(session, settings, MediaFile.owner_id == user.id)


async def delete_unattached_media(session: AsyncSession, settings: Settings, now: datetime) -> None:
    is_unattached = build_unattached_condition()
    locked_keys = await session.scalars(
        select(MediaFile.key)
        .where(MediaFile.created_at <= now - UNATTACHED_RETENTION, is_unattached)
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    # A second statement, whose snapshot includes an attachment that was committed just before the lock.
    await delete_media(session, settings, and_(MediaFile.key.in_(locked_keys.all()), is_unattached))


def build_unattached_condition() -> ColumnElement[bool]:
    """Match the media files that no foreign key of any table references."""
    foreign_keys = [key for table in load_metadata().tables.values() for key in table.foreign_keys]
    columns = [key.parent for key in foreign_keys if key.column.table is MediaFile.__table__]
    return and_(*(~exists().where(column == MediaFile.key) for column in columns))


async def delete_media(session: AsyncSession, settings: Settings, condition: ColumnElement[bool]) -> None:
    """Delete the files before the commit, so that a failure leaves their rows for the next attempt."""
    media_files = await session.scalars(delete(MediaFile).where(condition).returning(MediaFile))
    await asyncio.to_thread(delete_image_files, settings, media_files.all())
