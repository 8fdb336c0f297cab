from datetime import UTC, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from apiflask import APIFlask
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import event

from quitus.database import db
from quitus.landlords.models import Landlord
from quitus.schedules.tasks import run_schedule
from quitus.schedules.times import get_next_instant
from tests.factories import commit_record, create_landlord
from tests.rent_api import RentApi, get_error
from tests.sending.support import run_jobs_at
from tests.support import ApiClient, FrozenClock, create_client


def count_schedule_statements(landlord_id: UUID) -> int:
    connection = db.session.connection()
    statements: list[object] = []
    event.listen(connection, "before_cursor_execute", lambda *call: statements.append(call))
    run_schedule(landlord_id)
    db.session.commit()
    return len(statements)


def test_statement_count_is_independent_of_the_number_of_notices(
    app: APIFlask, clock: FrozenClock
) -> None:
    landlord_ids = []
    for lease_count in (1, 4):
        landlord = create_landlord(f"landlord{lease_count}@example.com")
        api = RentApi(create_client(app, landlord))
        for _ in range(lease_count):
            api.create_lease(dueDay=10, autoSendNotice=True)
        landlord_ids.append(landlord.id)
    clock.set_now("2027-04-05T09:00+02:00")

    small_count, large_count = map(count_schedule_statements, landlord_ids)

    assert len(api.list_records("/documents")) == 4
    assert large_count == small_count


def test_period_is_created_at_local_midnight_on_the_1st(api: RentApi, clock: FrozenClock) -> None:
    lease = api.create_lease(dueDay=10)

    run_jobs_at(clock, "2027-04-30T23:59+02:00")
    months_before_midnight = api.list_months(lease)
    run_jobs_at(clock, "2027-05-01T00:00+02:00")

    assert (months_before_midnight, api.list_months(lease)) == (["2027-04"], ["2027-04", "2027-05"])


def test_missed_months_are_created_up_to_the_lease_end(api: RentApi, clock: FrozenClock) -> None:
    lease = api.create_lease(endDate="2027-06-15")

    run_jobs_at(clock, "2027-09-01T10:00Z")

    assert api.list_months(lease) == ["2027-04", "2027-05", "2027-06"]
    assert api.get_record("/leases", lease)["status"] == "ended"


def test_one_landlords_failure_does_not_stop_the_others(
    landlord: Landlord, other_client: ApiClient, clock: FrozenClock
) -> None:
    commit_record(landlord, {"reminder_time": "corrupt"})
    other_api = RentApi(other_client)
    lease = other_api.create_lease(dueDay=10)

    run_jobs_at(clock, "2027-05-01T10:00Z")

    assert other_api.list_months(lease) == ["2027-04", "2027-05"]


def test_job_health_fails_while_due_work_waits(client: ApiClient, clock: FrozenClock) -> None:
    clock.advance(minutes=16)
    status_before_run = client.get("/health/jobs").status_code

    run_jobs_at(clock, "2027-04-02T08:16Z")

    assert (status_before_run, client.get("/health/jobs").status_code) == (503, 200)


def fail_schedule_three_times(landlord: Landlord, clock: FrozenClock) -> None:
    commit_record(landlord, {"reminder_time": "corrupt"})
    for instant in ["2027-04-02T08:00Z", "2027-04-02T08:10Z", "2027-04-02T08:20Z"]:
        run_jobs_at(clock, instant)


def test_job_health_fails_while_a_schedule_keeps_failing(
    landlord: Landlord, client: ApiClient, clock: FrozenClock
) -> None:
    fail_schedule_three_times(landlord, clock)

    assert get_error(client.get("/health/jobs")) == (503, "jobs_delayed")


def test_job_health_recovers_when_the_schedule_succeeds(
    landlord: Landlord, client: ApiClient, clock: FrozenClock
) -> None:
    fail_schedule_three_times(landlord, clock)
    commit_record(landlord, {"reminder_time": "09:00"})

    run_jobs_at(clock, "2027-04-02T08:30Z")

    assert client.get("/health/jobs").status_code == 200


def test_job_health_tolerates_one_failed_schedule_run(
    landlord: Landlord, client: ApiClient, clock: FrozenClock
) -> None:
    commit_record(landlord, {"reminder_time": "corrupt"})

    run_jobs_at(clock, "2027-04-02T08:00Z")

    assert client.get("/health/jobs").status_code == 200


@given(
    st.sampled_from([datetime(2027, 3, 27, tzinfo=UTC), datetime(2027, 10, 30, tzinfo=UTC)]),
    st.timedeltas(timedelta(), timedelta(days=2)),
    st.times(),
)
def test_next_run_is_within_25_hours_across_daylight_saving(
    day_before_change: datetime, offset: timedelta, time_of_day: time
) -> None:
    now = day_before_change + offset

    instant = get_next_instant(now.astimezone(ZoneInfo("Europe/Paris")), [time_of_day])

    assert now < instant <= now + timedelta(hours=25)
