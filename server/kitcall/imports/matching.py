"""Finds the item that each row describes: by tag, else by code or serial, else by its id."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from uuid import UUID, uuid4

from kitcall.core.text import fold_text
from kitcall.imports.fields import ImportField
from kitcall.imports.inventory import GENERATED_TAG_PREFIX, Inventory, StoredItem
from kitcall.imports.problems import Problem, ProblemCode
from kitcall.imports.rows import ImportRow
from kitcall.items.code_keys import normalize_code

GENERATED_TAG = re.compile(rf"{GENERATED_TAG_PREFIX}([0-9]{{1,9}})")
# EAN and UPC barcodes identify a product, of which a team can own several.
PRODUCT_BARCODE = re.compile(r"[0-9]{8}|[0-9]{12,14}")


def count_code_keys(rows: Sequence[ImportRow]) -> Counter[str]:
    """Count the items on which each code appears, as a tag or as a code."""
    claims = {
        (normalize_code(code), row.asset_tag.upper() or row.number)
        for row in rows
        for code in (row.asset_tag, *row.codes)
        if code
    }
    return Counter(key for key, _ in claims)


def get_serial_key(row: ImportRow) -> str:
    return str(row.values.get("serial", "")).upper()


class RowMatcher:
    def __init__(self, rows: Sequence[ImportRow], inventory: Inventory) -> None:
        self.rows = rows
        self.inventory = inventory
        self.code_key_counts = count_code_keys(rows)
        self.serial_counts = Counter(map(get_serial_key, rows))
        self.items_by_serial: dict[str, list[StoredItem]] = defaultdict(list)
        for item in inventory.items.values():
            if item.serial:
                self.items_by_serial[item.serial.upper()].append(item)

    def match_rows(self, problems: list[Problem]) -> list[tuple[ImportRow, UUID]]:
        """Pair each row with the id of its item, stored or new. A repeated item is skipped."""
        tag_keys = [normalize_code(row.asset_tag) for row in self.rows]
        tag_owner_ids = [self.inventory.item_ids_by_key.get(key) for key in tag_keys]
        # A match by tag outranks every other match, even one from an earlier row.
        reserved_ids = set(tag_owner_ids)
        row_numbers: dict[UUID | str, int] = {}
        matches: list[tuple[ImportRow, UUID]] = []

        for row, tag_key, item_id in zip(self.rows, tag_keys, tag_owner_ids, strict=True):
            if item_id is None:
                free_ids = (id_ for id_ in self.find_candidate_ids(row) if id_ not in reserved_ids)
                # An untagged row under a new id could not be found by the next import.
                item_id = next(free_ids, None) or (uuid4() if tag_key else row.default_id)
            if first_number := row_numbers.get(item_id) or row_numbers.get(tag_key):
                code = ProblemCode.DUPLICATE_ITEM
                problems.append(Problem(row.number, ImportField.ASSET_TAG, code, str(first_number)))
                continue
            reserved_ids.add(item_id)
            row_numbers[item_id] = row_numbers[tag_key or item_id] = row.number
            matches.append((row, item_id))
        return matches

    def find_candidate_ids(self, row: ImportRow) -> Iterator[UUID]:
        """Yield the ids that a row without a known tag can have, the most certain first."""
        serial = get_serial_key(row)
        for key in map(normalize_code, row.codes):
            item_id = self.inventory.item_ids_by_key.get(key)
            if item_id is None or self.code_key_counts[key] > 1:
                continue
            item = self.inventory.items[item_id]
            has_other_serial = serial and item.serial and serial != item.serial.upper()
            is_other_unit = PRODUCT_BARCODE.fullmatch(key) and has_other_tag(row, item)
            if not has_other_serial and not is_other_unit:
                yield item_id

        items = self.items_by_serial.get(serial, [])
        if len(items) == 1 and self.serial_counts[serial] == 1:
            # Two manufacturers can use one serial.
            has_same_name = fold_text(items[0].name) == fold_text(row.values["name"])
            if has_same_name or not has_other_tag(row, items[0]):
                yield items[0].id
        yield row.default_id


def has_other_tag(row: ImportRow, item: StoredItem) -> bool:
    return bool(row.asset_tag) and not GENERATED_TAG.fullmatch(item.asset_tag)
