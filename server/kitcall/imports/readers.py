"""Reads a CSV or XLSX file into a Table."""

import csv
import io
import re
import zipfile
from collections.abc import Iterable, Iterator
from datetime import datetime, time
from itertools import islice
from typing import Any

import charset_normalizer
import clevercsv
import openpyxl
from openpyxl.utils.escape import unescape

from kitcall.core.body_limit import MEBIBYTE
from kitcall.core.errors import ApiError, InvalidInputError, TooLargeError
from kitcall.imports.models import TextEncoding
from kitcall.imports.table import (
    MAX_COLUMN_COUNT,
    MAX_HEADER_ROW_NUMBER,
    MAX_ROW_COUNT,
    Cell,
    Row,
    Table,
    build_row_count_error,
    count_filled_cells,
    count_known_headers,
)

MAX_UNPACKED_BYTES = 200 * MEBIBYTE
MAX_SHEET_ROW_COUNT = 1_048_576
ZIP_SIGNATURE = b"PK\x03\x04"
# An .xls file and an encrypted .xlsx file are both OLE containers.
UNSUPPORTED_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"%PDF", b"\x89PNG", b"\xff\xd8\xff")
# Single-byte code pages cannot be told apart reliably, so the others have to be chosen.
DETECTED_ENCODINGS = ["utf_8", "utf_16", "utf_32", "cp1252"]
DELIMITERS = [",", ";", "\t", "|"]
DIALECT_SAMPLE_LENGTH = 4000
ZERO_PADDED_FORMAT = re.compile(r"0{2,30}")


def read_table(content: bytes, *, encoding: TextEncoding | None, sheet_name: str | None) -> Table:
    if content.startswith(UNSUPPORTED_SIGNATURES):
        raise build_file_error("unsupported_file", "the file is neither CSV nor unencrypted XLSX")
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content, sheet_name)
    return read_text_file(content, encoding)


def build_file_error(code: str, message: str) -> InvalidInputError:
    return InvalidInputError(code, message, field="file")


def collect_rows(rows: Iterable[Iterable[Cell]]) -> list[Row]:
    """Trim the cells, and stop as soon as a limit is exceeded."""
    collected_rows: list[Row] = []
    # Most columns repeat a few values, which then share one object.
    shared_cells: dict[Cell, Cell] = {}
    filled_row_count = 0
    for raw_row in islice(rows, MAX_SHEET_ROW_COUNT):
        row = tuple([shared_cells.setdefault(cell, cell) for cell in map(trim_cell, raw_row)])
        is_filled = count_filled_cells(row) > 0
        filled_row_count += is_filled
        if filled_row_count > MAX_ROW_COUNT + MAX_HEADER_ROW_NUMBER:
            raise build_row_count_error()
        if count_filled_cells(row[MAX_COLUMN_COUNT:]):
            message = f"row {len(collected_rows) + 1} has more than {MAX_COLUMN_COUNT} columns"
            raise build_file_error("too_many_columns", message)
        collected_rows.append(row[:MAX_COLUMN_COUNT] if is_filled else ())
    if not filled_row_count:
        raise build_file_error("empty_file", "the file has no rows")
    return collected_rows


def trim_cell(cell: Cell) -> Cell:
    if isinstance(cell, float):
        return cell
    return cell.replace("\x00", "").strip().strip("\ufeff\u200b\x1a")


def read_text_file(content: bytes, encoding: TextEncoding | None) -> Table:
    encodings = [encoding.value] if encoding else DETECTED_ENCODINGS
    # The threshold is raised because tags and serials look like noise to the detector.
    matches = charset_normalizer.from_bytes(content, cp_isolation=encodings, threshold=1)
    if not matches:
        message = f"the file is not text in any of the encodings {', '.join(encodings)}"
        raise build_file_error("unknown_encoding", message)

    # The detector's own ranking can prefer Windows-1252 for valid UTF-8, which garbles it.
    match = max(matches, key=lambda match: match.encoding.startswith("utf"))
    lines = io.StringIO(str(match).replace("\x00", ""), newline=None)
    sample = lines.read(DIALECT_SAMPLE_LENGTH)
    dialect = clevercsv.Detector().detect(sample, delimiters=DELIMITERS) if sample else None
    delimiter = dialect.delimiter if dialect and dialect.delimiter else ","
    lines.seek(0)
    return Table(collect_rows(iterate_csv_rows(lines, delimiter)), match.encoding, None, [])


def iterate_csv_rows(lines: Iterable[str], delimiter: str) -> Iterator[list[str]]:
    row_count = 0
    try:
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            row_count += 1
            yield row
    except csv.Error as error:
        message = f"row {row_count + 1} has unbalanced quotation marks: {error}"
        raise build_file_error("malformed_csv", message) from error


def read_workbook(content: bytes, sheet_name: str | None) -> Table:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_BYTES:
                message = f"the workbook unpacks to more than {MAX_UNPACKED_BYTES} bytes"
                raise TooLargeError("file_too_large", message, field="file")
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        return read_worksheet(workbook.worksheets, sheet_name)
    except ApiError:
        raise
    # openpyxl has no error type of its own: a damaged part raises whatever its parser meets.
    except Exception as error:
        raise build_file_error("unsupported_file", "the file is not a valid XLSX file") from error


def read_worksheet(worksheets: list[Any], sheet_name: str | None) -> Table:
    """Read `sheet_name`, or else the visible sheet that has the most known headers."""
    visible_sheets = {sheet.title: sheet for sheet in worksheets if sheet.sheet_state == "visible"}
    if sheet_name is None:
        sheet_name = max(visible_sheets, key=lambda name: score_worksheet(visible_sheets[name]))
    if sheet_name not in visible_sheets:
        message = f"the workbook has no sheet {sheet_name!r}"
        raise InvalidInputError("invalid_input", message, field="sheetName")
    rows = collect_rows(iterate_worksheet_rows(visible_sheets[sheet_name]))
    return Table(rows, None, sheet_name, list(visible_sheets))


def score_worksheet(worksheet: Any) -> tuple[int, bool]:
    rows = list(islice(iterate_worksheet_rows(worksheet), MAX_HEADER_ROW_NUMBER))
    return max(map(count_known_headers, rows), default=0), any(map(count_filled_cells, rows))


def iterate_worksheet_rows(worksheet: Any) -> Iterator[list[Cell]]:
    # Some programs declare a wrong size, which would cut rows off.
    worksheet.reset_dimensions()
    for row in worksheet.iter_rows():
        cells = list(map(convert_workbook_cell, row))
        while cells and cells[-1] == "":
            cells.pop()
        yield cells


def convert_workbook_cell(cell: Any) -> Cell:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, str):
        return unescape(value).encode(errors="replace").decode() if "_x" in value else value
    if isinstance(value, datetime):
        return value.date().isoformat() if value.time() == time.min else value.isoformat()
    if isinstance(value, float) and not value.is_integer():
        return value
    if isinstance(value, int | float) and not isinstance(value, bool):
        # The tag 007 is stored as the number 7 with the format 000.
        is_padded = ZERO_PADDED_FORMAT.fullmatch(cell.number_format)
        return str(int(value)).zfill(len(cell.number_format) if is_padded else 0)
    return str(value)
