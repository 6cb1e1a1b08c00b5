"""Back office sign-in. A session token is random and stored as a hash, so it has nothing in common with app tokens."""

import secrets
from datetime import datetime, timedelta
from hashlib import sha256

import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.admin.models import AdminSession
from pjata.auth.codes import EMAIL_AND_IP_LIMIT, build_code_error, send_code, verify_code
from pjata.auth.models import CodePurpose
from pjata.core.context import AppContext
from pjata.core.errors import ApiError, FieldErrorCode, InvalidFieldsError
from pjata.core.rate_limits import RateLimit
from pjata.core.settings import Settings
from pjata.core.text import Language
from pjata.pages.forms import CodeForm

SESSION_LIFETIME = timedelta(hours=12)
# Applies to every address, so that a 429 does not reveal an administrator's.
CODE_REQUEST_LIMIT = RateLimit("admin_codes_per_email_and_ip", EMAIL_AND_IP_LIMIT.requests_per_hour)

logger = structlog.get_logger()


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


async def send_code_if_admin(context: AppContext, email: str, language: Language, client_ip: str) -> None:
    """Run after the response, whose content and duration must not reveal whether `email` is in ADMIN_EMAILS."""
    if email not in context.settings.admin_emails:
        return
    try:
        async with context.session_factory() as session:
            await send_code(context, session, email, language, CodePurpose.ADMIN_SIGN_IN, client_ip)
    except ApiError as error:
        logger.error("admin_code_not_sent", error_code=error.code)


async def create_session(session: AsyncSession, form: CodeForm, now: datetime) -> str:
    """Verify the code and return a new session token."""
    try:
        await verify_code(session, form.email, form.code, CodePurpose.ADMIN_SIGN_IN, now)
    except InvalidFieldsError as error:
        # "Incorrect" instead of "expired" would reveal that the address was sent a code.
        raise build_code_error(FieldErrorCode.INVALID) from error
    await session.execute(delete(AdminSession).where(AdminSession.expires_at <= now))
    token = secrets.token_urlsafe()
    session.add(AdminSession(token_hash=hash_token(token), email=form.email, expires_at=now + SESSION_LIFETIME))
    return token


async def find_admin_email(session: AsyncSession, settings: Settings, token: str, now: datetime) -> str | None:
    return await session.scalar(
        select(AdminSession.email).where(
            AdminSession.token_hash == hash_token(token),
            AdminSession.expires_at > now,
            AdminSession.email.in_(settings.admin_emails),
        )
    )


async def delete_session(session: AsyncSession, token: str) -> None:
    await session.execute(delete(AdminSession).where(AdminSession.token_hash == hash_token(token)))
