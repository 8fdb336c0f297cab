from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from quitus.database import db
from quitus.documents.models import Document
from quitus.errors import ConflictError, InvalidFieldError
from quitus.inspections.models import Inspection
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.leases.schedule import MAX_EARLIER_MONTH_COUNT
from quitus.leases.schemas import LeaseCreate, LeasePatch
from quitus.leases.terms import TERM_FIELDS, LeaseTerm, apply_term_change, move_terms_start
from quitus.months import add_months, get_month
from quitus.properties.models import Property
from quitus.records import (
    add_record,
    delete_record,
    get_record,
    update_record,
)
from quitus.rent_periods.corrections import recompute_lease_periods
from quitus.rent_periods.creation import add_periods, create_scheduled_periods
from quitus.rent_periods.models import RentPeriod
from quitus.tenants.loading import load_tenants

PERIOD_DEFINING_FIELDS = {"start_date", "end_date", "due_day", *TERM_FIELDS}
NON_COLUMN_FIELDS = {"effective_date", "void_document_ids", *TERM_FIELDS}
# A phone in another time zone can be a day ahead of the landlord's date.
MAX_PHONE_DATE_OFFSET = timedelta(days=1)
HAS_DOCUMENTS = select(
    exists().where(Document.lease_id == bindparam("lease_id"))
    | exists().where(Inspection.lease_id == bindparam("lease_id"))
)
SELECT_LEASE_AND_PROPERTY = (
    select(Lease, Property)
    .select_from(Landlord)
    .outerjoin(Lease, Lease.id == bindparam("lease_id"))
    .outerjoin(Property, Property.id == bindparam("property_id"))
    .where(Landlord.id == bindparam("owner_id"))
)
SELECT_PERIODS = select(RentPeriod).where(RentPeriod.lease_id == bindparam("lease_id"))


def create_lease(landlord: Landlord, fields: LeaseCreate) -> Lease:
    parameters = {"owner_id": landlord.id, "lease_id": fields.id, "property_id": fields.property_id}
    # While `row` is referenced, `get_record` checks the owner of its records without a query.
    row = db.session.execute(SELECT_LEASE_AND_PROPERTY, parameters).one()
    if row.Lease is not None:
        return get_record(landlord, Lease, fields.id)

    values = dict(fields)
    term = LeaseTerm(effective_date=fields.start_date, **select_term_fields(values))
    lease = Lease(landlord_id=landlord.id, terms=[term], **select_column_fields(values))
    lease.created_on = resolve_created_on(landlord, fields.created_on)
    lease.first_month = lease.schedule.get_first_month()
    check_end_date(lease.start_date, lease.end_date)
    link_parties(landlord, lease, fields.tenant_ids)
    update_status(landlord, lease)
    add_record(lease)
    add_periods(lease, lease.schedule.list_scheduled_months(landlord.get_today()))
    return lease


def update_lease(landlord: Landlord, lease: Lease, patch: LeasePatch) -> Lease:
    changes = patch.get_changes()
    check_end_date(patch.start_date or lease.start_date, changes.get("end_date", lease.end_date))
    if patch.property_id not in (None, lease.property_id):
        get_record(landlord, Property, patch.property_id)
        reject_lease_with_documents(lease)

    update_record(lease, select_column_fields(changes))
    lease.terms = build_updated_terms(lease, patch)
    lease.first_month = lease.schedule.get_first_month()
    if changes.keys() & {"property_id", "tenant_ids", "end_date"}:
        link_parties(landlord, lease, patch.tenant_ids or lease.tenant_ids)
    if changes.keys() & PERIOD_DEFINING_FIELDS:
        recompute_lease_periods(landlord, lease, patch.void_document_ids)
    advance_leases(landlord, [lease])
    return lease


def advance_leases(landlord: Landlord, leases: Sequence[Lease]) -> None:
    """Create the periods owed by today and set the status. Running it again changes nothing."""
    for lease in leases:
        update_status(landlord, lease)
    create_scheduled_periods(landlord, leases)


def update_status(landlord: Landlord, lease: Lease) -> None:
    lease.status = "ended" if lease.schedule.has_ended(landlord.get_today()) else "active"


def delete_lease(landlord: Landlord, lease: Lease) -> None:
    reject_lease_with_documents(lease)
    periods = db.session.scalars(SELECT_PERIODS, {"lease_id": lease.id}).all()
    if any(period.paid_cents for period in periods):
        raise ConflictError("lease_in_use", f"Lease {lease.id} has payments")
    for period in periods:
        db.session.delete(period)
    db.session.flush()
    delete_record(lease)


def build_updated_terms(lease: Lease, patch: LeasePatch) -> list[LeaseTerm]:
    terms = move_terms_start(lease.terms, lease.start_date)
    term_changes = select_term_fields(patch.get_changes())
    if not term_changes:
        return terms
    if patch.effective_date is None:
        message = "rentCents, chargesCents and tenantIds need an effectiveDate"
        raise InvalidFieldError("effectiveDate", "required", message)
    if lease.schedule.has_ended(patch.effective_date):
        message = f"effectiveDate must not be after endDate {lease.end_date}"
        raise InvalidFieldError("effectiveDate", "date_out_of_range", message)
    # An earlier date could precede a term that is already in force on start_date.
    effective_date = max(patch.effective_date, lease.start_date)
    return apply_term_change(terms, effective_date, term_changes)


def link_parties(landlord: Landlord, lease: Lease, tenant_ids: list[UUID]) -> None:
    """Check that the property and tenants exist, and restore them if the lease is active.

    Another phone may have archived one of them while this change waited in a queue.
    """
    rented_property = get_record(landlord, Property, lease.property_id)
    tenants = load_tenants(landlord.id, tenant_ids)
    if not lease.schedule.has_ended(landlord.get_today()):
        for record in (rented_property, *tenants):
            update_record(record, {"archived": False})


def resolve_created_on(landlord: Landlord, created_on: date | None) -> date:
    """Replace a future `created_on`: it comes from a wrong clock, and would delay the periods."""
    today = landlord.get_today()
    if created_on is None or created_on > today + MAX_PHONE_DATE_OFFSET:
        return today
    oldest_month = add_months(get_month(today), -MAX_EARLIER_MONTH_COUNT)
    if get_month(created_on) < oldest_month:
        message = f"createdOn must be in {oldest_month} or later"
        raise InvalidFieldError("createdOn", "date_out_of_range", message)
    return created_on


def check_end_date(start_date: date, end_date: date | None) -> None:
    if end_date is not None and end_date <= start_date:
        message = f"endDate {end_date} must be after startDate {start_date}"
        raise InvalidFieldError("endDate", "end_before_start", message)


def reject_lease_with_documents(lease: Lease) -> None:
    if db.session.scalar(HAS_DOCUMENTS, {"lease_id": lease.id}):
        raise ConflictError("lease_in_use", f"Lease {lease.id} has documents or inspections")


def select_term_fields(values: Mapping[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if name in TERM_FIELDS}


def select_column_fields(values: Mapping[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if name not in NON_COLUMN_FIELDS}
