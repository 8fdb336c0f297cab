from typing import Any

from apiflask import APIBlueprint
from flask import Response

from quitus.api.request_cycle import public
from quitus.auth.schemas import SignInReply, SignInRequest
from quitus.auth.service import sign_in
from quitus.google_sign_in import service
from quitus.google_sign_in.schemas import (
    GoogleCallbackQuery,
    GoogleSignInRequest,
    GoogleStartReply,
    GoogleStartRequest,
)

REDIRECT_RESPONSE: Any = {"description": "Redirect to the app, with a `code` or an `error`"}

blueprint = APIBlueprint("google", __name__, url_prefix="/auth/google")


@blueprint.post("/start")
@public
@blueprint.input(GoogleStartRequest)
@blueprint.output(GoogleStartReply)
def start_attempt(json_data: GoogleStartRequest) -> GoogleStartReply:
    return service.start_attempt(json_data)


@blueprint.get("/callback")
@public
@blueprint.input(GoogleCallbackQuery, location="query")
@blueprint.doc(responses={302: REDIRECT_RESPONSE})
def complete_attempt(query_data: GoogleCallbackQuery) -> Response:
    return Response(status=302, headers={"Location": service.complete_attempt(query_data)})


@blueprint.post("")
@public
@blueprint.input(GoogleSignInRequest)
@blueprint.output(SignInReply)
def redeem_code(json_data: GoogleSignInRequest) -> SignInReply:
    email = service.consume_code(json_data.code, json_data.code_verifier)
    return sign_in(
        SignInRequest(email=email, language=json_data.language, time_zone=json_data.time_zone)
    )
