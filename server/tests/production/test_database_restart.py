"""PostgreSQL crashes and recovers while the API and the jobs are in use."""

import time
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from threading import Event
from typing import Any

import pytest
from sqlalchemy import event

from quitus.database import db
from quitus.jobs.runner import run_due_jobs
from quitus.mail.mailer import Refusal, SmtpSession
from quitus.migrations import migrate_database
from quitus.settings import Settings
from tests.production.deployment import wait_until
from tests.production.postgres_cluster import PostgresCluster
from tests.rent_api import Record, RentApi, generate_id, get_error, get_json
from tests.sending.support import create_receipt, post_send, pull_records
from tests.smtp_sink import SmtpSink
from tests.support import FrozenClock, commit_test_session

pytestmark = pytest.mark.production

WRITER_COUNT = 4
CRASH_COUNT = 3
WRITES_BETWEEN_CRASHES = 20
RETRY_DELAY_SECONDS = 0.05


@pytest.fixture(scope="module")
def cluster() -> Iterator[PostgresCluster]:
    with PostgresCluster() as cluster:
        migrate_database(cluster.url)
        yield cluster


@pytest.fixture
def settings(settings: Settings, cluster: PostgresCluster) -> Settings:
    return settings.model_copy(update={"database_url": cluster.url})


class Load:
    """Records payments and acknowledgments, repeating each request as a phone does."""

    def __init__(self, api: RentApi) -> None:
        self.api = api
        # One period a writer: on a shared one, two writers can get the same acknowledgment.
        self.periods = [api.create_period() for _ in range(WRITER_COUNT)]
        self.acknowledged_ids: list[str] = []
        self.statuses: set[int] = set()
        self.stop_event = Event()
        commit_test_session()

    def write_until_stopped(self, period: Record) -> None:
        payment = {"amountCents": 1, "paidOn": "2027-04-02", "method": "cash"}
        while not self.stop_event.is_set():
            self.post_until_acknowledged("/payments", period, payment)
            self.post_until_acknowledged("/documents", period, {"kind": "acknowledgment"})

    def post_until_acknowledged(self, path: str, period: Record, fields: Record) -> None:
        body = {"id": generate_id(), "rentPeriodId": period["id"], **fields}
        while True:
            response = self.api.client.post(
                path, json=body, headers={"Idempotency-Key": body["id"]}
            )
            self.statuses.add(response.status_code)
            if response.status_code != 503:
                self.acknowledged_ids.append(get_json(response)["id"])
                return
            time.sleep(RETRY_DELAY_SECONDS)

    def wait_for_writes(self) -> None:
        expected_count = len(self.acknowledged_ids) + WRITES_BETWEEN_CRASHES
        wait_until(lambda: len(self.acknowledged_ids) >= expected_count)


def test_crashes_under_load_lose_and_duplicate_nothing(
    api: RentApi, cluster: PostgresCluster
) -> None:
    load = Load(api)

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [executor.submit(load.write_until_stopped, period) for period in load.periods]
        try:
            for _ in range(CRASH_COUNT):
                load.wait_for_writes()
                cluster.crash_and_recover()
            load.wait_for_writes()
        finally:
            load.stop_event.set()

    payments, documents = pull_records(api, "payments"), pull_records(api, "documents")
    assert [writer.exception() for writer in writers] == [None] * WRITER_COUNT
    assert load.statuses == {201, 503}
    assert sorted(record["id"] for record in payments + documents) == sorted(load.acknowledged_ids)
    assert sum(api.reload_period(period)["paidCents"] for period in load.periods) == len(payments)
    expected_numbers = [f"R-2027-{index + 1:04d}" for index in range(len(documents))]
    assert sorted(document["number"] for document in documents) == expected_numbers


def test_crash_before_the_commit_is_reported_as_an_outage(
    api: RentApi, cluster: PostgresCluster
) -> None:
    commit_test_session()
    event.listen(db.engine, "commit", lambda _: cluster.crash_and_recover(), once=True)

    response = api.post_record("/tenants", {"firstName": "Léa", "lastName": "Fontaine"})

    assert get_error(response) == (503, "service_unavailable")
    assert api.list_records("/tenants") == []


def test_crash_during_the_smtp_exchange_does_not_duplicate_the_email(
    api: RentApi,
    clock: FrozenClock,
    cluster: PostgresCluster,
    smtp_sink: SmtpSink,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    send_message = SmtpSession.send_message

    def crash_then_send(*arguments: Any) -> dict[str, Refusal]:
        cluster.crash_and_recover()
        return send_message(*arguments)

    monkeypatch.setattr(SmtpSession, "send_message", crash_then_send)
    post_send(api, create_receipt(api))

    run_due_jobs()
    clock.advance(hours=1)
    run_due_jobs()

    assert len(smtp_sink.emails) == 1
