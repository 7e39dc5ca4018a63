"""An uploaded file's cells, and the split into headers and data rows."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from kitcall.core.errors import InvalidInputError
from kitcall.imports.fields import KNOWN_HEADER_KEYS, build_header_key

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
MAX_HEADER_ROW_NUMBER = 50
NO_HEADER_ROW = 0

# A workbook's fractional number stays a float, because 1.234 as text has two readings.
Cell = str | float
Row = Sequence[Cell]


@dataclass(frozen=True)
class Table:
    # Blank rows are kept, so that an index plus one is the row number that a spreadsheet shows.
    rows: list[Row]
    # None for a workbook.
    encoding: str | None
    # None and empty for a text file.
    sheet_name: str | None
    sheet_names: list[str]


@dataclass(frozen=True)
class Sheet:
    header_row_number: int
    headers: list[str]
    rows_by_number: dict[int, Row]

    def iterate_column(self, column_index: int) -> Iterator[tuple[int, Cell]]:
        """Yield the row number and the value of each cell that is not blank."""
        for row_number, row in self.rows_by_number.items():
            if column_index < len(row) and row[column_index] != "":
                yield row_number, row[column_index]

    def get_samples(self, column_index: int, sample_count: int) -> list[str]:
        return [str(cell) for _, cell in islice(self.iterate_column(column_index), sample_count)]


def count_known_headers(row: Row) -> int:
    return len({build_header_key(str(cell)) for cell in row} & KNOWN_HEADER_KEYS)


def count_filled_cells(row: Row) -> int:
    return len(row) - row.count("")


def find_header_row_number(rows: Sequence[Row]) -> int:
    """Return the row with the most known headers, or else the first of the fullest rows."""
    candidates = rows[:MAX_HEADER_ROW_NUMBER]
    scores = list(map(count_known_headers, candidates))
    if not any(scores):
        scores = list(map(count_filled_cells, candidates))
    return scores.index(max(scores)) + 1


def build_sheet(table: Table, header_row_number: int | None) -> Sheet:
    if header_row_number is None:
        header_row_number = find_header_row_number(table.rows)
    if header_row_number > len(table.rows):
        message = f"headerRowNumber {header_row_number} is past the last row, {len(table.rows)}"
        raise InvalidInputError("invalid_input", message, field="headerRowNumber")

    header_row = () if header_row_number == NO_HEADER_ROW else table.rows[header_row_number - 1]
    # A printed list repeats its header row on each page.
    rows_by_number = {
        row_number: row
        for row_number, row in enumerate(table.rows[header_row_number:], header_row_number + 1)
        if count_filled_cells(row) and row != header_row
    }
    if len(rows_by_number) > MAX_ROW_COUNT:
        raise build_row_count_error()

    headers = list(map(str, header_row))
    # In a text file, a cell beyond the headers comes from an unquoted separator.
    if table.sheet_name is not None or not headers:
        column_count = max(map(len, rows_by_number.values()), default=0)
        headers += [""] * (column_count - len(headers))
    return Sheet(header_row_number, headers, rows_by_number)


def build_row_count_error() -> InvalidInputError:
    return InvalidInputError(
        "too_many_rows", f"the file has more than {MAX_ROW_COUNT} rows", field="file"
    )
