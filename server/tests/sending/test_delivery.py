"""One attempt: changes made during its rendering, its SMTP connection and its log."""

import itertools
from collections.abc import Callable
from dataclasses import replace
from typing import Any

import pytest
from aiosmtpd.smtp import SMTP, Envelope, Session
from apiflask import APIFlask

from quitus.adapters import Adapters
from quitus.documents.pdf import render_document_pdf
from quitus.jobs.runner import run_due_jobs
from tests.rent_api import RentApi
from tests.sending.support import create_receipt, post_send, pull_records, send_and_run_jobs
from tests.smtp_sink import SmtpSink


class FailingOnceSink(SmtpSink):
    """Answers the MAIL command at `failure_index` with a 421, which ends the connection."""

    def __init__(self, failure_index: int = 0) -> None:
        super().__init__()
        self.failure_index = failure_index
        self.command_indexes = itertools.count()

    async def handle_MAIL(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if next(self.command_indexes) == self.failure_index:
            return f"421 4.3.2 Try {address} again later"
        envelope.mail_from = address
        return "250 OK"


def run_during_rendering(monkeypatch: pytest.MonkeyPatch, action: Callable[[], object]) -> None:
    def render_then_act(*arguments: Any) -> bytes:
        pdf = render_document_pdf(*arguments)
        action()
        return pdf

    monkeypatch.setattr("quitus.sends.delivery.render_document_pdf", render_then_act)


def test_voiding_during_the_rendering_cancels_the_send(
    api: RentApi, smtp_sink: SmtpSink, monkeypatch: pytest.MonkeyPatch
) -> None:
    receipt = create_receipt(api)
    run_during_rendering(monkeypatch, lambda: api.void_document(receipt))

    send = send_and_run_jobs(api, receipt)

    assert (send["state"], smtp_sink.emails) == ("cancelled", [])


def test_payment_during_the_rendering_cancels_a_notice(
    api: RentApi, smtp_sink: SmtpSink, monkeypatch: pytest.MonkeyPatch
) -> None:
    period = api.create_period()
    run_during_rendering(monkeypatch, lambda: api.create_payment(period))

    send = send_and_run_jobs(api, api.create_document(period, "notice"))

    assert (send["state"], smtp_sink.emails) == ("cancelled", [])


def test_ten_sends_share_a_connection(api: RentApi, smtp_sink: SmtpSink) -> None:
    receipt = create_receipt(api)
    for _ in range(11):
        post_send(api, receipt, resend=True)

    run_due_jobs()

    peers = [email.peer for email in smtp_sink.emails]
    assert (len(peers), peers.count(peers[0])) == (11, 10)


@pytest.mark.parametrize(
    ("failure_index", "expected_states"),
    [(0, ["queued", "sent"]), (1, ["sent", "sent"])],
    ids=["new connection", "reused connection"],
)
def test_closed_connection_counts_as_an_attempt_only_when_new(
    app: APIFlask, adapters: Adapters, api: RentApi, failure_index: int, expected_states: list[str]
) -> None:
    receipt = create_receipt(api)
    post_send(api, receipt)
    post_send(api, receipt, resend=True)

    with FailingOnceSink(failure_index) as sink:
        app.extensions["adapters"] = replace(adapters, mailer=sink.create_mailer())
        run_due_jobs()

    assert sorted(send["state"] for send in pull_records(api, "sendLogs")) == expected_states


def test_failed_session_is_logged_without_the_bounce_token(
    app: APIFlask, adapters: Adapters, api: RentApi, caplog: pytest.LogCaptureFixture
) -> None:
    with FailingOnceSink() as sink:
        app.extensions["adapters"] = replace(adapters, mailer=sink.create_mailer())
        send_and_run_jobs(api, create_receipt(api))

    error_messages = [record.message for record in caplog.records if record.levelname == "ERROR"]
    assert error_messages == ["SMTP session failed with SMTPSenderRefused"]
