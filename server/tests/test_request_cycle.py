from concurrent.futures import ThreadPoolExecutor
from typing import Any
from uuid import uuid4

import pytest

from tests.support import ApiClient


def build_property_request(**overrides: Any) -> dict[str, Any]:
    return {"id": str(uuid4()), "label": "T2", "address": "1 rue Haute", "type": "flat"} | overrides


def test_write_replies_with_the_next_sync_version(client: ApiClient) -> None:
    response = client.post("/properties", json=build_property_request())

    assert (response.status_code, response.headers["Sync-Version"]) == (201, "2")


def test_concurrent_writes_receive_consecutive_versions(client: ApiClient) -> None:
    def create_property(_: int) -> int:
        response = client.post("/properties", json=build_property_request())
        return int(response.headers["Sync-Version"])

    with ThreadPoolExecutor(4) as executor:
        versions = sorted(executor.map(create_property, range(12)))

    assert versions == list(range(2, 14))


def test_repeated_idempotency_key_replays_the_reply_without_writing(client: ApiClient) -> None:
    url = f"/properties/{client.post('/properties', json=build_property_request()).json['id']}"
    client.patch(url, json={"label": "First"}, headers={"Idempotency-Key": "key"})
    client.patch(url, json={"label": "Second"})

    response = client.patch(url, json={"label": "First"}, headers={"Idempotency-Key": "key"})

    assert response.json["label"] == "First"
    assert client.get(url).json["label"] == "Second"


def test_idempotency_key_of_a_refused_write_can_be_used_again(client: ApiClient) -> None:
    headers = {"Idempotency-Key": "key"}
    client.post("/properties", json=build_property_request(label=""), headers=headers)

    response = client.post("/properties", json=build_property_request(), headers=headers)

    assert response.status_code == 201


def test_idempotency_key_is_refused_on_another_route(client: ApiClient) -> None:
    headers = {"Idempotency-Key": "key"}
    created = client.post("/properties", json=build_property_request(), headers=headers).json

    response = client.delete(f"/properties/{created['id']}", headers=headers)

    assert response.json["code"] == "idempotency_key_reused"


def test_request_without_a_token_is_refused(anonymous_client: ApiClient) -> None:
    response = anonymous_client.get("/properties")

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_another_landlords_id_gives_404(client: ApiClient, other_client: ApiClient) -> None:
    body = build_property_request()
    client.post("/properties", json=body)

    assert other_client.get(f"/properties/{body['id']}").status_code == 404
    assert other_client.post("/properties", json=body).status_code == 404
    assert other_client.get("/properties").json["items"] == []


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"label": "  "}, {"label": "required"}),
        ({"label": "x" * 201}, {"label": "too_long"}),
        ({"label": "a\x00b"}, {"label": "invalid_characters"}),
        ({"address": "a\ud83d"}, {"address": "invalid_characters"}),
        ({"surfaceM2": 0}, {"surfaceM2": "too_small"}),
        ({"type": "castle"}, {"type": "invalid"}),
    ],
)
def test_invalid_field_is_named(
    client: ApiClient, overrides: dict[str, Any], expected_fields: dict[str, str]
) -> None:
    response = client.post("/properties", json=build_property_request(**overrides))

    assert (response.status_code, response.json["fields"]) == (422, expected_fields)


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [("{", "bad_request"), ("[" * 100_000, "bad_request"), (" " * 2_100_000, "payload_too_large")],
    ids=["malformed", "nested", "oversized"],
)
def test_unreadable_body_is_refused(client: ApiClient, body: str, expected_code: str) -> None:
    assert client.post("/properties", data=body).json["code"] == expected_code


def test_pages_cover_every_record_once(client: ApiClient) -> None:
    ids = {client.post("/properties", json=build_property_request()).json["id"] for _ in range(3)}

    first_page = client.get("/properties?limit=2").json
    last_page = client.get("/properties", query_string={"cursor": first_page["nextCursor"]}).json

    assert sorted(item["id"] for item in first_page["items"] + last_page["items"]) == sorted(ids)
    assert last_page["nextCursor"] is None


def test_empty_reply_has_a_sync_version_and_no_content_type(client: ApiClient) -> None:
    created = client.post("/properties", json=build_property_request()).json

    response = client.delete(f"/properties/{created['id']}")

    assert (response.headers["Sync-Version"], response.content_type) == ("3", None)
