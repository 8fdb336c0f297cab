from apiflask import APIBlueprint
from flask import Response

from quitus.api.openapi import NO_CONTENT
from quitus.api.paging import Page, PageQuery, get_page
from quitus.api.request_cycle import get_current_landlord
from quitus.notifications import service
from quitus.notifications.models import Notification
from quitus.notifications.schemas import NotificationPage, ReadRequest

blueprint = APIBlueprint("notifications", __name__, url_prefix="/notifications")


@blueprint.get("")
@blueprint.input(PageQuery, location="query")
@blueprint.output(NotificationPage)
def list_notifications(query_data: PageQuery) -> Page[Notification]:
    return get_page(get_current_landlord(), Notification, query_data)


@blueprint.post("/read")
@blueprint.input(ReadRequest)
@blueprint.doc(responses=NO_CONTENT)
def mark_notifications_read(json_data: ReadRequest) -> Response:
    service.mark_notifications_read(get_current_landlord(), json_data.ids)
    return Response(status=204)
