from typing import Any

from flask import Response, request
from sqlalchemy import bindparam, insert, select

from quitus.database import db
from quitus.errors import ApiError
from quitus.landlords.models import Landlord
from quitus.sync.echoed_fields import omit_echoed_fields, restore_echoed_fields
from quitus.sync.models import IdempotentReply

MAX_KEY_LENGTH = 200

# Every write runs these statements, so they are built once and bypass the ORM.
SELECT_REPLY = select(IdempotentReply).where(
    IdempotentReply.landlord_id == bindparam("landlord_id"), IdempotentReply.key == bindparam("key")
)
INSERT_REPLY = insert(IdempotentReply)


def get_idempotency_key() -> str | None:
    key = request.headers.get("Idempotency-Key")
    if key and (len(key) > MAX_KEY_LENGTH or not key.isprintable()):
        message = f"Idempotency-Key must be at most {MAX_KEY_LENGTH} printable characters"
        raise ApiError(400, "bad_request", message)
    return key or None


def get_request_line() -> str:
    return f"{request.method} {request.path}"


def find_stored_response(landlord: Landlord, key: str) -> Response | None:
    parameters = {"landlord_id": landlord.id, "key": key}
    reply: Any = db.session.connection().execute(SELECT_REPLY, parameters).one_or_none()
    if reply is None:
        return None
    if reply.request_line != get_request_line():
        message = f"Idempotency-Key was already used for {reply.request_line}"
        raise ApiError(409, "idempotency_key_reused", message)
    body = restore_echoed_fields(reply.body)
    return Response(body, reply.status_code, mimetype="application/json")


def store_response(landlord: Landlord, key: str, response: Response) -> None:
    values = {
        "landlord_id": landlord.id,
        "key": key,
        "request_line": get_request_line(),
        "status_code": response.status_code,
        "body": omit_echoed_fields(response.get_data()),
    }
    db.session.connection().execute(INSERT_REPLY, values)
