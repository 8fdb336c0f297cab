from datetime import date
from typing import Any
from uuid import UUID

import pytest

from quitus.letters import rules, snapshots
from quitus.rendering.document import DocumentContent
from quitus.rendering.emails import render_email
from quitus.rendering.templating import render_html
from tests.contract import get_case_name, load_cases
from tests.rendering.support import extract_html_text, read_rendered_pdf

Case = dict[str, Any]

RULE_CASES = load_cases("letter-rules")
LETTER_CASES = load_cases("letters")
SNAPSHOT_BUILDERS = {
    "rentRevision": snapshots.build_revision_snapshot,
    "depositStatement": snapshots.build_deposit_snapshot,
    "overdueReminder": snapshots.build_reminder_snapshot,
}


def build_content(case: Case) -> DocumentContent:
    return DocumentContent(
        kind=case["kind"],
        number="XX-2027-0001",
        issued_on=date.fromisoformat(case["issuedOn"]),
        snapshot=SNAPSHOT_BUILDERS[case["kind"]](case["records"]),
        is_void=False,
    )


@pytest.mark.parametrize("case", RULE_CASES["revisedRents"], ids=get_case_name)
def test_revised_rent(case: Case) -> None:
    rent_cents = rules.calculate_revised_rent(
        case["rentCents"], case["previousIndexHundredths"], case["newIndexHundredths"]
    )

    assert rent_cents == case["expected"]


@pytest.mark.parametrize("case", RULE_CASES["currentRevisionDates"], ids=get_case_name)
def test_current_revision_date(case: Case) -> None:
    revision_date = rules.get_current_revision_date(
        date.fromisoformat(case["storedDate"]), date.fromisoformat(case["today"])
    )

    assert revision_date.isoformat() == case["expected"]


@pytest.mark.parametrize("case", RULE_CASES["frozenRents"], ids=get_case_name)
def test_frozen_rent(case: Case) -> None:
    assert rules.has_frozen_rent(case["type"], case["energyClass"]) == case["expected"]


@pytest.mark.parametrize("case", RULE_CASES["depositPaymentIds"], ids=get_case_name)
def test_deposit_payment_id(case: Case) -> None:
    payment_id = rules.get_deposit_payment_id(UUID(case["statementId"]), case["month"])

    assert str(payment_id) == case["expected"]


@pytest.mark.parametrize("case", RULE_CASES["depositDeadlines"], ids=get_case_name)
def test_deposit_deadline(case: Case) -> None:
    deadline = rules.get_deposit_deadline(
        date.fromisoformat(case["keysReturnedOn"]), exit_matches_entry=case["exitMatchesEntry"]
    )

    assert deadline.isoformat() == case["expected"]


@pytest.mark.parametrize("case", LETTER_CASES, ids=get_case_name)
def test_snapshot(case: Case) -> None:
    snapshot = build_content(case).snapshot

    assert {field: snapshot[field] for field in case["expectedFields"]} == case["expectedFields"]


@pytest.mark.parametrize("case", LETTER_CASES, ids=get_case_name)
def test_letter_text(case: Case) -> None:
    text = extract_html_text(render_html(build_content(case)))

    assert [expected for expected in case["presentTexts"] if expected not in text] == []
    assert [unexpected for unexpected in case["absentTexts"] if unexpected in text] == []


@pytest.mark.parametrize("case", LETTER_CASES, ids=get_case_name)
def test_signed_letter_fits_one_page(case: Case) -> None:
    content = build_content(case)
    content.snapshot["landlord"]["signatureUrl"] = "/files/signature.png"

    assert len(read_rendered_pdf(content).pages) == 1


@pytest.mark.parametrize(
    ("case_name", "expected_text"),
    [
        ("a French revision", "passe de 800,00 € à 809,22 €, soit 859,22 € par mois"),
        ("an English revision", "From 1 May 2027, the rent excluding charges goes from €800.00"),
        ("a deposit with deductions", "208,71 € vous sera restituée au plus tard le 15 mai 2027"),
        ("deductions above the deposit", "€150.00 remains for you to pay"),
        ("a statement after the deadline", "€800.00 will be refunded to you without delay"),
        ("a French reminder", "février 2027 : 450,00 €, échéance du 5 février 2027"),
        ("an English reminder", "March 2027: €850.00, due on 5 March 2027"),
    ],
)
def test_email_states_the_amount(case_name: str, expected_text: str) -> None:
    case = next(case for case in LETTER_CASES if case["name"] == case_name)

    assert expected_text in " ".join(render_email(build_content(case)).text.split())
