from datetime import datetime

from pydantic import Field

from quitus.api.schemas import Schema
from quitus.exports.models import ExportStatus


class ExportReply(Schema):
    """The counts describe the archive once `status` is `ready`."""

    status: ExportStatus
    progress: float = Field(ge=0, le=1)
    file_name: str
    document_count: int
    photo_count: int
    missing_photo_count: int = Field(description="Photos of drafts that no phone has uploaded.")
    byte_count: int
    created_at: datetime
    expires_at: datetime | None
