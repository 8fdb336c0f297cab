from typing import Any

import pytest

from quitus.landlords.models import Landlord
from tests.factories import commit_record
from tests.rent_api import Record, RentApi, generate_id, get_error
from tests.support import ApiClient, FrozenClock


@pytest.fixture
def receipt(api: RentApi) -> Any:
    return api.create_document(api.create_paid_period())


def test_each_kind_has_its_own_sequence(api: RentApi) -> None:
    period = api.create_period()
    api.create_payment(period, amountCents=40_000)
    documents = [
        api.create_document(period, kind) for kind in ("notice", "acknowledgment", "notice")
    ]
    documents.append(api.create_document(api.create_paid_period()))

    numbers = [document["number"] for document in documents]

    assert numbers == ["A-2027-0001", "R-2027-0001", "A-2027-0002", "Q-2027-0001"]


@pytest.mark.usefixtures("receipt")
def test_each_landlord_has_its_own_sequence(other_client: ApiClient) -> None:
    other_api = RentApi(other_client)

    assert other_api.create_document(other_api.create_paid_period())["number"] == "Q-2027-0001"


def test_sequence_restarts_at_the_landlords_new_year(api: RentApi, clock: FrozenClock) -> None:
    clock.set_now("2026-12-31T22:30Z")
    december_receipt = api.create_document(api.create_paid_period())
    clock.set_now("2026-12-31T23:30Z")
    january_receipt = api.create_document(api.create_paid_period())

    assert (december_receipt["number"], january_receipt["number"]) == ("Q-2026-0001", "Q-2027-0001")


def test_live_receipt_is_returned_under_its_own_id(api: RentApi, receipt: Record) -> None:
    assert api.create_document({"id": receipt["rentPeriodId"]}) == receipt


def test_void_receipt_keeps_its_number_and_can_be_replaced(api: RentApi, receipt: Record) -> None:
    void_receipt = api.void_document(receipt)

    replacement = api.create_document({"id": receipt["rentPeriodId"]})

    assert (void_receipt["number"], replacement["number"]) == ("Q-2027-0001", "Q-2027-0002")


def test_voiding_twice_keeps_the_first_time(
    api: RentApi, receipt: Record, clock: FrozenClock
) -> None:
    void_receipt = api.void_document(receipt)
    clock.advance(hours=1)

    assert api.void_document(receipt) == void_receipt


@pytest.mark.parametrize(
    ("kind", "paid_cents", "expected_code"),
    [
        ("receipt", 0, "period_not_paid"),
        ("receipt", 84_999, "period_not_paid"),
        ("acknowledgment", 0, "period_has_no_payment"),
        ("acknowledgment", 85_000, "period_already_paid"),
        ("notice", 85_000, "period_already_paid"),
    ],
)
def test_kind_must_match_the_amount_paid(
    api: RentApi, kind: str, paid_cents: int, expected_code: str
) -> None:
    period = api.create_period()
    if paid_cents:
        api.create_payment(period, amountCents=paid_cents)

    assert get_error(api.post_document(period, kind)) == (409, expected_code)


def test_period_with_nothing_to_pay_has_no_receipt(api: RentApi) -> None:
    period = api.create_period()
    api.patch_period(period, adjustments=[{"label": "Free month", "amountCents": -85_000}])

    assert get_error(api.post_document(period)) == (409, "period_not_paid")


def test_document_needs_the_landlords_address(api: RentApi, landlord: Landlord) -> None:
    commit_record(landlord, {"address": ""})

    assert get_error(api.post_document(api.create_paid_period())) == (409, "profile_incomplete")


def test_acknowledgment_states_the_amount_still_due(api: RentApi) -> None:
    period = api.create_period()
    api.create_payment(period, amountCents=40_000)

    assert "€450.00" in api.get_pdf_text(api.create_document(period, "acknowledgment"))


@pytest.fixture
def partial_period(api: RentApi) -> Any:
    period = api.create_period()
    api.create_payment(period, amountCents=40_000)
    return period


def test_repeated_acknowledgment_returns_the_live_one(api: RentApi, partial_period: Record) -> None:
    acknowledgment = api.create_document(partial_period, "acknowledgment")

    assert api.create_document(partial_period, "acknowledgment")["id"] == acknowledgment["id"]


def test_void_acknowledgment_can_be_reissued(api: RentApi, partial_period: Record) -> None:
    api.void_document(api.create_document(partial_period, "acknowledgment"))

    assert api.create_document(partial_period, "acknowledgment")["number"] == "R-2027-0002"


def test_further_payment_gets_a_new_acknowledgment(api: RentApi, partial_period: Record) -> None:
    api.create_document(partial_period, "acknowledgment")

    api.create_payment(partial_period, amountCents=10_000)

    assert api.create_document(partial_period, "acknowledgment")["number"] == "R-2027-0002"


def test_changed_address_gets_a_new_acknowledgment(
    api: RentApi, landlord: Landlord, partial_period: Record
) -> None:
    api.create_document(partial_period, "acknowledgment")

    commit_record(landlord, {"address": "3 rue Neuve, 69001 Lyon"})

    assert api.create_document(partial_period, "acknowledgment")["number"] == "R-2027-0002"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_document_cannot_be_edited(api: RentApi, receipt: Record, method: str) -> None:
    response = api.client.open(f"/documents/{receipt['id']}", method=method, json={"number": "1"})

    assert response.status_code == 405


@pytest.mark.parametrize("field", ["propertyId", "leaseId", "rentPeriodId"])
def test_documents_filter_by_related_record(api: RentApi, receipt: Record, field: str) -> None:
    api.create_document(api.create_paid_period())

    assert api.list_records("/documents", **{field: receipt[field]}) == [receipt]


def test_documents_filter_by_tenant(api: RentApi, receipt: Record) -> None:
    api.create_document(api.create_paid_period())

    assert api.list_records("/documents", tenantId=receipt["tenantIds"][0]) == [receipt]


def test_documents_filter_by_year(api: RentApi, receipt: Record, clock: FrozenClock) -> None:
    clock.set_now("2028-01-05T08:00Z")
    api.create_document(api.create_paid_period())

    assert api.list_records("/documents", year=2027) == [receipt]


@pytest.mark.parametrize(
    "request_line",
    [
        "GET /leases/{leaseId}",
        "PATCH /leases/{leaseId}",
        "DELETE /leases/{leaseId}",
        "POST /leases/{leaseId}/earlier-periods",
        "POST /rent-periods",
        "GET /rent-periods/{rentPeriodId}",
        "PATCH /rent-periods/{rentPeriodId}",
        "DELETE /rent-periods/{rentPeriodId}",
        "POST /payments",
        "GET /payments/{paymentIds[0]}",
        "PATCH /payments/{paymentIds[0]}",
        "DELETE /payments/{paymentIds[0]}",
        "POST /documents",
        "GET /documents/{id}",
        "GET /documents/{id}/pdf",
        "POST /documents/{id}/void",
    ],
)
def test_other_landlord_gets_not_found(
    receipt: Record, other_client: ApiClient, request_line: str
) -> None:
    method, path = request_line.format(**receipt).split()
    body_valid_for_every_route = receipt | {
        "id": generate_id(),
        "month": "2027-04",
        "fromMonth": "2027-04",
        "paid": True,
        "adjustments": [],
        "amountCents": 100,
        "paidOn": "2027-04-02",
        "method": "cash",
    }

    response = other_client.open(path, method=method, json=body_valid_for_every_route)

    assert get_error(response) == (404, "not_found")


def test_notice_omits_a_former_tenants_debt(api: RentApi) -> None:
    lease = api.create_lease()
    api.patch_lease(lease, tenantIds=[api.create_tenant()["id"]], effectiveDate="2027-05-01")

    notice = api.create_document(api.ensure_period(lease, "2027-05"), "notice")

    assert notice["snapshot"]["amountDueCents"] == 85_000


def test_notice_keeps_the_debt_of_a_co_tenant_who_stays(api: RentApi) -> None:
    tenant_ids = [api.create_tenant()["id"], api.create_tenant()["id"]]
    lease = api.create_lease(tenantIds=tenant_ids)
    api.patch_lease(lease, tenantIds=tenant_ids[:1], effectiveDate="2027-05-01")

    notice = api.create_document(api.ensure_period(lease, "2027-05"), "notice")

    assert notice["snapshot"]["amountDueCents"] == 170_000
