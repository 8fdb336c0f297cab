from datetime import datetime
from typing import Literal

from sqlalchemy.orm import Mapped

from quitus.context import get_now
from quitus.database import SyncedRecord

Plan = Literal["trial", "monthly", "yearly", "none"]


class Subscription(SyncedRecord):
    """One for each landlord, with the landlord's id."""

    __tablename__ = "subscriptions"

    plan: Mapped[Plan]
    trial_ends_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]

    @property
    def access_ends_at(self) -> datetime:
        return max(self.trial_ends_at, self.expires_at or self.trial_ends_at)

    @property
    def active(self) -> bool:
        return get_now() < self.access_ends_at
