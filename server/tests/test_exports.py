import csv
import hashlib
import io
import json
import os
import re
import tracemalloc
from operator import itemgetter
from pathlib import Path
from uuid import UUID, uuid4
from zipfile import ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from quitus.database import db
from quitus.documents.models import Document
from quitus.exports import building
from quitus.exports.models import Export
from quitus.exports.names import UniqueNames, join_slugs
from quitus.exports.tasks import advance_next_export
from quitus.files.service import store_document_pdf
from quitus.jobs.runner import run_due_jobs
from quitus.landlords.models import Landlord
from tests.factories import commit_record
from tests.inspections.reports import Report, load_report
from tests.rent_api import RentApi, extract_pdf_text, get_error, get_json
from tests.support import ApiClient, FrozenClock

RECEIPT_PATH = "Studio-Canal/2027/Q-2027-0001_Rent-receipt_2027-04_Lea-Fontaine.pdf"
MEBIBYTE = 1024 * 1024


def build_export(client: ApiClient) -> ZipFile:
    get_json(client.post("/export"))
    run_due_jobs()
    response = client.get("/export/archive")
    assert response.status_code == 200, response.json
    return ZipFile(io.BytesIO(response.data))


def list_paths(archive: ZipFile, extension: str) -> list[str]:
    return [path for path in archive.namelist() if path.endswith(extension)]


def read_index(archive: ZipFile, delimiter: str = ",") -> list[dict[str, str]]:
    text = archive.read("index.csv").decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text), delimiter=delimiter))


def load_entry_report(api: RentApi) -> Report:
    tenant_ids = [api.create_tenant()["id"], api.create_tenant(firstName="Zoé")["id"]]
    return load_report(api, "entry", api.create_lease(tenantIds=tenant_ids))


def test_receipt_is_filed_by_property_and_year(api: RentApi) -> None:
    receipt = api.create_document(api.create_paid_period())

    assert build_export(api.client).read(RECEIPT_PATH) == api.get_pdf(receipt)


def test_late_receipt_is_filed_under_the_year_of_its_rent(api: RentApi) -> None:
    lease = api.create_lease(startDate="2026-12-01")
    get_json(api.post_earlier_periods(lease, "2026-12", paid=True))
    api.create_document(api.list_periods(lease)[0])

    assert list_paths(build_export(api.client), ".pdf")[0].startswith("Studio-Canal/2026/")


def test_void_receipt_shows_its_mark(api: RentApi) -> None:
    receipt = api.create_document(api.create_paid_period())
    api.get_pdf(receipt)
    api.void_document(receipt)

    archive = build_export(api.client)

    assert "void" in extract_pdf_text(archive.read(list_paths(archive, ".pdf")[0])).lower()


def test_index_describes_each_file(api: RentApi) -> None:
    api.create_document(api.create_paid_period())

    assert read_index(build_export(api.client)) == [
        {
            "Property": "Studio Canal",
            "Date": "2027-04-02",
            "Type": "Rent receipt",
            "Number": "Q-2027-0001",
            "Details": "Léa Fontaine",
            "Status": "",
            "File": RECEIPT_PATH,
        }
    ]


def test_french_index_uses_semicolons(api: RentApi) -> None:
    api.create_document(api.create_paid_period())
    api.client.patch("/landlord", json={"appLanguage": "fr"})

    assert read_index(build_export(api.client), ";")[0]["Type"] == "Quittance de loyer"


def test_index_keeps_a_label_from_being_a_formula(api: RentApi) -> None:
    rented_property = api.create_property(label="=1+1")
    api.create_document(api.create_paid_period(propertyId=rented_property["id"]))

    assert read_index(build_export(api.client))[0]["Property"] == "'=1+1"


def test_records_equal_those_of_a_pull(api: RentApi) -> None:
    load_entry_report(api).create_and_sign()

    archive = build_export(api.client)

    # A pull has no defined order.
    for name, records in get_json(api.client.get("/sync?since=0"))["records"].items():
        exported_records = json.loads(archive.read(f"data/{name}.json"))
        assert sorted(exported_records, key=itemgetter("id")) == sorted(
            records, key=itemgetter("id")
        )


def test_every_inspection_photo_is_included(api: RentApi) -> None:
    report = load_entry_report(api)
    report.create_and_sign()

    paths = list_paths(build_export(api.client), ".jpg")

    assert len(paths) == len(report.content["files"]) > 0
    assert paths[-1] == "Studio-Canal/2024/2024-09-01_Move-in-inspection/002_Sejour_Sol.jpg"


def test_signed_content_matches_its_hash(api: RentApi) -> None:
    report = load_entry_report(api)
    report.create_and_sign()

    content = build_export(api.client).read(f"data/signed-inspections/{report.draft['id']}.json")

    assert hashlib.sha256(content).hexdigest() == report.get_stored_record()["contentHash"]


def test_photo_that_was_not_uploaded_is_counted(api: RentApi) -> None:
    report = load_entry_report(api)
    report.draft["photoUrls"] = [f"/files/{uuid4()}.jpg"]
    get_json(report.post_draft())

    build_export(api.client)

    assert get_json(api.client.get("/export"))["missingPhotoCount"] == 1


def test_export_works_after_the_trial(api: RentApi, clock: FrozenClock) -> None:
    api.create_document(api.create_paid_period())
    clock.advance(days=15)

    assert list_paths(build_export(api.client), ".pdf") == [RECEIPT_PATH]


def test_export_holds_nothing_of_another_landlord(api: RentApi, other_client: ApiClient) -> None:
    api.create_document(api.create_paid_period())

    archive = build_export(other_client)

    assert [path for path in archive.namelist() if b"Fontaine" in archive.read(path)] == []
    assert list_paths(archive, ".pdf") == []


@pytest.mark.parametrize("step_limit", [("RENDER_BATCH_SIZE", 1), ("RENDER_STEP_SECONDS", 0)])
def test_progress_increases_with_each_step(
    api: RentApi, monkeypatch: pytest.MonkeyPatch, step_limit: tuple[str, int]
) -> None:
    monkeypatch.setattr(building, *step_limit)
    api.create_document(api.create_paid_period())
    api.create_document(api.create_paid_period())
    api.client.post("/export")

    progress_values = []
    while advance_next_export():
        progress_values.append(get_json(api.client.get("/export"))["progress"])

    assert progress_values == [0.2, 0.4, 1]


def test_second_request_joins_the_running_export(client: ApiClient, clock: FrozenClock) -> None:
    first_export = get_json(client.post("/export"))
    clock.advance(seconds=5)

    assert get_json(client.post("/export")) == first_export


def test_new_export_replaces_the_previous_one(api: RentApi) -> None:
    build_export(api.client)
    api.create_document(api.create_paid_period())

    assert list_paths(build_export(api.client), ".pdf") == [RECEIPT_PATH]


def test_archive_is_refused_until_it_is_built(client: ApiClient) -> None:
    client.post("/export")

    assert get_error(client.get("/export/archive")) == (409, "export_not_ready")


def test_unreadable_file_fails_the_export(api: RentApi, files_directory: Path) -> None:
    api.get_pdf(api.create_document(api.create_paid_period()))
    next(files_directory.rglob("*.pdf")).unlink()
    api.client.post("/export")

    run_due_jobs()

    assert get_json(api.client.get("/export"))["status"] == "failed"


def test_export_that_kills_three_workers_fails(client: ApiClient, landlord: Landlord) -> None:
    client.post("/export")
    commit_record(db.session.get_one(Export, landlord.id), {"attempts": 3})

    run_due_jobs()

    assert get_json(client.get("/export"))["status"] == "failed"


def test_archive_is_removed_after_seven_days(
    client: ApiClient, clock: FrozenClock, files_directory: Path
) -> None:
    build_export(client)
    clock.advance(days=7)

    run_due_jobs()

    assert client.get("/export").status_code == 404
    assert list(files_directory.rglob("*.zip")) == []


def test_memory_does_not_grow_with_the_archive(api: RentApi, landlord: Landlord) -> None:
    period = api.create_period()
    for _ in range(24):
        document = db.session.get_one(Document, UUID(api.create_document(period, "notice")["id"]))
        store_document_pdf(landlord, document, io.BytesIO(os.urandom(MEBIBYTE)))
    api.client.post("/export")

    tracemalloc.start()
    advance_next_export()
    _, peak_byte_count = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert get_json(api.client.get("/export"))["byteCount"] > 24 * MEBIBYTE
    assert peak_byte_count < 8 * MEBIBYTE


@given(st.lists(st.text() | st.sampled_from(["T2", "t2", "T2-2", "../T2", "Data", "CON"])))
def test_directory_names_are_portable_and_distinct(labels: list[str]) -> None:
    directories = UniqueNames("data")

    names = [directories.allocate_name(join_slugs(label) or "Property").lower() for label in labels]

    assert all(re.fullmatch(r"[a-z0-9-]+", name) for name in names)
    assert len({*names, "data", "con"}) == len(labels) + 2
