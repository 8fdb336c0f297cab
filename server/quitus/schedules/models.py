from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from quitus.context import get_now
from quitus.database import OwnedRecord


class Schedule(OwnedRecord):
    """The progress of one landlord's scheduled work. It has the landlord's id."""

    __tablename__ = "schedules"

    next_run_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    # Runs started since the last successful one.
    attempts: Mapped[int] = mapped_column(default=0)
    # The local date of the last 09:00 for which notices were issued.
    notices_issued_on: Mapped[date | None]
