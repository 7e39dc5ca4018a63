from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from kitcall.core.models import WorkspaceRecord, WorkspaceTable, build_enum_type
from kitcall.crew.models import PersonType


class CheckoutState(StrEnum):
    OPEN = auto()
    PARTIAL = auto()
    CLOSED = auto()


class LineStatus(StrEnum):
    OUT = auto()
    # A missing item stays open on its checkout until it is found or retired.
    MISSING = auto()
    RETURNED = auto()
    DAMAGED = auto()
    HANDED_OVER = auto()
    RETIRED = auto()


OPEN_LINE_STATUSES = (LineStatus.OUT, LineStatus.MISSING)


class Checkout(WorkspaceRecord, table=True):
    __table_args__ = (
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "workspace_id", "state", "created_at", "id"),
        Index(None, "workspace_id", "shoot_id", postgresql_where=text("shoot_id IS NOT NULL")),
        Index(None, "workspace_id", "due_at", "id", postgresql_where=text("closed_at IS NULL")),
    )

    assignee_id: UUID
    assignee_type: PersonType = Field(sa_type=build_enum_type(PersonType))
    shoot_id: UUID | None = None
    # Set if this checkout is the pickup of a kit for the shoot.
    kit_id: UUID | None = None
    due_at: datetime | None = None
    state: CheckoutState = Field(default=CheckoutState.OPEN, sa_type=build_enum_type(CheckoutState))
    created_by: UUID
    created_at: datetime
    closed_at: datetime | None = None
    client_op_id: str | None = None


class CheckoutLine(WorkspaceTable, table=True):
    __tablename__ = "checkout_line"
    __table_args__ = (
        # An item is on at most one open checkout.
        Index(
            None, "workspace_id", "item_id", unique=True, postgresql_where=text("closed_at IS NULL")
        ),
    )

    checkout_id: UUID = Field(primary_key=True)
    item_id: UUID = Field(primary_key=True)
    # Copied from the item, so that the line stays readable after the item is deleted.
    item_name: str
    asset_tag: str
    status: LineStatus = Field(sa_type=build_enum_type(LineStatus))
    closed_at: datetime | None = None
