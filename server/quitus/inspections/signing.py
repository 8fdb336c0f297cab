from uuid import UUID

from quitus.context import get_now
from quitus.documents.issuing import build_document, issue_document
from quitus.documents.models import Document
from quitus.errors import InvalidFieldError
from quitus.inspections import signing_checks
from quitus.inspections.models import Inspection
from quitus.inspections.schemas import InspectionSign
from quitus.inspections.service import reject_signed, require_plan_at_start, save_inspection
from quitus.inspections.signed_content import parse_signed_content
from quitus.landlords.models import Landlord
from quitus.leases.models import Lease
from quitus.records import find_record, get_record
from quitus.tenants.loading import load_tenants


def sign_inspection(landlord: Landlord, inspection_id: UUID, fields: InspectionSign) -> Inspection:
    """Save the draft, check what was signed, lock the inspection and issue its document."""
    signing_checks.check_content_hash(fields)
    inspection = find_record(landlord, Inspection, inspection_id)
    if inspection is None or inspection.content_hash != fields.content_hash:
        inspection = save_inspection(landlord, inspection_id, fields)
    if inspection.content_hash == fields.content_hash:
        return inspection
    reject_signed(inspection)
    require_plan_at_start(landlord, inspection.started_at)

    content, content_json = parse_signed_content(fields.content)
    lease = get_record(landlord, Lease, inspection.lease_id)
    signing_checks.check_content_matches_record(content, inspection, fields)
    signing_checks.check_completeness(content, fields)
    signing_checks.check_signatures(content, lease, fields)
    signing_checks.check_files(landlord, content, fields)
    tenants = load_tenants(landlord.id, [tenant.id for tenant in content.tenants])
    if find_record(landlord, Document, fields.document_id) is not None:
        raise InvalidFieldError("documentId", "invalid", "documentId belongs to another document")

    inspection.status = "signed"
    inspection.draft = fields.dump_draft()
    inspection.signed_content = fields.content
    inspection.content_hash = fields.content_hash
    inspection.signed_at = max((item.signed_at for item in fields.signatures), default=get_now())
    proof = {"signatures": inspection.draft["signatures"], "contentHash": fields.content_hash}
    document = build_document(
        lease,
        document_id=fields.document_id,
        kind="inspection",
        tenant_ids=[tenant.id for tenant in tenants],
        snapshot=content_json | proof,
        inspection_id=inspection.id,
    )
    issue_document(landlord, document)
    return inspection
