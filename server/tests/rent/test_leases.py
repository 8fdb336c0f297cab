from uuid import UUID, uuid5

import pytest

from tests.rent_api import RentApi, generate_id, get_error
from tests.support import ApiClient, FrozenClock


def test_new_lease_has_one_due_period(api: RentApi) -> None:
    (period,) = api.list_periods(api.create_lease())

    assert (period["month"], period["totalCents"], period["status"]) == ("2027-04", 85_000, "due")


def test_period_id_derives_from_lease_and_month(api: RentApi) -> None:
    period = api.create_period()

    assert period["id"] == str(uuid5(UUID(period["leaseId"]), "2027-04"))


def test_first_period_is_prorated(api: RentApi) -> None:
    period = api.create_period(startDate="2027-04-16", rentCents=90_000, chargesCents=0)

    assert (period["rentCents"], period["dueDate"]) == (45_000, "2027-04-16")


def test_period_is_late_only_from_the_day_after_entry(api: RentApi, clock: FrozenClock) -> None:
    clock.set_now("2027-04-20T08:00Z")
    period = api.create_period()

    clock.advance(days=1)

    assert (period["status"], api.reload_period(period)["status"]) == ("due", "late")


def test_old_lease_creates_no_arrears(api: RentApi) -> None:
    assert api.list_months(api.create_lease(startDate="2024-01-01")) == ["2027-04"]


def test_lease_entered_after_its_end_has_no_period(api: RentApi) -> None:
    assert api.list_months(api.create_lease(startDate="2024-01-01", endDate="2027-01-15")) == []


def test_extension_of_a_lease_entered_after_its_end_creates_no_arrears(api: RentApi) -> None:
    lease = api.create_lease(startDate="2024-01-01", endDate="2027-01-15")

    api.client.patch(f"/leases/{lease['id']}", json={"endDate": None})

    assert api.list_months(lease) == ["2027-04"]


def test_future_lease_gets_its_first_period(api: RentApi) -> None:
    assert api.list_months(api.create_lease(startDate="2027-07-01")) == ["2027-07"]


def test_lease_entered_offline_last_month_keeps_that_month(api: RentApi) -> None:
    lease = api.create_lease(startDate="2027-03-01", createdOn="2027-03-28")

    assert api.list_months(lease) == ["2027-03", "2027-04"]


def test_lease_from_a_clock_a_year_ahead_is_entered_today(api: RentApi) -> None:
    lease = api.create_lease(createdOn="2028-04-02")

    assert (lease["createdOn"], api.list_months(lease)) == ("2027-04-02", ["2027-04"])


def test_payment_queued_by_a_clock_a_year_ahead_is_recorded(api: RentApi) -> None:
    period = api.ensure_period(api.create_lease(createdOn="2028-04-02"), "2028-04")

    api.create_payment(period, paidOn="2028-04-02", settlesBalance=True)

    assert api.reload_period(period)["status"] == "paid"


def test_lease_from_a_time_zone_already_in_may_owes_no_april(
    api: RentApi, clock: FrozenClock
) -> None:
    clock.set_now("2027-04-30T20:00+02:00")

    lease = api.create_lease(createdOn="2027-05-01")

    assert api.list_months(lease) == ["2027-05"]


def test_repeated_create_returns_the_lease(api: RentApi) -> None:
    lease = api.create_lease()

    assert api.create_lease(id=lease["id"], rentCents=1) == lease


def test_duplicate_tenant_is_listed_once(api: RentApi) -> None:
    tenant_id = api.create_tenant()["id"]

    assert api.create_lease(tenantIds=[tenant_id, tenant_id])["tenantIds"] == [tenant_id]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("rentCents", 0, "too_small"),
        ("rentCents", 10_000_001, "too_large"),
        ("rentCents", 850.5, "invalid"),
        ("chargesCents", -1, "too_small"),
        ("dueDay", 0, "too_small"),
        ("dueDay", 29, "too_large"),
        ("noticeLeadDays", 16, "too_large"),
        ("tenantIds", [], "required"),
        ("tenantIds", [str(UUID(int=index)) for index in range(11)], "too_many"),
        ("startDate", "01/04/2027", "invalid_date"),
        ("endDate", "2027-04-01", "end_before_start"),
        ("createdOn", "1990-01-01", "date_out_of_range"),
        ("revisionQuarter", 5, "too_large"),
    ],
)
def test_invalid_field_is_named(
    api: RentApi, field: str, value: object, expected_code: str
) -> None:
    response = api.post_lease(**{field: value})

    assert (response.status_code, response.json["fields"]) == (422, {field: expected_code})


def test_unknown_tenant_is_refused(api: RentApi) -> None:
    assert get_error(api.post_lease(tenantIds=[generate_id()])) == (404, "not_found")


def test_other_landlords_tenant_is_refused(api: RentApi, other_client: ApiClient) -> None:
    tenant = RentApi(other_client).create_tenant()

    assert get_error(api.post_lease(tenantIds=[tenant["id"]])) == (404, "not_found")


def test_new_lease_restores_its_archived_property(api: RentApi) -> None:
    rented_property = api.create_property()
    api.client.patch(f"/properties/{rented_property['id']}", json={"archived": True})

    api.create_lease(propertyId=rented_property["id"])

    assert api.get_record("/properties", rented_property)["archived"] is False


def test_leases_filter_by_tenant(api: RentApi) -> None:
    lease = api.create_lease()
    api.create_lease()

    assert api.list_records("/leases", tenantId=lease["tenantIds"][0]) == [lease]


def test_deleting_an_unused_lease_deletes_its_periods(api: RentApi) -> None:
    lease = api.create_lease()

    response = api.client.delete(f"/leases/{lease['id']}")

    assert (response.status_code, api.list_records("/rent-periods")) == (204, [])


def test_lease_with_a_payment_cannot_be_deleted(api: RentApi) -> None:
    period = api.create_paid_period()

    assert get_error(api.client.delete(f"/leases/{period['leaseId']}")) == (409, "lease_in_use")


def test_lease_with_a_void_document_cannot_be_deleted(api: RentApi) -> None:
    period = api.create_period()
    api.void_document(api.create_document(period, "notice"))

    assert get_error(api.client.delete(f"/leases/{period['leaseId']}")) == (409, "lease_in_use")
