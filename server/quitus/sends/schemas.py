from datetime import datetime
from uuid import UUID

from quitus.api.fields import Flag
from quitus.api.paging import PageReply
from quitus.api.schemas import Schema
from quitus.sends.models import SendLog, SendState
from quitus.sync.collections import register_collection


@register_collection(SendLog)
class SendLogReply(Schema):
    id: UUID
    document_id: UUID
    to_emails: list[str]
    bounced_emails: list[str]
    state: SendState
    automatic: bool
    attempts: int
    last_error: str | None
    provider_message_id: str | None
    next_attempt_at: datetime | None
    sent_at: datetime | None
    created_at: datetime


class SendLogPage(PageReply[SendLogReply]):
    pass


class SendRequest(Schema):
    id: UUID | None = None
    resend: Flag = False
