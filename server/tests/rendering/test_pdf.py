import json
import re
from base64 import b64decode
from io import BytesIO
from pathlib import Path
from typing import Any

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image
from weasyprint.urls import FatalURLFetchingError

from quitus.rendering.images import embed_images
from quitus.rendering.pdf import convert_html_to_pdf
from quitus.rendering.templating import PACKAGE_DIRECTORY, render_html
from tests.rendering.support import build_content, build_image, read_rendered_pdf

SIGNED_LANDLORD = {
    "name": "Claire Aubert",
    "address": "27 allée des Tilleuls\n33200 Bordeaux",
    "signerName": "Claire Aubert",
    "signatureUrl": "/files/0b1c.png",
}
TAG_PATTERN = re.compile(r"</?\w+")


def test_page_is_a4() -> None:
    page = read_rendered_pdf(build_content()).pages[0]

    assert (round(page.mediabox.width), round(page.mediabox.height)) == (595, 842)


@pytest.mark.parametrize("language", ["en", "fr"])
def test_four_tenants_and_six_payments_fit_one_page(language: str) -> None:
    payment = {"amountCents": 14_200, "paidOn": "2027-04-12", "method": "cash", "payerName": "CAF"}
    content = build_content(
        language=language,
        landlord=SIGNED_LANDLORD,
        tenantNames=["Marie-Charlotte de La Rochefoucauld"] * 4,
        payments=[payment] * 6,
    )

    assert len(read_rendered_pdf(content).pages) == 1


def test_signature_is_embedded() -> None:
    page = read_rendered_pdf(build_content(landlord=SIGNED_LANDLORD)).pages[0]

    assert len(page.images) == 1


def test_french_text_needs_no_fallback_font() -> None:
    content = build_content("a French notice", tenantNames=["Zoé D’Haëne-Œuvray", "Łukasz Nguyễn"])

    resources: Any = read_rendered_pdf(content).pages[0]["/Resources"]

    font_names = [font.get_object()["/BaseFont"] for font in resources["/Font"].values()]
    assert ["Inter" in name for name in font_names] == [True, True]


def test_markup_in_names_is_printed_as_text() -> None:
    page = read_rendered_pdf(build_content("markup and template syntax stay text")).pages[0]

    assert "SCI Dupont & Fils <b>" in page.extract_text()


@settings(derandomize=True, max_examples=50, deadline=None)
@given(st.text(alphabet="<>&\"'/=ab {}%", min_size=1))
def test_user_text_never_changes_the_markup(text: str) -> None:
    def list_tags(name: str) -> list[str]:
        landlord = {**SIGNED_LANDLORD, "name": name, "address": name}
        return TAG_PATTERN.findall(
            render_html(build_content(landlord=landlord, tenantNames=[name]))
        )

    assert list_tags(text) == list_tags("Léa")


def test_file_url_in_user_text_is_not_loaded() -> None:
    html = render_html(build_content(tenantNames=['src="/files/0b1c.png"']))

    assert embed_images(html, lambda _: b"file content") == html


def test_local_file_is_not_read(tmp_path: Path) -> None:
    image_path = tmp_path / "image.png"
    image_path.write_bytes(build_image("PNG", (10, 10)))

    with pytest.raises(FatalURLFetchingError):
        convert_html_to_pdf(f'<img src="{image_path.as_uri()}">')


def test_photo_is_downscaled_to_max_dimension() -> None:
    photo = build_image("JPEG", (1600, 1200))

    source = embed_images('src="/files/0b1c.jpg?maxDimension=400"', lambda _: photo)

    assert Image.open(BytesIO(b64decode(source.split(",")[1]))).size == (400, 300)


@pytest.mark.parametrize(
    "path", sorted((PACKAGE_DIRECTORY / "labels").iterdir()), ids=lambda path: path.stem
)
def test_every_english_label_has_a_french_one(path: Path) -> None:
    labels = json.loads(path.read_text(encoding="utf-8"))

    assert labels["en"].keys() - labels["fr"].keys() == set()
