from typing import Any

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
