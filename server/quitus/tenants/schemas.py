from datetime import datetime
from typing import Literal
from uuid import UUID

from quitus.api.fields import Flag, Name, OptionalEmail, OptionalName
from quitus.api.paging import PageReply
from quitus.api.schemas import PatchSchema, Schema, build_omittable_field
from quitus.sync.collections import register_collection
from quitus.tenants.models import Tenant


@register_collection(Tenant)
class TenantReply(Schema):
    id: UUID
    first_name: str
    last_name: str
    email: str | None
    phone: str | None
    email_suspect: bool
    archived: bool
    created_at: datetime


class TenantPage(PageReply[TenantReply]):
    pass


class TenantCreate(Schema):
    id: UUID
    first_name: Name
    last_name: Name
    email: OptionalEmail = None
    phone: OptionalName = None


class TenantPatch(PatchSchema):
    first_name: Name = build_omittable_field()
    last_name: Name = build_omittable_field()
    email: OptionalEmail = build_omittable_field()
    phone: OptionalName = build_omittable_field()
    email_suspect: Literal[False] = build_omittable_field()
    archived: Flag = build_omittable_field()
