from datetime import date, datetime
from uuid import UUID

from quitus.api.schemas import Schema
from quitus.payments.models import Payment, PaymentMethod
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
