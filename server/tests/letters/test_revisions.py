from typing import Any

import pytest

from tests.rent_api import Record, RentApi, generate_id, get_error, get_json
from tests.sending.support import run_jobs_at
from tests.support import ApiClient, FrozenClock


def create_lease(api: RentApi, **fields: object) -> Any:
    defaults = {"startDate": "2026-05-01", "revisionDate": "2027-05-01", "revisionQuarter": 4}
    return api.create_lease(**defaults | fields)


def post_revision(api: RentApi, lease: Record, **fields: object) -> Any:
    defaults = {
        "leaseId": lease["id"],
        "revisionDate": lease["revisionDate"],
        "effectiveDate": lease["revisionDate"],
        "indexQuarter": 4,
        "indexYear": 2026,
        "previousIndexHundredths": 14_668,
        "newIndexHundredths": 14_837,
    }
    return api.post_record("/rent-revisions", defaults | fields)


def list_revision_reminder_days(api: RentApi, clock: FrozenClock) -> list[str]:
    for day in range(3, 10):
        run_jobs_at(clock, f"2027-04-{day:02}T09:00+02:00")
    notifications = api.list_records("/notifications")
    return [item["createdAt"][:10] for item in notifications if item["kind"] == "revisionDue"]


def test_revision_changes_the_rent_from_its_effective_date(api: RentApi) -> None:
    lease = create_lease(api)

    get_json(post_revision(api, lease))

    assert api.ensure_period(lease, "2027-04")["rentCents"] == 80_000
    assert api.ensure_period(lease, "2027-05")["rentCents"] == 80_922


def test_revision_issues_a_numbered_letter(api: RentApi) -> None:
    letter = get_json(post_revision(api, create_lease(api)))

    assert letter["number"] == "RV-2027-0001"
    assert "€800.00 to €809.22" in api.get_pdf_text(letter)


def test_revision_advances_the_revision_date_by_a_year(api: RentApi) -> None:
    lease = create_lease(api, revisionDate="2027-02-01")

    get_json(post_revision(api, lease, effectiveDate="2027-05-01"))

    assert api.get_record("/leases", lease)["revisionDate"] == "2028-02-01"


def test_repeated_request_revises_once(api: RentApi) -> None:
    lease, letter_id = create_lease(api), generate_id()
    get_json(post_revision(api, lease, id=letter_id))

    letter = get_json(post_revision(api, lease, id=letter_id))

    assert letter["number"] == "RV-2027-0001"
    assert api.get_record("/leases", lease)["rentCents"] == 80_922


def test_second_revision_of_one_anniversary_is_refused(api: RentApi) -> None:
    lease = create_lease(api)
    get_json(post_revision(api, lease))

    assert get_error(post_revision(api, lease)) == (409, "revision_not_open")


@pytest.mark.parametrize("fields", [{"revisionDate": "2027-05-03"}, {"endDate": "2027-04-30"}])
def test_revision_too_far_ahead_or_after_the_end_is_refused(api: RentApi, fields: Record) -> None:
    response = post_revision(api, create_lease(api, **fields))

    assert get_error(response) == (409, "revision_not_open")


@pytest.mark.parametrize("energy_class", ["F", "G"])
def test_energy_class_freezes_the_rent(api: RentApi, energy_class: str) -> None:
    lease = create_lease(api, propertyId=api.create_property(energyClass=energy_class)["id"])

    assert get_error(post_revision(api, lease)) == (409, "rent_frozen")


def test_energy_class_does_not_freeze_other_premises(api: RentApi) -> None:
    premises = api.create_property(type="other", energyClass="G")

    assert post_revision(api, create_lease(api, propertyId=premises["id"])).status_code == 201


@pytest.mark.parametrize(
    ("revision_date", "effective_date"),
    [("2027-02-01", "2027-04-01"), ("2027-05-01", "2027-04-30")],
    ids=["before today", "before the revision date"],
)
def test_backdating_is_refused(api: RentApi, revision_date: str, effective_date: str) -> None:
    lease = create_lease(api, revisionDate=revision_date)

    response = post_revision(api, lease, effectiveDate=effective_date)

    assert get_error(response) == (409, "revision_backdated")


def test_unapproved_receipt_leaves_the_rent_unchanged(api: RentApi) -> None:
    lease = create_lease(api, revisionDate="2027-04-16")
    period = api.ensure_period(lease, "2027-04")
    api.create_payment(period)
    api.create_document(period)

    assert get_error(post_revision(api, lease)) == (409, "documents_affected")
    assert api.get_record("/leases", lease)["rentCents"] == 80_000


def test_revised_rent_above_the_maximum_is_refused(api: RentApi) -> None:
    response = post_revision(api, create_lease(api, rentCents=10_000_000))

    assert response.json["fields"] == {"newIndexHundredths": "invalid"}


def test_lease_of_another_landlord_is_not_found(api: RentApi, other_client: ApiClient) -> None:
    response = post_revision(RentApi(other_client), create_lease(api))

    assert get_error(response) == (404, "not_found")


def test_landlord_is_reminded_once_a_month_ahead(api: RentApi, clock: FrozenClock) -> None:
    create_lease(api, revisionDate="2027-05-06")

    assert list_revision_reminder_days(api, clock) == ["2027-04-06"]


def test_frozen_rent_gives_no_reminder(api: RentApi, clock: FrozenClock) -> None:
    create_lease(api, propertyId=api.create_property(energyClass="G")["id"])

    assert list_revision_reminder_days(api, clock) == []


def test_revision_needs_a_plan(client: ApiClient, clock: FrozenClock) -> None:
    api = RentApi(client)
    lease = create_lease(api, revisionDate="2027-07-01")
    clock.set_now("2027-06-15T08:00Z")

    assert get_error(post_revision(api, lease)) == (402, "subscription_required")
