"""The reasons for which a document cannot be queued for sending."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from quitus.database import db
from quitus.documents.models import Document
from quitus.landlords.models import Landlord
from quitus.rent_periods.models import RentPeriod
from quitus.sends.models import SendLog
from quitus.subscriptions.service import get_subscription
from quitus.tenants.models import Tenant

DAILY_LIMIT_WITH_PLAN = 1_000
DAILY_LIMIT_WITHOUT_PLAN = 100

PAYMENT_REQUEST_KINDS = {"notice", "overdueReminder"}


@dataclass(frozen=True)
class Blocker:
    code: str
    message: str
    tenant_id: UUID | None = None


def find_document_blocker(document: Document, period: RentPeriod | None) -> Blocker | None:
    if document.voided_at is not None:
        return Blocker("document_void", f"Document {document.number} is void")
    if document.kind in PAYMENT_REQUEST_KINDS and period is not None and period.is_paid:
        return Blocker("period_already_paid", f"The period of {document.number} is paid")
    return None


def find_recipient_blocker(tenants: Sequence[Tenant]) -> Blocker | None:
    for tenant in tenants:
        if tenant.email is None:
            return Blocker("tenant_email_missing", f"Tenant {tenant.id} has no email", tenant.id)
        if tenant.email_suspect:
            return Blocker("tenant_email_suspect", f"Email of {tenant.id} has bounced", tenant.id)
    return None


def find_limit_blocker(remaining_send_count: int) -> Blocker | None:
    if remaining_send_count <= 0:
        return Blocker("daily_email_limit", "The account has reached its daily email limit")
    return None


def count_remaining_sends(landlord: Landlord) -> int:
    """Return how many more sends the account may queue before its local midnight."""
    subscription = get_subscription(landlord)
    has_plan = subscription.active and subscription.plan in ("monthly", "yearly")
    daily_limit = DAILY_LIMIT_WITH_PLAN if has_plan else DAILY_LIMIT_WITHOUT_PLAN
    midnight = landlord.get_local_now().replace(hour=0, minute=0, second=0, microsecond=0)
    statement = select(func.count()).where(
        SendLog.landlord_id == landlord.id, SendLog.created_at >= midnight
    )
    return daily_limit - db.session.execute(statement).scalar_one()
