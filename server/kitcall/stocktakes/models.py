from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from kitcall.core.models import JSON_TYPE, WorkspaceRecord


class Stocktake(WorkspaceRecord, table=True):
    """The result of counting one location or case, as the phone saw it."""

    __table_args__ = (Index(None, "workspace_id", "finished_at", "id"),)

    # The location, or the case's name at that time.
    name: str
    # None if a location was counted.
    case_id: UUID | None = None
    found_item_ids: list[str] = Field(sa_type=JSON_TYPE)
    missing_item_ids: list[str] = Field(sa_type=JSON_TYPE)
    checked_out_item_ids: list[str] = Field(sa_type=JSON_TYPE)
    unexpected_item_ids: list[str] = Field(sa_type=JSON_TYPE)
    # The unexpected items that were moved here afterwards.
    moved_item_ids: list[str] = Field(default_factory=list, sa_type=JSON_TYPE)
    created_by: UUID
    finished_at: datetime
