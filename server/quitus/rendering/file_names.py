"""File names of PDFs.

The app's implementation is in src/pdf/fileNames.js.
Both are tested against contract/file-names.json.
"""

import re
import unicodedata

from quitus.rendering.document import DocumentContent
from quitus.rendering.templating import get_labels

MAX_PART_LENGTH = 40
# NFKD does not decompose these letters.
TRANSLITERATIONS = str.maketrans({"Œ": "Oe", "œ": "oe", "Æ": "Ae", "æ": "ae", "ß": "ss"})


def slugify_text(text: str) -> str:
    """Reduce `text` to ASCII letters, digits and hyphens."""
    decomposed = unicodedata.normalize("NFKD", text.translate(TRANSLITERATIONS))
    unaccented = re.sub(r"[\u0300-\u036f]", "", decomposed)
    return re.sub(r"[^A-Za-z0-9]+", "-", unaccented)[:MAX_PART_LENGTH].strip("-")


def build_file_name(content: DocumentContent) -> str:
    """Return a name that is safe in an email header, a ZIP archive and any file system."""
    labels = get_labels(content.kind, content.language)
    parts = [
        content.number,
        labels["title"],
        content.snapshot.get("period", {}).get("month"),
        content.snapshot["tenantNames"][0],
        labels["void"] if content.is_void else None,
    ]
    slugs = [slugify_text(part) for part in parts if part]
    return "_".join(slug for slug in slugs if slug) + ".pdf"
