from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from pathlib import Path

from apiflask import APIFlask

from dev.fake_push import FakePush
from quitus.adapters import Adapters
from quitus.jobs.claims import claim_due_row
from quitus.jobs.runner import run_due_jobs
from quitus.mail.mailer import SmtpMailer
from quitus.sends.models import SendLog
from tests.rent_api import Record, RentApi
from tests.sending.support import (
    create_receipt,
    list_notification_kinds,
    list_suspect_emails,
    post_send,
    pull_records,
    register_device,
    reload_send,
    run_jobs_at,
    send_and_run_jobs,
)
from tests.smtp_sink import SINK_HOST, SmtpSink, find_free_port
from tests.support import ApiClient, FrozenClock


def run_remaining_attempts(api: RentApi, clock: FrozenClock, send: Record) -> list[str]:
    """Return the time of each attempt."""
    attempt_times = []
    while attempt_time := reload_send(api, send)["nextAttemptAt"]:
        attempt_times.append(attempt_time)
        run_jobs_at(clock, attempt_time)
    return attempt_times


def test_retries_follow_after_1_minute_10_minutes_and_1_hour(
    api: RentApi, clock: FrozenClock
) -> None:
    send = post_send(api, create_receipt(api, "defer@example.com")).json

    assert run_remaining_attempts(api, clock, send) == [
        "2027-04-02T08:00:00Z",
        "2027-04-02T08:01:00Z",
        "2027-04-02T08:11:00Z",
        "2027-04-02T09:11:00Z",
    ]


def test_fourth_failure_marks_the_send_failed_and_pushes(
    api: RentApi, clock: FrozenClock, push: FakePush
) -> None:
    register_device(api)
    send = post_send(api, create_receipt(api, "defer@example.com")).json

    run_remaining_attempts(api, clock, send)

    send = reload_send(api, send)
    assert (send["state"], send["attempts"]) == ("failed", 4)
    assert [item.message.title for item in push.pushes] == ["Email not sent"]
    assert list_suspect_emails(api) == []


def test_retry_reaches_only_the_deferred_recipient(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    send = post_send(api, create_receipt(api, "lea@example.com", "defer-once@example.com")).json

    run_remaining_attempts(api, clock, send)

    assert [email.recipients for email in smtp_sink.emails] == [
        ["lea@example.com", "camille@example.com"],
        ["defer-once@example.com"],
    ]
    assert reload_send(api, send)["state"] == "sent"


def test_retry_uses_the_corrected_address(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    receipt = create_receipt(api, "defer@example.com")
    send = send_and_run_jobs(api, receipt)

    api.client.patch(f"/tenants/{receipt['tenantIds'][0]}", json={"email": "lea@example.com"})
    run_remaining_attempts(api, clock, send)

    assert smtp_sink.emails[-1].recipients == reload_send(api, send)["toEmails"]
    assert smtp_sink.emails[-1].recipients == ["lea@example.com"]


def test_deferred_landlord_copy_is_retried_while_the_send_shows_sent(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    api.client.patch("/landlord", json={"email": "defer-once@example.com"})

    send = send_and_run_jobs(api, create_receipt(api))
    run_remaining_attempts(api, clock, send)

    assert send["state"] == "sent"
    assert smtp_sink.emails[-1].recipients == ["defer-once@example.com"]


def test_resend_of_a_failed_send_skips_those_already_reached(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    receipt = create_receipt(api, "lea@example.com", "defer@example.com")
    run_remaining_attempts(api, clock, post_send(api, receipt).json)
    api.client.patch(f"/tenants/{receipt['tenantIds'][1]}", json={"email": "hugo@example.com"})

    send = send_and_run_jobs(api, receipt, resend=True)

    assert (send["state"], smtp_sink.emails[-1].recipients) == ("sent", ["hugo@example.com"])


def test_send_survives_a_mail_server_outage(
    app: APIFlask, adapters: Adapters, api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    stopped_mailer = SmtpMailer(SINK_HOST, find_free_port(), security="none")
    app.extensions["adapters"] = replace(adapters, mailer=stopped_mailer)
    send = send_and_run_jobs(api, create_receipt(api))

    app.extensions["adapters"] = adapters
    run_remaining_attempts(api, clock, send)

    assert (send["state"], reload_send(api, send)["state"]) == ("queued", "sent")
    assert len(smtp_sink.emails) == 1


def test_abandoned_claim_is_taken_over_after_its_timeout(api: RentApi, clock: FrozenClock) -> None:
    send = post_send(api, create_receipt(api)).json
    claim_due_row(SendLog.next_attempt_at, SendLog.attempts)

    run_jobs_at(clock, "2027-04-02T08:09Z")
    state_before_timeout = reload_send(api, send)["state"]
    run_jobs_at(clock, "2027-04-02T08:10Z")

    assert (state_before_timeout, reload_send(api, send)["state"]) == ("queued", "sent")


def test_send_that_crashes_fails_without_stopping_other_landlords(
    api: RentApi, other_client: ApiClient, clock: FrozenClock, files_directory: Path
) -> None:
    receipt = create_receipt(api)
    api.get_pdf(receipt)
    next(files_directory.rglob("*.pdf")).unlink()
    crashing_send = post_send(api, receipt).json
    clock.advance(seconds=1)
    other_api = RentApi(other_client)

    other_send = send_and_run_jobs(other_api, create_receipt(other_api))
    run_remaining_attempts(api, clock, crashing_send)

    assert (other_send["state"], reload_send(api, crashing_send)["state"]) == ("sent", "failed")
    assert list_notification_kinds(api) == ["sendFailed"]


def test_concurrent_workers_send_each_email_once(
    app: APIFlask, api: RentApi, smtp_sink: SmtpSink
) -> None:
    receipt = create_receipt(api)
    for _ in range(12):
        post_send(api, receipt, resend=True)

    def run_worker(_: int) -> None:
        with app.app_context():
            run_due_jobs()

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(run_worker, range(3)))

    assert len(smtp_sink.emails) == 12
    assert {(send["state"], send["attempts"]) for send in pull_records(api, "sendLogs")} == {
        ("sent", 1)
    }
