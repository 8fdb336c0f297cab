"""The input of every renderer."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from typing import Any


@dataclass(frozen=True)
class DocumentContent:
    """The fields of a document that its PDF, email and file name depend on."""

    kind: str
    number: str | None
    issued_on: date
    snapshot: Mapping[str, Any]
    is_void: bool = False

    @property
    def language(self) -> str:
        return str(self.snapshot["language"])
