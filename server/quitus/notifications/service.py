"""A notification's `data` holds what its text needs, so that it outlives the linked records."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID, uuid5

from quitus.context import get_now
from quitus.database import db
from quitus.documents.models import Document
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.leases.terms import get_term_on
from quitus.notifications.models import Notification, NotificationKind
from quitus.records import add_record, list_records
from quitus.rent_periods.models import RentPeriod
from quitus.tenants.loading import load_tenants_by_id

RETENTION = timedelta(days=90)

# Routine successes appear in the list without interrupting the landlord.
SILENT_KINDS: set[NotificationKind] = {"documentSent"}


def notify_about_document(
    kind: NotificationKind, document: Document, tenant_id: UUID | None = None, **data: Any
) -> None:
    add_notification(
        Notification(
            landlord_id=document.landlord_id,
            kind=kind,
            document_id=document.id,
            rent_period_id=document.rent_period_id,
            lease_id=document.lease_id,
            tenant_id=tenant_id,
            data={
                "tenantNames": document.snapshot["tenantNames"],
                "documentKind": document.kind,
                "number": document.number,
                **data,
            },
        )
    )


def notify_once_about_period(
    kind: NotificationKind, period: RentPeriod, tenant_id: UUID | None = None, **data: Any
) -> None:
    """Do nothing if `period` already has one with this kind, due date, `tenant_id` and `data`."""
    key_parts = [kind, period.due_date, tenant_id, *data.values()]
    notification_id = uuid5(period.id, ":".join(map(str, key_parts)))
    if db.session.get(Notification, notification_id) is not None:
        return
    add_notification(
        Notification(
            id=notification_id,
            landlord_id=period.landlord_id,
            kind=kind,
            rent_period_id=period.id,
            lease_id=period.lease_id,
            tenant_id=tenant_id,
            data={
                "tenantNames": list_tenant_names(period.landlord_id, period.tenant_ids),
                "month": period.month,
                "dueDate": period.due_date.isoformat(),
                "balanceCents": period.total_cents - period.paid_cents,
                **data,
            },
        )
    )


def notify_once_about_revision(lease: Lease, revision_date: date) -> None:
    """Do nothing if `lease` already has a notification for `revision_date`."""
    notification_id = uuid5(lease.id, f"revisionDue:{revision_date}")
    if db.session.get(Notification, notification_id) is not None:
        return
    add_notification(
        Notification(
            id=notification_id,
            landlord_id=lease.landlord_id,
            kind="revisionDue",
            lease_id=lease.id,
            data={
                "tenantNames": list_tenant_names(
                    lease.landlord_id, get_term_on(lease.terms, revision_date).tenant_ids
                ),
                "revisionDate": revision_date.isoformat(),
            },
        )
    )


def mark_notifications_read(landlord: Landlord, notification_ids: list[UUID]) -> None:
    """Ignore unknown ids: a notification may have been pruned while the phone was offline."""
    for notification in list_records(
        landlord,
        Notification,
        Notification.id.in_(notification_ids),
        Notification.read_at.is_(None),
    ):
        notification.read_at = get_now()


def prune_notifications(landlord: Landlord) -> None:
    is_expired = Notification.created_at < get_now() - RETENTION
    for notification in list_records(landlord, Notification, is_expired):
        db.session.delete(notification)


def add_notification(notification: Notification) -> None:
    if notification.kind not in SILENT_KINDS:
        notification.push_due_at = get_now()
    add_record(notification)


def list_tenant_names(landlord_id: UUID, tenant_ids: list[UUID]) -> list[str]:
    tenants_by_id = load_tenants_by_id(landlord_id, tenant_ids)
    return [
        tenants_by_id[tenant_id].full_name for tenant_id in tenant_ids if tenant_id in tenants_by_id
    ]
