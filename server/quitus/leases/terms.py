"""The history of a lease's rent, charges and tenants.

The app's implementation is in `src/domain/leaseTerms.js`.
"""

from collections.abc import Mapping, Sequence
from datetime import date
from itertools import pairwise
from uuid import UUID

from pydantic import ConfigDict

from quitus.api.schemas import Schema

TERM_FIELDS = ("rent_cents", "charges_cents", "tenant_ids")


class LeaseTerm(Schema):
    """The rent, charges and tenants that apply from `effective_date` until the next term."""

    model_config = ConfigDict(frozen=True)

    effective_date: date
    rent_cents: int
    charges_cents: int
    tenant_ids: list[UUID]


def get_term_on(terms: Sequence[LeaseTerm], day: date) -> LeaseTerm:
    """Return the term in force on `day`, or the first term when `day` precedes the lease."""
    started_terms = [term for term in terms if term.effective_date <= day]
    return started_terms[-1] if started_terms else terms[0]


def get_changed_fields(previous_term: LeaseTerm, term: LeaseTerm) -> dict[str, object]:
    return {
        field: getattr(term, field)
        for field in TERM_FIELDS
        if getattr(term, field) != getattr(previous_term, field)
    }


def apply_term_change(
    terms: Sequence[LeaseTerm], effective_date: date, changes: Mapping[str, object]
) -> list[LeaseTerm]:
    """Add or replace the term that starts on `effective_date`.

    A later term keeps the fields that it changed itself and inherits the others, so a new rent
    survives a change of tenants that was planned before it.
    """
    effective_date = max(effective_date, terms[0].effective_date)
    updated_terms = [term for term in terms if term.effective_date < effective_date]
    updated_terms.append(_derive_term(get_term_on(terms, effective_date), effective_date, changes))
    for previous_term, term in pairwise(terms):
        if term.effective_date > effective_date:
            own_changes = get_changed_fields(previous_term, term)
            updated_terms.append(_derive_term(updated_terms[-1], term.effective_date, own_changes))
    return _remove_repeated_terms(updated_terms)


def move_terms_start(terms: Sequence[LeaseTerm], start_date: date) -> list[LeaseTerm]:
    """Start the first term on `start_date`, unless that would put it on or after the second.

    No term is ever dropped, so moving the start back restores the history.
    """
    first_term, *later_terms = terms
    if later_terms and later_terms[0].effective_date <= start_date:
        return list(terms)
    return [_derive_term(first_term, start_date, {}), *later_terms]


def _derive_term(base: LeaseTerm, effective_date: date, changes: Mapping[str, object]) -> LeaseTerm:
    return base.model_copy(update={**changes, "effective_date": effective_date})


def _remove_repeated_terms(terms: list[LeaseTerm]) -> list[LeaseTerm]:
    later_terms = [term for previous, term in pairwise(terms) if get_changed_fields(previous, term)]
    return [terms[0], *later_terms]
