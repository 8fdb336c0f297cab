"""Generates valid and invalid requests for every operation of the OpenAPI file.

FUZZ_SEED and FUZZ_EXAMPLE_COUNT (for each operation and mode) select another or a longer run.
"""

import json
import logging
import os
from collections import Counter, defaultdict
from collections.abc import Iterator
from threading import Thread
from typing import Any
from uuid import UUID, uuid4

import pytest
import schemathesis
from apiflask import APIFlask
from hypothesis import Phase, given, seed, settings
from schemathesis import Case, GenerationMode
from schemathesis.errors import FailureGroup
from schemathesis.specs.openapi import checks
from werkzeug.serving import make_server

from quitus.api.openapi import export_openapi
from quitus.app import create_api
from quitus.database import db
from quitus.jobs.runner import run_due_jobs
from quitus.landlords.models import Landlord
from tests.full_account import FullAccount, create_full_account
from tests.fuzzing.real_values import RealValues
from tests.support import FrozenClock, create_client

SEED = int(os.environ.get("FUZZ_SEED", 1))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 5))
# Reads see what the writes stored, and deletions come last because they remove the real ids.
METHOD_ORDER = ["POST", "PATCH", "GET", "DELETE"]
# The export renders every document that was issued; the deletion ends the account.
LAST_LABELS = {"POST /export", "DELETE /landlord"}
CHECKS: list[Any] = [
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture
def base_url(app: APIFlask) -> Iterator[str]:
    # Reply 500 to an exception, as in production, instead of raising it.
    app.config["PROPAGATE_EXCEPTIONS"] = False
    server = make_server("127.0.0.1", 0, app)
    thread = Thread(target=server.serve_forever)
    thread.start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()
    thread.join()


def list_operations() -> list[Any]:
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    schema = schemathesis.openapi.from_dict(json.loads(export_openapi(create_api())), config=config)
    operations = [schema[path][method] for path in schema for method in schema[path]]
    return sorted(
        operations,
        key=lambda operation: (
            METHOD_ORDER.index(operation.method.upper()),
            operation.label in LAST_LABELS,
        ),
    )


class Fuzzer:
    def __init__(self, account: FullAccount, base_url: str) -> None:
        self.account = account
        self.base_url = base_url
        self.real_values = RealValues(account, SEED)
        self.failures: list[str] = []
        self.statuses_by_label: dict[str, Counter[int]] = defaultdict(Counter)

    def fuzz_operation(self, operation: Any, mode: GenerationMode) -> None:
        landlord = db.session.get_one(Landlord, UUID(self.account.get_id("landlords")))
        token = create_client(self.account.api.client.app, landlord).token
        cases: list[Case[Any]] = []

        # Requests change the account, so they are sent outside Hypothesis, which replays them.
        @seed(SEED)
        @settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate], derandomize=False)
        @given(operation.as_strategy(generation_mode=mode))
        def collect_case(case: Case[Any]) -> None:
            cases.append(case)

        collect_case()
        for case in cases:
            self.send_case(case, str(token))

    def send_case(self, case: Case[Any], token: str) -> None:
        case.path_parameters = self.real_values.replace_values(case.path_parameters)
        case.query = self.real_values.replace_values(case.query)
        case.body = self.real_values.replace_values(case.body)
        # Generated keys repeat, and a repeat never reaches the route.
        if "Idempotency-Key" in case.headers:
            case.headers["Idempotency-Key"] = f"{uuid4()}{case.headers['Idempotency-Key']}"
        headers = {"Authorization": f"Bearer {token}"}
        response = case.call(self.base_url, headers=headers, allow_redirects=False)
        self.statuses_by_label[case.operation.label][response.status_code] += 1
        if response.status_code == 500:
            self.failures.append(f"500: {case.as_curl_command()}")
        try:
            case.validate_response(response, checks=CHECKS)
        except FailureGroup as error:
            self.failures.append(f"{case.operation.label}: {error.exceptions}")


def add_lease_open_to_letters(account: FullAccount) -> None:
    """Its rent is unpaid, and it has a deposit to return and a revision to apply."""
    lease = account.api.create_lease(
        startDate="2026-04-01",
        depositCents=80_000,
        keysReturnedOn="2027-04-02",
        revisionDate="2027-04-01",
        autoSendNotice=True,
    )
    account.records["leases"].append(lease)
    account.records["rentPeriods"] += account.api.list_periods(lease)


def has_input(operation: Any) -> bool:
    return bool(operation.body or operation.query or operation.path_parameters)


def test_no_request_crashes_the_api_or_a_job(
    app: APIFlask, base_url: str, clock: FrozenClock, caplog: pytest.LogCaptureFixture
) -> None:
    caplog.set_level(logging.WARNING, "werkzeug")
    account = create_full_account(app, "owner")
    add_lease_open_to_letters(account)
    clock.advance(days=7)
    fuzzer = Fuzzer(account, base_url)

    for operation in list_operations():
        if has_input(operation):
            fuzzer.fuzz_operation(operation, GenerationMode.NEGATIVE)
        fuzzer.fuzz_operation(operation, GenerationMode.POSITIVE)
        run_due_jobs()

    statuses = fuzzer.statuses_by_label
    print(*(f"{label}: {dict(counts)}" for label, counts in statuses.items()), sep="\n")
    assert not fuzzer.failures, "\n".join(fuzzer.failures)
    assert [record.getMessage() for record in caplog.records if record.levelname == "ERROR"] == []
    assert [label for label, counts in statuses.items() if set(counts) <= {401, 404}] == []
