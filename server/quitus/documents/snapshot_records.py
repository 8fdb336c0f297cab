"""Serializes stored records into the input of the snapshot builders."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from quitus.api.schemas import Schema
from quitus.landlords.models import Landlord
from quitus.landlords.schemas import LandlordReply
from quitus.leases.models import Lease
from quitus.properties.models import Property
from quitus.properties.schemas import PropertyReply
from quitus.records import get_record
from quitus.tenants.loading import load_tenants
from quitus.tenants.models import Tenant
from quitus.tenants.schemas import TenantReply


def serialize_record(reply_schema: type[Schema], record: object) -> dict[str, Any]:
    return reply_schema.model_validate(record).model_dump(mode="json")


def serialize_parties(
    landlord: Landlord, rented_property: Property, tenants: Sequence[Tenant]
) -> dict[str, Any]:
    """Return the input of `build_parties_snapshot`."""
    return {
        "landlord": serialize_record(LandlordReply, landlord),
        "property": serialize_record(PropertyReply, rented_property),
        "tenants": [serialize_record(TenantReply, tenant) for tenant in tenants],
    }


def load_parties(landlord: Landlord, lease: Lease, tenant_ids: list[UUID]) -> dict[str, Any]:
    """Load and serialize the parties, with the tenants in the order of `tenant_ids`."""
    rented_property = get_record(landlord, Property, lease.property_id)
    return serialize_parties(landlord, rented_property, load_tenants(landlord.id, tenant_ids))
