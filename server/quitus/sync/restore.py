"""Makes every phone download its copy again after the database is restored from a backup.

A phone may hold versions that the backup lacks. New writes would reuse those numbers, and the
phone would then keep records that no longer exist and skip the ones that replaced them.
"""

import time

from sqlalchemy import Connection, select, update

from quitus.database import Base
from quitus.discovery import import_package_modules


def invalidate_phone_copies(connection: Connection) -> None:
    """Move each account's versions above any that a phone holds, keeping their order."""
    import_package_modules("models")
    # Time advances faster than any account's version, across any sequence of restores.
    min_version = time.time_ns() // 1_000_000
    landlords = Base.metadata.tables["landlords"]
    offset = min_version - landlords.c.min_sync_version

    for table in Base.metadata.sorted_tables:
        if "changed_version" in table.c and table is not landlords:
            owner_offset = select(offset).where(landlords.c.id == table.c.landlord_id)
            changed_version = table.c.changed_version + owner_offset.scalar_subquery()
            connection.execute(update(table).values(changed_version=changed_version))
    connection.execute(
        update(landlords).values(
            changed_version=landlords.c.changed_version + offset,
            sync_version=landlords.c.sync_version + offset,
            min_sync_version=min_version,
        )
    )
