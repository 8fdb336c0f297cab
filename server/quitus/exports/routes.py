from typing import Any

from apiflask import APIBlueprint
from flask import Response, send_file

from quitus.api.request_cycle import get_current_landlord
from quitus.exports import service
from quitus.exports.models import Export
from quitus.exports.schemas import ExportReply
from quitus.records import get_record

ARCHIVE_RESPONSE: Any = {"description": "The archive", "content": {"application/zip": {}}}

blueprint = APIBlueprint("export", __name__, url_prefix="/export")


def get_current_export() -> Export:
    landlord = get_current_landlord()
    return get_record(landlord, Export, landlord.id)


@blueprint.post("")
@blueprint.output(ExportReply, status_code=202)
def request_export() -> Export:
    """Queue an export. It needs no subscription."""
    return service.request_export(get_current_landlord())


@blueprint.get("")
@blueprint.output(ExportReply)
def get_export() -> Export:
    """Reply with the latest export, or 404 if there is none."""
    return get_current_export()


@blueprint.get("/archive")
@blueprint.doc(responses={200: ARCHIVE_RESPONSE})
def download_archive() -> Response:
    export = get_current_export()
    response = send_file(
        service.open_archive(export),
        "application/zip",
        as_attachment=True,
        download_name=export.file_name,
    )
    response.content_length = export.byte_count
    return response
