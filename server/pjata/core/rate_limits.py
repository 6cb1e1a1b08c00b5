"""Hourly counters in PostgreSQL, shared by every API process."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from pjata.core.database import Base
from pjata.core.errors import RateLimitError

WINDOW = timedelta(hours=1)


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    requests_per_hour: int

    def build_key(self, subject: object) -> str:
        # Hashed, because a subject can be an email address or an IP address.
        return sha256(f"{self.name}:{subject}".encode()).hexdigest()


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, subject: object, now: datetime) -> None:
    """Count one request of `subject`, or raise `RateLimitError`. A rollback of `session` undoes the count."""
    is_expired = RateLimitCounter.expires_at <= now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key=limit.build_key(subject), request_count=1, expires_at=now + WINDOW)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, now + WINDOW), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = result.one()
    if request_count > limit.requests_per_hour:
        raise RateLimitError(
            f"Rate limit {limit.name} allows {limit.requests_per_hour} requests per hour",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


async def refund_rate_limit(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == limit.build_key(subject), RateLimitCounter.request_count > 0)
        .values(request_count=RateLimitCounter.request_count - 1)
    )


async def delete_expired_counters(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
