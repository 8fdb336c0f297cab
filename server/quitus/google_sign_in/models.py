from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from quitus.context import get_now
from quitus.database import Base


class GoogleSignInCode(Base):
    """The one-time code that carries a verified address from the browser to the app."""

    __tablename__ = "google_sign_in_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    code_challenge: Mapped[str]
    email: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
