"""Runs the backup and restore commands of docs/deployment.md, as they are written there."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import pytest
from apiflask import APIFlask

from dev.database import create_temporary_database
from quitus.settings import Settings
from tests.full_account import FullAccount, create_full_account
from tests.production.deployment import Deployment, is_listening, wait_until
from tests.rent_api import RentApi, get_error, get_json

pytestmark = pytest.mark.production

MANUAL_PATH = Path(__file__).parents[3] / "docs" / "deployment.md"


@dataclass
class Restoration:
    account: FullAccount
    restored_api: RentApi
    # What a phone pulled between the backup and the loss of the server.
    lost_version: int


def read_scripts(heading: str) -> list[str]:
    section = MANUAL_PATH.read_text(encoding="utf-8").split(f"## {heading}\n")[1].split("\n## ")[0]
    return re.findall(r"```sh\n(.*?)```", section, re.DOTALL)


@pytest.fixture
def restoration(
    app: APIFlask, settings: Settings, files_directory: Path, bin_directory: Path
) -> Iterator[Restoration]:
    backup_script, restore_script = read_scripts("Backup and restore")
    directory = files_directory.parent
    account = create_full_account(app, "owner")
    Deployment(settings.database_url, directory, bin_directory).run_script(backup_script)
    account.api.create_tenant(firstName="Lost")
    lost_version = get_json(account.api.client.get("/sync"))["version"]

    with create_temporary_database() as url, Deployment(url, directory, bin_directory) as new_host:
        new_host.environment["FILES_DIRECTORY"] = str(directory / "restored-files")
        new_host.environment["SECRET_KEY"] = settings.secret_key.get_secret_value()
        new_host.run_script(restore_script)
        new_host.start_processes("redis", "api")
        wait_until(lambda: is_listening(new_host.ports["api"]))
        restored_api = RentApi(new_host.create_client(account.api.client.token))
        yield Restoration(account, restored_api, lost_version)


def test_restore_recovers_every_record(restoration: Restoration) -> None:
    records = get_json(restoration.restored_api.client.get("/sync"))["records"]

    def list_ids(records: dict[str, list[dict[str, str]]]) -> dict[str, set[str]]:
        return {name: {item["id"] for item in items} for name, items in records.items()}

    assert list_ids(records) == list_ids(restoration.account.records)


def test_restore_recovers_photos_and_pdfs(restoration: Restoration) -> None:
    account = restoration.account
    urls = [file["url"] for file in account.signed_report.content["files"]]
    urls += [document["pdfUrl"] for document in account.records["documents"]]

    for url in urls:
        assert restoration.restored_api.client.get(url).data == account.api.client.get(url).data


def test_phone_resyncs_even_after_new_writes(restoration: Restoration) -> None:
    api = restoration.restored_api
    for _ in range(3):
        api.create_tenant()

    response = api.client.get(f"/sync?since={restoration.lost_version}")

    assert get_error(response) == (409, "sync_reset_required")
