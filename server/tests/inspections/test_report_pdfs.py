from io import BytesIO

from pypdf import PdfReader

from tests.inspections.reports import Report, upload_image
from tests.rent_api import Record, RentApi, extract_pdf_text, generate_id, get_json


def count_distinct_images(pdf: bytes) -> int:
    return len({image.data for page in PdfReader(BytesIO(pdf)).pages for image in page.images})


def upload_distinct_image(api: RentApi, extension: str, index: int) -> Record:
    color = f"rgb({index * 4}, {255 - index * 4}, 90)"
    file = get_json(upload_image(api, f"/files/{generate_id()}{extension}", color))
    return {"url": file["url"], "sha256": file["sha256"]}


def replace_signature_images(api: RentApi, report: Report) -> None:
    for index, signature in enumerate(report.signatures):
        file = upload_distinct_image(api, ".png", index)
        signature.update(signatureUrl=file["url"], sha256=file["sha256"])


def replace_photos(api: RentApi, report: Report, photo_count: int) -> None:
    files = [upload_distinct_image(api, ".jpg", index) for index in range(photo_count)]
    report.content.update(files=files, meterPhotos=[])
    for room in report.content["rooms"]:
        room["photos"] = []
    report.content["rooms"][0]["photos"] = [
        {
            "number": number,
            "url": file["url"],
            "caption": "Sol",
            "meterKind": None,
            "isEntry": False,
        }
        for number, file in enumerate(files, start=1)
    ]


def test_pdf_prints_the_content_hash(api: RentApi, entry: Report) -> None:
    inspection = get_json(entry.post_signing())

    assert inspection["contentHash"] in api.get_pdf_text(entry.get_document())


def test_three_tenants_are_named_with_their_signatures(
    api: RentApi, lease: Record, entry: Report
) -> None:
    tenant_id = api.create_tenant(firstName="Noé", lastName="Perrin")["id"]
    api.patch_lease(lease, tenantIds=[*lease["tenantIds"], tenant_id], effectiveDate="2024-09-01")
    entry.content["tenants"].append({"id": tenant_id, "fullName": "Noé Perrin"})
    entry.content["tenantNames"].append("Noé Perrin")
    entry.signatures.append(entry.signatures[1] | {"tenantId": tenant_id, "name": "Noé Perrin"})
    replace_signature_images(api, entry)
    replace_photos(api, entry, photo_count=0)
    get_json(entry.post_signing())

    pdf = api.get_pdf(entry.get_document())

    for name in ("Léa Fontaine", "Zoé D'Haëne-Œuvray", "Noé Perrin"):
        assert name in extract_pdf_text(pdf)
    assert count_distinct_images(pdf) == 4


def test_pdf_holds_all_60_photos_and_3_signatures(api: RentApi, entry: Report) -> None:
    replace_signature_images(api, entry)
    replace_photos(api, entry, photo_count=60)
    get_json(entry.post_signing())

    assert count_distinct_images(api.get_pdf(entry.get_document())) == 63
