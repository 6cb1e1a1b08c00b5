"""Route dependencies that identify and authorize the caller."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select

from pjata.auth.tokens import TokenAudience, decode_token
from pjata.core.dependencies import Context, Now, Session
from pjata.core.errors import ErrorCode, ForbiddenError, UnauthenticatedError
from pjata.users.models import User, UserRole

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def get_client_ip(request: Request) -> str:
    # A Unix socket has no client address.
    return request.client.host if request.client else ""


ClientIp = Annotated[str, Depends(get_client_ip)]


async def get_current_user(bearer: BearerCredentials, context: Context, session: Session, now: Now) -> User:
    claims = decode_token(context.settings, bearer.credentials, TokenAudience.ACCESS, now)
    user = await session.scalar(select(User).where(User.auth_id == claims.sub, User.deletion_requested_at.is_(None)))
    if user is None:
        raise UnauthenticatedError("The access token's account does not exist")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_owner(user: CurrentUser) -> User:
    if user.role != UserRole.OWNER:
        raise ForbiddenError(f"The user has role={user.role}; expected owner")
    return user


CurrentOwner = Annotated[User, Depends(get_current_owner)]


async def require_ai_consent(user: CurrentUser) -> None:
    """Guard a route that sends the user's text or photo to a model."""
    if user.ai_consented_at is None:
        raise ForbiddenError("Set hasAiConsent=true with PATCH /me first", ErrorCode.CONSENT_REQUIRED)
