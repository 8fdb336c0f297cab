from quitus.documents.eligibility import require_issuing_allowed
from quitus.documents.issuing import build_document, issue_document
from quitus.documents.models import Document
from quitus.documents.snapshot_records import load_parties, serialize_record
from quitus.errors import ConflictError
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.letters.schemas import OverdueReminderCreate
from quitus.letters.snapshots import build_reminder_snapshot
from quitus.records import get_record
from quitus.rent_periods.debts import load_debts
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
            serialize_record(RentPeriodReply, debt)
            for debt in load_debts(landlord, [period])[period]
            if debt.status == "late"
        ],
    }
    document = build_document(
        lease,
        document_id=fields.id,
        kind="overdueReminder",
        tenant_ids=period.tenant_ids,
        snapshot=build_reminder_snapshot(records),
        rent_period_id=period.id,
    )
    return issue_document(landlord, document)
