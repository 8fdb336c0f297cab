"""Pro-rata and status of a rent period.

The app's implementation is in `src/domain/rentPeriods.js`.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import groupby
from typing import Literal
from uuid import UUID, uuid5

from quitus.leases.schedule import LeaseSchedule
from quitus.leases.terms import LeaseTerm, get_term_on
from quitus.months import get_first_day, get_last_day, get_month

RentPeriodStatus = Literal["due", "partial", "paid", "late"]


@dataclass(frozen=True)
class PeriodValues:
    """The fields of a rent period that its lease determines."""

    period_start: date
    period_end: date
    due_date: date
    grace_end_date: date | None
    rent_cents: int
    charges_cents: int
    tenant_ids: list[UUID]
    backfilled: bool


def get_rent_period_id(lease_id: UUID, month: str) -> UUID:
    """The phone derives the same id, so either side can create the period."""
    return uuid5(lease_id, month)


def prorate_cents(cents: int, day_count: int, month_day_count: int) -> int:
    """Round half up in integers: `round` rounds half to even, and floats lose the half."""
    return (2 * cents * day_count + month_day_count) // (2 * month_day_count)


def build_period_values(
    schedule: LeaseSchedule, terms: Sequence[LeaseTerm], month: str
) -> PeriodValues | None:
    """Return the lease's dates and amounts for `month`, or None when it is outside the lease."""
    if not schedule.includes_month(month):
        return None

    last_day = get_last_day(month)
    period_start = max(get_first_day(month), schedule.start_date)
    period_end = min(last_day, schedule.end_date or last_day)
    daily_terms = [
        get_term_on(terms, period_start + timedelta(days=day_index))
        for day_index in range((period_end - period_start).days + 1)
    ]
    tenant_ids = (tenant_id for term in daily_terms for tenant_id in term.tenant_ids)
    return PeriodValues(
        period_start=period_start,
        period_end=period_end,
        due_date=schedule.get_due_date(month),
        grace_end_date=schedule.created_on if get_month(schedule.created_on) == month else None,
        rent_cents=_prorate_runs((term.rent_cents for term in daily_terms), last_day.day),
        charges_cents=_prorate_runs((term.charges_cents for term in daily_terms), last_day.day),
        tenant_ids=list(dict.fromkeys(tenant_ids)),
        backfilled=month < schedule.get_first_month(),
    )


def get_last_on_time_date(due_date: date, grace_end_date: date | None) -> date:
    return max(due_date, grace_end_date or due_date)


def get_rent_period_status(
    *, total_cents: int, paid_cents: int, due_date: date, grace_end_date: date | None, today: date
) -> RentPeriodStatus:
    if paid_cents >= total_cents:
        return "paid"
    if today > get_last_on_time_date(due_date, grace_end_date):
        return "late"
    return "partial" if paid_cents > 0 else "due"


def _prorate_runs(monthly_cents_by_day: Iterable[int], month_day_count: int) -> int:
    """Round each run of days at one monthly amount on its own, then add the runs."""
    return sum(
        prorate_cents(monthly_cents, len(list(days)), month_day_count)
        for monthly_cents, days in groupby(monthly_cents_by_day)
    )
