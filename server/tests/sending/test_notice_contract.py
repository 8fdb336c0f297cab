from datetime import date

from quitus.documents.models import Document
from quitus.rent_periods.models import RentPeriod
from quitus.schedules.notices import matches_period
from tests.rent.test_rules import Case, parametrize_cases


@parametrize_cases("rent-period-debtors")
def test_period_is_owed_by_tenants(case: Case) -> None:
    period = RentPeriod(tenant_ids=case["periodTenantIds"])

    assert period.is_owed_by(case["tenantIds"]) is case["expected"]


@parametrize_cases("notice-matches")
def test_notice_matches_period(case: Case) -> None:
    notice = Document(tenant_ids=case["notice"]["tenantIds"], snapshot=case["notice"]["snapshot"])
    fields = case["period"]
    period = RentPeriod(
        period_start=date.fromisoformat(fields["periodStart"]),
        period_end=date.fromisoformat(fields["periodEnd"]),
        rent_cents=fields["rentCents"],
        charges_cents=fields["chargesCents"],
        total_cents=fields["totalCents"],
        tenant_ids=fields["tenantIds"],
    )

    assert matches_period(notice, period) is case["expected"]
