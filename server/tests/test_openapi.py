import json
import re
from uuid import uuid4

from quitus.api.openapi import export_openapi
from quitus.app import create_api
from tests.support import ApiClient

OPERATIONS = [
    (method.upper(), path, operation)
    for path, operations in json.loads(export_openapi(create_api()))["paths"].items()
    for method, operation in operations.items()
]


def test_every_operation_not_declared_public_needs_a_token(anonymous_client: ApiClient) -> None:
    statuses = {
        anonymous_client.open(re.sub(r"\{\w+\}", str(uuid4()), path), method=method).status_code
        for method, path, operation in OPERATIONS
        if operation["security"]
    }

    assert statuses == {401}


def test_only_sign_in_and_status_operations_are_public() -> None:
    public_paths = {path for _, path, operation in OPERATIONS if not operation["security"]}

    assert {path.split("/")[1] for path in public_paths} == {"auth", "config", "health"}
