from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from quitus.database import OwnedRecord
from quitus.push.interface import Platform


class Device(OwnedRecord):
    __tablename__ = "devices"
    __table_args__ = (Index(None, "landlord_id"),)

    # Signing out deletes the session, and with it the device.
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    push_token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[Platform]
