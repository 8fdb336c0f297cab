from uuid import UUID

from apiflask import APIBlueprint

from quitus.api.paging import Page, PageQuery, get_page
from quitus.api.request_cycle import get_current_landlord
from quitus.documents.models import Document
from quitus.records import get_record
from quitus.sends import service
from quitus.sends.models import SendLog
from quitus.sends.schemas import SendLogPage, SendLogReply, SendRequest

blueprint = APIBlueprint("sends", __name__)


@blueprint.post("/documents/<uuid:document_id>/send")
@blueprint.input(SendRequest)
@blueprint.output(SendLogReply)
def send_document(document_id: UUID, json_data: SendRequest) -> SendLog:
    """Queue an email of the document to its tenants.

    A document has one first send, which a repeat returns. Another needs `resend`.
    """
    landlord = get_current_landlord()
    return service.request_send(landlord, get_record(landlord, Document, document_id), json_data)


@blueprint.get("/documents/<uuid:document_id>/sends")
@blueprint.input(PageQuery, location="query")
@blueprint.output(SendLogPage)
def list_sends(document_id: UUID, query_data: PageQuery) -> Page[SendLog]:
    landlord = get_current_landlord()
    document = get_record(landlord, Document, document_id)
    return get_page(landlord, SendLog, query_data, SendLog.document_id == document.id)
