"""Loads the records that `quitus.rendering.snapshots` copies into a document."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from quitus.api.schemas import Schema
from quitus.documents.models import RentDocumentKind
from quitus.landlords.models import Landlord
from quitus.landlords.schemas import LandlordReply
from quitus.leases.models import Lease
from quitus.leases.tenants import load_tenants
from quitus.payments.models import Payment
from quitus.payments.schemas import PaymentReply
from quitus.properties.models import Property
from quitus.properties.schemas import PropertyReply
from quitus.records import get_record, list_records
from quitus.rendering.snapshots import build_rent_snapshot
from quitus.rent_periods.models import RentPeriod
from quitus.rent_periods.schemas import RentPeriodReply
from quitus.tenants.schemas import TenantReply


def serialize_record(reply_schema: type[Schema], record: object) -> dict[str, Any]:
    return reply_schema.model_validate(record).model_dump(mode="json")


def load_parties(landlord: Landlord, lease: Lease, tenant_ids: list[UUID]) -> dict[str, Any]:
    """Return the input of `build_parties_snapshot`, with the tenants in the given order."""
    tenants = load_tenants(landlord, tenant_ids)
    rental = get_record(landlord, Property, lease.property_id)
    return {
        "landlord": serialize_record(LandlordReply, landlord),
        "property": serialize_record(PropertyReply, rental),
        "tenants": [serialize_record(TenantReply, tenant) for tenant in tenants],
    }


def load_rent_snapshot(
    landlord: Landlord,
    lease: Lease,
    period: RentPeriod,
    kind: RentDocumentKind,
    payments: Sequence[Payment],
) -> dict[str, Any]:
    records = {
        **load_parties(landlord, lease, period.tenant_ids),
        "rentPeriod": serialize_record(RentPeriodReply, period),
        "payments": [serialize_record(PaymentReply, payment) for payment in payments],
    }
    if kind == "notice":
        records["earlierPeriods"] = [
            serialize_record(RentPeriodReply, earlier_period)
            for earlier_period in list_earlier_unpaid_periods(landlord, period)
        ]
    return build_rent_snapshot(kind, records)


def list_earlier_unpaid_periods(landlord: Landlord, period: RentPeriod) -> list[RentPeriod]:
    return list_records(
        landlord,
        RentPeriod,
        RentPeriod.lease_id == period.lease_id,
        RentPeriod.month < period.month,
        ~RentPeriod.is_paid,
    )
