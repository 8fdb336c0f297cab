import pytest
from apiflask import APIFlask

from quitus.jobs.runner import run_due_jobs
from quitus.landlords.models import Landlord
from tests.factories import subscribe_landlord
from tests.rent_api import Record, RentApi, extract_pdf_text
from tests.sending.support import (
    list_notification_kinds,
    pull_records,
    run_jobs_at,
    send_and_run_jobs,
    sign_up_at,
)
from tests.smtp_sink import SmtpSink
from tests.support import FrozenClock

DUE_ON_DAY_10 = {"dueDay": 10, "noticeLeadDays": 5, "autoSendNotice": True}


def count_emails_at(clock: FrozenClock, smtp_sink: SmtpSink, *iso_instants: str) -> list[int]:
    email_counts = []
    for iso_instant in iso_instants:
        run_jobs_at(clock, iso_instant)
        email_counts.append(len(smtp_sink.emails))
    return email_counts


def read_attachment_text(smtp_sink: SmtpSink) -> str:
    [pdf] = smtp_sink.emails[-1].get_attachments().values()
    return extract_pdf_text(pdf)


def test_notice_is_sent_at_0900_on_its_day(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    api.create_lease(**DUE_ON_DAY_10)

    counts = count_emails_at(clock, smtp_sink, "2027-04-05T08:59+02:00", "2027-04-05T09:00+02:00")

    [send] = pull_records(api, "sendLogs")
    assert (counts, send["state"], send["automatic"]) == ([0, 1], "sent", True)
    assert "A-2027-0001" in read_attachment_text(smtp_sink)


def test_notice_is_sent_once(api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink) -> None:
    api.create_lease(**DUE_ON_DAY_10)

    assert count_emails_at(clock, smtp_sink, "2027-04-05T07:00Z", "2027-04-06T07:00Z") == [1, 1]


def test_notices_are_off_by_default(api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink) -> None:
    api.create_lease(dueDay=10)

    assert count_emails_at(clock, smtp_sink, "2027-04-05T07:00Z") == [0]


def test_notice_for_the_1st_is_sent_in_the_previous_month(
    app: APIFlask, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    api = sign_up_at(app, clock, "2027-02-15T12:00Z")
    api.create_lease(startDate="2027-02-01", dueDay=1, noticeLeadDays=5, autoSendNotice=True)

    counts = count_emails_at(clock, smtp_sink, "2027-02-24T08:59+01:00", "2027-02-24T09:00+01:00")

    assert counts == [0, 1]
    assert "March 2027" in smtp_sink.emails[0].subject


@pytest.mark.parametrize(
    ("time_zone", "due_day", "minute_before", "expected_instant"),
    [
        ("Europe/Paris", 27, "2027-03-27T07:59Z", "2027-03-27T08:00Z"),
        ("Europe/Paris", 28, "2027-03-28T06:59Z", "2027-03-28T07:00Z"),
        ("Pacific/Noumea", 28, "2027-03-27T21:59Z", "2027-03-27T22:00Z"),
        ("Pacific/Marquesas", 28, "2027-03-28T18:29Z", "2027-03-28T18:30Z"),
    ],
)
def test_0900_is_in_the_landlords_time_zone(
    app: APIFlask,
    clock: FrozenClock,
    smtp_sink: SmtpSink,
    time_zone: str,
    due_day: int,
    minute_before: str,
    expected_instant: str,
) -> None:
    api = sign_up_at(app, clock, "2027-03-20T12:00Z")
    api.client.patch("/landlord", json={"timeZone": time_zone})
    api.create_lease(startDate="2027-03-01", dueDay=due_day, noticeLeadDays=0, autoSendNotice=True)

    assert count_emails_at(clock, smtp_sink, minute_before, expected_instant) == [0, 1]


@pytest.mark.parametrize(
    ("restart_instant", "expected_count"),
    [("2027-04-07T03:00+02:00", 1), ("2027-04-10T23:59+02:00", 1), ("2027-04-11T00:00+02:00", 0)],
)
def test_missed_notice_is_sent_immediately_until_the_due_date(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink, restart_instant: str, expected_count: int
) -> None:
    api.create_lease(**DUE_ON_DAY_10)

    assert count_emails_at(clock, smtp_sink, restart_instant) == [expected_count]


def test_new_lease_waits_for_the_next_0900(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    clock.set_now("2027-04-06T14:00+02:00")
    api.create_lease(**DUE_ON_DAY_10)

    instants = ["2027-04-06T14:01+02:00", "2027-04-07T00:00+02:00", "2027-04-07T09:00+02:00"]
    assert count_emails_at(clock, smtp_sink, *instants) == [0, 0, 1]


def test_new_toggle_waits_for_the_next_0900(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    lease = api.create_lease(dueDay=10)
    clock.set_now("2027-04-06T14:00+02:00")
    api.patch_lease(lease, autoSendNotice=True)

    instants = ["2027-04-06T14:01+02:00", "2027-04-07T09:00+02:00"]
    assert count_emails_at(clock, smtp_sink, *instants) == [0, 1]


def test_months_paid_in_advance_get_no_notice(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink, landlord: Landlord
) -> None:
    subscribe_landlord(landlord)
    lease = api.create_lease(**DUE_ON_DAY_10)
    for month in ["2027-04", "2027-05", "2027-06"]:
        api.create_payment(api.ensure_period(lease, month))

    instants = [f"2027-{month}-05T07:00Z" for month in ["04", "05", "06", "07"]]
    assert count_emails_at(clock, smtp_sink, *instants) == [0, 0, 0, 1]


def test_notice_asks_only_for_the_balance(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    period = api.create_period(rentCents=10_000, chargesCents=0, **DUE_ON_DAY_10)
    api.create_payment(period, amountCents=500)

    run_jobs_at(clock, "2027-04-05T07:00Z")

    assert "€95.00" in read_attachment_text(smtp_sink)


def test_notice_sent_manually_replaces_the_automatic_one(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    send_and_run_jobs(api, api.create_document(api.create_period(**DUE_ON_DAY_10), "notice"))

    assert count_emails_at(clock, smtp_sink, "2027-04-05T07:00Z") == [1]


def test_missing_email_notifies_once_and_takes_no_number(api: RentApi, clock: FrozenClock) -> None:
    api.create_lease(tenantIds=[api.create_tenant(email=None)["id"]], **DUE_ON_DAY_10)

    run_jobs_at(clock, "2027-04-05T07:00Z")
    run_jobs_at(clock, "2027-04-06T07:00Z")

    assert (list_notification_kinds(api), pull_records(api, "documents")) == (["sendBlocked"], [])


def test_co_tenant_without_an_email_blocks_the_notice_and_notifies_once(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    tenant_ids = [api.create_tenant()["id"], api.create_tenant(email=None)["id"]]
    api.create_lease(tenantIds=tenant_ids, **DUE_ON_DAY_10)

    counts = count_emails_at(clock, smtp_sink, *(f"2027-04-0{day}T07:00Z" for day in [5, 6, 7]))

    [notification] = api.list_records("/notifications")
    assert (counts, notification["tenantId"]) == ([0, 0, 0], tenant_ids[1])


def test_next_cause_of_a_blocked_notice_is_notified(api: RentApi, clock: FrozenClock) -> None:
    tenant_ids = [api.create_tenant(email=None)["id"], api.create_tenant(email=None)["id"]]
    api.create_lease(tenantIds=tenant_ids, **DUE_ON_DAY_10)
    run_jobs_at(clock, "2027-04-05T07:00Z")

    api.client.patch(f"/tenants/{tenant_ids[0]}", json={"email": "lea@example.com"})
    run_jobs_at(clock, "2027-04-06T07:00Z")

    assert {item["tenantId"] for item in api.list_records("/notifications")} == set(tenant_ids)


def test_notices_beyond_the_daily_limit_are_sent_the_next_day(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr("quitus.sends.blockers.DAILY_LIMIT_WITHOUT_PLAN", 2)
    for _ in range(3):
        api.create_lease(**DUE_ON_DAY_10)

    assert count_emails_at(clock, smtp_sink, "2027-04-05T07:00Z", "2027-04-06T07:00Z") == [2, 3]


def test_notices_pause_without_a_plan_and_resume_with_one(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink, landlord: Landlord
) -> None:
    api.create_lease(startDate="2027-05-01", **DUE_ON_DAY_10)

    counts = count_emails_at(clock, smtp_sink, "2027-05-05T07:00Z")
    subscribe_landlord(landlord)
    counts += count_emails_at(clock, smtp_sink, "2027-05-06T00:00Z", "2027-05-06T07:00Z")

    assert counts == [0, 0, 1]


def test_automatic_send_queued_before_the_expiry_is_cancelled(
    api: RentApi, clock: FrozenClock
) -> None:
    api.create_paid_period(autoSendReceipt=True)
    clock.advance(days=15)

    run_due_jobs()

    assert [send["state"] for send in pull_records(api, "sendLogs")] == ["cancelled"]


def test_notices_of_one_run_continue_the_numbering(api: RentApi, clock: FrozenClock) -> None:
    api.create_document(api.create_period(), "notice")
    for _ in range(2):
        api.create_lease(**DUE_ON_DAY_10)

    run_jobs_at(clock, "2027-04-05T07:00Z")

    numbers = sorted(notice["number"] for notice in api.list_records("/documents"))
    assert numbers == ["A-2027-0001", "A-2027-0002", "A-2027-0003"]


def test_notice_lists_the_arrears_of_its_own_lease(api: RentApi, clock: FrozenClock) -> None:
    for rent_cents in (60_000, 70_000):
        lease = api.create_lease(startDate="2027-03-01", rentCents=rent_cents, **DUE_ON_DAY_10)
        api.ensure_period(lease, "2027-03")

    run_jobs_at(clock, "2027-04-05T07:00Z")

    notices = api.list_records("/documents")
    assert sorted(notice["snapshot"]["amountDueCents"] for notice in notices) == [130_000, 150_000]


def test_notice_omits_a_former_tenants_debt(api: RentApi, clock: FrozenClock) -> None:
    lease = api.create_lease(startDate="2027-03-01", **DUE_ON_DAY_10)
    api.ensure_period(lease, "2027-03")
    api.patch_lease(lease, tenantIds=[api.create_tenant()["id"]], effectiveDate="2027-04-01")

    run_jobs_at(clock, "2027-04-05T07:00Z")

    [notice] = api.list_records("/documents")
    assert notice["snapshot"]["arrears"] == []


def send_april_notice(api: RentApi, clock: FrozenClock) -> tuple[Record, Record]:
    lease = api.create_lease(**DUE_ON_DAY_10)
    run_jobs_at(clock, "2027-04-05T07:00Z")
    [notice] = api.list_records("/documents")
    return lease, notice


def test_notice_voided_by_a_new_rent_is_replaced_once_at_the_next_0900(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    lease, notice = send_april_notice(api, clock)

    api.patch_lease(
        lease, rentCents=90_000, effectiveDate="2027-04-01", voidDocumentIds=[notice["id"]]
    )

    instants = ["2027-04-06T06:59Z", "2027-04-06T07:00Z", "2027-04-07T07:00Z"]
    assert count_emails_at(clock, smtp_sink, *instants) == [1, 2, 2]
    assert "€950.00" in read_attachment_text(smtp_sink)


def test_notice_is_replaced_when_the_earlier_rent_is_restored(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    lease, notice = send_april_notice(api, clock)
    api.patch_lease(
        lease, rentCents=90_000, effectiveDate="2027-04-01", voidDocumentIds=[notice["id"]]
    )
    run_jobs_at(clock, "2027-04-06T07:00Z")
    notice_ids = [item["id"] for item in api.list_records("/documents")]

    api.patch_lease(lease, rentCents=80_000, effectiveDate="2027-04-01", voidDocumentIds=notice_ids)

    assert count_emails_at(clock, smtp_sink, "2027-04-07T07:00Z", "2027-04-08T07:00Z") == [3, 3]
    assert "€850.00" in read_attachment_text(smtp_sink)


def test_notice_voided_by_a_change_of_tenants_goes_to_the_new_tenant(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    lease, notice = send_april_notice(api, clock)
    tenant = api.create_tenant(firstName="Hugo", email="hugo@example.com")

    api.patch_lease(
        lease, tenantIds=[tenant["id"]], effectiveDate="2027-04-01", voidDocumentIds=[notice["id"]]
    )
    run_jobs_at(clock, "2027-04-06T07:00Z")

    assert "Hugo Fontaine" in read_attachment_text(smtp_sink)


def test_manually_voided_notice_is_not_sent_again(
    api: RentApi, clock: FrozenClock, smtp_sink: SmtpSink
) -> None:
    _, notice = send_april_notice(api, clock)

    api.void_document(notice)

    assert count_emails_at(clock, smtp_sink, "2027-04-06T07:00Z") == [1]
