from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from kitcall.core.schemas import ApiModel
from kitcall.items.models import ItemStatus


class BoardFilter(StrEnum):
    """An item status, or the checked-out items that are past their due time."""

    AVAILABLE = auto()
    CHECKED_OUT = auto()
    IN_REPAIR = auto()
    RETIRED = auto()
    OVERDUE = auto()


class BoardItem(ApiModel):
    id: UUID
    name: str
    asset_tag: str
    serial: str | None
    category: str
    location: str
    photo_url: str | None
    is_case: bool
    status: ItemStatus


class BoardRow(ApiModel):
    item: BoardItem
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
