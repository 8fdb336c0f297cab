"""The signed content of a plain entry report, in the format that the phone produces."""

from typing import Any

from quitus.documents.snapshot_records import load_parties
from quitus.documents.snapshots import build_parties_snapshot
from quitus.inspections.draft import InspectionDraft, InspectionRoom
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease

Json = dict[str, Any]

# An entry report has no earlier report to compare with.
REPORT_DEFAULTS: Json = {
    "schemaVersion": 1,
    "kind": "entry",
    "format": "full",
    **dict.fromkeys(["isExit", "isPaper", "isAddendum", "hasEntryKeys"], False),
    **dict.fromkeys(["entry", "forwardingAddress", "remarks", "entryKeysCount", "keysDifference"]),
    **{name: [] for name in ("addenda", "changes", "meterPhotos", "photos")},
    "worseCount": 0,
}
METER_DEFAULTS: Json = {
    "hasReading": True,
    **dict.fromkeys(["hasEntryReading", "hasDifference"], False),
    **dict.fromkeys(["entryReading", "difference"]),
    "photoNumbers": [],
}
KEY_DEFAULTS: Json = {
    "hasEntryCount": False,
    "entryCount": None,
    "difference": None,
    "isShort": False,
}
ITEM_DEFAULTS: Json = {
    **dict.fromkeys(["hasEntry", "isChanged", "isWorse"], False),
    **dict.fromkeys(["quantity", "entryCondition", "entryQuantity", "entryComment"]),
}


def build_entry_content(landlord: Landlord, lease: Lease, draft: InspectionDraft) -> Json:
    parties = build_parties_snapshot(load_parties(landlord, lease, lease.tenant_ids))
    parties["landlord"]["signatureUrl"] = None
    parties["property"]["isHousing"] = True
    photo_urls = [url for room in draft.rooms for item in room.items for url in item.photo_urls]
    return {
        **REPORT_DEFAULTS,
        **parties,
        "leaseId": str(lease.id),
        "date": draft.date.isoformat(),
        "leaseStartDate": lease.start_date.isoformat(),
        "tenants": [
            {"id": str(tenant_id), "fullName": name}
            for tenant_id, name in zip(lease.tenant_ids, parties["tenantNames"], strict=True)
        ],
        "meters": [
            METER_DEFAULTS
            | {"kind": kind, "unit": "kWh" if kind == "electricity" else "m³", "reading": reading}
            for kind, reading in draft.meters.items()
            if reading is not None
        ],
        "keys": [KEY_DEFAULTS | key.model_dump() for key in draft.keys],
        "keysCount": draft.keys_count,
        "rooms": [build_room_content(room, photo_urls) for room in draft.rooms],
        "files": [{"url": url, "sha256": draft.file_hashes[url]} for url in photo_urls],
    }


def build_room_content(room: InspectionRoom, report_photo_urls: list[str]) -> Json:
    numbers_by_url = {url: number for number, url in enumerate(report_photo_urls, start=1)}
    items = [
        ITEM_DEFAULTS
        | {
            "name": item.name,
            "condition": item.condition,
            "comment": item.comment or None,
            "photoNumbers": [numbers_by_url[url] for url in item.photo_urls],
        }
        for item in room.items
    ]
    photos = [
        {
            "number": numbers_by_url[url],
            "url": url,
            "caption": item.name,
            "meterKind": None,
            "isEntry": False,
        }
        for item in room.items
        for url in item.photo_urls
    ]
    return {"name": room.name, "isInventory": False, "items": items, "photos": photos}
