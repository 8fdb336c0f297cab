from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from quitus.context import get_now
from quitus.database import Base, OwnedRecord


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    mailbox_key: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    guess_count: Mapped[int] = mapped_column(default=0)
    # True from when the mail server accepts the code until it is used or replaced.
    is_usable: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class AuthSession(OwnedRecord):
    """One sign-in on one device. Deleting the row revokes all of its tokens."""

    __tablename__ = "auth_sessions"
    __table_args__ = (Index(None, "landlord_id"),)

    # The expiry of the newest token, in real time.
    expires_at: Mapped[datetime]
