from collections import Counter
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import pytest
from apiflask import APIFlask

from dev.app import create_dev_server
from quitus.database import db
from tests.rent_api import Record, RentApi, get_json
from tests.smtp_sink import SmtpSink
from tests.support import ApiClient


@pytest.fixture
def dev_client(
    app: APIFlask, database_url: str, files_directory: Path, smtp_sink: SmtpSink
) -> Iterator[ApiClient]:
    """A client of the dev server. The `app` fixture empties their shared database afterwards."""
    dev_app = create_dev_server(database_url, files_directory, smtp_sink).app
    dev_app.testing = True
    yield ApiClient(dev_app)
    with dev_app.app_context():
        db.engine.dispose()


def open_account(dev_client: ApiClient, now: str = "2027-04-04T10:00Z", **options: str) -> RentApi:
    dev_client.put("/dev/clock", json={"now": now})
    session = get_json(dev_client.post("/dev/demo", json=options))
    return RentApi(ApiClient(dev_client.app, session["token"]))


def pull_records(api: RentApi) -> Any:
    return get_json(api.client.get("/sync?since=0"))["records"]


def count_values(records: list[Record], field: str) -> dict[str, int]:
    return Counter(record[field] for record in records)


@pytest.mark.parametrize("day", ["2027-01-02", "2027-04-04", "2027-10-28"])
def test_current_month_shows_every_status(dev_client: ApiClient, day: str) -> None:
    periods = open_account(dev_client, f"{day}T10:00Z").list_records("/rent-periods", month=day[:7])

    assert count_values(periods, "status") == {"due": 1, "late": 1, "partial": 1, "paid": 1}


@pytest.mark.parametrize("now", ["2026-12-31T23:30Z", "2027-03-31T20:00Z", "2028-02-29T06:00Z"])
def test_no_document_is_dated_after_the_present(dev_client: ApiClient, now: str) -> None:
    documents = open_account(dev_client, now).list_records("/documents")

    assert max(document["createdAt"][:16] for document in documents) <= now[:16]


def test_history_has_sent_bounced_void_and_signed_records(dev_client: ApiClient) -> None:
    records = pull_records(open_account(dev_client))

    assert count_values(records["sendLogs"], "state").keys() == {"sent", "bounced"}
    assert sum(document["voidedAt"] is not None for document in records["documents"]) == 1
    assert count_values(records["inspections"], "status") == {"signed": 4, "draft": 1}


def test_jobs_email_nobody_in_a_new_demo_account(
    dev_client: ApiClient, smtp_sink: SmtpSink
) -> None:
    open_account(dev_client)

    dev_client.post("/dev/jobs/run")

    assert smtp_sink.emails == []


def test_benchmark_account_continues_its_receipt_sequence(dev_client: ApiClient) -> None:
    api = open_account(dev_client, size="small")
    period = api.list_records("/rent-periods", month="2027-04")[0]
    api.create_payment(period)

    assert len(api.list_records("/rent-periods")) == 60
    assert api.create_document(period)["number"] == "Q-2027-0016"
