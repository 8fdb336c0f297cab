"""Snapshot builders of the three letters. Inputs and outputs have the API's JSON field names.

The app's implementation is in `src/domain/snapshots/letters.js`.
Both are tested against contract/letters.json.
"""

from datetime import date
from typing import Any

from quitus.documents.snapshots import Record, build_parties_snapshot
from quitus.letters.rules import calculate_revised_rent, get_deposit_deadline

REVISION_FIELDS = (
    "revisionDate",
    "effectiveDate",
    "indexQuarter",
    "indexYear",
    "previousIndexHundredths",
    "newIndexHundredths",
)
ARREARS_FIELDS = ("month", "dueDate", "totalCents", "paidCents")


def build_revision_snapshot(records: Record) -> dict[str, Any]:
    """`records` holds the parties, `revision`, and the `term` in force on its effective date."""
    revision, term = records["revision"], records["term"]
    new_rent_cents = calculate_revised_rent(
        term["rentCents"], revision["previousIndexHundredths"], revision["newIndexHundredths"]
    )
    return {
        **build_parties_snapshot(records),
        **{field: revision[field] for field in REVISION_FIELDS},
        "previousRentCents": term["rentCents"],
        "newRentCents": new_rent_cents,
        "chargesCents": term["chargesCents"],
        "totalCents": new_rent_cents + term["chargesCents"],
    }


def build_deposit_snapshot(records: Record) -> dict[str, Any]:
    """`records` holds the parties, `lease`, `deductions` and `forwardingAddress`."""
    lease = records["lease"]
    deducted_cents = sum(deduction["amountCents"] for deduction in records["deductions"])
    deadline = get_deposit_deadline(
        date.fromisoformat(lease["keysReturnedOn"]),
        exit_matches_entry=bool(lease["exitMatchesEntry"]),
    )
    return {
        **build_parties_snapshot(records),
        "forwardingAddress": records["forwardingAddress"],
        "depositCents": lease["depositCents"],
        "depositReceivedOn": lease["depositReceivedOn"],
        "keysReturnedOn": lease["keysReturnedOn"],
        "deadline": deadline.isoformat(),
        "deductions": records["deductions"],
        "deductedCents": deducted_cents,
        "refundCents": max(lease["depositCents"] - deducted_cents, 0),
        "owedCents": max(deducted_cents - lease["depositCents"], 0),
        "paymentInstructions": records["landlord"]["paymentInstructions"] or None,
    }


def build_reminder_snapshot(records: Record) -> dict[str, Any]:
    """`records` holds the parties and `latePeriods`."""
    arrears = [
        {field: period[field] for field in ARREARS_FIELDS}
        | {"balanceCents": period["totalCents"] - period["paidCents"]}
        for period in sorted(records["latePeriods"], key=lambda period: period["month"])
    ]
    return {
        **build_parties_snapshot(records),
        "arrears": arrears,
        "amountDueCents": sum(entry["balanceCents"] for entry in arrears),
        "paymentInstructions": records["landlord"]["paymentInstructions"] or None,
    }
