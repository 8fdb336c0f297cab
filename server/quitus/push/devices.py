from uuid import UUID

from sqlalchemy import delete

from quitus.context import get_adapters
from quitus.database import db
from quitus.errors import ConflictError
from quitus.landlords.models import Landlord
from quitus.push.models import Device
from quitus.push.schemas import DeviceCreate
from quitus.records import add_record, find_record


def register_device(landlord: Landlord, auth_session_id: UUID, fields: DeviceCreate) -> Device:
    if get_adapters().push is None:
        raise ConflictError("push_unavailable", "The server has no push adapter")
    # Refuses another landlord's id.
    find_record(landlord, Device, fields.id)
    # A token belongs to the last account that signed in on its phone, and a session has one.
    is_replaced = (
        (Device.id == fields.id)
        | (Device.push_token == fields.push_token)
        | (Device.auth_session_id == auth_session_id)
    )
    db.session.execute(delete(Device).where(is_replaced))
    device = Device(landlord_id=landlord.id, auth_session_id=auth_session_id, **dict(fields))
    return add_record(device)
