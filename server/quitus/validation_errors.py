"""Converts Pydantic's errors to the field codes that the app translates."""

from typing import Any

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from quitus.errors import ApiError, FieldValueError

MAX_REPORTED_ERROR_COUNT = 50

FIELD_CODES_BY_ERROR_TYPE = {
    "missing": "required",
    "string_too_short": "required",
    "too_short": "required",
    "string_too_long": "too_long",
    "too_long": "too_many",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than": "too_large",
    "less_than_equal": "too_large",
}


def convert_validation_error(error: ValidationError) -> ApiError:
    details = {
        ".".join(map(str, detail["loc"])) or "body": detail
        for detail in error.errors(include_url=False)[:MAX_REPORTED_ERROR_COUNT]
    }
    message = "; ".join(f"{field}: {detail['msg']}" for field, detail in details.items())
    fields = {field: get_field_code(detail) for field, detail in details.items()}
    return ApiError(422, "validation_failed", message, fields)


def get_field_code(detail: ErrorDetails) -> str:
    cause: Any = detail.get("ctx", {}).get("error")
    if isinstance(cause, FieldValueError):
        return cause.code
    return FIELD_CODES_BY_ERROR_TYPE.get(detail["type"], "invalid")
