from apiflask import APIBlueprint
from flask import Response

from quitus.api.openapi import NO_CONTENT
from quitus.api.request_cycle import get_current_landlord, self_locking
from quitus.erasure import service
from quitus.sync.versions import lock_landlord

blueprint = APIBlueprint("erasure", __name__)


@blueprint.delete("/landlord")
@self_locking
@blueprint.doc(responses=NO_CONTENT)
def delete_account() -> Response:
    # @self_locking stores no idempotent reply, which would reference the deleted landlord.
    service.delete_account(lock_landlord(get_current_landlord().id))
    return Response(status=204)
