from io import BytesIO

from quitus.database import db
from quitus.documents.models import Document
from quitus.files.service import get_file, read_file, store_document_pdf
from quitus.landlords.models import Landlord
from quitus.rendering.document import DocumentContent
from quitus.rendering.pdf import render_pdf
from quitus.sync.versions import lock_landlord


def build_document_content(document: Document) -> DocumentContent:
    return DocumentContent(
        kind=document.kind,
        number=document.number,
        issued_on=document.issued_on,
        snapshot=document.snapshot,
        is_void=document.voided_at is not None,
    )


def load_document_pdf(landlord: Landlord, document: Document) -> bytes:
    """Return the final PDF, or a copy with the void mark, which is never stored.

    Call it without the landlord's lock: it may render, and it commits what it stores.
    """
    if document.voided_at is not None:
        return render_document_pdf(landlord, document)
    if document.pdf_url is not None:
        return read_file(get_file(landlord, document.pdf_url))

    pdf = render_document_pdf(landlord, document)
    lock_landlord(landlord.id)
    # A phone or another worker may have stored its PDF during the rendering; that one is final.
    db.session.refresh(document)
    final_pdf = read_file(store_document_pdf(landlord, document, BytesIO(pdf)))
    db.session.commit()
    return final_pdf


def render_document_pdf(landlord: Landlord, document: Document) -> bytes:
    content = build_document_content(document)
    return render_pdf(content, lambda file_url: read_file(get_file(landlord, file_url)))
