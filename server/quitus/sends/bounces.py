"""Late bounces: RFC 3464 delivery reports read from the bounce mailbox."""

from email import message_from_bytes
from email.message import Message

from sqlalchemy import select

from quitus.context import get_adapters
from quitus.database import db
from quitus.sends.bounce_address import find_bounce_token
from quitus.sends.models import SendLog
from quitus.sends.outcomes import record_late_bounce
from quitus.sends.records import lock_send

ENVELOPE_HEADERS = ("To", "Delivered-To", "X-Original-To", "Envelope-To")
STATUS_CONTENT_TYPE = "message/delivery-status"


def read_bounce_mailbox() -> bool:
    mailbox = get_adapters().bounce_mailbox
    if mailbox is not None:
        mailbox.read_new_messages(handle_returned_message)
    return False


def handle_returned_message(raw_message: bytes) -> bool:
    """Record the message's bounces. Return whether it answers a send, and so can be deleted."""
    try:
        message = message_from_bytes(raw_message)
    except RecursionError:
        # One deeply nested message must not block the mailbox.
        return False
    addresses = (str(value) for name in ENVELOPE_HEADERS for value in message.get_all(name, []))
    token = find_bounce_token(" ".join(addresses))
    if token is None:
        return False
    send = db.session.scalar(select(SendLog).where(SendLog.bounce_token == token))
    if send is not None:
        for email, status in list_failed_recipients(message).items():
            record_late_bounce(*lock_send(send.landlord_id, send.id), email, status)
    db.session.commit()
    return True


def list_failed_recipients(message: Message) -> dict[str, str]:
    """Return the status by address. A delay report or an out-of-office reply gives none."""
    if message.get_content_type() != "multipart/report":
        return {}
    status_parts = (
        part for part in message.walk() if part.get_content_type() == STATUS_CONTENT_TYPE
    )
    return {
        get_recipient(block): str(block.get("Diagnostic-Code") or block.get("Status", ""))
        for part in status_parts
        for block in part.walk()
        if str(block.get("Action", "")).strip().lower().startswith("failed")
    }


def get_recipient(block: Message) -> str:
    # After forwarding, only Original-Recipient holds the address that the send used.
    field = str(block.get("Original-Recipient") or block.get("Final-Recipient", ""))
    return field.partition(";")[2].strip().strip("<>").lower()
