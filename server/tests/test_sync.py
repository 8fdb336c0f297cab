import contextvars
from typing import Any
from uuid import uuid4

import pytest

from quitus.database import db
from quitus.landlords.models import Landlord
from quitus.records import add_record
from quitus.sync import service
from quitus.sync.restore import invalidate_phone_copies
from quitus.tenants.models import Tenant
from tests.factories import create_property, create_tenant
from tests.support import ApiClient


def test_pull_returns_only_later_changes(client: ApiClient, landlord: Landlord) -> None:
    create_property(landlord)
    tenant = create_tenant(landlord)
    version = client.get("/sync").json["version"]
    write = client.patch(f"/tenants/{tenant.id}", json={"phone": "06 12 34 56 78"})

    reply = client.get(f"/sync?since={version}").json

    assert {name: items for name, items in reply["records"].items() if items} == {
        "tenants": [write.json]
    }
    assert reply["version"] == int(write.headers["Sync-Version"])


def test_profile_change_is_pulled(client: ApiClient) -> None:
    version = client.get("/sync").json["version"]
    client.patch("/landlord", json={"fullName": "SCI Dupont"})

    reply = client.get(f"/sync?since={version}").json

    assert reply["records"]["landlords"][0]["fullName"] == "SCI Dupont"


def test_write_without_effect_keeps_the_version(client: ApiClient) -> None:
    response = client.patch("/landlord", json={"fullName": "Camille Moreau"})

    assert response.headers["Sync-Version"] == "1"


def test_deletion_leaves_a_tombstone(client: ApiClient, landlord: Landlord) -> None:
    tenant_id = str(create_tenant(landlord).id)
    client.delete(f"/tenants/{tenant_id}")

    assert client.get("/sync?since=2").json["deletedIds"] == {"tenants": [tenant_id]}


def test_recreated_record_is_not_listed_as_deleted(client: ApiClient, landlord: Landlord) -> None:
    tenant_id = uuid4()
    create_tenant(landlord, id=tenant_id)
    client.delete(f"/tenants/{tenant_id}")
    client.post("/tenants", json={"id": str(tenant_id), "firstName": "A", "lastName": "B"})

    reply = client.get("/sync?since=2").json

    assert (len(reply["records"]["tenants"]), reply["deletedIds"]) == (1, {})


def test_page_never_splits_a_version(
    client: ApiClient, landlord: Landlord, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr("quitus.sync.service.PAGE_SIZE", 2)
    for _ in range(3):
        add_record(Tenant(landlord_id=landlord.id, first_name="A", last_name="B"))
    db.session.commit()
    create_tenant(landlord)

    first_page = client.get("/sync?since=1").json
    last_page = client.get(f"/sync?since={first_page['version']}").json

    assert (len(first_page["records"]["tenants"]), first_page["hasMore"]) == (3, True)
    assert (len(last_page["records"]["tenants"]), last_page["hasMore"]) == (1, False)


def test_pull_excludes_other_landlords(other_client: ApiClient, landlord: Landlord) -> None:
    create_tenant(landlord)

    records = other_client.get("/sync").json["records"]

    assert records["tenants"] == []
    assert [item["signInEmail"] for item in records["landlords"]] == ["other@example.com"]


def test_version_ahead_of_the_server_requires_a_reset(client: ApiClient) -> None:
    response = client.get("/sync?since=99")

    assert (response.status_code, response.json["code"]) == (409, "sync_reset_required")


def test_record_rewritten_during_a_pull_is_in_a_further_page(
    client: ApiClient, landlord: Landlord, monkeypatch: pytest.MonkeyPatch
) -> None:
    path = f"/tenants/{create_tenant(landlord).id}"
    load_records = service.load_records

    def load_after_a_concurrent_write(*arguments: Any) -> Any:
        contextvars.Context().run(client.patch, path, json={"firstName": "Lou"})
        return load_records(*arguments)

    monkeypatch.setattr(service, "load_records", load_after_a_concurrent_write)
    first_page = client.get("/sync").json
    second_page = client.get(f"/sync?since={first_page['version']}").json

    assert (first_page["records"]["tenants"], first_page["hasMore"]) == ([], True)
    assert [tenant["firstName"] for tenant in second_page["records"]["tenants"]] == ["Lou"]


def test_each_restore_invalidates_the_versions_pulled_before_it(client: ApiClient) -> None:
    for _ in range(2):
        version = client.get("/sync").json["version"]

        invalidate_phone_copies(db.session.connection())

        assert client.get(f"/sync?since={version}").json["code"] == "sync_reset_required"


def test_pages_after_a_restore_cover_every_record(
    client: ApiClient, landlord: Landlord, monkeypatch: pytest.MonkeyPatch
) -> None:
    create_tenant(landlord)
    invalidate_phone_copies(db.session.connection())
    monkeypatch.setattr(service, "PAGE_SIZE", 2)

    first_page = client.get("/sync").json
    second_page = client.get(f"/sync?since={first_page['version']}").json

    assert len(first_page["records"]["landlords"]) == len(second_page["records"]["tenants"]) == 1
