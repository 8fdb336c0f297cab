"""TLS and error handling of the SMTP adapter, against a local server with its own authority."""

from collections.abc import Iterator
from email.message import EmailMessage

import pytest

from quitus.mail.mailer import MailTransportError, Refusal, SmtpMailer
from tests.smtp_sink import SINK_HOST, SmtpSink
from tests.tls import create_client_context, create_server_context


def send_message(mailer: SmtpMailer, *recipients: str) -> dict[str, Refusal]:
    message = EmailMessage()
    message.set_content("Hello")
    return mailer.send_message(message, "sender@example.com", recipients or ["lea@example.com"])


@pytest.fixture
def starttls_sink() -> Iterator[SmtpSink]:
    with SmtpSink(tls_context=create_server_context(), require_starttls=True) as sink:
        yield sink


def test_starttls_delivers_to_a_trusted_server(starttls_sink: SmtpSink) -> None:
    send_message(SmtpMailer(SINK_HOST, starttls_sink.port, tls_context=create_client_context()))

    assert len(starttls_sink.emails) == 1


def test_implicit_tls_delivers_to_a_trusted_server() -> None:
    with SmtpSink(ssl_context=create_server_context()) as sink:
        send_message(SmtpMailer(SINK_HOST, sink.port, "tls", tls_context=create_client_context()))

    assert len(sink.emails) == 1


def test_untrusted_certificate_is_refused_by_default(starttls_sink: SmtpSink) -> None:
    with pytest.raises(MailTransportError, match="CERTIFICATE_VERIFY_FAILED"):
        send_message(SmtpMailer(SINK_HOST, starttls_sink.port))


def test_server_without_starttls_receives_nothing(smtp_sink: SmtpSink) -> None:
    with pytest.raises(MailTransportError, match="STARTTLS"):
        send_message(SmtpMailer(SINK_HOST, smtp_sink.port))


def test_refusals_are_returned_when_no_recipient_is_accepted(smtp_sink: SmtpSink) -> None:
    refusals = send_message(smtp_sink.create_mailer(), "refuse@example.com", "defer@example.com")

    assert {address: refusal.is_permanent for address, refusal in refusals.items()} == {
        "refuse@example.com": True,
        "defer@example.com": False,
    }


def test_missing_authentication_is_not_a_bounce() -> None:
    sink = SmtpSink(tls_context=create_server_context(), auth_required=True)
    mailer = SmtpMailer(SINK_HOST, sink.port, tls_context=create_client_context())

    with sink, pytest.raises(MailTransportError, match="530"):
        send_message(mailer)


def test_relay_refusal_is_not_a_bounce() -> None:
    assert not Refusal(554, "5.7.1 Relay access denied").is_permanent
