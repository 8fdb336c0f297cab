from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from sqlalchemy import ColumnElement

from quitus.api.fields import (
    AmountCents,
    CalendarDate,
    Flag,
    Month,
    NonNegativeAmountCents,
    RecordIds,
)
from quitus.api.paging import PageQuery, PageReply
from quitus.api.schemas import PatchSchema, Schema, build_omittable_field
from quitus.leases.models import Lease, LeaseStatus
from quitus.leases.terms import LeaseTerm
from quitus.records import contains_id, match_fields
from quitus.sync.collections import register_collection

MAX_TENANT_COUNT = 10


def remove_duplicates(record_ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(record_ids))


TenantIds = Annotated[
    list[UUID], Field(min_length=1, max_length=MAX_TENANT_COUNT), AfterValidator(remove_duplicates)
]
DueDay = Annotated[int, Field(strict=True, ge=1, le=28)]
NoticeLeadDays = Annotated[int, Field(strict=True, ge=0, le=15)]
Quarter = Annotated[int, Field(strict=True, ge=1, le=4)]


@register_collection(Lease)
class LeaseReply(Schema):
    id: UUID
    property_id: UUID
    tenant_ids: list[UUID]
    start_date: date
    end_date: date | None
    rent_cents: int
    charges_cents: int
    due_day: int
    notice_lead_days: int
    auto_send_notice: bool
    auto_send_receipt: bool
    status: LeaseStatus
    terms: list[LeaseTerm]
    created_on: date
    first_month: str
    revision_date: date | None
    revision_quarter: int | None
    deposit_cents: int | None
    deposit_received_on: date | None
    keys_returned_on: date | None
    exit_matches_entry: bool | None


class LeasePage(PageReply[LeaseReply]):
    pass


class LeaseQuery(PageQuery):
    property_id: UUID | None = None
    tenant_id: UUID | None = None

    def build_conditions(self) -> list[ColumnElement[bool]]:
        conditions = match_fields(Lease, property_id=self.property_id)
        if self.tenant_id is not None:
            conditions.append(contains_id(Lease.terms, str(self.tenant_id)))
        return conditions


class LeaseCreate(Schema):
    id: UUID
    property_id: UUID
    tenant_ids: TenantIds
    start_date: CalendarDate
    end_date: CalendarDate | None = None
    rent_cents: AmountCents
    charges_cents: NonNegativeAmountCents = 0
    due_day: DueDay
    notice_lead_days: NoticeLeadDays = 5
    auto_send_notice: Flag = False
    auto_send_receipt: Flag = False
    created_on: CalendarDate | None = Field(
        default=None,
        description="The day on which the lease was entered. Today if omitted or after tomorrow.",
    )
    revision_date: CalendarDate | None = None
    revision_quarter: Quarter | None = None
    deposit_cents: NonNegativeAmountCents | None = None
    deposit_received_on: CalendarDate | None = None
    keys_returned_on: CalendarDate | None = None
    exit_matches_entry: Flag | None = None


class LeasePatch(PatchSchema):
    property_id: UUID = build_omittable_field()
    tenant_ids: TenantIds = build_omittable_field()
    start_date: CalendarDate = build_omittable_field()
    end_date: CalendarDate | None = build_omittable_field()
    rent_cents: AmountCents = build_omittable_field()
    charges_cents: NonNegativeAmountCents = build_omittable_field()
    due_day: DueDay = build_omittable_field()
    notice_lead_days: NoticeLeadDays = build_omittable_field()
    auto_send_notice: Flag = build_omittable_field()
    auto_send_receipt: Flag = build_omittable_field()
    revision_date: CalendarDate | None = build_omittable_field()
    revision_quarter: Quarter | None = build_omittable_field()
    deposit_cents: NonNegativeAmountCents | None = build_omittable_field()
    deposit_received_on: CalendarDate | None = build_omittable_field()
    keys_returned_on: CalendarDate | None = build_omittable_field()
    exit_matches_entry: Flag | None = build_omittable_field()
    effective_date: CalendarDate | None = Field(
        default=None, description="Required with rentCents, chargesCents or tenantIds."
    )
    void_document_ids: RecordIds = Field(
        default=[], description="The live documents of the changed periods, which become void."
    )


class EarlierPeriodsCreate(Schema):
    from_month: Month
    paid: Flag
