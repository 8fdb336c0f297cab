from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Any

import pytest
from apiflask import APIFlask

from quitus.adapters import Adapters
from quitus.database import Base, db
from quitus.exports.archive import ArchiveWriter
from quitus.jobs.runner import run_due_jobs
from quitus.landlords.models import Landlord
from tests.factories import create_landlord
from tests.full_account import create_full_account
from tests.rent_api import RentApi, get_error, get_json
from tests.smtp_sink import SmtpSink
from tests.support import ApiClient, FrozenClock, create_client


def read_all_data(files_directory: Path) -> dict[str, list[str]]:
    """Return every row by table name, and every stored path under `files on disk`."""
    data = {
        name: sorted(map(repr, db.session.execute(table.select())))
        for name, table in Base.metadata.tables.items()
    }
    return data | {"files on disk": sorted(map(str, files_directory.rglob("*")))}


def test_full_account_fills_every_table(app: APIFlask, files_directory: Path) -> None:
    """A new table fails this test until create_full_account gives it a row."""
    create_full_account(app, "deleted")

    empty_tables = [name for name, rows in read_all_data(files_directory).items() if not rows]

    assert empty_tables == ["pending_erasures"]


def test_deletion_leaves_exactly_the_other_account(app: APIFlask, files_directory: Path) -> None:
    create_full_account(app, "kept")
    expected_data = read_all_data(files_directory)
    account = create_full_account(app, "deleted")

    get_json(account.api.client.delete("/landlord", headers={"Idempotency-Key": "deletion"}))
    run_due_jobs()

    assert read_all_data(files_directory) == expected_data


def test_expired_token_reports_the_deletion(
    app: APIFlask, landlord: Landlord, client: ApiClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    past_expiry = datetime.now(UTC) - timedelta(seconds=1)
    monkeypatch.setattr("quitus.auth.sessions.get_token_expiry", lambda: past_expiry)
    second_phone = create_client(app, landlord)

    client.delete("/landlord")

    assert get_error(second_phone.get("/landlord")) == (401, "account_deleted")


def test_every_session_ends_at_once(app: APIFlask, landlord: Landlord, client: ApiClient) -> None:
    second_phone = create_client(app, landlord)

    client.delete("/landlord")

    assert get_error(second_phone.get("/landlord")) == (401, "account_deleted")


def test_queued_and_automatic_emails_are_never_sent(
    api: RentApi, smtp_sink: SmtpSink, clock: FrozenClock
) -> None:
    api.create_paid_period(autoSendReceipt=True)
    api.create_lease(dueDay=10, autoSendNotice=True)

    api.client.delete("/landlord")
    clock.advance(days=4)
    run_due_jobs()

    assert smtp_sink.emails == []


def test_same_address_starts_an_empty_account(app: APIFlask, api: RentApi) -> None:
    api.create_tenant()
    api.client.delete("/landlord")

    new_api = RentApi(create_client(app, create_landlord()))

    assert new_api.list_records("/tenants") == []


def test_deletion_during_an_export_leaves_no_archive(
    client: ApiClient, files_directory: Path, monkeypatch: pytest.MonkeyPatch
) -> None:
    def delete_account(_writer: ArchiveWriter) -> None:
        get_json(client.delete("/landlord"))

    monkeypatch.setattr(ArchiveWriter, "write_records", delete_account)
    client.post("/export")

    run_due_jobs()

    assert not any(read_all_data(files_directory).values())


def test_erasure_is_retried_after_a_storage_failure(
    api: RentApi, adapters: Adapters, clock: FrozenClock, files_directory: Path
) -> None:
    def fail_deletion(*_: Any) -> None:
        raise OSError("Storage is unavailable")

    api.get_pdf(api.create_document(api.create_paid_period()))
    api.client.delete("/landlord")
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(adapters.file_storage, "delete_all_files", fail_deletion)
        run_due_jobs()

    clock.advance(minutes=10)
    run_due_jobs()

    assert list(files_directory.iterdir()) == []
