from datetime import date
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select

from quitus.database import db
from quitus.documents.issuing import has_complete_profile, issue_rent_document
from quitus.documents.models import Document
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.notifications.service import notify_once_about_period
from quitus.rent_periods.models import RentPeriod
from quitus.schedules.times import NOTICE_TIME, get_instant
from quitus.sends.blockers import (
    Blocker,
    count_remaining_sends,
    find_limit_blocker,
    find_recipient_blocker,
)
from quitus.sends.models import SendLog
from quitus.sends.recipients import list_tenants
from quitus.sends.service import build_send
from quitus.subscriptions.service import get_subscription


def issue_due_notices(landlord: Landlord, notice_day: date) -> None:
    """Queue the notices owed at 09:00 on `notice_day`. A blocked one is tried again next day."""
    # The session finds the subscription and tenants without a query while these names hold them.
    subscription = get_subscription(landlord)
    periods = list_periods_owed_a_notice(landlord, notice_day) if subscription.active else []
    if not periods:
        return
    tenant_ids = [tenant_id for period in periods for tenant_id in period.tenant_ids]
    tenants_by_id = {tenant.id: tenant for tenant in list_tenants(tenant_ids)}
    remaining_send_count = count_remaining_sends(landlord)
    sends: list[SendLog] = []
    for period in periods:
        tenants = [tenants_by_id[tenant_id] for tenant_id in period.tenant_ids]
        # Checked before issuing, so that a notice that cannot be sent takes no number.
        blocker = (
            find_profile_blocker(landlord)
            or find_recipient_blocker(tenants)
            or find_limit_blocker(remaining_send_count - len(sends))
        )
        if blocker is None:
            notice = issue_rent_document(landlord, period, "notice")
            sends.append(build_send(notice, tenants, uuid4(), automatic=True))
        else:
            notify_once_about_period(
                "sendBlocked", period, blocker.tenant_id, documentKind="notice", reason=blocker.code
            )
    db.session.add_all(sends)


def list_periods_owed_a_notice(landlord: Landlord, notice_day: date) -> list[RentPeriod]:
    notice_instant = get_instant(notice_day, NOTICE_TIME, ZoneInfo(landlord.time_zone))
    has_sent_notice = exists().where(
        Document.rent_period_id == RentPeriod.id,
        Document.kind == "notice",
        SendLog.document_id == Document.id,
        SendLog.state != "cancelled",
    )
    statement = (
        select(RentPeriod, Lease)
        .join(Lease)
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
        period
        for period, lease in db.session.execute(statement)
        if lease.schedule.get_notice_date(period.due_date) <= notice_day
    ]


def find_profile_blocker(landlord: Landlord) -> Blocker | None:
    if not has_complete_profile(landlord):
        return Blocker("profile_incomplete", "The landlord needs a fullName and an address")
    return None
