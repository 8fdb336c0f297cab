"""The part of the signed JSON text that the server checks. Other fields pass through as signed."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, ValidationError
from pydantic_core import from_json

from quitus.api.fields import CalendarDate, FileUrl, Language
from quitus.api.schemas import Schema
from quitus.errors import InvalidFieldError
from quitus.inspections.draft import MAX_ITEM_COUNT, MAX_ROOM_COUNT, Condition, Sha256
from quitus.inspections.models import InspectionFormat, InspectionKind
from quitus.leases.schemas import MAX_TENANT_COUNT

RequiredText = Annotated[str, Field(min_length=1)]


class SignedFile(Schema):
    url: FileUrl
    sha256: Sha256


class SignedPhoto(Schema):
    url: FileUrl


class SignedItem(Schema):
    name: str
    condition: Condition | None


class SignedRoom(Schema):
    name: str
    is_inventory: bool
    items: list[SignedItem] = Field(max_length=MAX_ITEM_COUNT)
    photos: list[SignedPhoto]


class SignedLandlord(Schema):
    name: RequiredText
    address: RequiredText


class SignedProperty(Schema):
    label: RequiredText
    address: RequiredText


class SignedTenant(Schema):
    id: UUID
    full_name: RequiredText


class SignedContent(Schema):
    schema_version: Literal[1]
    language: Language
    lease_id: UUID
    kind: InspectionKind
    format: InspectionFormat
    date: CalendarDate
    landlord: SignedLandlord
    tenants: list[SignedTenant] = Field(min_length=1, max_length=MAX_TENANT_COUNT)
    tenant_names: list[str]
    property: SignedProperty
    remarks: str | None
    rooms: list[SignedRoom] = Field(max_length=MAX_ROOM_COUNT)
    meter_photos: list[SignedPhoto]
    photos: list[SignedPhoto]
    files: list[SignedFile]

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
        return SignedContent.model_validate(value, by_name=False), value
    except ValidationError as error:
        locations = ", ".join(".".join(map(str, detail["loc"])) for detail in error.errors())
        raise InvalidFieldError("content", "invalid", f"content is invalid: {locations}") from error
    except ValueError as error:
        raise InvalidFieldError("content", "invalid", f"content is not JSON: {error}") from error
