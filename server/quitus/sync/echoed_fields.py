"""Keeps out of a stored reply the large fields that it echoes from its request.

A draft's reply repeats all its rooms at each save. A repeat of the request carries them again,
so their hash is enough to rebuild the same reply.
"""

import hashlib
import json
from contextlib import suppress
from typing import Any

from flask import request

from quitus.errors import ConflictError

MIN_OMITTED_FIELD_BYTES = 512
# Maps the name of each omitted field to its hash. No reply has a field of this name.
ECHOED_FIELDS_KEY = "$echoedFields"


def get_request_fields() -> dict[str, Any]:
    # A route that takes no body has not checked its nesting depth.
    with suppress(RecursionError):
        if isinstance(fields := request.get_json(silent=True), dict):
            return fields
    return {}


def serialize_value(value: object) -> bytes:
    return json.dumps(value, sort_keys=True, separators=(",", ":")).encode()


def hash_value(value: object) -> str:
    return hashlib.sha256(serialize_value(value)).hexdigest()


def omit_echoed_fields(reply_body: bytes) -> bytes:
    if min(len(reply_body), len(request.get_data())) < MIN_OMITTED_FIELD_BYTES:
        return reply_body
    reply = json.loads(reply_body)
    hashes_by_name = {
        name: hash_value(value)
        for name, value in get_request_fields().items()
        if reply.get(name) == value and len(serialize_value(value)) >= MIN_OMITTED_FIELD_BYTES
    }
    if not hashes_by_name:
        return reply_body
    other_fields = {name: value for name, value in reply.items() if name not in hashes_by_name}
    return serialize_value(other_fields | {ECHOED_FIELDS_KEY: hashes_by_name})


def restore_echoed_fields(stored_body: bytes) -> bytes:
    if ECHOED_FIELDS_KEY.encode() not in stored_body:
        return stored_body
    reply = json.loads(stored_body)
    request_fields = get_request_fields()
    for name, expected_hash in reply.pop(ECHOED_FIELDS_KEY, {}).items():
        reply[name] = request_fields.get(name)
        if hash_value(reply[name]) != expected_hash:
            message = f"Idempotency-Key was already used with another value of {name}"
            raise ConflictError("idempotency_key_reused", message)
    return serialize_value(reply)
