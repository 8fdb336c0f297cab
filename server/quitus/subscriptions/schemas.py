from datetime import datetime
from uuid import UUID

from quitus.api.schemas import Schema
from quitus.subscriptions.models import Plan, Subscription
from quitus.sync.collections import register_collection


@register_collection(Subscription)
class SubscriptionReply(Schema):
    id: UUID
    plan: Plan
    trial_ends_at: datetime
    expires_at: datetime | None
    active: bool
