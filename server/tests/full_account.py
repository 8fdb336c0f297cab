"""An account with a row in every table that can hold a landlord's data."""

from dataclasses import dataclass

from flask import Flask

from quitus.context import get_now
from quitus.google_sign_in.models import GoogleSignInCode
from quitus.jobs.runner import run_due_jobs
from quitus.records import add_record
from quitus.subscriptions.models import StorePurchase
from tests.factories import create_landlord
from tests.inspections.reports import Report, load_report
from tests.rent_api import Record, RentApi, generate_id, get_json
from tests.support import create_client


@dataclass
class FullAccount:
    api: RentApi
    # Occurs in the account's names and addresses, and in no other account.
    marker: str
    signed_report: Report
    draft_report: Report
    device: Record
    records: dict[str, list[Record]]

    def get_id(self, collection: str) -> str:
        return str(self.records[collection][0]["id"])


def create_full_account(app: Flask, marker: str) -> FullAccount:
    email = f"{marker}@example.com"
    landlord = create_landlord(email, full_name=marker)
    api = RentApi(create_client(app, landlord))
    lease = api.create_lease(
        propertyId=api.create_property(label=marker)["id"],
        tenantIds=[api.create_tenant(lastName=marker, email=f"{n}.{email}")["id"] for n in "ab"],
        autoSendReceipt=True,
    )
    api.create_payment(api.list_periods(lease)[0])
    signed_report = load_report(api, "entry", lease)
    signed_report.create_and_sign()
    draft_report = load_report(api, "exit", lease, signed_report)
    get_json(draft_report.post_draft())
    device = get_json(api.post_record("/devices", {"pushToken": marker, "platform": "ios"}))
    deleted_path = f"/tenants/{api.create_tenant(lastName=marker)['id']}"
    get_json(api.client.delete(deleted_path, headers={"Idempotency-Key": generate_id()}))
    get_json(api.client.post("/export"))
    get_json(api.client.post("/auth/code/request", json={"email": email}))
    add_record(GoogleSignInCode(code_hash=marker, code_challenge=marker, email=email))
    add_record(
        StorePurchase(
            landlord_id=landlord.id,
            store="appStore",
            purchase_id=marker,
            token=marker,
            plan="yearly",
            expires_at=get_now(),
            will_renew=False,
            verified_at=get_now(),
        )
    )
    run_due_jobs()
    records = get_json(api.client.get("/sync?since=0"))["records"]
    return FullAccount(api, marker, signed_report, draft_report, device, records)
