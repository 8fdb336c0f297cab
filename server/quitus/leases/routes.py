from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from quitus.api.openapi import NO_CONTENT
from quitus.api.paging import Page, get_page
from quitus.api.request_cycle import get_current_landlord
from quitus.leases import service
from quitus.leases.models import Lease
from quitus.leases.schemas import (
    EarlierPeriodsCreate,
    LeaseCreate,
    LeasePage,
    LeasePatch,
    LeaseQuery,
    LeaseReply,
)
from quitus.records import get_record
from quitus.rent_periods.creation import create_earlier_periods

blueprint = APIBlueprint("leases", __name__, url_prefix="/leases")


@blueprint.get("")
@blueprint.input(LeaseQuery, location="query")
@blueprint.output(LeasePage)
def list_leases(query_data: LeaseQuery) -> Page[Lease]:
    return get_page(get_current_landlord(), Lease, query_data, *query_data.build_conditions())


@blueprint.post("")
@blueprint.input(LeaseCreate)
@blueprint.output(LeaseReply, status_code=201)
def create_lease(json_data: LeaseCreate) -> Lease:
    """Create a lease and its first period."""
    return service.create_lease(get_current_landlord(), json_data)


@blueprint.get("/<uuid:lease_id>")
@blueprint.output(LeaseReply)
def get_lease(lease_id: UUID) -> Lease:
    return get_record(get_current_landlord(), Lease, lease_id)


@blueprint.patch("/<uuid:lease_id>")
@blueprint.input(LeasePatch)
@blueprint.output(LeaseReply)
def update_lease(lease_id: UUID, json_data: LeasePatch) -> Lease:
    """Change a lease and recompute its periods."""
    landlord = get_current_landlord()
    return service.update_lease(landlord, get_record(landlord, Lease, lease_id), json_data)


@blueprint.delete("/<uuid:lease_id>")
@blueprint.doc(responses=NO_CONTENT)
def delete_lease(lease_id: UUID) -> Response:
    """Delete a lease that has no payment, document or inspection."""
    landlord = get_current_landlord()
    service.delete_lease(landlord, get_record(landlord, Lease, lease_id))
    return Response(status=204)


@blueprint.post("/<uuid:lease_id>/earlier-periods")
@blueprint.input(EarlierPeriodsCreate)
@blueprint.output(LeaseReply)
def add_earlier_periods(lease_id: UUID, json_data: EarlierPeriodsCreate) -> Lease:
    """Create the missing periods from fromMonth up to the lease's first month."""
    lease = get_record(get_current_landlord(), Lease, lease_id)
    create_earlier_periods(lease, json_data.from_month, is_paid=json_data.paid)
    return lease
