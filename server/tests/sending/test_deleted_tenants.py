"""Version 1.0.0 could delete a tenant whose id stayed in a period's `tenant_ids`."""

from typing import Any
from uuid import UUID, uuid4

import pytest

from quitus.database import db
from quitus.rent_periods.models import RentPeriod
from tests.factories import commit_record
from tests.rent_api import RentApi
from tests.sending.support import run_jobs_at
from tests.support import FrozenClock

DUE_ON_DAY_10 = {"dueDay": 10, "noticeLeadDays": 5, "autoSendNotice": True}


@pytest.fixture
def period(api: RentApi) -> Any:
    """A period due on 10 April that names one existing tenant and one deleted tenant."""
    period = api.create_period(**DUE_ON_DAY_10)
    stored_period = db.session.get_one(RentPeriod, UUID(period["id"]))
    commit_record(stored_period, {"tenant_ids": [*stored_period.tenant_ids, uuid4()]})
    return period


@pytest.mark.usefixtures("period")
def test_reminder_omits_a_deleted_tenant(api: RentApi, clock: FrozenClock) -> None:
    run_jobs_at(clock, "2027-04-09T07:00Z")

    [notification] = api.list_records("/notifications")
    assert notification["data"]["tenantNames"] == ["Léa Fontaine"]


@pytest.mark.usefixtures("period")
def test_deleted_tenant_blocks_no_notice_of_another_lease(api: RentApi, clock: FrozenClock) -> None:
    other_lease = api.create_lease(**DUE_ON_DAY_10)

    run_jobs_at(clock, "2027-04-05T07:00Z")

    assert [notice["leaseId"] for notice in api.list_records("/documents")] == [other_lease["id"]]
