from datetime import date, datetime
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, extract

from quitus.api.fields import MAX_YEAR, MIN_YEAR
from quitus.api.paging import PageQuery, PageReply
from quitus.api.schemas import Schema
from quitus.documents.models import Document, DocumentKind, RentDocumentKind
from quitus.records import contains_id, match_fields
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


class DocumentPage(PageReply[DocumentReply]):
    pass


class DocumentQuery(PageQuery):
    kind: DocumentKind | None = None
    property_id: UUID | None = None
    tenant_id: UUID | None = None
    lease_id: UUID | None = None
    rent_period_id: UUID | None = None
    year: int | None = Field(default=None, ge=MIN_YEAR, le=MAX_YEAR)

    def build_conditions(self) -> list[ColumnElement[bool]]:
        conditions = match_fields(
            Document,
            kind=self.kind,
            property_id=self.property_id,
            lease_id=self.lease_id,
            rent_period_id=self.rent_period_id,
        )
        if self.tenant_id is not None:
            conditions.append(contains_id(Document.tenant_ids, str(self.tenant_id)))
        if self.year is not None:
            conditions.append(extract("year", Document.issued_on) == self.year)
        return conditions


class DocumentCreate(Schema):
    id: UUID
    kind: RentDocumentKind
    rent_period_id: UUID
