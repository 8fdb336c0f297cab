"""Google redirects to the server, and the server to the app, with a one-time code.

Any app on the phone can claim the URL scheme, so the code is redeemed only with the PKCE
verifier of the attempt that it ends.
"""

import hashlib
import logging
import secrets
from base64 import urlsafe_b64encode
from datetime import UTC, datetime, timedelta
from typing import Any
from urllib.parse import urlencode

import jwt
from sqlalchemy import delete

from quitus.auth.sessions import TOKEN_ALGORITHM, get_signing_key
from quitus.context import get_adapters, get_now
from quitus.database import db
from quitus.errors import ApiError, ConflictError
from quitus.google_sign_in.client import GoogleClient, GoogleSignInError
from quitus.google_sign_in.models import GoogleSignInCode
from quitus.google_sign_in.schemas import GoogleCallbackQuery, GoogleStartReply, GoogleStartRequest
from quitus.records import add_record

logger = logging.getLogger(__name__)

APP_REDIRECT_URL = "quitus://auth/google"
STATE_AUDIENCE = "google-sign-in"
STATE_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(minutes=2)


def start_attempt(request: GoogleStartRequest) -> GoogleStartReply:
    # The state is signed instead of stored, so that an anonymous request writes nothing.
    nonce = secrets.token_urlsafe()
    claims = {
        "aud": STATE_AUDIENCE,
        "exp": datetime.now(UTC) + STATE_LIFETIME,
        "nonce": nonce,
        "codeChallenge": request.code_challenge,
    }
    state = jwt.encode(claims, get_signing_key(), TOKEN_ALGORITHM)
    url = get_google_client().build_authorization_url(state, nonce, request.language)
    return GoogleStartReply(authorization_url=url, redirect_url=APP_REDIRECT_URL)


def complete_attempt(query: GoogleCallbackQuery) -> str:
    """Return the URL that gives the app either a one-time `code` or an `error`."""
    try:
        parameters = {"code": issue_code(query)}
    except GoogleSignInError as error:
        logger.info("Google sign-in ended with %s: %s", error.code, error)
        parameters = {"error": error.code}
    return f"{APP_REDIRECT_URL}?{urlencode(parameters)}"


def issue_code(query: GoogleCallbackQuery) -> str:
    client = get_google_client()
    if query.error == "access_denied":
        raise GoogleSignInError("cancelled", "The user declined")
    state = decode_state(query.state)
    email = client.fetch_verified_email(query.code, state["nonce"])
    code = secrets.token_urlsafe(32)
    challenge = state["codeChallenge"]
    add_record(GoogleSignInCode(code_hash=hash_text(code), code_challenge=challenge, email=email))
    db.session.commit()
    return code


def consume_code(code: str, code_verifier: str) -> str:
    """Return the verified address that `code` was issued for."""
    email = db.session.scalar(
        delete(GoogleSignInCode)
        .where(
            GoogleSignInCode.code_hash == hash_text(code),
            GoogleSignInCode.code_challenge == hash_text(code_verifier),
            GoogleSignInCode.created_at > get_now() - CODE_LIFETIME,
        )
        .returning(GoogleSignInCode.email)
    )
    if email is None:
        raise ApiError(
            400, "google_failed", "code is used, expired or issued for another codeVerifier"
        )
    return email


def get_google_client() -> GoogleClient:
    client = get_adapters().google_client
    if client is None:
        raise ConflictError("google_unavailable", "Google sign-in is not configured")
    return client


def decode_state(state: str) -> dict[str, Any]:
    try:
        return jwt.decode(state, get_signing_key(), [TOKEN_ALGORITHM], audience=STATE_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise GoogleSignInError("google_failed", "state is invalid or expired") from error


def hash_text(text: str) -> str:
    """Return the SHA-256 of `text` in unpadded base64url, which is PKCE's S256 method."""
    return urlsafe_b64encode(hashlib.sha256(text.encode()).digest()).rstrip(b"=").decode()
