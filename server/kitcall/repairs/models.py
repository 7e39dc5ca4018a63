from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from kitcall.core.models import WorkspaceRecord, build_enum_type


class TicketStatus(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    FIXED = auto()
    SCRAPPED = auto()


UNRESOLVED_TICKET_STATUSES = (TicketStatus.OPEN, TicketStatus.IN_PROGRESS)


class RepairTicket(WorkspaceRecord, table=True):
    __tablename__ = "repair_ticket"
    __table_args__ = (
        Index(None, "workspace_id", "item_id"),
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "workspace_id", "status", "created_at", "id"),
    )

    item_id: UUID
    issue: str
    status: TicketStatus = Field(default=TicketStatus.OPEN, sa_type=build_enum_type(TicketStatus))
    photo_url: str | None = None
    created_by: UUID
    created_at: datetime
