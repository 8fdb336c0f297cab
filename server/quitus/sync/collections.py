from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar

from pydantic.alias_generators import to_camel

from quitus.api.schemas import Schema
from quitus.database import SyncedRecord
from quitus.landlords.models import Landlord

SyncedModel = type[SyncedRecord] | type[Landlord]
SchemaT = TypeVar("SchemaT", bound=Schema)


@dataclass(frozen=True)
class Collection:
    model: SyncedModel
    reply_schema: type[Schema]


COLLECTIONS: dict[str, Collection] = {}


def get_collection_name(model: SyncedModel) -> str:
    return to_camel(model.__tablename__)


def register_collection(model: SyncedModel) -> Callable[[type[SchemaT]], type[SchemaT]]:
    """Include `model` in GET /sync, serialized by the decorated reply schema."""

    def register_schema(reply_schema: type[SchemaT]) -> type[SchemaT]:
        COLLECTIONS[get_collection_name(model)] = Collection(model, reply_schema)
        return reply_schema

    return register_schema
