from collections.abc import Iterable
from datetime import date
from uuid import UUID

from pydantic import ConfigDict
from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from quitus.api.fields import Name, SignedAmountCents
from quitus.api.schemas import Schema
from quitus.column_types import TypedJson
from quitus.database import SyncedRecord, db
from quitus.landlords.models import Landlord
from quitus.rent_periods.rules import RentPeriodStatus, get_rent_period_status

# True of a period that is kept outside its lease's dates.
HAS_NO_RENT = text("rent_cents = 0")


class Adjustment(Schema):
    model_config = ConfigDict(frozen=True)

    label: Name
    amount_cents: SignedAmountCents


class RentPeriod(SyncedRecord):
    __tablename__ = "rent_periods"
    __table_args__ = (
        UniqueConstraint("lease_id", "month"),
        Index("ix_rent_periods_without_rent", "landlord_id", postgresql_where=HAS_NO_RENT),
    )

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
    # Both sums are stored so that SQL can select unpaid periods.
    total_cents: Mapped[int]
    paid_cents: Mapped[int] = mapped_column(BigInteger, default=0)

    @hybrid_property
    def is_paid(self) -> bool:
        return self.paid_cents >= self.total_cents

    @property
    def is_receiptable(self) -> bool:
        """A period with nothing to pay counts as paid, but has no receipt."""
        return self.is_paid and self.total_cents > 0

    @property
    def status(self) -> RentPeriodStatus:
        # The session already holds the landlord, so this runs no query.
        landlord = db.session.get_one(Landlord, self.landlord_id)
        return get_rent_period_status(
            total_cents=self.total_cents,
            paid_cents=self.paid_cents,
            due_date=self.due_date,
            grace_end_date=self.grace_end_date,
            today=landlord.get_today(),
        )

    def is_owed_by(self, tenant_ids: Iterable[UUID]) -> bool:
        """Whether every one of `tenant_ids` owes this period: a new tenant owes no earlier one."""
        return set(tenant_ids) <= set(self.tenant_ids)

    def sum_line_cents(self, adjustments: Iterable[Adjustment]) -> int:
        """Add the rent, the charges and `adjustments`. Unlike `total_cents`, it can be negative."""
        adjustment_cents = sum(adjustment.amount_cents for adjustment in adjustments)
        return self.rent_cents + self.charges_cents + adjustment_cents
