import pytest

from tests.rent_api import RentApi, generate_id, get_json


def test_partial_payment_makes_the_period_partial(api: RentApi) -> None:
    period = api.create_period()

    api.create_payment(period, amountCents=40_000)

    assert api.reload_period(period) == period | {"paidCents": 40_000, "status": "partial"}


def test_repeated_payment_is_counted_once(api: RentApi) -> None:
    period = api.create_period()
    payment = api.create_payment(period, amountCents=40_000)

    api.create_payment(period, id=payment["id"], amountCents=40_000)

    assert api.reload_period(period)["paidCents"] == 40_000


def test_two_swipes_give_one_payment(api: RentApi) -> None:
    period = api.create_period()

    status_codes = [api.post_payment(period, settlesBalance=True).status_code for _ in range(2)]

    assert status_codes == [201, 204]
    assert len(api.list_records("/payments")) == 1


def test_stale_swipe_records_only_the_remaining_balance(api: RentApi) -> None:
    period = api.create_period()
    api.create_payment(period, amountCents=40_000)

    payment = api.create_payment(period, amountCents=85_000, settlesBalance=True)

    assert payment["amountCents"] == 45_000


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("amountCents", 0, "too_small"),
        ("amountCents", 10_000_001, "too_large"),
        ("amountCents", "850", "invalid"),
        ("paidOn", "2027-02-30", "invalid"),
        ("method", "card", "invalid"),
        ("payerName", "x" * 201, "too_long"),
    ],
)
def test_invalid_field_is_named(
    api: RentApi, field: str, value: object, expected_code: str
) -> None:
    response = api.post_payment(api.create_period(), **{field: value})

    assert (response.status_code, response.json["fields"]) == (422, {field: expected_code})


def test_payer_is_printed_on_the_receipt(api: RentApi) -> None:
    period = api.create_period()
    api.create_payment(period, payerName="CAF de la Gironde")

    assert "CAF de la Gironde" in api.get_pdf_text(api.create_document(period))


def test_deleting_a_payment_recomputes_the_status(api: RentApi) -> None:
    period = api.create_period()

    api.client.delete(f"/payments/{api.create_payment(period)['id']}")

    assert api.reload_period(period) == period


def test_deleting_a_payment_voids_only_the_documents_that_counted_it(api: RentApi) -> None:
    period = api.create_period()
    api.create_payment(period, amountCents=40_000)
    acknowledgment = api.create_document(period, "acknowledgment")
    notice = api.create_document(period, "notice")
    last_payment = api.create_payment(period, amountCents=45_000)
    receipt = api.create_document(period)

    api.client.delete(f"/payments/{last_payment['id']}")

    assert [api.is_void(item) for item in (acknowledgment, notice, receipt)] == [False, False, True]


def test_correcting_a_date_replaces_the_receipt(api: RentApi) -> None:
    period = api.create_period()
    payment = api.create_payment(period)
    receipt = api.create_document(period)
    reissued = {"id": generate_id()}

    api.patch_payment(payment, paidOn="2027-04-01", reissuedDocumentId=reissued["id"])

    document = api.get_record("/documents", reissued)
    assert api.is_void(receipt)
    assert document["number"] == "Q-2027-0002"
    assert document["snapshot"]["payments"][0]["paidOn"] == "2027-04-01"


def test_lowering_an_amount_replaces_the_receipt_with_an_acknowledgment(api: RentApi) -> None:
    period = api.create_period()
    payment = api.create_payment(period)
    api.create_document(period)

    api.patch_payment(payment, amountCents=80_000)

    (acknowledgment,) = api.list_records("/documents", kind="acknowledgment")
    assert acknowledgment["snapshot"]["balanceCents"] == 5_000


def test_correcting_an_undocumented_payment_issues_nothing(api: RentApi) -> None:
    get_json(api.patch_payment(api.create_payment(api.create_period()), method="cash"))

    assert api.list_records("/documents") == []


def test_correction_to_the_same_values_voids_nothing(api: RentApi) -> None:
    period = api.create_period()
    payment = api.create_payment(period)
    receipt = api.create_document(period)

    get_json(api.patch_payment(payment, method="transfer"))

    assert not api.is_void(receipt)
