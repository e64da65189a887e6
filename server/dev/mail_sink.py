"""A loopback SMTP server that keeps sign-in mail in memory."""

import re
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.environment import LOOPBACK_HOST

START_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    body: str
    code: str


class MailSink:
    def __init__(self, on_mail: Callable[[Mail], None]) -> None:
        self._on_mail = on_mail

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_content()
        [code] = re.findall(r"\b\d{6}\b", body)
        self._on_mail(Mail(envelope.rcpt_tos[0], str(message["Subject"]), body, code))
        return "250 OK"


@contextmanager
def run_smtp_server(handler: MailSink, port: int) -> Iterator[None]:
    controller = Controller(
        handler,
        LOOPBACK_HOST,
        port,
        server_hostname="localhost",
        ready_timeout=START_TIMEOUT_SECONDS,
    )
    controller.start()
    try:
        yield
    finally:
        controller.stop()
