from sqlalchemy.orm import Mapped, mapped_column

from quitus.database import SyncedRecord


class Tenant(SyncedRecord):
    __tablename__ = "tenants"

    first_name: Mapped[str]
    last_name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    email_suspect: Mapped[bool] = mapped_column(default=False)
    archived: Mapped[bool] = mapped_column(default=False)

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}"
