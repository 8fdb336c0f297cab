"""Builds rent data through the HTTP API. `post_*` returns the response, `create_*` the record."""

from io import BytesIO
from typing import Any
from uuid import uuid4

from pypdf import PdfReader

from tests.support import ApiClient

Record = dict[str, Any]


def generate_id() -> str:
    return str(uuid4())


def get_json(response: Any) -> Any:
    assert 200 <= response.status_code < 300, response.json
    return response.json


def get_error(response: Any) -> tuple[int, str]:
    return response.status_code, response.json["code"]


def extract_pdf_text(pdf: bytes) -> str:
    """Return the text of every page, with each run of white space as one plain space."""
    pages = PdfReader(BytesIO(pdf)).pages
    return " ".join(" ".join(page.extract_text() for page in pages).split())


class RentApi:
    def __init__(self, client: ApiClient) -> None:
        self.client = client

    def post_record(self, path: str, fields: Record) -> Any:
        return self.client.post(path, json={"id": generate_id(), **fields})

    def get_record(self, path: str, record: Record) -> Any:
        return get_json(self.client.get(f"{path}/{record['id']}"))

    def list_records(self, path: str, **filters: object) -> list[Record]:
        page = get_json(self.client.get(path, query_string={"limit": 200, **filters}))
        return list(page["items"])

    def create_property(self, **fields: object) -> Any:
        defaults = {"label": "Studio Canal", "address": "12 quai de Jemmapes", "type": "flat"}
        return get_json(self.post_record("/properties", defaults | fields))

    def create_tenant(self, **fields: object) -> Any:
        defaults = {"firstName": "Léa", "lastName": "Fontaine", "email": "lea@example.com"}
        return get_json(self.post_record("/tenants", defaults | fields))

    def post_lease(self, **fields: object) -> Any:
        defaults = {
            "propertyId": fields.get("propertyId") or self.create_property()["id"],
            "tenantIds": fields.get("tenantIds") or [self.create_tenant()["id"]],
            "startDate": "2027-04-01",
            "rentCents": 80_000,
            "chargesCents": 5_000,
            "dueDay": 5,
        }
        return self.post_record("/leases", defaults | fields)

    def create_lease(self, **fields: object) -> Any:
        return get_json(self.post_lease(**fields))

    def patch_lease(self, lease: Record, **fields: object) -> Any:
        return self.client.patch(f"/leases/{lease['id']}", json=fields)

    def post_earlier_periods(self, lease: Record, from_month: str, *, paid: bool) -> Any:
        body = {"fromMonth": from_month, "paid": paid}
        return self.client.post(f"/leases/{lease['id']}/earlier-periods", json=body)

    def post_period(self, lease: Record, month: str) -> Any:
        return self.client.post("/rent-periods", json={"leaseId": lease["id"], "month": month})

    def ensure_period(self, lease: Record, month: str) -> Any:
        return get_json(self.post_period(lease, month))

    def create_period(self, **lease_fields: object) -> Record:
        """Create a lease and return its first period."""
        return self.list_periods(self.create_lease(**lease_fields))[0]

    def create_paid_period(self, **lease_fields: object) -> Record:
        period = self.create_period(**lease_fields)
        self.create_payment(period)
        return period

    def list_periods(self, lease: Record) -> list[Record]:
        periods = self.list_records("/rent-periods", leaseId=lease["id"])
        return sorted(periods, key=lambda period: period["month"])

    def list_months(self, lease: Record) -> list[str]:
        return [period["month"] for period in self.list_periods(lease)]

    def reload_period(self, period: Record) -> Any:
        return self.get_record("/rent-periods", period)

    def patch_period(self, period: Record, **fields: object) -> Any:
        return self.client.patch(f"/rent-periods/{period['id']}", json=fields)

    def post_payment(self, period: Record, **fields: object) -> Any:
        defaults = {
            "rentPeriodId": period["id"],
            "amountCents": period["totalCents"],
            "paidOn": "2027-04-02",
            "method": "transfer",
        }
        return self.post_record("/payments", defaults | fields)

    def create_payment(self, period: Record, **fields: object) -> Any:
        return get_json(self.post_payment(period, **fields))

    def patch_payment(self, payment: Record, **fields: object) -> Any:
        return self.client.patch(f"/payments/{payment['id']}", json=fields)

    def post_document(self, period: Record, kind: str = "receipt", **fields: object) -> Any:
        body = {"kind": kind, "rentPeriodId": period["id"], **fields}
        return self.post_record("/documents", body)

    def create_document(self, period: Record, kind: str = "receipt", **fields: object) -> Any:
        return get_json(self.post_document(period, kind, **fields))

    def void_document(self, document: Record) -> Any:
        return get_json(self.client.post(f"/documents/{document['id']}/void"))

    def is_void(self, document: Record) -> bool:
        return self.get_record("/documents", document)["voidedAt"] is not None

    def get_pdf(self, document: Record) -> bytes:
        response = self.client.get(f"/documents/{document['id']}/pdf")
        assert response.status_code == 200, response.json
        return bytes(response.data)

    def get_pdf_text(self, document: Record) -> str:
        return extract_pdf_text(self.get_pdf(document))
