from typing import IO

from quitus.context import get_adapters, get_now
from quitus.errors import ConflictError
from quitus.exports.models import ARCHIVE_STORAGE_NAME, Export
from quitus.landlords.models import Landlord
from quitus.records import add_record, delete_record, find_record


def request_export(landlord: Landlord) -> Export:
    """Return the export that is being built, or queue one in place of the previous one."""
    previous_export = find_record(landlord, Export, landlord.id)
    if previous_export is not None:
        if previous_export.status == "building":
            return previous_export
        delete_record(previous_export)
    return add_record(
        Export(
            id=landlord.id,
            landlord_id=landlord.id,
            due_at=get_now(),
            file_name=f"Quitus-export-{landlord.get_today()}.zip",
        )
    )


def open_archive(export: Export) -> IO[bytes]:
    if export.status != "ready":
        raise ConflictError("export_not_ready", f"Export has status={export.status}")
    return get_adapters().file_storage.open_file(export.landlord_id, ARCHIVE_STORAGE_NAME)
