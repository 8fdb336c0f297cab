"""The JSON text that the parties sign. `src/domain/inspections/content.js` builds it.

It becomes the document's snapshot unchanged and can never be corrected, so the schema covers
every field, coerces none and allows no other.
"""

from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints, ValidationError, model_validator
from pydantic_core import from_json

from quitus.api.fields import MAX_NAME_LENGTH, CalendarDate, FileUrl, Flag, Language
from quitus.api.schemas import Schema
from quitus.errors import InvalidFieldError
from quitus.inspections.draft import (
    MAX_ITEM_COUNT,
    MAX_KEY_KIND_COUNT,
    MAX_PHOTO_COUNT,
    MAX_ROOM_COUNT,
    Condition,
    DraftName,
    DraftText,
    KeyKind,
    MeterKind,
    MeterReading,
    Quantity,
    Sha256,
)
from quitus.inspections.models import InspectionFormat, InspectionKind
from quitus.leases.schemas import MAX_TENANT_COUNT
from quitus.properties.models import PropertyType
from quitus.properties.schemas import SurfaceM2
from quitus.validation_errors import convert_validation_error

# An exit report also prints photos of the entry report.
MAX_PRINTED_PHOTO_COUNT = 2 * MAX_PHOTO_COUNT
MAX_ADDENDUM_COUNT = 100
MAX_METER_COUNT = 5

RequiredText = Annotated[DraftText, StringConstraints(min_length=1)]
FullName = Annotated[str, StringConstraints(min_length=1, max_length=2 * MAX_NAME_LENGTH + 1)]
Count = Annotated[int, Field(strict=True, ge=0, le=100_000)]
CountDifference = Annotated[int, Field(strict=True, ge=-100_000, le=100_000)]
MeterDifference = Annotated[float, Field(strict=True, ge=-1e12, le=1e12)]
PhotoNumbers = Annotated[list[Count], Field(max_length=MAX_PRINTED_PHOTO_COUNT, fail_fast=True)]


class SignedSchema(Schema):
    model_config = ConfigDict(extra="forbid", validate_by_name=False)


def check_presence_flag(is_present: bool, value: object) -> None:
    if is_present != (value is not None):
        raise ValueError(f"flag is {is_present} but its value is {value}")


class SignedFile(SignedSchema):
    url: FileUrl
    sha256: Sha256


class SignedPhoto(SignedSchema):
    number: Count
    url: FileUrl
    caption: DraftName | None
    meter_kind: MeterKind | None
    is_entry: Flag


SignedPhotos = Annotated[
    list[SignedPhoto], Field(max_length=MAX_PRINTED_PHOTO_COUNT, fail_fast=True)
]


class SignedMeter(SignedSchema):
    kind: MeterKind
    unit: Literal["kWh", "m³"]
    has_reading: Flag
    reading: MeterReading | None
    has_entry_reading: Flag
    entry_reading: MeterReading | None
    has_difference: Flag
    difference: MeterDifference | None
    photo_numbers: PhotoNumbers

    @model_validator(mode="after")
    def check_presence_flags(self) -> Self:
        check_presence_flag(self.has_reading, self.reading)
        check_presence_flag(self.has_entry_reading, self.entry_reading)
        check_presence_flag(self.has_difference, self.difference)
        return self


class SignedKey(SignedSchema):
    kind: KeyKind
    count: Count
    has_entry_count: Flag
    entry_count: Count | None
    difference: CountDifference | None
    is_short: Flag

    @model_validator(mode="after")
    def check_presence_flags(self) -> Self:
        check_presence_flag(self.has_entry_count, self.entry_count)
        check_presence_flag(self.has_entry_count, self.difference)
        return self


class SignedItem(SignedSchema):
    name: DraftName
    condition: Condition | None
    quantity: Quantity | None
    comment: DraftText | None
    has_entry: Flag
    entry_condition: Condition | None
    entry_quantity: Quantity | None
    entry_comment: DraftText | None
    is_changed: Flag
    is_worse: Flag
    photo_numbers: PhotoNumbers


class SignedChange(SignedItem):
    room_name: DraftName
    is_inventory: Flag


class SignedRoom(SignedSchema):
    name: DraftName
    is_inventory: Flag
    items: list[SignedItem] = Field(max_length=MAX_ITEM_COUNT, fail_fast=True)
    photos: SignedPhotos


class SignedLandlord(SignedSchema):
    name: FullName
    address: RequiredText
    signer_name: DraftName
    # The saved profile signature is never printed on a report.
    signature_url: None


class SignedProperty(SignedSchema):
    label: FullName
    address: RequiredText
    type: PropertyType
    furnished: Flag
    surface_m2: SurfaceM2 | None
    is_housing: Flag


class SignedTenant(SignedSchema):
    id: UUID
    full_name: FullName


class SignedEntry(SignedSchema):
    date: CalendarDate
    is_paper: Flag


class SignedAddendum(SignedSchema):
    date: CalendarDate
    remarks: DraftText


class SignedContent(SignedSchema):
    schema_version: Literal[1]
    language: Language
    lease_id: UUID
    kind: InspectionKind
    format: InspectionFormat
    is_exit: Flag
    is_paper: Flag
    is_addendum: Flag
    date: CalendarDate
    lease_start_date: CalendarDate
    landlord: SignedLandlord
    property: SignedProperty
    tenants: list[SignedTenant] = Field(min_length=1, max_length=MAX_TENANT_COUNT)
    tenant_names: list[FullName] = Field(max_length=MAX_TENANT_COUNT)
    forwarding_address: DraftText | None
    entry: SignedEntry | None
    addenda: list[SignedAddendum] = Field(max_length=MAX_ADDENDUM_COUNT)
    remarks: DraftText | None
    meters: list[SignedMeter] = Field(max_length=MAX_METER_COUNT)
    meter_photos: SignedPhotos
    keys: list[SignedKey] = Field(max_length=MAX_KEY_KIND_COUNT)
    keys_count: Count
    has_entry_keys: Flag
    entry_keys_count: Count | None
    keys_difference: CountDifference | None
    rooms: list[SignedRoom] = Field(max_length=MAX_ROOM_COUNT, fail_fast=True)
    changes: list[SignedChange] = Field(max_length=MAX_ROOM_COUNT * MAX_ITEM_COUNT, fail_fast=True)
    worse_count: Count
    photos: SignedPhotos
    files: list[SignedFile] = Field(max_length=MAX_PRINTED_PHOTO_COUNT, fail_fast=True)

    @model_validator(mode="after")
    def check_derived_fields(self) -> Self:
        expected_flags = (self.kind == "exit", self.format == "paper", self.format == "addendum")
        if (self.is_exit, self.is_paper, self.is_addendum) != expected_flags:
            raise ValueError("isExit, isPaper and isAddendum must follow from kind and format")
        if self.tenant_names != [tenant.full_name for tenant in self.tenants]:
            raise ValueError("tenantNames must be the fullName of each of tenants")
        return self

    def list_photo_urls(self) -> list[str]:
        room_photos = [photo for room in self.rooms for photo in room.photos]
        return [photo.url for photo in (*self.meter_photos, *room_photos, *self.photos)]


def parse_signed_content(text: str) -> tuple[SignedContent, dict[str, Any]]:
    """Return the checked fields of `text`, and its whole JSON value."""
    # PostgreSQL cannot store NUL. Escaped backslashes are removed so that they do not match.
    if "\\u0000" in text.replace("\\\\", ""):
        raise InvalidFieldError("content", "invalid_characters", "content contains NUL")
    try:
        value = from_json(text, allow_inf_nan=False)
        return SignedContent.model_validate(value), value
    except ValidationError as error:
        reason = convert_validation_error(error).message
        raise InvalidFieldError("content", "invalid", f"content is invalid: {reason}") from error
    except ValueError as error:
        raise InvalidFieldError("content", "invalid", f"content is not JSON: {error}") from error
