from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "quitus:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "heads")


def create_revision(database_url: str, message: str) -> None:
    """Number the revision after the latest one, so that the file names sort in upgrade order."""
    config = build_alembic_config(database_url)
    latest_number = int(ScriptDirectory.from_config(config).get_current_head() or 0)
    command.revision(config, message, autogenerate=True, rev_id=f"{latest_number + 1:04d}")
