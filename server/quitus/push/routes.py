from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from quitus.api.openapi import NO_CONTENT
from quitus.api.request_cycle import get_bearer_token, get_current_landlord
from quitus.auth.sessions import decode_session_id
from quitus.push import devices
from quitus.push.models import Device
from quitus.push.schemas import DeviceCreate, DeviceReply
from quitus.records import delete_record, get_record

blueprint = APIBlueprint("devices", __name__, url_prefix="/devices")


@blueprint.post("")
@blueprint.input(DeviceCreate)
@blueprint.output(DeviceReply, status_code=201)
def register_device(json_data: DeviceCreate) -> Device:
    """Register this session's push token, replacing its previous one."""
    auth_session_id = decode_session_id(get_bearer_token())
    return devices.register_device(get_current_landlord(), auth_session_id, json_data)


@blueprint.delete("/<uuid:device_id>")
@blueprint.doc(responses=NO_CONTENT)
def delete_device(device_id: UUID) -> Response:
    delete_record(get_record(get_current_landlord(), Device, device_id))
    return Response(status=204)
