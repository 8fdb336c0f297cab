"""Markup, template code, line breaks and formulas in users' text stay text."""

import html
import re
from email import message_from_bytes, policy
from uuid import uuid4

import pytest
from apiflask import APIFlask
from hypothesis import example, given
from hypothesis import strategies as st
from pydantic import TypeAdapter

from quitus.api.fields import Name
from quitus.jobs.runner import run_due_jobs
from quitus.mail.messages import build_message
from tests.inspections.reports import load_report
from tests.rent_api import Record, RentApi, extract_pdf_text, get_json
from tests.sending.support import post_send
from tests.smtp_sink import CapturedEmail, SmtpSink
from tests.support import ApiClient

TEXTS = [
    '<b>"A"</b> &amp; <img src="x">',
    "{{ 6 | times: 7 }} {% if %} {name}",
    "=SUM(A1);../..\r\nBcc: spy@example.com",
]
SAFE_FILE_NAME = re.compile(r"[A-Za-z0-9_-]+\.pdf")
HEADER_FRAGMENTS = [
    *'"(),:;<>@\\. é',
    "=?utf-8?q?a=0Ab?=",
    "spy@example.com",
    "Marie-Hélène",
    "x" * 9,
]


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


def create_period_with_text(api: RentApi, text: str) -> Record:
    profile = {"fullName": text, "address": text, "paymentInstructions": text}
    get_json(api.client.patch("/landlord", json=profile))
    period = api.create_period(
        propertyId=api.create_property(label=text, address=text)["id"],
        tenantIds=[api.create_tenant(lastName=text)["id"]],
    )
    get_json(api.patch_period(period, adjustments=[{"label": text, "amountCents": 100}]))
    return period


def assert_text_is_literal(email: CapturedEmail, text: str) -> None:
    [(file_name, pdf)] = email.get_attachments().items()
    assert remove_whitespace(text) in remove_whitespace(extract_pdf_text(pdf))
    assert remove_whitespace(text) in remove_whitespace(email.get_body())
    html_text = html.unescape(re.sub(r"<[^>]*>", "", email.get_body("html")))
    assert remove_whitespace(text) in remove_whitespace(html_text)
    assert not re.search("<b>|<img", email.get_body("html"))
    assert SAFE_FILE_NAME.fullmatch(file_name)
    assert "Bcc" not in email.message
    assert "spy@example.com" not in email.recipients


@pytest.mark.parametrize("text", TEXTS, ids=["markup", "template", "formula and header"])
@pytest.mark.parametrize(("kind", "paid_cents"), [("notice", 1), ("receipt", 85_100)])
def test_text_stays_literal_in_a_rent_document(
    api: RentApi, smtp_sink: SmtpSink, kind: str, paid_cents: int, text: str
) -> None:
    period = create_period_with_text(api, text)
    api.create_payment(period, amountCents=paid_cents, payerName=text)

    post_send(api, api.create_document(period, kind))
    run_due_jobs()

    assert_text_is_literal(smtp_sink.emails[0], text)


@pytest.mark.parametrize("text", TEXTS, ids=["markup", "template", "formula and header"])
def test_text_stays_literal_in_an_inspection(api: RentApi, smtp_sink: SmtpSink, text: str) -> None:
    lease = api.create_lease(tenantIds=[api.create_tenant()["id"], api.create_tenant()["id"]])
    report = load_report(api, "entry", lease)
    report.content["remarks"] = report.content["property"]["label"] = text
    report.content["rooms"][0]["items"][0] |= {"name": text, "comment": text}
    report.create_and_sign()

    post_send(api, report.get_document())
    run_due_jobs()

    assert_text_is_literal(smtp_sink.emails[0], text)


def test_download_name_holds_no_user_punctuation(api: RentApi) -> None:
    notice = api.create_document(create_period_with_text(api, TEXTS[2]), "notice")

    header = api.client.get(f"/documents/{notice['id']}/pdf").headers["Content-Disposition"]

    assert SAFE_FILE_NAME.fullmatch(header.removeprefix("inline; filename="))


@given(text=st.lists(st.sampled_from(HEADER_FRAGMENTS), max_size=30).map("".join))
@example(text="Succession de Marie-Hélène Dupont, Jean Dupont et Zoé Dupont <spy@example.com>, SCI")
@example(
    text="Estate of Mary Dupont, John Dupont and Zoe Dupont (joint owners) <spy@example.com>, Ltd"
)
def test_name_adds_no_address_to_the_from_header(app: APIFlask, text: str) -> None:
    name = TypeAdapter(Name).validate_python(f"A{text}"[:200])
    message = build_message(
        unique_id=uuid4(), sender_name=name, to=["lea@example.com"], subject=name, text="", html=""
    )

    received = message_from_bytes(message.as_bytes(), policy=policy.default)

    senders = [address.addr_spec for address in received["From"].addresses]
    assert senders == ["documents@quitus.example"]
    assert received.keys() == message.keys()


def test_address_that_reads_as_an_encoded_word_is_refused(anonymous_client: ApiClient) -> None:
    body = {"email": "=?utf-8?q?spy?=@example.com"}

    response = anonymous_client.post("/auth/code/request", json=body)

    assert response.json["fields"] == {"email": "invalid_email"}
