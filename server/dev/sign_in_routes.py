from apiflask import APIBlueprint

from quitus.api.request_cycle import public
from quitus.auth.schemas import SignInReply, SignInRequest
from quitus.auth.service import sign_in

blueprint = APIBlueprint("dev_sign_in", __name__, url_prefix="/dev")


@blueprint.post("/sign-in")
@public
@blueprint.input(SignInRequest)
@blueprint.output(SignInReply)
def sign_in_without_code(json_data: SignInRequest) -> SignInReply:
    return sign_in(json_data)
