from quitus.errors import ConflictError
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.properties.models import Property
from quitus.properties.schemas import PropertyCreate, PropertyPatch
from quitus.records import add_record, delete_record, find_record, list_records, update_record


def create_property(landlord: Landlord, fields: PropertyCreate) -> Property:
    existing_property = find_record(landlord, Property, fields.id)
    return existing_property or add_record(Property(landlord_id=landlord.id, **dict(fields)))


def update_property(
    landlord: Landlord, rented_property: Property, patch: PropertyPatch
) -> Property:
    if patch.archived:
        reject_active_lease(landlord, list_property_leases(landlord, rented_property))
    return update_record(rented_property, patch.get_changes())


def delete_or_archive_property(landlord: Landlord, rented_property: Property) -> Property | None:
    """Return the property if past leases, and so any documents, require archiving it."""
    leases = list_property_leases(landlord, rented_property)
    reject_active_lease(landlord, leases)
    if leases:
        return update_record(rented_property, {"archived": True})
    delete_record(rented_property)
    return None


def list_property_leases(landlord: Landlord, rented_property: Property) -> list[Lease]:
    return list_records(landlord, Lease, Lease.property_id == rented_property.id)


def reject_active_lease(landlord: Landlord, leases: list[Lease]) -> None:
    for lease in leases:
        if not lease.schedule.has_ended(landlord.get_today()):
            raise ConflictError("property_has_active_lease", f"Lease {lease.id} is active")
