from datetime import date, datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column, synonym

from quitus.api.fields import Language
from quitus.context import get_now
from quitus.database import Base

DEFAULT_TIME_ZONE = "Europe/Paris"


class Landlord(Base):
    __tablename__ = "landlords"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_subject: Mapped[str] = mapped_column(unique=True)
    sign_in_email: Mapped[str]
    # The same for every spelling of sign_in_email; see get_mailbox_key.
    mailbox_key: Mapped[str] = mapped_column(unique=True)
    full_name: Mapped[str] = mapped_column(default="")
    address: Mapped[str] = mapped_column(default="")
    email: Mapped[str]
    signature_url: Mapped[str | None]
    time_zone: Mapped[str] = mapped_column(default=DEFAULT_TIME_ZONE)
    document_language: Mapped[Language]
    app_language: Mapped[Language]
    payment_instructions: Mapped[str] = mapped_column(default="")
    reminder_time: Mapped[str] = mapped_column(default="09:00")
    remind_day_before: Mapped[bool] = mapped_column(default=True)
    remind_on_due_date: Mapped[bool] = mapped_column(default=True)
    remind_when_late: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    # Incremented once by each transaction that writes one of this account's synced records.
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)
    # The lowest version that a pull can resume from; raised by quitus.sync.restore.
    min_sync_version: Mapped[int] = mapped_column(BigInteger, default=0)
    # These two attributes let the landlord be pulled like a SyncedRecord.
    changed_version: Mapped[int] = mapped_column(BigInteger, default=0)
    landlord_id: Mapped[UUID] = synonym("id")

    def get_local_now(self) -> datetime:
        return get_now().astimezone(ZoneInfo(self.time_zone))

    def get_today(self) -> date:
        return self.get_local_now().date()
