"""The months and dates that a lease owes.

The app's implementation is in `src/domain/leases.js`.
"""

from dataclasses import dataclass
from datetime import date, timedelta

from quitus.months import add_months, get_first_day, get_month, list_months

MAX_EARLIER_MONTH_COUNT = 120


@dataclass(frozen=True)
class LeaseSchedule:
    start_date: date
    end_date: date | None
    due_day: int
    notice_lead_days: int
    created_on: date

    def get_first_month(self) -> str:
        """Return the first scheduled month: a lease entered long after its start has no arrears.

        It is after the end month for a lease that ended before the month of entry.
        """
        return get_month(max(self.start_date, self.created_on))

    def includes_month(self, month: str) -> bool:
        is_after_end = self.end_date is not None and month > get_month(self.end_date)
        return month >= get_month(self.start_date) and not is_after_end

    def has_ended(self, today: date) -> bool:
        return self.end_date is not None and self.end_date < today

    def get_due_date(self, month: str) -> date:
        return max(get_first_day(month).replace(day=self.due_day), self.start_date)

    def get_notice_date(self, due_date: date) -> date:
        return due_date - timedelta(days=self.notice_lead_days)

    def list_scheduled_months(self, today: date) -> list[str]:
        """Return the months whose period must exist by `today`.

        The first month's period exists from the start. A later one exists from the 1st of its
        month, or from its notice date when that is earlier.
        """
        first_month = self.get_first_month()
        next_month = add_months(get_month(today), 1)
        is_next_notice_due = self.get_notice_date(self.get_due_date(next_month)) <= today
        last_month = max(first_month, next_month if is_next_notice_due else get_month(today))
        return list_months(first_month, self._cap_at_end_month(last_month))

    def list_earlier_months(self) -> list[str]:
        """Return the months before the first month that can be added, oldest first."""
        first_month = self.get_first_month()
        oldest_month = add_months(first_month, -MAX_EARLIER_MONTH_COUNT)
        last_month = self._cap_at_end_month(add_months(first_month, -1))
        return list_months(max(get_month(self.start_date), oldest_month), last_month)

    def _cap_at_end_month(self, month: str) -> str:
        return min(month, get_month(self.end_date)) if self.end_date else month
