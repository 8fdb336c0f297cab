"""An in-memory SQLite database that the server's threads can share."""

import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import Any
from uuid import uuid4

from flask import Flask
from sqlalchemy import Connection, event

from quitus.database import db

BUSY_TIMEOUT_SECONDS = 60


@contextmanager
def create_memory_database() -> Iterator[str]:
    """Yield the URL of an empty database, which lives as long as one connection is open."""
    # Unlike ":memory:", the memdb file system gives every connection the same database.
    uri = f"file:/quitus_{uuid4().hex}?vfs=memdb"
    with closing(sqlite3.connect(uri, uri=True)):
        yield f"sqlite:///{uri}&uri=true&timeout={BUSY_TIMEOUT_SECONDS}"


def prepare_memory_database(app: Flask) -> None:
    with app.app_context():
        event.listen(db.engine, "connect", configure_connection)
        event.listen(db.engine, "begin", begin_write_transaction)
        db.create_all()


def configure_connection(connection: sqlite3.Connection, _record: Any) -> None:
    connection.isolation_level = None
    connection.execute("PRAGMA foreign_keys = ON")


def begin_write_transaction(connection: Connection) -> None:
    # SQLite has no row locks. Serial transactions give what the landlord's lock gives.
    connection.exec_driver_sql("BEGIN IMMEDIATE")
