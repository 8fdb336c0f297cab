from email.headerregistry import Address
from email.message import EmailMessage

from quitus.documents.models import Document
from quitus.documents.pdf import build_document_content
from quitus.landlords.models import Landlord
from quitus.mail.messages import build_message
from quitus.rendering.emails import render_email
from quitus.sends.models import SendLog


def build_document_message(
    landlord: Landlord, document: Document, send: SendLog, to_emails: list[str], pdf: bytes
) -> EmailMessage:
    email = render_email(build_document_content(document))
    message = build_message(
        # Every attempt has the same Message-ID, so mailboxes can merge a duplicate.
        unique_id=send.id,
        sender_name=landlord.full_name,
        to=to_emails,
        subject=email.subject,
        text=email.text,
        html=email.html,
    )
    message["Cc"] = message["Reply-To"] = Address(addr_spec=landlord.email)
    if send.automatic:
        message["Auto-Submitted"] = "auto-generated"
    message.add_attachment(pdf, "application", "pdf", filename=email.attachment_name)
    return message
