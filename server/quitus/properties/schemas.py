from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from quitus.api.fields import Address, Flag, Name, OptionalAddress, OptionalName
from quitus.api.paging import PageReply
from quitus.api.schemas import PatchSchema, Schema, build_omittable_field
from quitus.properties.models import EnergyClass, Property, PropertyType
from quitus.sync.collections import register_collection

SurfaceM2 = Annotated[float, Field(strict=True, gt=0, le=100_000)]


@register_collection(Property)
class PropertyReply(Schema):
    id: UUID
    label: str
    address: str
    type: PropertyType
    furnished: bool
    surface_m2: float | None
    archived: bool
    energy_class: EnergyClass | None
    owner_name: str | None
    owner_address: str | None
    created_at: datetime


class PropertyPage(PageReply[PropertyReply]):
    pass


class PropertyCreate(Schema):
    id: UUID
    label: Name
    address: Address
    type: PropertyType
    furnished: Flag = False
    surface_m2: SurfaceM2 | None = None
    energy_class: EnergyClass | None = None
    owner_name: OptionalName = None
    owner_address: OptionalAddress = None


class PropertyPatch(PatchSchema):
    label: Name = build_omittable_field()
    address: Address = build_omittable_field()
    type: PropertyType = build_omittable_field()
    furnished: Flag = build_omittable_field()
    surface_m2: SurfaceM2 | None = build_omittable_field()
    archived: Flag = build_omittable_field()
    energy_class: EnergyClass | None = build_omittable_field()
    owner_name: OptionalName = build_omittable_field()
    owner_address: OptionalAddress = build_omittable_field()
