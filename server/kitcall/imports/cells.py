"""Reads the cells of one row as typed values. A value that cannot be read becomes a Problem."""

import re
from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal

from kitcall.core.fields import CENT
from kitcall.exports.formulas import unescape_formula
from kitcall.imports.columns import ColumnIndexes
from kitcall.imports.currencies import is_currency, is_workspace_currency
from kitcall.imports.dates import parse_date
from kitcall.imports.fields import ImportField
from kitcall.imports.formats import Formats, choose_reading
from kitcall.imports.numbers import GRAMS_PER_UNIT, find_weight_unit, parse_number
from kitcall.imports.problems import Problem, ProblemCode
from kitcall.imports.table import Cell, Row
from kitcall.items.code_keys import normalize_code
from kitcall.items.schemas import MAX_CODE_KEY_BYTES

MAX_LINE_LENGTH = 200
MAX_CODE_LENGTH = 500
MAX_AMOUNT = Decimal("999999999.99")
MAX_WEIGHT_GRAMS = 100_000_000
PLACEHOLDERS = {"-", "--", "\u2013", "\u2014", "?", "n/a", "#n/a", "na", "none", "null", "tbd"}
LINE_BREAKS = re.compile(r"[\r\n]+")
CODE_SEPARATORS = re.compile(r"[\n|]|[,;](?=\s|https?://)")
BARCODE_SEPARATORS = re.compile(r"[\n|,;]")
# A spreadsheet writes a long number as 4.00638E+12, and the digits are lost.
ROUNDED_NUMBER = re.compile(r"\d[.,]\d+E\+\d+", re.IGNORECASE)
# Some programs write ="007" to protect leading zeros.
TEXT_FORMULA = re.compile(r'="([^"]*)"')


def unwrap_cell(cell: Cell) -> Cell:
    """Remove what protects a text from a spreadsheet program."""
    if isinstance(cell, float) or not cell.startswith(("'", "=")):
        return cell
    formula = TEXT_FORMULA.fullmatch(cell)
    return formula[1].strip() if formula else unescape_formula(cell)


class CellReader:
    """Reads whichever row `move_to_row` selected last."""

    def __init__(self, columns: ColumnIndexes, formats: Formats, currency: str) -> None:
        self.columns = columns
        self.formats = formats
        self.currency = currency
        self.problems: list[Problem] = []
        # Kitcall's export holds exact text, no placeholders, and one code on each line.
        self.is_own_export = ImportField.ITEM_ID in columns
        self._placeholders = set() if self.is_own_export else PLACEHOLDERS
        self._foreign_currency_fields: set[ImportField] = set()
        self.move_to_row(0, ())

    def move_to_row(self, row_number: int, row: Row) -> None:
        self.row_number, self.row = row_number, row
        # The cells of each field, without blanks and placeholders such as n/a.
        self._cells: dict[ImportField, list[Cell]] = {}
        for field, indexes in self.columns.items():
            for index in indexes:
                cell = unwrap_cell(row[index]) if index < len(row) else ""
                if cell != "" and str(cell).lower() not in self._placeholders:
                    self._cells.setdefault(field, []).append(cell)

    def report_problem(
        self, field: ImportField | None, code: ProblemCode, value: Cell = ""
    ) -> None:
        self.problems.append(Problem(self.row_number, field, code, str(value)))

    def get_value(self, field: ImportField) -> Cell:
        return self._cells[field][0] if field in self._cells else ""

    def get_text(self, field: ImportField) -> str:
        if field not in self._cells:
            return ""
        text = str(self._cells[field][0])
        return LINE_BREAKS.sub(" ", text) if self.is_own_export else " ".join(text.split())

    def get_texts(self, field: ImportField) -> list[str]:
        return list(map(str, self._cells.get(field, [])))

    def read_line(self, field: ImportField) -> str:
        text = self.get_text(field)
        if len(text) > MAX_LINE_LENGTH:
            self.report_problem(field, ProblemCode.TOO_LONG, text)
            return ""
        return text

    def read_serial(self) -> str:
        serial = self.read_line(ImportField.SERIAL)
        return serial if self._check_code(ImportField.SERIAL, serial) else ""

    def read_codes(self) -> list[str]:
        codes: list[str] = []
        for text in self.get_texts(ImportField.CODES):
            separators = CODE_SEPARATORS if "://" in text else BARCODE_SEPARATORS
            is_split = not self.is_own_export and not ROUNDED_NUMBER.fullmatch(text)
            codes += map(str.strip, (separators if is_split else LINE_BREAKS).split(text))
        return [code for code in codes if code and self._check_code(ImportField.CODES, code)]

    def _check_code(self, field: ImportField, code: str) -> bool:
        if len(code) > MAX_CODE_LENGTH or len(normalize_code(code).encode()) > MAX_CODE_KEY_BYTES:
            self.report_problem(field, ProblemCode.TOO_LONG, code)
            return False
        if ROUNDED_NUMBER.fullmatch(code):
            self.report_problem(field, ProblemCode.ROUNDED_CODE, code)
            return False
        return True

    def _parse_number(self, field: ImportField, cell: Cell) -> tuple[Decimal | None, str]:
        readings, unit = parse_number(cell)
        separator = self.formats.decimal_separators.get(self.columns[field][0])
        return choose_reading(readings, separator) if readings else None, unit

    def read_amount(self, field: ImportField) -> Decimal | None:
        if (cell := self.get_value(field)) == "":
            return None
        amount, unit = self._parse_number(field, cell)
        if amount is None or amount > MAX_AMOUNT or (unit and not is_currency(unit)):
            self.report_problem(field, ProblemCode.INVALID_NUMBER, cell)
            return None
        unit = unit or self.formats.header_currencies[self.columns[field][0]]
        is_foreign = unit and not is_workspace_currency(unit, self.currency)
        if is_foreign and field not in self._foreign_currency_fields:
            self._foreign_currency_fields.add(field)
            self.report_problem(field, ProblemCode.FOREIGN_CURRENCY, cell)
        return amount.quantize(CENT, ROUND_HALF_UP)

    def read_weight_grams(self) -> int | None:
        if (cell := self.get_value(ImportField.WEIGHT)) == "":
            return None
        weight, unit_text = self._parse_number(ImportField.WEIGHT, cell)
        unit = find_weight_unit(unit_text) if unit_text else self.formats.weight_unit
        if weight is not None and not unit_text and unit is None:
            # The question about the unit is open.
            return None
        if weight is None or unit is None or weight * GRAMS_PER_UNIT[unit] > MAX_WEIGHT_GRAMS:
            self.report_problem(ImportField.WEIGHT, ProblemCode.INVALID_NUMBER, cell)
            return None
        return int((weight * GRAMS_PER_UNIT[unit]).to_integral_value(ROUND_HALF_UP))

    def read_quantity(self) -> int:
        if (cell := self.get_value(ImportField.QUANTITY)) == "":
            return 1
        quantity, _ = self._parse_number(ImportField.QUANTITY, cell)
        if quantity is None or quantity != int(quantity):
            self.report_problem(ImportField.QUANTITY, ProblemCode.INVALID_NUMBER, cell)
            return 1
        return int(quantity)

    def read_date(self, field: ImportField) -> datetime | None:
        if not (text := self.get_text(field)):
            return None
        if not (readings := parse_date(text)):
            self.report_problem(field, ProblemCode.INVALID_DATE, text)
            return None
        return choose_reading(readings, self.formats.date_orders.get(self.columns[field][0]))
