"""The demo landlord's properties, tenants and leases, dated relative to today."""

from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID, uuid4

from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.leases.schemas import LeaseCreate
from quitus.leases.service import create_lease
from quitus.months import add_months, get_first_day, get_last_day, get_month
from quitus.properties.models import Property
from quitus.records import add_record
from quitus.tenants.models import Tenant

MAX_DUE_DAY = 28


@dataclass(frozen=True)
class DemoLeases:
    """Each lease is named for the state of its current month."""

    due: Lease
    late: Lease
    partial: Lease
    paid: Lease
    ended: Lease


def create_demo_leases(landlord: Landlord, today: date) -> DemoLeases:
    """Call it with the clock a year before `today`, so that no lease has arrears yet."""

    def get_relative_month(month_offset: int) -> str:
        return add_months(get_month(today), month_offset)

    def add_property(label: str, street: str, **fields: Any) -> UUID:
        values = {"label": label, "address": f"{street}\n33000 Bordeaux", "type": "flat", **fields}
        return add_record(Property(landlord_id=landlord.id, **values)).id

    def add_tenant(
        first_name: str, last_name: str, local_part: str, phone: str | None = None
    ) -> UUID:
        names = {"first_name": first_name, "last_name": last_name}
        tenant = Tenant(
            landlord_id=landlord.id, email=f"{local_part}@example.com", phone=phone, **names
        )
        return add_record(tenant).id

    def add_lease(start_date: date, rent_cents: int, **fields: Any) -> Lease:
        deposit = {"deposit_cents": rent_cents, "deposit_received_on": start_date}
        body = LeaseCreate(
            id=uuid4(), start_date=start_date, rent_cents=rent_cents, **(deposit | fields)
        )
        return create_lease(landlord, body)

    saint_michel_id = add_property("T2 Saint-Michel", "14 rue des Faures", surface_m2=44)
    gambetta_id = add_property("Studio Gambetta", "3 rue Bouffard", type="room", furnished=True)
    add_property("Parking Victoire", "8 rue Leyteire", type="parking")
    chartrons_id = add_property(
        "T3 Chartrons", "52 rue Notre-Dame", surface_m2=68, energy_class="C"
    )
    bastide_id = add_property("T2 Bastide", "21 rue de la Benauge", surface_m2=41, energy_class="D")

    # The phone numbers are in the range that France reserves for fiction.
    return DemoLeases(
        due=add_lease(
            get_first_day(get_relative_month(-12)),
            80_000,
            charges_cents=5_000,
            end_date=get_last_day(get_relative_month(1)),
            due_day=min(max(5, today.day + 1), MAX_DUE_DAY),
            property_id=saint_michel_id,
            tenant_ids=[add_tenant("Léa", "Fontaine", "lea.fontaine", "06 39 98 12 45")],
        ),
        late=add_lease(
            get_first_day(get_relative_month(-8)),
            52_000,
            charges_cents=4_000,
            due_day=max(1, today.day - 3),
            property_id=gambetta_id,
            tenant_ids=[add_tenant("Hugo", "Marchand", "hugo.marchand", "06 39 98 77 03")],
        ),
        partial=add_lease(
            get_first_day(get_relative_month(-11)),
            102_000,
            charges_cents=8_000,
            due_day=min(max(10, today.day + 4), MAX_DUE_DAY),
            revision_date=get_first_day(get_relative_month(1)),
            revision_quarter=4,
            property_id=chartrons_id,
            tenant_ids=[
                add_tenant("Inès", "Benali", "ines.benali", "06 39 98 30 61"),
                add_tenant("Noé", "Perrin", "noe.perrin"),
            ],
        ),
        paid=add_lease(
            get_first_day(get_relative_month(-1)).replace(day=16),
            72_000,
            charges_cents=6_000,
            due_day=3,
            property_id=bastide_id,
            tenant_ids=[add_tenant("Théo", "Garnier", "theo.garnier", "06 39 98 54 20")],
        ),
        ended=add_lease(
            get_first_day(get_relative_month(-12)),
            70_000,
            charges_cents=6_000,
            end_date=get_last_day(get_relative_month(-2)),
            due_day=5,
            keys_returned_on=get_last_day(get_relative_month(-2)),
            exit_matches_entry=False,
            property_id=bastide_id,
            tenant_ids=[add_tenant("Manon", "Leroy", "manon.leroy")],
        ),
    )
