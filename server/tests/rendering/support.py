import html
import re
from dataclasses import replace
from datetime import date
from io import BytesIO
from typing import Any

from PIL import Image
from pypdf import PdfReader

from quitus.rendering.document import DocumentContent
from quitus.rendering.pdf import render_pdf
from tests.contract import load_cases


def parse_content(document: dict[str, Any]) -> DocumentContent:
    return DocumentContent(
        kind=document["kind"],
        number=document["number"],
        issued_on=date.fromisoformat(document.get("issuedOn", "2027-04-04")),
        snapshot=document["snapshot"],
        is_void=document["isVoid"],
    )


def build_content(case_name: str = "a French receipt", **snapshot_fields: Any) -> DocumentContent:
    """Return a case of contract/document-texts.json with `snapshot_fields` replaced."""
    case = next(case for case in load_cases("document-texts") if case["name"] == case_name)
    content = parse_content(case["document"])
    return replace(content, snapshot={**content.snapshot, **snapshot_fields})


def build_image(image_format: str, size: tuple[int, int]) -> bytes:
    output = BytesIO()
    Image.new("RGB", size, "navy").save(output, image_format)
    return output.getvalue()


def read_rendered_pdf(content: DocumentContent) -> PdfReader:
    return PdfReader(BytesIO(render_pdf(content, lambda _: build_image("PNG", (900, 360)))))


def extract_html_text(markup: str) -> str:
    return " ".join(html.unescape(re.sub(r"<[^>]*>", " ", markup)).split())
