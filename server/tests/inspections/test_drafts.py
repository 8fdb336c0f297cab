import pytest

from tests.inspections.reports import Report, load_report
from tests.rent_api import Record, RentApi, generate_id, get_error, get_json
from tests.support import ApiClient, FrozenClock


def build_item(photo_count: int = 0) -> Record:
    photo_urls = [f"/files/{generate_id()}.jpg" for _ in range(photo_count)]
    return {"id": generate_id(), "name": "Walls", "photoUrls": photo_urls}


def build_room(items: list[Record]) -> Record:
    return {"id": generate_id(), "name": "Kitchen", "items": items}


def test_draft_is_returned_as_sent(entry: Report) -> None:
    stored_record = entry.get_stored_record()

    expected = entry.draft | {"startedAt": "2024-09-01T08:00:00Z", "status": "draft"}
    assert {name: stored_record[name] for name in expected} == expected


def test_pull_returns_the_same_record(api: RentApi, entry: Report) -> None:
    records = api.client.get("/sync?since=0").json["records"]

    assert records["inspections"] == [entry.get_stored_record()]


def test_text_being_typed_is_not_trimmed(entry: Report) -> None:
    assert entry.patch_draft(remarks="Scratch on the ").json["remarks"] == "Scratch on the "


def test_save_cannot_change_the_kind_or_status(entry: Report) -> None:
    record = entry.patch_draft(kind="exit", status="signed").json

    assert (record["kind"], record["status"]) == ("entry", "draft")


def test_stale_save_is_kept_as_a_second_draft(entry: Report) -> None:
    entry.patch_draft(remarks="First phone")

    second_draft = entry.patch_draft(remarks="Second phone").json

    assert entry.get_stored_record()["remarks"] == "First phone"
    assert second_draft["remarks"] == "Second phone"
    assert second_draft["conflictOfId"] == entry.draft["id"]


def test_repeated_save_creates_no_second_draft(api: RentApi, entry: Report) -> None:
    version = generate_id()

    entry.patch_draft(version=version)
    entry.patch_draft(version=version)

    assert len(api.list_records("/inspections")) == 1


def test_repeated_stale_save_creates_one_second_draft(api: RentApi, entry: Report) -> None:
    stale_fields = {"baseVersion": generate_id(), "version": generate_id()}

    entry.patch_draft(**stale_fields)
    entry.patch_draft(**stale_fields)

    assert len(api.list_records("/inspections")) == 2


def test_save_of_a_deleted_draft_is_kept(api: RentApi, entry: Report) -> None:
    api.client.delete(entry.path)

    restored_draft = get_json(entry.patch_draft(remarks="Written on site"))

    assert api.list_records("/inspections") == [restored_draft]


def test_delete_with_the_current_version_removes_the_draft(api: RentApi, entry: Report) -> None:
    api.client.delete(entry.path, query_string={"baseVersion": entry.draft["version"]})

    assert api.list_records("/inspections") == []


def test_delete_with_a_stale_version_keeps_the_draft(api: RentApi, entry: Report) -> None:
    entry.patch_draft(remarks="Second phone")

    response = api.client.delete(entry.path, query_string={"baseVersion": entry.draft["version"]})

    assert get_error(response) == (409, "draft_changed")
    assert entry.get_stored_record()["remarks"] == "Second phone"


def test_delete_without_a_version_removes_the_draft(api: RentApi, entry: Report) -> None:
    entry.patch_draft(remarks="Second phone")

    api.client.delete(entry.path)

    assert api.list_records("/inspections") == []


def test_save_of_an_unknown_draft_is_not_found(api: RentApi, lease: Record) -> None:
    assert get_error(load_report(api, "entry", lease).patch_draft()) == (404, "not_found")


@pytest.mark.parametrize(
    ("fields", "expected_fields"),
    [
        ({"rooms": [build_room([])] * 61}, {"rooms": "too_many"}),
        ({"rooms": [build_room([build_item()] * 101)]}, {"rooms.0.items": "too_many"}),
        ({"rooms": [build_room([build_item(6)])]}, {"rooms.0.items.0.photoUrls": "too_many"}),
        ({"rooms": [build_room([build_item(5)] * 100)]}, {"rooms": "too_many"}),
        ({"remarks": "x" * 2_001}, {"remarks": "too_long"}),
        ({"remarks": "a\x00b"}, {"remarks": "invalid"}),
        ({"meters": {"water": -1}}, {"meters.water": "too_small"}),
        ({"photoUrls": ["file:///photo.jpg"]}, {"photoUrls.0": "invalid"}),
    ],
    ids=["rooms", "items", "item photos", "501st photo", "remarks", "NUL", "meter", "URL"],
)
def test_invalid_field_is_named(entry: Report, fields: Record, expected_fields: Record) -> None:
    assert entry.patch_draft(**fields).json["fields"] == expected_fields


@pytest.mark.parametrize("name", ["exit", "addendum"])
def test_follow_up_needs_a_signed_entry(
    api: RentApi, lease: Record, entry: Report, name: str
) -> None:
    response = load_report(api, name, lease, entry).post_draft()

    assert get_error(response) == (409, "entry_inspection_required")


def test_exit_needs_an_entry_on_the_same_lease(api: RentApi, entry: Report) -> None:
    get_json(entry.post_signing())

    response = load_report(api, "exit", api.create_lease(), entry).post_draft()

    assert get_error(response) == (409, "entry_inspection_required")


def test_inspection_started_after_the_trial_needs_a_plan(
    api: RentApi, lease: Record, clock: FrozenClock
) -> None:
    report = load_report(api, "entry", lease)
    clock.set_now("2027-04-20T08:00Z")
    report.draft["startedAt"] = "2027-04-20T08:00:00Z"

    assert get_error(report.post_draft()) == (402, "subscription_required")


def test_inspection_started_during_the_trial_can_be_finished(
    api: RentApi, lease: Record, clock: FrozenClock
) -> None:
    report = load_report(api, "entry", lease)
    report.draft["startedAt"] = "2027-04-15T08:00:00Z"
    clock.set_now("2027-04-20T08:00Z")

    assert report.create_and_sign()["status"] == "signed"


def test_lease_with_a_draft_cannot_be_deleted(api: RentApi, entry: Report) -> None:
    response = api.client.delete(f"/leases/{entry.draft['leaseId']}")

    assert get_error(response) == (409, "lease_in_use")


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("PATCH", ""), ("DELETE", ""), ("POST", "/sign")]
)
def test_other_landlord_gets_not_found(
    entry: Report, other_client: ApiClient, method: str, suffix: str
) -> None:
    response = other_client.open(entry.path + suffix, method=method, json=entry.build_sign_body())

    assert get_error(response) == (404, "not_found")
