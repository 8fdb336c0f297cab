from collections.abc import Collection
from uuid import UUID

from quitus.context import get_now
from quitus.documents.models import Document
from quitus.errors import ConflictError
from quitus.landlords.models import Landlord
from quitus.payments.models import Payment
from quitus.records import list_records
from quitus.sends.service import cancel_queued_sends


def void_document(document: Document) -> Document:
    if document.kind == "inspection":
        raise ConflictError("inspection_locked", f"Signed report {document.number} is final")
    if document.voided_at is None:
        document.voided_at = get_now()
        cancel_queued_sends([document.id])
    return document


def void_payment_documents(landlord: Landlord, payment: Payment) -> list[Document]:
    """Void and return the live documents that counted `payment`."""
    return [
        void_document(document)
        for document in list_live_documents(landlord, [payment.rent_period_id])
        if payment.id in document.payment_ids
    ]


def void_period_documents(
    landlord: Landlord, period_ids: Collection[UUID], approved_ids: Collection[UUID]
) -> None:
    """Void the live documents of `period_ids`, which must all be in `approved_ids`."""
    documents = list_live_documents(landlord, period_ids)
    unapproved_numbers = [item.number for item in documents if item.id not in approved_ids]
    if unapproved_numbers:
        message = f"voidDocumentIds must include {', '.join(unapproved_numbers)}"
        raise ConflictError("documents_affected", message)
    for document in documents:
        void_document(document)


def list_live_documents(landlord: Landlord, period_ids: Collection[UUID]) -> list[Document]:
    return list_records(
        landlord, Document, Document.rent_period_id.in_(period_ids), Document.voided_at.is_(None)
    )
