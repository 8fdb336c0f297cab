from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from quitus.api.openapi import NO_CONTENT
from quitus.api.paging import Page, PageQuery, get_page
from quitus.api.request_cycle import get_current_landlord
from quitus.records import get_record
from quitus.tenants import service
from quitus.tenants.models import Tenant
from quitus.tenants.schemas import TenantCreate, TenantPage, TenantPatch, TenantReply

blueprint = APIBlueprint("tenants", __name__, url_prefix="/tenants")


@blueprint.get("")
@blueprint.input(PageQuery, location="query")
@blueprint.output(TenantPage)
def list_tenants(query_data: PageQuery) -> Page[Tenant]:
    return get_page(get_current_landlord(), Tenant, query_data)


@blueprint.post("")
@blueprint.input(TenantCreate)
@blueprint.output(TenantReply, status_code=201)
def create_tenant(json_data: TenantCreate) -> Tenant:
    return service.create_tenant(get_current_landlord(), json_data)


@blueprint.get("/<uuid:tenant_id>")
@blueprint.output(TenantReply)
def get_tenant(tenant_id: UUID) -> Tenant:
    return get_record(get_current_landlord(), Tenant, tenant_id)


@blueprint.patch("/<uuid:tenant_id>")
@blueprint.input(TenantPatch)
@blueprint.output(TenantReply)
def update_tenant(tenant_id: UUID, json_data: TenantPatch) -> Tenant:
    landlord = get_current_landlord()
    return service.update_tenant(landlord, get_record(landlord, Tenant, tenant_id), json_data)


@blueprint.delete("/<uuid:tenant_id>")
@blueprint.output(TenantReply, description="Archived")
@blueprint.doc(responses=NO_CONTENT)
def delete_tenant(tenant_id: UUID) -> Tenant | Response:
    landlord = get_current_landlord()
    tenant = get_record(landlord, Tenant, tenant_id)
    return service.delete_or_archive_tenant(landlord, tenant) or Response(status=204)
