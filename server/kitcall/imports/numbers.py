"""Numbers as people type them: with either decimal separator, grouping, and a unit."""

import re
from decimal import Decimal
from typing import NamedTuple

from kitcall.imports.schemas import DecimalSeparator, WeightUnit
from kitcall.imports.table import Cell

NUMBER_WITH_UNIT = re.compile(
    r"(?P<prefix>[^\d.,(\-\u2212]{0,8})"
    r"(?P<digits>[.,]?\d(?:[\d.,'\u2019\s]{0,30}\d)?)"
    # German prices end in ",-".
    r"(?:[.,][-\u2013]{1,2})?"
    r"(?P<suffix>[^\d\-%]{0,12})"
)
SPACE_GROUPING = re.compile(r"['\u2019\s](?=\d{3}(?!\d))")
NUMBER_PATTERNS = {
    DecimalSeparator.POINT: re.compile(r"(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?"),
    DecimalSeparator.COMMA: re.compile(r"(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?"),
}
WEIGHT_UNIT_PATTERNS = {
    WeightUnit.KILOGRAM: re.compile(r"(?<![a-z])(kgs?|kilos?|kilogram+[eo]?s?)\b", re.IGNORECASE),
    WeightUnit.GRAM: re.compile(r"(?<![a-z])(gr?|gram+[eo]?s?)\b", re.IGNORECASE),
    WeightUnit.POUND: re.compile(r"(?<![a-z])(lbs?|pounds?)\b", re.IGNORECASE),
    WeightUnit.OUNCE: re.compile(r"(?<![a-z])(oz|ounces?)\b", re.IGNORECASE),
}
GRAMS_PER_UNIT = {
    WeightUnit.GRAM: Decimal(1),
    WeightUnit.KILOGRAM: Decimal(1000),
    WeightUnit.POUND: Decimal("453.59237"),
    WeightUnit.OUNCE: Decimal("28.349523125"),
}


class ParsedNumber(NamedTuple):
    # The value under each separator that fits the text. Empty if the cell is not a number.
    readings: dict[DecimalSeparator, Decimal]
    unit: str


def parse_number(cell: Cell) -> ParsedNumber:
    """Read a number that is not negative."""
    if isinstance(cell, float):
        is_valid = 0 <= cell < 10**15
        return ParsedNumber(
            dict.fromkeys(DecimalSeparator, Decimal(str(cell))) if is_valid else {}, ""
        )

    match = NUMBER_WITH_UNIT.fullmatch(cell)
    if match is None:
        return ParsedNumber({}, "")
    digits = SPACE_GROUPING.sub("", match["digits"])
    readings = {
        separator: convert_digits(digits, separator)
        for separator, pattern in NUMBER_PATTERNS.items()
        if pattern.fullmatch(digits)
    }
    return ParsedNumber(readings, f"{match['prefix']}{match['suffix']}".strip())


def convert_digits(digits: str, separator: DecimalSeparator) -> Decimal:
    if separator is DecimalSeparator.POINT:
        return Decimal(digits.replace(",", ""))
    return Decimal(digits.replace(".", "").replace(",", "."))


def find_weight_unit(text: str) -> WeightUnit | None:
    patterns = WEIGHT_UNIT_PATTERNS.items()
    return next((unit for unit, pattern in patterns if pattern.search(text)), None)
