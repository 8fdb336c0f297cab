"""Signed content is final, so whatever signing accepts must render, send and export."""

import json
from collections.abc import Iterator
from datetime import date
from typing import Any

import pytest

from quitus.errors import InvalidFieldError
from quitus.inspections.signed_content import parse_signed_content
from quitus.rendering.document import DocumentContent
from quitus.rendering.emails import render_email
from quitus.rendering.templating import render_html
from tests.contract import load_cases
from tests.inspections.reports import Report
from tests.rent_api import Record, RentApi, get_error

REPLACEMENTS: list[Any] = [None, True, False, -1, 1e300, "", "x", "2027-13-45", [], [None], {}]


def generate_mutations(value: Any) -> Iterator[Any]:
    """Yield copies of `value` with one field, at any depth, replaced or removed."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield {name: other for name, other in value.items() if name != key}
            yield from (value | {key: mutation} for mutation in generate_mutations(item))
    if isinstance(value, list) and value:
        yield from ([mutation, *value[1:]] for mutation in generate_mutations(value[0]))
    yield from (replacement for replacement in REPLACEMENTS if replacement != value)


def is_accepted(content: Any) -> bool:
    try:
        parse_signed_content(json.dumps(content))
    except InvalidFieldError:
        return False
    return True


@pytest.mark.parametrize("name", ["entry", "exit", "paper", "addendum"])
def test_every_accepted_mutation_renders(name: str) -> None:
    sample = load_cases(f"inspection-{name}")
    proof = {"signatures": sample["signatures"], "contentHash": sample["contentHash"]}
    accepted_contents = list(filter(is_accepted, generate_mutations(sample["content"])))

    for content in accepted_contents:
        document = DocumentContent("inspection", "E-2027-0001", date(2027, 4, 2), content | proof)
        assert "E-2027-0001" in render_html(document)
        assert render_email(document).attachment_name.startswith("E-2027-0001")
    assert accepted_contents


@pytest.mark.parametrize(
    "fields",
    [
        {"tenantNames": []},
        {"tenantNames": ["Someone", "Else"]},
        {"period": "April"},
        {"isPaper": True},
        {"meters": [{"hasReading": True}]},
        {"addenda": [{"date": "soon", "remarks": ""}]},
        {"remarks": "x" * 2_001},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_malformed_field_is_refused_at_signing(api: RentApi, entry: Report, fields: Record) -> None:
    entry.content |= fields

    assert entry.post_signing().json["fields"] == {"content": "invalid"}
    assert api.list_records("/documents") == []


def test_photo_printed_twice_must_be_listed_twice(entry: Report) -> None:
    """The template sizes the photos from the length of `files`."""
    room = next(room for room in entry.content["rooms"] if room["photos"])
    room["photos"] *= 2

    assert get_error(entry.post_signing()) == (422, "file_missing")
