"""Image files under `MEDIA_DIRECTORY`. Private ones have their own directory, which no route reads."""

from collections.abc import Iterable
from pathlib import Path

from pjata.core.settings import Settings
from pjata.media.models import MediaFile
from pjata.media.schemas import MediaSize


def get_image_path(settings: Settings, key: str, size: MediaSize = MediaSize.FULL, *, is_private: bool) -> Path:
    return settings.media_directory / ("private" if is_private else "public") / key[:2] / f"{key}-{size}.jpg"


def write_image_files(settings: Settings, media_file: MediaFile, content_by_size: dict[MediaSize, bytes]) -> None:
    for size, content in content_by_size.items():
        path = get_image_path(settings, media_file.key, size, is_private=media_file.is_private)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)


def delete_image_files(settings: Settings, media_files: Iterable[MediaFile]) -> None:
    for media_file in media_files:
        for size in MediaSize:
            get_image_path(settings, media_file.key, size, is_private=media_file.is_private).unlink(missing_ok=True)
