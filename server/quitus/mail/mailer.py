import smtplib
import ssl
from collections.abc import Callable, Sequence
from contextlib import ExitStack, closing, suppress
from dataclasses import dataclass, field
from email.message import EmailMessage
from typing import Literal, Protocol

SMTP_TIMEOUT_SECONDS = 20

SmtpSecurity = Literal["starttls", "tls", "none"]


@dataclass(frozen=True)
class Refusal:
    """The SMTP server's negative reply to one recipient."""

    status_code: int
    reason: str

    @property
    def is_permanent(self) -> bool:
        # 530 and X.7.X (RFC 3463) refuse the SMTP credentials or relaying, not the address.
        is_policy_refusal = self.status_code == 530 or self.reason.startswith("5.7.")
        return self.status_code >= 500 and not is_policy_refusal


class MailTransportError(Exception):
    """The message reached no recipient, for a reason that is not specific to an address."""


class MailSession(Protocol):
    """Sends messages over one connection, which the first one opens and an error closes."""

    @property
    def is_connected(self) -> bool: ...

    def send_message(
        self, message: EmailMessage, envelope_sender: str, recipients: Sequence[str]
    ) -> dict[str, Refusal]:
        """Return the refusals by address; the other recipients were accepted."""

    def close(self) -> None: ...


class Mailer(Protocol):
    def create_session(self) -> MailSession: ...


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    port: int
    security: SmtpSecurity = "starttls"
    username: str | None = None
    password: str = field(default="", repr=False)
    # smtplib's own default context verifies neither the certificate nor the host name.
    tls_context: ssl.SSLContext = field(default_factory=ssl.create_default_context)

    def create_session(self) -> MailSession:
        return SmtpSession(self._open_connection)

    def _open_connection(self) -> smtplib.SMTP:
        with ExitStack() as cleanup:
            connection = cleanup.enter_context(closing(self._connect()))
            if self.security == "starttls":
                connection.starttls(context=self.tls_context)
            if self.username:
                connection.login(self.username, self.password)
            cleanup.pop_all()
        return connection

    def _connect(self) -> smtplib.SMTP:
        if self.security == "tls":
            return smtplib.SMTP_SSL(
                self.host, self.port, timeout=SMTP_TIMEOUT_SECONDS, context=self.tls_context
            )
        return smtplib.SMTP(self.host, self.port, timeout=SMTP_TIMEOUT_SECONDS)


class SmtpSession:
    def __init__(self, open_connection: Callable[[], smtplib.SMTP]) -> None:
        self._open_connection = open_connection
        self._connection: smtplib.SMTP | None = None

    @property
    def is_connected(self) -> bool:
        return self._connection is not None

    def send_message(
        self, message: EmailMessage, envelope_sender: str, recipients: Sequence[str]
    ) -> dict[str, Refusal]:
        try:
            refused = self._transmit(message, envelope_sender, recipients)
        except smtplib.SMTPRecipientsRefused as error:
            self._disconnect()
            refused = error.recipients
            # On a 421 reply smtplib aborts before DATA and omits the other recipients.
            if refused.keys() != set(recipients):
                raise MailTransportError("SMTP server closed the session (421)") from error
        except OSError as error:
            self._disconnect()
            raise MailTransportError(f"{type(error).__name__}: {error}") from error
        return {
            address: Refusal(status_code, reason.decode(errors="replace"))
            for address, (status_code, reason) in refused.items()
        }

    def close(self) -> None:
        if self._connection is not None:
            # The messages are already accepted, so a failed QUIT is not an error.
            with suppress(OSError):
                self._connection.quit()
        self._disconnect()

    def _transmit(
        self, message: EmailMessage, envelope_sender: str, recipients: Sequence[str]
    ) -> dict[str, tuple[int, bytes]]:
        if self._connection is not None:
            try:
                return self._connection.send_message(message, envelope_sender, recipients)
            except smtplib.SMTPSenderRefused:
                # The server's message limit or idle timeout: nothing was sent, so reconnect.
                self._disconnect()
        self._connection = self._open_connection()
        return self._connection.send_message(message, envelope_sender, recipients)

    def _disconnect(self) -> None:
        if self._connection is not None:
            self._connection.close()
            self._connection = None
