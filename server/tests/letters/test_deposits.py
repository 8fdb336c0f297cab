from typing import Any
from uuid import UUID, uuid5

import pytest

from tests.rent_api import Record, RentApi, get_error, get_json
from tests.support import ApiClient, FrozenClock


def create_lease(api: RentApi, **fields: object) -> Any:
    defaults = {
        "startDate": "2026-05-01",
        "endDate": "2027-03-15",
        "depositCents": 80_000,
        "keysReturnedOn": "2027-03-15",
        "exitMatchesEntry": True,
    }
    return api.create_lease(**defaults | fields)


def post_statement(api: RentApi, lease: Record, *deductions: Record) -> Any:
    body = {"leaseId": lease["id"], "deductions": list(deductions)}
    return api.post_record("/deposit-statements", body)


def create_april_lease(api: RentApi) -> Any:
    """April's rent of 850.00 is unpaid."""
    return create_lease(api, startDate="2027-04-01", endDate=None, keysReturnedOn="2027-04-02")


def build_rent_deduction(amount_cents: int, month: str = "2027-04") -> Record:
    return {"month": month, "amountCents": amount_cents}


def test_statement_is_numbered_and_prints_the_refund(api: RentApi) -> None:
    deduction = {"label": "Cleaning", "amountCents": 12_050}

    statement = get_json(post_statement(api, create_lease(api), deduction))

    assert statement["number"] == "DG-2027-0001"
    assert "€679.50 will be refunded to you by 15 April 2027" in api.get_pdf_text(statement)


@pytest.mark.parametrize(
    ("field", "code"),
    [("depositCents", "deposit_missing"), ("keysReturnedOn", "keys_not_returned")],
)
def test_statement_needs_a_deposit_and_the_keys(api: RentApi, field: str, code: str) -> None:
    assert get_error(post_statement(api, create_lease(api, **{field: None}))) == (409, code)


def test_second_live_statement_is_refused(api: RentApi) -> None:
    lease = create_lease(api)
    get_json(post_statement(api, lease))

    assert get_error(post_statement(api, lease)) == (409, "deposit_already_settled")


def test_void_statement_can_be_replaced(api: RentApi) -> None:
    lease = create_lease(api)
    api.void_document(get_json(post_statement(api, lease)))

    assert get_json(post_statement(api, lease))["number"] == "DG-2027-0002"


def test_balance_of_a_partly_paid_month_can_be_deducted(api: RentApi) -> None:
    lease = create_april_lease(api)
    api.create_payment(api.list_periods(lease)[0], amountCents=40_000)

    statement = get_json(post_statement(api, lease, build_rent_deduction(45_000)))

    assert statement["snapshot"]["refundCents"] == 35_000


@pytest.mark.parametrize("paid_cents", [1, 85_000, 90_000])
def test_paid_rent_cannot_be_deducted(api: RentApi, paid_cents: int) -> None:
    lease = create_april_lease(api)
    api.create_payment(api.list_periods(lease)[0], amountCents=paid_cents)

    response = post_statement(api, lease, build_rent_deduction(85_000))

    assert get_error(response) == (409, "deduction_exceeds_balance")


def test_month_cannot_be_deducted_twice(api: RentApi) -> None:
    deduction = build_rent_deduction(85_000)

    response = post_statement(api, create_april_lease(api), deduction, deduction)

    assert get_error(response) == (409, "deduction_exceeds_balance")


def test_month_outside_the_lease_cannot_be_deducted(api: RentApi) -> None:
    response = post_statement(api, create_april_lease(api), build_rent_deduction(100, "2027-03"))

    assert get_error(response) == (409, "deduction_exceeds_balance")


def test_month_whose_period_is_not_stored_yet_can_be_deducted(api: RentApi) -> None:
    response = post_statement(api, create_april_lease(api), build_rent_deduction(85_000, "2027-05"))

    assert response.status_code == 201


def test_rent_paid_by_a_void_statement_can_be_deducted_again(api: RentApi) -> None:
    lease = create_april_lease(api)
    statement = get_json(post_statement(api, lease, build_rent_deduction(85_000)))
    payment_id = str(uuid5(UUID(statement["id"]), "2027-04"))
    api.create_payment(api.list_periods(lease)[0], id=payment_id, amountCents=80_000)
    api.void_document(statement)

    response = post_statement(api, lease, build_rent_deduction(85_000))

    assert response.status_code == 201


@pytest.mark.parametrize(
    "deduction",
    [
        {"amountCents": 100},
        {"label": "Cleaning", "month": "2027-03", "amountCents": 100},
        {"label": "Cleaning", "amountCents": -100},
    ],
)
def test_invalid_deduction_is_refused(api: RentApi, deduction: Record) -> None:
    response = post_statement(api, create_lease(api), deduction)

    assert get_error(response) == (422, "validation_failed")


def test_statement_needs_a_plan(client: ApiClient, clock: FrozenClock) -> None:
    api = RentApi(client)
    lease = create_lease(api)
    clock.set_now("2027-06-15T08:00Z")

    assert get_error(post_statement(api, lease)) == (402, "subscription_required")
