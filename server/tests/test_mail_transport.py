"""TLS and error handling of the SMTP adapter, against a local server with its own authority."""

from collections.abc import Iterator
from contextlib import closing
from email.message import EmailMessage
from typing import Any

import pytest
from aiosmtpd.smtp import SMTP, AuthResult, Envelope, LoginPassword, Session

from quitus.mail.mailer import MailTransportError, Refusal, SmtpMailer, SmtpSecurity
from tests.smtp_sink import SINK_HOST, SmtpSink
from tests.tls import create_client_context, create_server_context


def send_message(mailer: SmtpMailer, *recipients: str) -> dict[str, Refusal]:
    message = EmailMessage()
    message.set_content("Hello")
    with closing(mailer.create_session()) as session:
        return session.send_message(
            message, "sender@example.com", recipients or ["lea@example.com"]
        )


def check_password(
    server: SMTP, session: Session, envelope: Envelope, mechanism: str, login: LoginPassword
) -> AuthResult:
    return AuthResult(success=login == (b"quitus", b"correct password"), handled=False)


def create_login_sink(security: SmtpSecurity, **server_options: Any) -> SmtpSink:
    server_options["ssl_context" if security == "tls" else "tls_context"] = create_server_context()
    return SmtpSink(
        authenticator=check_password,
        auth_required=True,
        # aiosmtpd does not count implicit TLS as TLS.
        auth_require_tls=security == "starttls",
        **server_options,
    )


def create_login_mailer(sink: SmtpSink, security: SmtpSecurity, password: str) -> SmtpMailer:
    return SmtpMailer(SINK_HOST, sink.port, security, "quitus", password, create_client_context())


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


def test_untrusted_certificate_is_refused_over_implicit_tls() -> None:
    sink = SmtpSink(ssl_context=create_server_context())

    with sink, pytest.raises(MailTransportError, match="CERTIFICATE_VERIFY_FAILED"):
        send_message(SmtpMailer(SINK_HOST, sink.port, "tls"))


@pytest.mark.filterwarnings("ignore:Requiring AUTH while not requiring TLS")
@pytest.mark.parametrize("security", ["starttls", "tls"])
@pytest.mark.parametrize("excluded_mechanism", ["PLAIN", "LOGIN"])
def test_password_login_delivers(security: SmtpSecurity, excluded_mechanism: str) -> None:
    with create_login_sink(security, auth_exclude_mechanism=[excluded_mechanism]) as sink:
        send_message(create_login_mailer(sink, security, "correct password"))

    assert len(sink.emails) == 1


def test_wrong_password_is_a_transport_error() -> None:
    sink = create_login_sink("starttls")

    with sink, pytest.raises(MailTransportError, match="535"):
        send_message(create_login_mailer(sink, "starttls", "wrong password"))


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
