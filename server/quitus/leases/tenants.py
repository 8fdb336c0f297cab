from uuid import UUID

from quitus.landlords.models import Landlord
from quitus.records import build_not_found_error, list_records
from quitus.tenants.models import Tenant


def load_tenants(landlord: Landlord, tenant_ids: list[UUID]) -> list[Tenant]:
    """Return the tenants in the order of `tenant_ids`. Raise NotFoundError for an unknown id."""
    tenants = list_records(landlord, Tenant, Tenant.id.in_(tenant_ids))
    if unknown_ids := set(tenant_ids) - {tenant.id for tenant in tenants}:
        raise build_not_found_error(Tenant, min(unknown_ids))
    return sorted(tenants, key=lambda tenant: tenant_ids.index(tenant.id))
