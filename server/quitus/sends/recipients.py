from collections.abc import Sequence

from quitus.tenants.models import Tenant


def list_usable_emails(tenants: Sequence[Tenant]) -> list[str]:
    """Return the current addresses that have not bounced, each once."""
    emails = (tenant.email for tenant in tenants if tenant.email and not tenant.email_suspect)
    return list(dict.fromkeys(emails))
