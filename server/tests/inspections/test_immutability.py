from typing import Any

import pytest

from tests.inspections.reports import Report, hash_bytes, upload_image
from tests.rent_api import Record, RentApi, get_error, get_json

LOCKED = (409, "inspection_locked")


@pytest.fixture(autouse=True)
def signed_record(entry: Report) -> Any:
    return get_json(entry.post_signing())


def test_signed_report_cannot_be_saved(entry: Report, signed_record: Record) -> None:
    response = entry.patch_draft(baseVersion=signed_record["version"], remarks="Changed")

    assert get_error(response) == LOCKED


def test_stale_save_does_not_modify_the_signed_report(entry: Report, signed_record: Record) -> None:
    second_draft = entry.patch_draft(remarks="Edited offline on another phone").json

    assert second_draft["status"] == "draft"
    assert entry.get_stored_record() == signed_record


@pytest.mark.parametrize("version_field", ["baseVersion", "version"])
def test_signed_report_cannot_be_signed_with_other_content(
    entry: Report, signed_record: Record, version_field: str
) -> None:
    entry.content["remarks"] = "Changed"

    assert get_error(entry.post_signing(**{version_field: signed_record["version"]})) == LOCKED


def test_repeated_create_returns_the_signed_report(entry: Report, signed_record: Record) -> None:
    entry.draft["remarks"] = "Changed"

    assert entry.post_draft().json == signed_record


def test_signed_report_cannot_be_deleted(api: RentApi, entry: Report) -> None:
    assert get_error(api.client.delete(entry.path)) == LOCKED


def test_reports_document_cannot_be_voided(api: RentApi, entry: Report) -> None:
    assert get_error(api.client.post(f"/documents/{entry.document_id}/void")) == LOCKED


def test_signed_photo_cannot_be_replaced(api: RentApi, entry: Report) -> None:
    photo = entry.content["files"][0]

    upload_image(api, photo["url"], color="black")

    assert hash_bytes(api.client.get(photo["url"]).data) == photo["sha256"]


def test_lease_and_tenant_edits_do_not_modify_the_document(
    api: RentApi, lease: Record, entry: Report
) -> None:
    document = entry.get_document()

    get_json(api.patch_lease(lease, startDate="2024-10-01", voidDocumentIds=[document["id"]]))
    get_json(api.client.patch(f"/tenants/{lease['tenantIds'][0]}", json={"lastName": "Durand"}))

    assert entry.get_document() == document
