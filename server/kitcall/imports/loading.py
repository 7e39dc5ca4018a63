"""Takes a stored upload to its parsed rows. Every function blocks."""

from typing import NamedTuple

from kitcall.accounts.models import Workspace
from kitcall.core.settings import Settings
from kitcall.imports import storage
from kitcall.imports.models import InventoryImport
from kitcall.imports.readers import read_table
from kitcall.imports.rows import ParsedSheet, parse_sheet
from kitcall.imports.schemas import ImportOptions
from kitcall.imports.table import Sheet, Table, build_sheet


class LoadedFile(NamedTuple):
    table: Table
    sheet: Sheet
    parsed: ParsedSheet


def load_file(
    settings: Settings, workspace: Workspace, record: InventoryImport, options: ImportOptions
) -> LoadedFile:
    table = load_or_read_table(settings, record)
    sheet = build_sheet(table, options.header_row_number)
    return LoadedFile(table, sheet, parse_sheet(sheet, options, workspace))


def load_or_read_table(settings: Settings, record: InventoryImport) -> Table:
    directory = storage.get_import_directory(settings, record)
    table = storage.load_table(directory)
    if table is None:
        content = storage.read_upload(directory)
        table = read_table(content, encoding=record.encoding, sheet_name=record.sheet_name)
        storage.write_table(directory, table)
    return table
