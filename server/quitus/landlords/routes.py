from apiflask import APIBlueprint

from quitus.api.request_cycle import get_current_landlord
from quitus.landlords import service
from quitus.landlords.models import Landlord
from quitus.landlords.schemas import LandlordPatch, LandlordReply

blueprint = APIBlueprint("landlord", __name__, url_prefix="/landlord")


@blueprint.get("")
@blueprint.output(LandlordReply)
def get_landlord() -> Landlord:
    return get_current_landlord()


@blueprint.patch("")
@blueprint.input(LandlordPatch)
@blueprint.output(LandlordReply)
def update_landlord(json_data: LandlordPatch) -> Landlord:
    return service.update_landlord(get_current_landlord(), json_data)
