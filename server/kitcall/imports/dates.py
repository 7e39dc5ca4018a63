"""Dates as people type them, with the day or the month first."""

import re
from contextlib import suppress
from datetime import datetime
from functools import lru_cache

from dateutil import parser

from kitcall.core.fields import MAX_YEAR, MIN_YEAR
from kitcall.imports.schemas import DateOrder

MAX_DATE_LENGTH = 40
ISO_DATE = re.compile(r"\d{4}-\d\d-\d\d")
NUMERIC_DATE = re.compile(r"(\d{1,2})[./-] ?(\d{1,2})[./-] ?(\d{4}|\d{2})(?!\d)")
YEAR_FIRST_OR_NAMED_MONTH = re.compile(r"\d{4}[./-]\d|\d{8}$|.*[A-Za-z]{3}")
# dateutil takes a missing part from its default, so a complete date is equal under both.
DEFAULT_DATES = (datetime.fromisoformat("2000-01-01"), datetime.fromisoformat("2004-03-02"))


def parse_date(text: str) -> dict[DateOrder, datetime]:
    """Return the date under each order that fits `text`. Empty if it is not a complete date."""
    return parse_short_text(text) if len(text) <= MAX_DATE_LENGTH else {}


@lru_cache(maxsize=4096)
def parse_short_text(text: str) -> dict[DateOrder, datetime]:
    if ISO_DATE.fullmatch(text):
        # The commonest form, which dateutil reads many times more slowly.
        with suppress(ValueError):
            iso_date = datetime.fromisoformat(text)
            return dict.fromkeys(DateOrder, iso_date) if is_in_range(iso_date) else {}
    if match := NUMERIC_DATE.match(text):
        days = {DateOrder.DAY_FIRST: int(match[1]), DateOrder.MONTH_FIRST: int(match[2])}
        readings = {
            order: parse_complete_date(text, is_day_first=order is DateOrder.DAY_FIRST)
            for order in DateOrder
        }
        # dateutil swaps the day and the month if the requested order is impossible.
        return {
            order: value for order, value in readings.items() if value and value.day == days[order]
        }
    if YEAR_FIRST_OR_NAMED_MONTH.match(text):
        value = parse_complete_date(text, is_day_first=False)
        return dict.fromkeys(DateOrder, value) if value else {}
    return {}


def parse_complete_date(text: str, *, is_day_first: bool) -> datetime | None:
    try:
        first, second = (
            parser.parse(text, dayfirst=is_day_first, default=default) for default in DEFAULT_DATES
        )
        # Also raises for an offset of 24 hours or more.
        first.utcoffset()
    except (ValueError, OverflowError):
        return None
    return first if first == second and is_in_range(first) else None


def is_in_range(value: datetime) -> bool:
    return MIN_YEAR < value.year < MAX_YEAR
