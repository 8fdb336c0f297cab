from datetime import datetime
from typing import Any
from uuid import UUID

from quitus.api.fields import RecordIds
from quitus.api.paging import PageReply
from quitus.api.schemas import Schema
from quitus.notifications.models import Notification, NotificationKind
from quitus.sync.collections import register_collection


@register_collection(Notification)
class NotificationReply(Schema):
    id: UUID
    kind: NotificationKind
    created_at: datetime
    read_at: datetime | None
    rent_period_id: UUID | None
    document_id: UUID | None
    tenant_id: UUID | None
    lease_id: UUID | None
    data: dict[str, Any]


class NotificationPage(PageReply[NotificationReply]):
    pass


class ReadRequest(Schema):
    ids: RecordIds
