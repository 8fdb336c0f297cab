"""The PDFs and photos of an archive, loaded one at a time."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import date
from functools import partial
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement

from quitus.database import db
from quitus.documents.models import Document
from quitus.documents.pdf import build_document_content, load_document_pdf
from quitus.exports.labels import LABELS, ArchiveLabels
from quitus.exports.names import UniqueNames, join_slugs
from quitus.files.service import find_file, read_file
from quitus.inspections.draft import InspectionDraft
from quitus.inspections.models import Inspection
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.properties.models import Property
from quitus.records import RecordT, list_records, select_records
from quitus.rendering.file_names import build_file_name
from quitus.rendering.templating import get_labels


@dataclass(frozen=True, kw_only=True)
class Entry:
    kind: Literal["document", "photo"]
    path: str
    # None for a photo that a draft references and that no phone has uploaded.
    read_content: Callable[[], bytes] | None
    property_label: str
    day: date
    title: str
    number: str = ""
    details: str
    status: str


def iterate_records(
    landlord: Landlord, model: type[RecordT], *conditions: ColumnElement[bool]
) -> Iterator[RecordT]:
    """Yield the matching records, oldest first, without a cursor: the caller may commit."""
    statement = select_records(landlord, model).where(*conditions).with_only_columns(model.id)
    for record_id in db.session.scalars(statement.order_by(model.created_at, model.id)).all():
        record = db.session.get(model, record_id)
        if record is not None:
            yield record


def iterate_entries(landlord: Landlord) -> Iterator[Entry]:
    labels = LABELS[landlord.app_language]
    directories = UniqueNames(labels.records_directory)
    for rented_property in iterate_records(landlord, Property):
        property_id, label = rented_property.id, rented_property.label
        directory = directories.allocate_name(join_slugs(label) or labels.property)
        for document in iterate_records(landlord, Document, Document.property_id == property_id):
            yield build_document_entry(landlord, document, label, directory)
        yield from iterate_photo_entries(landlord, property_id, label, directory)


def build_document_entry(
    landlord: Landlord, document: Document, property_label: str, directory: str
) -> Entry:
    content = build_document_content(document)
    labels = get_labels(document.kind, landlord.app_language)
    # December's receipt belongs to its rent's year, even when it was issued in January.
    month = document.snapshot.get("period", {}).get("month", document.issued_on.isoformat())
    return Entry(
        kind="document",
        path=f"{directory}/{month[:4]}/{build_file_name(content)}",
        read_content=partial(load_document_pdf, landlord, document),
        property_label=property_label,
        day=document.issued_on,
        title=labels["title"],
        number=document.number,
        details=", ".join(document.snapshot["tenantNames"]),
        status=labels["void"] if content.is_void else "",
    )


def iterate_photo_entries(
    landlord: Landlord, property_id: UUID, property_label: str, directory: str
) -> Iterator[Entry]:
    labels = LABELS[landlord.app_language]
    titles = get_labels("inspection", landlord.app_language)["titles"]
    lease_ids = [
        lease.id for lease in list_records(landlord, Lease, Lease.property_id == property_id)
    ]
    subdirectories = UniqueNames()
    for inspection in iterate_records(landlord, Inspection, Inspection.lease_id.in_(lease_ids)):
        draft = InspectionDraft.model_validate(inspection.draft)
        title = titles[inspection.kind]
        status = labels.draft if inspection.status == "draft" else ""
        subdirectory = subdirectories.allocate_name(join_slugs(str(draft.date), title, status))
        for photo_number, (url, caption) in enumerate(list_photos(draft, labels), start=1):
            stored_file = find_file(landlord, url)
            name = f"{join_slugs(f'{photo_number:03d}', *caption)}.{url.rpartition('.')[2]}"
            yield Entry(
                kind="photo",
                path=f"{directory}/{draft.date.year}/{subdirectory}/{name}",
                read_content=partial(read_file, stored_file) if stored_file else None,
                property_label=property_label,
                day=draft.date,
                title=labels.photo,
                details=", ".join([title, *caption]),
                status=status if stored_file else labels.not_uploaded,
            )


def list_photos(draft: InspectionDraft, labels: ArchiveLabels) -> list[tuple[str, list[str]]]:
    """Return the URL and the parts of the caption of each photo that `draft` added."""
    return [
        *((url, [labels.meters[kind]]) for kind, url in draft.meter_photo_urls.items()),
        *(
            (url, [room.name, item.name])
            for room in draft.rooms
            for item in room.items
            for url in item.photo_urls
        ),
        *((url, [labels.photo]) for url in draft.photo_urls),
    ]
