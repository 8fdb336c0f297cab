from sqlalchemy import bindparam, exists, select

from quitus.database import db
from quitus.documents.models import Document
from quitus.errors import ConflictError
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.records import (
    add_record,
    contains_id,
    delete_record,
    find_record,
    list_records,
    update_record,
)
from quitus.rent_periods.models import HAS_NO_RENT, RentPeriod
from quitus.tenants.models import Tenant
from quitus.tenants.schemas import TenantCreate, TenantPatch

# HAS_NO_RENT and the date bound let indexes skip most of the account's history.
HAS_PERIODS_OR_DOCUMENTS = select(
    exists().where(
        RentPeriod.landlord_id == bindparam("landlord_id"),
        HAS_NO_RENT,
        contains_id(RentPeriod.tenant_ids, bindparam("tenant_id")),
    )
    | exists().where(
        Document.landlord_id == bindparam("landlord_id"),
        Document.created_at >= bindparam("created_at"),
        contains_id(Document.tenant_ids, bindparam("tenant_id")),
    )
)


def create_tenant(landlord: Landlord, fields: TenantCreate) -> Tenant:
    existing_tenant = find_record(landlord, Tenant, fields.id)
    return existing_tenant or add_record(Tenant(landlord_id=landlord.id, **dict(fields)))


def update_tenant(landlord: Landlord, tenant: Tenant, patch: TenantPatch) -> Tenant:
    if patch.archived:
        reject_active_lease(landlord, tenant, list_tenant_leases(landlord, tenant))
    changes = patch.get_changes()
    if changes.get("email", tenant.email) != tenant.email:
        changes["email_suspect"] = False
    return update_record(tenant, changes)


def delete_or_archive_tenant(landlord: Landlord, tenant: Tenant) -> Tenant | None:
    """Return the tenant if a past lease, a rent period or a document requires archiving it."""
    leases = list_tenant_leases(landlord, tenant)
    reject_active_lease(landlord, tenant, leases)
    if leases or has_periods_or_documents(landlord, tenant):
        return update_record(tenant, {"archived": True})
    delete_record(tenant)
    return None


def list_tenant_leases(landlord: Landlord, tenant: Tenant) -> list[Lease]:
    return list_records(landlord, Lease, contains_id(Lease.terms, str(tenant.id)))


def has_periods_or_documents(landlord: Landlord, tenant: Tenant) -> bool:
    """Search the records that can name `tenant` after its leases' terms have been corrected."""
    parameters = {
        "landlord_id": landlord.id,
        "tenant_id": str(tenant.id),
        "created_at": tenant.created_at,
    }
    return bool(db.session.scalar(HAS_PERIODS_OR_DOCUMENTS, parameters))


def reject_active_lease(landlord: Landlord, tenant: Tenant, leases: list[Lease]) -> None:
    """Refuse if the tenant is in the current or a future term of a lease that has not ended."""
    today = landlord.get_today()
    for lease in leases:
        started_count = sum(term.effective_date <= today for term in lease.terms)
        remaining_terms = lease.terms[max(started_count - 1, 0) :]
        is_tenant = any(tenant.id in term.tenant_ids for term in remaining_terms)
        if is_tenant and not lease.schedule.has_ended(today):
            raise ConflictError("tenant_has_active_lease", f"Lease {lease.id} is active")
