"""The development server: API, live updates, jobs and SMTP sink in one process."""

import logging
import signal
import sys
import tempfile
from contextlib import ExitStack
from pathlib import Path

import click
import psycopg
from sqlalchemy import make_url
from werkzeug.serving import make_server

from dev.app import create_dev_server
from dev.database import create_missing_database, create_temporary_database, get_database_url
from dev.memory_database import create_memory_database, prepare_memory_database
from quitus.migrations import migrate_database
from tests.smtp_sink import SmtpSink

FILES_DIRECTORY = Path(__file__).parents[1] / "var" / "files"


@click.command()
@click.option("--host", default="127.0.0.1", help="0.0.0.0 lets a phone on the network connect.")
@click.option("--port", default=8000, help="0 takes a free port.")
@click.option("--temporary", is_flag=True, help="Use a database and files that are erased on exit.")
@click.option("--in-memory", is_flag=True, help="Like --temporary, on SQLite: needs no PostgreSQL.")
def run_server(host: str, port: int, temporary: bool, in_memory: bool) -> None:
    logging.basicConfig(format="%(levelname)s %(name)s: %(message)s")
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    logging.getLogger("dev").setLevel(logging.INFO)
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    with ExitStack() as stack:
        if in_memory:
            database_url = stack.enter_context(create_memory_database())
        else:
            database_url = prepare_database(stack, temporary)
        files_directory = FILES_DIRECTORY
        if temporary or in_memory:
            files_directory = Path(stack.enter_context(tempfile.TemporaryDirectory()))
        server = create_dev_server(database_url, files_directory, stack.enter_context(SmtpSink()))
        if in_memory:
            prepare_memory_database(server.app)
        http_server = make_server(host, port, server.app, threaded=True)
        stack.enter_context(server.job_loop)
        # A second signal must not interrupt the removal of the temporary database.
        stack.callback(signal.signal, signal.SIGTERM, signal.SIG_IGN)
        click.echo(f"API: http://localhost:{http_server.port}")
        click.echo(f"Captured emails: http://localhost:{http_server.port}/dev/inbox")
        http_server.serve_forever()


def prepare_database(stack: ExitStack, is_temporary: bool) -> str:
    database_url = get_database_url()
    try:
        if is_temporary:
            database_url = stack.enter_context(create_temporary_database())
        else:
            create_missing_database(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise click.ClickException(
            f"Cannot use PostgreSQL at {make_url(database_url)}; start it or set DATABASE_URL"
            f" ({reason})"
        ) from error
    migrate_database(database_url)
    return database_url


run_server()
