from sqlalchemy import select

from quitus.database import db
from quitus.landlords.models import Landlord
from quitus.sends.models import SendLog
from tests.factories import commit_record
from tests.rent_api import RentApi, get_json


def list_send_states() -> list[str]:
    return sorted(db.session.scalars(select(SendLog.state)))


def test_full_payment_issues_and_queues_the_receipt(api: RentApi) -> None:
    api.create_paid_period(autoSendReceipt=True)

    assert [document["number"] for document in api.list_records("/documents")] == ["Q-2027-0001"]
    assert list_send_states() == ["queued"]


def test_nothing_is_issued_by_default(api: RentApi) -> None:
    api.create_paid_period()

    assert api.list_records("/documents") == []


def test_partial_payment_issues_nothing(api: RentApi) -> None:
    api.create_payment(api.create_period(autoSendReceipt=True), amountCents=40_000)

    assert api.list_records("/documents") == []


def test_excess_payment_sends_no_second_email(api: RentApi) -> None:
    api.create_payment(api.create_paid_period(autoSendReceipt=True), amountCents=1_000)

    assert list_send_states() == ["queued"]


def test_tenant_without_email_gets_a_receipt_but_no_send(api: RentApi) -> None:
    api.create_paid_period(autoSendReceipt=True, tenantIds=[api.create_tenant(email=None)["id"]])

    assert (len(api.list_records("/documents")), list_send_states()) == (1, [])


def test_incomplete_profile_keeps_the_payment(api: RentApi, landlord: Landlord) -> None:
    commit_record(landlord, {"full_name": ""})

    period = api.create_paid_period(autoSendReceipt=True)

    assert (api.reload_period(period)["status"], api.list_records("/documents")) == ("paid", [])


def test_incomplete_profile_notifies_the_landlord(api: RentApi, landlord: Landlord) -> None:
    commit_record(landlord, {"full_name": ""})

    api.create_paid_period(autoSendReceipt=True)

    [notification] = api.list_records("/notifications")
    assert notification["kind"] == "sendBlocked"
    assert notification["data"]["reason"] == "profile_incomplete"


def test_paying_an_earlier_month_sends_nothing(api: RentApi) -> None:
    lease = api.create_lease(startDate="2026-01-01", autoSendReceipt=True)

    api.create_payment(api.ensure_period(lease, "2027-03"))

    assert list_send_states() == []


def test_turning_the_toggle_on_sends_no_backlog(api: RentApi) -> None:
    lease = {"id": api.create_paid_period()["leaseId"]}

    get_json(api.patch_lease(lease, autoSendReceipt=True, dueDay=6))

    assert list_send_states() == []


def test_undo_cancels_the_queued_send(api: RentApi) -> None:
    payment = api.create_payment(api.create_period(autoSendReceipt=True))

    api.client.delete(f"/payments/{payment['id']}")

    assert list_send_states() == ["cancelled"]


def test_correction_sends_the_replacement_receipt(api: RentApi) -> None:
    payment = api.create_payment(api.create_period(autoSendReceipt=True))

    api.patch_payment(payment, method="cheque")

    assert list_send_states() == ["cancelled", "queued"]


def test_reduction_that_settles_the_period_sends_the_receipt(api: RentApi) -> None:
    period = api.create_period(autoSendReceipt=True)
    api.create_payment(period, amountCents=80_000)

    api.patch_period(period, adjustments=[{"label": "Charges refund", "amountCents": -5_000}])

    assert list_send_states() == ["queued"]


def test_receipt_voided_by_an_earlier_end_is_replaced(api: RentApi) -> None:
    lease = api.create_lease(autoSendReceipt=True)
    api.create_payment(api.ensure_period(lease, "2027-04"))
    [receipt] = api.list_records("/documents")

    api.patch_lease(lease, endDate="2027-04-15", voidDocumentIds=[receipt["id"]])

    [replacement] = [item for item in api.list_records("/documents") if not item["voidedAt"]]
    assert replacement["snapshot"]["period"]["totalCents"] == 42_500
    assert list_send_states() == ["cancelled", "queued"]


def test_receipt_voided_by_a_reduction_is_replaced(api: RentApi) -> None:
    period = api.create_paid_period(autoSendReceipt=True)
    [receipt] = api.list_records("/documents")
    adjustments = [{"label": "Works", "amountCents": -5_000}]

    api.patch_period(period, adjustments=adjustments, voidDocumentIds=[receipt["id"]])

    assert list_send_states() == ["cancelled", "queued"]


def test_corrected_period_that_had_no_receipt_gets_none(api: RentApi) -> None:
    lease = api.create_lease()
    api.create_payment(api.ensure_period(lease, "2027-04"))

    get_json(api.patch_lease(lease, endDate="2027-04-15", autoSendReceipt=True))

    assert api.list_records("/documents") == []


def test_void_receipt_that_had_no_send_is_not_replaced(api: RentApi) -> None:
    period = api.create_paid_period()
    receipt = api.create_document(period)
    lease = {"id": period["leaseId"]}
    get_json(api.patch_lease(lease, autoSendReceipt=True))

    get_json(api.patch_lease(lease, endDate="2027-04-15", voidDocumentIds=[receipt["id"]]))

    assert (len(api.list_records("/documents")), list_send_states()) == (1, [])


def test_void_receipt_whose_send_was_cancelled_is_not_replaced(api: RentApi) -> None:
    period = api.create_paid_period(autoSendReceipt=True)
    [receipt] = api.list_records("/documents")
    send = db.session.scalars(select(SendLog)).one()
    commit_record(send, {"state": "cancelled", "next_attempt_at": None})
    adjustments = [{"label": "Works", "amountCents": -5_000}]

    get_json(api.patch_period(period, adjustments=adjustments, voidDocumentIds=[receipt["id"]]))

    assert list_send_states() == ["cancelled"]
