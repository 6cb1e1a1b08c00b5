import asyncio

import pytest
from httpx import ASGITransport, AsyncClient

from pjata.auth.codes import IP_LIMIT
from pjata.auth.emails import build_code_email
from pjata.auth.models import CodePurpose
from pjata.core.rate_limits import consume_rate_limit
from pjata.integrations.mailer import MailerError, UnknownRecipientError


class FailingMailer:
    def __init__(self, error_type=MailerError):
        self.error_type = error_type

    async def send_email(self, email):
        raise self.error_type


class PoolInspectingMailer:
    def __init__(self, pool):
        self.pool = pool

    async def send_email(self, email):
        self.connection_count = self.pool.checkedout()


@pytest.fixture
def post_code_request(app):
    async def post(email="ana@example.com", client_ip="127.0.0.1", language="en"):
        client = AsyncClient(transport=ASGITransport(app, client=(client_ip, 1234)), base_url="https://api.test")
        return await client.post("/auth/codes", json={"email": email, "language": language})

    return post


async def test_response_is_same_for_known_and_unknown_email(post_code_request, diner):
    responses = [await post_code_request(email) for email in (diner.email, "unknown@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b""), (204, b"")]


@pytest.mark.parametrize(("language", "expected"), [("sq", "Kodi yt për të hyrë"), ("en", "Your Pjata sign-in code")])
async def test_email_uses_requested_language(post_code_request, integrations, language, expected):
    await post_code_request(language=language)

    assert integrations.mailer.list_emails("ana@example.com")[0].subject.startswith(expected)


@pytest.mark.parametrize("language", ["sq", "en"])
@pytest.mark.parametrize("purpose", CodePurpose)
def test_every_part_of_email_contains_code(purpose, language):
    email = build_code_email("ana@example.com", "012345", language, purpose, lifetime_minutes=10)

    assert all("012345" in part for part in (email.subject, email.text, email.html))


@pytest.mark.parametrize(
    "email",
    ["", "ana", "ana@example", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com", "a\x00@b.al"],
)
async def test_invalid_email_is_field_error(post_code_request, email):
    response = await post_code_request(email)

    assert response.json()["fieldErrors"] == [{"field": "email", "code": "invalid_email"}]


async def test_email_and_ip_pair_gets_five_codes_under_concurrency(post_code_request):
    responses = await asyncio.gather(*(post_code_request() for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 3


async def test_email_gets_fifteen_codes(post_code_request):
    responses = [await post_code_request(client_ip=f"127.0.1.{index}") for index in range(16)]

    assert [response.status_code for response in responses] == [204] * 15 + [429]


async def test_ip_gets_two_hundred_codes(post_code_request, session, clock):
    for _ in range(199):
        await consume_rate_limit(session, IP_LIMIT, "127.0.0.1", clock.get_time())
    await session.commit()

    responses = [await post_code_request(email) for email in ("ana@example.com", "besa@example.com")]

    assert [response.status_code for response in responses] == [204, 429]


@pytest.mark.parametrize(("elapsed_minutes", "expected"), [(20, (429, "2400")), (60, (204, None))])
async def test_rate_limit_lasts_one_hour(post_code_request, clock, elapsed_minutes, expected):
    for _ in range(5):
        await post_code_request()
    clock.advance_time(minutes=elapsed_minutes)

    response = await post_code_request()

    assert (response.status_code, response.headers.get("Retry-After")) == expected


async def test_refused_requests_do_not_count_against_email(post_code_request):
    for _ in range(20):
        await post_code_request(client_ip="127.0.0.2")

    response = await post_code_request(client_ip="127.0.0.3")

    assert response.status_code == 204


async def test_mailer_failure_returns_mail_unavailable(post_code_request, integrations):
    integrations.mailer = FailingMailer()

    response = await post_code_request()

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_unknown_recipient_is_field_error(post_code_request, integrations):
    integrations.mailer = FailingMailer(UnknownRecipientError)

    response = await post_code_request()

    assert response.json()["fieldErrors"] == [{"field": "email", "code": "invalid_email"}]


async def test_failed_sends_do_not_count(post_code_request, integrations):
    working_mailer, integrations.mailer = integrations.mailer, FailingMailer()
    for _ in range(15):
        await post_code_request()
    integrations.mailer = working_mailer

    response = await post_code_request()

    assert response.status_code == 204


async def test_failed_send_keeps_previous_code(post_code_request, request_code, submit_code, integrations):
    code = await request_code()
    integrations.mailer = FailingMailer()

    await post_code_request()

    assert (await submit_code(code)).status_code == 201


async def test_send_holds_no_database_connection(post_code_request, integrations, engine):
    integrations.mailer = PoolInspectingMailer(engine.pool)

    await post_code_request()

    assert integrations.mailer.connection_count == 0
