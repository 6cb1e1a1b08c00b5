from collections import deque

from pjata.integrations.mailer import OutgoingEmail


class ConsoleMailer:
    """Prints each email's subject, which holds the code, and keeps the latest emails in memory."""

    def __init__(self) -> None:
        self.emails: deque[OutgoingEmail] = deque(maxlen=200)

    async def send_email(self, email: OutgoingEmail) -> None:
        self.emails.appendleft(email)
        print(f"Email to {email.to}: {email.subject}", flush=True)

    def list_emails(self, recipient: str | None = None) -> list[OutgoingEmail]:
        """Return the emails to `recipient`, or to anyone, newest first."""
        return [email for email in self.emails if not recipient or email.to == recipient.strip().lower()]
