"""Steps that the creates and updates of every entity share."""

from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.database import Entity
from pjata.core.errors import ConflictError, ErrorCode
from pjata.core.locks import acquire_lock
from pjata.core.schemas import ApiModel


async def reserve_id(session: AsyncSession, model: type[Entity], requested_id: UUID | None) -> UUID:
    """Return the id for a new row of `model`, or raise `ConflictError` if `requested_id` exists."""
    if requested_id is None:
        return uuid4()
    # A concurrent request with the same id waits here, and then sees the committed row.
    await acquire_lock(session, f"id:{requested_id}")
    if await session.scalar(select(exists().where(model.id == requested_id))):
        raise ConflictError(f"id={requested_id} already exists", ErrorCode.ALREADY_EXISTS)
    return requested_id


def apply_changes(entity: Entity, changes: ApiModel, include: set[str] | None = None) -> None:
    for name, value in changes.model_dump(include=include, exclude_unset=True).items():
        setattr(entity, name, value)
