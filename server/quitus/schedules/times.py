"""Wall-clock arithmetic in a landlord's time zone."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta, tzinfo

NOTICE_TIME = time(9)
MIDNIGHT = time(0)


def get_instant(day: date, time_of_day: time, time_zone: tzinfo | None) -> datetime:
    """A time that daylight saving skips falls an hour later; a repeated one, the first time."""
    return datetime.combine(day, time_of_day, time_zone).astimezone(UTC)


def has_time_passed(local_now: datetime, time_of_day: time) -> bool:
    return get_instant(local_now.date(), time_of_day, local_now.tzinfo) <= local_now.astimezone(UTC)


def get_last_notice_day(local_now: datetime) -> date:
    """Return the date of the most recent 09:00."""
    return local_now.date() - timedelta(days=0 if has_time_passed(local_now, NOTICE_TIME) else 1)


def get_next_instant(local_now: datetime, times_of_day: Iterable[time]) -> datetime:
    """Return the earliest occurrence, strictly after `local_now`, of one of `times_of_day`."""
    instants = (
        get_instant(local_now.date() + timedelta(days=day_offset), time_of_day, local_now.tzinfo)
        for time_of_day in times_of_day
        for day_offset in range(3)
    )
    return min(instant for instant in instants if instant > local_now.astimezone(UTC))
