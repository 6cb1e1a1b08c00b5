"""Signing in, staying signed in and signing out."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.auth.codes import verify_code
from pjata.auth.models import CodePurpose, RefreshToken
from pjata.auth.schemas import SignOutRequest, TokensCreate, TokensRead
from pjata.auth.tokens import TokenAudience, TokenClaims, create_access_token, decode_token, encode_token
from pjata.core.errors import UnauthenticatedError
from pjata.core.settings import Settings
from pjata.users.models import User
from pjata.users.push_tokens import detach_push_tokens
from pjata.users.service import get_or_create_user

REFRESH_TOKEN_LIFETIME = timedelta(days=90)


def build_tokens(settings: Settings, auth_id: str, refresh_token: RefreshToken, now: datetime) -> TokensRead:
    claims = TokenClaims(sub=auth_id, aud=TokenAudience.REFRESH, exp=refresh_token.expires_at, jti=refresh_token.id)
    return TokensRead(
        access_token=create_access_token(settings, auth_id, now), refresh_token=encode_token(settings, claims)
    )


async def create_tokens(session: AsyncSession, settings: Settings, body: TokensCreate, now: datetime) -> TokensRead:
    language = await verify_code(session, body.email, body.code, CodePurpose.SIGN_IN, now)
    user = await get_or_create_user(session, body.email, language, now)
    refresh_token = RefreshToken(id=uuid4(), user_id=user.id, expires_at=now + REFRESH_TOKEN_LIFETIME)
    session.add(refresh_token)
    return build_tokens(settings, user.auth_id, refresh_token, now)


async def refresh_tokens(session: AsyncSession, settings: Settings, encoded_token: str, now: datetime) -> TokensRead:
    """Extend the sign-in. The `jti` is kept, so a retry after a lost response succeeds and sign-out revokes both."""
    claims = decode_token(settings, encoded_token, TokenAudience.REFRESH, now)
    refresh_token = await session.scalar(
        update(RefreshToken)
        .where(RefreshToken.id == claims.jti)
        .values(expires_at=now + REFRESH_TOKEN_LIFETIME)
        .returning(RefreshToken)
    )
    if refresh_token is None:
        raise UnauthenticatedError("Revoked refresh token")
    return build_tokens(settings, claims.sub, refresh_token, now)


async def revoke_tokens(session: AsyncSession, settings: Settings, body: SignOutRequest, now: datetime) -> None:
    claims = decode_token(settings, body.refresh_token, TokenAudience.REFRESH, now)
    user_filter: ColumnElement[bool] = User.id.in_(select(RefreshToken.user_id).where(RefreshToken.id == claims.jti))
    if body.push_token:
        user_filter &= User.push_token == body.push_token
    await detach_push_tokens(session, user_filter)
    await session.execute(delete(RefreshToken).where(RefreshToken.id == claims.jti))


async def delete_expired_refresh_tokens(session: AsyncSession, now: datetime) -> None:
    signed_out_user_ids = (
        select(RefreshToken.user_id).group_by(RefreshToken.user_id).having(func.max(RefreshToken.expires_at) <= now)
    )
    await detach_push_tokens(session, User.id.in_(signed_out_user_ids))
    await session.execute(delete(RefreshToken).where(RefreshToken.expires_at <= now))
