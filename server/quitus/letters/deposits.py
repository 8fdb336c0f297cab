"""The statement that settles a deposit (loi 89-462, art. 22)."""

from quitus.documents.eligibility import require_issuing_allowed
from quitus.documents.issuing import build_document, issue_document
from quitus.documents.models import Document
from quitus.documents.snapshot_records import load_parties, serialize_record
from quitus.errors import ConflictError
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.leases.schemas import LeaseReply
from quitus.leases.terms import get_term_on
from quitus.letters.schemas import DepositStatementCreate
from quitus.letters.snapshots import build_deposit_snapshot
from quitus.records import get_record, has_records


def issue_deposit_statement(landlord: Landlord, fields: DepositStatementCreate) -> Document:
    lease = get_record(landlord, Lease, fields.lease_id)
    require_issuing_allowed(landlord)
    if not lease.deposit_cents:
        raise ConflictError("deposit_missing", f"Lease {lease.id} has no depositCents")
    if lease.keys_returned_on is None:
        raise ConflictError("keys_not_returned", f"Lease {lease.id} has no keysReturnedOn")
    if has_live_statement(landlord, lease):
        raise ConflictError("deposit_already_settled", f"Lease {lease.id} has a live statement")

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
