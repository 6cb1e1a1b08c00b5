import asyncio

import pytest
from sqlalchemy import select

from pjata.core.errors import RateLimitError
from pjata.core.rate_limits import RateLimit, RateLimitCounter, consume_rate_limit, refund_rate_limit
from pjata.core.tasks import purge_rate_limits

LIMIT = RateLimit("test", requests_per_hour=2)
SUBJECT = "drita@example.com"


@pytest.fixture
def send_request(context, clock):
    """Count one request, and return its Retry-After value, or None when it is allowed."""

    async def send(limit=LIMIT, subject=SUBJECT):
        try:
            async with context.session_factory.begin() as session:
                await consume_rate_limit(session, limit, subject, clock.get_time())
        except RateLimitError as error:
            return error.headers["Retry-After"]
        return None

    return send


@pytest.fixture
async def exhausted_limit(send_request):
    for _ in range(LIMIT.requests_per_hour):
        await send_request()


async def test_concurrent_requests_cannot_exceed_limit(send_request):
    results = await asyncio.gather(*(send_request() for _ in range(8)))

    assert results.count(None) == 2


async def test_retry_after_is_remainder_of_window(exhausted_limit, send_request, clock):
    clock.advance_time(minutes=59)

    assert await send_request() == "60"


async def test_new_window_starts_after_one_hour(exhausted_limit, send_request, clock):
    clock.advance_time(hours=1)

    assert [await send_request() for _ in range(3)] == [None, None, "3600"]


@pytest.mark.parametrize(("limit", "subject"), [(LIMIT, "other"), (RateLimit("other", 2), SUBJECT)])
async def test_each_limit_and_subject_has_own_counter(exhausted_limit, send_request, limit, subject):
    assert await send_request(limit, subject) is None


async def test_refund_allows_one_more_request(exhausted_limit, send_request, context):
    async with context.session_factory.begin() as session:
        await refund_rate_limit(session, LIMIT, SUBJECT)

    assert [await send_request() for _ in range(2)] == [None, "3600"]


async def test_subject_is_not_stored(exhausted_limit, session):
    assert SUBJECT not in await session.scalar(select(RateLimitCounter.key))


async def test_purge_deletes_only_expired_counters(exhausted_limit, send_request, context, session, clock):
    clock.advance_time(hours=1)
    await send_request(subject="other")

    await purge_rate_limits(context)

    assert list(await session.scalars(select(RateLimitCounter.key))) == [LIMIT.build_key("other")]
