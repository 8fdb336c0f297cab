from datetime import datetime
from uuid import UUID

from quitus.api.fields import (
    Address,
    Comment,
    Email,
    FileUrl,
    Flag,
    Language,
    Name,
    TimeOfDay,
    TimeZoneName,
)
from quitus.api.schemas import PatchSchema, Schema, build_omittable_field
from quitus.landlords.models import Landlord
from quitus.sync.collections import register_collection


@register_collection(Landlord)
class LandlordReply(Schema):
    id: UUID
    sign_in_email: str
    full_name: str
    address: str
    email: str
    signature_url: str | None
    time_zone: str
    document_language: Language
    app_language: Language
    payment_instructions: str
    reminder_time: str
    remind_day_before: bool
    remind_on_due_date: bool
    remind_when_late: bool
    created_at: datetime


class LandlordPatch(PatchSchema):
    full_name: Name = build_omittable_field()
    address: Address = build_omittable_field()
    email: Email = build_omittable_field()
    signature_url: FileUrl | None = build_omittable_field()
    time_zone: TimeZoneName = build_omittable_field()
    document_language: Language = build_omittable_field()
    app_language: Language = build_omittable_field()
    payment_instructions: Comment = build_omittable_field()
    reminder_time: TimeOfDay = build_omittable_field()
    remind_day_before: Flag = build_omittable_field()
    remind_on_due_date: Flag = build_omittable_field()
    remind_when_late: Flag = build_omittable_field()
