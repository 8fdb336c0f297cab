"""Replays the sample reports of contract/, which the app's code produced, on a real lease."""

import hashlib
import json
import re
from dataclasses import dataclass, field
from io import BytesIO
from pathlib import Path
from typing import Any

from PIL import Image

from tests.contract import read_contract_file
from tests.rent_api import Record, RentApi, generate_id, get_json

SAMPLE_ID = re.compile(r"00000000-0000-4000-8000-\d{12}")


def hash_bytes(data: bytes) -> str:
    return hashlib.sha256(data).hexdigest()


def build_image(extension: str, color: str = "white") -> bytes:
    output = BytesIO()
    Image.new("RGB", (40, 30), color).save(output, "PNG" if extension == ".png" else "JPEG")
    return output.getvalue()


def upload_image(api: RentApi, url: str, color: str = "white") -> Any:
    path = Path(url)
    image = BytesIO(build_image(path.suffix, color))
    return api.client.post("/files", data={"id": path.stem, "file": (image, path.name)})


@dataclass
class Report:
    """One inspection as a phone holds it. Tests edit `draft`, `content` and `signatures`."""

    api: RentApi
    draft: Record
    content: Record
    signatures: list[Record]
    document_id: str = field(default_factory=generate_id)

    @property
    def path(self) -> str:
        return f"/inspections/{self.draft['id']}"

    def post_draft(self) -> Any:
        return self.api.client.post("/inspections", json=self.draft)

    def build_save_body(self, **fields: object) -> Record:
        return (
            self.draft | {"baseVersion": self.draft["version"], "version": generate_id()} | fields
        )

    def patch_draft(self, **fields: object) -> Any:
        return self.api.client.patch(self.path, json=self.build_save_body(**fields))

    def build_sign_body(self, **fields: object) -> Record:
        content = json.dumps(self.content, ensure_ascii=False, separators=(",", ":"))
        content_hash = hash_bytes(content.encode())
        signatures = [signature | {"contentHash": content_hash} for signature in self.signatures]
        body = self.build_save_body(
            documentId=self.document_id,
            content=content,
            contentHash=content_hash,
            signatures=signatures,
        )
        return body | fields

    def post_signing(self, **fields: object) -> Any:
        return self.api.client.post(f"{self.path}/sign", json=self.build_sign_body(**fields))

    def create_and_sign(self) -> Any:
        get_json(self.post_draft())
        return get_json(self.post_signing())

    def get_stored_record(self) -> Any:
        return get_json(self.api.client.get(self.path))

    def get_document(self) -> Any:
        return self.api.get_record("/documents", {"id": self.document_id})


def load_report(api: RentApi, name: str, lease: Record, entry: Report | None = None) -> Report:
    """Load contract/inspection-<name>.json under new ids, and upload its images."""
    text = read_contract_file(f"inspection-{name}")
    sample = json.loads(text)
    new_ids = {sample_id: generate_id() for sample_id in SAMPLE_ID.findall(text)}
    new_ids[sample["draft"]["leaseId"]] = lease["id"]
    sample_tenant_ids = [tenant["id"] for tenant in sample["content"]["tenants"]]
    new_ids.update(zip(sample_tenant_ids, lease["tenantIds"], strict=False))
    if entry is not None:
        new_ids[sample["draft"]["entryInspectionId"]] = entry.draft["id"]
    sample = json.loads(SAMPLE_ID.sub(lambda match: new_ids[match[0]], text))

    for file in [*sample["content"]["files"], *sample["signatures"]]:
        url = file.get("url") or file["signatureUrl"]
        file["sha256"] = get_json(upload_image(api, url))["sha256"]
    return Report(api, sample["draft"], sample["content"], sample["signatures"])
