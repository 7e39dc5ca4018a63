from datetime import datetime
from uuid import UUID

from pydantic import Field

from kitcall.core.fields import Name, Text, Timestamp
from kitcall.core.schemas import OMITTED, ApiModel, CreateModel, UpdateModel


class TaskDetails(ApiModel):
    notes: Text | None = None
    due_at: Timestamp | None = None
    assignee_id: UUID | None = Field(default=None, description="A removed member is dropped.")
    shoot_id: UUID | None = Field(default=None, description="A deleted shoot is dropped.")


class TaskCreate(CreateModel, TaskDetails):
    title: Name


class TaskUpdate(UpdateModel, TaskDetails):
    title: Name = OMITTED
    done: bool = OMITTED


class TaskPublic(ApiModel):
    id: UUID
    title: str
    notes: str | None
    due_at: datetime | None
    assignee_id: UUID | None
    shoot_id: UUID | None
    done: bool
    completed_at: datetime | None
    created_by: UUID
    created_at: datetime
