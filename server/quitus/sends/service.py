from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import select

from quitus.context import get_now
from quitus.database import db
from quitus.documents.models import Document
from quitus.records import add_record
from quitus.sends.models import SendLog
from quitus.sends.recipients import list_recipient_emails


def queue_send(
    document: Document, *, automatic: bool, send_id: UUID | None = None
) -> SendLog | None:
    """Insert the send in the caller's transaction. Return None if no tenant has an address."""
    to_emails = list_recipient_emails(document)
    if not to_emails:
        return None
    return add_record(
        SendLog(
            id=send_id or uuid4(),
            landlord_id=document.landlord_id,
            document_id=document.id,
            automatic=automatic,
            to_emails=to_emails,
            next_attempt_at=get_now(),
        )
    )


def cancel_queued_sends(document_ids: Collection[UUID]) -> None:
    statement = select(SendLog).where(
        SendLog.document_id.in_(document_ids), SendLog.state == "queued"
    )
    for send in db.session.scalars(statement).all():
        send.state = "cancelled"
        send.next_attempt_at = None
