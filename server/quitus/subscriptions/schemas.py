from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from quitus.api.schemas import Schema
from quitus.subscriptions.models import Plan, Subscription
from quitus.subscriptions.verifier import Store
from quitus.sync.collections import register_collection

# An App Store transaction is a JWS of several kilobytes, with its certificate chain.
PurchaseToken = Annotated[str, StringConstraints(max_length=20_000, pattern=r"^[!-~]+$")]


@register_collection(Subscription)
class SubscriptionReply(Schema):
    id: UUID
    plan: Plan
    trial_ends_at: datetime
    expires_at: datetime | None
    active: bool
    will_renew: bool
    store: Store | None


class PurchaseRequest(Schema):
    store: Store
    token: PurchaseToken
