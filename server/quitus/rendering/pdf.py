"""PDF rendering with WeasyPrint."""

import re
import threading
from functools import cache

from weasyprint import CSS, HTML
from weasyprint.text.fonts import FontConfiguration
from weasyprint.urls import URLFetcher

from quitus.rendering.document import DocumentContent
from quitus.rendering.images import FileLoader, build_data_uri, embed_images
from quitus.rendering.templating import PACKAGE_DIRECTORY, TEMPLATE_DIRECTORY, render_html

FONT_URL_PATTERN = re.compile(r"\.\./(fonts/[\w-]+\.woff2)")

# Pango's font map, which the shared FontConfiguration wraps, is not thread-safe.
_font_lock = threading.Lock()


def read_stylesheet() -> str:
    """Return document.css with its fonts inlined as data URIs."""
    return FONT_URL_PATTERN.sub(
        lambda match: build_data_uri((PACKAGE_DIRECTORY / match[1]).read_bytes(), "font/woff2"),
        (TEMPLATE_DIRECTORY / "document.css").read_text(encoding="utf-8"),
    )


@cache
def _get_url_fetcher() -> URLFetcher:
    return URLFetcher(allowed_protocols={"data"}, fail_on_errors=True)


@cache
def _compile_stylesheet() -> tuple[CSS, FontConfiguration]:
    font_config = FontConfiguration()
    stylesheet = CSS(
        string=read_stylesheet(), font_config=font_config, url_fetcher=_get_url_fetcher()
    )
    return stylesheet, font_config


def convert_html_to_pdf(html: str) -> bytes:
    """Lay out `html` with document.css. Any URL other than a data URI raises an error."""
    with _font_lock:
        stylesheet, font_config = _compile_stylesheet()
        pdf: bytes = HTML(string=html, url_fetcher=_get_url_fetcher()).write_pdf(
            stylesheets=[stylesheet], font_config=font_config
        )
    return pdf


def render_pdf(content: DocumentContent, load_file: FileLoader) -> bytes:
    """Render `content` to PDF. `load_file` returns the bytes behind a `/files/...` URL."""
    return convert_html_to_pdf(embed_images(render_html(content), load_file))
