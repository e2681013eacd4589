"""Sends sign-in codes by SMTP."""

import logging
from datetime import datetime, timedelta
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid
from http import HTTPStatus

import aiosmtplib

from wayfill.auth.codes import CODE_LIFETIME
from wayfill.auth.mail_templates import SIGN_IN_TEMPLATES
from wayfill.errors import ApiError
from wayfill.schemas import Language
from wayfill.settings import ApiSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_S = 10


def build_sign_in_mail(
    sender: str, recipient: str, code: str, language: Language, now: datetime
) -> EmailMessage:
    template = SIGN_IN_TEMPLATES[language]
    sender_address = Address("Wayfill", addr_spec=sender)
    message = EmailMessage()
    message["From"] = sender_address
    message["To"] = recipient
    message["Subject"] = template.subject
    message["Date"] = now
    message["Message-ID"] = make_msgid(domain=sender_address.domain)
    message["Auto-Submitted"] = "auto-generated"
    body = template.body.format(code=code, minutes=CODE_LIFETIME // timedelta(minutes=1))
    message.set_content(body, headers=[f"Content-Language: {language}"])
    return message


async def send_mail(settings: ApiSettings, message: EmailMessage) -> None:
    password = settings.smtp_password
    try:
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_S,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The exception's text may quote the recipient.
        logger.error(
            "SMTP delivery through %s failed: %s", settings.smtp_host, type(error).__name__
        )
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, "MAIL_UNAVAILABLE", "The mail could not be sent"
        ) from None
