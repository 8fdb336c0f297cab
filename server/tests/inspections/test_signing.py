from uuid import UUID

import pytest

from quitus.database import db
from quitus.inspections.models import Inspection
from tests.inspections.reports import Report, hash_bytes, load_report
from tests.rent_api import Record, RentApi, generate_id, get_error, get_json

OTHER_HASH = "0" * 64


def test_signing_issues_a_numbered_document(entry: Report, lease: Record) -> None:
    get_json(entry.post_signing())

    document = entry.get_document()
    assert (document["number"], document["inspectionId"]) == ("E-2027-0001", entry.draft["id"])
    assert document["tenantIds"] == lease["tenantIds"]


def test_snapshot_is_the_content_with_its_signatures_and_hash(entry: Report) -> None:
    inspection = get_json(entry.post_signing())

    proof = {"signatures": inspection["signatures"], "contentHash": inspection["contentHash"]}
    assert entry.get_document()["snapshot"] == entry.content | proof


def test_signed_text_is_stored_unchanged(entry: Report) -> None:
    get_json(entry.post_signing())

    inspection = db.session.get_one(Inspection, UUID(entry.draft["id"]))
    assert inspection.signed_content == entry.build_sign_body()["content"]


def test_signing_time_is_the_last_signatures(entry: Report) -> None:
    assert entry.post_signing().json["signedAt"] == "2024-09-01T08:42:00Z"


def test_repeated_signing_issues_one_document(api: RentApi, entry: Report) -> None:
    first_reply = entry.post_signing().json

    assert entry.post_signing(documentId=generate_id()).json == first_reply
    assert len(api.list_records("/documents")) == 1


def test_signing_from_a_stale_version_signs_a_second_record(entry: Report) -> None:
    entry.patch_draft(remarks="Edited on another phone")

    inspection = get_json(entry.post_signing())

    assert (inspection["status"], inspection["conflictOfId"]) == ("signed", entry.draft["id"])
    assert entry.get_stored_record()["status"] == "draft"


@pytest.mark.parametrize("name", ["exit", "addendum"])
def test_follow_up_of_a_signed_entry_can_be_signed(
    api: RentApi, lease: Record, entry: Report, name: str
) -> None:
    get_json(entry.post_signing())
    report = load_report(api, name, lease, entry)

    report.create_and_sign()

    assert report.get_document()["number"] == "E-2027-0002"


def test_paper_report_counts_as_the_signed_entry(api: RentApi, lease: Record) -> None:
    paper_report = load_report(api, "paper", lease)
    paper_report.create_and_sign()

    assert load_report(api, "exit", lease, paper_report).post_draft().status_code == 201


@pytest.mark.parametrize("signer_index", [0, 1, 2])
def test_everyone_must_sign(entry: Report, signer_index: int) -> None:
    del entry.signatures[signer_index]

    assert get_error(entry.post_signing()) == (422, "signatures_missing")


def test_signature_without_approval_does_not_count(entry: Report) -> None:
    entry.signatures[1]["approved"] = False

    assert get_error(entry.post_signing()) == (422, "signatures_missing")


def test_third_tenant_must_sign_too(api: RentApi, lease: Record, entry: Report) -> None:
    tenant_id = api.create_tenant(firstName="Noé")["id"]
    api.patch_lease(lease, tenantIds=[*lease["tenantIds"], tenant_id], effectiveDate="2024-09-01")

    assert get_error(entry.post_signing()) == (422, "signatures_missing")


def test_tenant_who_joined_later_does_not_sign(api: RentApi, lease: Record, entry: Report) -> None:
    tenant_ids = [*lease["tenantIds"], api.create_tenant()["id"]]
    api.patch_lease(lease, tenantIds=tenant_ids, effectiveDate="2026-01-01")

    assert entry.post_signing().json["status"] == "signed"


def test_refusal_leaves_the_draft_unchanged(entry: Report) -> None:
    stored_record = entry.get_stored_record()

    entry.post_signing(signatures=[])

    assert entry.get_stored_record() == stored_record


def test_hash_must_match_the_content(entry: Report) -> None:
    assert get_error(entry.post_signing(contentHash=OTHER_HASH)) == (422, "content_hash_mismatch")


def test_signatures_of_earlier_content_do_not_count(entry: Report) -> None:
    earlier_signatures = entry.build_sign_body()["signatures"]
    entry.content["remarks"] = "Added after the signatures"

    response = entry.post_signing(signatures=earlier_signatures)

    assert get_error(response) == (422, "content_hash_mismatch")


@pytest.mark.parametrize("content", ["{", "[]", '{"schemaVersion": NaN}', '"\\u0000"', '"\\ud800"'])
def test_malformed_content_is_refused(entry: Report, content: str) -> None:
    content_hash = hash_bytes(content.encode())

    response = entry.post_signing(content=content, contentHash=content_hash, signatures=[])

    assert (response.status_code, list(response.json["fields"])) == (422, ["content"])


@pytest.mark.parametrize(
    "fields", [{"leaseId": str(UUID(int=1))}, {"kind": "exit"}, {"date": "2024-09-02"}]
)
def test_content_must_describe_this_inspection(entry: Report, fields: Record) -> None:
    entry.content |= fields

    assert entry.post_signing().json["fields"] == {"content": "invalid"}


def test_inventory_alone_is_not_a_room(entry: Report) -> None:
    entry.content["rooms"] = [room for room in entry.content["rooms"] if room["isInventory"]]

    assert get_error(entry.post_signing()) == (422, "room_required")


def test_every_item_must_be_checked(entry: Report) -> None:
    entry.draft["rooms"][0]["items"][0]["checked"] = False

    assert get_error(entry.post_signing()) == (422, "items_unchecked")


def test_paper_report_needs_a_page(api: RentApi, lease: Record) -> None:
    report = load_report(api, "paper", lease)
    report.content["photos"] = []
    report.post_draft()

    assert get_error(report.post_signing()) == (422, "pages_required")


def test_addendum_needs_remarks(api: RentApi, lease: Record, entry: Report) -> None:
    get_json(entry.post_signing())
    report = load_report(api, "addendum", lease, entry)
    report.content["remarks"] = None
    report.post_draft()

    assert get_error(report.post_signing()) == (422, "remarks_required")


def test_every_photo_must_be_uploaded(entry: Report) -> None:
    entry.content["files"].append({"url": f"/files/{generate_id()}.jpg", "sha256": OTHER_HASH})

    assert get_error(entry.post_signing()) == (422, "file_missing")


def test_every_printed_photo_must_be_hashed(entry: Report) -> None:
    entry.content["files"].pop()

    assert get_error(entry.post_signing()) == (422, "file_missing")


def test_photo_must_have_the_signed_hash(entry: Report) -> None:
    entry.content["files"][0]["sha256"] = OTHER_HASH

    assert get_error(entry.post_signing()) == (422, "file_hash_mismatch")


def test_signature_image_must_have_the_signed_hash(entry: Report) -> None:
    entry.signatures[0]["sha256"] = OTHER_HASH

    assert get_error(entry.post_signing()) == (422, "file_hash_mismatch")
