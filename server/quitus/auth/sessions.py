"""Session tokens. Their expiry follows real time, not the injected clock."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

import jwt
from sqlalchemy import delete, exists, select

from quitus.auth.models import AuthSession
from quitus.context import get_settings
from quitus.database import db
from quitus.errors import ApiError
from quitus.landlords.models import Landlord
from quitus.records import add_record

TOKEN_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


class UnauthorizedError(ApiError):
    def __init__(self, code: str = "unauthorized") -> None:
        super().__init__(401, code, "Bearer token is missing, expired or revoked")


def start_session(landlord: Landlord) -> str:
    session = add_record(AuthSession(landlord_id=landlord.id, expires_at=get_token_expiry()))
    return encode_token(landlord, session)


def renew_session(landlord: Landlord, token: str) -> str:
    session = db.session.get(AuthSession, decode_session_id(token))
    if session is None:
        raise UnauthorizedError
    session.expires_at = get_token_expiry()
    return encode_token(landlord, session)


def revoke_session(token: str) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == decode_session_id(token)))


def authenticate_token(token: str, *, with_lock: bool = False) -> Landlord:
    """`with_lock` takes the lock of `lock_landlord` in the same statement."""
    statement = select(Landlord).join(AuthSession).where(AuthSession.id == decode_session_id(token))
    if with_lock:
        statement = statement.with_for_update(key_share=True, of=Landlord)
    landlord = db.session.scalar(statement)
    if landlord is None:
        raise build_ended_session_error(token)
    return landlord


def build_ended_session_error(token: str) -> UnauthorizedError:
    """For a revoked or expired `token`. On `account_deleted` the phone erases its copy."""
    is_subject = Landlord.auth_subject == decode_claims(token, verify_expiry=False)["sub"]
    has_account = db.session.scalar(select(exists().where(is_subject)))
    return UnauthorizedError("unauthorized" if has_account else "account_deleted")


def get_token_expiry() -> datetime:
    return datetime.now(UTC) + TOKEN_LIFETIME


def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(landlord: Landlord, session: AuthSession) -> str:
    claims = {"sub": landlord.auth_subject, "sid": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, get_signing_key(), TOKEN_ALGORITHM)


def decode_claims(token: str, *, verify_expiry: bool = True) -> dict[str, Any]:
    try:
        return jwt.decode(
            token,
            get_signing_key(),
            [TOKEN_ALGORITHM],
            {"require": ["exp", "sid", "sub"], "verify_exp": verify_expiry},
        )
    except jwt.ExpiredSignatureError as error:
        raise build_ended_session_error(token) from error
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        raise UnauthorizedError from error


def decode_session_id(token: str) -> UUID:
    return UUID(decode_claims(token)["sid"])
