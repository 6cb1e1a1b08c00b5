"""One-time codes, which prove control of an email address. Nothing here depends on whether it has an account."""

import secrets
from datetime import datetime, timedelta

import structlog
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.auth.emails import build_code_email
from pjata.auth.hashing import hash_code, is_matching_code
from pjata.auth.models import CodePurpose, OneTimeCode
from pjata.auth.schemas import CODE_LENGTH
from pjata.core.context import AppContext
from pjata.core.errors import ErrorCode, FieldError, FieldErrorCode, InvalidFieldsError, UnavailableError
from pjata.core.rate_limits import RateLimit, consume_rate_limit, refund_rate_limit
from pjata.core.text import Language
from pjata.integrations.mailer import MailerError, OutgoingEmail, UnknownRecipientError

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
EMAIL_AND_IP_LIMIT = RateLimit("codes_per_email_and_ip", 5)
EMAIL_LIMIT = RateLimit("codes_per_email", 15)
IP_LIMIT = RateLimit("codes_per_ip", 200)

logger = structlog.get_logger()


async def send_rate_limited_email(
    context: AppContext, session: AsyncSession, email: OutgoingEmail, client_ip: str
) -> None:
    subject_by_limit = {EMAIL_AND_IP_LIMIT: f"{email.to} {client_ip}", EMAIL_LIMIT: email.to, IP_LIMIT: client_ip}
    # The savepoint keeps a request that one limit refuses from counting against the others.
    async with session.begin_nested():
        for limit, subject in subject_by_limit.items():
            await consume_rate_limit(session, limit, subject, context.integrations.clock.get_time())
    await session.commit()
    try:
        await context.integrations.mailer.send_email(email)
    except MailerError as error:
        for limit, subject in subject_by_limit.items():
            await refund_rate_limit(session, limit, subject)
        await session.commit()
        if isinstance(error, UnknownRecipientError):
            raise InvalidFieldsError([FieldError(field="email", code=FieldErrorCode.INVALID_EMAIL)]) from error
        logger.warning("email_failed", error=str(error))
        raise UnavailableError("The mail server did not accept the email", ErrorCode.MAIL_UNAVAILABLE) from error


async def send_code(
    context: AppContext, session: AsyncSession, email: str, language: Language, purpose: CodePurpose, client_ip: str
) -> None:
    """Email a new code and commit `session`. The code replaces the previous one only once it has been sent."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    code_email = build_code_email(email, code, language, purpose, CODE_LIFETIME_MINUTES)
    await send_rate_limited_email(context, session, code_email, client_ip)
    values = {
        "language": language,
        "code_hash": await hash_code(code),
        "attempt_count": 0,
        "expires_at": context.integrations.clock.get_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(OneTimeCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=[OneTimeCode.email, OneTimeCode.purpose], set_=values)
    )
    await session.commit()


def build_code_error(error_code: FieldErrorCode) -> InvalidFieldsError:
    return InvalidFieldsError([FieldError(field="code", code=error_code)])


async def verify_code(session: AsyncSession, email: str, code: str, purpose: CodePurpose, now: datetime) -> Language:
    """Consume `code` and return the language that it was sent in, or raise `InvalidFieldsError`.

    The attempt is committed before the comparison, so concurrent guesses cannot exceed `MAX_ATTEMPT_COUNT`.
    """
    code_hash = await session.scalar(
        update(OneTimeCode)
        .where(
            OneTimeCode.email == email,
            OneTimeCode.purpose == purpose,
            OneTimeCode.expires_at > now,
            OneTimeCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=OneTimeCode.attempt_count + 1)
        .returning(OneTimeCode.code_hash)
    )
    await session.commit()
    if code_hash is None:
        raise build_code_error(FieldErrorCode.CODE_EXPIRED)
    if not await is_matching_code(code, code_hash):
        raise build_code_error(FieldErrorCode.CODE_INCORRECT)
    language = await session.scalar(
        delete(OneTimeCode)
        .where(OneTimeCode.email == email, OneTimeCode.code_hash == code_hash)
        .returning(OneTimeCode.language)
    )
    if language is None:
        # A concurrent request consumed or replaced the code during the comparison.
        raise build_code_error(FieldErrorCode.CODE_EXPIRED)
    return language


async def delete_expired_codes(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(OneTimeCode).where(OneTimeCode.expires_at <= now))
