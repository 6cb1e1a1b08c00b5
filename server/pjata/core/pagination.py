"""Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import BaseModel, Field

from pjata.core.errors import FieldError, FieldErrorCode, InvalidFieldsError
from pjata.core.schemas import ApiModel, Instant

ItemT = TypeVar("ItemT")
CursorT = TypeVar("CursorT", bound=BaseModel)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageParams(ApiModel):
    limit: int = Field(default=20, ge=1, le=100)
    cursor: str | None = Field(default=None, max_length=300)


PageQuery = Annotated[PageParams, Query()]


class TimeCursor(BaseModel):
    time: Instant
    id: UUID


def decode_cursor(cursor: str, cursor_type: type[CursorT]) -> CursorT:
    try:
        return cursor_type.model_validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldsError([FieldError(field="cursor", code=FieldErrorCode.INVALID)]) from error


def split_page(
    rows: Sequence[ItemT], limit: int, build_cursor: Callable[[ItemT], BaseModel]
) -> tuple[Sequence[ItemT], str | None]:
    """Split `rows`, which were selected with `limit + 1`, into one page and the next page's cursor."""
    if len(rows) <= limit:
        return rows, None
    cursor_json = build_cursor(rows[limit - 1]).model_dump_json()
    return rows[:limit], urlsafe_b64encode(cursor_json.encode()).decode()
