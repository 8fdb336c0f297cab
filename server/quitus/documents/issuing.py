"""Creates numbered documents. Every caller holds the landlord's lock."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from quitus.database import db
from quitus.documents.models import IS_LIVE_RECEIPT, Document, DocumentKind, RentDocumentKind
from quitus.documents.numbering import allocate_document_number
from quitus.documents.snapshots import load_rent_snapshot
from quitus.errors import ConflictError
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.payments.models import Payment
from quitus.records import add_record, find_record, get_record, list_records
from quitus.rent_periods.models import RentPeriod
from quitus.subscriptions.service import has_active_subscription, require_active_subscription

SELECT_LIVE_RECEIPT = select(Document).where(
    Document.rent_period_id == bindparam("period_id"), IS_LIVE_RECEIPT
)


def issue_document(
    landlord: Landlord,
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
    """Number and insert a document of any kind. The caller has checked that it may be issued."""
    today = landlord.get_today()
    return add_record(
        Document(
            id=document_id,
            landlord_id=landlord.id,
            kind=kind,
            number=allocate_document_number(landlord, kind, today.year),
            issued_on=today,
            lease_id=lease.id,
            property_id=lease.property_id,
            tenant_ids=tenant_ids,
            rent_period_id=rent_period_id,
            inspection_id=inspection_id,
            payment_ids=payment_ids or [],
            snapshot=snapshot,
        )
    )


def issue_rent_document(
    landlord: Landlord, period: RentPeriod, kind: RentDocumentKind, document_id: UUID | None = None
) -> Document:
    """Issue a document of `period`, or return the one with `document_id` or the live receipt."""
    existing_document = find_record(landlord, Document, document_id) if document_id else None
    if existing_document is None and kind == "receipt":
        existing_document = find_live_receipt(period)
    if existing_document is not None:
        return existing_document

    require_issuing_allowed(landlord)
    check_period_allows_kind(period, kind)
    lease = get_record(landlord, Lease, period.lease_id)
    is_of_period = Payment.rent_period_id == period.id
    payments = list_records(landlord, Payment, is_of_period) if period.paid_cents else []
    return issue_document(
        landlord,
        lease,
        document_id=document_id or uuid4(),
        kind=kind,
        tenant_ids=period.tenant_ids,
        snapshot=load_rent_snapshot(landlord, lease, period, kind, payments),
        rent_period_id=period.id,
        payment_ids=[] if kind == "notice" else [payment.id for payment in payments],
    )


def find_live_receipt(period: RentPeriod) -> Document | None:
    return db.session.scalar(SELECT_LIVE_RECEIPT, {"period_id": period.id})


def can_issue_documents(landlord: Landlord) -> bool:
    return has_complete_profile(landlord) and has_active_subscription(landlord)


def require_issuing_allowed(landlord: Landlord) -> None:
    require_active_subscription(landlord)
    if not has_complete_profile(landlord):
        raise ConflictError("profile_incomplete", "The landlord needs a fullName and an address")


def has_complete_profile(landlord: Landlord) -> bool:
    return bool(landlord.full_name and landlord.address)


def check_period_allows_kind(period: RentPeriod, kind: RentDocumentKind) -> None:
    amounts = f"paidCents is {period.paid_cents} and totalCents is {period.total_cents}"
    if kind == "receipt" and not period.is_receiptable:
        raise ConflictError("period_not_paid", f"A receipt needs payment in full: {amounts}")
    if kind != "receipt" and period.is_paid:
        raise ConflictError("period_already_paid", f"Kind {kind} needs a balance: {amounts}")
    if kind == "acknowledgment" and period.paid_cents == 0:
        raise ConflictError("period_has_no_payment", "An acknowledgment needs a payment")
