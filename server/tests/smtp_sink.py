"""An SMTP server on loopback that records messages and simulates delivery failures.

The local part of a recipient selects the behaviour: see `get_behaviour`.
"""

import socket
from collections import Counter
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any, Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from quitus.mail.mailer import SmtpMailer
from tests.memory_mailbox import MemoryMailbox, build_delivery_report

SINK_HOST = "127.0.0.1"
MAX_MESSAGE_BYTES = 100 * 1024 * 1024


@dataclass(frozen=True)
class CapturedEmail:
    envelope_sender: str
    recipients: list[str]
    message: EmailMessage
    # The client's address and port, which identify the connection.
    peer: str

    @property
    def subject(self) -> str:
        return str(self.message["Subject"])

    def get_addresses(self, header_name: str) -> list[str]:
        header = self.message[header_name]
        return [address.addr_spec for address in header.addresses] if header else []

    def get_body(self, subtype: str = "plain") -> str:
        part = self.message.get_body((subtype,))
        return str(part.get_content()).replace("\r\n", "\n") if part else ""

    def get_attachments(self) -> dict[str, bytes]:
        parts = self.message.iter_attachments()
        return {part.get_filename(""): part.get_content() for part in parts}


def get_behaviour(address: str) -> str:
    """Return the local part without its +tag: refuse, defer, defer-once or bounce."""
    return address.partition("@")[0].partition("+")[0]


def find_free_port() -> int:
    with socket.create_server((SINK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


class SmtpSink:
    def __init__(self, port: int | None = None, **server_options: Any) -> None:
        self.port = port or find_free_port()
        self.emails: list[CapturedEmail] = []
        self.attempt_counts: Counter[str] = Counter()
        self.bounce_mailbox = MemoryMailbox()
        self._controller = Controller(
            self,
            hostname=SINK_HOST,
            port=self.port,
            server_hostname="localhost",
            ready_timeout=30,
            data_size_limit=MAX_MESSAGE_BYTES,
            **server_options,
        )

    def __enter__(self) -> Self:
        self._controller.start()
        return self

    def __exit__(self, *_: object) -> None:
        self._controller.stop()

    def create_mailer(self) -> SmtpMailer:
        return SmtpMailer(SINK_HOST, self.port, security="none")

    def clear(self) -> None:
        self.emails.clear()
        self.attempt_counts.clear()
        self.bounce_mailbox.messages.clear()

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        self.attempt_counts[address] += 1
        behaviour = get_behaviour(address)
        if behaviour == "refuse":
            return "550 5.1.1 No such user"
        if behaviour == "defer" or (
            behaviour == "defer-once" and self.attempt_counts[address] == 1
        ):
            return "451 4.3.0 Try again later"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        sender = envelope.mail_from or ""
        self.emails.append(CapturedEmail(sender, envelope.rcpt_tos, message, str(session.peer)))
        for address in envelope.rcpt_tos:
            if get_behaviour(address) == "bounce":
                self.bounce_mailbox.messages.append(build_delivery_report(sender, address))
        return "250 OK"
