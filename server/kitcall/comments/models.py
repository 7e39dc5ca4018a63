from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from kitcall.core.models import JSON_TYPE, WorkspaceRecord, build_enum_type


class CommentParentType(StrEnum):
    SHOOT = auto()
    TASK = auto()
    TICKET = auto()


class Comment(WorkspaceRecord, table=True):
    __table_args__ = (
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "workspace_id", "parent_id", "created_at", "id"),
    )

    parent_type: CommentParentType = Field(sa_type=build_enum_type(CommentParentType))
    parent_id: UUID
    author_id: UUID
    text: str
    # In the order in which `text` names the members.
    mention_ids: list[str] = Field(default_factory=list, sa_type=JSON_TYPE)
    created_at: datetime
    edited_at: datetime | None = None
