from datetime import date, datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from quitus.database import SyncedRecord

RentDocumentKind = Literal["receipt", "acknowledgment", "notice"]
DocumentKind = Literal[
    RentDocumentKind,
    "inspection",
    "rentRevision",
    "depositStatement",
    "overdueReminder",
]

IS_LIVE_RECEIPT = text("kind = 'receipt' AND voided_at IS NULL")


class Document(SyncedRecord):
    __tablename__ = "documents"
    __table_args__ = (
        UniqueConstraint("landlord_id", "number"),
        Index(None, "landlord_id", "kind", "issued_on"),
        Index(
            "uq_documents_live_receipt",
            "rent_period_id",
            unique=True,
            postgresql_where=IS_LIVE_RECEIPT,
            sqlite_where=IS_LIVE_RECEIPT,
        ),
    )

    kind: Mapped[DocumentKind]
    number: Mapped[str]
    issued_on: Mapped[date]
    lease_id: Mapped[UUID] = mapped_column(ForeignKey("leases.id"), index=True)
    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"), index=True)
    tenant_ids: Mapped[list[UUID]]
    rent_period_id: Mapped[UUID | None] = mapped_column(ForeignKey("rent_periods.id"), index=True)
    inspection_id: Mapped[UUID | None] = mapped_column(ForeignKey("inspections.id"), index=True)
    payment_ids: Mapped[list[UUID]] = mapped_column(default=list)
    snapshot: Mapped[dict[str, Any]]
    pdf_url: Mapped[str | None]
    voided_at: Mapped[datetime | None]
