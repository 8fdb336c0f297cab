from typing import Any

from tests.rent_api import Record, RentApi, get_error, get_json
from tests.sending.support import post_send, send_and_run_jobs
from tests.smtp_sink import SmtpSink
from tests.support import ApiClient, FrozenClock


def create_lease_in_arrears(api: RentApi) -> Any:
    """January to March are late; April is not due yet."""
    lease = api.create_lease(startDate="2027-01-01")
    get_json(api.post_earlier_periods(lease, "2027-01", paid=False))
    return lease


def post_reminder(api: RentApi, lease: Record, month: str) -> Any:
    period = api.ensure_period(lease, month)
    return api.post_record("/overdue-reminders", {"rentPeriodId": period["id"]})


def get_arrears(reminder: Record) -> dict[str, int]:
    return {entry["month"]: entry["balanceCents"] for entry in reminder["snapshot"]["arrears"]}


def test_reminder_lists_the_balance_of_each_late_month(api: RentApi) -> None:
    lease = create_lease_in_arrears(api)
    api.create_payment(api.ensure_period(lease, "2027-01"))
    api.create_payment(api.ensure_period(lease, "2027-02"), amountCents=40_000)

    reminder = get_json(post_reminder(api, lease, "2027-02"))

    assert get_arrears(reminder) == {"2027-02": 45_000, "2027-03": 85_000}


def test_new_tenant_is_not_asked_for_earlier_months(api: RentApi) -> None:
    lease = create_lease_in_arrears(api)
    tenant_ids = [*lease["tenantIds"], api.create_tenant(firstName="Noé")["id"]]
    get_json(api.patch_lease(lease, tenantIds=tenant_ids, effectiveDate="2027-03-01"))

    assert get_arrears(get_json(post_reminder(api, lease, "2027-03"))) == {"2027-03": 85_000}


def test_period_that_is_not_late_is_refused(api: RentApi) -> None:
    response = post_reminder(api, create_lease_in_arrears(api), "2027-04")

    assert get_error(response) == (409, "period_not_late")


def test_reminder_is_emailed(api: RentApi, smtp_sink: SmtpSink) -> None:
    reminder = get_json(post_reminder(api, create_lease_in_arrears(api), "2027-03"))

    send = send_and_run_jobs(api, reminder)

    assert (reminder["number"], send["state"], len(smtp_sink.emails)) == ("RL-2027-0001", "sent", 1)


def test_reminder_of_a_period_paid_since_is_not_emailed(api: RentApi) -> None:
    lease = create_lease_in_arrears(api)
    reminder = get_json(post_reminder(api, lease, "2027-03"))
    api.create_payment(api.ensure_period(lease, "2027-03"))

    assert get_error(post_send(api, reminder)) == (409, "period_already_paid")


def test_reminder_needs_a_plan(client: ApiClient, clock: FrozenClock) -> None:
    api = RentApi(client)
    lease = create_lease_in_arrears(api)
    clock.set_now("2027-06-15T08:00Z")

    assert get_error(post_reminder(api, lease, "2027-03")) == (402, "subscription_required")
