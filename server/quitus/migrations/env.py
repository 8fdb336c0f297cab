from typing import Any, Literal

from alembic import context
from sqlalchemy import JSON, NullPool, create_engine

from quitus.column_types import TypedJson, UtcDateTime
from quitus.database import Base
from quitus.discovery import import_package_modules


def render_item(item_type: str, item: Any, _context: Any) -> str | Literal[False]:
    """Render plain SQL types, so that revisions do not import application code."""
    if item_type == "type" and isinstance(item, UtcDateTime):
        return "sa.DateTime(timezone=True)"
    if item_type == "type" and isinstance(item, JSON | TypedJson):
        return "postgresql.JSONB()"
    return False


import_package_modules("models")
engine = create_engine(context.config.attributes["database_url"], poolclass=NullPool)
with engine.begin() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    context.run_migrations()
