import datetime as dt
from typing import Any
from uuid import UUID

from quitus.api.schemas import Schema
from quitus.inspections.models import Inspection, InspectionKind, InspectionStatus
from quitus.sync.collections import register_collection


@register_collection(Inspection)
class InspectionReply(Schema):
    id: UUID
    lease_id: UUID
    kind: InspectionKind
    entry_inspection_id: UUID | None
    status: InspectionStatus
    date: dt.date
    started_at: dt.datetime
    signed_at: dt.datetime | None
    version: UUID
    content: dict[str, Any]
