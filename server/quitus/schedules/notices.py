from datetime import date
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
from quitus.sends.blockers import Blocker, find_limit_blocker, find_recipient_blocker
from quitus.sends.models import SendLog
from quitus.sends.recipients import list_tenants
from quitus.sends.service import queue_send
from quitus.subscriptions.service import has_active_subscription


def issue_due_notices(landlord: Landlord, notice_day: date) -> None:
    """Queue the notices owed at 09:00 on `notice_day`. A blocked one is tried again next day."""
    if not has_active_subscription(landlord):
        return
    for period in list_periods_owed_a_notice(landlord, notice_day):
        blocker = find_notice_blocker(landlord, period)
        if blocker is None:
            queue_send(issue_rent_document(landlord, period, "notice"), automatic=True)
        else:
            notify_once_about_period(
                "sendBlocked", period, blocker.tenant_id, documentKind="notice", reason=blocker.code
            )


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


def find_notice_blocker(landlord: Landlord, period: RentPeriod) -> Blocker | None:
    """Checked before issuing, so that a notice that cannot leave takes no number."""
    if not has_complete_profile(landlord):
        return Blocker("profile_incomplete", "The landlord needs a fullName and an address")
    return find_recipient_blocker(list_tenants(period.tenant_ids)) or find_limit_blocker(landlord)
