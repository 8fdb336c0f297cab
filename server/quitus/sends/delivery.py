"""One attempt at a claimed send. The landlord is never locked during rendering or SMTP."""

import logging
from io import BytesIO
from uuid import UUID

from quitus.database import db
from quitus.documents.pdf import build_document_content, render_document_pdf
from quitus.files.service import read_file, store_document_pdf
from quitus.mail.mailer import MailSession, MailTransportError
from quitus.sends.blockers import find_document_blocker
from quitus.sends.bounce_address import build_envelope_sender
from quitus.sends.message import DocumentEmail, build_document_message
from quitus.sends.outcomes import (
    MAX_ATTEMPTS,
    Attempt,
    fail_send,
    record_attempt,
    record_skipped_tenants,
)
from quitus.sends.recipients import list_usable_emails
from quitus.sends.records import SendRecords, load_send_records, lock_send
from quitus.sends.service import cancel_send
from quitus.sync.versions import lock_landlord_for_write
from quitus.tenants.loading import load_tenants

logger = logging.getLogger(__name__)


def deliver_send(mail_session: MailSession, send_id: UUID) -> None:
    records = load_send_records(send_id)
    landlord_id = records.landlord.id
    if records.send.attempts > MAX_ATTEMPTS:
        # Only an attempt that crashed leaves the send due after its last one.
        fail_send(*lock_send(landlord_id, send_id), "The server could not prepare the email")
        return
    is_pdf_stored = records.document.pdf_url is not None
    rendered_pdf = b"" if is_pdf_stored else render_document_pdf(records.landlord, records.document)

    # The records may have changed during the rendering.
    lock_landlord_for_write(landlord_id)
    email = prepare_email(load_send_records(send_id), rendered_pdf)
    if email is None:
        return
    # A connection held over SMTP could be lost, and the accepted email would go unrecorded.
    db.session.commit()
    attempt = transmit_email(mail_session, email)

    send, document = lock_send(landlord_id, send_id)
    record_attempt(send, document, attempt)
    logger.info(
        "Send attempted", extra={"send_id": send_id, "state": send.state, "attempts": send.attempts}
    )


def prepare_email(records: SendRecords, rendered_pdf: bytes) -> DocumentEmail | None:
    """Return the email, or cancel or fail the send and return None. The caller holds the lock.

    `rendered_pdf` becomes the document's final PDF unless one is already stored.
    """
    send, document, landlord, subscription, period = records
    is_paused = send.automatic and not subscription.active
    if is_paused or find_document_blocker(document, period) is not None:
        cancel_send(send)
        return None
    tenants = load_tenants(document.landlord_id, document.tenant_ids)
    to_emails = list_usable_emails(tenants)
    if not to_emails:
        fail_send(send, document, "No tenant has a usable email address")
        return None
    record_skipped_tenants(send, document, tenants)
    addresses = dict.fromkeys([*to_emails, landlord.email])
    return DocumentEmail(
        send_id=send.id,
        automatic=send.automatic,
        landlord_name=landlord.full_name,
        landlord_email=landlord.email,
        to_emails=to_emails,
        envelope_sender=build_envelope_sender(send.bounce_token),
        recipients=[address for address in addresses if address not in send.accepted_emails],
        content=build_document_content(document),
        pdf=read_file(store_document_pdf(landlord, document, BytesIO(rendered_pdf))),
    )


def transmit_email(mail_session: MailSession, email: DocumentEmail) -> Attempt:
    if not email.recipients:
        return Attempt(email.to_emails, email.recipients)
    message = build_document_message(email)
    try:
        refusals = mail_session.send_message(message, email.envelope_sender, email.recipients)
    except MailTransportError as error:
        # Only the type is logged: the error's text can hold addresses and the bounce token.
        cause_name = type(error.__cause__).__name__
        logger.error("SMTP session failed with %s", cause_name, extra={"send_id": email.send_id})
        return Attempt(email.to_emails, email.recipients, transport_error=str(error))
    return Attempt(email.to_emails, email.recipients, refusals)
