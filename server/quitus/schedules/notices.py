from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import and_, exists, select

from quitus.database import db
from quitus.documents.eligibility import find_profile_blocker
from quitus.documents.issuing import issue_documents
from quitus.documents.models import Document
from quitus.documents.rent_documents import build_rent_document, list_payments
from quitus.documents.snapshot_records import serialize_parties
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.notifications.service import notify_once_about_period
from quitus.properties.models import Property
from quitus.records import list_records
from quitus.rent_periods.debts import load_debts
from quitus.rent_periods.models import RentPeriod
from quitus.schedules.times import NOTICE_TIME, get_instant
from quitus.sends.blockers import count_remaining_sends, find_limit_blocker, find_recipient_blocker
from quitus.sends.models import SendLog
from quitus.sends.service import build_send
from quitus.subscriptions.service import has_active_subscription
from quitus.tenants.loading import load_tenants_by_id

IS_SENT_NOTICE = and_(
    Document.kind == "notice",
    exists().where(SendLog.document_id == Document.id, SendLog.state != "cancelled"),
)


@dataclass(frozen=True)
class DueNotice:
    period: RentPeriod
    lease: Lease
    rented_property: Property


def issue_due_notices(landlord: Landlord, notice_day: date) -> None:
    """Queue the notices owed at 09:00 on `notice_day`. A blocked one is tried again next day."""
    if not has_active_subscription(landlord):
        return
    if due_notices := list_due_notices(landlord, notice_day):
        queue_notices(landlord, due_notices)


def queue_notices(landlord: Landlord, due_notices: Sequence[DueNotice]) -> None:
    periods = [due_notice.period for due_notice in due_notices]
    tenant_ids = [tenant_id for period in periods for tenant_id in period.tenant_ids]
    tenants_by_id = load_tenants_by_id(landlord.id, tenant_ids)
    debts_by_period = load_debts(landlord, periods)
    remaining_send_count = count_remaining_sends(landlord)

    documents: list[Document] = []
    sends: list[SendLog] = []
    for due_notice in due_notices:
        period = due_notice.period
        # A document never names a deleted tenant, which delivery relies on.
        if any(tenant_id not in tenants_by_id for tenant_id in period.tenant_ids):
            continue
        tenants = [tenants_by_id[tenant_id] for tenant_id in period.tenant_ids]
        # Checked before issuing, so that a notice that cannot be sent takes no number.
        blocker = (
            find_profile_blocker(landlord)
            or find_recipient_blocker(tenants)
            or find_limit_blocker(remaining_send_count - len(sends))
        )
        if blocker is not None:
            notify_once_about_period(
                "sendBlocked", period, blocker.tenant_id, documentKind="notice", reason=blocker.code
            )
            continue
        document = build_rent_document(
            due_notice.lease,
            period,
            document_id=uuid4(),
            kind="notice",
            parties=serialize_parties(landlord, due_notice.rented_property, tenants),
            payments=list_payments(period),
            debts=debts_by_period[period],
        )
        documents.append(document)
        sends.append(build_send(document, tenants, uuid4(), automatic=True))
    issue_documents(landlord, "notice", documents)
    db.session.add_all(sends)


def list_due_notices(landlord: Landlord, notice_day: date) -> list[DueNotice]:
    notice_instant = get_instant(notice_day, NOTICE_TIME, ZoneInfo(landlord.time_zone))
    has_live_sent_notice = exists().where(
        Document.rent_period_id == RentPeriod.id, IS_SENT_NOTICE, Document.voided_at.is_(None)
    )
    statement = (
        select(RentPeriod, Lease, Property)
        .join(Lease, Lease.id == RentPeriod.lease_id)
        .join(Property, Property.id == Lease.property_id)
        .where(
            RentPeriod.landlord_id == landlord.id,
            RentPeriod.due_date >= landlord.get_today(),
            ~RentPeriod.is_paid,
            ~RentPeriod.backfilled,
            ~has_live_sent_notice,
            Lease.auto_send_notice,
            Lease.auto_send_notice_since <= notice_instant,
        )
        .order_by(RentPeriod.due_date, Lease.created_at, Lease.id)
    )
    due_notices = [
        DueNotice(period, lease, rented_property)
        for period, lease, rented_property in db.session.execute(statement)
        if lease.schedule.get_notice_date(period.due_date) <= notice_day
    ]
    return omit_repeated_notices(landlord, due_notices) if due_notices else []


def omit_repeated_notices(landlord: Landlord, due_notices: Sequence[DueNotice]) -> list[DueNotice]:
    """Omit those that would repeat their period's latest sent notice, which is void."""
    periods_by_id = {due_notice.period.id: due_notice.period for due_notice in due_notices}
    is_in_periods = Document.rent_period_id.in_(list(periods_by_id))
    # The notices come oldest first, so the latest one of each period overwrites the others.
    latest_notices_by_period_id = {
        notice.rent_period_id: notice
        for notice in list_records(landlord, Document, IS_SENT_NOTICE, is_in_periods)
    }
    notified_period_ids = {
        period_id
        for period_id, notice in latest_notices_by_period_id.items()
        if period_id and matches_period(notice, periods_by_id[period_id])
    }
    return [item for item in due_notices if item.period.id not in notified_period_ids]


def matches_period(notice: Document, period: RentPeriod) -> bool:
    """Whether `notice` has the present tenants, dates and amounts of `period`.

    The app's implementation is in `src/domain/automaticNotices.js`.
    """
    billed_values = {
        "periodStart": period.period_start.isoformat(),
        "periodEnd": period.period_end.isoformat(),
        "rentCents": period.rent_cents,
        "chargesCents": period.charges_cents,
        "totalCents": period.total_cents,
    }
    return notice.tenant_ids == period.tenant_ids and all(
        notice.snapshot["period"][field] == value for field, value in billed_values.items()
    )
