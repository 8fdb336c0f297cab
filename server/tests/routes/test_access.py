"""Requests every route of the OpenAPI file."""

import json
import re
from dataclasses import replace
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import UUID

from apiflask import APIFlask

from quitus.adapters import Adapters
from quitus.context import get_now
from quitus.database import Base, db
from quitus.landlords.models import Landlord
from quitus.subscriptions.verifier import Store, VerifiedPurchase
from tests.full_account import create_full_account
from tests.rent_api import generate_id
from tests.routes.cases import PUBLIC_ROUTES, build_cases, build_path_parameters
from tests.support import ApiClient, create_client

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
ROUTES = {f"{method.upper()} {path}" for path, item in OPENAPI["paths"].items() for method in item}
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


class AcceptingVerifier:
    def verify_purchase(self, store: Store, token: str) -> VerifiedPurchase:
        expires_at = get_now() + timedelta(days=365)
        return VerifiedPurchase(
            purchase_id=token, plan="yearly", expires_at=expires_at, will_renew=True
        )


def send_request(client: ApiClient, route: str, **options: Any) -> Any:
    method, path = route.split()
    return client.open(path, method=method, **options)


def list_routes_without_401(client: ApiClient) -> set[str]:
    return {
        route
        for route in ROUTES
        if send_request(client, re.sub(r"\{\w+\}", generate_id(), route)).status_code != 401
    }


def read_rows(landlord_id: UUID) -> list[str]:
    tables = [table for table in Base.metadata.sorted_tables if "landlord_id" in table.columns]
    statements = [table.select().where(table.c.landlord_id == landlord_id) for table in tables]
    statements.append(Landlord.__table__.select().where(Landlord.id == landlord_id))
    return sorted(repr(row) for statement in statements for row in db.session.execute(statement))


def test_openapi_file_lists_every_route_of_the_app(app: APIFlask) -> None:
    served_routes = {
        f"{method} " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in (rule.methods or set()) - {"HEAD", "OPTIONS"}
    }

    assert served_routes == ROUTES


def test_only_the_listed_routes_work_without_a_token(anonymous_client: ApiClient) -> None:
    assert list_routes_without_401(anonymous_client) == PUBLIC_ROUTES


def test_only_the_listed_routes_work_with_a_revoked_token(client: ApiClient) -> None:
    client.post("/auth/sign-out")

    assert list_routes_without_401(client) == PUBLIC_ROUTES


def test_every_private_route_has_an_isolation_case(app: APIFlask) -> None:
    """A new route fails this test until cases.py covers it."""
    account = create_full_account(app, "owner")

    covered_routes = {route for route, cases in build_cases(account, account).items() if cases}

    assert covered_routes == ROUTES - PUBLIC_ROUTES


def test_no_route_reveals_or_changes_another_landlord(app: APIFlask, adapters: Adapters) -> None:
    app.extensions["adapters"] = replace(adapters, purchase_verifier=AcceptingVerifier())
    own, other = create_full_account(app, "requester"), create_full_account(app, "bystander")
    own_id, other_id = UUID(own.get_id("landlords")), UUID(other.get_id("landlords"))
    expected_rows = read_rows(other_id)
    private_values = {other.marker, *UUID_PATTERN.findall(json.dumps(other.records))}

    violations = []
    for route, cases in build_cases(own, other).items():
        filled_route = route.format(**build_path_parameters(other))
        for case in cases:
            client = create_client(app, db.session.get_one(Landlord, own_id))
            response = send_request(client, filled_route, **case.options)
            reply, request = response.data.decode("latin-1"), f"{filled_route} {case.options}"
            leaks = [value for value in private_values if value in reply and value not in request]
            if leaks or response.status_code != case.expected_status:
                violations.append((route, response.status_code, leaks, reply[:200]))

    assert violations == []
    assert read_rows(other_id) == expected_rows
