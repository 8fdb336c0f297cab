"""Liquid filters.

The app's implementation is in src/pdf/filters.js.
Both are tested against contract/template-filters.json.
"""

import re
from collections.abc import Callable, Sequence
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from functools import partial

from babel import dates, lists, numbers

LOCALES = {"en": "en_GB", "fr": "fr_FR"}
PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")
INITIAL_VOWEL_PATTERN = re.compile(r"[aeiouàâäéèêëîïôöùûüœæ]", re.IGNORECASE)


def format_money(language: str, cents: int) -> str:
    text = numbers.format_currency(Decimal(cents) / 100, "EUR", locale=LOCALES[language])
    return text.replace("-", "\N{MINUS SIGN}")


def format_decimal(language: str, value: float) -> str:
    """Format `value` with at most three decimals."""
    rounded = Decimal(str(value)).quantize(Decimal("0.001"), ROUND_HALF_UP)
    return numbers.format_decimal(rounded, locale=LOCALES[language])


def format_hundredths(language: str, hundredths: int) -> str:
    return numbers.format_decimal(Decimal(hundredths) / 100, "0.00", locale=LOCALES[language])


def format_day(language: str, iso_date: str) -> str:
    day = date.fromisoformat(iso_date).day
    return "1er" if language == "fr" and day == 1 else str(day)


def format_month(language: str, iso_month: str) -> str:
    first_day = date.fromisoformat(f"{iso_month[:7]}-01")
    return dates.format_date(first_day, "MMMM y", locale=LOCALES[language])


def format_date(language: str, iso_date: str) -> str:
    return f"{format_day(language, iso_date)} {format_month(language, iso_date)}"


def format_list(language: str, items: Sequence[str]) -> str:
    return lists.format_list(items, locale=LOCALES[language])


def fill_placeholders(label: str, **values: object) -> str:
    """Replace each `{name}` of `label` in one pass, so that a value is never read as a label."""
    return PLACEHOLDER_PATTERN.sub(lambda match: str(values[match[1]]), label)


def join_with_elision(preposition: str, text: str) -> str:
    """Join `preposition` and `text`, eliding a final French "de" before a vowel."""
    if preposition.split()[-1] == "de" and INITIAL_VOWEL_PATTERN.match(text):
        return f"{preposition[:-1]}\N{RIGHT SINGLE QUOTATION MARK}{text}"
    return f"{preposition} {text}"


def build_filters(language: str) -> dict[str, Callable[..., str]]:
    return {
        "money": partial(format_money, language),
        "decimal": partial(format_decimal, language),
        "hundredths": partial(format_hundredths, language),
        "day": partial(format_day, language),
        "month": partial(format_month, language),
        "date": partial(format_date, language),
        "list": partial(format_list, language),
        "fill": fill_placeholders,
        "elide": join_with_elision,
    }
