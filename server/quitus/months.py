"""Calendar months, written as `YYYY-MM` strings so that they sort chronologically."""

import calendar
from datetime import date


def get_month(day: date) -> str:
    return f"{day.year:04d}-{day.month:02d}"


def get_first_day(month: str) -> date:
    return date.fromisoformat(f"{month}-01")


def get_last_day(month: str) -> date:
    first_day = get_first_day(month)
    return first_day.replace(day=calendar.monthrange(first_day.year, first_day.month)[1])


def add_months(month: str, month_count: int) -> str:
    first_day = get_first_day(month)
    year, month_index = divmod(first_day.year * 12 + first_day.month - 1 + month_count, 12)
    return get_month(date(year, month_index + 1, 1))


def list_months(first_month: str, last_month: str) -> list[str]:
    """Return the months from `first_month` to `last_month`, both included."""
    months = []
    month = first_month
    while month <= last_month:
        months.append(month)
        month = add_months(month, 1)
    return months


def add_months_to_date(day: date, month_count: int) -> date:
    """Keep the day of the month, or take the last day of a shorter month."""
    last_day = get_last_day(add_months(get_month(day), month_count))
    return last_day.replace(day=min(day.day, last_day.day))
