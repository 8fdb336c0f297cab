"""Assigns the landlord's next sync version to each ORM write, and records deletions.

Bulk UPDATE and DELETE statements and ON DELETE CASCADE bypass these listeners, so phones
would not see their effect: change synced records through the session.
"""

from typing import Any, cast
from uuid import UUID

from sqlalchemy import bindparam, event, update
from sqlalchemy.orm import Session, SessionTransaction
from sqlalchemy.orm.attributes import set_committed_value

from quitus.context import get_adapters
from quitus.database import SyncedRecord, db
from quitus.errors import NotFoundError
from quitus.landlords.models import Landlord
from quitus.sync.collections import get_collection_name
from quitus.sync.models import Tombstone

# Every write runs this statement, so it is built once and bypasses the ORM.
INCREMENT_VERSION = (
    update(Landlord)
    .where(Landlord.id == bindparam("landlord_id"))
    .values(sync_version=Landlord.sync_version + 1)
    .returning(Landlord.sync_version)
)


def lock_landlord(landlord_id: UUID) -> Landlord:
    """Serialize this transaction with the account's other writes. Call it before reading.

    The lock makes sync_version order and document number order equal commit order.
    """
    landlord = db.session.get(
        Landlord, landlord_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if landlord is None:
        raise NotFoundError(f"Landlord {landlord_id} does not exist")
    return landlord


def lock_landlord_for_write(landlord_id: UUID) -> None:
    """Take the same lock as `lock_landlord` by allocating the version, which saves a statement."""
    allocate_version(db.session(), landlord_id)


def get_allocated_versions(session: Session) -> dict[UUID, int]:
    return cast(dict[UUID, int], session.info.setdefault("allocated_versions", {}))


def allocate_version(session: Session, landlord_id: UUID) -> int:
    versions = get_allocated_versions(session)
    if landlord_id not in versions:
        result = session.connection().execute(INCREMENT_VERSION, {"landlord_id": landlord_id})
        versions[landlord_id] = result.scalar_one()
        if landlord := session.identity_map.get(session.identity_key(Landlord, landlord_id)):
            set_committed_value(landlord, "sync_version", versions[landlord_id])
    return versions[landlord_id]


@event.listens_for(db.session, "before_flush")
def set_changed_versions(session: Session, *_: Any) -> None:
    for record in session.new:
        if isinstance(record, Landlord):
            record.sync_version = record.changed_version = 1
            get_allocated_versions(session)[record.id] = 1
        elif isinstance(record, SyncedRecord):
            record.changed_version = allocate_version(session, record.landlord_id)
    for record in session.dirty:
        if isinstance(record, SyncedRecord | Landlord) and session.is_modified(record):
            record.changed_version = allocate_version(session, record.landlord_id)
    for record in session.deleted:
        if isinstance(record, SyncedRecord):
            session.add(build_tombstone(record, allocate_version(session, record.landlord_id)))


def build_tombstone(record: SyncedRecord, version: int) -> Tombstone:
    return Tombstone(
        landlord_id=record.landlord_id,
        collection=get_collection_name(type(record)),
        record_id=record.id,
        changed_version=version,
    )


@event.listens_for(db.session, "after_commit")
def publish_versions(session: Session) -> None:
    if not session.in_nested_transaction():
        for landlord_id, version in get_allocated_versions(session).items():
            get_adapters().change_publisher.publish_change(landlord_id, version)


@event.listens_for(db.session, "after_transaction_end")
def clear_versions(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        get_allocated_versions(session).clear()


@event.listens_for(db.session, "after_rollback")
def discard_versions(session: Session) -> None:
    # A savepoint's rollback may have undone the increment.
    get_allocated_versions(session).clear()
