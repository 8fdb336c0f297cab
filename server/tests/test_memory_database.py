from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import pytest

from dev.app import create_dev_server
from dev.memory_database import create_memory_database, prepare_memory_database
from quitus.database import db
from tests.rent_api import RentApi, extract_pdf_text, get_json
from tests.smtp_sink import SmtpSink
from tests.support import DEFAULT_NOW, ApiClient


@pytest.fixture
def api(files_directory: Path, smtp_sink: SmtpSink) -> Iterator[RentApi]:
    with create_memory_database() as database_url:
        app = create_dev_server(database_url, files_directory, smtp_sink).app
        prepare_memory_database(app)
        client = ApiClient(app)
        client.put("/dev/clock", json={"now": DEFAULT_NOW})
        client.token = get_json(client.post("/dev/sign-in", json={"email": "a@example.com"}))[
            "token"
        ]
        client.patch("/landlord", json={"fullName": "Camille Moreau", "address": "8 rue des Lilas"})
        yield RentApi(client)
        with app.app_context():
            db.engine.dispose()


def test_paid_rent_emails_a_numbered_receipt(api: RentApi, smtp_sink: SmtpSink) -> None:
    api.create_paid_period(autoSendReceipt=True)

    get_json(api.client.post("/dev/jobs/run"))

    [pdf] = smtp_sink.emails[0].get_attachments().values()
    assert "Q-2027-0001" in extract_pdf_text(pdf)


def test_concurrent_receipts_get_consecutive_numbers(api: RentApi) -> None:
    periods = [api.create_paid_period() for _ in range(3)]

    with ThreadPoolExecutor() as executor:
        numbers = {receipt["number"] for receipt in executor.map(api.create_document, periods)}

    assert numbers == {"Q-2027-0001", "Q-2027-0002", "Q-2027-0003"}


def test_demo_account_is_exported_and_deleted(api: RentApi, files_directory: Path) -> None:
    client = ApiClient(api.client.app, get_json(api.client.post("/dev/demo"))["token"])
    client.post("/export")
    client.post("/dev/jobs/run")
    assert get_json(client.get("/export"))["status"] == "ready"

    get_json(client.delete("/landlord"))
    client.post("/dev/jobs/run")

    assert list(files_directory.iterdir()) == []
