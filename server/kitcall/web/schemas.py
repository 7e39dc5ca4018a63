from datetime import datetime
from enum import StrEnum, auto

from kitcall.core.schemas import ApiModel
from kitcall.items.schemas import ItemPublic


class BoardFilter(StrEnum):
    """An item status, or the checked-out items that are past their due time."""

    AVAILABLE = auto()
    CHECKED_OUT = auto()
    IN_REPAIR = auto()
    RETIRED = auto()
    OVERDUE = auto()


class BoardRow(ApiModel):
    item: ItemPublic
    holder_name: str | None
    due_at: datetime | None
    is_overdue: bool
    is_missing: bool


class BoardCounts(ApiModel):
    available: int
    checked_out: int
    in_repair: int
    retired: int
    overdue: int
