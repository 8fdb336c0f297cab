from typing import Any

import pytest

from quitus.documents.snapshots import build_rent_snapshot
from quitus.rendering.file_names import build_file_name
from quitus.rendering.templating import compile_label, render_html
from tests.contract import get_case_name, load_cases
from tests.rendering.support import extract_html_text, parse_content


@pytest.mark.parametrize("case", load_cases("snapshots"), ids=get_case_name)
def test_snapshot(case: dict[str, Any]) -> None:
    assert build_rent_snapshot(case["kind"], case["records"]) == case["expected"]


@pytest.mark.parametrize("language", ["en", "fr"])
@pytest.mark.parametrize("case", load_cases("template-filters"), ids=lambda case: case["template"])
def test_filter(case: dict[str, Any], language: str) -> None:
    template = compile_label(case["template"], language)

    assert template.render(value=case["value"]) == case["expected"][language]


@pytest.mark.parametrize("case", load_cases("file-names"), ids=get_case_name)
def test_file_name(case: dict[str, Any]) -> None:
    assert build_file_name(parse_content(case["document"])) == case["expected"]


@pytest.mark.parametrize("case", load_cases("document-texts"), ids=get_case_name)
def test_document_text(case: dict[str, Any]) -> None:
    text = extract_html_text(render_html(parse_content(case["document"])))

    assert [expected for expected in case["presentTexts"] if expected not in text] == []
    assert [unexpected for unexpected in case["absentTexts"] if unexpected in text] == []
