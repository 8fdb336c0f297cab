from sqlalchemy import select

from quitus.database import db
from quitus.documents.models import Document
from quitus.tenants.models import Tenant


def list_document_tenants(document: Document) -> list[Tenant]:
    tenants = db.session.scalars(select(Tenant).where(Tenant.id.in_(document.tenant_ids)))
    return sorted(tenants, key=lambda tenant: document.tenant_ids.index(tenant.id))


def list_recipient_emails(document: Document) -> list[str]:
    """Return the tenants' current addresses, each once."""
    tenants = list_document_tenants(document)
    return list(dict.fromkeys(tenant.email for tenant in tenants if tenant.email))
