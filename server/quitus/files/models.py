from typing import Literal

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from quitus.database import OwnedRecord

FileExtension = Literal["jpg", "png", "pdf"]

MIME_TYPES: dict[FileExtension, str] = {
    "jpg": "image/jpeg",
    "png": "image/png",
    "pdf": "application/pdf",
}


class StoredFile(OwnedRecord):
    __tablename__ = "files"
    __table_args__ = (Index(None, "landlord_id"),)

    extension: Mapped[FileExtension]
    sha256: Mapped[str]
    byte_count: Mapped[int]

    @property
    def name(self) -> str:
        return f"{self.id}.{self.extension}"

    @property
    def url(self) -> str:
        return f"/files/{self.name}"

    @property
    def mime_type(self) -> str:
        return MIME_TYPES[self.extension]
