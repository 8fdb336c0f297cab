from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, tuple_

from quitus.api.fields import Instant
from quitus.api.schemas import Schema
from quitus.database import db
from quitus.errors import InvalidFieldError
from quitus.landlords.models import Landlord
from quitus.records import RecordT, select_records

ItemT = TypeVar("ItemT")

CURSOR_ADAPTER = TypeAdapter(tuple[Instant, UUID])


class PageQuery(Schema):
    cursor: str | None = None
    limit: Annotated[int, Field(ge=1, le=200)] = 50


class PageReply(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def get_page(
    landlord: Landlord, model: type[RecordT], query: PageQuery, *conditions: ColumnElement[bool]
) -> Page[RecordT]:
    """Return the landlord's records that match `conditions`, newest first."""
    statement = select_records(landlord, model).where(*conditions)
    if query.cursor is not None:
        statement = statement.where(
            tuple_(model.created_at, model.id) < decode_cursor(query.cursor)
        )
    statement = statement.order_by(model.created_at.desc(), model.id.desc())
    records = list(db.session.scalars(statement.limit(query.limit + 1)))
    if len(records) <= query.limit:
        return Page(records, None)
    last_record = records[query.limit - 1]
    cursor = urlsafe_b64encode(CURSOR_ADAPTER.dump_json((last_record.created_at, last_record.id)))
    return Page(records[: query.limit], cursor.decode())


def decode_cursor(cursor: str) -> tuple[Any, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "invalid", "cursor is not a nextCursor value") from error
