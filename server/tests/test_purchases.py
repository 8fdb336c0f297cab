from collections.abc import Callable
from dataclasses import replace
from datetime import datetime
from pathlib import Path
from typing import Any

import pytest
from apiflask import APIFlask

from dev.fake_store import FakePurchase, FakeStore
from dev.store_routes import create_store_blueprint
from quitus.adapters import Adapters
from quitus.app import create_app
from quitus.jobs.runner import run_due_jobs
from quitus.production.app import build_adapters
from quitus.production.settings import ProductionSettings
from quitus.settings import Settings
from quitus.subscriptions.verifier import Store, StoreUnreachableError, VerifiedPurchase
from tests.rent_api import RentApi, get_error, get_json
from tests.smtp_sink import SmtpSink
from tests.support import ApiClient, FrozenClock

BuyPlan = Callable[..., str]


@pytest.fixture
def store(clock: FrozenClock, tmp_path: Path) -> FakeStore:
    return FakeStore(clock, tmp_path / "store.json")


@pytest.fixture
def adapters(adapters: Adapters, store: FakeStore) -> Adapters:
    return replace(adapters, purchase_verifier=store)


@pytest.fixture
def buy_plan(store: FakeStore) -> BuyPlan:
    """Put a purchase in the store, monthly until 2 May by default, and return its token."""

    def put_purchase(token: str = "token-1", **overrides: Any) -> str:
        fields = {"token": token, "plan": "monthly", "expires_at": "2027-05-02T08:00Z"}
        store.update_account(token, purchase=FakePurchase.model_validate(fields | overrides))
        return token

    return put_purchase


def submit_token(client: ApiClient, token: str, **extra_fields: Any) -> Any:
    body = {"store": "appStore", "token": token, **extra_fields}
    return client.post("/subscription/purchases", json=body)


def pull_subscription(client: ApiClient) -> Any:
    return get_json(client.get("/sync?since=0"))["records"]["subscriptions"][0]


def make_store_unreachable(store: FakeStore, monkeypatch: pytest.MonkeyPatch) -> None:
    def raise_timeout(store_name: str, token: str) -> None:
        raise StoreUnreachableError("Timeout")

    monkeypatch.setattr(store, "verify_purchase", raise_timeout)


def delay_next_store_response(
    store: FakeStore, monkeypatch: pytest.MonkeyPatch, run_during_delay: Callable[[], None]
) -> None:
    def verify_with_delay(store_name: Store, token: str) -> VerifiedPurchase:
        monkeypatch.undo()
        try:
            return store.verify_purchase(store_name, token)
        finally:
            run_during_delay()

    monkeypatch.setattr(store, "verify_purchase", verify_with_delay)


def test_verified_purchase_activates_its_plan(client: ApiClient, buy_plan: BuyPlan) -> None:
    submit_token(client, buy_plan())

    subscription = pull_subscription(client)
    assert (subscription["plan"], subscription["willRenew"]) == ("monthly", True)
    assert subscription["expiresAt"] == "2027-05-02T08:00:00Z"


def test_app_cannot_choose_the_plan(client: ApiClient, buy_plan: BuyPlan) -> None:
    submit_token(client, buy_plan(), plan="yearly", expiresAt="2099-01-01T00:00:00Z")

    assert pull_subscription(client)["plan"] != "yearly"


def test_unknown_token_is_refused(client: ApiClient) -> None:
    assert get_error(submit_token(client, "unknown")) == (422, "purchase_invalid")


@pytest.mark.parametrize("token", ["", "a\x00b", "é", "a" * 20_001], ids=range(4))
def test_malformed_token_is_refused(client: ApiClient, token: str) -> None:
    assert get_error(submit_token(client, token)) == (422, "validation_failed")


def test_pending_purchase_is_refused(client: ApiClient, buy_plan: BuyPlan) -> None:
    assert get_error(submit_token(client, buy_plan(is_pending=True))) == (422, "purchase_invalid")


def test_repeated_purchase_changes_nothing(client: ApiClient, buy_plan: BuyPlan) -> None:
    token = buy_plan()

    first_response, second_response = submit_token(client, token), submit_token(client, token)

    assert second_response.headers["Sync-Version"] == first_response.headers["Sync-Version"]


def test_purchase_belongs_to_one_account(
    client: ApiClient, other_client: ApiClient, buy_plan: BuyPlan
) -> None:
    token = buy_plan()
    submit_token(client, token)

    assert get_error(submit_token(other_client, token)) == (409, "purchase_in_use")
    assert pull_subscription(other_client)["plan"] == "trial"


def test_older_purchase_does_not_shorten_the_plan(client: ApiClient, buy_plan: BuyPlan) -> None:
    submit_token(client, buy_plan("yearly", plan="yearly", expires_at="2028-04-02T08:00Z"))

    assert get_json(submit_token(client, buy_plan()))["plan"] == "yearly"


def test_expired_purchase_gives_no_access(
    client: ApiClient, buy_plan: BuyPlan, clock: FrozenClock
) -> None:
    clock.set_now("2027-05-03T08:00Z")

    subscription = get_json(submit_token(client, buy_plan(will_renew=False)))

    assert (subscription["plan"], subscription["active"]) == ("none", False)


def test_renewal_arrives_without_the_phone(
    client: ApiClient, buy_plan: BuyPlan, clock: FrozenClock
) -> None:
    submit_token(client, buy_plan())

    clock.set_now("2027-05-02T08:00Z")
    run_due_jobs()

    assert pull_subscription(client)["expiresAt"] == "2027-06-01T08:00:00Z"


@pytest.mark.parametrize("stale_fields", [{"will_renew": False}, {"is_pending": True}])
def test_delayed_check_does_not_overwrite_a_newer_renewal(
    client: ApiClient,
    store: FakeStore,
    buy_plan: BuyPlan,
    clock: FrozenClock,
    monkeypatch: pytest.MonkeyPatch,
    stale_fields: dict[str, bool],
) -> None:
    submit_token(client, buy_plan())
    buy_plan(**stale_fields)
    clock.set_now("2027-05-02T08:00Z")

    def submit_renewal() -> None:
        clock.advance(seconds=1)
        submit_token(client, buy_plan(expires_at="2027-06-01T08:00Z"))

    delay_next_store_response(store, monkeypatch, submit_renewal)
    run_due_jobs()

    subscription = pull_subscription(client)
    assert (subscription["expiresAt"], subscription["willRenew"]) == ("2027-06-01T08:00:00Z", True)


def test_delayed_submission_does_not_overwrite_a_newer_renewal(
    client: ApiClient,
    store: FakeStore,
    buy_plan: BuyPlan,
    clock: FrozenClock,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    token = buy_plan()
    submit_token(client, token)

    def submit_renewal() -> None:
        clock.set_now("2027-05-02T08:00Z")
        submit_token(client, token)

    delay_next_store_response(store, monkeypatch, submit_renewal)
    submit_token(client, token)

    assert pull_subscription(client)["expiresAt"] == "2027-06-01T08:00:00Z"


def test_cancelled_plan_stays_active_until_it_expires(
    client: ApiClient, buy_plan: BuyPlan, clock: FrozenClock
) -> None:
    submit_token(client, buy_plan())
    buy_plan(will_renew=False)

    clock.set_now("2027-05-02T07:59Z")
    run_due_jobs()

    subscription = pull_subscription(client)
    assert (subscription["willRenew"], subscription["active"]) == (False, True)


def test_refund_ends_the_plan(
    client: ApiClient, store: FakeStore, buy_plan: BuyPlan, clock: FrozenClock
) -> None:
    token = buy_plan()
    submit_token(client, token)
    store.update_account(token, purchase=None)

    clock.set_now("2027-04-20T08:00Z")
    run_due_jobs()

    subscription = pull_subscription(client)
    assert (subscription["plan"], subscription["active"]) == ("none", False)


def test_store_outage_keeps_the_plan(
    client: ApiClient,
    store: FakeStore,
    buy_plan: BuyPlan,
    clock: FrozenClock,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    submit_token(client, buy_plan())
    make_store_unreachable(store, monkeypatch)

    clock.set_now("2027-04-20T08:00Z")
    run_due_jobs()

    assert pull_subscription(client)["active"]


def test_store_outage_refuses_a_new_purchase(
    client: ApiClient, store: FakeStore, buy_plan: BuyPlan, monkeypatch: pytest.MonkeyPatch
) -> None:
    make_store_unreachable(store, monkeypatch)

    assert get_error(submit_token(client, buy_plan())) == (503, "purchases_unavailable")


def test_notice_needs_a_plan_after_the_trial(api: RentApi, clock: FrozenClock) -> None:
    period = api.create_period()

    clock.advance(days=14)

    assert get_error(api.post_document(period, "notice")) == (402, "subscription_required")


def test_refused_receipt_is_issued_after_a_purchase(
    client: ApiClient, api: RentApi, buy_plan: BuyPlan, clock: FrozenClock
) -> None:
    clock.advance(days=14)
    period = api.create_paid_period()
    assert api.post_document(period).status_code == 402

    submit_token(client, buy_plan())

    assert api.create_document(period)["number"] == "Q-2027-0001"


def test_purchase_releases_no_backlog_of_automatic_receipts(
    client: ApiClient, api: RentApi, buy_plan: BuyPlan, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    clock.advance(days=14)
    api.create_paid_period(autoSendReceipt=True)

    submit_token(client, buy_plan())
    run_due_jobs()

    assert smtp_sink.emails == []


def test_fake_store_keeps_purchases_across_restarts(
    buy_plan: BuyPlan, clock: FrozenClock, tmp_path: Path
) -> None:
    token = buy_plan()

    verified = FakeStore(clock, tmp_path / "store.json").verify_purchase("appStore", token)

    assert verified.expires_at == datetime.fromisoformat("2027-05-02T08:00Z")


def test_dev_reset_replaces_the_plan_with_a_trial(
    app: APIFlask, client: ApiClient, store: FakeStore, buy_plan: BuyPlan
) -> None:
    app.register_blueprint(create_store_blueprint(store))
    submit_token(client, buy_plan())

    client.put("/dev/subscription", json={"trialDaysLeft": 0})

    subscription = pull_subscription(client)
    assert (subscription["expiresAt"], subscription["active"]) == (None, False)


def test_production_accepts_no_dev_purchase(
    client: ApiClient, settings: Settings, buy_plan: BuyPlan, tmp_path: Path
) -> None:
    # No request here writes, so nothing connects to Redis or SMTP.
    production_fields = {
        "redis_url": f"unix://{tmp_path}/redis.sock",
        "smtp_host": "smtp.invalid",
        "bounce_address": None,
        "files_directory": tmp_path,
    }
    production_settings = ProductionSettings.model_validate(dict(settings) | production_fields)
    production_app = create_app(production_settings, build_adapters(production_settings))

    response = submit_token(ApiClient(production_app, client.token), buy_plan())

    assert get_error(response) == (503, "purchases_unavailable")
