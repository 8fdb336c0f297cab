import os
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://localhost/quitus_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_missing_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the server of DATABASE_URL, then drop it."""
    name = f"quitus_test_{uuid4().hex}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    create_missing_database(url)
    try:
        yield url
    finally:
        with connect_to_server(url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))


def connect_to_server(database_url: str) -> psycopg.Connection[Any]:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    connection_string = url.render_as_string(hide_password=False)
    return psycopg.connect(connection_string, autocommit=True, connect_timeout=5)
