from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from quitus.api.schemas import Schema


class SyncQuery(Schema):
    since: Annotated[int, Field(ge=0, le=2**53)] = 0


class SyncReply(Schema):
    """Both maps are keyed by collection. A record has the schema of its resource's reply."""

    records: dict[str, list[dict[str, Any]]]
    deleted_ids: dict[str, list[UUID]]
    version: int
    has_more: bool
