"""Outgoing email over SMTP."""

import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

from pjata.core.settings import Settings

# Below the app's 15 s request timeout.
TIMEOUT_SECONDS = 10
# RFC 3463: the destination mailbox, system or address syntax is bad.
BAD_ADDRESS_STATUSES = ("5.1.1", "5.1.2", "5.1.3")


@dataclass(frozen=True)
class OutgoingEmail:
    to: str
    subject: str
    text: str
    html: str


class MailerError(Exception):
    """The mail server did not accept the email."""


class UnknownRecipientError(MailerError):
    """The mail server reports that the recipient's address does not exist."""


class Mailer(Protocol):
    async def send_email(self, email: OutgoingEmail) -> None:
        """Send `email`, or raise `MailerError`."""


def build_mime_message(email: OutgoingEmail, sender: str) -> EmailMessage:
    _, sender_address = parseaddr(sender)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email.to
    message["Subject"] = email.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(email.text)
    message.add_alternative(email.html, subtype="html")
    return message


class SmtpMailer:
    """An `smtps://` URL connects over TLS. An `smtp://` URL uses STARTTLS, and requires it if it has credentials."""

    def __init__(self, smtp_url: str, sender: str, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self.url = urlsplit(smtp_url)
        if self.url.scheme not in ("smtp", "smtps") or not self.url.hostname:
            raise ValueError("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
        self.sender = sender
        self.timeout_seconds = timeout_seconds

    def build_client(self) -> aiosmtplib.SMTP:
        use_tls = self.url.scheme == "smtps"
        return aiosmtplib.SMTP(
            hostname=self.url.hostname,
            port=self.url.port,
            username=self.url.username and unquote(self.url.username),
            password=self.url.password and unquote(self.url.password),
            use_tls=use_tls,
            start_tls=True if self.url.username and not use_tls else None,
        )

    async def send_email(self, email: OutgoingEmail) -> None:
        try:
            # The client's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(self.timeout_seconds), self.build_client() as client:
                await client.send_message(build_mime_message(email, self.sender), recipients=[email.to])
        except aiosmtplib.SMTPRecipientsRefused as error:
            [refusal] = error.recipients
            error_type = UnknownRecipientError if refusal.message.startswith(BAD_ADDRESS_STATUSES) else MailerError
            raise error_type(f"The SMTP server refused the recipient with code={refusal.code}") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailerError(f"SMTP delivery failed: {error!r}") from error


def build_mailer(settings: Settings) -> Mailer:
    return SmtpMailer(settings.smtp_url, settings.mail_from)
