"""The production processes, with the real broker and two workers."""

import json
import re
from collections.abc import Iterator
from datetime import UTC, datetime
from pathlib import Path

import pytest
import simple_websocket
from aiosmtpd.smtp import SMTP, Envelope, Session
from sqlalchemy import update

from dev.database import create_temporary_database
from quitus.database import db
from quitus.sends.models import SendLog
from tests.production.deployment import WORKER_NAMES, Deployment, wait_until
from tests.rent_api import RentApi, extract_pdf_text
from tests.sending.support import create_receipt, post_send, pull_records
from tests.smtp_sink import SmtpSink
from tests.support import FrozenClock
from tests.tls import create_server_context

pytestmark = pytest.mark.production

SEND_COUNT = 20


class ProductionSink(SmtpSink):
    """Can kill the workers after accepting a message, before they learn that it was accepted."""

    def __init__(self, deployment: Deployment, kill_at_email_count: int | None = None) -> None:
        tls_context = create_server_context()
        super().__init__(deployment.ports["smtp"], tls_context=tls_context, require_starttls=True)
        self.deployment = deployment
        self.kill_at_email_count = kill_at_email_count

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        reply = await super().handle_DATA(server, session, envelope)
        if len(self.emails) == self.kill_at_email_count:
            self.deployment.kill_processes(*WORKER_NAMES)
        return reply


@pytest.fixture(scope="module")
def deployment(
    database_url: str, tmp_path_factory: pytest.TempPathFactory, bin_directory: Path
) -> Iterator[Deployment]:
    with Deployment(
        database_url, tmp_path_factory.mktemp("processes"), bin_directory
    ) as deployment:
        deployment.start_all()
        yield deployment


@pytest.fixture
def clock() -> FrozenClock:
    """The processes use real time, so the records that the test creates must too."""
    clock = FrozenClock()
    clock.set_now(datetime.now(UTC).isoformat())
    return clock


def sign_in(deployment: Deployment) -> tuple[str, str]:
    """Return the emailed code and the token."""
    email = "camille@example.com"
    with ProductionSink(deployment) as sink:
        deployment.create_client().post("/auth/code/request", json={"email": email})
    code = re.findall(r"\d{6}", sink.emails[0].subject)[0]
    body = {"email": email, "code": code}
    reply = deployment.create_client().post("/auth/code/verify", json=body).json
    return code, reply["token"]


def list_send_states(api: RentApi) -> set[str]:
    return {send["state"] for send in pull_records(api, "sendLogs")}


def make_waiting_sends_due() -> None:
    """Skip the claim timeout and the retry delays."""
    is_waiting = SendLog.next_attempt_at.is_not(None)
    db.session.execute(update(SendLog).where(is_waiting).values(next_attempt_at=datetime.now(UTC)))
    db.session.commit()


def test_worker_emails_a_receipt_and_notifies_the_phone(
    deployment: Deployment, api: RentApi
) -> None:
    _, token = sign_in(deployment)
    url = f"ws://127.0.0.1:{deployment.ports['live']}/socket.io/?EIO=4&transport=websocket"
    connection = simple_websocket.Client.connect(url)
    connection.send("40" + json.dumps({"token": token}))
    wait_until(lambda: str(connection.receive(1)).startswith("40"))

    with ProductionSink(deployment) as sink:
        post_send(api, create_receipt(api))
        wait_until(lambda: list_send_states(api) == {"sent"})

    expected_packet = f'42["changed",{{"version":{api.client.get("/sync").json["version"]}}}]'
    wait_until(lambda: connection.receive(1) == expected_packet)
    connection.close()
    [pdf] = sink.emails[0].get_attachments().values()
    assert "Léa Fontaine" in extract_pdf_text(pdf)


def test_killed_workers_lose_no_send(deployment: Deployment, api: RentApi) -> None:
    receipt = create_receipt(api)

    with ProductionSink(deployment, kill_at_email_count=5) as sink:
        for _ in range(SEND_COUNT):
            post_send(api, receipt, resend=True)
        wait_until(lambda: not deployment.processes.keys() & WORKER_NAMES)
        make_waiting_sends_due()
        deployment.start_processes(*WORKER_NAMES)
        wait_until(lambda: list_send_states(api) == {"sent"})

    message_ids = [email.message["Message-ID"] for email in sink.emails]
    assert len(set(message_ids)) == SEND_COUNT
    assert 1 <= len(message_ids) - SEND_COUNT <= len(WORKER_NAMES)


def test_send_accepted_while_the_broker_is_down_is_delivered_once(
    deployment: Deployment, api: RentApi
) -> None:
    _, token = sign_in(deployment)
    path = f"/documents/{create_receipt(api)['id']}/send"
    deployment.kill_processes("redis")

    with ProductionSink(deployment) as sink:
        response = deployment.create_client(token).post(path)
        deployment.start_processes("redis")
        wait_until(lambda: list_send_states(api) == {"sent"})

    assert (response.status_code, len(sink.emails)) == (200, 1)


def test_send_is_delivered_once_after_the_mail_server_recovers(
    deployment: Deployment, api: RentApi
) -> None:
    post_send(api, create_receipt(api))
    wait_until(lambda: pull_records(api, "sendLogs")[0]["lastError"])

    with ProductionSink(deployment) as sink:
        make_waiting_sends_due()
        wait_until(lambda: list_send_states(api) == {"sent"})

    assert len(sink.emails) == 1


def test_logs_are_structured_and_hold_no_secret(deployment: Deployment, api: RentApi) -> None:
    code, token = sign_in(deployment)
    deployment.create_client(token).get("/landlord")

    log = deployment.read_log("api")

    last_entry = json.loads(log.splitlines()[-1])
    assert (last_entry["route"], last_entry["status"]) == ("/landlord", 200)
    assert not re.search(rf'{token}|camille@|["\s]{code}\b', log)


def test_dev_routes_do_not_exist(deployment: Deployment) -> None:
    response = deployment.create_client().post("/dev/sign-in", json={"email": "lea@example.com"})

    assert response.status_code == 404


def test_wheel_migrates_an_empty_database_and_emails_a_receipt(
    tmp_path: Path, bin_directory: Path
) -> None:
    with create_temporary_database() as url, Deployment(url, tmp_path, bin_directory) as deployment:
        deployment.run_script("quitus migrate")
        deployment.start_all()
        api = RentApi(deployment.create_client(sign_in(deployment)[1]))
        api.client.patch("/landlord", json={"fullName": "Camille Moreau", "address": "Lyon"})

        with ProductionSink(deployment) as sink:
            api.create_paid_period(autoSendReceipt=True)
            wait_until(lambda: list_send_states(api) == {"sent"})

    [(file_name, pdf)] = sink.emails[0].get_attachments().items()
    assert re.match(r"Q-\d{4}-0001_", file_name)
    assert "Léa Fontaine" in extract_pdf_text(pdf)
