"""The statement that settles a deposit (loi 89-462, art. 22)."""

from collections import Counter

from quitus.documents.eligibility import require_issuing_allowed
from quitus.documents.issuing import build_document, issue_document
from quitus.documents.models import Document
from quitus.documents.snapshot_records import load_parties, serialize_record
from quitus.errors import ConflictError
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.leases.schemas import LeaseReply
from quitus.leases.terms import get_term_on
from quitus.letters.rules import get_deposit_payment_id
from quitus.letters.schemas import Deduction, DepositStatementCreate
from quitus.letters.snapshots import build_deposit_snapshot
from quitus.payments.models import Payment
from quitus.records import find_record, get_record, has_records, list_records
from quitus.rent_periods.creation import build_period
from quitus.rent_periods.models import RentPeriod
from quitus.rent_periods.rules import get_rent_period_id


def issue_deposit_statement(landlord: Landlord, fields: DepositStatementCreate) -> Document:
    lease = get_record(landlord, Lease, fields.lease_id)
    require_issuing_allowed(landlord)
    if not lease.deposit_cents:
        raise ConflictError("deposit_missing", f"Lease {lease.id} has no depositCents")
    if lease.keys_returned_on is None:
        raise ConflictError("keys_not_returned", f"Lease {lease.id} has no keysReturnedOn")
    if has_live_statement(landlord, lease):
        raise ConflictError("deposit_already_settled", f"Lease {lease.id} has a live statement")
    check_rent_deductions(landlord, lease, fields.deductions)

    last_day = min(lease.keys_returned_on, lease.end_date or lease.keys_returned_on)
    tenant_ids = get_term_on(lease.terms, last_day).tenant_ids
    records = {
        **load_parties(landlord, lease, tenant_ids),
        **fields.model_dump(mode="json"),
        "lease": serialize_record(LeaseReply, lease),
    }
    document = build_document(
        lease,
        document_id=fields.id,
        kind="depositStatement",
        tenant_ids=tenant_ids,
        snapshot=build_deposit_snapshot(records),
    )
    return issue_document(landlord, document)


def has_live_statement(landlord: Landlord, lease: Lease) -> bool:
    return has_records(
        landlord,
        Document,
        Document.lease_id == lease.id,
        Document.kind == "depositStatement",
        Document.voided_at.is_(None),
    )


def check_rent_deductions(landlord: Landlord, lease: Lease, deductions: list[Deduction]) -> None:
    """Refuse rent that is not owed, such as a month whose payment another phone has recorded."""
    deducted_cents_by_month: Counter[str] = Counter()
    for deduction in deductions:
        if deduction.month is not None:
            deducted_cents_by_month[deduction.month] += deduction.amount_cents

    void_statements = list_records(
        landlord, Document, Document.lease_id == lease.id, Document.kind == "depositStatement"
    )
    for month, deducted_cents in deducted_cents_by_month.items():
        # A void statement keeps its payments, so its replacement deducts that rent again.
        allocated_cents = sum_allocated_cents(landlord, void_statements, month)
        max_cents = get_balance_cents(landlord, lease, month) + allocated_cents
        if deducted_cents > max_cents:
            message = f"The deduction for {month} is {deducted_cents} cents, above {max_cents}"
            raise ConflictError("deduction_exceeds_balance", message)


def get_balance_cents(landlord: Landlord, lease: Lease, month: str) -> int:
    if not lease.schedule.includes_month(month):
        return 0
    # The phone can deduct a scheduled month before the server has stored its period.
    stored_period = find_record(landlord, RentPeriod, get_rent_period_id(lease.id, month))
    period = stored_period or build_period(lease, month)
    return max(period.total_cents - period.paid_cents, 0)


def sum_allocated_cents(landlord: Landlord, statements: list[Document], month: str) -> int:
    """Return what `statements` paid from the deposit on the rent of `month`."""
    payment_ids = [get_deposit_payment_id(statement.id, month) for statement in statements]
    payments = list_records(landlord, Payment, Payment.id.in_(payment_ids))
    return sum(payment.amount_cents for payment in payments)
