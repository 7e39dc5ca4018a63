"""Validated field types for request bodies. Response schemas use the plain types."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    EmailStr,
    Field,
    StringConstraints,
    WithJsonSchema,
)

# PostgreSQL cannot store the NUL character.
NO_NUL_PATTERN = r"^[^\x00]*$"
SINGLE_LINE_PATTERN = r"^[^\x00\r\n]*$"
MIN_YEAR = 1970
MAX_YEAR = 2200
TIME_ZONES = available_timezones()
CENT = Decimal("0.01")


def limit_line(max_length: int, *, min_length: int = 0) -> StringConstraints:
    """Constrain a field to one trimmed line of `min_length` to `max_length` characters."""
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=SINGLE_LINE_PATTERN,
    )


def limit_text(max_length: int, *, min_length: int = 0) -> StringConstraints:
    """Constrain a field to trimmed text, which may have several lines."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=NO_NUL_PATTERN
    )


def check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year {value.year} is outside {MIN_YEAR} to {MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


def check_time_zone(value: str) -> str:
    if value not in TIME_ZONES:
        raise ValueError(f"{value!r} is not an IANA time zone")
    return value


def pad_to_cents(value: Decimal) -> Decimal:
    return abs(value).quantize(CENT)


Name = Annotated[str, limit_line(200, min_length=1)]
Line = Annotated[str, limit_line(200)]
Text = Annotated[str, limit_text(5000)]
RequiredText = Annotated[str, limit_text(5000, min_length=1)]
SearchQuery = Annotated[str, limit_text(200)]
Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
Phone = Annotated[str, limit_line(50)]
Currency = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$", max_length=3)]
TimeZone = Annotated[str, limit_line(64), AfterValidator(check_time_zone)]
CalendarDate = Annotated[date, AfterValidator(check_year)]
Timestamp = Annotated[AwareDatetime, AfterValidator(check_year), AfterValidator(convert_to_utc)]
Money = Annotated[
    Decimal,
    Field(ge=0, lt=10**9, decimal_places=2),
    AfterValidator(pad_to_cents),
    WithJsonSchema({"type": "string", "pattern": r"^\d{1,9}(\.\d{1,2})?$", "maxLength": 12}),
]
