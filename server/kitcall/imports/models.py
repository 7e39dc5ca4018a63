from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index
from sqlmodel import Field

from kitcall.core.models import JSON_TYPE, WorkspaceRecord, build_enum_type


class TextEncoding(StrEnum):
    UTF_8 = auto()
    UTF_16_LE = auto()
    CP1252 = auto()
    MAC_ROMAN = auto()
    CP850 = auto()
    CP1250 = auto()
    CP1251 = auto()
    CP932 = auto()
    GB18030 = auto()


class ImportState(StrEnum):
    UPLOADED = auto()
    RUNNING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class InventoryImport(WorkspaceRecord, table=True):
    """An uploaded spreadsheet. The file is in the storage directory."""

    __tablename__ = "inventory_import"
    __table_args__ = (Index(None, "state", "created_at"),)

    file_name: str
    # The admin's choices. Each is detected if it is None.
    encoding: TextEncoding | None = Field(default=None, sa_type=build_enum_type(TextEncoding))
    sheet_name: str | None = None
    state: ImportState = Field(default=ImportState.UPLOADED, sa_type=build_enum_type(ImportState))
    created_by: UUID
    created_at: datetime
    # An ImportOptions, set when the import starts.
    options: dict[str, Any] = Field(default_factory=dict, sa_type=JSON_TYPE)
    # An ImportCounts, set when the import succeeds.
    counts: dict[str, Any] = Field(default_factory=dict, sa_type=JSON_TYPE)
    error_message: str | None = None


class PreviewState(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class PreviewRequest(WorkspaceRecord, table=True):
    """Asks the worker what an import would change under `options`, and holds the answer."""

    __tablename__ = "preview_request"
    __table_args__ = (
        ForeignKeyConstraint(
            ["workspace_id", "import_id"],
            ["inventory_import.workspace_id", "inventory_import.id"],
            ondelete="CASCADE",
        ),
        Index(None, "state", "created_at"),
    )

    import_id: UUID
    state: PreviewState = Field(default=PreviewState.PENDING, sa_type=build_enum_type(PreviewState))
    created_at: datetime
    # An ImportOptions.
    options: dict[str, Any] = Field(sa_type=JSON_TYPE)
    # An ImportPreview or an ErrorResponse, depending on `state`.
    preview: dict[str, Any] | None = Field(default=None, sa_type=JSON_TYPE)
    error: dict[str, Any] | None = Field(default=None, sa_type=JSON_TYPE)
