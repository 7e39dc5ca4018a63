from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from kitcall.core.models import JSON_TYPE, WorkspaceRecord, build_enum_type


class ChecklistTargetType(StrEnum):
    SHOOT = auto()
    CHECKOUT = auto()


class ChecklistTemplate(WorkspaceRecord, table=True):
    __tablename__ = "checklist_template"
    __table_args__ = (Index(None, "workspace_id", "name", "id"),)

    name: str
    steps: list[str] = Field(sa_type=JSON_TYPE)


class ChecklistRun(WorkspaceRecord, table=True):
    """One use of a template. Its name and steps are copies, so a step's index never changes."""

    __tablename__ = "checklist_run"
    __table_args__ = (
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "workspace_id", "target_id"),
    )

    # The template may have been deleted since.
    template_id: UUID
    target_type: ChecklistTargetType = Field(sa_type=build_enum_type(ChecklistTargetType))
    target_id: UUID
    name: str
    steps: list[str] = Field(sa_type=JSON_TYPE)
    # Both have one entry for each step. `checked_by` holds member ids.
    checked: list[bool] = Field(sa_type=JSON_TYPE)
    checked_by: list[str | None] = Field(sa_type=JSON_TYPE)
    created_by: UUID
    created_at: datetime
