"""Creates the periods of a lease: scheduled, requested, or earlier than its first month."""

from collections.abc import Iterable, Sequence
from dataclasses import asdict
from uuid import UUID, uuid5

from sqlalchemy import select

from quitus.database import db
from quitus.errors import InvalidFieldError
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.leases.schedule import MAX_EARLIER_MONTH_COUNT
from quitus.months import add_months, get_month
from quitus.payments.models import Payment
from quitus.records import add_record, find_record
from quitus.rent_periods.models import RentPeriod
from quitus.rent_periods.rules import build_period_values, get_rent_period_id

MAX_COMING_MONTH_COUNT = 120


def create_scheduled_periods(landlord: Landlord, leases: Sequence[Lease]) -> None:
    today = landlord.get_today()
    stored_months_by_lease_id = load_stored_months(leases)
    db.session.add_all(
        build_period(lease, month)
        for lease in leases
        for month in lease.schedule.list_scheduled_months(today)
        if month not in stored_months_by_lease_id[lease.id]
    )
    db.session.flush()


def ensure_period(landlord: Landlord, lease: Lease, month: str) -> RentPeriod:
    """Return the period of `month`, creating it if the lease has none yet."""
    existing_period = find_record(landlord, RentPeriod, get_rent_period_id(lease.id, month))
    if existing_period is not None:
        return existing_period

    latest_month = max(lease.first_month, get_month(landlord.get_today()))
    min_month = add_months(lease.first_month, -MAX_EARLIER_MONTH_COUNT)
    max_month = add_months(latest_month, MAX_COMING_MONTH_COUNT)
    if not min_month <= month <= max_month:
        message = f"month must be {min_month} to {max_month}"
        raise InvalidFieldError("month", "date_out_of_range", message)
    return add_record(build_period(lease, month))


def create_earlier_periods(lease: Lease, from_month: str, *, is_paid: bool) -> None:
    earlier_months = lease.schedule.list_earlier_months()
    if from_month not in earlier_months:
        message = (
            f"fromMonth must be one of the lease's last {MAX_EARLIER_MONTH_COUNT} months"
            f" before {lease.first_month}"
        )
        raise InvalidFieldError("fromMonth", "date_out_of_range", message)

    stored_months = load_stored_months([lease])[lease.id]
    months = [month for month in earlier_months if month >= from_month]
    for period in add_periods(lease, [month for month in months if month not in stored_months]):
        if is_paid and not period.is_paid:
            period.paid_cents = period.total_cents
            db.session.add(build_backfill_payment(period))


def load_stored_months(leases: Sequence[Lease]) -> dict[UUID, set[str]]:
    months_by_lease_id: dict[UUID, set[str]] = {lease.id: set() for lease in leases}
    statement = select(RentPeriod.lease_id, RentPeriod.month).where(
        RentPeriod.lease_id.in_(list(months_by_lease_id))
    )
    for lease_id, month in db.session.execute(statement):
        months_by_lease_id[lease_id].add(month)
    return months_by_lease_id


def add_periods(lease: Lease, months: Iterable[str]) -> list[RentPeriod]:
    periods = [build_period(lease, month) for month in months]
    db.session.add_all(periods)
    db.session.flush()
    return periods


def build_period(lease: Lease, month: str) -> RentPeriod:
    values = build_period_values(lease.schedule, lease.terms, month)
    if values is None:
        raise InvalidFieldError("month", "month_outside_lease", f"{month} is outside the lease")
    return RentPeriod(
        id=get_rent_period_id(lease.id, month),
        landlord_id=lease.landlord_id,
        lease_id=lease.id,
        month=month,
        adjustments=[],
        total_cents=values.rent_cents + values.charges_cents,
        paid_cents=0,
        **asdict(values),
    )


def build_backfill_payment(period: RentPeriod) -> Payment:
    """The phone derives the same id, so its pending copy is replaced by this one."""
    return Payment(
        id=uuid5(period.id, "backfill"),
        landlord_id=period.landlord_id,
        rent_period_id=period.id,
        amount_cents=period.total_cents,
        paid_on=period.due_date,
        method="transfer",
    )
