"""For each route, the requests with which one landlord could reach another's data."""

from dataclasses import dataclass, field
from io import BytesIO
from typing import Any

from tests.full_account import FullAccount
from tests.rent_api import Record, generate_id

PUBLIC_ROUTES = {
    "GET /config",
    "GET /health",
    "GET /health/jobs",
    "POST /auth/code/request",
    "POST /auth/code/verify",
    "POST /auth/google",
    "POST /auth/google/start",
    "GET /auth/google/callback",
}


@dataclass(frozen=True)
class Case:
    """A request whose path parameters are filled with the other landlord's ids."""

    expected_status: int = 404
    options: dict[str, Any] = field(default_factory=dict)


def build_body_case(body: Record, expected_status: int = 404) -> Case:
    return Case(expected_status, {"json": body})


def build_foreign_field_cases(valid_body: Record, **foreign_fields: object) -> list[Case]:
    """Return one case for each foreign field, in an otherwise valid create."""
    body = {"id": generate_id()} | valid_body
    return [build_body_case(body | {name: value}) for name, value in foreign_fields.items()]


def build_filter_cases(**foreign_filters: str) -> list[Case]:
    queries = [{}, *({name: value} for name, value in foreign_filters.items())]
    return [Case(200, {"query_string": query}) for query in queries]


def build_path_parameters(other: FullAccount) -> dict[str, str]:
    file_id, extension = other.signed_report.content["files"][0]["url"].split("/")[-1].split(".")
    return {
        "device_id": other.device["id"],
        "document_id": other.get_id("documents"),
        "extension": extension,
        "file_id": file_id,
        "inspection_id": other.draft_report.draft["id"],
        "lease_id": other.get_id("leases"),
        "payment_id": other.get_id("payments"),
        "period_id": other.get_id("rentPeriods"),
        "property_id": other.get_id("properties"),
        "tenant_id": other.get_id("tenants"),
    }


def build_cases(own: FullAccount, other: FullAccount) -> dict[str, list[Case]]:
    """Return the cases by route, in the order in which they run."""
    return {
        **build_party_cases(other),
        **build_rent_cases(own, other),
        **build_document_cases(own, other),
        **build_letter_cases(own, other),
        **build_inspection_cases(own, other),
        **build_account_cases(other),
    }


def build_record_cases(path: str, patch_body: Record) -> dict[str, list[Case]]:
    return {
        f"GET {path}": [Case()],
        f"PATCH {path}": [build_body_case(patch_body)],
        f"DELETE {path}": [Case()],
    }


def build_party_cases(other: FullAccount) -> dict[str, list[Case]]:
    rented_property = {"label": "Studio", "address": "1 rue Haute", "type": "flat"}
    tenant = {"firstName": "Léa", "lastName": "Fontaine"}
    return {
        "GET /properties": build_filter_cases(),
        "POST /properties": build_foreign_field_cases(
            rented_property, id=other.get_id("properties")
        ),
        **build_record_cases("/properties/{property_id}", rented_property),
        "GET /tenants": build_filter_cases(),
        "POST /tenants": build_foreign_field_cases(tenant, id=other.get_id("tenants")),
        **build_record_cases("/tenants/{tenant_id}", tenant),
    }


def build_rent_cases(own: FullAccount, other: FullAccount) -> dict[str, list[Case]]:
    lease_id, period_id = other.get_id("leases"), other.get_id("rentPeriods")
    property_id, tenant_id = other.get_id("properties"), other.get_id("tenants")
    payment = own.records["payments"][0] | {"id": generate_id()}
    lease = own.records["leases"][0] | {"id": generate_id()}
    return {
        "GET /leases": build_filter_cases(propertyId=property_id, tenantId=tenant_id),
        "POST /leases": build_foreign_field_cases(
            lease, id=lease_id, propertyId=property_id, tenantIds=[tenant_id]
        ),
        **build_record_cases("/leases/{lease_id}", {"dueDay": 9}),
        "POST /leases/{lease_id}/earlier-periods": [
            build_body_case({"fromMonth": "2027-03", "paid": True})
        ],
        "GET /rent-periods": build_filter_cases(leaseId=lease_id),
        "POST /rent-periods": [build_body_case({"leaseId": lease_id, "month": "2027-04"})],
        **build_record_cases("/rent-periods/{period_id}", {"adjustments": []}),
        "GET /payments": build_filter_cases(rentPeriodId=period_id),
        "POST /payments": build_foreign_field_cases(
            payment, id=other.get_id("payments"), rentPeriodId=period_id
        ),
        **build_record_cases("/payments/{payment_id}", {"method": "cash"}),
    }


def build_document_cases(own: FullAccount, other: FullAccount) -> dict[str, list[Case]]:
    document_id, period_id = other.get_id("documents"), other.get_id("rentPeriods")
    receipt = {"kind": "receipt", "rentPeriodId": own.get_id("rentPeriods")}
    pdf = own.api.get_pdf(own.records["documents"][0])

    def build_upload_case(**fields: str) -> Case:
        return Case(404, {"data": {"id": generate_id(), "file": (BytesIO(pdf), "a.pdf"), **fields}})

    return {
        "GET /documents": build_filter_cases(
            leaseId=other.get_id("leases"),
            propertyId=other.get_id("properties"),
            rentPeriodId=period_id,
            tenantId=other.get_id("tenants"),
        ),
        "POST /documents": build_foreign_field_cases(
            receipt, id=document_id, rentPeriodId=period_id
        ),
        "GET /documents/{document_id}": [Case()],
        "GET /documents/{document_id}/pdf": [Case()],
        "GET /documents/{document_id}/sends": [Case()],
        "POST /documents/{document_id}/send": [build_body_case({"resend": True})],
        "POST /documents/{document_id}/void": [Case()],
        "POST /files": [
            build_upload_case(id=build_path_parameters(other)["file_id"]),
            build_upload_case(documentId=document_id),
        ],
        "GET /files/{file_id}.{extension}": [Case()],
    }


def build_letter_cases(own: FullAccount, other: FullAccount) -> dict[str, list[Case]]:
    document_id, lease_id = other.get_id("documents"), other.get_id("leases")
    statement = {"leaseId": own.get_id("leases")}
    reminder = {"rentPeriodId": own.get_id("rentPeriods")}
    revision = {
        "leaseId": own.get_id("leases"),
        "revisionDate": "2028-04-01",
        "effectiveDate": "2028-04-01",
        "indexQuarter": 4,
        "indexYear": 2027,
        "previousIndexHundredths": 14_500,
        "newIndexHundredths": 14_800,
    }
    return {
        "POST /deposit-statements": build_foreign_field_cases(
            statement, id=document_id, leaseId=lease_id
        ),
        "POST /overdue-reminders": build_foreign_field_cases(
            reminder, id=document_id, rentPeriodId=other.get_id("rentPeriods")
        ),
        "POST /rent-revisions": build_foreign_field_cases(
            revision, id=document_id, leaseId=lease_id
        ),
    }


def build_inspection_cases(own: FullAccount, other: FullAccount) -> dict[str, list[Case]]:
    report = other.draft_report
    draft = own.draft_report.draft | {"id": generate_id()}
    return {
        "GET /inspections": build_filter_cases(leaseId=other.get_id("leases")),
        "POST /inspections": [
            *build_foreign_field_cases(
                draft, id=report.draft["id"], leaseId=other.get_id("leases")
            ),
            build_body_case(draft | {"entryInspectionId": other.signed_report.draft["id"]}, 409),
        ],
        **build_record_cases("/inspections/{inspection_id}", report.build_save_body()),
        "POST /inspections/{inspection_id}/sign": [build_body_case(report.build_sign_body())],
    }


def build_account_cases(other: FullAccount) -> dict[str, list[Case]]:
    device = {"pushToken": "token", "platform": "ios"}
    signature_url = other.signed_report.signatures[0]["signatureUrl"]
    return {
        "GET /sync": [Case(200, {"query_string": {"since": 0}})],
        "GET /landlord": [Case(200)],
        "PATCH /landlord": [build_body_case({"signatureUrl": signature_url})],
        "GET /notifications": build_filter_cases(),
        "POST /notifications/read": [
            build_body_case({"ids": [other.get_id("notifications")]}, 204)
        ],
        "POST /devices": build_foreign_field_cases(device, id=other.device["id"]),
        "DELETE /devices/{device_id}": [Case()],
        "POST /subscription/purchases": [
            build_body_case({"store": "appStore", "token": other.marker}, 409)
        ],
        "GET /export": [Case(200)],
        "GET /export/archive": [Case(200)],
        "POST /export": [Case(202)],
        "POST /auth/renew": [Case(200)],
        "POST /auth/sign-out": [Case(204)],
        "DELETE /landlord": [Case(204)],
    }
