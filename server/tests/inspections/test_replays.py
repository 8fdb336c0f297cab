"""A save is repeated with its Idempotency-Key when its reply was lost."""

from typing import Any

import pytest
from sqlalchemy import select, update

from quitus.database import db
from quitus.sync.models import IdempotentReply
from tests.inspections.reports import Report
from tests.rent_api import Record, RentApi, generate_id, get_error, get_json


@pytest.fixture
def body(entry: Report) -> Record:
    """A save of about 100 KB."""
    room = entry.draft["rooms"][0]
    item = room["items"][0] | {"comment": "x" * 1_000, "photoUrls": []}
    return entry.build_save_body(rooms=[room | {"items": [item] * 100}])


def send_save(entry: Report, body: Record) -> Any:
    return entry.api.client.patch(entry.path, json=body, headers={"Idempotency-Key": "key"})


def test_stored_reply_of_a_100_kilobyte_save_is_small(entry: Report, body: Record) -> None:
    get_json(send_save(entry, body))

    assert len(db.session.scalars(select(IdempotentReply.body)).one()) < 2_000


def test_replay_equals_the_reply_after_a_later_save(entry: Report, body: Record) -> None:
    first_reply = get_json(send_save(entry, body))
    get_json(entry.patch_draft(baseVersion=body["version"], rooms=[]))

    assert send_save(entry, body).json == first_reply


def test_replay_equals_the_reply_after_its_second_draft_was_deleted(
    api: RentApi, entry: Report, body: Record
) -> None:
    body["baseVersion"] = generate_id()
    second_draft = get_json(send_save(entry, body))
    api.client.delete(f"/inspections/{second_draft['id']}")

    assert send_save(entry, body).json == second_draft
    assert len(api.list_records("/inspections")) == 1


def test_replay_keeps_the_defaults_that_the_request_lacks(entry: Report, body: Record) -> None:
    del body["rooms"][0]["type"]
    first_reply = get_json(send_save(entry, body))

    assert send_save(entry, body).json == first_reply


def test_reply_stored_whole_is_replayed(entry: Report, body: Record) -> None:
    response = send_save(entry, body)
    db.session.execute(update(IdempotentReply).values(body=response.data))
    db.session.commit()

    assert send_save(entry, body).json == response.json


def test_key_is_refused_with_other_rooms(entry: Report, body: Record) -> None:
    get_json(send_save(entry, body))

    assert get_error(send_save(entry, body | {"rooms": []})) == (409, "idempotency_key_reused")
