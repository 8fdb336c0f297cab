"""Each limit refuses on a server whose memory is capped, so none is checked after allocating."""

import subprocess
import sys
from collections.abc import Callable, Iterator
from io import BytesIO
from pathlib import Path
from typing import Any

import pytest
from PIL import Image

from tests.http_client import HttpClient
from tests.inspections.reports import Report
from tests.pdfs import (
    add_header_and_footer,
    build_pdf,
    build_xref_streams_pdf,
    build_xref_table_pdf,
)
from tests.rent_api import Record, RentApi, generate_id, get_error, get_json
from tests.sending.support import create_receipt, post_send

MEGABYTE = 1024 * 1024
# Linux enforces this cap on all private memory, which includes the imported libraries.
MEMORY_CAP_KILOBYTES = 400 * 1024
PHOTO_URL = "/files/00000000-0000-4000-8000-000000000001.jpg"


@pytest.fixture(scope="module")
def base_url() -> Iterator[str]:
    script = f'ulimit -d {MEMORY_CAP_KILOBYTES}; exec "$0" -m dev --temporary "$@"'
    command = ["sh", "-c", script, sys.executable, "--host", "127.0.0.1", "--port", "0"]
    server_directory = Path(__file__).parents[1]
    with subprocess.Popen(
        command, cwd=server_directory, stdout=subprocess.PIPE, text=True
    ) as server:
        try:
            assert server.stdout is not None
            url = f"http://127.0.0.1:{server.stdout.readline().rpartition(':')[2].strip()}"
            get_json(HttpClient(url).put("/dev/clock", json={"now": "2027-04-02T08:00Z"}))
            yield url
        finally:
            server.terminate()


@pytest.fixture
def api(base_url: str) -> RentApi:
    body = {"email": f"{generate_id()}@example.com"}
    token = get_json(HttpClient(base_url).post("/dev/sign-in", json=body))["token"]
    return RentApi(HttpClient(base_url, token))


def upload_file(api: RentApi, content: bytes) -> Any:
    return api.client.post("/files", data={"id": generate_id()}, files={"file": content})


def post_draft(api: RentApi, **fields: object) -> Any:
    draft = {"kind": "entry", "date": "2027-04-02", "version": generate_id()}
    return api.post_record("/inspections", draft | {"leaseId": generate_id()} | fields)


def build_room(item_count: int, photo_count: int = 0) -> Record:
    item = {"id": generate_id(), "name": "Wall", "photoUrls": [PHOTO_URL] * photo_count}
    return {"id": generate_id(), "name": "Room", "items": [item] * item_count}


def test_json_body_over_2_megabytes_is_refused(api: RentApi) -> None:
    response = api.post_record("/tenants", {"firstName": "x" * 2 * MEGABYTE})

    assert get_error(response) == (413, "payload_too_large")


def test_image_over_10_megabytes_is_refused(api: RentApi) -> None:
    assert get_error(upload_file(api, b"\xff\xd8" + bytes(10 * MEGABYTE))) == (
        413,
        "file_too_large",
    )


@pytest.mark.parametrize("size", [(8_000, 5_001), (20_000, 20_000)])
def test_image_over_40_megapixels_is_refused(api: RentApi, size: tuple[int, int]) -> None:
    output = BytesIO()
    Image.new("1", size).save(output, "PNG")

    assert get_error(upload_file(api, output.getvalue())) == (413, "file_too_large")


def test_pdf_over_60_megabytes_is_refused(api: RentApi) -> None:
    content = b"%PDF-1.7\n" + bytes(60 * MEGABYTE) + b"%%EOF"

    assert get_error(upload_file(api, content)) == (413, "file_too_large")


def test_pdf_of_59_megabytes_is_accepted(api: RentApi) -> None:
    assert upload_file(api, build_pdf(padding_bytes=59 * MEGABYTE)).status_code == 201


@pytest.mark.parametrize(
    ("build_content", "expected_reason"),
    [
        (lambda: b"%PDF-" + bytes(59 * MEGABYTE) + b"%%EOF", "structure exceeds"),
        (lambda: add_header_and_footer(b" " * 59 * MEGABYTE), "structure exceeds"),
        (lambda: build_xref_table_pdf(entry_count=3_000_000), "structure exceeds"),
        (lambda: build_xref_streams_pdf(1, decoded_bytes=70 * MEGABYTE), "decompressing"),
        (lambda: build_xref_streams_pdf(1_000, decoded_bytes=500_000), "structure streams"),
        (lambda: build_pdf(page_count=2_001), "page tree"),
    ],
    ids=["one line", "white space", "objects", "stream size", "stream count", "pages"],
)
def test_pdf_with_an_oversized_structure_is_refused(
    api: RentApi, build_content: Callable[[], bytes], expected_reason: str
) -> None:
    response = upload_file(api, build_content())

    assert get_error(response) == (422, "unsupported_file")
    assert expected_reason in response.json["message"]


def test_name_over_200_characters_is_refused(api: RentApi) -> None:
    response = api.post_record("/tenants", {"firstName": "é" * 201, "lastName": "x" * MEGABYTE})

    assert response.json["fields"] == {"firstName": "too_long", "lastName": "too_long"}


def test_eleventh_tenant_is_refused(api: RentApi) -> None:
    response = api.post_lease(tenantIds=[generate_id() for _ in range(11)])

    assert response.json["fields"] == {"tenantIds": "too_many"}


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"remarks": "x" * 2_001}, {"remarks": "too_long"}),
        ({"rooms": [build_room(0)] * 61}, {"rooms": "too_many"}),
        ({"rooms": [build_room(101)]}, {"rooms.0.items": "too_many"}),
        ({"rooms": [build_room(1, 6)]}, {"rooms.0.items.0.photoUrls": "too_many"}),
        ({"rooms": [build_room(100, 5), build_room(1, 1)]}, {"rooms": "too_many"}),
    ],
    ids=["comment", "rooms", "items", "item photos", "photos"],
)
def test_oversized_inspection_is_refused(
    api: RentApi, fields: Record, expected_errors: Record
) -> None:
    assert post_draft(api, **fields).json["fields"] == expected_errors


def test_121st_earlier_month_is_refused(api: RentApi) -> None:
    lease = api.create_lease(startDate="1950-01-01")

    response = api.post_earlier_periods(lease, "2017-03", paid=True)

    assert response.json["fields"] == {"fromMonth": "date_out_of_range"}


def test_101st_email_of_a_trial_day_is_refused(api: RentApi) -> None:
    api.client.patch("/landlord", json={"fullName": "Camille Moreau", "address": "Lyon"})
    receipt = create_receipt(api)
    for _ in range(100):
        get_json(post_send(api, receipt, resend=True))

    assert get_error(post_send(api, receipt, resend=True)) == (409, "daily_email_limit")


def test_sixth_code_of_an_hour_is_refused(api: RentApi) -> None:
    body = {"email": "codes@example.com"}

    statuses = [api.client.post("/auth/code/request", json=body).status_code for _ in range(6)]

    assert statuses == [204, 204, 204, 204, 204, 429]


def test_sixth_guess_of_a_code_is_refused(api: RentApi) -> None:
    body = {"email": "guesses@example.com"}
    api.client.post("/auth/code/request", json=body)
    emails = get_json(api.client.get("/dev/emails"))["items"]
    [code] = [email["subject"][:6] for email in emails if body["email"] in email["to"]]
    for _ in range(5):
        api.client.post("/auth/code/verify", json=body | {"code": "wrong"})

    response = api.client.post("/auth/code/verify", json=body | {"code": code})

    assert get_error(response) == (400, "invalid_code")


def test_list_of_invalid_items_gives_one_error(api: RentApi) -> None:
    response = api.patch_lease({"id": generate_id()}, voidDocumentIds=[0] * 600_000)

    assert len(response.json["fields"]) == 1


def test_map_of_invalid_items_gives_few_errors(api: RentApi) -> None:
    response = post_draft(api, fileHashes=dict.fromkeys(map(str, range(150_000)), 0))

    assert len(response.json["fields"]) <= 2


def test_signed_content_of_unknown_fields_gives_a_short_reply(api: RentApi) -> None:
    draft = get_json(post_draft(api, leaseId=api.create_lease()["id"]))
    report = Report(api, draft, dict.fromkeys(map(str, range(150_000)), 0), signatures=[])

    response = report.post_signing()

    assert response.json["fields"] == {"content": "invalid"}
    assert len(response.data) < 10_000
