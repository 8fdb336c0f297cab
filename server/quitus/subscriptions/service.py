from datetime import timedelta

from quitus.context import get_now
from quitus.errors import ApiError
from quitus.landlords.models import Landlord
from quitus.records import add_record, get_record
from quitus.subscriptions.models import Subscription

TRIAL_DURATION = timedelta(days=14)


def start_trial(landlord: Landlord) -> Subscription:
    return add_record(
        Subscription(
            id=landlord.id,
            landlord_id=landlord.id,
            plan="trial",
            trial_ends_at=get_now() + TRIAL_DURATION,
        )
    )


def get_subscription(landlord: Landlord) -> Subscription:
    return get_record(landlord, Subscription, landlord.id)


def has_active_subscription(landlord: Landlord) -> bool:
    return get_subscription(landlord).active


def require_active_subscription(landlord: Landlord) -> None:
    if not has_active_subscription(landlord):
        raise ApiError(402, "subscription_required", "The trial has ended and no plan is active")
