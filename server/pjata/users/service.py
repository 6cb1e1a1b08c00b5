from datetime import datetime

from pydantic import MISSING
from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.entities import apply_changes
from pjata.core.errors import ConflictError, FieldError, FieldErrorCode, InvalidFieldsError, UnauthenticatedError
from pjata.core.text import Language
from pjata.restaurants.models import Restaurant
from pjata.users.models import PushPlatform, User, UserRole
from pjata.users.push_tokens import attach_push_token, detach_push_tokens
from pjata.users.schemas import UserUpdate

COPIED_FIELDS = {"role", "language", "theme", "notify_radius_km", "last_lat", "last_lng"}


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email, User.deletion_requested_at.is_(None)))


async def lock_user(session: AsyncSession, user: User) -> None:
    """Serialize with the user's other writes, and with an account deletion, after which nothing may be stored."""
    statement = select(User.id).where(User.id == user.id, User.deletion_requested_at.is_(None))
    if await session.scalar(statement.with_for_update(key_share=True)) is None:
        raise UnauthenticatedError(f"user_id={user.id} has requested account deletion")


async def get_or_create_user(session: AsyncSession, email: str, language: Language, now: datetime) -> User:
    users = await session.scalars(
        insert(User)
        .values(email=email, language=language, created_at=now)
        # DO NOTHING would not return the existing row.
        .on_conflict_do_update(
            index_elements=[User.email], index_where=User.deletion_requested_at.is_(None), set_={"email": email}
        )
        .returning(User)
    )
    return users.one()


def list_missing_fields(changes: UserUpdate) -> list[str]:
    """List the fields that another field of `changes` requires."""
    missing_fields = []
    position = changes.model_dump(include={"last_lat", "last_lng"}, by_alias=True)
    if position and position != {"lastLat": None, "lastLng": None}:
        missing_fields += [field for field in ("lastLat", "lastLng") if position.get(field) is None]
    if isinstance(changes.push_token, str) and not isinstance(changes.push_platform, PushPlatform):
        missing_fields.append("pushPlatform")
    if isinstance(changes.push_platform, PushPlatform) and changes.push_token is MISSING:
        missing_fields.append("pushToken")
    return missing_fields


def record_consents(user: User, changes: UserUpdate, now: datetime) -> None:
    """Keep the time of the first acceptance. Becoming an owner accepts the terms."""
    if changes.has_accepted_terms is False:
        if user.role == UserRole.OWNER:
            raise ConflictError("hasAcceptedTerms cannot be false while role=owner")
        user.terms_accepted_at = None
    elif changes.has_accepted_terms is True or changes.role == UserRole.OWNER:
        user.terms_accepted_at = user.terms_accepted_at or now

    if changes.has_ai_consent is False:
        user.ai_consented_at = None
    elif changes.has_ai_consent is True:
        user.ai_consented_at = user.ai_consented_at or now


async def update_user(session: AsyncSession, user: User, changes: UserUpdate, now: datetime) -> User:
    if missing_fields := list_missing_fields(changes):
        raise InvalidFieldsError([FieldError(field=field, code=FieldErrorCode.REQUIRED) for field in missing_fields])
    if changes.role == UserRole.DINER and await session.scalar(select(exists().where(Restaurant.owner_id == user.id))):
        raise ConflictError(f"user_id={user.id} owns a restaurant, so role must stay owner")

    if isinstance(changes.push_token, str) and isinstance(changes.push_platform, PushPlatform):
        await attach_push_token(session, user, changes.push_token, changes.push_platform)
    elif changes.push_token is None:
        await detach_push_tokens(session, User.id == user.id)
    # After the push token's lock, whose holder may be waiting for this user's row.
    await lock_user(session, user)
    apply_changes(user, changes, include=COPIED_FIELDS)
    record_consents(user, changes, now)
    return user
