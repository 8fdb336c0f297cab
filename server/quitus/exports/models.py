from datetime import datetime
from typing import Literal

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from quitus.database import OwnedRecord

ExportStatus = Literal["building", "ready", "failed"]

ARCHIVE_STORAGE_NAME = "export.zip"


class Export(OwnedRecord):
    """A landlord's latest export. It has the landlord's id, and each request replaces it."""

    __tablename__ = "exports"

    status: Mapped[ExportStatus] = mapped_column(default="building")
    # While building, the time of the next step. Afterwards, the time of removal.
    due_at: Mapped[datetime] = mapped_column(index=True)
    # Claims since the last step that ended; only a step that kills its worker raises it above 1.
    attempts: Mapped[int] = mapped_column(default=0)
    # One unit of work is a PDF to render or a file to write.
    completed_work_count: Mapped[int] = mapped_column(default=0)
    total_work_count: Mapped[int] = mapped_column(default=0)
    document_count: Mapped[int] = mapped_column(default=0)
    photo_count: Mapped[int] = mapped_column(default=0)
    missing_photo_count: Mapped[int] = mapped_column(default=0)
    byte_count: Mapped[int] = mapped_column(BigInteger, default=0)
    file_name: Mapped[str]

    @property
    def progress(self) -> float:
        if self.status == "ready":
            return 1
        # Documents issued during the build are written too, and can exceed the total.
        return min(self.completed_work_count / (self.total_work_count + 1), 0.99)

    @property
    def expires_at(self) -> datetime | None:
        return self.due_at if self.status == "ready" else None
