"""The demo landlord's inspections, at the clock's current time."""

import hashlib
import json
from uuid import UUID, uuid4

from dev.demo import inspection_rooms
from dev.demo.entry_content import Json, build_entry_content
from dev.demo.exit_content import build_exit_content
from dev.demo.images import draw_parquet, draw_signature, store_image
from dev.demo.inspection_rooms import build_good_rooms, get_floor_and_windows, translate_text
from dev.demo.rent_actions import record_delivery
from quitus.documents.models import Document
from quitus.inspections.draft import InspectionDraft, InspectionItem, ItemState, KeyCount, Signature
from quitus.inspections.models import Inspection, InspectionKind
from quitus.inspections.schemas import InspectionCreate, InspectionSign
from quitus.inspections.service import create_inspection, get_signed_entry
from quitus.inspections.signing import sign_inspection
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.records import get_record
from quitus.tenants.loading import load_tenants

CHECKED_EXIT_ROOM_COUNT = 3
FORWARDING_ADDRESS = "9 rue des Olivettes\n44000 Nantes"


def sign_entry_report(landlord: Landlord, lease: Lease) -> None:
    draft = build_entry_draft(landlord)
    sign_report(landlord, lease, draft, build_entry_content(landlord, lease, draft))


def sign_exit_report(landlord: Landlord, lease: Lease) -> None:
    entry = load_entry_draft(landlord, lease)
    draft = build_exit_draft(landlord, lease, checked_room_count=len(entry.rooms))
    draft.forwarding_address = FORWARDING_ADDRESS
    sign_report(landlord, lease, draft, build_exit_content(landlord, lease, draft, entry))


def start_exit_report(landlord: Landlord, lease: Lease) -> None:
    draft = build_exit_draft(landlord, lease, checked_room_count=CHECKED_EXIT_ROOM_COUNT)
    create_draft(landlord, lease, "exit", draft)


def sign_report(landlord: Landlord, lease: Lease, draft: InspectionDraft, report: Json) -> None:
    inspection = create_draft(landlord, lease, report["kind"], draft)
    content = json.dumps(report, ensure_ascii=False)
    content_hash = hashlib.sha256(content.encode()).hexdigest()
    draft.signatures = [build_signature(landlord, landlord.full_name, None, content_hash)] + [
        build_signature(landlord, tenant.full_name, tenant.id, content_hash)
        for tenant in load_tenants(landlord.id, lease.tenant_ids)
    ]
    fields = InspectionSign(
        **draft.dump_draft(),
        base_version=inspection.version,
        version=uuid4(),
        document_id=uuid4(),
        content=content,
        content_hash=content_hash,
    )
    sign_inspection(landlord, inspection.id, fields)
    record_delivery(get_record(landlord, Document, fields.document_id))


def load_entry_draft(landlord: Landlord, lease: Lease) -> InspectionDraft:
    return InspectionDraft.model_validate(get_signed_entry(landlord, lease, None).draft)


def build_exit_draft(landlord: Landlord, lease: Lease, checked_room_count: int) -> InspectionDraft:
    """Return a draft with its first rooms checked and two items worse than at entry."""
    language = landlord.document_language
    draft = load_entry_draft(landlord, lease)
    draft.date = landlord.get_today()
    draft.signatures = []
    draft.meters |= {"electricity": 14_420, "water": 242.4}
    for room_index, room in enumerate(draft.rooms):
        for item in room.items:
            item.entry = ItemState.model_validate(dict(item))
            item.comment, item.photo_urls = "", []
            item.checked = room_index < checked_room_count

    floor, windows = get_floor_and_windows(draft.rooms)
    floor.condition = "poor"
    floor.comment = translate_text(inspection_rooms.SCRATCH_COMMENT, language)
    attach_floor_photo(landlord, draft, floor, is_scratched=True)
    windows.condition = "fair"
    windows.comment = translate_text(inspection_rooms.HANDLE_COMMENT, language)
    return draft


def build_entry_draft(landlord: Landlord) -> InspectionDraft:
    draft = InspectionDraft(
        date=landlord.get_today(),
        meters={
            "electricity": 12_105,
            "electricityOffPeak": None,
            "water": 198,
            "hotWater": None,
            "gas": None,
        },
        keys=[KeyCount(kind="door", count=2), KeyCount(kind="mailbox", count=1)],
        keys_count=3,
        rooms=build_good_rooms(landlord.document_language),
    )
    floor, windows = get_floor_and_windows(draft.rooms)
    floor.comment = translate_text(inspection_rooms.VARNISH_COMMENT, landlord.document_language)
    attach_floor_photo(landlord, draft, floor, is_scratched=False)
    windows.condition = "new"
    return draft


def create_draft(
    landlord: Landlord, lease: Lease, kind: InspectionKind, draft: InspectionDraft
) -> Inspection:
    fields = InspectionCreate(
        **draft.dump_draft(), id=uuid4(), version=uuid4(), lease_id=lease.id, kind=kind
    )
    return create_inspection(landlord, fields)


def attach_floor_photo(
    landlord: Landlord, draft: InspectionDraft, floor: InspectionItem, *, is_scratched: bool
) -> None:
    photo = store_image(landlord, draw_parquet(is_scratched=is_scratched))
    floor.photo_urls = [photo.url]
    draft.file_hashes[photo.url] = photo.sha256


def build_signature(
    landlord: Landlord, name: str, tenant_id: UUID | None, content_hash: str
) -> Signature:
    image = store_image(landlord, draw_signature(name))
    now = landlord.get_local_now()
    return Signature(
        role="tenant" if tenant_id else "landlord",
        tenant_id=tenant_id,
        name=name,
        approved=True,
        signed_at=now,
        signed_on=now.date(),
        signed_time=f"{now:%H:%M}",
        signature_url=image.url,
        sha256=image.sha256,
        content_hash=content_hash,
    )
