"""Turns a sheet's rows into item values, without looking at the workspace's items."""

import re
from collections import Counter
from dataclasses import dataclass, field, replace
from typing import Any
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from kitcall.accounts.models import Workspace
from kitcall.core.errors import InvalidInputError
from kitcall.core.text import fold_text
from kitcall.imports.cells import MAX_LINE_LENGTH, ROUNDED_NUMBER, CellReader
from kitcall.imports.columns import ColumnFields, ColumnIndexes, index_columns, match_columns
from kitcall.imports.custody import YES_WORDS, Custody, read_custody
from kitcall.imports.fields import ImportField
from kitcall.imports.formats import resolve_formats
from kitcall.imports.problems import Problem, ProblemCode
from kitcall.imports.schemas import ImportOptions, ImportQuestion
from kitcall.imports.table import MAX_ROW_COUNT, Sheet, count_filled_cells
from kitcall.items.code_keys import normalize_code

MAX_TAG_LENGTH = 100
MAX_NOTE_LENGTH = 5000
TOTALS_LABEL = re.compile(r"((grand |sub-?)?totals?|sum|(gesamt)?summe|gesamt|suma):?", re.I)
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.I)


@dataclass(slots=True)
class ImportRow:
    number: int
    # The Item columns whose cells are filled. A blank cell never erases a value.
    values: dict[str, Any]
    asset_tag: str
    codes: list[str]
    nfc_uid: str
    kit_name: str
    note: str
    custody: Custody
    # The id that the row's item gets if it is new. A later import of the row finds it by that id.
    default_id: UUID


@dataclass
class ParsedSheet:
    column_fields: ColumnFields
    columns: ColumnIndexes
    questions: list[ImportQuestion]
    problems: list[Problem]
    rows: list[ImportRow] = field(default_factory=list)
    quantity_row_count: int = 0


def parse_sheet(sheet: Sheet, options: ImportOptions, workspace: Workspace) -> ParsedSheet:
    column_fields = match_columns(sheet) if options.column_fields is None else options.column_fields
    columns = index_columns(sheet, column_fields)
    formats = resolve_formats(sheet, columns, options)
    reader = CellReader(columns, formats, workspace.currency)
    parsed = ParsedSheet(column_fields, columns, formats.questions, reader.problems)
    occurrence_counts: Counter[UUID] = Counter()

    for row_number, cells in sheet.rows_by_number.items():
        reader.move_to_row(row_number, cells)
        if not check_row(reader, len(sheet.headers)):
            continue
        quantity = reader.read_quantity()
        parsed.quantity_row_count += quantity > 1
        unit_count = max(quantity, 1) if options.is_one_item_per_unit else 1
        if len(parsed.rows) + unit_count > MAX_ROW_COUNT:
            message = (
                f"the quantity in row {row_number} takes the import past {MAX_ROW_COUNT} items"
            )
            raise InvalidInputError("too_many_units", message, field="isOneItemPerUnit")

        row = read_row(reader, workspace, quantity if unit_count == 1 else 1)
        # Identical rows are separate items, told apart by their order.
        occurrence_counts[row.default_id] += 1
        if (occurrence_count := occurrence_counts[row.default_id]) > 1:
            row.default_id = uuid5(row.default_id, f"occurrence {occurrence_count}")
        parsed.rows += [row, *(build_unit_row(row, index) for index in range(1, unit_count))]
    return parsed


def get_name(reader: CellReader) -> str:
    if name := reader.get_text(ImportField.NAME):
        return name
    manufacturer, model = map(reader.get_text, (ImportField.MANUFACTURER, ImportField.MODEL))
    if model and not fold_text(model).startswith(fold_text(manufacturer)):
        return f"{manufacturer} {model}"
    return model


def check_row(reader: CellReader, column_count: int) -> bool:
    """Report the problem that keeps the row from being imported, if it has one."""
    name, tag = get_name(reader), reader.get_text(ImportField.ASSET_TAG)
    label = str(next(cell for cell in reader.row if cell != ""))
    if count_filled_cells(reader.row[column_count:]):
        reader.report_problem(None, ProblemCode.EXTRA_CELLS)
    elif TOTALS_LABEL.fullmatch(label) and not (name and tag):
        reader.report_problem(None, ProblemCode.TOTALS_ROW, label)
    elif not name:
        reader.report_problem(ImportField.NAME, ProblemCode.MISSING_NAME)
    elif len(name) > MAX_LINE_LENGTH:
        reader.report_problem(ImportField.NAME, ProblemCode.INVALID_NAME, name)
    elif len(tag) > MAX_TAG_LENGTH or ROUNDED_NUMBER.fullmatch(tag):
        reader.report_problem(ImportField.ASSET_TAG, ProblemCode.INVALID_TAG, tag)
    else:
        return True
    return False


def read_row(reader: CellReader, workspace: Workspace, quantity: int) -> ImportRow:
    custody = read_custody(reader, ZoneInfo(workspace.time_zone))
    values = {
        "name": get_name(reader),
        "serial": reader.read_serial(),
        "category": reader.read_line(ImportField.CATEGORY),
        "location": custody.location,
        "is_case": fold_text(reader.get_text(ImportField.IS_CASE)) in YES_WORDS or None,
        "day_rate": reader.read_amount(ImportField.DAY_RATE),
        "replacement_value": reader.read_amount(ImportField.REPLACEMENT_VALUE),
        "weight_grams": reader.read_weight_grams(),
        "origin_country": reader.read_line(ImportField.ORIGIN_COUNTRY),
    }
    tag, codes = reader.get_text(ImportField.ASSET_TAG), reader.read_codes()
    # Values, notes and the quantity can change while the row stays the same one.
    description = [str(values[name]) for name in ("name", "serial", "category", "location")]
    identity = [normalize_code(tag)] if tag else [*description, custody.case_reference, *codes]
    exported_id = reader.get_text(ImportField.ITEM_ID)
    return ImportRow(
        number=reader.row_number,
        values={name: value for name, value in values.items() if value not in (None, "")},
        asset_tag=tag,
        codes=codes,
        nfc_uid=reader.read_line(ImportField.NFC_UID),
        kit_name=reader.read_line(ImportField.KIT),
        note=build_note(reader, quantity, custody),
        custody=custody,
        default_id=UUID(exported_id)
        if UUID_PATTERN.fullmatch(exported_id)
        else uuid5(workspace.id, "\n".join(identity).casefold()),
    )


def build_note(reader: CellReader, quantity: int, custody: Custody) -> str:
    """Collect what an item has no field for."""
    unit = reader.read_line(ImportField.QUANTITY_UNIT)
    has_name = bool(reader.get_text(ImportField.NAME))
    purchased_at = reader.read_date(ImportField.PURCHASE_DATE)
    details = {
        "Quantity": "" if quantity == 1 else f"{quantity} {unit}".strip(),
        "Manufacturer": reader.read_line(ImportField.MANUFACTURER) if has_name else "",
        "Model": reader.read_line(ImportField.MODEL) if has_name else "",
        "Purchased": purchased_at.date().isoformat() if purchased_at else "",
        "Status": custody.unknown_status,
    }
    lines = [f"{label}: {value}" for label, value in details.items() if value]
    for text in reader.get_texts(ImportField.NOTES):
        if len("\n".join([*lines, text])) > MAX_NOTE_LENGTH:
            reader.report_problem(ImportField.NOTES, ProblemCode.TOO_LONG, text)
        else:
            lines.append(text)
    return "\n".join(lines)


def build_unit_row(row: ImportRow, unit_index: int) -> ImportRow:
    """Return a further unit of `row`. The tag, serial and codes stay with the first unit."""
    return replace(
        row,
        values={name: value for name, value in row.values.items() if name != "serial"},
        asset_tag="",
        codes=[],
        nfc_uid="",
        default_id=uuid5(row.default_id, f"unit {unit_index}"),
    )
