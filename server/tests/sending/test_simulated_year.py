"""Six leases through 2027 with the phone off: both daylight-saving changes and two outages.

Tenants with 15 days' notice pay the day after it. Tenants with none never pay.
"""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dev.fake_push import FakePush
from quitus.landlords.models import Landlord
from tests.factories import subscribe_landlord
from tests.rent_api import RentApi
from tests.sending.support import register_device, run_jobs_at
from tests.smtp_sink import SmtpSink
from tests.support import FrozenClock

PARIS = ZoneInfo("Europe/Paris")
FIRST_DAY = date(2026, 12, 10)
LAST_DAY = date(2027, 12, 31)
OUTAGE_DAYS = {
    start + timedelta(days=offset)
    for start in [date(2027, 6, 13), date(2027, 9, 30)]
    for offset in range(3)
}
DUE_DAYS = [1, 5, 28]
MONTHS = range(1, 13)
REMINDER_OFFSETS = {"rentDueTomorrow": -1, "rentDueToday": 0, "rentLate": 3}

# (tenant, document prefix or reminder kind, local time)
Event = tuple[str, str, str]


def format_local_time(instant: datetime) -> str:
    return f"{instant.astimezone(PARIS):%Y-%m-%d %H:%M}"


def list_ticks() -> Iterator[datetime]:
    for offset in range((LAST_DAY - FIRST_DAY).days + 1):
        day = FIRST_DAY + timedelta(days=offset)
        if day not in OUTAGE_DAYS:
            yield datetime.combine(day, time(8, 59), PARIS)
            yield datetime.combine(day, time(9), PARIS)


def list_payment_days(due_day: int) -> dict[date, str]:
    days = {date(2027, month, due_day) - timedelta(days=14): f"2027-{month:02}" for month in MONTHS}
    return {date(2027, 6, 17) if day in OUTAGE_DAYS else day: month for day, month in days.items()}


def build_expected_emails() -> list[Event]:
    emails = {
        (f"due{due_day}lead{lead}", "A", f"{date(2027, month, due_day) - timedelta(lead)} 09:00")
        for due_day in DUE_DAYS
        for lead in [0, 15]
        for month in MONTHS
    }
    # After the first outage the notice is sent immediately. The second ends after its due date.
    emails -= {("due28lead15", "A", "2027-06-13 09:00"), ("due1lead0", "A", "2027-10-01 09:00")}
    emails |= {("due28lead15", "A", "2027-06-16 08:59")}
    emails |= {
        (f"due{due_day}lead15", "Q", f"{day} 09:00")
        for due_day in DUE_DAYS
        for day in list_payment_days(due_day)
    }
    return sorted(emails)


def build_expected_reminders() -> list[Event]:
    reminders = {
        (f"due{due_day}lead0", kind, f"{day} 09:00")
        for due_day in DUE_DAYS
        for month in MONTHS
        for kind, offset in REMINDER_OFFSETS.items()
        if (day := date(2027, month, due_day) + timedelta(offset)) not in OUTAGE_DAYS
    }
    return sorted(reminders | {("due28lead0", "rentLate", "2027-10-03 09:00")})


def list_captured_emails(smtp_sink: SmtpSink) -> list[Event]:
    return sorted(
        (
            email.get_addresses("To")[0].partition("@")[0],
            next(iter(email.get_attachments()))[0],
            format_local_time(email.message["Date"].datetime),
        )
        for email in smtp_sink.emails
    )


def test_year_gives_exactly_the_expected_periods_emails_and_reminders(
    api: RentApi, landlord: Landlord, clock: FrozenClock, smtp_sink: SmtpSink, push: FakePush
) -> None:
    clock.set_now(f"{FIRST_DAY}T00:00Z")
    api.client.patch("/landlord", json={"reminderTime": "09:00"})
    subscribe_landlord(landlord)
    register_device(api)
    leases = {
        (due_day, lead): api.create_lease(
            tenantIds=[api.create_tenant(lastName=name, email=f"{name}@example.com")["id"]],
            startDate="2027-01-01",
            endDate="2027-12-31",
            dueDay=due_day,
            noticeLeadDays=lead,
            autoSendNotice=True,
            autoSendReceipt=True,
        )
        for due_day in DUE_DAYS
        for lead in [0, 15]
        for name in [f"due{due_day}lead{lead}"]
    }
    reminders: list[Event] = []

    for tick in list_ticks():
        clock.set_now(tick.isoformat())
        for due_day in DUE_DAYS if tick.hour == 9 else []:
            if month := list_payment_days(due_day).get(tick.date()):
                period = api.ensure_period(leases[due_day, 15], month)
                api.create_payment(period, paidOn=str(tick.date()))
        run_jobs_at(clock, tick.isoformat())
        reminders += [
            (item.message.body.split()[1][:-1], item.message.data["kind"], format_local_time(tick))
            for item in push.pushes
        ]
        push.pushes.clear()

    expected_months = [f"2027-{month:02}" for month in MONTHS]
    assert [api.list_months(lease) for lease in leases.values()] == [expected_months] * 6
    assert list_captured_emails(smtp_sink) == build_expected_emails()
    assert sorted(reminders) == build_expected_reminders()
