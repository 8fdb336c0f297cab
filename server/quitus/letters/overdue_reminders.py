from quitus.documents.issuing import issue_document, require_issuing_allowed
from quitus.documents.models import Document
from quitus.documents.snapshots import load_parties, serialize_record
from quitus.errors import ConflictError
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.letters.schemas import OverdueReminderCreate
from quitus.letters.snapshots import build_reminder_snapshot
from quitus.records import get_record, list_records
from quitus.rent_periods.models import RentPeriod
from quitus.rent_periods.schemas import RentPeriodReply


def issue_overdue_reminder(landlord: Landlord, fields: OverdueReminderCreate) -> Document:
    period = get_record(landlord, RentPeriod, fields.rent_period_id)
    require_issuing_allowed(landlord)
    if period.status != "late":
        raise ConflictError("period_not_late", f"Period {period.month} has status {period.status}")

    lease = get_record(landlord, Lease, period.lease_id)
    records = {
        **load_parties(landlord, lease, period.tenant_ids),
        "latePeriods": [
            serialize_record(RentPeriodReply, late_period)
            for late_period in list_reminder_periods(landlord, period)
        ],
    }
    return issue_document(
        landlord,
        lease,
        document_id=fields.id,
        kind="overdueReminder",
        tenant_ids=period.tenant_ids,
        snapshot=build_reminder_snapshot(records),
        rent_period_id=period.id,
    )


def list_reminder_periods(landlord: Landlord, period: RentPeriod) -> list[RentPeriod]:
    """List the lease's late periods that every tenant of `period` owes."""
    unpaid_periods = list_records(
        landlord, RentPeriod, RentPeriod.lease_id == period.lease_id, ~RentPeriod.is_paid
    )
    return [
        other
        for other in unpaid_periods
        if other.status == "late" and set(period.tenant_ids) <= set(other.tenant_ids)
    ]
