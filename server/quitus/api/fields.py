"""Field types shared by the request schemas."""

import re
import unicodedata
from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated, Any, Literal
from uuid import UUID
from zoneinfo import available_timezones

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints

from quitus.errors import FieldValueError

MAX_AMOUNT_CENTS = 10_000_000
MAX_NAME_LENGTH = 200
MAX_COMMENT_LENGTH = 2_000
MIN_YEAR = 1950
MAX_YEAR = 2099

# NUL and lone surrogates cannot be stored; other control characters cannot be printed.
FORBIDDEN_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff]")
ISO_DATE = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")


def clean_multiline_text(value: Any) -> Any:
    if not isinstance(value, str):
        return value
    if FORBIDDEN_CHARACTERS.search(value):
        raise FieldValueError("invalid_characters", "text contains a control character")
    return "\n".join(unicodedata.normalize("NFC", value).splitlines()).strip()


def clean_single_line_text(value: Any) -> Any:
    text = clean_multiline_text(value)
    return re.sub(r"[ \t\n]+", " ", text) if isinstance(text, str) else text


def convert_blank_to_none(value: Any) -> Any:
    return None if isinstance(value, str) and not value.strip() else value


def normalize_email(value: str) -> str:
    if "=?" in value:
        raise FieldValueError("invalid_email", 'address contains "=?", an RFC 2047 encoded word')
    try:
        address = validate_email(value, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise FieldValueError("invalid_email", str(error)) from error
    return f"{address.local_part}@{address.ascii_domain}".lower()


def require_iso_date(value: Any) -> Any:
    if isinstance(value, date) or (isinstance(value, str) and ISO_DATE.fullmatch(value)):
        return value
    raise FieldValueError("invalid_date", "date must have the format YYYY-MM-DD")


def check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise FieldValueError("date_out_of_range", f"year must be {MIN_YEAR} to {MAX_YEAR}")
    return value


def check_month(value: str) -> str:
    check_year(date.fromisoformat(f"{value}-01"))
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


get_time_zone_names = cache(available_timezones)


def check_time_zone(value: str) -> str:
    if value not in get_time_zone_names():
        raise FieldValueError("invalid_time_zone", "time zone must be an IANA name")
    return value


SINGLE_LINE = BeforeValidator(clean_single_line_text)
MULTILINE = BeforeValidator(clean_multiline_text)
BLANK_AS_NONE = BeforeValidator(convert_blank_to_none)

# Constraints precede the validators so that they appear in the OpenAPI file.
Name = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), SINGLE_LINE]
OptionalName = Annotated[Name | None, BLANK_AS_NONE]
Address = Annotated[str, StringConstraints(min_length=1, max_length=500), MULTILINE]
OptionalAddress = Annotated[Address | None, BLANK_AS_NONE]
Comment = Annotated[str, StringConstraints(max_length=MAX_COMMENT_LENGTH), MULTILINE]
Email = Annotated[
    str,
    StringConstraints(min_length=1, max_length=254),
    SINGLE_LINE,
    AfterValidator(normalize_email),
]
OptionalEmail = Annotated[Email | None, BLANK_AS_NONE]

Flag = Annotated[bool, Field(strict=True)]
AmountCents = Annotated[int, Field(strict=True, gt=0, le=MAX_AMOUNT_CENTS)]
NonNegativeAmountCents = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_CENTS)]
SignedAmountCents = Annotated[int, Field(strict=True, ge=-MAX_AMOUNT_CENTS, le=MAX_AMOUNT_CENTS)]

CalendarDate = Annotated[date, BeforeValidator(require_iso_date), AfterValidator(check_year)]
Month = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{4}-(0[1-9]|1[0-2])$"), AfterValidator(check_month)
]
Instant = Annotated[AwareDatetime, AfterValidator(check_year), AfterValidator(convert_to_utc)]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]

# Without fail_fast, a 2 MB body of invalid items would allocate a million errors.
RecordIds = Annotated[list[UUID], Field(max_length=5_000, fail_fast=True)]
Language = Literal["fr", "en"]
FileUrl = Annotated[
    str,
    StringConstraints(pattern=r"^/files/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.(jpg|png|pdf)$"),
]
