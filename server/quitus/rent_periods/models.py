from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import ConfigDict
from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from quitus.api.fields import Name, SignedAmountCents
from quitus.api.schemas import Schema
from quitus.column_types import TypedJson
from quitus.database import SyncedRecord

RentPeriodStatus = Literal["due", "partial", "paid", "late"]


class Adjustment(Schema):
    model_config = ConfigDict(frozen=True)

    label: Name
    amount_cents: SignedAmountCents


class RentPeriod(SyncedRecord):
    __tablename__ = "rent_periods"
    __table_args__ = (UniqueConstraint("lease_id", "month"),)

    lease_id: Mapped[UUID] = mapped_column(ForeignKey("leases.id"))
    month: Mapped[str]
    period_start: Mapped[date]
    period_end: Mapped[date]
    due_date: Mapped[date] = mapped_column(index=True)
    grace_end_date: Mapped[date | None]
    rent_cents: Mapped[int]
    charges_cents: Mapped[int]
    adjustments: Mapped[list[Adjustment]] = mapped_column(TypedJson(list[Adjustment]), default=list)
    tenant_ids: Mapped[list[UUID]]
    backfilled: Mapped[bool] = mapped_column(default=False)
    paid_cents: Mapped[int] = mapped_column(default=0)
    status: Mapped[RentPeriodStatus] = mapped_column(default="due")

    @property
    def total_cents(self) -> int:
        adjustment_cents = sum(adjustment.amount_cents for adjustment in self.adjustments)
        return self.rent_cents + self.charges_cents + adjustment_cents
