from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from quitus.database import SyncedRecord

NotificationKind = Literal[
    "rentDueTomorrow",
    "rentDueToday",
    "rentLate",
    "revisionDue",
    "documentSent",
    "sendFailed",
    "emailBounced",
    "sendBlocked",
]


class Notification(SyncedRecord):
    __tablename__ = "notifications"

    kind: Mapped[NotificationKind]
    read_at: Mapped[datetime | None]
    # No foreign keys: a notification outlives the record that it links to.
    rent_period_id: Mapped[UUID | None]
    document_id: Mapped[UUID | None]
    tenant_id: Mapped[UUID | None]
    lease_id: Mapped[UUID | None]
    data: Mapped[dict[str, Any]] = mapped_column(default=dict)
    # Null when no push is owed.
    push_due_at: Mapped[datetime | None] = mapped_column(index=True)
