from datetime import date, datetime
from typing import Any
from uuid import UUID

from quitus.api.schemas import Schema
from quitus.documents.models import Document, DocumentKind
from quitus.sync.collections import register_collection


@register_collection(Document)
class DocumentReply(Schema):
    id: UUID
    kind: DocumentKind
    number: str
    issued_on: date
    created_at: datetime
    lease_id: UUID
    property_id: UUID
    tenant_ids: list[UUID]
    rent_period_id: UUID | None
    inspection_id: UUID | None
    payment_ids: list[UUID]
    snapshot: dict[str, Any]
    pdf_url: str | None
    voided_at: datetime | None
