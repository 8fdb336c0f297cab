from datetime import date, timedelta

from pydantic.alias_generators import to_snake

from quitus.landlords.models import Landlord
from quitus.rent_periods.models import RentPeriod
from quitus.schedules.reminders import get_reminder_kind
from tests.rent.test_rules import Case, parametrize_cases, parse_optional_date


@parametrize_cases("reminder-dates")
def test_first_date_of_each_reminder(case: Case) -> None:
    landlord = Landlord(**{to_snake(name): value for name, value in case["landlord"].items()})
    period = RentPeriod(
        due_date=date.fromisoformat(case["period"]["dueDate"]),
        grace_end_date=parse_optional_date(case["period"]["graceEndDate"]),
    )

    first_dates: dict[str, str] = {}
    for day_offset in range(-10, 45):
        today = period.due_date + timedelta(days=day_offset)
        if kind := get_reminder_kind(landlord, period, today):
            first_dates.setdefault(kind, today.isoformat())

    assert first_dates == {item["kind"]: item["date"] for item in case["expected"]}
