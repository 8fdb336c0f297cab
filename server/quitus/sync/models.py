from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from quitus.context import get_now
from quitus.database import Base, OwnedRecord


class Tombstone(OwnedRecord):
    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "landlord_id", "changed_version"),)

    collection: Mapped[str]
    record_id: Mapped[UUID]
    changed_version: Mapped[int] = mapped_column(BigInteger)


class IdempotentReply(Base):
    """The 2xx reply to a write, replayed when its Idempotency-Key is sent again."""

    __tablename__ = "idempotent_replies"

    landlord_id: Mapped[UUID] = mapped_column(
        ForeignKey("landlords.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    request_line: Mapped[str]
    status_code: Mapped[int]
    body: Mapped[bytes]
    created_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
