"""Numbers and inserts documents of any kind. Every caller holds the landlord's lock."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from quitus.database import db
from quitus.documents.models import Document, DocumentKind
from quitus.documents.numbering import count_documents, format_document_number
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease


def build_document(
    lease: Lease,
    *,
    document_id: UUID,
    kind: DocumentKind,
    tenant_ids: list[UUID],
    snapshot: dict[str, Any],
    rent_period_id: UUID | None = None,
    inspection_id: UUID | None = None,
    payment_ids: list[UUID] | None = None,
) -> Document:
    """Return a document that has no number or date until it is issued."""
    return Document(
        id=document_id,
        landlord_id=lease.landlord_id,
        kind=kind,
        lease_id=lease.id,
        property_id=lease.property_id,
        tenant_ids=tenant_ids,
        rent_period_id=rent_period_id,
        inspection_id=inspection_id,
        payment_ids=payment_ids or [],
        snapshot=snapshot,
    )


def issue_document(landlord: Landlord, document: Document) -> Document:
    issue_documents(landlord, document.kind, [document])
    return document


def issue_documents(landlord: Landlord, kind: DocumentKind, documents: Sequence[Document]) -> None:
    """Number and insert `documents`, all of `kind`. The caller has checked that it may."""
    today = landlord.get_today()
    first_sequence_number = count_documents(landlord, kind, today.year) + 1
    for sequence_number, document in enumerate(documents, start=first_sequence_number):
        document.number = format_document_number(kind, today.year, sequence_number)
        document.issued_on = today
    db.session.add_all(documents)
    db.session.flush()
