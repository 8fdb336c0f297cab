"""The production app has none of the dev entry's routes or stand-ins."""

import subprocess
import sys
from collections.abc import Iterator
from pathlib import Path

import pytest
from apiflask import APIFlask
from pydantic import SecretStr

from quitus.app import create_app
from quitus.database import db
from quitus.landlords.models import Landlord
from quitus.production.app import build_adapters
from quitus.production.settings import ProductionSettings
from quitus.settings import Settings
from tests.rent_api import get_error
from tests.support import ApiClient, create_client

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture
def production_app(app: APIFlask, settings: Settings, tmp_path: Path) -> Iterator[APIFlask]:
    """Uses the test database. No request here reaches Redis or SMTP."""
    production_settings = ProductionSettings(
        database_url=settings.database_url,
        secret_key=settings.secret_key,
        mail_from_address="documents@example.com",
        redis_url=f"unix://{tmp_path}/redis.sock",
        files_directory=tmp_path,
        smtp_host="smtp.invalid",
        google_client_id="client-id",
        google_client_secret=SecretStr("client-secret"),
        google_redirect_uri="https://api.example.com/auth/google/callback",
    )
    production_app = create_app(production_settings, build_adapters(production_settings))
    yield production_app
    with production_app.app_context():
        db.engine.dispose()


def test_no_route_starts_with_dev(production_app: APIFlask) -> None:
    first_segments = {rule.rule.split("/")[1] for rule in production_app.url_map.iter_rules()}

    assert "auth" in first_segments
    assert "dev" not in first_segments


@pytest.mark.parametrize("path", ["/dev/sign-in", "/dev/demo", "/dev/google/authorize"])
def test_dev_login_does_not_exist(production_app: APIFlask, path: str) -> None:
    response = ApiClient(production_app).post(path, json={"email": "camille@example.com"})

    assert response.status_code == 404


def test_purchase_is_refused(production_app: APIFlask, landlord: Landlord) -> None:
    client = create_client(production_app, landlord)

    response = client.post("/subscription/purchases", json={"store": "appStore", "token": "fake"})

    assert get_error(response) == (503, "purchases_unavailable")


def test_google_sign_in_goes_to_google(production_app: APIFlask) -> None:
    body = {"codeChallenge": "c" * 43}

    response = ApiClient(production_app).post("/auth/google/start", json=body)

    assert response.json["authorizationUrl"].startswith("https://accounts.google.com/")


def test_no_dev_or_test_module_is_imported() -> None:
    script = (
        "import sys, quitus.production.app, quitus.app, quitus.jobs.runner;"
        "quitus.app.create_api(); quitus.jobs.runner.get_jobs();"
        "print(sorted({'dev', 'tests'} & set(sys.modules)))"
    )

    output = subprocess.check_output([sys.executable, "-c", script], cwd=SERVER_DIRECTORY)

    assert output.strip() == b"[]"
