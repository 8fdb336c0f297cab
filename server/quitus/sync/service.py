from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, literal, select, union_all

from quitus.database import db
from quitus.errors import ConflictError
from quitus.landlords.models import Landlord
from quitus.sync.collections import COLLECTIONS, SyncedModel
from quitus.sync.models import Tombstone
from quitus.sync.schemas import SyncReply

PAGE_SIZE = 1_000
TOMBSTONES = "tombstones"


def pull_changes(landlord: Landlord, since: int) -> SyncReply:
    """Return the changes after version `since`. A page never splits a version.

    A record that is rewritten during the pull moves past `version`, into the next page.
    """
    if since != 0 and not landlord.min_sync_version <= since <= landlord.sync_version:
        message = f"since={since} is outside {landlord.min_sync_version} to {landlord.sync_version}"
        raise ConflictError("sync_reset_required", message)
    window = {"landlord_id": landlord.id, "since": since, "until": landlord.sync_version}
    changes = db.session.execute(build_change_index_query(), window | {"limit": PAGE_SIZE}).all()
    version = landlord.sync_version
    names = {change.name for change in changes}
    if len(changes) == PAGE_SIZE:
        version = window["until"] = changes[-1].changed_version
        names = {*COLLECTIONS, TOMBSTONES}
    records = {name: load_records(name, window) if name in names else [] for name in COLLECTIONS}
    deleted_ids = load_deleted_ids(window, records) if TOMBSTONES in names else {}
    # Without a further page, a phone would apply this one less the records rewritten meanwhile.
    db.session.refresh(landlord, ["sync_version"])
    return SyncReply(
        records=records,
        deleted_ids=deleted_ids,
        version=version,
        has_more=version < landlord.sync_version,
    )


def build_window_condition(model: SyncedModel | type[Tombstone]) -> ColumnElement[bool]:
    return and_(
        model.landlord_id == bindparam("landlord_id"),
        model.changed_version > bindparam("since"),
        model.changed_version <= bindparam("until"),
    )


@cache
def build_change_index_query() -> Select[str, int]:
    """Select the collection name and version of the oldest changes, from the indexes alone."""
    models: dict[str, SyncedModel | type[Tombstone]] = {TOMBSTONES: Tombstone}
    models.update((name, collection.model) for name, collection in COLLECTIONS.items())
    changes = union_all(
        *(
            select(literal(name).label("name"), model.changed_version).where(
                build_window_condition(model)
            )
            for name, model in models.items()
        )
    ).subquery()
    statement = select(changes.c.name, changes.c.changed_version)
    return statement.order_by(changes.c.changed_version).limit(bindparam("limit"))


def load_records(name: str, window: dict[str, Any]) -> list[dict[str, Any]]:
    collection = COLLECTIONS[name]
    statement = select(collection.model).where(build_window_condition(collection.model))
    return [
        collection.reply_schema.model_validate(record).model_dump(mode="json")
        for record in db.session.scalars(statement, window).all()
    ]


def load_deleted_ids(
    window: dict[str, Any], records: dict[str, list[dict[str, Any]]]
) -> dict[str, list[UUID]]:
    # A rent period's id is derived from its month, so a deleted one can be created again.
    live_ids = {(name, record["id"]) for name, items in records.items() for record in items}
    deleted_ids: dict[str, list[UUID]] = {}
    statement = select(Tombstone).where(build_window_condition(Tombstone))
    for tombstone in db.session.scalars(statement, window):
        if (tombstone.collection, str(tombstone.record_id)) not in live_ids:
            deleted_ids.setdefault(tombstone.collection, []).append(tombstone.record_id)
    return deleted_ids
