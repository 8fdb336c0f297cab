from apiflask import APIBlueprint
from flask import Response

from quitus.api.openapi import NO_CONTENT
from quitus.api.request_cycle import get_bearer_token, get_current_landlord, public, self_locking
from quitus.auth import codes, service, sessions
from quitus.auth.schemas import CodeRequest, CodeVerification, SignInReply, TokenReply

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/code/request")
@public
@blueprint.input(CodeRequest)
@blueprint.doc(responses=NO_CONTENT)
def request_code(json_data: CodeRequest) -> Response:
    codes.request_code(json_data.email, json_data.language)
    return Response(status=204)


@blueprint.post("/code/verify")
@public
@blueprint.input(CodeVerification)
@blueprint.output(SignInReply)
def verify_code(json_data: CodeVerification) -> SignInReply:
    codes.consume_code(json_data.email, json_data.code)
    return service.sign_in(json_data)


@blueprint.post("/renew")
@self_locking
@blueprint.output(TokenReply)
def renew_token() -> TokenReply:
    # @self_locking also keeps the token out of the stored idempotent replies.
    return TokenReply(token=sessions.renew_session(get_current_landlord(), get_bearer_token()))


@blueprint.post("/sign-out")
@blueprint.doc(responses=NO_CONTENT)
def sign_out() -> Response:
    sessions.revoke_session(get_bearer_token())
    return Response(status=204)
