from datetime import date, datetime
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement

from quitus.api.fields import AmountCents, CalendarDate, Flag, OptionalName
from quitus.api.paging import PageQuery, PageReply
from quitus.api.schemas import PatchSchema, Schema, build_omittable_field
from quitus.payments.models import Payment, PaymentMethod
from quitus.records import match_fields
from quitus.sync.collections import register_collection


@register_collection(Payment)
class PaymentReply(Schema):
    id: UUID
    rent_period_id: UUID
    amount_cents: int
    paid_on: date
    method: PaymentMethod
    payer_name: str | None
    created_at: datetime


class PaymentPage(PageReply[PaymentReply]):
    pass


class PaymentQuery(PageQuery):
    rent_period_id: UUID | None = None

    def build_conditions(self) -> list[ColumnElement[bool]]:
        return match_fields(Payment, rent_period_id=self.rent_period_id)


class PaymentCreate(Schema):
    id: UUID
    rent_period_id: UUID
    amount_cents: AmountCents
    paid_on: CalendarDate
    method: PaymentMethod
    payer_name: OptionalName = None
    settles_balance: Flag = Field(
        default=False, description="Record no more than the period's remaining balance."
    )


class PaymentPatch(PatchSchema):
    amount_cents: AmountCents = build_omittable_field()
    paid_on: CalendarDate = build_omittable_field()
    method: PaymentMethod = build_omittable_field()
    payer_name: OptionalName = build_omittable_field()
    reissued_document_id: UUID | None = Field(
        default=None,
        description="The id of the document that replaces the voided ones. It is unused when no "
        "field changes or a live receipt exists; POST /documents with it returns the document.",
    )
