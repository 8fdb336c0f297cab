import secrets
from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from quitus.database import SyncedRecord

SendState = Literal["queued", "sent", "failed", "bounced", "cancelled"]


def generate_token() -> str:
    return secrets.token_hex(16)


class SendLog(SyncedRecord):
    __tablename__ = "send_logs"

    document_id: Mapped[UUID] = mapped_column(ForeignKey("documents.id"), index=True)
    state: Mapped[SendState] = mapped_column(default="queued")
    automatic: Mapped[bool]
    # Tenants' addresses. The landlord's copy is not listed in `to_emails` or `bounced_emails`.
    to_emails: Mapped[list[str]]
    bounced_emails: Mapped[list[str]] = mapped_column(default=list)
    # Addresses that the SMTP server accepted, the landlord's included. A retry skips them.
    accepted_emails: Mapped[list[str]] = mapped_column(default=list)
    attempts: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    provider_message_id: Mapped[str | None]
    bounce_token: Mapped[str] = mapped_column(default=generate_token, unique=True)
    # Null when no attempt is owed. During an attempt, the expiry of the worker's claim.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    sent_at: Mapped[datetime | None]
