from datetime import date, timedelta

from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.letters.revisions import find_open_revision_date, is_rent_frozen
from quitus.months import get_month
from quitus.notifications.models import NotificationKind
from quitus.notifications.service import notify_once_about_period, notify_once_about_revision
from quitus.records import find_record, list_records
from quitus.rent_periods.creation import build_period
from quitus.rent_periods.models import RentPeriod
from quitus.rent_periods.rules import get_last_on_time_date, get_rent_period_id

LATE_REMINDER_DAY = 3
# A rentLate reminder missed in an outage is created up to this day. The other kinds expire.
LAST_LATE_REMINDER_DAY = 10
# A period's grace ends within the month of its due date.
MAX_GRACE_DAYS = 31


def create_due_reminders(landlord: Landlord, active_leases: list[Lease]) -> None:
    today = landlord.get_today()
    tomorrow = today + timedelta(days=1)
    oldest_due_date = today - timedelta(days=LAST_LATE_REMINDER_DAY + MAX_GRACE_DAYS)
    stored_periods = list_records(
        landlord,
        RentPeriod,
        RentPeriod.due_date.between(oldest_due_date, tomorrow),
        ~RentPeriod.backfilled,
    )
    for period in stored_periods + build_unstored_periods(landlord, active_leases, tomorrow):
        kind = get_reminder_kind(landlord, period, today)
        if kind is not None and not period.is_paid:
            notify_once_about_period(kind, period)


def create_revision_reminders(landlord: Landlord, active_leases: list[Lease]) -> None:
    """Notify once in the month before each revision date."""
    today = landlord.get_today()
    for lease in active_leases:
        revision_date = find_open_revision_date(lease, today)
        if revision_date and today <= revision_date and not is_rent_frozen(landlord, lease):
            notify_once_about_revision(lease, revision_date)


def get_reminder_kind(
    landlord: Landlord, period: RentPeriod, today: date
) -> NotificationKind | None:
    days_until_due = (period.due_date - today).days
    days_late = (today - get_last_on_time_date(period.due_date, period.grace_end_date)).days
    if days_until_due == 1 and landlord.remind_day_before:
        return "rentDueTomorrow"
    if days_until_due == 0 and landlord.remind_on_due_date:
        return "rentDueToday"
    if LATE_REMINDER_DAY <= days_late <= LAST_LATE_REMINDER_DAY and landlord.remind_when_late:
        return "rentLate"
    return None


def build_unstored_periods(
    landlord: Landlord, leases: list[Lease], due_date: date
) -> list[RentPeriod]:
    """With due day 1 and no lead time, the period does not exist yet on the day before.

    The results have the ids of the future rows, and are never added to the session.
    """
    month = get_month(due_date)
    return [
        build_period(lease, month)
        for lease in leases
        if lease.schedule.includes_month(month)
        and lease.schedule.get_due_date(month) == due_date
        and find_record(landlord, RentPeriod, get_rent_period_id(lease.id, month)) is None
    ]
