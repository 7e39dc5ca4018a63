from datetime import datetime
from uuid import UUID

from sqlalchemy import Index

from kitcall.core.models import WorkspaceRecord


class Task(WorkspaceRecord, table=True):
    __table_args__ = (
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "workspace_id", "done", "created_at", "id"),
        Index(None, "workspace_id", "assignee_id", "created_at", "id"),
        Index(None, "workspace_id", "shoot_id"),
    )

    title: str
    notes: str | None = None
    due_at: datetime | None = None
    assignee_id: UUID | None = None
    shoot_id: UUID | None = None
    done: bool = False
    completed_at: datetime | None = None
    created_by: UUID
    created_at: datetime
