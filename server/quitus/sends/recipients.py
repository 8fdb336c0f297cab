from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from quitus.database import db
from quitus.tenants.models import Tenant

SELECT_TENANTS = select(Tenant).where(Tenant.id.in_(bindparam("tenant_ids")))


def list_tenants(tenant_ids: Sequence[UUID]) -> list[Tenant]:
    """Return the tenants in the order of `tenant_ids`, which come from an owned record."""
    tenants = db.session.scalars(SELECT_TENANTS, {"tenant_ids": tenant_ids})
    return sorted(tenants, key=lambda tenant: tenant_ids.index(tenant.id))


def list_usable_emails(tenants: Sequence[Tenant]) -> list[str]:
    """Return the current addresses that have not bounced, each once."""
    emails = (tenant.email for tenant in tenants if tenant.email and not tenant.email_suspect)
    return list(dict.fromkeys(emails))
