from typing import Any

import pytest

from tests.inspections.reports import Report, load_report
from tests.rent_api import Record, RentApi, get_json


@pytest.fixture
def lease(api: RentApi) -> Any:
    """A lease with two tenants, like the samples'."""
    tenant_ids = [api.create_tenant()["id"], api.create_tenant(firstName="Zoé")["id"]]
    return api.create_lease(startDate="2024-09-01", tenantIds=tenant_ids)


@pytest.fixture
def entry(api: RentApi, lease: Record) -> Report:
    """An entry report that is saved as a draft, with its files uploaded."""
    report = load_report(api, "entry", lease)
    get_json(report.post_draft())
    return report
