import smtplib
import ssl
from collections.abc import Sequence
from contextlib import closing, suppress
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
        # 530 and X.7.X (RFC 3463) refuse our credentials or relaying, not the address.
        is_policy_refusal = self.status_code == 530 or self.reason.startswith("5.7.")
        return self.status_code >= 500 and not is_policy_refusal


class MailTransportError(Exception):
    """The message reached no recipient, for a reason that is not specific to an address."""


class Mailer(Protocol):
    def send_message(
        self, message: EmailMessage, envelope_sender: str, recipients: Sequence[str]
    ) -> dict[str, Refusal]:
        """Return the refusals by address; the other recipients were accepted."""


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    port: int
    security: SmtpSecurity = "starttls"
    username: str | None = None
    password: str = field(default="", repr=False)
    # smtplib's own default context verifies neither the certificate nor the host name.
    tls_context: ssl.SSLContext = field(default_factory=ssl.create_default_context)

    def send_message(
        self, message: EmailMessage, envelope_sender: str, recipients: Sequence[str]
    ) -> dict[str, Refusal]:
        try:
            with closing(self._connect()) as connection:
                self._start_session(connection)
                refused = connection.send_message(message, envelope_sender, recipients)
                # The message is accepted: a failed QUIT must not cause a second delivery.
                with suppress(OSError):
                    connection.quit()
        except smtplib.SMTPRecipientsRefused as error:
            refused = error.recipients
            # On a 421 reply smtplib aborts before DATA and omits the other recipients.
            if refused.keys() != set(recipients):
                raise MailTransportError("SMTP server closed the session (421)") from error
        except OSError as error:
            raise MailTransportError(f"{type(error).__name__}: {error}") from error
        return {
            address: Refusal(status_code, reason.decode(errors="replace"))
            for address, (status_code, reason) in refused.items()
        }

    def _connect(self) -> smtplib.SMTP:
        if self.security == "tls":
            return smtplib.SMTP_SSL(
                self.host, self.port, timeout=SMTP_TIMEOUT_SECONDS, context=self.tls_context
            )
        return smtplib.SMTP(self.host, self.port, timeout=SMTP_TIMEOUT_SECONDS)

    def _start_session(self, connection: smtplib.SMTP) -> None:
        if self.security == "starttls":
            connection.starttls(context=self.tls_context)
        if self.username:
            connection.login(self.username, self.password)
