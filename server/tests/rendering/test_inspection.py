from datetime import date
from typing import Any

import pytest

from quitus.rendering.document import DocumentContent
from quitus.rendering.emails import render_email
from quitus.rendering.templating import render_html
from tests.contract import get_case_name, load_cases
from tests.rendering.support import extract_html_text, read_rendered_pdf


def build_report(sample_name: str, **snapshot_fields: Any) -> DocumentContent:
    sample = load_cases(f"inspection-{sample_name}")
    snapshot = {
        **sample["content"],
        "signatures": sample["signatures"],
        "contentHash": sample["contentHash"],
        **snapshot_fields,
    }
    return DocumentContent("inspection", "E-2027-0002", date(2027, 4, 30), snapshot)


@pytest.mark.parametrize("case", load_cases("inspection-texts"), ids=get_case_name)
def test_report_text(case: dict[str, Any]) -> None:
    text = extract_html_text(render_html(build_report(case["sample"])))

    assert [expected for expected in case["presentTexts"] if expected not in text] == []


def test_last_page_holds_the_signatures_and_the_hash() -> None:
    report = build_report("exit")

    text = read_rendered_pdf(report).pages[-1].extract_text()

    assert text.count("Lu et approuvé") == 3
    assert report.snapshot["contentHash"] in text


def test_every_page_prints_the_number() -> None:
    pages = read_rendered_pdf(build_report("exit")).pages

    assert all("E-2027-0002" in page.extract_text() for page in pages)


def test_comments_of_the_maximum_length_add_at_most_two_pages() -> None:
    report = build_report("exit")
    page_count = len(read_rendered_pdf(report).pages)
    comment = "Rayure du parquet. " * 105
    for item in (report.snapshot["rooms"][0]["items"][1], report.snapshot["changes"][0]):
        item.update(comment=comment, entryComment=comment)

    assert len(read_rendered_pdf(report).pages) <= page_count + 2


def test_every_signed_file_is_printed() -> None:
    report = build_report("exit")

    markup = render_html(report)

    assert [file for file in report.snapshot["files"] if file["url"] not in markup] == []


def test_parking_report_does_not_cite_the_housing_law() -> None:
    parking = {**build_report("entry").snapshot["property"], "type": "parking", "isHousing": False}

    assert "89-462" not in render_html(build_report("entry", property=parking))


def test_email_gives_the_visit_date_as_the_date_of_the_report() -> None:
    assert "de sortie en date du 30 avril 2027" in render_email(build_report("exit")).text


def test_email_subject_names_the_kind_of_report() -> None:
    email = render_email(build_report("exit"))

    assert email.subject.startswith("État des lieux de sortie du 30 avril 2027")
