from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from quitus.database import SyncedRecord

InspectionKind = Literal["entry", "exit"]
InspectionFormat = Literal["full", "paper", "addendum"]
InspectionStatus = Literal["draft", "signed"]


class Inspection(SyncedRecord):
    __tablename__ = "inspections"

    lease_id: Mapped[UUID] = mapped_column(ForeignKey("leases.id"), index=True)
    kind: Mapped[InspectionKind]
    format: Mapped[InspectionFormat]
    entry_inspection_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("inspections.id"), index=True
    )
    started_at: Mapped[datetime]
    status: Mapped[InspectionStatus] = mapped_column(default="draft")
    version: Mapped[UUID]
    # No foreign key: the original draft may be deleted.
    conflict_of_id: Mapped[UUID | None]
    # An InspectionDraft as JSON. Rooms and items sync with their inspection, as one record.
    draft: Mapped[dict[str, Any]]
    signed_at: Mapped[datetime | None]
    # The exact text that the parties signed; `content_hash` is the SHA-256 of its UTF-8 bytes.
    signed_content: Mapped[str | None] = mapped_column(deferred=True)
    content_hash: Mapped[str | None]
