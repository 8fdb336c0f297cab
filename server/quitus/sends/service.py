"""Queues sends in the caller's transaction. quitus.sends.delivery performs them after commit."""

from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import select

from quitus.context import get_now
from quitus.database import db
from quitus.documents.models import Document
from quitus.errors import ConflictError
from quitus.landlords.models import Landlord
from quitus.notifications.service import notify_about_document
from quitus.records import add_record, find_record, get_record, list_records
from quitus.rent_periods.models import RentPeriod
from quitus.sends.blockers import (
    count_remaining_sends,
    find_document_blocker,
    find_limit_blocker,
    find_recipient_blocker,
)
from quitus.sends.models import SendLog
from quitus.sends.recipients import list_usable_emails
from quitus.sends.schemas import SendRequest
from quitus.tenants.loading import load_tenants
from quitus.tenants.models import Tenant


def request_send(landlord: Landlord, document: Document, request: SendRequest) -> SendLog:
    """Queue the landlord's own send. Without `resend`, an earlier send is returned instead."""
    repeated_send = find_record(landlord, SendLog, request.id) if request.id else None
    if repeated_send is not None:
        return repeated_send
    last_send = find_last_send(landlord, document)
    if last_send is not None and not request.resend and document.voided_at is None:
        return last_send
    tenants = load_tenants(document.landlord_id, document.tenant_ids)
    period_id = document.rent_period_id
    period = get_record(landlord, RentPeriod, period_id) if period_id else None
    blocker = (
        find_document_blocker(document, period)
        or find_recipient_blocker(tenants)
        or find_limit_blocker(count_remaining_sends(landlord))
    )
    if blocker is not None:
        raise ConflictError(blocker.code, blocker.message)
    send = build_send(document, tenants, request.id or uuid4(), automatic=False)
    if last_send is not None and is_partly_delivered(last_send, send.to_emails):
        send.accepted_emails = last_send.accepted_emails
    return add_record(send)


def queue_automatic_send(landlord: Landlord, document: Document) -> None:
    """Queue a send, or notify the landlord of what blocks it."""
    tenants = load_tenants(document.landlord_id, document.tenant_ids)
    blocker = find_recipient_blocker(tenants) or find_limit_blocker(count_remaining_sends(landlord))
    if blocker is not None:
        notify_about_document("sendBlocked", document, blocker.tenant_id, reason=blocker.code)
        return
    add_record(build_send(document, tenants, uuid4(), automatic=True))


def cancel_queued_sends(document_ids: Collection[UUID]) -> None:
    statement = select(SendLog).where(
        SendLog.document_id.in_(document_ids), SendLog.next_attempt_at.is_not(None)
    )
    for send in db.session.scalars(statement).all():
        cancel_send(send)


def cancel_send(send: SendLog) -> None:
    send.next_attempt_at = None
    if send.state == "queued":
        send.state = "cancelled"


def find_last_send(landlord: Landlord, document: Document) -> SendLog | None:
    sends = list_records(
        landlord, SendLog, SendLog.document_id == document.id, SendLog.state != "cancelled"
    )
    return sends[-1] if sends else None


def is_partly_delivered(send: SendLog, to_emails: list[str]) -> bool:
    """Whether retrying `send` should skip the addresses that it reached before it failed."""
    return send.state == "failed" and not set(to_emails) <= set(send.accepted_emails)


def build_send(
    document: Document, tenants: list[Tenant], send_id: UUID, *, automatic: bool
) -> SendLog:
    return SendLog(
        id=send_id,
        landlord_id=document.landlord_id,
        document_id=document.id,
        automatic=automatic,
        to_emails=list_usable_emails(tenants),
        next_attempt_at=get_now(),
    )
