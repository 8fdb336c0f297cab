"""Receipts, acknowledgments and notices. Every caller holds the landlord's lock."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Boolean, and_, bindparam, select

from quitus.database import db
from quitus.documents.eligibility import require_issuing_allowed
from quitus.documents.issuing import build_document, issue_document
from quitus.documents.models import IS_LIVE_RECEIPT, Document, RentDocumentKind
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
from quitus.subscriptions.models import Subscription

# Every swipe runs these statements, so they are built once.
HAS_REQUESTED_ID = Document.id == bindparam("document_id")
IS_PERIOD_RECEIPT = and_(
    bindparam("is_receipt", type_=Boolean),
    Document.rent_period_id == bindparam("period_id"),
    IS_LIVE_RECEIPT,
)
SELECT_EXISTING_ID = (
    select(Document.id)
    .where(HAS_REQUESTED_ID | IS_PERIOD_RECEIPT)
    .order_by(HAS_REQUESTED_ID.desc())
    .limit(1)
)
# One row for each payment, or a single row without one.
SELECT_PERIOD_RECORDS = (
    select(RentPeriod, Lease, Property, Subscription, Payment)
    .add_columns(SELECT_EXISTING_ID.label("existing_id"))
    .join(Lease, Lease.id == RentPeriod.lease_id)
    .join(Property, Property.id == Lease.property_id)
    .join(Subscription, Subscription.id == RentPeriod.landlord_id)
    .outerjoin(Payment, Payment.rent_period_id == RentPeriod.id)
    .where(RentPeriod.id == bindparam("period_id"), RentPeriod.landlord_id == bindparam("owner_id"))
    .order_by(Payment.created_at, Payment.id)
)
SELECT_PAYMENTS = (
    select(Payment)
    .where(Payment.rent_period_id == bindparam("period_id"))
    .order_by(Payment.created_at, Payment.id)
)


def issue_rent_document(
    landlord: Landlord, period_id: UUID, kind: RentDocumentKind, document_id: UUID | None = None
) -> Document:
    """Issue a document of the period, unless an existing one answers the request.

    That is the one with `document_id`, the live receipt, or an identical live acknowledgment.
    """
    parameters = {
        "owner_id": landlord.id,
        "period_id": period_id,
        "document_id": document_id,
        "is_receipt": kind == "receipt",
    }
    # While `rows` is referenced, the session finds its records without a query.
    rows = db.session.execute(SELECT_PERIOD_RECORDS, parameters).all()
    if not rows:
        raise build_not_found_error(RentPeriod, period_id)
    period, lease, existing_id = rows[0].RentPeriod, rows[0].Lease, rows[0].existing_id
    if existing_id is not None:
        return get_record(landlord, Document, existing_id)

    require_issuing_allowed(landlord)
    check_period_allows_kind(period, kind)
    document = build_rent_document(
        lease,
        period,
        document_id=document_id or uuid4(),
        kind=kind,
        parties=load_parties(landlord, lease, period.tenant_ids),
        payments=[row.Payment for row in rows if row.Payment is not None],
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
    payments: Sequence[Payment],
    debts: Sequence[RentPeriod],
) -> Document:
    """A notice lists the `debts` that precede `period` as arrears."""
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
