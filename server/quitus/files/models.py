from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from quitus.database import OwnedRecord
from quitus.files.types import MIME_TYPES, FileExtension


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
