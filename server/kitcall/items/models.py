from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import ClassVar
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Column,
    Computed,
    ForeignKeyConstraint,
    Index,
    text,
)
from sqlmodel import Field

from kitcall.core.models import (
    JSON_TYPE,
    SORT_TEXT_TYPE,
    WorkspaceRecord,
    WorkspaceTable,
    build_enum_type,
)
from kitcall.crew.models import PersonType


class ItemStatus(StrEnum):
    AVAILABLE = auto()
    CHECKED_OUT = auto()
    IN_REPAIR = auto()
    RETIRED = auto()


class Item(WorkspaceRecord, table=True):
    # No index holds the status or the holder, so that a checkout can leave every index untouched.
    __table_args__ = (
        # A checkout does not change this column, so it can have an index. It is only for filters.
        Column(
            "inactive_status",
            build_enum_type(ItemStatus),
            Computed(
                "CASE WHEN status IN ('in_repair', 'retired') THEN status END", persisted=True
            ),
        ),
        Index(
            "ix_item_inactive_status",
            "workspace_id",
            "inactive_status",
            "sort_name",
            "id",
            postgresql_where=text("inactive_status IS NOT NULL"),
        ),
        CheckConstraint("(status = 'checked_out') = (holder_id IS NOT NULL)", name="holder"),
        Index(None, "workspace_id", "sort_name", "id", postgresql_include=["search_text"]),
        Index(None, "workspace_id", "category", "sort_name", "id"),
        Index(
            None,
            "workspace_id",
            "nfc_uid",
            unique=True,
            postgresql_where=text("nfc_uid IS NOT NULL"),
        ),
        Index(
            None,
            "workspace_id",
            "parent_case_id",
            postgresql_where=text("parent_case_id IS NOT NULL"),
        ),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )
    __mapper_args__: ClassVar = {"exclude_properties": ["inactive_status"]}

    name: str
    asset_tag: str
    serial: str | None = None
    category: str = ""
    location: str = ""
    # Old labels, URLs and manufacturer barcodes, as they were scanned.
    codes: list[str] = Field(default_factory=list, sa_type=JSON_TYPE)
    nfc_uid: str | None = None
    photo_url: str | None = None
    is_case: bool = False
    parent_case_id: UUID | None = None
    day_rate: Decimal | None = Field(default=None, max_digits=11, decimal_places=2)
    replacement_value: Decimal | None = Field(default=None, max_digits=11, decimal_places=2)
    weight_grams: int | None = None
    origin_country: str | None = None
    status: ItemStatus = Field(default=ItemStatus.AVAILABLE, sa_type=build_enum_type(ItemStatus))
    holder_id: UUID | None = None
    holder_type: PersonType | None = Field(default=None, sa_type=build_enum_type(PersonType))
    checkout_id: UUID | None = None
    updated_at: datetime
    # Both are derived by search.build_search_fields.
    sort_name: str = Field(default="", sa_type=SORT_TEXT_TYPE)
    search_text: str = ""


class ItemCode(WorkspaceTable, table=True):
    """The normalized form of an asset tag or extra code. A code identifies at most one item."""

    __tablename__ = "item_code"
    __table_args__ = (
        ForeignKeyConstraint(
            ["workspace_id", "item_id"],
            ["item.workspace_id", "item.id"],
            ondelete="CASCADE",
            deferrable=True,
            initially="DEFERRED",
        ),
        Index(None, "workspace_id", "item_id"),
    )

    key: str = Field(primary_key=True)
    item_id: UUID


class ItemCount(WorkspaceTable, table=True):
    """The number of items with one status and holder. Only triggers on `item` write it.

    They run once for each statement, so a bulk write must not send a statement for each item.
    """

    __tablename__ = "item_count"

    status: ItemStatus = Field(primary_key=True, sa_type=build_enum_type(ItemStatus))
    # The workspace's id for the items that nobody holds, because a key cannot be null.
    holder_id: UUID = Field(primary_key=True)
    value: int


class ItemEventKind(StrEnum):
    CREATED = auto()
    CHECKED_OUT = auto()
    RETURNED = auto()
    RETURNED_DAMAGED = auto()
    REPORTED_MISSING = auto()
    HANDED_OVER = auto()
    MOVED = auto()
    REPAIR_OPENED = auto()
    REPAIR_FIXED = auto()
    RETIRED = auto()
    RESTORED = auto()
    SOLD = auto()
    DELETED = auto()


class ItemEvent(WorkspaceTable, table=True):
    """One entry of an item's history. It outlives the item."""

    __tablename__ = "item_event"

    item_id: UUID = Field(primary_key=True)
    version: int = Field(primary_key=True, sa_type=BigInteger)
    position: int = Field(primary_key=True)
    kind: ItemEventKind = Field(sa_type=build_enum_type(ItemEventKind))
    occurred_at: datetime
    actor_id: UUID | None = None
    # The holder who took or returned the item, with their name at that time.
    person_id: UUID | None = None
    person_name: str | None = None
    checkout_id: UUID | None = None
    # The shoot's name, the repair's issue or the new location, depending on `kind`.
    detail: str | None = None
