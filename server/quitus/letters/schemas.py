from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from quitus.api.fields import (
    MAX_YEAR,
    MIN_YEAR,
    AmountCents,
    CalendarDate,
    Month,
    OptionalAddress,
    OptionalName,
    RecordIds,
)
from quitus.api.schemas import Schema
from quitus.errors import FieldValueError
from quitus.leases.schemas import Quarter

MAX_DEDUCTION_COUNT = 100

IndexHundredths = Annotated[
    int, Field(strict=True, ge=10_000, le=99_999, description="148.37 is 14837.")
]


class RentRevisionCreate(Schema):
    id: UUID = Field(description="The id of the letter.")
    lease_id: UUID
    revision_date: CalendarDate = Field(description="The anniversary that is being applied.")
    effective_date: CalendarDate
    index_quarter: Quarter
    index_year: int = Field(strict=True, ge=MIN_YEAR, le=MAX_YEAR, description="Of the new index.")
    previous_index_hundredths: IndexHundredths
    new_index_hundredths: IndexHundredths
    void_document_ids: RecordIds = Field(
        default=[], description="The live documents of the changed periods, which become void."
    )


class Deduction(Schema):
    """Either a labelled cost, or the unpaid rent of a month."""

    label: OptionalName = None
    month: Month | None = None
    amount_cents: AmountCents

    @model_validator(mode="after")
    def require_label_or_month(self) -> Self:
        if (self.label is None) == (self.month is None):
            raise FieldValueError("invalid", "a deduction needs exactly one of label and month")
        return self


class DepositStatementCreate(Schema):
    id: UUID = Field(description="The id of the statement.")
    lease_id: UUID
    deductions: list[Deduction] = Field(default=[], max_length=MAX_DEDUCTION_COUNT)
    forwarding_address: OptionalAddress = None


class OverdueReminderCreate(Schema):
    id: UUID = Field(description="The id of the reminder.")
    rent_period_id: UUID
