"""The signed content of an exit report in which every changed item is worse than at entry."""

from dev.demo.entry_content import Json, build_entry_content
from quitus.inspections.draft import InspectionDraft
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease


def build_exit_content(
    landlord: Landlord, lease: Lease, draft: InspectionDraft, entry: InspectionDraft
) -> Json:
    """`draft` has the same rooms, items, meters and keys as `entry`."""
    content = build_entry_content(landlord, lease, draft)
    for meter in content["meters"]:
        entry_reading = entry.meters[meter["kind"]]
        meter |= {"hasEntryReading": True, "entryReading": entry_reading, "hasDifference": True}
        meter["difference"] = round(meter["reading"] - entry_reading, 3)
    for key in content["keys"]:
        key |= {"hasEntryCount": True, "entryCount": key["count"], "difference": 0}

    changes = []
    for room, entry_room in zip(content["rooms"], entry.rooms, strict=True):
        for item, entry_item in zip(room["items"], entry_room.items, strict=True):
            item |= {"hasEntry": True, "entryCondition": entry_item.condition}
            item["entryComment"] = entry_item.comment or None
            if item["condition"] != entry_item.condition:
                item |= {"isChanged": True, "isWorse": True}
                changes.append({"roomName": room["name"], "isInventory": False, **item})

    return content | {
        "kind": "exit",
        "isExit": True,
        "entry": {"date": entry.date.isoformat(), "isPaper": False},
        "forwardingAddress": draft.forwarding_address,
        "hasEntryKeys": True,
        "entryKeysCount": entry.keys_count,
        "keysDifference": 0,
        "changes": changes,
        "worseCount": len(changes),
    }
