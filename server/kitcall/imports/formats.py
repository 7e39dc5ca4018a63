"""Settles how each column writes numbers and dates, or asks."""

import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from typing import TypeVar

from kitcall.imports.columns import ColumnIndexes
from kitcall.imports.currencies import find_header_currency
from kitcall.imports.dates import parse_date
from kitcall.imports.fields import ImportField
from kitcall.imports.numbers import find_weight_unit, parse_number
from kitcall.imports.schemas import (
    DateOrder,
    DecimalSeparator,
    ImportOptions,
    ImportQuestion,
    QuestionKind,
    WeightUnit,
)
from kitcall.imports.table import Cell, Sheet

FormatT = TypeVar("FormatT")
ValueT = TypeVar("ValueT")

NUMBER_FIELDS = (
    ImportField.DAY_RATE,
    ImportField.REPLACEMENT_VALUE,
    ImportField.WEIGHT,
    ImportField.QUANTITY,
)
THREE_DIGIT_GROUP = re.compile(r"[.,]\d{3}\D*$")
DATE_FIELDS = (ImportField.PURCHASE_DATE, ImportField.DUE_DATE)


@dataclass
class Formats:
    # Each is missing where no cell depends on it, or while its question is open.
    decimal_separators: dict[int, DecimalSeparator] = field(default_factory=dict)
    date_orders: dict[int, DateOrder] = field(default_factory=dict)
    weight_unit: WeightUnit | None = None
    header_currencies: list[str] = field(default_factory=list)
    questions: list[ImportQuestion] = field(default_factory=list)


def choose_reading(readings: Mapping[FormatT, ValueT], column_format: FormatT | None) -> ValueT:
    """Return the reading under `column_format`, or else the first. `readings` is not empty."""
    if column_format is not None and column_format in readings:
        return readings[column_format]
    return next(iter(readings.values()))


def resolve_formats(sheet: Sheet, columns: ColumnIndexes, options: ImportOptions) -> Formats:
    formats = Formats(header_currencies=list(map(find_header_currency, sheet.headers)))

    def resolve_columns(
        fields: tuple[ImportField, ...],
        get_readings: Callable[[Cell], Mapping[FormatT, object]],
        kind: QuestionKind,
        answer: FormatT | None,
    ) -> dict[int, FormatT]:
        """A column's unambiguous cells decide, or else those of the other columns."""
        indexes = [columns[field][0] for field in fields if field in columns]
        surveys = {index: survey_column(sheet, index, get_readings) for index in indexes}
        sheet_formats = {format_ for found, _ in surveys.values() for format_ in found}
        resolved: dict[int, FormatT] = {}
        questions: list[ImportQuestion] = []
        for index, (column_formats, ambiguous_row_number) in surveys.items():
            candidates = column_formats or sheet_formats
            if len(candidates) == 1:
                resolved[index] = next(iter(candidates))
            elif ambiguous_row_number is not None:
                questions.append(build_question(sheet, kind, ambiguous_row_number, index, answer))
                if answer is not None:
                    resolved[index] = answer
        formats.questions += questions[:1]
        return resolved

    # Most sheets have no number with two readings, and need no survey.
    if any(
        THREE_DIGIT_GROUP.search(str(cell))
        for number_field in NUMBER_FIELDS
        for index in columns.get(number_field, [])
        for _, cell in sheet.iterate_column(index)
    ):
        formats.decimal_separators = resolve_columns(
            NUMBER_FIELDS,
            lambda cell: parse_number(cell).readings,
            QuestionKind.DECIMAL_SEPARATOR,
            options.decimal_separator,
        )
    formats.date_orders = resolve_columns(
        DATE_FIELDS, lambda cell: parse_date(str(cell)), QuestionKind.DATE_ORDER, options.date_order
    )
    for index in columns.get(ImportField.WEIGHT, []):
        resolve_weight_unit(sheet, index, options.weight_unit, formats)
    return formats


def survey_column(
    sheet: Sheet, column_index: int, get_readings: Callable[[Cell], Mapping[FormatT, object]]
) -> tuple[set[FormatT], int | None]:
    """Return the formats that some cell requires, and the first row that has two readings."""
    required_formats: set[FormatT] = set()
    ambiguous_row_number = None
    for row_number, cell in sheet.iterate_column(column_index):
        readings = get_readings(cell)
        if len(readings) == 1:
            required_formats.update(readings)
        elif ambiguous_row_number is None and len(set(readings.values())) > 1:
            ambiguous_row_number = row_number
    return required_formats, ambiguous_row_number


def resolve_weight_unit(
    sheet: Sheet, column_index: int, answer: WeightUnit | None, formats: Formats
) -> None:
    formats.weight_unit = find_weight_unit(sheet.headers[column_index])
    if formats.weight_unit:
        return
    formats.weight_unit = answer
    for row_number, cell in sheet.iterate_column(column_index):
        number = parse_number(cell)
        if number.readings and not number.unit:
            kind = QuestionKind.WEIGHT_UNIT
            formats.questions.append(build_question(sheet, kind, row_number, column_index, answer))
            return


def build_question(
    sheet: Sheet, kind: QuestionKind, row_number: int, column_index: int, answer: object
) -> ImportQuestion:
    return ImportQuestion(
        kind=kind,
        row_number=row_number,
        column_index=column_index,
        value=str(sheet.rows_by_number[row_number][column_index]),
        is_answered=answer is not None,
    )
