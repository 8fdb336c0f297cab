"""Paid plans. Only the store's response, obtained through the PurchaseVerifier, changes one."""

from collections.abc import Mapping
from dataclasses import asdict
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from quitus.context import get_adapters, get_now
from quitus.database import db
from quitus.errors import ApiError, ConflictError
from quitus.landlords.models import Landlord
from quitus.records import add_record, list_records, update_record
from quitus.subscriptions.models import StorePurchase, Subscription
from quitus.subscriptions.service import get_subscription
from quitus.subscriptions.verifier import (
    InvalidPurchaseError,
    Store,
    StoreUnreachableError,
    VerifiedPurchase,
)
from quitus.sync.versions import lock_landlord

CHECK_INTERVAL = timedelta(days=1)
LATE_RENEWAL_CHECK_INTERVAL = timedelta(hours=1)
# The stores retry a failed renewal payment for up to this long.
BILLING_RETRY_DURATION = timedelta(days=60)


def verify_purchase(store: Store, token: str) -> VerifiedPurchase:
    verifier = get_adapters().purchase_verifier
    if verifier is None:
        raise StoreUnreachableError("No purchase_verifier is configured")
    return verifier.verify_purchase(store, token)


def submit_purchase(landlord_id: UUID, store: Store, token: str) -> Subscription:
    """Attach the purchase to the landlord, or update it. The store is called without the lock."""
    verified_at = get_now()
    try:
        verified = verify_purchase(store, token)
    except InvalidPurchaseError as error:
        raise ApiError(422, "purchase_invalid", f"{store} refused the token") from error
    except StoreUnreachableError as error:
        raise ApiError(503, "purchases_unavailable", f"Cannot verify with {store}") from error

    landlord = lock_landlord(landlord_id)
    fields = asdict(verified) | {"token": token, "next_check_at": get_next_check_time(verified)}
    own_purchase = db.session.scalar(
        select(StorePurchase).filter_by(
            landlord_id=landlord.id, store=store, purchase_id=verified.purchase_id
        )
    )
    if own_purchase is None:
        claim_purchase(
            StorePurchase(landlord_id=landlord.id, store=store, verified_at=verified_at, **fields)
        )
    else:
        apply_verification(own_purchase, fields, verified_at)
    return update_subscription(landlord)


def claim_purchase(purchase: StorePurchase) -> None:
    # Two landlords hold different locks, so only the unique constraint detects a duplicate.
    try:
        add_record(purchase)
    except IntegrityError as error:
        raise ConflictError("purchase_in_use", "The purchase belongs to another account") from error


def check_purchase(purchase_row_id: UUID) -> None:
    """Apply a renewal, cancellation or refund. StoreUnreachableError leaves the plan as it is."""
    purchase = db.session.get_one(StorePurchase, purchase_row_id)
    verified_at = get_now()
    try:
        verified = verify_purchase(purchase.store, purchase.token)
        changes = asdict(verified) | {"next_check_at": get_next_check_time(verified)}
    except InvalidPurchaseError:
        revoked_at = min(purchase.expires_at, get_now())
        changes = {"expires_at": revoked_at, "will_renew": False, "next_check_at": None}
    landlord = lock_landlord(purchase.landlord_id)
    db.session.refresh(purchase)
    apply_verification(purchase, changes, verified_at)
    update_subscription(landlord)


def apply_verification(
    purchase: StorePurchase, changes: Mapping[str, Any], verified_at: datetime
) -> None:
    """Ignore stale `changes`: the store is called without the lock, so responses can reorder."""
    if verified_at >= purchase.verified_at:
        update_record(purchase, {**changes, "verified_at": verified_at})


def get_next_check_time(purchase: VerifiedPurchase) -> datetime | None:
    now = get_now()
    if now < purchase.expires_at:
        return min(now + CHECK_INTERVAL, purchase.expires_at)
    if purchase.will_renew and now < purchase.expires_at + BILLING_RETRY_DURATION:
        return now + LATE_RENEWAL_CHECK_INTERVAL
    return None


def update_subscription(landlord: Landlord) -> Subscription:
    """Follow the purchase that ends last, so that an old token never shortens the plan."""
    latest = max(list_records(landlord, StorePurchase), key=lambda purchase: purchase.expires_at)
    subscription = get_subscription(landlord)
    subscription.expires_at = latest.expires_at
    subscription.will_renew = latest.will_renew
    subscription.store = latest.store
    if get_now() < latest.expires_at:
        subscription.plan = latest.plan
    else:
        subscription.plan = "trial" if subscription.active else "none"
    return subscription
