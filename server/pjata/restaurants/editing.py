"""Steps that the restaurant, menu and offer editors share."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.database import Entity
from pjata.core.errors import ConflictError, ErrorCode, FieldError, FieldErrorCode, InvalidFieldsError
from pjata.core.schemas import ApiModel
from pjata.core.text import LocalizedText, list_missing_languages


async def reserve_id(session: AsyncSession, model: type[Entity], requested_id: UUID | None) -> UUID:
    """Return the id for a new row of `model`, or raise `ConflictError` if `requested_id` exists."""
    if requested_id is None:
        return uuid4()
    # A concurrent request with the same id waits here, and then sees the committed row.
    await session.execute(select(func.pg_advisory_xact_lock(func.uuid_hash_extended(requested_id, 0))))
    if await session.scalar(select(exists().where(model.id == requested_id))):
        raise ConflictError(f"id={requested_id} already exists", ErrorCode.ALREADY_EXISTS)
    return requested_id


def apply_changes(entity: Entity, changes: ApiModel) -> None:
    for name, value in changes.model_dump(exclude_unset=True).items():
        setattr(entity, name, value)


def raise_field_errors(field_errors: Sequence[FieldError]) -> None:
    if field_errors:
        raise InvalidFieldsError(field_errors)


def check_both_languages(field: str, text: LocalizedText) -> list[FieldError]:
    return [
        FieldError(field=f"{field}.{language}", code=FieldErrorCode.REQUIRED)
        for language in list_missing_languages(text)
    ]


def check_any_language(field: str, text: LocalizedText) -> list[FieldError]:
    return [] if any(text.values()) else check_both_languages(field, text)


def check_both_languages_or_neither(field: str, text: LocalizedText) -> list[FieldError]:
    return check_both_languages(field, text) if any(text.values()) else []
