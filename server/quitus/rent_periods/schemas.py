from datetime import date
from uuid import UUID

from quitus.api.schemas import Schema
from quitus.rent_periods.models import Adjustment, RentPeriod, RentPeriodStatus
from quitus.sync.collections import register_collection


@register_collection(RentPeriod)
class RentPeriodReply(Schema):
    id: UUID
    lease_id: UUID
    month: str
    period_start: date
    period_end: date
    due_date: date
    grace_end_date: date | None
    rent_cents: int
    charges_cents: int
    adjustments: list[Adjustment]
    total_cents: int
    tenant_ids: list[UUID]
    backfilled: bool
    paid_cents: int
    status: RentPeriodStatus
