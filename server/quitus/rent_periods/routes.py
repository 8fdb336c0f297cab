from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from quitus.api.openapi import NO_CONTENT
from quitus.api.paging import Page, get_page
from quitus.api.request_cycle import get_current_landlord
from quitus.leases.models import Lease
from quitus.records import get_record
from quitus.rent_periods.corrections import delete_period, update_adjustments
from quitus.rent_periods.creation import ensure_period
from quitus.rent_periods.models import RentPeriod
from quitus.rent_periods.schemas import (
    RentPeriodCreate,
    RentPeriodPage,
    RentPeriodPatch,
    RentPeriodQuery,
    RentPeriodReply,
)

blueprint = APIBlueprint("rent_periods", __name__, url_prefix="/rent-periods", tag="Rent periods")


@blueprint.get("")
@blueprint.input(RentPeriodQuery, location="query")
@blueprint.output(RentPeriodPage)
def list_rent_periods(query_data: RentPeriodQuery) -> Page[RentPeriod]:
    return get_page(get_current_landlord(), RentPeriod, query_data, *query_data.build_conditions())


@blueprint.post("")
@blueprint.input(RentPeriodCreate)
@blueprint.output(RentPeriodReply, status_code=201)
def create_rent_period(json_data: RentPeriodCreate) -> RentPeriod:
    """Create an earlier or coming month, or return the one that exists."""
    landlord = get_current_landlord()
    return ensure_period(landlord, get_record(landlord, Lease, json_data.lease_id), json_data.month)


@blueprint.get("/<uuid:period_id>")
@blueprint.output(RentPeriodReply)
def get_rent_period(period_id: UUID) -> RentPeriod:
    return get_record(get_current_landlord(), RentPeriod, period_id)


@blueprint.patch("/<uuid:period_id>")
@blueprint.input(RentPeriodPatch)
@blueprint.output(RentPeriodReply)
def update_rent_period(period_id: UUID, json_data: RentPeriodPatch) -> RentPeriod:
    """Replace the period's one-off additions and reductions."""
    landlord = get_current_landlord()
    period = get_record(landlord, RentPeriod, period_id)
    update_adjustments(landlord, period, json_data)
    return period


@blueprint.delete("/<uuid:period_id>")
@blueprint.doc(responses=NO_CONTENT)
def delete_rent_period(period_id: UUID) -> Response:
    """Delete an unused earlier or coming month."""
    landlord = get_current_landlord()
    delete_period(landlord, get_record(landlord, RentPeriod, period_id))
    return Response(status=204)
