from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from quitus.api.openapi import NO_CONTENT
from quitus.api.paging import Page, get_page
from quitus.api.request_cycle import get_current_landlord
from quitus.payments import service
from quitus.payments.models import Payment
from quitus.payments.schemas import (
    PaymentCreate,
    PaymentPage,
    PaymentPatch,
    PaymentQuery,
    PaymentReply,
)
from quitus.records import get_record

blueprint = APIBlueprint("payments", __name__, url_prefix="/payments")


@blueprint.get("")
@blueprint.input(PaymentQuery, location="query")
@blueprint.output(PaymentPage)
def list_payments(query_data: PaymentQuery) -> Page[Payment]:
    return get_page(get_current_landlord(), Payment, query_data, *query_data.build_conditions())


@blueprint.post("")
@blueprint.input(PaymentCreate)
@blueprint.output(PaymentReply, status_code=201)
@blueprint.doc(responses=NO_CONTENT)
def create_payment(json_data: PaymentCreate) -> Payment | Response:
    """Record a payment. With settlesBalance, a period that is already paid gives 204."""
    return service.create_payment(get_current_landlord(), json_data) or Response(status=204)


@blueprint.get("/<uuid:payment_id>")
@blueprint.output(PaymentReply)
def get_payment(payment_id: UUID) -> Payment:
    return get_record(get_current_landlord(), Payment, payment_id)


@blueprint.patch("/<uuid:payment_id>")
@blueprint.input(PaymentPatch)
@blueprint.output(PaymentReply)
def update_payment(payment_id: UUID, json_data: PaymentPatch) -> Payment:
    """Correct a payment. The documents that counted it are voided and replaced."""
    landlord = get_current_landlord()
    return service.update_payment(landlord, get_record(landlord, Payment, payment_id), json_data)


@blueprint.delete("/<uuid:payment_id>")
@blueprint.doc(responses=NO_CONTENT)
def delete_payment(payment_id: UUID) -> Response:
    """Delete a payment and void the documents that counted it."""
    landlord = get_current_landlord()
    service.delete_payment(landlord, get_record(landlord, Payment, payment_id))
    return Response(status=204)
