from uuid import UUID, uuid4

import pytest

from quitus.database import db
from quitus.documents.models import Document
from quitus.jobs.runner import run_due_jobs
from quitus.landlords.models import Landlord
from quitus.mail.messages import ALTERNATIVE_BOUNDARY
from quitus.sends.service import build_send
from tests.factories import subscribe_landlord
from tests.rent_api import RentApi, extract_pdf_text, get_error
from tests.sending.support import (
    create_receipt,
    list_notification_kinds,
    post_send,
    pull_records,
    reload_send,
    send_and_run_jobs,
)
from tests.smtp_sink import SmtpSink
from tests.support import ApiClient, FrozenClock


def test_one_message_reaches_the_tenants_with_the_landlord_in_copy(
    api: RentApi, smtp_sink: SmtpSink
) -> None:
    send = send_and_run_jobs(api, create_receipt(api, "lea@example.com", "hugo@example.com"))

    [email] = smtp_sink.emails
    assert email.get_addresses("To") == ["lea@example.com", "hugo@example.com"]
    assert email.get_addresses("Cc") == email.get_addresses("Reply-To") == ["camille@example.com"]
    assert email.recipients == ["lea@example.com", "hugo@example.com", "camille@example.com"]
    assert email.message["From"] == "Camille Moreau <documents@quitus.example>"
    assert (send["state"], send["providerMessageId"]) == ("sent", email.message["Message-ID"])


def test_attachment_is_the_stored_pdf(api: RentApi, smtp_sink: SmtpSink) -> None:
    receipt = create_receipt(api)

    send_and_run_jobs(api, receipt)

    [pdf] = smtp_sink.emails[0].get_attachments().values()
    assert pdf == api.get_pdf(receipt)
    assert "Q-2027-0001" in extract_pdf_text(pdf)


@pytest.mark.parametrize(
    "name", ["SCI Dupont & Fils <b>", 'Zoé "D’Haëne", Œuvray; ' * 6 + "et fils", "a@b.example: (x)"]
)
def test_landlord_name_stays_text_in_the_from_header(
    api: RentApi, smtp_sink: SmtpSink, name: str
) -> None:
    api.client.patch("/landlord", json={"fullName": name})

    send_and_run_jobs(api, create_receipt(api))

    [sender] = smtp_sink.emails[0].message["From"].addresses
    assert sender.addr_spec == "documents@quitus.example"
    # The parser keeps the space that folding puts between two encoded words.
    assert sender.display_name.replace(" ", "") == name.replace(" ", "")


def test_mime_boundary_in_a_name_stays_text(api: RentApi, smtp_sink: SmtpSink) -> None:
    api.client.patch("/landlord", json={"fullName": f"--{ALTERNATIVE_BOUNDARY}--"})

    send_and_run_jobs(api, create_receipt(api))

    assert "\n--=_alternative--\n" in smtp_sink.emails[0].get_body()


def test_encoded_word_in_a_name_adds_no_header(api: RentApi, smtp_sink: SmtpSink) -> None:
    api.client.patch("/landlord", json={"fullName": "=?utf-8?q?A=0D=0ABcc:_x@example.com?="})

    send_and_run_jobs(api, create_receipt(api))

    assert smtp_sink.emails[0].message["Bcc"] is None


def test_second_send_returns_the_first(api: RentApi, smtp_sink: SmtpSink) -> None:
    receipt = create_receipt(api)

    first_send = send_and_run_jobs(api, receipt)
    second_send = send_and_run_jobs(api, receipt)

    assert (second_send["id"], len(smtp_sink.emails)) == (first_send["id"], 1)


def test_resend_gives_another_email(api: RentApi, smtp_sink: SmtpSink) -> None:
    receipt = create_receipt(api)
    send_and_run_jobs(api, receipt)

    send_and_run_jobs(api, receipt, resend=True)

    assert len({email.message["Message-ID"] for email in smtp_sink.emails}) == 2


def test_send_needs_no_body(api: RentApi) -> None:
    assert api.client.post(f"/documents/{create_receipt(api)['id']}/send").json["state"] == "queued"


def test_send_and_auto_send_together_give_one_email(api: RentApi, smtp_sink: SmtpSink) -> None:
    receipt = api.create_document(api.create_paid_period(autoSendReceipt=True))

    send = send_and_run_jobs(api, receipt)

    assert (send["automatic"], len(smtp_sink.emails)) == (True, 1)


def test_tenant_without_an_email_blocks_sending(api: RentApi) -> None:
    receipt = create_receipt(api, "lea@example.com", None)

    assert get_error(post_send(api, receipt)) == (409, "tenant_email_missing")


def test_blocked_automatic_receipt_notifies_the_landlord(api: RentApi) -> None:
    tenant = api.create_tenant(email=None)

    api.create_paid_period(tenantIds=[tenant["id"]], autoSendReceipt=True)

    assert (pull_records(api, "sendLogs"), list_notification_kinds(api)) == ([], ["sendBlocked"])


def test_void_document_cannot_be_sent(api: RentApi) -> None:
    receipt = api.void_document(create_receipt(api))

    assert get_error(post_send(api, receipt)) == (409, "document_void")


def test_voiding_cancels_a_queued_send(api: RentApi, smtp_sink: SmtpSink) -> None:
    receipt = create_receipt(api)
    send = post_send(api, receipt).json

    api.void_document(receipt)
    run_due_jobs()

    assert (reload_send(api, send)["state"], smtp_sink.emails) == ("cancelled", [])


def test_payment_cancels_a_queued_notice(api: RentApi, smtp_sink: SmtpSink) -> None:
    period = api.create_period()
    send = post_send(api, api.create_document(period, "notice")).json

    api.create_payment(period)
    run_due_jobs()

    assert (reload_send(api, send)["state"], smtp_sink.emails) == ("cancelled", [])


def test_another_landlord_cannot_send_the_document(api: RentApi, other_client: ApiClient) -> None:
    assert post_send(RentApi(other_client), create_receipt(api)).status_code == 404


def test_existing_document_can_be_sent_after_the_trial(api: RentApi, clock: FrozenClock) -> None:
    receipt = create_receipt(api)
    clock.advance(days=15)

    assert send_and_run_jobs(api, receipt)["state"] == "sent"


def test_trial_allows_100_emails_a_local_day(api: RentApi, clock: FrozenClock) -> None:
    receipt = create_receipt(api)
    statuses = {post_send(api, receipt, resend=True).status_code for _ in range(100)}

    clock.set_now("2027-04-02T23:59+02:00")
    refusal = post_send(api, receipt, resend=True)
    clock.set_now("2027-04-03T00:00+02:00")

    assert (statuses, get_error(refusal)) == ({200}, (409, "daily_email_limit"))
    assert post_send(api, receipt, resend=True).status_code == 200


def test_plan_removes_the_trial_limit(
    api: RentApi, landlord: Landlord, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr("quitus.sends.blockers.DAILY_LIMIT_WITHOUT_PLAN", 0)
    subscribe_landlord(landlord)

    assert post_send(api, create_receipt(api)).status_code == 200


def test_plan_raises_the_daily_limit_to_1000(api: RentApi, landlord: Landlord) -> None:
    subscribe_landlord(landlord)
    receipt = create_receipt(api)
    document = db.session.get_one(Document, UUID(receipt["id"]))
    db.session.add_all(build_send(document, [], uuid4(), automatic=False) for _ in range(999))

    statuses = [post_send(api, receipt, resend=True).status_code for _ in range(2)]

    assert statuses == [200, 409]
