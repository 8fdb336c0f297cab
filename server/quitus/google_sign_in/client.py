"""The server's side of Google's OpenID Connect authorization code flow."""

import json
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from typing import Any
from urllib.parse import urlencode

from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport import Response
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from quitus.api.fields import Language, normalize_email
from quitus.auth.addresses import GMAIL_DOMAINS

AUTHORIZATION_ENDPOINT = "https://accounts.google.com/o/oauth2/v2/auth"
TOKEN_ENDPOINT = "https://oauth2.googleapis.com/token"
TIMEOUT_SECONDS = 10
CLOCK_SKEW_SECONDS = 30


class GoogleSignInError(Exception):
    """A failure that the callback reports to the app as `code`."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


def send_https_request(url: str, **options: Any) -> Response:
    response: Response = Request()(url, timeout=TIMEOUT_SECONDS, **options)
    return response


@dataclass(frozen=True)
class GoogleClient:
    client_id: str
    client_secret: str = field(repr=False)
    redirect_uri: str
    transport: Callable[..., Response] = send_https_request

    def get_authorization_endpoint(self) -> str:
        return AUTHORIZATION_ENDPOINT

    def build_authorization_url(self, state: str, nonce: str, language: Language) -> str:
        parameters = {
            "client_id": self.client_id,
            "redirect_uri": self.redirect_uri,
            "response_type": "code",
            "scope": "openid email",
            "prompt": "select_account",
            "state": state,
            "nonce": nonce,
            "hl": language,
        }
        return f"{self.get_authorization_endpoint()}?{urlencode(parameters)}"

    def fetch_verified_email(self, authorization_code: str, nonce: str) -> str:
        """Exchange `authorization_code` for an ID token, and return the address that it proves."""
        try:
            # google-auth checks the signature, audience, issuer and expiry, but not the nonce.
            claims = verify_oauth2_token(
                self.fetch_id_token(authorization_code),
                self.transport,
                audience=self.client_id,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
            email = normalize_email(claims["email"])
        except TransportError as error:
            raise GoogleSignInError("google_unavailable", str(error)) from error
        except (GoogleAuthError, KeyError, ValueError) as error:
            raise GoogleSignInError("google_failed", f"Invalid ID token: {error}") from error
        if claims.get("nonce") != nonce:
            raise GoogleSignInError("google_failed", "ID token has the nonce of another attempt")
        if not is_email_authoritative(email, claims):
            raise GoogleSignInError("google_email_unverified", "Google does not prove the address")
        return email

    def fetch_id_token(self, authorization_code: str) -> str:
        form = {
            "grant_type": "authorization_code",
            "code": authorization_code,
            "client_id": self.client_id,
            "client_secret": self.client_secret,
            "redirect_uri": self.redirect_uri,
        }
        response = self.transport(
            TOKEN_ENDPOINT,
            method="POST",
            body=urlencode(form),
            headers={"Content-Type": "application/x-www-form-urlencoded"},
        )
        if response.status != 200:
            code = "google_unavailable" if response.status >= 500 else "google_failed"
            raise GoogleSignInError(code, f"Token endpoint replied with status {response.status}")
        return str(json.loads(response.data)["id_token"])


def is_email_authoritative(email: str, claims: Mapping[str, Any]) -> bool:
    """Whether Google hosts the mailbox: Gmail, or a Workspace domain (the `hd` claim).

    Google verifies any other address only once, and the mailbox may have changed owner since.
    """
    is_hosted = email.rpartition("@")[2] in GMAIL_DOMAINS or bool(claims.get("hd"))
    return claims.get("email_verified") is True and is_hosted
