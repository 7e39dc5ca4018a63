"""Writes rows as a CSV or XLSX download in which no cell opens as a formula."""

import csv
import io
from asyncio import to_thread
from collections.abc import AsyncIterable, Iterable, Iterator, Sequence
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from tempfile import TemporaryFile
from typing import IO, Any

import xlsxwriter  # type: ignore[import-untyped]
from fastapi.responses import StreamingResponse

from kitcall.core.downloads import build_download_headers
from kitcall.exports.formulas import escape_formula

# A datetime is aware, and already in the time zone that the reader expects.
CellValue = str | int | Decimal | datetime | None
SpreadsheetRow = Sequence[CellValue]

MAX_WORKSHEET_ROW_COUNT = 1_048_576
COLUMN_WIDTH = 20
CHUNK_BYTES = 256 * 1024


class SpreadsheetFormat(StrEnum):
    CSV = auto()
    XLSX = auto()


MEDIA_TYPES = {
    SpreadsheetFormat.CSV: "text/csv",
    SpreadsheetFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


def describe_responses(*formats: SpreadsheetFormat) -> dict[int | str, dict[str, Any]]:
    """Return a route's `responses`, so that the OpenAPI file names the media types."""
    return {200: {"content": {MEDIA_TYPES[format_]: {} for format_ in formats}}}


class CsvWriter:
    def __init__(self, output: IO[bytes], headers: Sequence[str]) -> None:
        # Without the byte order mark, Excel reads the file in a local code page.
        self._text = io.TextIOWrapper(output, encoding="utf-8-sig", newline="")
        self._writer = csv.writer(self._text)
        self._writer.writerow(headers)

    def write_rows(self, rows: Iterable[SpreadsheetRow]) -> None:
        self._writer.writerows(map(self._format_cell, row) for row in rows)

    def _format_cell(self, value: CellValue) -> CellValue:
        if isinstance(value, datetime):
            return value.isoformat(sep=" ", timespec="seconds")
        return escape_formula(value) if isinstance(value, str) else value

    def finish(self) -> None:
        self._text.detach()


class XlsxWriter:
    def __init__(self, output: IO[bytes], headers: Sequence[str]) -> None:
        self._headers = headers
        options = {"constant_memory": True, "remove_timezone": True}
        self._workbook = xlsxwriter.Workbook(output, options)
        self._header_format = self._workbook.add_format({"bold": True, "bg_color": "#EAF1FB"})
        # The text format keeps leading zeros, and keeps text from turning into a formula on edit.
        self._text_format = self._workbook.add_format({"num_format": "@"})
        self._amount_format = self._workbook.add_format({"num_format": "#,##0.00"})
        self._time_format = self._workbook.add_format({"num_format": "yyyy-mm-dd hh:mm"})
        self._add_worksheet()

    def _add_worksheet(self) -> None:
        self._worksheet = self._workbook.add_worksheet()
        self._worksheet.set_column(0, len(self._headers) - 1, COLUMN_WIDTH)
        self._worksheet.freeze_panes(1, 0)
        self._worksheet.write_row(0, 0, self._headers, self._header_format)
        self._row_index = 1

    def write_rows(self, rows: Iterable[SpreadsheetRow]) -> None:
        for row in rows:
            if self._row_index == MAX_WORKSHEET_ROW_COUNT:
                self._add_worksheet()
            for column_index, value in enumerate(row):
                self._write_cell((self._row_index, column_index), value)
            self._row_index += 1

    def _write_cell(self, position: tuple[int, int], value: CellValue) -> None:
        if isinstance(value, datetime):
            self._worksheet.write_datetime(*position, value, self._time_format)
        elif isinstance(value, Decimal):
            self._worksheet.write_number(*position, value, self._amount_format)
        elif isinstance(value, int):
            self._worksheet.write_number(*position, value)
        elif value:
            # A string cell is never a formula. Only text that looks escaped is escaped again.
            text = escape_formula(value) if value.startswith("'") else value
            self._worksheet.write_string(*position, text, self._text_format)

    def finish(self) -> None:
        self._workbook.close()


async def build_spreadsheet_response(
    spreadsheet_format: SpreadsheetFormat,
    headers: Sequence[str],
    batches: AsyncIterable[Iterable[SpreadsheetRow]],
    *,
    file_stem: str,
) -> StreamingResponse:
    """Write to a temporary file first, so that a slow download holds no database connection."""
    output = TemporaryFile()  # noqa: SIM115
    writer_class = CsvWriter if spreadsheet_format is SpreadsheetFormat.CSV else XlsxWriter
    writer = writer_class(output, headers)
    async for rows in batches:
        await to_thread(writer.write_rows, rows)
    await to_thread(writer.finish)

    return StreamingResponse(
        read_and_close(output),
        media_type=MEDIA_TYPES[spreadsheet_format],
        headers=build_download_headers(file_stem, spreadsheet_format),
    )


def read_and_close(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTES):
            yield chunk
