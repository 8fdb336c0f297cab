from datetime import datetime, timedelta
from pathlib import Path
from threading import RLock
from typing import Literal

from pydantic import TypeAdapter

from quitus.api.schemas import Schema
from quitus.clock import Clock
from quitus.subscriptions.verifier import InvalidPurchaseError, PaidPlan, Store, VerifiedPurchase

RENEWAL_DURATIONS = {"monthly": timedelta(days=30), "yearly": timedelta(days=365)}


class FakePurchase(Schema):
    token: str
    account_id: str | None = None
    plan: PaidPlan
    expires_at: datetime
    will_renew: bool = True
    is_pending: bool = False


class StoreAccount(Schema):
    """One phone's account with the store, as dev/fakeBilling.js reads and writes it."""

    outcome: Literal["purchased", "cancelled", "failed", "pending", "unavailable"] = "purchased"
    is_on_trial: bool = True
    purchase: FakePurchase | None = None


ACCOUNTS_BY_ID = TypeAdapter(dict[str, StoreAccount])


class FakeStore:
    """A store and its PurchaseVerifier. Accounts are kept in the JSON file at `path`."""

    def __init__(self, clock: Clock, path: Path) -> None:
        self._clock = clock
        self._path = path
        self._lock = RLock()
        self._accounts = ACCOUNTS_BY_ID.validate_json(path.read_bytes()) if path.exists() else {}

    def get_account(self, account_id: str) -> StoreAccount:
        with self._lock:
            account = self._accounts.get(account_id, StoreAccount())
            if account.purchase is not None:
                self._renew_purchase(account.purchase)
            return account

    def update_account(self, account_id: str, **changes: object) -> StoreAccount:
        with self._lock:
            self._accounts[account_id] = self.get_account(account_id).model_copy(update=changes)
            self._path.parent.mkdir(parents=True, exist_ok=True)
            self._path.write_bytes(ACCOUNTS_BY_ID.dump_json(self._accounts, by_alias=True))
            return self.get_account(account_id)

    def verify_purchase(self, store: Store, token: str) -> VerifiedPurchase:
        with self._lock:
            purchases = [self.get_account(account_id).purchase for account_id in self._accounts]
        for purchase in purchases:
            if purchase is not None and purchase.token == token and not purchase.is_pending:
                return VerifiedPurchase(
                    purchase_id=purchase.token,
                    plan=purchase.plan,
                    expires_at=purchase.expires_at,
                    will_renew=purchase.will_renew,
                )
        raise InvalidPurchaseError(f"The fake {store} has no paid purchase with this token")

    def _renew_purchase(self, purchase: FakePurchase) -> None:
        while purchase.will_renew and purchase.expires_at <= self._clock.get_now():
            purchase.expires_at += RENEWAL_DURATIONS[purchase.plan]
