"""Changes stored periods, and voids the documents that the change contradicts."""

from collections.abc import Collection, Mapping
from dataclasses import asdict
from typing import Any
from uuid import UUID

from sqlalchemy import exists, select

from quitus.database import db
from quitus.documents.automatic_receipts import send_automatic_receipt
from quitus.documents.models import Document
from quitus.documents.voiding import void_period_documents
from quitus.errors import ConflictError, InvalidFieldError
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.records import delete_record, get_record, list_records, update_record
from quitus.rent_periods.models import RentPeriod
from quitus.rent_periods.rules import build_period_values
from quitus.rent_periods.schemas import RentPeriodPatch
from quitus.sends.models import SendLog

PeriodChanges = Mapping[str, Any]

# A change to one of these fields makes the period's documents wrong.
DOCUMENTED_FIELDS = frozenset(
    {"period_start", "period_end", "rent_cents", "charges_cents", "adjustments", "tenant_ids"}
)
ZERO_AMOUNTS: PeriodChanges = {"rent_cents": 0, "charges_cents": 0, "adjustments": []}


def recompute_lease_periods(
    landlord: Landlord, lease: Lease, void_document_ids: Collection[UUID]
) -> None:
    """Bring the stored periods in line with the lease's dates and terms."""
    periods = list_records(landlord, RentPeriod, RentPeriod.lease_id == lease.id)
    used_period_ids = list_used_period_ids(periods)
    changes_by_period: dict[RentPeriod, PeriodChanges] = {}
    for period in periods:
        values = build_period_values(lease.schedule, lease.terms, period.month)
        is_used = period.id in used_period_ids
        if values is None and not is_used:
            db.session.delete(period)
        elif values is None:
            changes_by_period[period] = ZERO_AMOUNTS
        else:
            due_date = max(period.due_date, values.period_start) if is_used else values.due_date
            changes_by_period[period] = asdict(values) | {"due_date": due_date}
    apply_period_changes(landlord, changes_by_period, void_document_ids)


def update_adjustments(landlord: Landlord, period: RentPeriod, patch: RentPeriodPatch) -> None:
    sum_cents = period.sum_line_cents(patch.adjustments)
    # An earlier lease change may have left a negative sum, which an edit need not clear.
    if sum_cents < min(period.sum_line_cents(period.adjustments), 0):
        message = f"adjustments would make totalCents {sum_cents}"
        raise InvalidFieldError("adjustments", "total_negative", message)
    changes = {"adjustments": patch.adjustments}
    apply_period_changes(landlord, {period: changes}, patch.void_document_ids)


def delete_period(landlord: Landlord, period: RentPeriod) -> None:
    """Delete an earlier or coming month that was added by mistake."""
    if list_used_period_ids([period]):
        raise ConflictError("period_in_use", f"Period {period.month} has payments or documents")
    lease = get_record(landlord, Lease, period.lease_id)
    if period.month in lease.schedule.list_scheduled_months(landlord.get_today()):
        message = f"Month {period.month} is in the schedule of lease {lease.id}"
        raise ConflictError("period_scheduled", message)
    delete_record(period)


def apply_period_changes(
    landlord: Landlord,
    changes_by_period: Mapping[RentPeriod, PeriodChanges],
    void_document_ids: Collection[UUID],
) -> None:
    contradicted_period_ids = [
        period.id
        for period, changes in changes_by_period.items()
        if any(getattr(period, name) != changes[name] for name in DOCUMENTED_FIELDS & set(changes))
    ]
    # Read before voiding, which cancels the queued sends.
    sent_period_ids = list_sent_receipt_period_ids(landlord, contradicted_period_ids)
    void_period_documents(landlord, contradicted_period_ids, void_document_ids)
    for period, changes in changes_by_period.items():
        was_paid = period.is_paid
        update_record(period, changes)
        # A reduction above the rent stays whole, so it applies again if the lease is extended.
        period.total_cents = max(period.sum_line_cents(period.adjustments), 0)
        if not was_paid or period.id in sent_period_ids:
            send_automatic_receipt(landlord, period)


def list_sent_receipt_period_ids(landlord: Landlord, period_ids: Collection[UUID]) -> set[UUID]:
    """Return those of `period_ids` whose live receipt has a send that is not cancelled."""
    if not period_ids:
        return set()
    receipts = list_records(
        landlord,
        Document,
        Document.rent_period_id.in_(period_ids),
        Document.kind == "receipt",
        Document.voided_at.is_(None),
        exists().where(SendLog.document_id == Document.id, SendLog.state != "cancelled"),
    )
    return {receipt.rent_period_id for receipt in receipts if receipt.rent_period_id}


def list_used_period_ids(periods: list[RentPeriod]) -> set[UUID]:
    """Return the ids of the periods that have a payment or a document, void or not."""
    documented_ids = db.session.scalars(
        select(Document.rent_period_id).where(
            Document.rent_period_id.in_([period.id for period in periods])
        )
    ).all()
    return {period.id for period in periods if period.paid_cents or period.id in documented_ids}
