import pytest
from hypothesis import given
from hypothesis import strategies as st

from quitus.jobs.runner import run_due_jobs
from quitus.sends.bounces import handle_returned_message
from tests.memory_mailbox import build_delivery_report
from tests.rent_api import RentApi, get_error
from tests.sending.support import (
    create_receipt,
    list_notification_kinds,
    list_suspect_emails,
    post_send,
    reload_send,
    send_and_run_jobs,
)
from tests.smtp_sink import SmtpSink
from tests.support import FrozenClock

BOUNCING_EMAILS = pytest.mark.parametrize(
    "email", ["refuse@example.com", "bounce@example.com"], ids=["immediate", "late"]
)


def receive_message(smtp_sink: SmtpSink, raw_message: bytes) -> None:
    smtp_sink.bounce_mailbox.messages.append(raw_message)
    run_due_jobs()


@BOUNCING_EMAILS
def test_bounce_marks_the_send_and_flags_the_tenant(api: RentApi, email: str) -> None:
    send = send_and_run_jobs(api, create_receipt(api, email))

    assert (send["state"], send["attempts"], send["nextAttemptAt"]) == ("bounced", 1, None)
    assert (list_suspect_emails(api), list_notification_kinds(api)) == ([email], ["emailBounced"])


@BOUNCING_EMAILS
def test_only_the_tenant_who_bounced_is_flagged(
    api: RentApi, smtp_sink: SmtpSink, email: str
) -> None:
    send = send_and_run_jobs(api, create_receipt(api, "lea@example.com", email))

    assert (send["state"], send["bouncedEmails"]) == ("bounced", [email])
    assert list_suspect_emails(api) == [email]
    assert "lea@example.com" in smtp_sink.emails[0].recipients


def test_send_that_skips_a_flagged_tenant_is_bounced(api: RentApi, clock: FrozenClock) -> None:
    receipt = create_receipt(api, "lea@example.com", "refuse@example.com")
    post_send(api, receipt)
    clock.advance(seconds=1)

    second_send = send_and_run_jobs(api, receipt, resend=True)

    assert second_send["state"] == "bounced"
    assert second_send["bouncedEmails"] == ["refuse@example.com"]


@BOUNCING_EMAILS
def test_bounce_of_the_landlord_copy_flags_nothing(api: RentApi, email: str) -> None:
    api.client.patch("/landlord", json={"email": email})

    send = send_and_run_jobs(api, create_receipt(api))

    assert (send["state"], list_suspect_emails(api)) == ("sent", [])


def test_flagged_address_blocks_a_resend(api: RentApi) -> None:
    receipt = create_receipt(api, "refuse@example.com")
    send_and_run_jobs(api, receipt)

    assert get_error(post_send(api, receipt, resend=True)) == (409, "tenant_email_suspect")


@pytest.mark.parametrize("patch", [{"email": "lea@example.com"}, {"emailSuspect": False}])
def test_editing_or_confirming_the_address_clears_the_flag(
    api: RentApi, patch: dict[str, object]
) -> None:
    receipt = create_receipt(api, "refuse@example.com")
    send_and_run_jobs(api, receipt)

    api.client.patch(f"/tenants/{receipt['tenantIds'][0]}", json=patch)

    assert post_send(api, receipt, resend=True).json["state"] == "queued"


def test_late_bounce_does_not_flag_an_address_edited_since(
    api: RentApi, smtp_sink: SmtpSink
) -> None:
    receipt = create_receipt(api)
    send = send_and_run_jobs(api, receipt)
    api.client.patch(f"/tenants/{receipt['tenantIds'][0]}", json={"email": "new@example.com"})

    sender = smtp_sink.emails[0].envelope_sender
    receive_message(smtp_sink, build_delivery_report(sender, "<Lea@Example.com>"))

    assert (reload_send(api, send)["state"], list_suspect_emails(api)) == ("bounced", [])


def test_repeated_report_notifies_once(api: RentApi, smtp_sink: SmtpSink) -> None:
    send_and_run_jobs(api, create_receipt(api, "bounce@example.com"))

    sender = smtp_sink.emails[0].envelope_sender
    receive_message(smtp_sink, build_delivery_report(sender, "bounce@example.com"))

    assert list_notification_kinds(api) == ["emailBounced"]


def test_delay_report_is_not_a_bounce(api: RentApi, smtp_sink: SmtpSink) -> None:
    send = send_and_run_jobs(api, create_receipt(api))

    sender = smtp_sink.emails[0].envelope_sender
    receive_message(smtp_sink, build_delivery_report(sender, "lea@example.com", "delayed"))

    assert reload_send(api, send)["state"] == "sent"


def test_out_of_office_reply_is_not_a_bounce(api: RentApi, smtp_sink: SmtpSink) -> None:
    send = send_and_run_jobs(api, create_receipt(api))

    headers = f"From: lea@example.com\r\nTo: {smtp_sink.emails[0].envelope_sender}"
    receive_message(smtp_sink, f"{headers}\r\nAuto-Submitted: auto-replied\r\n\r\nAway".encode())

    assert reload_send(api, send)["state"] == "sent"


def test_report_without_the_sends_token_is_ignored(api: RentApi, smtp_sink: SmtpSink) -> None:
    send = send_and_run_jobs(api, create_receipt(api))

    sender = f"bounces+{'0' * 32}@quitus.example"
    receive_message(smtp_sink, build_delivery_report(sender, "lea@example.com"))

    assert reload_send(api, send)["state"] == "sent"


def test_malformed_report_never_blocks_the_mailbox(api: RentApi, smtp_sink: SmtpSink) -> None:
    send_and_run_jobs(api, create_receipt(api))
    report = build_delivery_report(smtp_sink.emails[0].envelope_sender, "lea@example.com")

    @given(st.integers(report.index(b"Subject"), len(report)), st.binary(max_size=8))
    def check_report_is_consumed(index: int, inserted_bytes: bytes) -> None:
        assert handle_returned_message(report[:index] + inserted_bytes + report[index:])

    check_report_is_consumed()
