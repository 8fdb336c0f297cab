from quitus.errors import ConflictError
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.properties.models import Property
from quitus.properties.schemas import PropertyCreate, PropertyPatch
from quitus.records import add_record, delete_record, find_record, has_records, update_record


def create_property(landlord: Landlord, fields: PropertyCreate) -> Property:
    existing_property = find_record(landlord, Property, fields.id)
    return existing_property or add_record(Property(landlord_id=landlord.id, **dict(fields)))


def update_property(landlord: Landlord, rental: Property, patch: PropertyPatch) -> Property:
    if patch.archived:
        reject_active_lease(landlord, rental)
    return update_record(rental, patch.get_changes())


def delete_or_archive_property(landlord: Landlord, rental: Property) -> Property | None:
    """Return the property if past leases, and so any documents, require archiving it."""
    reject_active_lease(landlord, rental)
    if has_records(landlord, Lease, Lease.property_id == rental.id):
        return update_record(rental, {"archived": True})
    delete_record(rental)
    return None


def reject_active_lease(landlord: Landlord, rental: Property) -> None:
    has_not_ended = Lease.end_date.is_(None) | (Lease.end_date >= landlord.get_today())
    if has_records(landlord, Lease, Lease.property_id == rental.id, has_not_ended):
        raise ConflictError("property_has_active_lease", f"Property {rental.id} is rented")
