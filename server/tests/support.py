import contextvars
from datetime import UTC, datetime, timedelta
from typing import Any

from flask import Flask, has_app_context

from quitus.auth.sessions import start_session
from quitus.database import db
from quitus.landlords.models import Landlord

DEFAULT_NOW = "2027-04-02T08:00Z"


class FrozenClock:
    def __init__(self) -> None:
        self.set_now(DEFAULT_NOW)

    def get_now(self) -> datetime:
        return self._now

    def set_now(self, iso_instant: str) -> None:
        self._now = datetime.fromisoformat(iso_instant).astimezone(UTC)

    def advance(self, **duration: float) -> None:
        self._now += timedelta(**duration)


class ApiClient:
    """Runs each request with its own application context and database session."""

    def __init__(self, app: Flask, token: str | None = None) -> None:
        self.app = app
        self.token = token

    def open(self, path: str, *, method: str, **options: Any) -> Any:
        commit_test_session()
        client = self.app.test_client()
        if self.token is not None:
            client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.token}"
        return contextvars.Context().run(lambda: client.open(path, method=method, **options))

    def get(self, path: str, **options: Any) -> Any:
        return self.open(path, method="GET", **options)

    def post(self, path: str, **options: Any) -> Any:
        return self.open(path, method="POST", **options)

    def put(self, path: str, **options: Any) -> Any:
        return self.open(path, method="PUT", **options)

    def patch(self, path: str, **options: Any) -> Any:
        return self.open(path, method="PATCH", **options)

    def delete(self, path: str, **options: Any) -> Any:
        return self.open(path, method="DELETE", **options)


def commit_test_session() -> None:
    """Publish the test's changes, and expire its records so that they reload when next read."""
    if has_app_context():
        db.session.commit()


def create_client(app: Flask, landlord: Landlord) -> ApiClient:
    token = start_session(landlord)
    db.session.commit()
    return ApiClient(app, token)
