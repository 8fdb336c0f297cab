"""One JSON object a line. Bodies, headers, query strings and SQL parameters are never logged."""

import json
import logging
import time
from datetime import UTC, datetime

from flask import Flask, Response, g, request, request_finished, request_started
from sqlalchemy import inspect

logger = logging.getLogger("quitus.requests")

EXTRA_FIELDS = (
    "method",
    "route",
    "status",
    "duration_ms",
    "landlord_id",
    "send_id",
    "state",
    "attempts",
)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
        }
        entry |= {name: getattr(record, name) for name in EXTRA_FIELDS if hasattr(record, name)}
        if record.exc_info:
            entry["exception"] = self.formatException(record.exc_info)
        return json.dumps(entry, default=str)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("quitus").setLevel(logging.INFO)
    logging.captureWarnings(True)


def log_requests(app: Flask) -> None:
    request_started.connect(record_start_time, app)
    request_finished.connect(log_response, app)


def record_start_time(_app: Flask) -> None:
    g.start_time = time.perf_counter()


def log_response(_app: Flask, response: Response) -> None:
    fields = {
        "method": request.method,
        "route": request.url_rule and request.url_rule.rule,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.start_time) * 1000),
        # Reading the id attribute after the commit would run a query.
        "landlord_id": inspect(g.landlord).identity[0] if "landlord" in g else None,
    }
    logger.info("Request handled", extra=fields)
