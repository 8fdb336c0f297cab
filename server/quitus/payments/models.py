from datetime import date
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from quitus.database import SyncedRecord

PaymentMethod = Literal["transfer", "cheque", "cash", "other"]


class Payment(SyncedRecord):
    __tablename__ = "payments"

    rent_period_id: Mapped[UUID] = mapped_column(ForeignKey("rent_periods.id"), index=True)
    amount_cents: Mapped[int]
    paid_on: Mapped[date]
    method: Mapped[PaymentMethod]
    payer_name: Mapped[str | None]
