import pytest

from quitus.rendering.emails import render_email
from tests.rendering.support import build_content, extract_html_text


@pytest.mark.parametrize(
    ("case_name", "expected"),
    [
        ("a French receipt", "Quittance de loyer pour avril 2027 – T2 Saint-Michel"),
        ("an English receipt", "Rent receipt for April 2027 – T2 Saint-Michel"),
        ("a French acknowledgment", "Reçu de paiement partiel pour avril 2027 – T2 Saint-Michel"),
        ("an English acknowledgment", "Payment acknowledgment for April 2027 – T2 Saint-Michel"),
        ("a French notice", "Avis d’échéance pour avril 2027 – T2 Saint-Michel"),
        ("an English notice without arrears", "Rent due on 5 April 2027 – T2 Saint-Michel"),
    ],
)
def test_subject_names_the_kind_and_the_property(case_name: str, expected: str) -> None:
    assert render_email(build_content(case_name)).subject == expected


def test_subject_is_one_line() -> None:
    content = build_content("an English receipt", property={"label": "T2\r\nBcc: a@example.com"})

    assert render_email(content).subject == "Rent receipt for April 2027 – T2 Bcc: a@example.com"


def test_acknowledgment_states_the_balance() -> None:
    assert "€450.00 is still due" in render_email(build_content("an English acknowledgment")).text


def test_notice_gives_the_total_with_arrears() -> None:
    assert "1\u202f750,00\u00a0€" in render_email(build_content("a French notice")).text


def test_notice_gives_the_payment_instructions() -> None:
    assert "IBAN FR76" in render_email(build_content("a French notice")).text


def test_empty_paragraphs_are_omitted() -> None:
    assert "\n\n\n" not in render_email(build_content("an English notice without arrears")).text


def test_text_part_is_not_escaped() -> None:
    email = render_email(build_content("markup and template syntax stay text"))

    assert "pour SCI Dupont & Fils <b>" in email.text


def test_html_part_shows_markup_as_text() -> None:
    email = render_email(build_content("markup and template syntax stay text"))

    assert "pour SCI Dupont & Fils <b>" in extract_html_text(email.html)
