from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from quitus.api.openapi import NO_CONTENT
from quitus.api.paging import Page, PageQuery, get_page
from quitus.api.request_cycle import get_current_landlord
from quitus.properties import service
from quitus.properties.models import Property
from quitus.properties.schemas import PropertyCreate, PropertyPage, PropertyPatch, PropertyReply
from quitus.records import get_record

blueprint = APIBlueprint("properties", __name__, url_prefix="/properties")


@blueprint.get("")
@blueprint.input(PageQuery, location="query")
@blueprint.output(PropertyPage)
def list_properties(query_data: PageQuery) -> Page[Property]:
    return get_page(get_current_landlord(), Property, query_data)


@blueprint.post("")
@blueprint.input(PropertyCreate)
@blueprint.output(PropertyReply, status_code=201)
def create_property(json_data: PropertyCreate) -> Property:
    return service.create_property(get_current_landlord(), json_data)


@blueprint.get("/<uuid:property_id>")
@blueprint.output(PropertyReply)
def get_property(property_id: UUID) -> Property:
    return get_record(get_current_landlord(), Property, property_id)


@blueprint.patch("/<uuid:property_id>")
@blueprint.input(PropertyPatch)
@blueprint.output(PropertyReply)
def update_property(property_id: UUID, json_data: PropertyPatch) -> Property:
    landlord = get_current_landlord()
    return service.update_property(landlord, get_record(landlord, Property, property_id), json_data)


@blueprint.delete("/<uuid:property_id>")
@blueprint.output(PropertyReply, description="Archived")
@blueprint.doc(responses=NO_CONTENT)
def delete_property(property_id: UUID) -> Property | Response:
    landlord = get_current_landlord()
    rented_property = get_record(landlord, Property, property_id)
    return service.delete_or_archive_property(landlord, rented_property) or Response(status=204)
