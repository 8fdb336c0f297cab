from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

Store = Literal["appStore", "playStore"]
PaidPlan = Literal["monthly", "yearly"]


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    # The same across renewals and phones, unlike the token.
    purchase_id: str
    plan: PaidPlan
    # Includes the store's billing grace period, if one is running.
    expires_at: datetime
    will_renew: bool


class InvalidPurchaseError(Exception):
    """The store does not know the token, or the purchase is unpaid, refunded or revoked."""


class StoreUnreachableError(Exception):
    """The store did not respond. The same call may succeed later."""


class PurchaseVerifier(Protocol):
    def verify_purchase(self, store: Store, token: str) -> VerifiedPurchase:
        """Ask `store` for the current state of the purchase that `token` refers to."""
