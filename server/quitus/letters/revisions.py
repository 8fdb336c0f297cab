"""The yearly rent revision (loi 89-462, art. 17-1)."""

from datetime import date

from quitus.api.fields import MAX_AMOUNT_CENTS
from quitus.documents.eligibility import require_issuing_allowed
from quitus.documents.issuing import build_document, issue_document
from quitus.documents.models import Document
from quitus.documents.snapshot_records import load_parties
from quitus.errors import ConflictError, InvalidFieldError
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.leases.schemas import LeasePatch
from quitus.leases.service import update_lease
from quitus.leases.terms import get_term_on
from quitus.letters.rules import (
    add_years,
    get_current_revision_date,
    get_revision_opening_date,
    has_frozen_rent,
)
from quitus.letters.schemas import RentRevisionCreate
from quitus.letters.snapshots import build_revision_snapshot
from quitus.properties.models import Property
from quitus.records import get_record


def apply_rent_revision(landlord: Landlord, fields: RentRevisionCreate) -> Document:
    """Change the rent, move the lease's revision date on by a year, and issue the letter."""
    lease = get_record(landlord, Lease, fields.lease_id)
    require_issuing_allowed(landlord)
    check_revision_allowed(landlord, lease, fields)

    term = get_term_on(lease.terms, fields.effective_date)
    snapshot = build_revision_snapshot(
        {
            **load_parties(landlord, lease, term.tenant_ids),
            "term": term.model_dump(mode="json"),
            "revision": fields.model_dump(mode="json"),
        }
    )
    if not 0 < snapshot["newRentCents"] <= MAX_AMOUNT_CENTS:
        message = f"The revised rentCents {snapshot['newRentCents']} is out of range"
        raise InvalidFieldError("newIndexHundredths", "invalid", message)

    patch = LeasePatch(
        rent_cents=snapshot["newRentCents"],
        effective_date=fields.effective_date,
        revision_date=add_years(fields.revision_date, 1),
        void_document_ids=fields.void_document_ids,
    )
    update_lease(landlord, lease, patch)
    document = build_document(
        lease,
        document_id=fields.id,
        kind="rentRevision",
        tenant_ids=term.tenant_ids,
        snapshot=snapshot,
    )
    return issue_document(landlord, document)


def check_revision_allowed(landlord: Landlord, lease: Lease, fields: RentRevisionCreate) -> None:
    if is_rent_frozen(landlord, lease):
        raise ConflictError("rent_frozen", "Housing with energyClass F or G has a frozen rent")

    today = landlord.get_today()
    # This also refuses the second of two phones that applied the same revision.
    if fields.revision_date != find_open_revision_date(lease, today):
        message = f"revisionDate {fields.revision_date} is not open on lease {lease.id}"
        raise ConflictError("revision_not_open", message)

    earliest_date = max(fields.revision_date, today)
    if fields.effective_date < earliest_date:
        message = f"effectiveDate {fields.effective_date} must be {earliest_date} or later"
        raise ConflictError("revision_backdated", message)


def is_rent_frozen(landlord: Landlord, lease: Lease) -> bool:
    rented_property = get_record(landlord, Property, lease.property_id)
    return has_frozen_rent(rented_property.type, rented_property.energy_class)


def find_open_revision_date(lease: Lease, today: date) -> date | None:
    """Return the date of the revision that can be applied today, if there is one."""
    if lease.revision_date is None:
        return None
    revision_date = get_current_revision_date(lease.revision_date, today)
    has_opened = get_revision_opening_date(revision_date) <= today
    has_ended = lease.schedule.has_ended(max(revision_date, today))
    return revision_date if has_opened and not has_ended else None
