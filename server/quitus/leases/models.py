from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, validates

from quitus.column_types import TypedJson
from quitus.context import get_now
from quitus.database import SyncedRecord
from quitus.leases.schedule import LeaseSchedule
from quitus.leases.terms import LeaseTerm

LeaseStatus = Literal["active", "ended"]


class Lease(SyncedRecord):
    __tablename__ = "leases"

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"), index=True)
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    due_day: Mapped[int]
    notice_lead_days: Mapped[int] = mapped_column(default=5)
    auto_send_notice: Mapped[bool] = mapped_column(default=False)
    # When the toggle was last turned on: a notice missed before then waits for the next 09:00.
    auto_send_notice_since: Mapped[datetime | None]
    auto_send_receipt: Mapped[bool] = mapped_column(default=False)
    status: Mapped[LeaseStatus] = mapped_column(default="active")
    terms: Mapped[list[LeaseTerm]] = mapped_column(TypedJson(list[LeaseTerm]))
    created_on: Mapped[date]
    first_month: Mapped[str]
    revision_date: Mapped[date | None]
    revision_quarter: Mapped[int | None]
    deposit_cents: Mapped[int | None]
    deposit_received_on: Mapped[date | None]
    keys_returned_on: Mapped[date | None]
    exit_matches_entry: Mapped[bool | None]

    @validates("auto_send_notice")
    def record_notice_activation(self, _: str, is_enabled: bool) -> bool:
        if is_enabled and not self.auto_send_notice:
            self.auto_send_notice_since = get_now()
        return is_enabled

    @property
    def rent_cents(self) -> int:
        return self.terms[-1].rent_cents

    @property
    def charges_cents(self) -> int:
        return self.terms[-1].charges_cents

    @property
    def tenant_ids(self) -> list[UUID]:
        return self.terms[-1].tenant_ids

    @property
    def schedule(self) -> LeaseSchedule:
        return LeaseSchedule(
            start_date=self.start_date,
            end_date=self.end_date,
            due_day=self.due_day,
            notice_lead_days=self.notice_lead_days,
            created_on=self.created_on,
        )
