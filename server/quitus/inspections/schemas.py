from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field, model_validator
from sqlalchemy import ColumnElement

from quitus.api.fields import Instant
from quitus.api.paging import PageQuery, PageReply
from quitus.api.schemas import Schema
from quitus.inspections.draft import InspectionDraft, Sha256
from quitus.inspections.models import (
    Inspection,
    InspectionFormat,
    InspectionKind,
    InspectionStatus,
)
from quitus.records import match_fields
from quitus.sync.collections import register_collection


class InspectionColumns(Schema):
    id: UUID
    lease_id: UUID
    kind: InspectionKind
    format: InspectionFormat
    entry_inspection_id: UUID | None
    started_at: datetime
    status: InspectionStatus
    version: UUID
    conflict_of_id: UUID | None
    signed_at: datetime | None
    content_hash: str | None


@register_collection(Inspection)
class InspectionReply(InspectionColumns, InspectionDraft):
    @model_validator(mode="before")
    @classmethod
    def flatten_draft(cls, value: Any) -> Any:
        if not isinstance(value, Inspection):
            return value
        return value.draft | InspectionColumns.model_validate(value).model_dump()


class InspectionPage(PageReply[InspectionReply]):
    pass


class InspectionQuery(PageQuery):
    lease_id: UUID | None = None

    def build_conditions(self) -> list[ColumnElement[bool]]:
        return match_fields(Inspection, lease_id=self.lease_id)


class InspectionDeleteQuery(Schema):
    base_version: UUID | None = Field(
        default=None, description="The version that the phone saw. Without it, any is deleted."
    )


class InspectionWrite(InspectionDraft):
    version: UUID = Field(description="A new UUID for each save.")
    format: InspectionFormat = "full"
    entry_inspection_id: UUID | None = None
    started_at: Instant | None = None


class InspectionCreate(InspectionWrite):
    id: UUID
    lease_id: UUID
    kind: InspectionKind


class InspectionSave(InspectionWrite):
    """The whole draft. The fields fixed at creation are read only if the record was deleted."""

    base_version: UUID = Field(description="The version that this save was edited from.")
    lease_id: UUID | None = None
    kind: InspectionKind | None = None


class InspectionSign(InspectionSave):
    document_id: UUID
    content: str = Field(min_length=1, description="The exact JSON text that the parties signed.")
    content_hash: Sha256
