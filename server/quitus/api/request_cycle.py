"""Authentication and the transaction of every request.

A write locks the landlord, and replays its stored reply if it is a repeat. A request commits on a
2xx reply. Any other reply is rolled back when Flask-SQLAlchemy closes the session.
"""

from collections.abc import Callable
from typing import Any, TypeVar, cast

from flask import Flask, Response, current_app, g, request
from sqlalchemy.exc import OperationalError

from quitus.api.error_handlers import handle_database_outage
from quitus.auth.sessions import authenticate_token
from quitus.database import db
from quitus.landlords.models import Landlord
from quitus.sync.idempotency import find_stored_response, get_idempotency_key, store_response

ViewT = TypeVar("ViewT", bound=Callable[..., Any])

WRITE_METHODS = {"POST", "PUT", "PATCH", "DELETE"}

PUBLIC_VIEWS: set[Callable[..., Any]] = set()
SELF_LOCKING_VIEWS: set[Callable[..., Any]] = set()


def public(view: ViewT) -> ViewT:
    """Serve `view` without a token. Apply it directly below the route decorator."""
    PUBLIC_VIEWS.add(view)
    return view


def self_locking(view: ViewT) -> ViewT:
    """Let `view` do slow work before it calls `lock_landlord`. It must be idempotent by itself.

    Apply it directly below the route decorator.
    """
    SELF_LOCKING_VIEWS.add(view)
    return view


def get_current_landlord() -> Landlord:
    return cast(Landlord, g.landlord)


def get_bearer_token() -> str:
    return (request.authorization and request.authorization.token) or ""


def register_request_cycle(app: Flask) -> None:
    app.before_request(begin_request)
    # These run in reverse order.
    app.after_request(set_common_headers)
    app.after_request(commit_request)


def begin_request() -> Response | None:
    if request.endpoint is None or request.method == "OPTIONS":
        return None
    view = current_app.view_functions[request.endpoint]
    if view in PUBLIC_VIEWS:
        return None
    if request.method in WRITE_METHODS and view not in SELF_LOCKING_VIEWS:
        return begin_write()
    g.landlord = authenticate_token(get_bearer_token())
    return None


def begin_write() -> Response | None:
    # Read the body first so that a slow client does not hold the lock.
    request.get_data()
    g.landlord = authenticate_token(get_bearer_token(), with_lock=True)
    key = get_idempotency_key()
    if key is None:
        return None
    stored_response = find_stored_response(g.landlord, key)
    if stored_response is None:
        g.new_idempotency_key = key
    return stored_response


def commit_request(response: Response) -> Response:
    if not 200 <= response.status_code < 300:
        return response
    try:
        if request.method in WRITE_METHODS:
            finish_write(response)
        # A read commits too, since psycopg discards its prepared statements on a rollback.
        db.session.commit()
    except OperationalError as error:
        # Flask applies no error handler to an after_request function.
        return handle_database_outage(error)
    return response


def finish_write(response: Response) -> None:
    if "new_idempotency_key" in g:
        store_response(g.landlord, g.new_idempotency_key, response)
    if "landlord" in g:
        db.session.flush()
        response.headers["Sync-Version"] = str(g.landlord.sync_version)


def set_common_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    if response.status_code == 204:
        # Flask defaults to text/html, which the app takes for a captive portal.
        response.headers.remove("Content-Type")
    return response
