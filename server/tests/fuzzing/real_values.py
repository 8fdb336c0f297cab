"""Replaces generated values with an account's own, so that requests reach the business rules."""

import re
from random import Random
from typing import Any

from tests.full_account import FullAccount

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}.*")
YEARS = [2026, 2027, 2027, 2027, 2028, 1950, 2099]
# The remaining values stay as generated, which covers unknown ids and out-of-range dates.
REPLACEMENT_PROBABILITY = 0.9

COLLECTIONS_BY_FIELD_SUFFIX = {
    "document": "documents",
    "inspection": "inspections",
    "lease": "leases",
    "payment": "payments",
    "period": "rentPeriods",
    "property": "properties",
    "tenant": "tenants",
}


class RealValues:
    def __init__(self, account: FullAccount, seed: int) -> None:
        self.random = Random(seed)
        self.ids_by_suffix = {
            suffix: [record["id"] for record in account.records[collection]]
            for suffix, collection in COLLECTIONS_BY_FIELD_SUFFIX.items()
        }
        file_urls = [file["url"] for file in account.signed_report.content["files"]]
        self.ids_by_suffix["file"] = [url.removeprefix("/files/")[:36] for url in file_urls]
        self.ids_by_suffix["device"] = [account.device["id"]]

    def replace_values(self, value: Any, field_name: str = "") -> Any:
        if isinstance(value, dict):
            return {name: self.replace_values(item, str(name)) for name, item in value.items()}
        if isinstance(value, list):
            return [self.replace_values(item, field_name) for item in value]
        if isinstance(value, str) and self.random.random() < REPLACEMENT_PROBABILITY:
            return self._replace_text(value, field_name)
        return value

    def _replace_text(self, text: str, field_name: str) -> str:
        if UUID_PATTERN.fullmatch(text):
            return self.random.choice(self._list_ids(field_name) or [text])
        if DATE_PATTERN.fullmatch(text):
            return f"{self.random.choice(YEARS)}{text[4:]}"
        return {"email": "lea@example.com", "extension": "jpg"}.get(field_name, text)

    def _list_ids(self, field_name: str) -> list[str]:
        """`tenant_id`, `tenantIds` and `entryInspectionId` each name their collection."""
        stem = re.sub(r"_?ids?$", "", field_name.lower())
        return next((ids for name, ids in self.ids_by_suffix.items() if stem.endswith(name)), [])
