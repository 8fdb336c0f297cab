import datetime as dt
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from quitus.database import SyncedRecord

InspectionKind = Literal["entry", "exit"]
InspectionStatus = Literal["draft", "signed"]


class Inspection(SyncedRecord):
    __tablename__ = "inspections"

    lease_id: Mapped[UUID] = mapped_column(ForeignKey("leases.id"), index=True)
    kind: Mapped[InspectionKind]
    entry_inspection_id: Mapped[UUID | None] = mapped_column(ForeignKey("inspections.id"))
    status: Mapped[InspectionStatus] = mapped_column(default="draft")
    date: Mapped[dt.date]
    started_at: Mapped[dt.datetime]
    signed_at: Mapped[dt.datetime | None]
    version: Mapped[UUID]
    content: Mapped[dict[str, Any]]
