from io import BytesIO
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file

from quitus.api.paging import Page, get_page
from quitus.api.request_cycle import get_current_landlord
from quitus.documents import voiding
from quitus.documents.models import Document
from quitus.documents.pdf import build_document_content, load_document_pdf
from quitus.documents.rent_documents import issue_rent_document
from quitus.documents.schemas import DocumentCreate, DocumentPage, DocumentQuery, DocumentReply
from quitus.records import get_record
from quitus.rendering.file_names import build_file_name

blueprint = APIBlueprint("documents", __name__, url_prefix="/documents")


@blueprint.get("")
@blueprint.input(DocumentQuery, location="query")
@blueprint.output(DocumentPage)
def list_documents(query_data: DocumentQuery) -> Page[Document]:
    return get_page(get_current_landlord(), Document, query_data, *query_data.build_conditions())


@blueprint.post("")
@blueprint.input(DocumentCreate)
@blueprint.output(DocumentReply, status_code=201)
def create_document(json_data: DocumentCreate) -> Document:
    """Issue a document. A period's live receipt is returned under its own id."""
    return issue_rent_document(
        get_current_landlord(), json_data.rent_period_id, json_data.kind, json_data.id
    )


@blueprint.get("/<uuid:document_id>")
@blueprint.output(DocumentReply)
def get_document(document_id: UUID) -> Document:
    return get_record(get_current_landlord(), Document, document_id)


@blueprint.post("/<uuid:document_id>/void")
@blueprint.output(DocumentReply)
def void_document(document_id: UUID) -> Document:
    return voiding.void_document(get_record(get_current_landlord(), Document, document_id))


@blueprint.get("/<uuid:document_id>/pdf")
@blueprint.output(FileSchema(), content_type="application/pdf")
def get_document_pdf(document_id: UUID) -> Response:
    landlord = get_current_landlord()
    document = get_record(landlord, Document, document_id)
    file_name = build_file_name(build_document_content(document))
    response = send_file(
        BytesIO(load_document_pdf(landlord, document)), "application/pdf", download_name=file_name
    )
    # Voiding changes the bytes behind this URL.
    response.cache_control.no_store = True
    return response
