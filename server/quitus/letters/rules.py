"""Dates and amounts of rent revisions and deposits.

The app's implementation is in `src/domain/rentRevision.js` and `deposit.js`.
Both are tested against contract/letter-rules.json.
"""

from datetime import date
from uuid import UUID, uuid5

from quitus.months import add_months_to_date

HOUSING_TYPES = {"flat", "house", "room"}
FROZEN_RENT_ENERGY_CLASSES = {"F", "G"}


def has_frozen_rent(property_type: str, energy_class: str | None) -> bool:
    return property_type in HOUSING_TYPES and energy_class in FROZEN_RENT_ENERGY_CLASSES


def calculate_revised_rent(
    rent_cents: int, previous_index_hundredths: int, new_index_hundredths: int
) -> int:
    """Return rent x new index / previous index in cents, rounded half up."""
    numerator = 2 * rent_cents * new_index_hundredths + previous_index_hundredths
    return numerator // (2 * previous_index_hundredths)


def get_revision_opening_date(revision_date: date) -> date:
    return add_months_to_date(revision_date, -1)


def get_current_revision_date(stored_date: date, today: date) -> date:
    """Return the latest anniversary of `stored_date` that has opened, else `stored_date`."""
    year_count = 0
    while get_revision_opening_date(add_years(stored_date, year_count + 1)) <= today:
        year_count += 1
    return add_years(stored_date, year_count)


def get_deposit_deadline(keys_returned_on: date, *, exit_matches_entry: bool) -> date:
    return add_months_to_date(keys_returned_on, 1 if exit_matches_entry else 2)


def get_deposit_payment_id(statement_id: UUID, month: str) -> UUID:
    """Return the id of the payment that the app records for a statement's deduction of `month`."""
    return uuid5(statement_id, month)


def add_years(day: date, year_count: int) -> date:
    return add_months_to_date(day, 12 * year_count)
