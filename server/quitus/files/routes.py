from typing import Any
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request, send_file

from quitus.api.request_cycle import get_current_landlord, self_locking
from quitus.documents.models import Document
from quitus.files import service
from quitus.files.models import StoredFile
from quitus.files.schemas import FileReply, FileUpload
from quitus.files.types import MIME_TYPES
from quitus.files.validation import MAX_PDF_BYTES, UnsupportedFileError, identify_file
from quitus.records import get_record
from quitus.sync.versions import lock_landlord

MULTIPART_OVERHEAD_BYTES = 64 * 1024

FILE_RESPONSE: Any = {
    "description": "The stored bytes",
    "content": {mime_type: {} for mime_type in MIME_TYPES.values()},
}

blueprint = APIBlueprint("files", __name__, url_prefix="/files")


@blueprint.before_request
def set_upload_size_limit() -> None:
    request.max_content_length = MAX_PDF_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("")
@self_locking
@blueprint.input(FileUpload, location="files", arg_name="upload")
@blueprint.output(FileReply, status_code=201)
def upload_file(upload: FileUpload) -> StoredFile:
    """Store an image or a PDF.

    With `documentId`, the reply is that document's final PDF, which is the first one stored.
    """
    extension = identify_file(upload.file.stream)
    landlord = lock_landlord(get_current_landlord().id)
    if upload.document_id is None:
        return service.store_file(landlord, upload.id, extension, upload.file.stream)
    if extension != "pdf":
        raise UnsupportedFileError("file must be a PDF when documentId is given")
    document = get_record(landlord, Document, upload.document_id)
    return service.store_document_pdf(landlord, document, upload.file.stream, upload.id)


@blueprint.get("/<uuid:file_id>.<extension>")
@blueprint.doc(responses={200: FILE_RESPONSE})
def download_file(file_id: UUID, extension: str) -> Response:
    stored_file = service.get_file(get_current_landlord(), f"/files/{file_id}.{extension}")
    response = send_file(service.open_file(stored_file), stored_file.mime_type)
    response.content_length = stored_file.byte_count
    return response
