"""The pure rules, against the cases that the app's tests also run."""

from dataclasses import asdict
from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal
from typing import Any
from uuid import NAMESPACE_OID, UUID, uuid5

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from quitus.leases.schedule import LeaseSchedule
from quitus.leases.terms import LeaseTerm, apply_term_change, move_terms_start
from quitus.months import get_month
from quitus.rent_periods.rules import build_period_values, get_rent_period_status, prorate_cents
from tests.contract import get_case_name, load_cases

Case = dict[str, Any]


def parametrize_cases(name: str) -> pytest.MarkDecorator:
    return pytest.mark.parametrize("case", load_cases(name), ids=get_case_name)


def parse_optional_date(text: str | None) -> date | None:
    return date.fromisoformat(text) if text else None


def convert_tenant_ids(names: list[str]) -> list[UUID]:
    return [uuid5(NAMESPACE_OID, name) for name in names]


def parse_terms(terms: list[Case]) -> list[LeaseTerm]:
    return [
        LeaseTerm.model_validate(term | {"tenantIds": convert_tenant_ids(term["tenantIds"])})
        for term in terms
    ]


def parse_schedule(lease: Case) -> LeaseSchedule:
    return LeaseSchedule(
        start_date=date.fromisoformat(lease["startDate"]),
        end_date=parse_optional_date(lease["endDate"]),
        due_day=lease["dueDay"],
        notice_lead_days=lease.get("noticeLeadDays", 5),
        created_on=date.fromisoformat(lease.get("createdOn") or lease["startDate"]),
    )


def build_period_json(lease: Case, month: str, field_names: Case | None) -> Case | None:
    terms = lease.get("terms") or [lease | {"effectiveDate": lease["startDate"], "tenantIds": []}]
    values = build_period_values(parse_schedule(lease), parse_terms(terms), month)
    if values is None:
        return None
    period = {to_camel(name): value for name, value in to_jsonable_python(asdict(values)).items()}
    period["totalCents"] = values.rent_cents + values.charges_cents
    return {name: period[name] for name in field_names or period}


@parametrize_cases("rent-periods")
def test_period_dates_and_amounts(case: Case) -> None:
    assert build_period_json(case["lease"], case["month"], case["expected"]) == case["expected"]


@parametrize_cases("rent-period-terms")
def test_period_follows_the_terms(case: Case) -> None:
    tenant_ids = to_jsonable_python(convert_tenant_ids(case["expected"]["tenantIds"]))
    expected = case["expected"] | {"tenantIds": tenant_ids}

    assert build_period_json(case["lease"], case["month"], expected) == expected


@parametrize_cases("rent-period-status")
def test_period_status(case: Case) -> None:
    period = case["period"]

    status = get_rent_period_status(
        total_cents=period["totalCents"],
        paid_cents=period["paidCents"],
        due_date=date.fromisoformat(period["dueDate"]),
        grace_end_date=parse_optional_date(period["graceEndDate"]),
        today=date.fromisoformat(case["today"]),
    )

    assert status == case["expected"]


@parametrize_cases("rent-schedule")
def test_scheduled_months(case: Case) -> None:
    schedule = parse_schedule(case["lease"])

    months = schedule.list_scheduled_months(date.fromisoformat(case["today"]))

    assert {"firstMonth": schedule.get_first_month(), "months": months} == case["expected"]


@parametrize_cases("lease-term-changes")
def test_term_change(case: Case) -> None:
    (changed_term,) = parse_terms([case["terms"][0] | case["change"]])
    changes = {name: value for name, value in changed_term if to_camel(name) in case["change"]}

    terms = apply_term_change(parse_terms(case["terms"]), changed_term.effective_date, changes)

    assert terms == parse_terms(case["expected"])


@parametrize_cases("lease-start-changes")
def test_start_date_change(case: Case) -> None:
    terms = move_terms_start(parse_terms(case["terms"]), date.fromisoformat(case["startDate"]))

    assert terms == parse_terms(case["expected"])


@given(st.integers(0, 10_000_000), st.integers(1, 28), st.integers(28, 31))
def test_pro_rata_equals_decimal_half_up(cents: int, day_count: int, month_day_count: int) -> None:
    exact_cents = Decimal(cents * day_count) / month_day_count

    expected_cents = exact_cents.to_integral_value(ROUND_HALF_UP)

    assert prorate_cents(cents, day_count, month_day_count) == expected_cents


@given(
    st.dates(date(2026, 1, 1), date(2029, 1, 1)),
    st.integers(0, 400),
    st.integers(1, 28),
    st.integers(0, 15),
)
def test_period_is_scheduled_by_its_notice_date(
    start_date: date, day_offset: int, due_day: int, lead_days: int
) -> None:
    schedule = LeaseSchedule(start_date, None, due_day, lead_days, created_on=start_date)
    month = get_month(start_date + timedelta(days=day_offset))

    notice_date = schedule.get_notice_date(schedule.get_due_date(month))

    assert month in schedule.list_scheduled_months(notice_date)
