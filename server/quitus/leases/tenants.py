from uuid import UUID

from quitus.landlords.models import Landlord
from quitus.records import get_record
from quitus.tenants.models import Tenant


def load_tenants(landlord: Landlord, tenant_ids: list[UUID]) -> list[Tenant]:
    """Return the tenants in the order of `tenant_ids`. Raise NotFoundError for an unknown id."""
    return [get_record(landlord, Tenant, tenant_id) for tenant_id in tenant_ids]
