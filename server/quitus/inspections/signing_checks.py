"""What must hold before an inspection becomes signed. Each check raises a 422 with its own code."""

import hashlib
from collections import Counter
from pathlib import PurePosixPath
from uuid import UUID

from quitus.errors import ApiError, InvalidFieldError
from quitus.files.models import StoredFile
from quitus.inspections.models import Inspection
from quitus.inspections.schemas import InspectionSign
from quitus.inspections.signed_content import SignedContent
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.leases.terms import get_term_on
from quitus.records import list_records


class SigningError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(422, code, message)


def check_content_hash(fields: InspectionSign) -> None:
    actual_hash = hashlib.sha256(fields.content.encode()).hexdigest()
    claimed_hashes = {fields.content_hash, *(item.content_hash for item in fields.signatures)}
    if claimed_hashes != {actual_hash}:
        message = f"contentHash of the request and of each signature must be {actual_hash}"
        raise SigningError("content_hash_mismatch", message)


def check_content_matches_record(
    content: SignedContent, inspection: Inspection, fields: InspectionSign
) -> None:
    signed_values = (content.lease_id, content.kind, content.format, content.date)
    if signed_values != (inspection.lease_id, inspection.kind, inspection.format, fields.date):
        message = "content's leaseId, kind, format and date must equal the inspection's"
        raise InvalidFieldError("content", "invalid", message)


def check_completeness(content: SignedContent, fields: InspectionSign) -> None:
    if content.format == "paper" and not content.photos:
        raise SigningError("pages_required", "A paper report needs a photo of its pages")
    if content.format == "addendum" and not (content.remarks or "").strip():
        raise SigningError("remarks_required", "An addendum needs remarks")
    if content.format == "full" and all(room.is_inventory for room in content.rooms):
        raise SigningError("room_required", "A report needs a room other than the inventory")

    conditions = [item.condition for room in content.rooms for item in room.items]
    are_checked = all(item.checked for room in fields.rooms for item in room.items)
    if None in conditions or not are_checked:
        raise SigningError("items_unchecked", "Every item must be checked and have a condition")
    if content.kind == "entry" and "missing" in conditions:
        raise InvalidFieldError("content", "invalid", "Only an exit item can be missing")


def check_signatures(content: SignedContent, lease: Lease, fields: InspectionSign) -> None:
    """A paper report's signatures are on its photographed pages."""
    if content.format == "paper":
        return
    named_ids = {tenant.id for tenant in content.tenants}
    if unnamed_ids := set(get_term_on(lease.terms, content.date).tenant_ids) - named_ids:
        message = f"content.tenants must include tenant {min(unnamed_ids)}"
        raise SigningError("signatures_missing", message)

    approvals = [signature for signature in fields.signatures if signature.approved]
    if not any(signature.role == "landlord" for signature in approvals):
        raise SigningError("signatures_missing", "The landlord has not signed and approved")
    signer_ids = {signature.tenant_id for signature in approvals if signature.role == "tenant"}
    for tenant in content.tenants:
        if tenant.id not in signer_ids:
            message = f"Tenant {tenant.id} has not signed and approved"
            raise SigningError("signatures_missing", message)


def check_files(landlord: Landlord, content: SignedContent, fields: InspectionSign) -> None:
    hashed_urls = Counter(file.url for file in content.files)
    if unhashed_urls := Counter(content.list_photo_urls()) - hashed_urls:
        raise SigningError("file_missing", f"content.files must list {min(unhashed_urls)}")

    signed_hashes = [(file.url, file.sha256) for file in content.files]
    signed_hashes += [(item.signature_url, item.sha256) for item in fields.signatures]
    file_ids = [UUID(PurePosixPath(url).stem) for url, _ in signed_hashes]
    images = list_records(
        landlord, StoredFile, StoredFile.id.in_(file_ids), StoredFile.extension != "pdf"
    )
    stored_hashes = {image.url: image.sha256 for image in images}
    for url, sha256 in signed_hashes:
        if url not in stored_hashes:
            raise SigningError("file_missing", f"Image {url} has not been uploaded")
        if stored_hashes[url] != sha256:
            message = f"{url} has SHA-256 {stored_hashes[url]}, but {sha256} was signed"
            raise SigningError("file_hash_mismatch", message)
