from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from kitcall.core.models import JSON_TYPE, WorkspaceRecord, build_enum_type


class ImportState(StrEnum):
    UPLOADED = auto()
    RUNNING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class InventoryImport(WorkspaceRecord, table=True):
    """An uploaded spreadsheet. Its cells are in the storage directory."""

    __tablename__ = "inventory_import"
    __table_args__ = (Index(None, "state", "created_at"),)

    file_name: str
    state: ImportState = Field(default=ImportState.UPLOADED, sa_type=build_enum_type(ImportState))
    created_by: UUID
    created_at: datetime
    # An ImportOptions, set when the import starts.
    options: dict[str, Any] = Field(default_factory=dict, sa_type=JSON_TYPE)
    # An ImportCounts, set when the import succeeds.
    counts: dict[str, Any] = Field(default_factory=dict, sa_type=JSON_TYPE)
    error_message: str | None = None
