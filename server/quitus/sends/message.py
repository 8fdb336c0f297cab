from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from uuid import UUID

from quitus.mail.messages import MIXED_BOUNDARY, build_message
from quitus.rendering.document import DocumentContent
from quitus.rendering.emails import render_email


@dataclass(frozen=True)
class DocumentEmail:
    """The values that an attempt needs once its transaction has ended."""

    send_id: UUID
    automatic: bool
    landlord_name: str
    landlord_email: str
    to_emails: list[str]
    envelope_sender: str
    # The tenants and the landlord, less those that an earlier attempt reached.
    recipients: list[str]
    content: DocumentContent
    pdf: bytes


def build_document_message(email: DocumentEmail) -> EmailMessage:
    rendered_email = render_email(email.content)
    message = build_message(
        # Every attempt has the same Message-ID, so mailboxes can merge a duplicate.
        unique_id=email.send_id,
        sender_name=email.landlord_name,
        to=email.to_emails,
        subject=rendered_email.subject,
        text=rendered_email.text,
        html=rendered_email.html,
    )
    message["Cc"] = message["Reply-To"] = Address(addr_spec=email.landlord_email)
    if email.automatic:
        message["Auto-Submitted"] = "auto-generated"
    message.make_mixed(MIXED_BOUNDARY)
    message.add_attachment(email.pdf, "application", "pdf", filename=rendered_email.attachment_name)
    return message
