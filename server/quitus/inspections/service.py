"""Creates, saves and deletes drafts. No write loses another phone's work."""

from datetime import datetime
from uuid import UUID, uuid5

from quitus.context import get_now
from quitus.errors import ConflictError, InvalidFieldError
from quitus.inspections.models import Inspection, InspectionKind
from quitus.inspections.schemas import (
    InspectionCreate,
    InspectionSave,
    InspectionWrite,
)
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.records import (
    add_record,
    build_not_found_error,
    delete_record,
    find_record,
    get_record,
    has_records,
    list_records,
    update_record,
)
from quitus.subscriptions.service import get_subscription, require_active_subscription
from quitus.sync.models import Tombstone


def create_inspection(landlord: Landlord, fields: InspectionCreate) -> Inspection:
    existing_inspection = find_record(landlord, Inspection, fields.id)
    if existing_inspection is not None:
        return existing_inspection
    inspection = build_inspection(landlord, fields.lease_id, fields.kind, fields)
    require_plan_at_start(landlord, inspection.started_at)
    return add_record(update_record(inspection, {"id": fields.id}))


def save_inspection(landlord: Landlord, inspection_id: UUID, fields: InspectionSave) -> Inspection:
    """Replace the draft, or keep `fields` as a second draft if the record has changed since."""
    inspection = find_record(landlord, Inspection, inspection_id)
    if inspection is not None and inspection.version == fields.base_version:
        reject_signed(inspection)
        return update_record(inspection, {"version": fields.version, "draft": fields.dump_draft()})
    if inspection is not None and inspection.version == fields.version:
        return inspection

    # A derived id makes a repeat of this request find the second draft that it created.
    second_draft_id = uuid5(inspection_id, str(fields.version))
    existing_draft = find_record(landlord, Inspection, second_draft_id)
    if existing_draft is not None:
        return existing_draft
    if inspection is None:
        second_draft = rebuild_deleted_inspection(landlord, inspection_id, fields)
    else:
        second_draft = copy_inspection(inspection, fields)
    second_draft.id = second_draft_id
    second_draft.conflict_of_id = inspection_id
    return add_record(second_draft)


def delete_inspection(inspection: Inspection, base_version: UUID | None) -> None:
    reject_signed(inspection)
    if base_version is not None and base_version != inspection.version:
        message = f"baseVersion is {base_version}, but the draft has version {inspection.version}"
        raise ConflictError("draft_changed", message)
    delete_record(inspection)


def require_plan_at_start(landlord: Landlord, started_at: datetime) -> None:
    """An inspection that began before the plan expired can be finished."""
    if started_at >= get_subscription(landlord).access_ends_at:
        require_active_subscription(landlord)


def reject_signed(inspection: Inspection) -> None:
    if inspection.status == "signed":
        raise ConflictError("inspection_locked", f"Inspection {inspection.id} is signed")


def build_inspection(
    landlord: Landlord, lease_id: UUID, kind: InspectionKind, fields: InspectionWrite
) -> Inspection:
    if kind == "exit" and fields.format != "full":
        raise InvalidFieldError("format", "invalid", "An exit inspection must have format full")
    lease = get_record(landlord, Lease, lease_id)
    entry_inspection_id = None
    if kind == "exit" or fields.format == "addendum":
        entry_inspection_id = get_signed_entry(landlord, lease, fields.entry_inspection_id).id
    return Inspection(
        landlord_id=landlord.id,
        lease_id=lease.id,
        kind=kind,
        format=fields.format,
        entry_inspection_id=entry_inspection_id,
        started_at=fields.started_at or get_now(),
        version=fields.version,
        draft=fields.dump_draft(),
    )


def copy_inspection(original: Inspection, fields: InspectionWrite) -> Inspection:
    return Inspection(
        landlord_id=original.landlord_id,
        lease_id=original.lease_id,
        kind=original.kind,
        format=original.format,
        entry_inspection_id=original.entry_inspection_id,
        started_at=original.started_at,
        version=fields.version,
        draft=fields.dump_draft(),
    )


def rebuild_deleted_inspection(
    landlord: Landlord, inspection_id: UUID, fields: InspectionSave
) -> Inspection:
    was_deleted = has_records(landlord, Tombstone, Tombstone.record_id == inspection_id)
    if not was_deleted or fields.lease_id is None or fields.kind is None:
        raise build_not_found_error(Inspection, inspection_id)
    return build_inspection(landlord, fields.lease_id, fields.kind, fields)


def get_signed_entry(landlord: Landlord, lease: Lease, entry_id: UUID | None) -> Inspection:
    """Return the lease's signed entry report with `entry_id`, or its latest when that is None."""
    signed_entries = list_records(
        landlord,
        Inspection,
        Inspection.lease_id == lease.id,
        Inspection.kind == "entry",
        Inspection.format != "addendum",
        Inspection.status == "signed",
    )
    candidates = [entry for entry in signed_entries if entry_id in (None, entry.id)]
    if not candidates:
        message = f"entryInspectionId must be a signed entry report of lease {lease.id}"
        raise ConflictError("entry_inspection_required", message)
    return candidates[-1]
