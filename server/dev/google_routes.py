"""The pages of the fake Google provider."""

from urllib.parse import urlencode

from apiflask import APIBlueprint
from flask import Response, render_template, request

from dev.fake_google import REDIRECT_URI, FakeGoogle
from quitus.api.request_cycle import public


def create_google_blueprint(google: FakeGoogle) -> APIBlueprint:
    blueprint = APIBlueprint(
        "dev_google", __name__, url_prefix="/dev/google", template_folder="templates"
    )

    @blueprint.get("/authorize")
    @public
    def show_account_form() -> str:
        return render_template("google_account.html")

    @blueprint.post("/authorize")
    @public
    def submit_account_form() -> Response:
        parameters = {"state": request.args["state"]}
        if "cancel" in request.form:
            parameters["error"] = "access_denied"
        else:
            parameters["code"] = google.authorize(
                email=request.form["email"],
                email_verified="isVerified" in request.form,
                nonce=request.args["nonce"],
            )
        return Response(status=303, headers={"Location": f"{REDIRECT_URI}?{urlencode(parameters)}"})

    @blueprint.after_app_request
    def relay_app_redirect(response: Response) -> Response:
        """The browser preview cannot receive the app's URL scheme, so a page passes the URL on."""
        if request.path != REDIRECT_URI or response.status_code != 302:
            return response
        return Response(render_template("google_return.html", url=response.location))

    return blueprint
