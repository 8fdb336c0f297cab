import re
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from typing import Any

import pytest
from apiflask import APIFlask
from sqlalchemy import select

from quitus.adapters import Adapters
from quitus.auth.models import SignInCode
from quitus.database import db
from quitus.jobs.runner import run_due_jobs
from quitus.landlords.models import Landlord
from quitus.mail.mailer import SmtpMailer
from tests.smtp_sink import SINK_HOST, SmtpSink, find_free_port
from tests.support import ApiClient, FrozenClock, create_client

EMAIL = "nina@example.com"


def request_code(client: ApiClient, email: str = EMAIL, **fields: str) -> Any:
    return client.post("/auth/code/request", json={"email": email, **fields})


def verify_code(client: ApiClient, code: str, email: str = EMAIL, **fields: str) -> Any:
    return client.post("/auth/code/verify", json={"email": email, "code": code, **fields})


def read_code(smtp_sink: SmtpSink) -> str:
    return str(re.findall(r"\d{6}", smtp_sink.emails[-1].get_body())[0])


@pytest.fixture
def code(anonymous_client: ApiClient, smtp_sink: SmtpSink) -> str:
    request_code(anonymous_client)
    return read_code(smtp_sink)


def test_first_sign_in_creates_an_account_with_a_14_day_trial(
    app: APIFlask, anonymous_client: ApiClient, code: str
) -> None:
    reply = verify_code(anonymous_client, code, timeZone="Indian/Reunion", language="fr").json

    records = ApiClient(app, reply["token"]).get("/sync").json["records"]
    assert reply["isNewAccount"] is True
    assert records["landlords"][0]["timeZone"] == "Indian/Reunion"
    assert records["landlords"][0]["documentLanguage"] == "fr"
    assert records["subscriptions"][0]["trialEndsAt"] == "2027-04-16T08:00:00Z"


def test_address_reaches_its_account_whatever_its_case(
    anonymous_client: ApiClient, smtp_sink: SmtpSink, landlord: Landlord
) -> None:
    request_code(anonymous_client, " Camille@Example.COM ")

    reply = verify_code(anonymous_client, read_code(smtp_sink), "CAMILLE@example.com").json

    assert (reply["landlordId"], reply["isNewAccount"]) == (str(landlord.id), False)


def test_unknown_time_zone_does_not_block_sign_in(anonymous_client: ApiClient, code: str) -> None:
    assert verify_code(anonymous_client, code, timeZone="GMT+02:00").status_code == 200


def test_pasted_code_may_contain_spaces(anonymous_client: ApiClient, code: str) -> None:
    assert verify_code(anonymous_client, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_code_email_uses_the_requested_language(
    anonymous_client: ApiClient, smtp_sink: SmtpSink
) -> None:
    request_code(anonymous_client, language="fr")

    assert smtp_sink.emails[0].subject == f"{read_code(smtp_sink)} est votre code Quitus"


def test_code_is_stored_hashed(code: str) -> None:
    assert re.fullmatch("[0-9a-f]{64}", db.session.scalars(select(SignInCode.code_hash)).one())


def test_code_works_once(anonymous_client: ApiClient, code: str) -> None:
    verify_code(anonymous_client, code)

    assert verify_code(anonymous_client, code).json["code"] == "invalid_code"


def test_code_expires_after_10_minutes(
    anonymous_client: ApiClient, code: str, clock: FrozenClock
) -> None:
    clock.advance(minutes=10)

    assert verify_code(anonymous_client, code).json["code"] == "invalid_code"


def test_new_code_replaces_the_previous_one(
    anonymous_client: ApiClient, code: str, smtp_sink: SmtpSink
) -> None:
    request_code(anonymous_client)

    assert verify_code(anonymous_client, code).status_code == 400
    assert verify_code(anonymous_client, read_code(smtp_sink)).status_code == 200


@pytest.mark.parametrize(("wrong_guess_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_guesses(
    anonymous_client: ApiClient, code: str, wrong_guess_count: int, expected_status: int
) -> None:
    for _ in range(wrong_guess_count):
        verify_code(anonymous_client, "wrong")

    assert verify_code(anonymous_client, code).status_code == expected_status


def test_address_receives_five_codes_an_hour(
    anonymous_client: ApiClient, clock: FrozenClock
) -> None:
    statuses = [request_code(anonymous_client).status_code for _ in range(6)]
    clock.advance(hours=1)

    assert statuses == [204, 204, 204, 204, 204, 429]
    assert request_code(anonymous_client).status_code == 204


def test_concurrent_requests_do_not_exceed_the_limit(
    anonymous_client: ApiClient, smtp_sink: SmtpSink
) -> None:
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: request_code(anonymous_client), range(12)))

    assert 1 <= len(smtp_sink.emails) <= 5


def test_refused_address_is_reported_on_its_field(anonymous_client: ApiClient) -> None:
    response = request_code(anonymous_client, "refuse@example.com")

    assert response.json["fields"] == {"email": "invalid_email"}


def test_mail_outage_keeps_the_previous_code_usable(
    app: APIFlask, adapters: Adapters, anonymous_client: ApiClient, code: str
) -> None:
    stopped_mailer = SmtpMailer(SINK_HOST, find_free_port(), security="none")
    app.extensions["adapters"] = replace(adapters, mailer=stopped_mailer)

    assert request_code(anonymous_client).json["code"] == "email_unavailable"
    assert verify_code(anonymous_client, code).status_code == 200


def test_old_codes_are_pruned(code: str, clock: FrozenClock) -> None:
    clock.advance(hours=2)

    run_due_jobs()

    assert db.session.scalars(select(SignInCode)).all() == []


def test_renewal_leaves_both_tokens_valid(app: APIFlask, client: ApiClient) -> None:
    renewed_client = ApiClient(app, client.post("/auth/renew").json["token"])

    assert renewed_client.get("/landlord").status_code == 200
    assert client.get("/landlord").status_code == 200


def test_sign_out_revokes_only_its_own_session(
    app: APIFlask, client: ApiClient, landlord: Landlord
) -> None:
    renewed_client = ApiClient(app, client.post("/auth/renew").json["token"])
    second_phone = create_client(app, landlord)

    client.post("/auth/sign-out")

    assert renewed_client.get("/landlord").status_code == 401
    assert second_phone.get("/landlord").status_code == 200


def test_expired_token_is_refused(
    app: APIFlask, landlord: Landlord, monkeypatch: pytest.MonkeyPatch
) -> None:
    past_expiry = datetime.now(UTC) - timedelta(seconds=1)
    monkeypatch.setattr("quitus.auth.sessions.get_token_expiry", lambda: past_expiry)

    assert create_client(app, landlord).get("/landlord").json["code"] == "unauthorized"
