import logging
from typing import Any

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from quitus.api.schemas import ErrorReply
from quitus.errors import ApiError, FieldValueError

logger = logging.getLogger(__name__)

MAX_REPORTED_ERROR_COUNT = 50
CODES_BY_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "payload_too_large"}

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


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(handle_http_error)
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(RecursionError, handle_deep_nesting)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)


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


def handle_http_error(error: HTTPError) -> Response:
    if isinstance(error.__cause__, ValidationError):
        return build_error_response(convert_validation_error(error.__cause__))
    default_code = "internal_error" if error.status_code >= 500 else "bad_request"
    code = CODES_BY_STATUS.get(error.status_code, default_code)
    response = build_error_response(ApiError(error.status_code, code, error.message or code))
    response.headers.update(error.headers)
    return response


def handle_deep_nesting(error: RecursionError) -> Response:
    logger.warning("Request exceeded the recursion limit", exc_info=error)
    return build_error_response(ApiError(400, "bad_request", "JSON body is nested too deeply"))


def handle_database_outage(error: SQLAlchemyError) -> Response:
    logger.error("Database operation failed", exc_info=error)
    return build_error_response(ApiError(503, "service_unavailable", "Database is unavailable"))


def build_error_response(error: ApiError) -> Response:
    reply = ErrorReply(code=error.code, message=error.message, fields=error.fields)
    response = jsonify(reply.model_dump())
    response.status_code = error.status_code
    return response
