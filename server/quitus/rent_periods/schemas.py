from datetime import date
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement

from quitus.api.fields import Month, RecordIds
from quitus.api.paging import PageQuery, PageReply
from quitus.api.schemas import Schema
from quitus.records import match_fields
from quitus.rent_periods.models import Adjustment, RentPeriod
from quitus.rent_periods.rules import RentPeriodStatus
from quitus.sync.collections import register_collection

MAX_ADJUSTMENT_COUNT = 10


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


class RentPeriodPage(PageReply[RentPeriodReply]):
    pass


class RentPeriodQuery(PageQuery):
    lease_id: UUID | None = None
    month: Month | None = None

    def build_conditions(self) -> list[ColumnElement[bool]]:
        return match_fields(RentPeriod, lease_id=self.lease_id, month=self.month)


class RentPeriodCreate(Schema):
    lease_id: UUID
    month: Month


class RentPeriodPatch(Schema):
    adjustments: list[Adjustment] = Field(max_length=MAX_ADJUSTMENT_COUNT)
    void_document_ids: RecordIds = Field(
        default=[], description="The period's live documents, which become void."
    )
