from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import Any

import pytest

from quitus.documents import pdf as document_pdf
from tests.pdfs import build_pdf
from tests.rent_api import Record, RentApi, generate_id, get_json


@pytest.fixture
def receipt(api: RentApi) -> Any:
    return api.create_document(api.create_paid_period())


def post_pdf(api: RentApi, document: Record, pdf: bytes) -> Any:
    form = {"id": generate_id(), "documentId": document["id"], "file": (BytesIO(pdf), "a.pdf")}
    return api.client.post("/files", data=form)


def upload_pdf(api: RentApi, document: Record, pdf: bytes) -> None:
    get_json(post_pdf(api, document, pdf))


def edit_every_party(api: RentApi, document: Record) -> None:
    edits = {
        f"/tenants/{document['tenantIds'][0]}": {"lastName": "Durand"},
        f"/properties/{document['propertyId']}": {"address": "1 rue Neuve", "ownerName": "SCI A"},
        "/landlord": {"fullName": "Camille Roux", "documentLanguage": "fr"},
    }
    for path, changes in edits.items():
        get_json(api.client.patch(path, json=changes))


def test_pdf_is_served_under_a_readable_name(api: RentApi, receipt: Record) -> None:
    response = api.client.get(f"/documents/{receipt['id']}/pdf")

    assert response.mimetype == "application/pdf"
    assert response.headers["Content-Disposition"] == (
        "inline; filename=Q-2027-0001_Rent-receipt_2027-04_Lea-Fontaine.pdf"
    )


def test_rendered_pdf_is_stored(api: RentApi, receipt: Record) -> None:
    pdf = api.get_pdf(receipt)

    assert api.client.get(api.get_record("/documents", receipt)["pdfUrl"]).data == pdf


def test_phones_pdf_is_final_when_it_comes_first(api: RentApi, receipt: Record) -> None:
    phone_pdf = build_pdf()

    upload_pdf(api, receipt, phone_pdf)

    assert api.get_pdf(receipt) == phone_pdf


def test_servers_pdf_is_final_when_it_comes_first(api: RentApi, receipt: Record) -> None:
    server_pdf = api.get_pdf(receipt)

    upload_pdf(api, receipt, build_pdf())

    assert api.get_pdf(receipt) == server_pdf


def test_server_renders_the_pdf_after_a_refused_upload(api: RentApi, receipt: Record) -> None:
    post_pdf(api, receipt, b"%PDF-%%EOF")

    assert "Q-2027-0001" in api.get_pdf_text(receipt)


def test_weasyprint_output_is_accepted_as_an_upload(api: RentApi, receipt: Record) -> None:
    assert post_pdf(api, receipt, api.get_pdf(receipt)).status_code == 201


def test_pdf_uploaded_during_rendering_is_accepted_and_final(
    api: RentApi, receipt: Record, monkeypatch: pytest.MonkeyPatch
) -> None:
    phone_pdf = build_pdf()
    executor = ThreadPoolExecutor(max_workers=1)

    def render_during_upload(*_: object) -> bytes:
        # The upload needs the landlord's lock, so it times out if the rendering holds it.
        executor.submit(upload_pdf, api, receipt, phone_pdf).result(timeout=30)
        return build_pdf(page_count=2)

    monkeypatch.setattr(document_pdf, "render_pdf", render_during_upload)

    assert api.get_pdf(receipt) == phone_pdf


def test_void_copy_shows_the_mark(api: RentApi, receipt: Record) -> None:
    live_text = api.get_pdf_text(receipt)

    api.void_document(receipt)

    assert "void" not in live_text.lower()
    assert "void" in api.get_pdf_text(receipt).lower()


def test_void_copy_is_not_stored(api: RentApi, receipt: Record) -> None:
    api.void_document(receipt)

    api.get_pdf(receipt)

    assert api.get_record("/documents", receipt)["pdfUrl"] is None


def test_edits_leave_a_stored_pdf_unchanged(api: RentApi, receipt: Record) -> None:
    original_pdf = api.get_pdf(receipt)

    edit_every_party(api, receipt)

    assert api.get_pdf(receipt) == original_pdf


def test_pdf_first_rendered_after_edits_shows_the_issued_values(
    api: RentApi, receipt: Record
) -> None:
    edit_every_party(api, receipt)

    text = api.get_pdf_text(receipt)

    for issued_value in ("Rent receipt", "Camille Moreau", "Léa Fontaine", "12 quai de Jemmapes"):
        assert issued_value in text
