from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from quitus.api.openapi import NO_CONTENT
from quitus.api.paging import Page, get_page
from quitus.api.request_cycle import get_current_landlord
from quitus.inspections import service, signing
from quitus.inspections.models import Inspection
from quitus.inspections.schemas import (
    InspectionCreate,
    InspectionDeleteQuery,
    InspectionPage,
    InspectionQuery,
    InspectionReply,
    InspectionSave,
    InspectionSign,
)
from quitus.records import get_record

blueprint = APIBlueprint("inspections", __name__, url_prefix="/inspections")


@blueprint.get("")
@blueprint.input(InspectionQuery, location="query")
@blueprint.output(InspectionPage)
def list_inspections(query_data: InspectionQuery) -> Page[Inspection]:
    return get_page(get_current_landlord(), Inspection, query_data, *query_data.build_conditions())


@blueprint.post("")
@blueprint.input(InspectionCreate)
@blueprint.output(InspectionReply, status_code=201)
def create_inspection(json_data: InspectionCreate) -> Inspection:
    """Create a draft. Its photos may be uploaded later."""
    return service.create_inspection(get_current_landlord(), json_data)


@blueprint.get("/<uuid:inspection_id>")
@blueprint.output(InspectionReply)
def get_inspection(inspection_id: UUID) -> Inspection:
    return get_record(get_current_landlord(), Inspection, inspection_id)


@blueprint.patch("/<uuid:inspection_id>")
@blueprint.input(InspectionSave)
@blueprint.output(InspectionReply)
def save_inspection(inspection_id: UUID, json_data: InspectionSave) -> Inspection:
    """Save a draft. A stale baseVersion creates a second draft, returned under its own id."""
    return service.save_inspection(get_current_landlord(), inspection_id, json_data)


@blueprint.delete("/<uuid:inspection_id>")
@blueprint.input(InspectionDeleteQuery, location="query")
@blueprint.doc(responses=NO_CONTENT)
def delete_inspection(inspection_id: UUID, query_data: InspectionDeleteQuery) -> Response:
    """Delete a draft. A stale baseVersion gives 409 draft_changed."""
    inspection = get_record(get_current_landlord(), Inspection, inspection_id)
    service.delete_inspection(inspection, query_data.base_version)
    return Response(status=204)


@blueprint.post("/<uuid:inspection_id>/sign")
@blueprint.input(InspectionSign)
@blueprint.output(InspectionReply)
def sign_inspection(inspection_id: UUID, json_data: InspectionSign) -> Inspection:
    """Save the draft as PATCH does, then lock it and issue its numbered document."""
    return signing.sign_inspection(get_current_landlord(), inspection_id, json_data)
