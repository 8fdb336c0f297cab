"""The unpaid periods that a notice or an overdue reminder may claim."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from quitus.landlords.models import Landlord
from quitus.records import list_records
from quitus.rent_periods.models import RentPeriod


def load_debts(
    landlord: Landlord, periods: Sequence[RentPeriod]
) -> dict[RentPeriod, list[RentPeriod]]:
    """Map each of `periods` to the unpaid periods of its lease that its tenants owe."""
    is_in_leases = RentPeriod.lease_id.in_({period.lease_id for period in periods})
    unpaid_periods_by_lease_id: dict[UUID, list[RentPeriod]] = defaultdict(list)
    for unpaid_period in list_records(landlord, RentPeriod, is_in_leases, ~RentPeriod.is_paid):
        unpaid_periods_by_lease_id[unpaid_period.lease_id].append(unpaid_period)
    return {
        period: [
            unpaid_period
            for unpaid_period in unpaid_periods_by_lease_id[period.lease_id]
            if unpaid_period.is_owed_by(period.tenant_ids)
        ]
        for period in periods
    }
