from enum import StrEnum, auto
from typing import NamedTuple

from kitcall.imports.fields import ImportField

MAX_QUOTED_LENGTH = 60


class ProblemCode(StrEnum):
    EXTRA_CELLS = auto()
    MISSING_NAME = auto()
    TOTALS_ROW = auto()
    INVALID_NAME = auto()
    INVALID_TAG = auto()
    DUPLICATE_ITEM = auto()
    TOO_LONG = auto()
    ROUNDED_CODE = auto()
    INVALID_NUMBER = auto()
    INVALID_DATE = auto()
    FOREIGN_CURRENCY = auto()
    UNKNOWN_STATUS = auto()
    MISSING_HOLDER = auto()
    STATUS_KEPT = auto()
    TAG_CHANGED = auto()
    SHARED_CODE = auto()
    CODE_USED = auto()
    TOO_MANY_CODES = auto()
    INVALID_NFC_UID = auto()
    AMBIGUOUS_CASE = auto()
    CASE_CYCLE = auto()


ROW_SKIPPING_MESSAGES = {
    ProblemCode.EXTRA_CELLS: (
        "The row has more cells than the header. Put quotes around text that contains a separator."
    ),
    ProblemCode.MISSING_NAME: "The row has no name.",
    ProblemCode.TOTALS_ROW: "“{}” is a row of totals.",
    ProblemCode.INVALID_NAME: "“{}” is longer than 200 characters.",
    ProblemCode.INVALID_TAG: (
        "“{}” can't be a tag: it is over 100 characters, or the spreadsheet has rounded it."
    ),
    ProblemCode.DUPLICATE_ITEM: "This is the same item as in row {}.",
}
WARNING_MESSAGES = {
    ProblemCode.TOO_LONG: "“{}” is too long, so it is left out.",
    ProblemCode.ROUNDED_CODE: (
        "The spreadsheet has rounded “{}”, so it is left out. Format the column as text."
    ),
    ProblemCode.INVALID_NUMBER: "“{}” isn't a number that fits here, so it is left out.",
    ProblemCode.INVALID_DATE: "“{}” isn't a complete date, so it is left out.",
    ProblemCode.FOREIGN_CURRENCY: (
        "“{}” isn't in your workspace's currency. Amounts in this column are not converted."
    ),
    ProblemCode.UNKNOWN_STATUS: "Kitcall has no status “{}”, so it goes into the item's note.",
    ProblemCode.MISSING_HOLDER: "The row doesn't say who has the item, so it arrives as available.",
    ProblemCode.STATUS_KEPT: "The item is already in Kitcall and keeps its status and holder.",
    ProblemCode.TAG_CHANGED: "This replaces the item's tag “{}”. The old tag still scans.",
    ProblemCode.SHARED_CODE: "“{}” is on several rows, so it can't identify this item.",
    ProblemCode.CODE_USED: "“{}” belongs to another item, so it is left out.",
    ProblemCode.TOO_MANY_CODES: "The item has no room for another code, so “{}” is left out.",
    ProblemCode.INVALID_NFC_UID: "“{}” isn't the ID of an NFC sticker, so it is left out.",
    ProblemCode.AMBIGUOUS_CASE: "Several items are called “{}”. Use the case's tag instead.",
    ProblemCode.CASE_CYCLE: "“{}” is inside this item, so it can't be its case.",
}


class Problem(NamedTuple):
    row_number: int
    field: ImportField | None
    code: ProblemCode
    value: str = ""

    @property
    def is_row_skipped(self) -> bool:
        return self.code in ROW_SKIPPING_MESSAGES

    def format_message(self) -> str:
        template = ROW_SKIPPING_MESSAGES.get(self.code) or WARNING_MESSAGES[self.code]
        is_long = len(self.value) > MAX_QUOTED_LENGTH
        return template.format(f"{self.value[:MAX_QUOTED_LENGTH]}…" if is_long else self.value)
