import pytest

from tests.rent_api import RentApi, get_error, get_json
from tests.support import FrozenClock

WASTE_TAX = {"label": "Waste tax 2026", "amountCents": 9_600}


def test_creating_a_period_twice_gives_one(api: RentApi) -> None:
    lease = api.create_lease()

    assert api.ensure_period(lease, "2027-06") == api.ensure_period(lease, "2027-06")


@pytest.mark.parametrize(
    ("month", "expected_code"),
    [("2027-03", "month_outside_lease"), ("2037-05", "date_out_of_range"), ("2027-13", "invalid")],
)
def test_impossible_month_is_refused(api: RentApi, month: str, expected_code: str) -> None:
    assert api.post_period(api.create_lease(), month).json["fields"] == {"month": expected_code}


def test_periods_are_paged_without_repeats(api: RentApi) -> None:
    lease = api.create_lease(startDate="2027-01-01")
    api.post_earlier_periods(lease, "2027-01", paid=False)

    first_page = api.client.get("/rent-periods?limit=3").json
    last_page = api.client.get(f"/rent-periods?limit=3&cursor={first_page['nextCursor']}").json

    months = sorted(period["month"] for period in first_page["items"] + last_page["items"])
    assert months == ["2027-01", "2027-02", "2027-03", "2027-04"]
    assert last_page["nextCursor"] is None


def test_unpaid_earlier_months_are_late(api: RentApi) -> None:
    lease = api.create_lease(startDate="2024-01-01")

    api.post_earlier_periods(lease, "2027-02", paid=False)

    assert [period["status"] for period in api.list_periods(lease)] == ["late", "late", "due"]


def test_paid_earlier_months_are_paid_on_their_due_dates_once(api: RentApi) -> None:
    lease = api.create_lease(startDate="2024-01-01")

    api.post_earlier_periods(lease, "2027-03", paid=True)
    api.post_earlier_periods(lease, "2027-02", paid=True)

    paid_dates = sorted(payment["paidOn"] for payment in api.list_records("/payments"))
    assert paid_dates == ["2027-02-05", "2027-03-05"]


def test_earlier_months_stop_at_the_end_month(api: RentApi) -> None:
    lease = api.create_lease(startDate="2024-01-01", endDate="2027-01-15")

    api.post_earlier_periods(lease, "2026-12", paid=True)

    assert api.list_months(lease) == ["2026-12", "2027-01"]


def test_at_most_120_earlier_months_are_added(api: RentApi) -> None:
    lease = api.create_lease(startDate="2010-01-01")

    refusal = api.post_earlier_periods(lease, "2017-03", paid=True)
    api.post_earlier_periods(lease, "2017-04", paid=True)

    assert refusal.json["fields"] == {"fromMonth": "date_out_of_range"}
    assert len(api.list_periods(lease)) == 121


def test_adjustments_change_the_total(api: RentApi) -> None:
    adjustments = [WASTE_TAX, {"label": "Charges refund", "amountCents": -2_000}]

    assert (
        api.patch_period(api.create_period(), adjustments=adjustments).json["totalCents"] == 92_600
    )


def test_adjustment_survives_a_rent_change(api: RentApi) -> None:
    lease = api.create_lease()
    period = api.ensure_period(lease, "2027-04")
    api.patch_period(period, adjustments=[WASTE_TAX])

    api.patch_lease(lease, rentCents=70_000, effectiveDate="2027-04-01")

    assert api.reload_period(period)["totalCents"] == 84_600


def test_adjustment_is_printed_on_the_notice(api: RentApi) -> None:
    period = api.create_period()
    api.patch_period(period, adjustments=[WASTE_TAX])

    assert "Waste tax 2026 €96.00" in api.get_pdf_text(api.create_document(period, "notice"))


def test_reduction_below_zero_is_refused(api: RentApi) -> None:
    reduction = {"label": "Refund", "amountCents": -85_001}

    response = api.patch_period(api.create_period(), adjustments=[reduction])

    assert response.json["fields"] == {"adjustments": "total_negative"}


def test_adjusting_a_documented_period_needs_approval(api: RentApi) -> None:
    period = api.create_period()
    notice = api.create_document(period, "notice")

    refusal = api.patch_period(period, adjustments=[WASTE_TAX])
    get_json(api.patch_period(period, adjustments=[WASTE_TAX], voidDocumentIds=[notice["id"]]))

    assert get_error(refusal) == (409, "documents_affected")
    assert api.is_void(notice)


def test_coming_month_can_be_deleted(api: RentApi) -> None:
    lease = api.create_lease()

    api.client.delete(f"/rent-periods/{api.ensure_period(lease, '2027-06')['id']}")

    assert api.list_months(lease) == ["2027-04"]


def test_scheduled_month_cannot_be_deleted(api: RentApi) -> None:
    response = api.client.delete(f"/rent-periods/{api.create_period()['id']}")

    assert get_error(response) == (409, "period_scheduled")


def test_paid_month_cannot_be_deleted(api: RentApi) -> None:
    response = api.client.delete(f"/rent-periods/{api.create_paid_period()['id']}")

    assert get_error(response) == (409, "period_in_use")


def test_period_turns_late_at_the_landlords_midnight(api: RentApi, clock: FrozenClock) -> None:
    period = api.create_period()

    clock.set_now("2027-04-05T21:59Z")
    assert api.reload_period(period)["status"] == "due"
    clock.set_now("2027-04-05T22:00Z")
    assert api.reload_period(period)["status"] == "late"
