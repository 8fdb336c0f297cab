"""Committed records with plausible defaults. Keyword arguments override model attributes."""

from datetime import UTC, datetime
from typing import Any

from quitus.database import db
from quitus.landlords import service as landlord_service
from quitus.landlords.models import Landlord
from quitus.properties.models import Property
from quitus.records import ModelT, update_record
from quitus.subscriptions.service import get_subscription
from quitus.tenants.models import Tenant


def commit_record(record: ModelT, overrides: dict[str, Any]) -> ModelT:
    db.session.add(update_record(record, overrides))
    db.session.commit()
    return record


def create_landlord(sign_in_email: str = "camille@example.com", **overrides: Any) -> Landlord:
    landlord = landlord_service.create_landlord(sign_in_email, language="en")
    profile = {"full_name": "Camille Moreau", "address": "8 rue des Lilas\n69003 Lyon"}
    return commit_record(landlord, profile | overrides)


def subscribe_landlord(landlord: Landlord) -> None:
    """Give a plan that outlasts any date that a test sets."""
    plan = {"plan": "yearly", "expires_at": datetime(2099, 1, 1, tzinfo=UTC)}
    commit_record(get_subscription(landlord), plan)


def create_property(landlord: Landlord, **overrides: Any) -> Property:
    rented_property = Property(
        landlord_id=landlord.id,
        label="Studio Canal",
        address="12 quai de Jemmapes\n75010 Paris",
        type="flat",
    )
    return commit_record(rented_property, overrides)


def create_tenant(landlord: Landlord, **overrides: Any) -> Tenant:
    tenant = Tenant(
        landlord_id=landlord.id, first_name="Léa", last_name="Fontaine", email="lea@example.com"
    )
    return commit_record(tenant, overrides)
