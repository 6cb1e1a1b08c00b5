from enum import StrEnum, auto
from typing import Annotated

from pydantic import StringConstraints

from pjata.core.schemas import ApiModel

# A key is part of a file name, so the pattern admits no path separator.
MediaKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")]


class MediaSize(StrEnum):
    THUMBNAIL = auto()
    FULL = auto()


class MediaRead(ApiModel):
    """`url` is the path of the full size, relative to the API's base URL."""

    key: str
    url: str
