"""One attempt at a claimed send. The landlord is never locked during rendering or SMTP."""

import logging
from uuid import UUID

from quitus.context import get_adapters
from quitus.database import db
from quitus.documents.models import Document
from quitus.documents.pdf import load_document_pdf
from quitus.landlords.models import Landlord
from quitus.mail.mailer import MailTransportError
from quitus.sends.blockers import find_document_blocker
from quitus.sends.bounce_address import build_envelope_sender
from quitus.sends.message import build_document_message
from quitus.sends.models import SendLog
from quitus.sends.outcomes import MAX_ATTEMPTS, Attempt, fail_send, lock_send, record_attempt
from quitus.sends.recipients import list_tenants, list_usable_emails
from quitus.sends.service import cancel_send
from quitus.subscriptions.service import has_active_subscription

logger = logging.getLogger(__name__)


def deliver_send(send_id: UUID) -> None:
    send = db.session.get_one(SendLog, send_id)
    landlord = db.session.get_one(Landlord, send.landlord_id)
    document = db.session.get_one(Document, send.document_id)
    if send.attempts > MAX_ATTEMPTS:
        # Only an attempt that crashed leaves the send due after its last one.
        fail_send(lock_send(send), "The server could not prepare the email")
        return
    pdf = load_document_pdf(landlord, document)
    if is_obsolete(landlord, document, send):
        cancel_send(lock_send(send))
        return
    to_emails = list_usable_emails(list_tenants(document.tenant_ids))
    if not to_emails:
        fail_send(lock_send(send), "No tenant has a usable email address")
        return
    attempt = transmit_message(landlord, document, send, to_emails, pdf)
    record_attempt(lock_send(send), attempt)
    logger.info(
        "Send attempted", extra={"send_id": send_id, "state": send.state, "attempts": send.attempts}
    )


def is_obsolete(landlord: Landlord, document: Document, send: SendLog) -> bool:
    is_paused = send.automatic and not has_active_subscription(landlord)
    return is_paused or find_document_blocker(landlord, document) is not None


def transmit_message(
    landlord: Landlord, document: Document, send: SendLog, to_emails: list[str], pdf: bytes
) -> Attempt:
    message = build_document_message(landlord, document, send, to_emails, pdf)
    envelope_sender = build_envelope_sender(send.bounce_token)
    recipients = [
        email
        for email in dict.fromkeys([*to_emails, landlord.email])
        if email not in send.accepted_emails
    ]
    if not recipients:
        return Attempt(to_emails, recipients)
    # A connection held over SMTP may be lost, and the email then sent again for want of a record.
    db.session.commit()
    try:
        refusals = get_adapters().mailer.send_message(message, envelope_sender, recipients)
    except MailTransportError as error:
        return Attempt(to_emails, recipients, transport_error=str(error))
    return Attempt(to_emails, recipients, refusals)
