from datetime import date
from uuid import UUID

from quitus.api.schemas import Schema
from quitus.leases.models import Lease, LeaseStatus, LeaseTerm
from quitus.sync.collections import register_collection


@register_collection(Lease)
class LeaseReply(Schema):
    id: UUID
    property_id: UUID
    tenant_ids: list[UUID]
    start_date: date
    end_date: date | None
    rent_cents: int
    charges_cents: int
    due_day: int
    notice_lead_days: int
    auto_send_notice: bool
    auto_send_receipt: bool
    status: LeaseStatus
    terms: list[LeaseTerm]
    created_on: date
    first_month: str
    revision_date: date | None
    revision_quarter: int | None
    deposit_cents: int | None
    deposit_received_on: date | None
    keys_returned_on: date | None
    exit_matches_entry: bool | None
