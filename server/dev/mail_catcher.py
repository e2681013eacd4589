"""An SMTP server that delivers nothing. It hands each message to a callback."""

import json
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import asdict, dataclass
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.processes import LOOPBACK_HOST, STARTUP_TIMEOUT_S, find_free_port


@dataclass(frozen=True)
class Mail:
    recipients: list[str]
    subject: str
    text: str


class _MailHandler:
    def __init__(self, on_mail: Callable[[Mail], None]) -> None:
        self._on_mail = on_mail

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(("plain", "html"))
        text = body.get_content() if body else ""
        self._on_mail(Mail(envelope.rcpt_tos, str(message["Subject"]), text))
        return "250 OK"


@contextmanager
def run_mail_catcher(on_mail: Callable[[Mail], None]) -> Iterator[int]:
    """Accept mail on a free loopback port, and yield that port."""
    controller = Controller(
        _MailHandler(on_mail),
        hostname=LOOPBACK_HOST,
        port=find_free_port(),
        ready_timeout=STARTUP_TIMEOUT_S,
        server_hostname="localhost",
    )
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()


def print_mail(mail: Mail) -> None:
    header = f"Mail to {', '.join(mail.recipients)}: {mail.subject}"
    print(f"\n{header}\n{'-' * len(header)}\n{mail.text}", file=sys.stderr)


def save_mail(mail: Mail, directory: Path) -> None:
    """Write `mail` atomically, as a JSON file whose name sorts by arrival time."""
    staging_path = directory / f"{time.time_ns()}.staging"
    staging_path.write_text(json.dumps(asdict(mail)))
    staging_path.rename(staging_path.with_suffix(".json"))
