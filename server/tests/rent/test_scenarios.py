"""Rent scenarios over a year, end to end through the API."""

from io import BytesIO

from pypdf import PdfReader

from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.leases.service import advance_leases
from quitus.records import has_records, list_records
from quitus.sends.models import SendLog
from tests.factories import commit_record
from tests.rent_api import RentApi, get_error
from tests.support import FrozenClock


def test_december_stays_overdue_when_january_is_paid(api: RentApi, clock: FrozenClock) -> None:
    clock.set_now("2026-12-01T08:00Z")
    lease = api.create_lease(startDate="2026-12-01")
    clock.set_now("2027-01-04T08:00Z")

    api.create_payment(api.ensure_period(lease, "2027-01"), paidOn="2027-01-04")

    assert [period["status"] for period in api.list_periods(lease)] == ["late", "paid"]


def test_balance_stays_payable_after_the_lease_has_ended(
    api: RentApi, landlord: Landlord, clock: FrozenClock
) -> None:
    clock.set_now("2027-05-02T08:00Z")
    lease = api.create_lease(endDate="2027-05-31")
    may = api.ensure_period(lease, "2027-05")
    api.create_payment(may, amountCents=40_000)
    clock.set_now("2027-06-15T08:00Z")
    advance_leases(landlord, list_records(landlord, Lease))

    payment = api.create_payment(may, settlesBalance=True)

    assert payment["amountCents"] == 45_000
    assert api.list_months(lease) == ["2027-05"]
    assert api.get_record("/leases", lease)["status"] == "ended"


def test_months_added_as_paid_give_receipts_on_request_and_no_email(
    api: RentApi, landlord: Landlord, clock: FrozenClock
) -> None:
    clock.set_now("2027-01-11T08:00Z")
    lease = api.create_lease(startDate="2024-01-01", autoSendReceipt=True)

    api.post_earlier_periods(lease, "2026-10", paid=True)

    periods = api.list_periods(lease)
    numbers = [api.create_document(period)["number"] for period in periods[:3]]
    assert [period["status"] for period in periods] == ["paid", "paid", "paid", "due"]
    assert numbers == ["Q-2027-0001", "Q-2027-0002", "Q-2027-0003"]
    assert not has_records(landlord, SendLog)


def test_receipt_prints_both_payment_dates(api: RentApi, clock: FrozenClock) -> None:
    clock.set_now("2027-03-12T08:00Z")
    period = api.create_period(startDate="2027-03-01", rentCents=80_020)
    api.create_payment(period, amountCents=51_230, paidOn="2027-03-03")
    api.create_payment(period, amountCents=33_790, paidOn="2027-03-12")

    text = api.get_pdf_text(api.create_document(period))

    assert "3 March 2027 Bank transfer €512.30" in text
    assert "12 March 2027 Bank transfer €337.90" in text


def test_three_months_paid_at_once_give_three_receipts_and_no_notice(api: RentApi) -> None:
    lease = api.create_lease(autoSendReceipt=True)
    periods = [api.ensure_period(lease, month) for month in ("2027-04", "2027-05", "2027-06")]

    for period in periods:
        api.create_payment(period)

    assert len(api.list_records("/documents", kind="receipt")) == 3
    refusals = [get_error(api.post_document(period, "notice")) for period in periods]
    assert refusals == [(409, "period_already_paid")] * 3


def test_excess_moved_to_the_next_month_lowers_its_notice(api: RentApi) -> None:
    lease = api.create_lease(rentCents=10_000, chargesCents=0)
    may = api.ensure_period(lease, "2027-05")
    api.create_payment(api.ensure_period(lease, "2027-04"), amountCents=10_000)
    api.create_payment(may, amountCents=500)

    notice = api.create_document(may, "notice")
    api.create_payment(may, amountCents=9_500)

    assert notice["snapshot"]["amountDueCents"] == 9_500
    assert [period["status"] for period in api.list_periods(lease)] == ["paid", "paid"]


def test_notice_adds_up_what_is_outstanding(api: RentApi) -> None:
    lease = api.create_lease(startDate="2027-02-01")
    api.post_earlier_periods(lease, "2027-02", paid=False)
    february, march, april = api.list_periods(lease)
    api.create_payment(february)
    api.create_payment(march, amountCents=40_000)

    snapshot = api.create_document(april, "notice")["snapshot"]

    assert sum(period["paidCents"] for period in api.list_periods(lease)) == 125_000
    assert snapshot["arrears"] == [{"month": "2027-03", "balanceCents": 45_000}]
    assert snapshot["amountDueCents"] == 130_000


def test_special_characters_are_printed_exactly(api: RentApi, landlord: Landlord) -> None:
    commit_record(landlord, {"full_name": "SCI Dupont & Fils <b>"})
    tenant = api.create_tenant(firstName="Zoé", lastName="D'Haëne-Œuvray")
    rented_property = api.create_property(label="T2 / RDC")
    period = api.create_paid_period(tenantIds=[tenant["id"]], propertyId=rented_property["id"])

    text = api.get_pdf_text(api.create_document(period))

    assert "SCI Dupont & Fils <b>" in text
    assert "Zoé D'Haëne-Œuvray" in text


def test_receipt_for_four_tenants_and_six_payments_is_one_page(api: RentApi) -> None:
    first_names = ("Anne-Charlotte", "Maximilien", "Inès", "Jean-Baptiste")
    tenant_ids = [api.create_tenant(firstName=name)["id"] for name in first_names]
    period = api.create_period(tenantIds=tenant_ids, rentCents=85_000)
    for _ in range(6):
        api.create_payment(period, amountCents=15_000)

    pdf = api.get_pdf(api.create_document(period))

    assert len(PdfReader(BytesIO(pdf)).pages) == 1


def test_document_names_the_propertys_owner(api: RentApi) -> None:
    rented_property = api.create_property(
        ownerName="SCI des Tilleuls", ownerAddress="2 place du Palais"
    )

    receipt = api.create_document(api.create_paid_period(propertyId=rented_property["id"]))

    assert "SCI des Tilleuls 2 place du Palais" in api.get_pdf_text(receipt)
