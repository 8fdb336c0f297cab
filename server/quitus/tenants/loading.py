from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from quitus.database import db
from quitus.records import build_not_found_error
from quitus.tenants.models import Tenant

SELECT_TENANTS = select(Tenant).where(
    Tenant.id.in_(bindparam("tenant_ids")), Tenant.landlord_id == bindparam("landlord_id")
)


def load_tenants(landlord_id: UUID, tenant_ids: Sequence[UUID]) -> list[Tenant]:
    """Return the tenants in the order of `tenant_ids`. Raise NotFoundError for an unknown id."""
    tenants_by_id = load_tenants_by_id(landlord_id, tenant_ids)
    for tenant_id in tenant_ids:
        if tenant_id not in tenants_by_id:
            raise build_not_found_error(Tenant, tenant_id)
    return [tenants_by_id[tenant_id] for tenant_id in tenant_ids]


def load_tenants_by_id(landlord_id: UUID, tenant_ids: Sequence[UUID]) -> dict[UUID, Tenant]:
    """Omit an unknown id: version 1.0.0 could delete a tenant whom a rent period still names."""
    parameters = {"landlord_id": landlord_id, "tenant_ids": tenant_ids}
    return {tenant.id: tenant for tenant in db.session.scalars(SELECT_TENANTS, parameters)}
