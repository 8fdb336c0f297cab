from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select

from quitus.database import db
from quitus.documents.eligibility import find_profile_blocker
from quitus.documents.issuing import issue_documents
from quitus.documents.models import Document
from quitus.documents.rent_documents import build_rent_document
from quitus.documents.snapshot_records import serialize_parties
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.notifications.service import notify_once_about_period
from quitus.properties.models import Property
from quitus.rent_periods.debts import load_debts
from quitus.rent_periods.models import RentPeriod
from quitus.schedules.times import NOTICE_TIME, get_instant
from quitus.sends.blockers import count_remaining_sends, find_limit_blocker, find_recipient_blocker
from quitus.sends.models import SendLog
from quitus.sends.service import build_send
from quitus.subscriptions.service import has_active_subscription
from quitus.tenants.loading import load_tenants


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
    tenants_by_id = {tenant.id: tenant for tenant in load_tenants(landlord.id, tenant_ids)}
    debts_by_period = load_debts(landlord, periods)
    remaining_send_count = count_remaining_sends(landlord)

    documents: list[Document] = []
    sends: list[SendLog] = []
    for due_notice in due_notices:
        period = due_notice.period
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
            debts=debts_by_period[period],
        )
        documents.append(document)
        sends.append(build_send(document, tenants, uuid4(), automatic=True))
    issue_documents(landlord, "notice", documents)
    db.session.add_all(sends)


def list_due_notices(landlord: Landlord, notice_day: date) -> list[DueNotice]:
    notice_instant = get_instant(notice_day, NOTICE_TIME, ZoneInfo(landlord.time_zone))
    has_sent_notice = exists().where(
        Document.rent_period_id == RentPeriod.id,
        Document.kind == "notice",
        SendLog.document_id == Document.id,
        SendLog.state != "cancelled",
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
            ~has_sent_notice,
            Lease.auto_send_notice,
            Lease.auto_send_notice_since <= notice_instant,
        )
        .order_by(RentPeriod.due_date, Lease.created_at, Lease.id)
    )
    return [
        DueNotice(period, lease, rented_property)
        for period, lease, rented_property in db.session.execute(statement)
        if lease.schedule.get_notice_date(period.due_date) <= notice_day
    ]
