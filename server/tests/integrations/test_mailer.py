import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from pjata.integrations.mailer import MailerError, OutgoingEmail, SmtpMailer, UnknownRecipientError

SENDER = "Pjata <no-reply@example.com>"
EMAIL = OutgoingEmail(to="ana@example.com", subject="Kodi për të hyrë", text="Përshëndetje", html="<p>Përshëndetje</p>")


class SmtpServer:
    """An aiosmtpd handler with configurable replies."""

    def __init__(self):
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"
        self.should_hang = False
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 (aiosmtpd hook)
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd hook)
        if self.should_hang:
            await asyncio.Event().wait()
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.data_reply


@pytest.fixture
async def smtp_server():
    handler = SmtpServer()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost", auth_require_tls=False), "127.0.0.1", 0
    )
    handler.address = f"127.0.0.1:{server.sockets[0].getsockname()[1]}"
    yield handler
    server.close()


@pytest.fixture
def mailer(smtp_server):
    return SmtpMailer(f"smtp://{smtp_server.address}", SENDER)


async def test_send_email_sets_headers(mailer, smtp_server):
    await mailer.send_email(EMAIL)

    [message] = smtp_server.messages
    assert (message["From"], message["To"], message["Subject"]) == (SENDER, EMAIL.to, EMAIL.subject)


async def test_send_email_delivers_text_and_html_parts(mailer, smtp_server):
    await mailer.send_email(EMAIL)

    parts = {part.get_content_type(): part.get_content().strip() for part in smtp_server.messages[0].iter_parts()}
    assert parts == {"text/plain": EMAIL.text, "text/html": EMAIL.html}


@pytest.mark.parametrize(
    ("reply", "expected_type"),
    [
        ("550 5.1.1 User unknown", UnknownRecipientError),
        ("554 5.7.1 Relay access denied", MailerError),
        ("451 4.3.0 Try again later", MailerError),
    ],
)
async def test_refused_recipient_raises_matching_error(mailer, smtp_server, reply, expected_type):
    smtp_server.recipient_reply = reply

    with pytest.raises(MailerError) as exception_info:
        await mailer.send_email(EMAIL)

    assert exception_info.type is expected_type


async def test_refused_message_raises_error(mailer, smtp_server):
    smtp_server.data_reply = "554 Transaction failed"

    with pytest.raises(MailerError, match="554"):
        await mailer.send_email(EMAIL)


async def test_hanging_server_times_out(smtp_server):
    smtp_server.should_hang = True

    with pytest.raises(MailerError, match="TimeoutError"):
        await SmtpMailer(f"smtp://{smtp_server.address}", SENDER, timeout_seconds=0.2).send_email(EMAIL)


async def test_unreachable_server_raises_error(refusing_address):
    with pytest.raises(MailerError, match="SMTPConnectError"):
        await SmtpMailer(f"smtp://{refusing_address}", SENDER).send_email(EMAIL)


@pytest.mark.parametrize(("scheme", "expected_message"), [("smtp", "STARTTLS"), ("smtps", "SSL")])
async def test_credentials_require_tls(smtp_server, scheme, expected_message):
    with pytest.raises(MailerError, match=expected_message):
        await SmtpMailer(f"{scheme}://user:password@{smtp_server.address}", SENDER).send_email(EMAIL)


@pytest.mark.parametrize("smtp_url", ["localhost:25", "http://localhost", "smtp://"])
def test_invalid_url_is_rejected(smtp_url):
    with pytest.raises(ValueError, match="SMTP_URL"):
        SmtpMailer(smtp_url, SENDER)
