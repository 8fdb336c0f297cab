"""Receipts, acknowledgments and notices. Every caller holds the landlord's lock."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import and_, bindparam, select

from quitus.database import db
from quitus.documents.eligibility import require_issuing_allowed
from quitus.documents.issuing import build_document, issue_document
from quitus.documents.models import IS_LIVE_RECEIPT, Document, RentDocumentKind
from quitus.documents.schemas import DocumentCreate
from quitus.documents.snapshot_records import load_parties, serialize_record
from quitus.documents.snapshots import build_rent_snapshot
from quitus.errors import ConflictError
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.payments.models import Payment
from quitus.payments.schemas import PaymentReply
from quitus.properties.models import Property
from quitus.records import build_not_found_error, get_record, list_records
from quitus.rent_periods.debts import load_debts
from quitus.rent_periods.models import RentPeriod
from quitus.rent_periods.schemas import RentPeriodReply

# Every swipe runs these statements, so they are built once.
HAS_REQUESTED_ID = Document.id == bindparam("document_id")
IS_PERIOD_RECEIPT = and_(Document.rent_period_id == bindparam("period_id"), IS_LIVE_RECEIPT)
SELECT_EXISTING_ID = (
    select(Document.id)
    .where(HAS_REQUESTED_ID | IS_PERIOD_RECEIPT)
    .order_by(HAS_REQUESTED_ID.desc())
)
SELECT_PERIOD_WITH_PARENTS = (
    select(RentPeriod, Lease, Property)
    .join(Lease, Lease.id == RentPeriod.lease_id)
    .join(Property, Property.id == Lease.property_id)
    .where(RentPeriod.id == bindparam("period_id"), RentPeriod.landlord_id == bindparam("owner_id"))
)
SELECT_PAYMENTS = (
    select(Payment)
    .where(Payment.rent_period_id == bindparam("period_id"))
    .order_by(Payment.created_at, Payment.id)
)


def issue_requested_document(landlord: Landlord, fields: DocumentCreate) -> Document:
    parameters = {"period_id": fields.rent_period_id, "owner_id": landlord.id}
    # While `row` is referenced, the session finds the lease and the property without a query.
    row = db.session.execute(SELECT_PERIOD_WITH_PARENTS, parameters).one_or_none()
    if row is None:
        raise build_not_found_error(RentPeriod, fields.rent_period_id)
    return issue_rent_document(landlord, row.RentPeriod, fields.kind, fields.id)


def issue_rent_document(
    landlord: Landlord, period: RentPeriod, kind: RentDocumentKind, document_id: UUID | None = None
) -> Document:
    """Issue a document of `period`, unless an existing one answers the request.

    That is the one with `document_id`, the live receipt, or an identical live acknowledgment.
    """
    existing_id = find_existing_id(period, kind, document_id)
    if existing_id is not None:
        return get_record(landlord, Document, existing_id)

    require_issuing_allowed(landlord)
    check_period_allows_kind(period, kind)
    lease = get_record(landlord, Lease, period.lease_id)
    document = build_rent_document(
        lease,
        period,
        document_id=document_id or uuid4(),
        kind=kind,
        parties=load_parties(landlord, lease, period.tenant_ids),
        debts=load_debts(landlord, [period])[period] if kind == "notice" else [],
    )
    if kind == "acknowledgment" and (duplicate := find_live_duplicate(landlord, document)):
        return duplicate
    return issue_document(landlord, document)


def build_rent_document(
    lease: Lease,
    period: RentPeriod,
    *,
    document_id: UUID,
    kind: RentDocumentKind,
    parties: dict[str, Any],
    debts: Sequence[RentPeriod],
) -> Document:
    """A notice lists the `debts` that precede `period` as arrears."""
    payments = list_payments(period)
    records = {
        **parties,
        "rentPeriod": serialize_record(RentPeriodReply, period),
        "payments": [serialize_record(PaymentReply, payment) for payment in payments],
        "earlierPeriods": [
            serialize_record(RentPeriodReply, debt) for debt in debts if debt.month < period.month
        ],
    }
    return build_document(
        lease,
        document_id=document_id,
        kind=kind,
        tenant_ids=period.tenant_ids,
        snapshot=build_rent_snapshot(kind, records),
        rent_period_id=period.id,
        payment_ids=[] if kind == "notice" else [payment.id for payment in payments],
    )


def find_existing_id(
    period: RentPeriod, kind: RentDocumentKind, document_id: UUID | None
) -> UUID | None:
    """Return `document_id` if it is in use, or else, for a receipt, the live one's id."""
    period_id = period.id if kind == "receipt" else None
    if document_id is None and period_id is None:
        return None
    parameters = {"document_id": document_id, "period_id": period_id}
    return db.session.scalar(SELECT_EXISTING_ID, parameters)


def find_live_duplicate(landlord: Landlord, document: Document) -> Document | None:
    """Return the period's live document with the kind, payments and snapshot of `document`.

    Comparing the snapshot lets a reissue with a changed name or address take a new number.
    """
    live_documents = list_records(
        landlord,
        Document,
        Document.rent_period_id == document.rent_period_id,
        Document.kind == document.kind,
        Document.voided_at.is_(None),
    )
    for candidate in live_documents:
        if (
            candidate.payment_ids == document.payment_ids
            and candidate.snapshot == document.snapshot
        ):
            return candidate
    return None


def list_payments(period: RentPeriod) -> list[Payment]:
    if period.paid_cents == 0:
        return []
    return list(db.session.scalars(SELECT_PAYMENTS, {"period_id": period.id}))


def check_period_allows_kind(period: RentPeriod, kind: RentDocumentKind) -> None:
    amounts = f"paidCents is {period.paid_cents} and totalCents is {period.total_cents}"
    if kind == "receipt" and not period.is_receiptable:
        raise ConflictError("period_not_paid", f"A receipt needs payment in full: {amounts}")
    if kind != "receipt" and period.is_paid:
        raise ConflictError("period_already_paid", f"Kind {kind} needs a balance: {amounts}")
    if kind == "acknowledgment" and period.paid_cents == 0:
        raise ConflictError("period_has_no_payment", "An acknowledgment needs a payment")
