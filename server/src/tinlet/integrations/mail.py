import asyncio
from typing import Protocol

from aiosmtplib import SMTPException, SMTPRecipientsRefused
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail


class MailDeliveryError(Exception):
    """The mail server did not accept the mail."""


class RecipientRefusedError(MailDeliveryError):
    """The SMTP server rejected the recipient address."""


class Mailer(Protocol):
    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text mail, or raise MailDeliveryError."""


class SmtpMailer:
    def __init__(self, configuration: ConnectionConfig) -> None:
        self._client = FastMail(configuration)

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        message = MessageSchema(
            recipients=[NameEmail("", recipient)],
            subject=subject,
            body=body,
            subtype=MessageType.plain,
        )
        try:
            asyncio.run(self._client.send_message(message))
        except SMTPRecipientsRefused as error:
            raise RecipientRefusedError(f"SMTP status {error.recipients[0].code}") from error
        except (ConnectionErrors, SMTPException) as error:
            raise MailDeliveryError(str(error)) from error
