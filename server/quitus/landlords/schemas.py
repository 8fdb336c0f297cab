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
from quitus.api.schemas import PatchSchema, Schema, omittable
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
    full_name: Name = omittable()
    address: Address = omittable()
    email: Email = omittable()
    signature_url: FileUrl | None = omittable()
    time_zone: TimeZoneName = omittable()
    document_language: Language = omittable()
    app_language: Language = omittable()
    payment_instructions: Comment = omittable()
    reminder_time: TimeOfDay = omittable()
    remind_day_before: Flag = omittable()
    remind_on_due_date: Flag = omittable()
    remind_when_late: Flag = omittable()
