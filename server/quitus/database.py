import enum
from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import BigInteger, Enum, ForeignKey, Index, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from quitus.column_types import PORTABLE_JSON, TypedJson, UtcDateTime
from quitus.context import get_now

CONSTRAINT_NAMES = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=CONSTRAINT_NAMES)
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: UtcDateTime,
        Literal: Enum(enum.Enum, native_enum=False, length=32),
        dict[str, Any]: PORTABLE_JSON,
        list[str]: PORTABLE_JSON,
        list[UUID]: TypedJson(list[UUID]),
    }


db = SQLAlchemy(metadata=Base.metadata)


class OwnedRecord(Base):
    """A row that belongs to one landlord and is erased with the account."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    landlord_id: Mapped[UUID] = mapped_column(
        ForeignKey("landlords.id", ondelete="CASCADE"), sort_order=-1
    )
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class SyncedRecord(OwnedRecord):
    """An owned row that phones pull. Its collection name is its table name in camelCase."""

    __abstract__ = True

    # The landlord's sync_version at the last write; set by quitus.sync.versions.
    changed_version: Mapped[int] = mapped_column(BigInteger)

    def __init_subclass__(cls, **kwargs: Any) -> None:
        super().__init_subclass__(**kwargs)
        columns = cls.__table__.columns
        Index(None, columns.landlord_id, columns.changed_version)
        Index(None, columns.landlord_id, columns.created_at, columns.id)
