"""The editable part of an inspection, as the phone sends it after each change."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, StringConstraints, ValidationInfo, field_validator

from quitus.api.fields import (
    MAX_COMMENT_LENGTH,
    MAX_NAME_LENGTH,
    CalendarDate,
    FileUrl,
    Flag,
    Instant,
    TimeOfDay,
)
from quitus.api.schemas import Schema
from quitus.errors import FieldValueError
from quitus.leases.schemas import MAX_TENANT_COUNT

MAX_ROOM_COUNT = 60
MAX_ITEM_COUNT = 100
MAX_ITEM_PHOTO_COUNT = 5
MAX_PAGE_PHOTO_COUNT = 30
MAX_PHOTO_COUNT = 500
MAX_KEY_KIND_COUNT = 20

# A draft is saved in the middle of typing, so its text may be empty and is never trimmed.
WITHOUT_NUL = r"^[^\x00]*$"
DraftName = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH, pattern=WITHOUT_NUL)]
DraftText = Annotated[str, StringConstraints(max_length=MAX_COMMENT_LENGTH, pattern=WITHOUT_NUL)]
Sha256 = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
MeterReading = Annotated[float, Field(strict=True, ge=0, le=1e12)]
Quantity = Annotated[int, Field(strict=True, ge=0, le=999)]

Condition = Literal["new", "good", "fair", "poor", "missing"]
MeterKind = Literal["electricity", "electricityOffPeak", "water", "hotWater", "gas"]
KeyKind = Literal["door", "building", "mailbox", "cellar", "garage", "badge", "remote", "other"]
RoomType = Literal[
    "entrance",
    "livingRoom",
    "kitchen",
    "bedroom",
    "bathroom",
    "toilet",
    "hallway",
    "outdoor",
    "cellar",
    "parking",
    "other",
    "inventory",
]


class ItemState(Schema):
    condition: Condition | None = None
    comment: DraftText = ""
    photo_urls: list[FileUrl] = Field(default=[], max_length=MAX_ITEM_PHOTO_COUNT)
    quantity: Quantity | None = None


class InspectionItem(ItemState):
    id: UUID
    name: DraftName
    checked: Flag = False
    entry: ItemState | None = None


class InspectionRoom(Schema):
    id: UUID
    name: DraftName
    type: RoomType = "other"
    items: list[InspectionItem] = Field(default=[], max_length=MAX_ITEM_COUNT, fail_fast=True)


class KeyCount(Schema):
    kind: KeyKind
    count: Annotated[int, Field(strict=True, ge=0, le=99)]


class Representative(Schema):
    name: DraftName
    address: DraftText = ""


class Signature(Schema):
    role: Literal["landlord", "tenant"]
    tenant_id: UUID | None = None
    name: DraftName
    representative: Representative | None = None
    approved: Flag
    signed_at: Instant
    signed_on: CalendarDate
    signed_time: TimeOfDay
    signature_url: FileUrl
    sha256: Sha256
    content_hash: Sha256


class InspectionDraft(Schema):
    date: CalendarDate
    remarks: DraftText = ""
    forwarding_address: DraftText = ""
    photo_urls: list[FileUrl] = Field(default=[], max_length=MAX_PAGE_PHOTO_COUNT)
    meters: dict[MeterKind, MeterReading | None] = Field(default={}, fail_fast=True)
    meter_photo_urls: dict[MeterKind, FileUrl] = Field(default={}, fail_fast=True)
    keys: list[KeyCount] = Field(default=[], max_length=MAX_KEY_KIND_COUNT)
    keys_count: Annotated[int, Field(strict=True, ge=0, le=99 * MAX_KEY_KIND_COUNT)] = 0
    rooms: list[InspectionRoom] = Field(default=[], max_length=MAX_ROOM_COUNT, fail_fast=True)
    file_hashes: dict[FileUrl, Sha256] = Field(default={}, fail_fast=True)
    signatures: list[Signature] = Field(default=[], max_length=MAX_TENANT_COUNT + 1)

    @field_validator("rooms")
    @classmethod
    def check_photo_count(
        cls, rooms: list[InspectionRoom], info: ValidationInfo
    ) -> list[InspectionRoom]:
        photo_count = (
            sum(len(item.photo_urls) for room in rooms for item in room.items)
            + len(info.data.get("photo_urls", []))
            + len(info.data.get("meter_photo_urls", {}))
        )
        if photo_count > MAX_PHOTO_COUNT:
            raise FieldValueError("too_many", f"{photo_count} photos exceed {MAX_PHOTO_COUNT}")
        return rooms

    def dump_draft(self) -> dict[str, Any]:
        """Return the draft's JSON, without the fields that a request subclass adds."""
        return self.model_dump(mode="json", include=set(InspectionDraft.model_fields))
