from dataclasses import replace
from uuid import UUID, uuid5

import pytest
from apiflask import APIFlask

from dev.fake_push import FakePush
from quitus.adapters import Adapters
from quitus.landlords.models import Landlord
from tests.rent_api import RentApi, get_error
from tests.sending.support import list_notification_kinds, register_device, run_jobs_at
from tests.support import ApiClient, FrozenClock, create_client

DAY_BEFORE_DUE = "2027-04-04T09:00+02:00"


def list_reminders_of_april(api: RentApi, clock: FrozenClock) -> list[tuple[str, str]]:
    for day in range(3, 20):
        run_jobs_at(clock, f"2027-04-{day:02}T09:00+02:00")
    notifications = reversed(api.list_records("/notifications"))
    return [(item["createdAt"][:10], item["kind"]) for item in notifications]


def test_unpaid_rent_gives_three_reminders(api: RentApi, clock: FrozenClock) -> None:
    api.create_lease(dueDay=5)

    assert list_reminders_of_april(api, clock) == [
        ("2027-04-04", "rentDueTomorrow"),
        ("2027-04-05", "rentDueToday"),
        ("2027-04-08", "rentLate"),
    ]


def test_paid_rent_gives_no_reminder(api: RentApi, clock: FrozenClock) -> None:
    api.create_paid_period(dueDay=5)

    assert list_reminders_of_april(api, clock) == []


def test_disabled_reminders_are_skipped(api: RentApi, clock: FrozenClock) -> None:
    api.client.patch("/landlord", json={"remindDayBefore": False, "remindWhenLate": False})
    api.create_lease(dueDay=5)

    assert list_reminders_of_april(api, clock) == [("2027-04-05", "rentDueToday")]


def test_lateness_of_a_new_lease_counts_from_its_entry(api: RentApi, clock: FrozenClock) -> None:
    api.create_lease(dueDay=1)

    assert list_reminders_of_april(api, clock) == [("2027-04-05", "rentLate")]


def test_reminder_follows_a_changed_time(api: RentApi, clock: FrozenClock) -> None:
    api.create_lease(dueDay=5)
    run_jobs_at(clock, "2027-04-04T06:00+02:00")
    api.client.patch("/landlord", json={"reminderTime": "07:30"})

    run_jobs_at(clock, "2027-04-04T07:29+02:00")
    kinds_before = list_notification_kinds(api)
    run_jobs_at(clock, "2027-04-04T07:30+02:00")

    assert (kinds_before, list_notification_kinds(api)) == ([], ["rentDueTomorrow"])


def test_day_before_the_1st_is_reminded_before_the_period_exists(
    api: RentApi, clock: FrozenClock
) -> None:
    lease = api.create_lease(dueDay=1, noticeLeadDays=0)

    run_jobs_at(clock, "2027-04-30T09:00+02:00")

    [notification] = api.list_records("/notifications")
    assert notification["rentPeriodId"] == str(uuid5(UUID(lease["id"]), "2027-05"))
    assert api.list_months(lease) == ["2027-04"]


def test_push_names_the_tenant_and_links_to_the_period(
    api: RentApi, clock: FrozenClock, push: FakePush
) -> None:
    register_device(api)
    period = api.create_period(dueDay=5)

    run_jobs_at(clock, DAY_BEFORE_DUE)

    [message] = [item.message for item in push.pushes]
    assert (message.title, message.body) == ("Rent due tomorrow", "Léa Fontaine: €850.00")
    assert message.data["rentPeriodId"] == period["id"]


def test_reminders_of_one_day_share_a_push_in_the_apps_language(
    api: RentApi, clock: FrozenClock, push: FakePush
) -> None:
    api.client.patch("/landlord", json={"appLanguage": "fr"})
    register_device(api)
    api.create_lease(dueDay=5)
    api.create_lease(dueDay=5)

    run_jobs_at(clock, DAY_BEFORE_DUE)

    assert [item.message.title for item in push.pushes] == ["2 loyers attendus demain"]


def test_signed_out_phone_receives_no_push(
    api: RentApi, clock: FrozenClock, push: FakePush
) -> None:
    register_device(api)
    api.create_lease(dueDay=5)
    api.client.post("/auth/sign-out")

    run_jobs_at(clock, DAY_BEFORE_DUE)

    assert push.pushes == []


def test_token_follows_the_last_account_on_the_phone(
    api: RentApi, other_client: ApiClient, clock: FrozenClock, push: FakePush
) -> None:
    register_device(api)
    api.create_lease(dueDay=5)
    register_device(RentApi(other_client))

    run_jobs_at(clock, DAY_BEFORE_DUE)

    assert push.pushes == []


@pytest.mark.parametrize(("push_token", "expected_status"), [("valid", 204), ("unregistered", 404)])
def test_device_is_kept_until_the_push_service_rejects_it(
    api: RentApi, clock: FrozenClock, push_token: str, expected_status: int
) -> None:
    device = register_device(api, push_token)
    api.create_lease(dueDay=5)

    run_jobs_at(clock, DAY_BEFORE_DUE)

    assert api.client.delete(f"/devices/{device['id']}").status_code == expected_status


def test_push_reaches_the_other_phones_when_one_signs_out_during_the_run(
    app: APIFlask,
    api: RentApi,
    landlord: Landlord,
    clock: FrozenClock,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    phones = {token: RentApi(create_client(app, landlord)) for token in ["a", "b", "c"]}
    for push_token, phone in phones.items():
        register_device(phone, push_token)
        clock.advance(seconds=1)
    api.create_lease(dueDay=5)
    pushed_tokens: list[str] = []

    def push_and_sign_out(_push: FakePush, push_token: str, *_: object) -> None:
        pushed_tokens.append(push_token)
        phones["b"].client.post("/auth/sign-out")

    monkeypatch.setattr(FakePush, "send_push", push_and_sign_out)
    run_jobs_at(clock, DAY_BEFORE_DUE)

    assert {"a", "c"} <= set(pushed_tokens)


def test_server_without_a_push_adapter_refuses_devices(
    app: APIFlask, adapters: Adapters, api: RentApi
) -> None:
    app.extensions["adapters"] = replace(adapters, push=None)

    response = api.post_record("/devices", {"pushToken": "token", "platform": "ios"})

    assert get_error(response) == (409, "push_unavailable")
    assert api.client.get("/config").json["pushEnabled"] is False


def test_notification_is_marked_read(api: RentApi, clock: FrozenClock) -> None:
    api.create_lease(dueDay=5)
    run_jobs_at(clock, DAY_BEFORE_DUE)
    [notification] = api.list_records("/notifications")

    api.client.post("/notifications/read", json={"ids": [notification["id"]]})

    assert api.list_records("/notifications")[0]["readAt"] == "2027-04-04T07:00:00Z"


def test_notifications_are_pruned_after_90_days(api: RentApi, clock: FrozenClock) -> None:
    api.create_lease(dueDay=5, endDate="2027-04-30")
    run_jobs_at(clock, DAY_BEFORE_DUE)

    run_jobs_at(clock, "2027-07-04T09:00+02:00")

    assert api.list_records("/notifications") == []
