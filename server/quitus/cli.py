from pathlib import Path

import click
from sqlalchemy import NullPool, create_engine

from quitus.api.openapi import export_openapi
from quitus.app import create_api
from quitus.migrations import create_revision, migrate_database
from quitus.sync.restore import invalidate_phone_copies

database_url_option = click.option("--database-url", envvar="DATABASE_URL", required=True)


@click.group()
def cli() -> None:
    """Administration commands of the Quitus server."""


@cli.command("migrate")
@database_url_option
def apply_migrations(database_url: str) -> None:
    """Upgrade the database to the latest revision."""
    migrate_database(database_url)


@cli.command("resync-phones")
@database_url_option
def resync_phones(database_url: str) -> None:
    """Make every phone download its copy again. Run it after a restore, before the processes."""
    with create_engine(database_url, poolclass=NullPool).begin() as connection:
        invalidate_phone_copies(connection)


@cli.command("create-migration")
@database_url_option
@click.argument("message")
def create_migration(database_url: str, message: str) -> None:
    """Write a revision from the differences between the models and the database."""
    create_revision(database_url, message)


@cli.command("export-openapi")
@click.argument("output_path", type=click.Path(path_type=Path), default="openapi.json")
def write_openapi_file(output_path: Path) -> None:
    """Write the OpenAPI file. No database or secret is needed."""
    output_path.write_text(export_openapi(create_api()), encoding="utf-8")
