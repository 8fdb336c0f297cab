"""Loading of templates and labels, and rendering of a document's HTML."""

import html
import json
from collections.abc import Mapping
from functools import cache
from pathlib import Path
from typing import Any

from liquid import BoundTemplate, CachingFileSystemLoader, Environment

from quitus.rendering.document import DocumentContent
from quitus.rendering.filters import build_filters

PACKAGE_DIRECTORY = Path(__file__).parent
TEMPLATE_DIRECTORY = PACKAGE_DIRECTORY / "templates"


@cache
def get_environment(language: str) -> Environment:
    loader = CachingFileSystemLoader(TEMPLATE_DIRECTORY, ext=".liquid", auto_reload=False)
    environment = Environment(loader=loader)
    environment.filters.update(build_filters(language))
    return environment


@cache
def get_labels(kind: str, language: str) -> dict[str, Any]:
    """Return the common labels, overridden by those of `kind`."""
    labels: dict[str, Any] = {}
    for name in ("common", kind):
        path = PACKAGE_DIRECTORY / "labels" / f"{name}.json"
        labels |= json.loads(path.read_text(encoding="utf-8"))[language]
    return labels


@cache
def compile_label(source: str, language: str) -> BoundTemplate:
    return get_environment(language).from_string(source)


def escape_strings(value: Any) -> Any:
    """Return a copy of the JSON `value` in which every string is HTML-escaped."""
    if isinstance(value, str):
        return html.escape(value)
    if isinstance(value, list):
        return [escape_strings(item) for item in value]
    if isinstance(value, Mapping):
        return {key: escape_strings(item) for key, item in value.items()}
    return value


def build_variables(content: DocumentContent) -> dict[str, Any]:
    """Return the unescaped template variables of `content`."""
    return {
        "number": content.number,
        "issuedOn": content.issued_on.isoformat(),
        "isVoid": content.is_void,
        "snapshot": content.snapshot,
    }


def render_html(content: DocumentContent) -> str:
    """Render `content` without the stylesheet, with images still referenced by file URL."""
    environment = get_environment(content.language)
    # The two Liquid engines auto-escape `capture` differently, so the data is escaped up front.
    variables = escape_strings(build_variables(content))
    variables["labels"] = get_labels(content.kind, content.language)
    body = environment.get_template(f"documents/{content.kind}").render(variables)
    return environment.get_template("layout").render(variables, body=body, stylesheet="")
