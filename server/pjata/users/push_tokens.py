"""A push token identifies one phone, and belongs to the account that registered it last."""

from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.core.locks import acquire_lock
from pjata.users.models import PushPlatform, User


async def detach_push_tokens(session: AsyncSession, user_filter: ColumnElement[bool]) -> None:
    await session.execute(update(User).where(user_filter).values(push_token=None, push_platform=None))


async def attach_push_token(session: AsyncSession, user: User, token: str, platform: PushPlatform) -> None:
    # Without the lock, two accounts that register one token concurrently violate its unique index.
    await acquire_lock(session, f"push_token:{token}")
    await detach_push_tokens(session, (User.push_token == token) & (User.id != user.id))
    await session.execute(update(User).where(User.id == user.id).values(push_token=token, push_platform=platform))
