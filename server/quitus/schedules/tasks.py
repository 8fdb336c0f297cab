from datetime import time, timedelta
from uuid import UUID

from quitus.jobs.claims import process_next_due_row
from quitus.jobs.runner import Job
from quitus.leases.models import Lease
from quitus.leases.service import advance_leases
from quitus.notifications.service import prune_notifications
from quitus.records import get_record, list_records
from quitus.schedules.models import Schedule
from quitus.schedules.notices import issue_due_notices
from quitus.schedules.reminders import create_due_reminders, create_revision_reminders
from quitus.schedules.times import (
    MIDNIGHT,
    NOTICE_TIME,
    get_last_notice_day,
    get_next_instant,
    has_time_passed,
)
from quitus.sync.versions import lock_landlord


def run_next_schedule() -> bool:
    return process_next_due_row(Schedule.next_run_at, run_schedule, Schedule.attempts)


def run_schedule(landlord_id: UUID) -> None:
    """Do all that is owed by now, so that a run after an outage catches up."""
    landlord = lock_landlord(landlord_id)
    schedule = get_record(landlord, Schedule, landlord_id)
    local_now = landlord.get_local_now()
    reminder_time = time.fromisoformat(landlord.reminder_time)

    active_leases = list_records(landlord, Lease, Lease.status == "active")
    advance_leases(landlord, active_leases)
    notice_day = get_last_notice_day(local_now)
    if schedule.notices_issued_on != notice_day:
        issue_due_notices(landlord, notice_day)
        schedule.notices_issued_on = notice_day
    if has_time_passed(local_now, reminder_time):
        create_due_reminders(landlord, active_leases)
        create_revision_reminders(landlord, active_leases)
    prune_notifications(landlord)
    schedule.attempts = 0
    schedule.next_run_at = get_next_instant(local_now, [MIDNIGHT, NOTICE_TIME, reminder_time])


JOBS = [Job("run_schedules", timedelta(seconds=10), run_next_schedule)]
