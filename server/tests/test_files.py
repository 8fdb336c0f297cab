import hashlib
from io import BytesIO
from pathlib import Path
from typing import Any
from uuid import uuid4

import pytest
from PIL import Image

from quitus.files.storage import DirectoryFileStorage
from tests.pdfs import build_pdf
from tests.support import ApiClient

MEGABYTE = 1024 * 1024
PDF = build_pdf()


def build_image(image_format: str, size: tuple[int, int] = (64, 48)) -> bytes:
    output = BytesIO()
    Image.new("1", size).save(output, image_format)
    return output.getvalue()


def upload_file(client: ApiClient, content: bytes, **fields: Any) -> Any:
    form = {"id": str(uuid4()), "file": (BytesIO(content), "../upload.exe")} | fields
    return client.post("/files", data=form)


@pytest.mark.parametrize(
    ("content", "extension", "mime_type"),
    [
        (build_image("JPEG"), "jpg", "image/jpeg"),
        (build_image("PNG"), "png", "image/png"),
        (PDF, "pdf", "application/pdf"),
    ],
    ids=["jpeg", "png", "pdf"],
)
def test_upload_is_identified_by_content_and_served_unchanged(
    client: ApiClient, content: bytes, extension: str, mime_type: str
) -> None:
    reply = upload_file(client, content).json

    download = client.get(reply["url"])

    assert reply["url"] == f"/files/{reply['id']}.{extension}"
    assert reply["sha256"] == hashlib.sha256(content).hexdigest()
    assert (download.data, download.mimetype) == (content, mime_type)


def test_repeated_upload_gives_the_same_reply(client: ApiClient) -> None:
    first_reply = upload_file(client, PDF).json

    assert upload_file(client, PDF, id=first_reply["id"]).json == first_reply


def test_stored_file_cannot_be_replaced(client: ApiClient) -> None:
    file_id = upload_file(client, PDF).json["id"]

    assert upload_file(client, build_image("PNG"), id=file_id).json["code"] == "file_id_in_use"


def test_file_is_served_only_to_its_owner(client: ApiClient, other_client: ApiClient) -> None:
    assert other_client.get(upload_file(client, PDF).json["url"]).status_code == 404


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_image("GIF"), build_image("JPEG")[:-20], PDF[:-20]],
    ids=["empty", "svg", "gif", "truncated jpeg", "truncated pdf"],
)
def test_unsupported_content_is_refused(client: ApiClient, content: bytes) -> None:
    assert upload_file(client, content).json["code"] == "unsupported_file"


@pytest.mark.parametrize(
    "content",
    [
        b"%PDF-%%EOF",
        PDF.replace(b"/Pages", b"/Other"),
        build_pdf(page_count=0),
        build_pdf(password="secret"),
        build_pdf(password=""),
    ],
    ids=["markers only", "no page tree", "no page", "encrypted", "encrypted without a password"],
)
def test_unreadable_pdf_is_refused(client: ApiClient, content: bytes) -> None:
    assert upload_file(client, content).json["code"] == "unsupported_file"


def test_upload_without_a_file_names_the_field(client: ApiClient) -> None:
    assert list(client.post("/files", data={"id": str(uuid4())}).json["fields"]) == ["file"]


def test_image_over_10_megabytes_is_refused(client: ApiClient) -> None:
    content = build_image("JPEG") + bytes(10 * MEGABYTE)

    assert upload_file(client, content).json["code"] == "file_too_large"


def test_image_over_40_megapixels_is_refused(client: ApiClient) -> None:
    content = build_image("PNG", (8_000, 5_001))

    assert upload_file(client, content).json["code"] == "file_too_large"


@pytest.mark.parametrize(("megabytes", "expected_status"), [(11, 201), (61, 413)])
def test_pdf_limit_is_60_megabytes(client: ApiClient, megabytes: int, expected_status: int) -> None:
    content = build_pdf(padding_bytes=megabytes * MEGABYTE)

    assert upload_file(client, content).status_code == expected_status


def test_uploaded_image_can_be_the_signature(client: ApiClient) -> None:
    url = upload_file(client, build_image("PNG")).json["url"]

    assert client.patch("/landlord", json={"signatureUrl": url}).json["signatureUrl"] == url


def test_signature_must_be_uploaded_first(client: ApiClient) -> None:
    response = client.patch("/landlord", json={"signatureUrl": f"/files/{uuid4()}.png"})

    assert response.json["fields"] == {"signatureUrl": "file_missing"}


def test_failed_write_leaves_no_partial_file(files_directory: Path) -> None:
    landlord_id = uuid4()
    source = BytesIO(PDF)
    source.close()

    with pytest.raises(ValueError, match="closed file"):
        DirectoryFileStorage(files_directory).write_file(landlord_id, "receipt.pdf", source)

    assert list((files_directory / str(landlord_id)).iterdir()) == []
