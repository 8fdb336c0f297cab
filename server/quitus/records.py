"""Reads and writes of owned records. Every lookup is scoped to one landlord."""

from collections.abc import Mapping
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, Text, cast, exists, select
from sqlalchemy.orm import InstrumentedAttribute

from quitus.database import Base, OwnedRecord, db
from quitus.errors import NotFoundError
from quitus.landlords.models import Landlord

RecordT = TypeVar("RecordT", bound=OwnedRecord)
ModelT = TypeVar("ModelT", bound=Base)


def select_records(landlord: Landlord, model: type[RecordT]) -> Select[RecordT]:
    return select(model).where(model.landlord_id == landlord.id)


def list_records(
    landlord: Landlord, model: type[RecordT], *conditions: ColumnElement[bool]
) -> list[RecordT]:
    """Return the matching records, oldest first."""
    statement = select_records(landlord, model).where(*conditions)
    return list(db.session.scalars(statement.order_by(model.created_at, model.id)))


def has_records(
    landlord: Landlord, model: type[OwnedRecord], *conditions: ColumnElement[bool]
) -> bool:
    statement = select(exists().where(model.landlord_id == landlord.id, *conditions))
    return bool(db.session.scalar(statement))


def find_record(landlord: Landlord, model: type[RecordT], record_id: UUID) -> RecordT | None:
    """Return None if `record_id` is unused. Raise NotFoundError if another landlord owns it."""
    record = db.session.get(model, record_id)
    if record is not None and record.landlord_id != landlord.id:
        raise build_not_found_error(model, record_id)
    return record


def get_record(landlord: Landlord, model: type[RecordT], record_id: UUID) -> RecordT:
    record = find_record(landlord, model, record_id)
    if record is None:
        raise build_not_found_error(model, record_id)
    return record


def add_record(record: ModelT) -> ModelT:
    """Insert at once, so that defaults are set and later rows can reference `record`."""
    db.session.add(record)
    db.session.flush()
    return record


def update_record(record: ModelT, changes: Mapping[str, Any]) -> ModelT:
    for name, value in changes.items():
        setattr(record, name, value)
    return record


def delete_record(record: Base) -> None:
    db.session.delete(record)
    db.session.flush()


def match_fields(model: type[OwnedRecord], **values: object) -> list[ColumnElement[bool]]:
    """Return an equality condition for each of `values` that is not None."""
    return [getattr(model, name) == value for name, value in values.items() if value is not None]


def contains_id(
    json_column: InstrumentedAttribute[Any], record_id: str | BindParameter[str]
) -> ColumnElement[bool]:
    """Match rows whose JSON value holds `record_id` at any depth."""
    return cast(json_column, Text).contains(record_id)


def build_not_found_error(model: type[OwnedRecord], record_id: UUID) -> NotFoundError:
    return NotFoundError(f"{model.__name__} {record_id} does not exist")
