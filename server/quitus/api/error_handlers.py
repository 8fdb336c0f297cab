import logging

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from quitus.api.schemas import ErrorReply
from quitus.errors import ApiError
from quitus.validation_errors import convert_validation_error

logger = logging.getLogger(__name__)

CODES_BY_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "payload_too_large"}


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(handle_http_error)
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(RecursionError, handle_deep_nesting)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)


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
