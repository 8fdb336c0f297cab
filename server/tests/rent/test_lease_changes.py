from typing import Any

import pytest

from tests.rent_api import Record, RentApi, get_error, get_json
from tests.support import FrozenClock


@pytest.fixture
def lease(api: RentApi) -> Any:
    return api.create_lease()


@pytest.fixture
def receipt(api: RentApi, lease: Record) -> Any:
    """The receipt of April 2027, the lease's first month."""
    period = api.ensure_period(lease, "2027-04")
    api.create_payment(period)
    return api.create_document(period)


def test_editing_lead_days_changes_nothing_else(api: RentApi) -> None:
    lease = api.create_lease(endDate="2028-03-31", autoSendNotice=True, depositCents=80_000)

    updated_lease = get_json(api.patch_lease(lease, noticeLeadDays=10))

    assert updated_lease == lease | {"noticeLeadDays": 10}


def test_rent_change_inside_a_month_prorates_both_parts(api: RentApi, lease: Record) -> None:
    september = api.ensure_period(lease, "2027-09")

    api.patch_lease(lease, rentCents=80_922, effectiveDate="2027-09-07")

    assert api.reload_period(september)["rentCents"] == 80_738


def test_rent_change_keeps_the_earlier_month_and_its_pdf(api: RentApi, lease: Record) -> None:
    august = api.ensure_period(lease, "2027-08")
    api.create_payment(august)
    receipt = api.create_document(august)
    expected = (api.reload_period(august), api.get_pdf(receipt))

    get_json(api.patch_lease(lease, rentCents=80_922, effectiveDate="2027-09-07"))

    assert (api.reload_period(august), api.get_pdf(receipt)) == expected


def test_rent_change_needs_an_effective_date(api: RentApi, lease: Record) -> None:
    assert api.patch_lease(lease, rentCents=81_000).json["fields"] == {"effectiveDate": "required"}


def test_rent_change_after_the_end_is_refused(api: RentApi) -> None:
    lease = api.create_lease(endDate="2027-06-30")

    response = api.patch_lease(lease, rentCents=81_000, effectiveDate="2027-07-01")

    assert response.json["fields"] == {"effectiveDate": "date_out_of_range"}


def test_new_tenant_appears_from_the_effective_date(api: RentApi, lease: Record) -> None:
    tenant_ids = [*lease["tenantIds"], api.create_tenant(firstName="Noé")["id"]]
    api.ensure_period(lease, "2027-05")

    api.patch_lease(lease, tenantIds=tenant_ids, effectiveDate="2027-05-01")

    actual_ids = [period["tenantIds"] for period in api.list_periods(lease)]
    assert actual_ids == [lease["tenantIds"], tenant_ids]


def test_ending_a_lease_prorates_the_last_period(api: RentApi, lease: Record) -> None:
    api.patch_lease(lease, endDate="2027-04-15")

    assert api.list_periods(lease)[0]["totalCents"] == 42_500


def test_lease_is_ended_from_the_day_after_its_end_date(api: RentApi) -> None:
    lease = api.create_lease(startDate="2027-01-01")

    assert api.patch_lease(lease, endDate="2027-04-02").json["status"] == "active"
    assert api.patch_lease(lease, endDate="2027-04-01").json["status"] == "ended"


def test_start_after_the_stored_end_is_refused(api: RentApi) -> None:
    lease = api.create_lease(endDate="2027-06-30")

    response = api.patch_lease(lease, startDate="2027-07-01")

    assert response.json["fields"] == {"endDate": "end_before_start"}


def test_later_start_replaces_the_first_period(api: RentApi, lease: Record) -> None:
    api.patch_lease(lease, startDate="2027-05-01")

    assert api.list_months(lease) == ["2027-05"]


def test_extending_a_lease_adds_exactly_one_september(api: RentApi, clock: FrozenClock) -> None:
    clock.set_now("2027-08-02T08:00Z")
    lease = api.create_lease(startDate="2026-09-01", endDate="2027-08-31")
    clock.set_now("2027-09-02T08:00Z")
    (august,) = api.list_periods(lease)

    api.patch_lease(lease, endDate="2028-08-31")

    assert api.list_months(lease) == ["2027-08", "2027-09"]
    assert api.reload_period(august) == august


def test_unused_period_after_the_end_is_deleted(api: RentApi, lease: Record) -> None:
    api.ensure_period(lease, "2027-05")

    api.patch_lease(lease, endDate="2027-04-30")

    assert api.list_months(lease) == ["2027-04"]


def test_paid_period_after_the_end_keeps_its_payment_as_excess(api: RentApi, lease: Record) -> None:
    may = api.ensure_period(lease, "2027-05")
    api.create_payment(may)

    api.patch_lease(lease, endDate="2027-04-30")

    period = api.reload_period(may)
    assert (period["totalCents"], period["paidCents"]) == (0, 85_000)


def test_extending_restores_a_zeroed_period(api: RentApi, lease: Record) -> None:
    may = api.ensure_period(lease, "2027-05")
    api.create_payment(may)
    api.patch_lease(lease, endDate="2027-04-30")

    api.patch_lease(lease, endDate=None)

    assert api.reload_period(may)["totalCents"] == 85_000


@pytest.mark.usefixtures("receipt")
def test_change_to_a_documented_period_needs_approval(api: RentApi, lease: Record) -> None:
    response = api.patch_lease(lease, endDate="2027-04-15")

    assert get_error(response) == (409, "documents_affected")
    assert api.get_record("/leases", lease) == lease


def test_approved_document_is_voided(api: RentApi, lease: Record, receipt: Record) -> None:
    api.patch_lease(lease, endDate="2027-04-15", voidDocumentIds=[receipt["id"]])

    assert api.is_void(receipt)


def test_approved_but_unaffected_document_stays_live(
    api: RentApi, lease: Record, receipt: Record
) -> None:
    get_json(api.patch_lease(lease, endDate="2027-04-30", voidDocumentIds=[receipt["id"]]))

    assert not api.is_void(receipt)


@pytest.mark.usefixtures("receipt")
def test_due_day_moves_only_unused_periods(api: RentApi, lease: Record) -> None:
    api.ensure_period(lease, "2027-05")

    api.patch_lease(lease, dueDay=12)

    assert [period["dueDate"] for period in api.list_periods(lease)] == ["2027-04-05", "2027-05-12"]


@pytest.mark.usefixtures("receipt")
def test_documented_lease_cannot_move_to_another_property(api: RentApi, lease: Record) -> None:
    response = api.patch_lease(lease, propertyId=api.create_property()["id"])

    assert get_error(response) == (409, "lease_in_use")


def create_reduced_period(api: RentApi, lease: Record) -> Record:
    """Reduce April by 400.00, then end the lease when 283.34 is left to reduce."""
    [april] = api.list_periods(lease)
    get_json(api.patch_period(april, adjustments=[{"label": "Works", "amountCents": -40_000}]))
    get_json(api.patch_lease(lease, endDate="2027-04-10"))
    return april


def test_reduction_above_the_prorated_rent_gives_a_total_of_0(api: RentApi, lease: Record) -> None:
    april = create_reduced_period(api, lease)

    assert api.reload_period(april)["totalCents"] == 0


def test_extension_applies_the_whole_reduction_again(api: RentApi, lease: Record) -> None:
    april = create_reduced_period(api, lease)

    api.patch_lease(lease, endDate=None)

    assert api.reload_period(april)["totalCents"] == 45_000


def test_addition_smaller_than_the_unused_reduction_is_saved(api: RentApi, lease: Record) -> None:
    april = api.reload_period(create_reduced_period(api, lease))
    adjustments = [*april["adjustments"], {"label": "Waste tax", "amountCents": 5_000}]

    assert get_json(api.patch_period(april, adjustments=adjustments))["totalCents"] == 0


@pytest.mark.parametrize("start_date", ["2027-01-01", "2027-02-01"])
def test_start_moved_past_a_rent_change_and_back_keeps_the_terms(
    api: RentApi, start_date: str
) -> None:
    lease = api.create_lease(startDate="2026-01-01")
    lease = get_json(api.patch_lease(lease, rentCents=90_000, effectiveDate="2027-01-01"))

    get_json(api.patch_lease(lease, startDate=start_date))

    assert api.patch_lease(lease, startDate="2026-01-01").json["terms"] == lease["terms"]


def test_rent_change_dated_before_the_start_applies_from_the_start(
    api: RentApi, lease: Record
) -> None:
    api.patch_lease(lease, rentCents=90_000, effectiveDate="2027-04-10")
    api.patch_lease(lease, startDate="2027-04-15")

    updated_lease = get_json(api.patch_lease(lease, rentCents=70_000, effectiveDate="2027-04-01"))

    last_term = updated_lease["terms"][-1]
    assert (last_term["effectiveDate"], last_term["rentCents"]) == ("2027-04-15", 70_000)
