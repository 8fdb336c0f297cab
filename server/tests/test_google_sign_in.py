import time
from dataclasses import dataclass, replace
from typing import Any
from urllib.parse import parse_qsl, urlsplit

import pytest
from apiflask import APIFlask
from google.auth.exceptions import TransportError
from google.auth.transport import Response

from dev.fake_google import FakeGoogle
from quitus.adapters import Adapters
from quitus.google_sign_in.client import GoogleClient
from tests.factories import create_landlord
from tests.rent_api import get_error, get_json
from tests.support import ApiClient, FrozenClock

# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
GMAIL_ADDRESS = "claire.aubert@gmail.com"
FAILED = {"error": "google_failed"}


def parse_query(url: str) -> dict[str, str]:
    return dict(parse_qsl(urlsplit(url).query))


@dataclass
class GoogleFlow:
    client: ApiClient
    google: FakeGoogle

    def post_start(self) -> Any:
        return self.client.post("/auth/google/start", json={"codeChallenge": CODE_CHALLENGE})

    def start_attempt(self) -> dict[str, str]:
        return parse_query(get_json(self.post_start())["authorizationUrl"])

    def open_callback(self, **query: str) -> dict[str, str]:
        response = self.client.get("/auth/google/callback", query_string=query)
        assert response.location.startswith("quitus://auth/google?")
        return parse_query(response.location)

    def authorize(self, **claims: Any) -> dict[str, str]:
        """Return the parameters that the app receives when the ID token has `claims`."""
        attempt = self.start_attempt()
        claims = {"email": GMAIL_ADDRESS, "nonce": attempt["nonce"]} | claims
        return self.open_callback(state=attempt["state"], code=self.google.authorize(**claims))

    def redeem_code(self, code: str, **fields: str) -> Any:
        body = {"code": code, "codeVerifier": CODE_VERIFIER} | fields
        return self.client.post("/auth/google", json=body)

    def sign_in(self, **claims: Any) -> Any:
        return get_json(self.redeem_code(self.authorize(**claims)["code"]))


@pytest.fixture
def flow(anonymous_client: ApiClient, google: FakeGoogle) -> GoogleFlow:
    return GoogleFlow(anonymous_client, google)


def test_first_sign_in_creates_an_account(app: APIFlask, flow: GoogleFlow) -> None:
    code = flow.authorize()["code"]

    session = get_json(flow.redeem_code(code, language="fr", timeZone="Indian/Reunion"))

    profile = get_json(ApiClient(app, session["token"]).get("/landlord"))
    assert session["isNewAccount"] is True
    assert (profile["signInEmail"], profile["appLanguage"], profile["timeZone"]) == (
        GMAIL_ADDRESS,
        "fr",
        "Indian/Reunion",
    )


@pytest.mark.parametrize(
    "reported_email", [GMAIL_ADDRESS, "Claire.Aubert@Gmail.com", "claireaubert@googlemail.com"]
)
def test_gmail_address_reaches_its_existing_account(flow: GoogleFlow, reported_email: str) -> None:
    landlord = create_landlord(GMAIL_ADDRESS)

    assert flow.sign_in(email=reported_email)["landlordId"] == str(landlord.id)


def test_dots_distinguish_addresses_outside_gmail(flow: GoogleFlow) -> None:
    create_landlord("claire.aubert@example.com")

    assert flow.sign_in(email="claireaubert@example.com", hd="example.com")["isNewAccount"] is True


def test_spellings_of_a_gmail_address_share_the_code_limit(anonymous_client: ApiClient) -> None:
    for _ in range(5):
        anonymous_client.post("/auth/code/request", json={"email": GMAIL_ADDRESS})

    response = anonymous_client.post("/auth/code/request", json={"email": "claireaubert@gmail.com"})

    assert get_error(response) == (429, "too_many_codes")


def test_workspace_address_reaches_its_existing_account(flow: GoogleFlow) -> None:
    landlord = create_landlord("claire@example.com")

    session = flow.sign_in(email="claire@example.com", hd="example.com")

    assert session["landlordId"] == str(landlord.id)


@pytest.mark.parametrize(
    "claims",
    [{"email_verified": False}, {"email_verified": "false"}, {"email": "claire@example.com"}],
)
def test_address_that_google_has_not_verified_gets_no_code(
    flow: GoogleFlow, claims: dict[str, Any]
) -> None:
    assert flow.authorize(**claims) == {"error": "google_email_unverified"}


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another-client.apps.example"},
        {"iss": "https://accounts.example.com"},
        {"iat": 1_000, "exp": 2_000},
        {"nonce": "nonce-of-another-attempt"},
        {"nonce": None},
        {"email": "not an address"},
    ],
)
def test_invalid_id_token_gets_no_code(flow: GoogleFlow, claims: dict[str, Any]) -> None:
    assert flow.authorize(**claims) == FAILED


def test_id_token_signed_by_another_key_gets_no_code(
    flow: GoogleFlow, google: FakeGoogle, monkeypatch: pytest.MonkeyPatch
) -> None:
    attempt = flow.start_attempt()
    code = google.authorize(email=GMAIL_ADDRESS, nonce=attempt["nonce"])
    monkeypatch.setattr(google, "private_key", FakeGoogle().private_key)

    assert flow.open_callback(state=attempt["state"], code=code) == FAILED


def test_small_clock_skew_is_tolerated(flow: GoogleFlow) -> None:
    assert "code" in flow.authorize(iat=int(time.time()) + 10)


def test_callback_refuses_a_state_that_it_did_not_sign(flow: GoogleFlow) -> None:
    assert flow.open_callback(state="unsigned", code="any") == FAILED


def test_callback_refuses_an_unknown_authorization_code(flow: GoogleFlow) -> None:
    assert flow.open_callback(state=flow.start_attempt()["state"], code="unknown") == FAILED


def test_state_is_not_a_session_token(app: APIFlask, flow: GoogleFlow) -> None:
    assert ApiClient(app, flow.start_attempt()["state"]).get("/landlord").status_code == 401


def test_declined_consent_is_a_cancellation(flow: GoogleFlow) -> None:
    assert flow.open_callback(error="access_denied") == {"error": "cancelled"}


def test_code_needs_the_verifier_of_its_attempt(flow: GoogleFlow) -> None:
    response = flow.redeem_code(flow.authorize()["code"], codeVerifier="x" * 43)

    assert get_error(response) == (400, "google_failed")


def test_code_works_once(flow: GoogleFlow) -> None:
    code = flow.authorize()["code"]
    get_json(flow.redeem_code(code))

    assert get_error(flow.redeem_code(code)) == (400, "google_failed")


def test_code_expires_after_two_minutes(flow: GoogleFlow, clock: FrozenClock) -> None:
    code = flow.authorize()["code"]
    clock.advance(minutes=2)

    assert get_error(flow.redeem_code(code)) == (400, "google_failed")


def test_outage_of_google_is_reported(app: APIFlask, adapters: Adapters, flow: GoogleFlow) -> None:
    def fail_request(url: str, **_: Any) -> Response:
        raise TransportError(f"{url} timed out")

    client = GoogleClient("id", "secret", "https://api.example/callback", fail_request)
    app.extensions["adapters"] = replace(adapters, google_client=client)

    assert flow.authorize() == {"error": "google_unavailable"}


def test_server_without_a_client_refuses_to_start_an_attempt(
    app: APIFlask, adapters: Adapters, flow: GoogleFlow
) -> None:
    app.extensions["adapters"] = replace(adapters, google_client=None)

    assert get_error(flow.post_start()) == (409, "google_unavailable")
