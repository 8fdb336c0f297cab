from datetime import datetime
from typing import Literal

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from quitus.context import get_now
from quitus.database import OwnedRecord, SyncedRecord
from quitus.subscriptions.verifier import PaidPlan, Store

Plan = Literal["trial", "monthly", "yearly", "none"]


class Subscription(SyncedRecord):
    """One for each landlord, with the landlord's id."""

    __tablename__ = "subscriptions"

    plan: Mapped[Plan]
    trial_ends_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool] = mapped_column(default=False)
    store: Mapped[Store | None]

    @property
    def access_ends_at(self) -> datetime:
        return max(self.trial_ends_at, self.expires_at or self.trial_ends_at)

    @property
    def active(self) -> bool:
        return get_now() < self.access_ends_at


class StorePurchase(OwnedRecord):
    """The last verified state of one purchase. It is not synced: `token` stays on the server."""

    __tablename__ = "store_purchases"
    __table_args__ = (UniqueConstraint("store", "purchase_id"), Index(None, "landlord_id"))

    store: Mapped[Store]
    purchase_id: Mapped[str]
    token: Mapped[str]
    plan: Mapped[PaidPlan]
    expires_at: Mapped[datetime]
    will_renew: Mapped[bool]
    # When the store request that returned this state began.
    verified_at: Mapped[datetime]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
