from typing import Any
from uuid import uuid4

from apiflask import APIFlask

from quitus.jobs.runner import run_due_jobs
from tests.factories import create_landlord
from tests.rent_api import Record, RentApi, get_json
from tests.support import FrozenClock, create_client


def run_jobs_at(clock: FrozenClock, iso_instant: str) -> None:
    clock.set_now(iso_instant)
    run_due_jobs()


def sign_up_at(app: APIFlask, clock: FrozenClock, iso_instant: str) -> RentApi:
    clock.set_now(iso_instant)
    return RentApi(create_client(app, create_landlord()))


def create_receipt(api: RentApi, *emails: str | None) -> Any:
    """Issue a receipt for a lease that has one tenant for each of `emails`."""
    tenants = [api.create_tenant(email=email) for email in emails or ["lea@example.com"]]
    period = api.create_paid_period(tenantIds=[tenant["id"] for tenant in tenants])
    return api.create_document(period)


def post_send(api: RentApi, document: Record, **fields: object) -> Any:
    return api.post_record(f"/documents/{document['id']}/send", fields)


def send_and_run_jobs(api: RentApi, document: Record, **fields: object) -> Record:
    send = get_json(post_send(api, document, **fields))
    run_due_jobs()
    return reload_send(api, send)


def reload_send(api: RentApi, send: Record) -> Record:
    sends = api.list_records(f"/documents/{send['documentId']}/sends")
    return next(item for item in sends if item["id"] == send["id"])


def pull_records(api: RentApi, collection: str) -> list[Record]:
    records_by_id: dict[str, Record] = {}
    page: Record = {"version": 0, "hasMore": True}
    while page["hasMore"]:
        page = get_json(api.client.get(f"/sync?since={page['version']}"))
        records_by_id |= {record["id"]: record for record in page["records"][collection]}
    return list(records_by_id.values())


def list_notification_kinds(api: RentApi) -> list[str]:
    return sorted(item["kind"] for item in api.list_records("/notifications"))


def list_suspect_emails(api: RentApi) -> list[str]:
    return [tenant["email"] for tenant in api.list_records("/tenants") if tenant["emailSuspect"]]


def register_device(api: RentApi, push_token: str = "phone-token") -> Any:
    body = {"id": str(uuid4()), "pushToken": push_token, "platform": "ios"}
    return get_json(api.client.post("/devices", json=body))
