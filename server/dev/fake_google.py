"""A local OpenID provider that answers the real GoogleClient in place of Google."""

import json
import secrets
import time
from dataclasses import dataclass
from functools import cached_property
from typing import Any
from urllib.parse import parse_qsl

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from flask import request
from google.auth import crypt, jwt
from google.auth.transport import Response

from quitus.google_sign_in.client import TOKEN_ENDPOINT, GoogleClient

CLIENT_ID = "quitus-dev.apps.example"
CLIENT_SECRET = "development-only-client-secret"
REDIRECT_URI = "/auth/google/callback"
CERTIFICATES_ENDPOINT = "https://www.googleapis.com/oauth2/v1/certs"
KEY_ID = "dev"


@dataclass(frozen=True)
class JsonResponse(Response):
    status_code: int
    body: dict[str, str]

    @property
    def status(self) -> int:
        return self.status_code

    @property
    def headers(self) -> dict[str, str]:
        return {"content-type": "application/json"}

    @property
    def data(self) -> bytes:
        return json.dumps(self.body).encode()


class LocalGoogleClient(GoogleClient):
    def get_authorization_endpoint(self) -> str:
        # A phone and the browser preview reach the dev server under different host names.
        return f"{request.host_url}dev/google/authorize"


class FakeGoogle:
    def __init__(self) -> None:
        self._id_tokens_by_code: dict[str, str] = {}

    @cached_property
    def private_key(self) -> rsa.RSAPrivateKey:
        return rsa.generate_private_key(public_exponent=65537, key_size=2048)

    def create_client(self) -> GoogleClient:
        return LocalGoogleClient(CLIENT_ID, CLIENT_SECRET, REDIRECT_URI, self.handle_request)

    def authorize(self, **claims: Any) -> str:
        """Return a single-use authorization code for a valid ID token, overridden by `claims`."""
        now = int(time.time())
        defaults = {
            "iss": "https://accounts.google.com",
            "aud": CLIENT_ID,
            "sub": "100000000000000000001",
            "iat": now,
            "exp": now + 3600,
            "email_verified": True,
        }
        signer = crypt.RSASigner(self.private_key, KEY_ID)
        code = secrets.token_urlsafe()
        self._id_tokens_by_code[code] = jwt.encode(signer, defaults | claims).decode()
        return code

    def handle_request(self, url: str, body: str = "", **_: Any) -> Response:
        if url == TOKEN_ENDPOINT:
            return self._exchange_code(dict(parse_qsl(body)))
        if url == CERTIFICATES_ENDPOINT:
            pem = self.private_key.public_key().public_bytes(Encoding.PEM, PublicFormat.PKCS1)
            return JsonResponse(200, {KEY_ID: pem.decode()})
        return JsonResponse(404, {"error": "not_found"})

    def _exchange_code(self, form: dict[str, str]) -> Response:
        id_token = self._id_tokens_by_code.pop(form.pop("code", ""), None)
        expected_form = {
            "grant_type": "authorization_code",
            "client_id": CLIENT_ID,
            "client_secret": CLIENT_SECRET,
            "redirect_uri": REDIRECT_URI,
        }
        if id_token is None or form != expected_form:
            return JsonResponse(400, {"error": "invalid_grant"})
        return JsonResponse(200, {"id_token": id_token})
