from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from quitus.context import get_now
from quitus.database import Base


class PendingErasure(Base):
    """A deleted account whose files are still stored. It has the former landlord's id."""

    __tablename__ = "pending_erasures"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
