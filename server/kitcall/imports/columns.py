"""Decides which field each column fills."""

from collections import defaultdict
from collections.abc import Sequence

from kitcall.core.errors import InvalidInputError
from kitcall.core.text import fold_text
from kitcall.imports.dates import parse_date
from kitcall.imports.fields import HEADER_KEYS, MULTI_COLUMN_FIELDS, ImportField, build_header_key
from kitcall.imports.table import Sheet

ColumnFields = Sequence[ImportField | None]
ColumnIndexes = dict[ImportField, list[int]]

SNIPE_IT_HOLDER_TYPES = {"user", "location", "asset"}
SHELF_TRACKING_TYPES = {"individual", "quantity_tracked"}
SAMPLE_COUNT = 100


def match_columns(sheet: Sheet) -> list[ImportField | None]:
    header_keys = [get_header_key(sheet, index) for index in range(len(sheet.headers))]
    column_fields: list[ImportField | None] = [None] * len(header_keys)
    for field, field_keys in HEADER_KEYS.items():
        # Of two columns with one header, the one that has values comes first.
        candidates = sorted(
            (field_keys.index(key), not sheet.get_samples(index, 1), index)
            for index, key in enumerate(header_keys)
            if key in field_keys and column_fields[index] is None
        )
        for _, _, index in candidates if field in MULTI_COLUMN_FIELDS else candidates[:1]:
            column_fields[index] = field
    return column_fields


def get_header_key(sheet: Sheet, column_index: int) -> str:
    """Return the header's key. Only their values tell what `Type` and `Checked out` mean."""
    key = build_header_key(sheet.headers[column_index])
    if key not in ("type", "checkedout"):
        return key
    values = set(map(fold_text, sheet.get_samples(column_index, SAMPLE_COUNT)))
    if key == "checkedout":
        return "" if any(map(parse_date, values)) else key
    if values <= SHELF_TRACKING_TYPES:
        return ""
    return HEADER_KEYS[ImportField.HOLDER_TYPE][0] if values <= SNIPE_IT_HOLDER_TYPES else key


def index_columns(sheet: Sheet, column_fields: ColumnFields) -> ColumnIndexes:
    """Return the column indexes of each field, or refuse a match that does not fit the sheet."""
    if len(column_fields) != len(sheet.headers):
        message = f"columnFields has {len(column_fields)} entries for {len(sheet.headers)} columns"
        raise InvalidInputError("invalid_input", message, field="columnFields")

    indexes: ColumnIndexes = defaultdict(list)
    for index, field in enumerate(column_fields):
        if field is None:
            continue
        if field in indexes and field not in MULTI_COLUMN_FIELDS:
            message = f"columnFields names {field} more than once"
            raise InvalidInputError("invalid_input", message, field="columnFields")
        indexes[field].append(index)
    return dict(indexes)
