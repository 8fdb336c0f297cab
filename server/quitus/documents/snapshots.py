"""Snapshot builders. Inputs and outputs have the API's JSON field names.

src/domain/snapshots builds the same values on the phone; contract/snapshots.json binds the two.
"""

from collections.abc import Mapping
from typing import Any

Record = Mapping[str, Any]

PERIOD_FIELDS = (
    "month",
    "periodStart",
    "periodEnd",
    "dueDate",
    "rentCents",
    "chargesCents",
    "adjustments",
    "totalCents",
)


def build_parties_snapshot(records: Record) -> dict[str, Any]:
    """Copy `landlord`, `property` and `tenants` into the fields that every kind shares."""
    landlord, rented_property = records["landlord"], records["property"]
    owner_name = rented_property.get("ownerName")
    owner_address = rented_property.get("ownerAddress") if owner_name else None
    return {
        "language": landlord["documentLanguage"],
        "landlord": {
            "name": owner_name or landlord["fullName"],
            "address": owner_address or landlord["address"],
            "signerName": landlord["fullName"],
            "signatureUrl": landlord.get("signatureUrl"),
        },
        "property": {
            "label": rented_property["label"],
            "address": rented_property["address"],
            "type": rented_property["type"],
            "furnished": rented_property["furnished"],
            "surfaceM2": rented_property.get("surfaceM2"),
        },
        "tenantNames": [
            f"{tenant['firstName']} {tenant['lastName']}".strip() for tenant in records["tenants"]
        ],
    }


def build_rent_snapshot(kind: str, records: Record) -> dict[str, Any]:
    """Build the snapshot of a receipt, an acknowledgment or a notice.

    `records` holds `landlord`, `property`, `tenants`, `rentPeriod` and `payments`, and for a
    notice `earlierPeriods`.
    """
    period = records["rentPeriod"]
    paid_cents = sum(payment["amountCents"] for payment in records["payments"])
    snapshot = {
        **build_parties_snapshot(records),
        "period": {field: period[field] for field in PERIOD_FIELDS},
        "payments": _copy_payments(records["payments"]),
        "paidCents": paid_cents,
        "balanceCents": period["totalCents"] - paid_cents,
    }
    if kind == "notice":
        arrears = _list_arrears(records["earlierPeriods"])
        arrears_cents = sum(entry["balanceCents"] for entry in arrears)
        snapshot["arrears"] = arrears
        snapshot["amountDueCents"] = max(snapshot["balanceCents"], 0) + arrears_cents
        snapshot["paymentInstructions"] = records["landlord"]["paymentInstructions"] or None
    return snapshot


def _copy_payments(payments: list[Record]) -> list[Record]:
    return [
        {
            "amountCents": payment["amountCents"],
            "paidOn": payment["paidOn"],
            "method": payment["method"],
            "payerName": payment.get("payerName") or None,
        }
        for payment in sorted(payments, key=lambda item: (item["paidOn"], item["amountCents"]))
    ]


def _list_arrears(periods: list[Record]) -> list[Record]:
    return [
        {"month": period["month"], "balanceCents": period["totalCents"] - period["paidCents"]}
        for period in sorted(periods, key=lambda item: item["month"])
        if period["paidCents"] < period["totalCents"]
    ]
