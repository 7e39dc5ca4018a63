from dataclasses import dataclass, field, fields
from decimal import Decimal
from uuid import UUID


@dataclass(slots=True)
class ItemValues:
    """The Item columns that an import writes, with their defaults for a new item."""

    name: str = ""
    asset_tag: str = ""
    serial: str | None = None
    category: str = ""
    location: str = ""
    codes: list[str] = field(default_factory=list)
    nfc_uid: str | None = None
    is_case: bool = False
    parent_case_id: UUID | None = None
    day_rate: Decimal | None = None
    replacement_value: Decimal | None = None
    weight_grams: int | None = None
    origin_country: str | None = None


COLUMN_NAMES = [column.name for column in fields(ItemValues)]
